import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { SkeletonList } from '@/components/SkeletonBlock';
import { TransactionItem } from '@/components/transactions/TransactionItem';
import { useHomeQuery, useLines } from '@/data/queries/home';
import { useTransactionsQuery } from '@/data/queries/transactions';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { saveRecentSearch } from '../recentSearches';

/** The transaction with a reference. One of Home's recent transactions is found offline too. */
export function ReferenceResult({ reference }: { reference: string }) {
  const lines = useLines();
  const recentTransactions = useHomeQuery().data?.recentTransactions;
  const { data, error, refetch } = useTransactionsQuery({ search: reference });
  const recent = recentTransactions?.find(transaction => transaction.reference === reference);
  const transactions = data?.pages[0]?.items ?? (recent && [recent]);

  function openTransaction(id: string) {
    saveRecentSearch(reference);
    router.push(`/transactions/${id}`);
  }

  return (
    <QueryContent
      query={{ data: transactions, error, refetch }}
      skeleton={<SkeletonList rowCount={1} />}
    >
      {([transaction]) =>
        transaction ? (
          <ListSection title={t('search.payment')}>
            <TransactionItem
              transaction={transaction}
              lines={lines}
              onPress={() => openTransaction(transaction.id)}
            />
          </ListSection>
        ) : (
          <EmptyState
            icon={ReceiptText}
            tone="neutral"
            title={t('search.noPaymentTitle')}
            message={t('search.noPaymentMessage', { reference: isolateLtr(reference) })}
          >
            <Button
              variant="secondary"
              label={t('actions.payment_history.title')}
              onPress={() => router.push('/transactions')}
            />
          </EmptyState>
        )
      }
    </QueryContent>
  );
}
