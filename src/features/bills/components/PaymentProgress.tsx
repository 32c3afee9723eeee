import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { SupportingText } from '@/components/Text';
import type { Invoice } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { t } from '@/i18n';
import { describeInvoiceStatus } from '../invoiceLabels';
import { StackedBar } from './StackedBar';

export function PaymentProgress({ invoice }: { invoice: Invoice }) {
  const { amountFils, remainingFils } = invoice;
  const paidFils = amountFils - remainingFils;
  return (
    <Card>
      <Row wrap justify="space-between" gap={12}>
        <Column accessible align="flex-start">
          <SupportingText>{t('bills.invoice.paid')}</SupportingText>
          <AmountText variant="title" fils={paidFils} />
        </Column>
        <Column accessible align="flex-end">
          <SupportingText>{t('bills.invoice.remaining')}</SupportingText>
          <AmountText
            variant="title"
            fils={remainingFils}
            color={describeInvoiceStatus(invoice).tone}
          />
        </Column>
      </Row>
      <StackedBar
        segments={[
          { value: paidFils, color: 'primary' },
          { value: remainingFils, color: 'outline' },
        ]}
      />
    </Card>
  );
}
