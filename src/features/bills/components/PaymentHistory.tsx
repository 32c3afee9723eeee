import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { TransactionFilter } from '@/data/queries/transactions';
import { TransactionList } from '@/features/history';
import { t } from '@/i18n';
import { BilledLineChips } from './BilledLineChips';

/** A recharge or a gift to a billed line pays its invoices too. */
function buildPaymentFilter(lineId: string): TransactionFilter {
  return { lineId, type: ['bill_payment', 'recharge', 'gift_received', 'refund'] };
}

export function PaymentHistory({ lineId }: { lineId: string }) {
  return (
    <TransactionList
      filter={buildPaymentFilter(lineId)}
      header={<BilledLineChips selectedLineId={lineId} />}
      emptyState={
        <EmptyState
          icon={Wallet}
          tone="info"
          title={t('bills.noPaymentsTitle')}
          message={t('bills.noPaymentsMessage')}
        >
          <Button
            label={t('bills.viewInvoices')}
            onPress={() => router.setParams({ tab: 'invoices' })}
          />
        </EmptyState>
      }
    />
  );
}
