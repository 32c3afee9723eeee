import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { AmountText, useAmountMask } from '@/components/AmountText';
import { ListItem } from '@/components/ListItem';
import { StatusTag } from '@/components/StatusTag';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import type { Invoice } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { isPartPaid } from '@/domain/invoices/amounts';
import { formatFils } from '@/domain/money/amount';
import { t } from '@/i18n';
import { formatWithPattern } from '@/i18n/dates';
import { describeDeadline, describeInvoiceStatus } from '../invoiceLabels';

export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const maskAmounts = useAmountMask();
  const status = describeInvoiceStatus(invoice);
  return (
    <ListItem
      leading={
        <TintedIcon icon={ReceiptText} tone={invoice.status === 'paid' ? 'neutral' : status.tone} />
      }
      title={formatWithPattern(invoice.month, 'MMMM')}
      subtitle={
        <>
          {describeDeadline(invoice)}
          {isPartPaid(invoice) && (
            <SupportingText weight="semibold" color={status.tone}>
              {'\n'}
              {maskAmounts(t('bills.remainder', { amount: formatFils(invoice.remainingFils) }))}
            </SupportingText>
          )}
        </>
      }
      trailing={
        <Column align="flex-end" gap={2} style={{ maxWidth: '45%' }}>
          <AmountText fils={invoice.amountFils} />
          <StatusTag {...status} />
        </Column>
      }
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}
