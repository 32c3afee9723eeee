import { router } from 'expo-router';

import { useAmountMask } from '@/components/AmountText';
import { Button } from '@/components/Button';
import type { Invoice } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { canPayPart } from '@/domain/invoices/amounts';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

export function InvoicePayButtons({
  invoice,
  payableFils,
}: {
  invoice: Invoice;
  payableFils: number;
}) {
  const maskAmounts = useAmountMask();

  function openPaymentForm(mode: 'full' | 'part') {
    router.navigate({
      pathname: '/pay-bill',
      params: { lineId: invoice.lineId, invoiceId: invoice.id, mode },
    });
  }

  return (
    <Row wrap gap={8}>
      {canPayPart(payableFils) && (
        <Button
          variant="secondary"
          grow={1}
          label={t('bills.payPart')}
          requiresConnection
          onPress={() => openPaymentForm('part')}
        />
      )}
      <Button
        grow={6}
        label={maskAmounts(t('bills.payAmount', { amount: formatJod(payableFils) }))}
        requiresConnection
        onPress={() => openPaymentForm('full')}
      />
    </Row>
  );
}
