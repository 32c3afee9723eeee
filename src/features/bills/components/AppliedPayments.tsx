import { router } from 'expo-router';

import { AmountText } from '@/components/AmountText';
import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import { TRANSACTION_ICONS } from '@/components/transactions/transactionLabels';
import type { InvoicePayment } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatRecentDay } from '@/i18n/dates';
import { describePaymentSource } from '../invoiceLabels';

export function AppliedPayments({ payments }: { payments: InvoicePayment[] }) {
  return (
    <ListSection title={t('bills.invoice.payments')}>
      {payments.map(({ transaction, appliedFils }) => (
        <ListItem
          key={transaction.id}
          leading={<TintedIcon {...TRANSACTION_ICONS[transaction.type]} />}
          title={describePaymentSource(transaction)}
          subtitle={`${formatRecentDay(transaction.createdAt)}\n${isolateLtr(transaction.reference)}`}
          trailing={
            <Row gap={4}>
              <AmountText fils={appliedFils} />
              <DisclosureIcon />
            </Row>
          }
          onPress={() => router.push(`/transactions/${transaction.id}`)}
        />
      ))}
    </ListSection>
  );
}
