import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';

import { useAmountMask } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Invoice, Line } from '@/data/api/schema';
import { sumField, sumPayableFils } from '@/domain/invoices/amounts';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { PendingPaymentBanner } from './PendingPaymentBanner';

/** What is overdue, pending or in credit on a line, and the button that pays the rest. */
export function AmountDueActions({ line, invoices }: { line: Line; invoices: Invoice[] }) {
  const maskAmounts = useAmountMask();
  const formatAmount = (fils: number) => maskAmounts(formatJod(fils));
  const payableFils = sumPayableFils(invoices) + line.deferredDebtFils;
  const overdueFils = sumPayableFils(invoices.filter(invoice => invoice.status === 'overdue'));
  return (
    <>
      {overdueFils > 0 && (
        <Banner
          tone="error"
          message={t('bills.overdueNotice', { amount: formatAmount(overdueFils) })}
        />
      )}
      <PendingPaymentBanner pendingFils={sumField(invoices, 'pendingFils')} />
      {line.balanceFils > 0 && (
        <Banner
          tone="primary"
          icon={Wallet}
          message={t('home.credit', { amount: formatAmount(line.balanceFils) })}
        />
      )}
      {payableFils > 0 && (
        <Button
          label={t('bills.payAmount', { amount: formatAmount(payableFils) })}
          requiresConnection
          onPress={() => router.navigate('/pay-bill')}
        />
      )}
    </>
  );
}
