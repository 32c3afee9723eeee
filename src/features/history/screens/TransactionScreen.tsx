import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import { getTransactionTitle } from '@/components/transactions/transactionLabels';
import { isRefusal } from '@/data/api/errors';
import { useTransactionQuery } from '@/data/queries/transactions';
import { Column } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { t } from '@/i18n';
import { TransactionActions } from '../components/TransactionActions';
import { TransactionDetail } from '../components/TransactionDetail';

export function TransactionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTransactionQuery(id);
  const transaction = query.data;
  if (isRefusal(query.error)) return <TransactionNotFound />;
  return (
    <ScreenLayout
      header={
        <TitleBar
          title={transaction ? getTransactionTitle(transaction) : t('history.detail.title')}
        />
      }
      footer={transaction && <TransactionActions transaction={transaction} />}
      onRefresh={query.refetch}
    >
      <StaleBanner query={query} />
      <QueryContent query={query} skeleton={<TransactionSkeleton />}>
        {loadedTransaction => <TransactionDetail transaction={loadedTransaction} />}
      </QueryContent>
    </ScreenLayout>
  );
}

function TransactionNotFound() {
  return (
    <ScreenLayout header={<TitleBar title={t('history.detail.title')} />}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('history.detail.notFoundTitle')}
        message={t('history.detail.notFoundMessage')}
      >
        <Button
          label={t('history.detail.openHistory')}
          onPress={() => router.replace('/transactions')}
        />
      </EmptyState>
    </ScreenLayout>
  );
}

function TransactionSkeleton() {
  return (
    <>
      <Column align="center" gap={8} style={{ paddingVertical: 8 }}>
        <SkeletonBlock width={80} height={22} radius={RADII.full} />
        <SkeletonBlock width={168} height={46} />
        <SkeletonBlock width={208} height={18} />
      </Column>
      <SkeletonList rowCount={2} />
      <SkeletonBlock height={236} radius={RADII.card} />
    </>
  );
}
