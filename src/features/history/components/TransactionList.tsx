import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { QueryContent } from '@/components/QueryContent';
import { usePullToRefresh } from '@/components/ScreenLayout';
import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { Spinner } from '@/components/Spinner';
import { StaleBanner } from '@/components/StaleBanner';
import { useLines } from '@/data/queries/home';
import {
  refreshTransactions,
  useTransactionsQuery,
  useTransactionSummaryQuery,
  type TransactionFilter,
} from '@/data/queries/transactions';
import { Column } from '@/design-system/layout';
import { CARD_GAP, SCREEN_PADDING } from '@/design-system/metrics';
import { t } from '@/i18n';
import { useNextPageRequest } from '../hooks/useNextPageRequest';
import { buildMonthRows } from '../monthRows';
import { MonthHeading } from './MonthHeading';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  filter: TransactionFilter;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** An endless list by month, with month totals. It fills a ScreenLayout that `hasOwnScroll`. */
export function TransactionList({ filter, header, emptyState }: TransactionListProps) {
  const query = useTransactionsQuery(filter);
  const monthTotals = useTransactionSummaryQuery(filter).data?.months;
  // A list of one line does not repeat that line's name in every row.
  const lines = useLines().filter(line => !filter.lineId || line.id === filter.lineId);
  const insets = useSafeAreaInsets();
  const refetch = () => refreshTransactions(filter);
  const refreshProps = usePullToRefresh(refetch);
  const { data, error, dataUpdatedAt, isFetching, hasNextPage, isFetchNextPageError } = query;
  const requestNextPage = useNextPageRequest(query);

  return (
    <FlatList
      // Another filter starts at the top.
      key={JSON.stringify(filter)}
      {...refreshProps}
      data={buildMonthRows(data?.pages.flatMap(page => page.items) ?? [])}
      keyExtractor={row => row.key}
      windowSize={5}
      renderItem={({ item: row }) =>
        row.kind === 'heading' ? (
          <MonthHeading
            month={row.month}
            total={monthTotals?.find(total => total.month === row.month)}
          />
        ) : (
          <TransactionRow
            transaction={row.transaction}
            lines={lines}
            isFirst={row.isFirst}
            isLast={row.isLast}
          />
        )
      }
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      scrollEnabled={!query.isPending}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: insets.bottom + SCREEN_PADDING,
      }}
      ListHeaderComponent={
        <Column gap={CARD_GAP}>
          <StaleBanner
            query={{ dataUpdatedAt, isFetching, isError: query.isRefetchError, refetch }}
          />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={{ data, error, refetch }} skeleton={<MonthsSkeleton />}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <Column style={{ paddingTop: CARD_GAP }}>
          {isFetchNextPageError && !isFetching ? (
            <Banner
              tone="warning"
              message={t('history.olderFailed')}
              action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
            />
          ) : (
            hasNextPage && <Spinner />
          )}
        </Column>
      }
    />
  );
}

function MonthsSkeleton() {
  return [3, 4].map(rowCount => (
    <Column key={rowCount} gap={10} style={{ paddingTop: 18 }}>
      <SkeletonBlock width={96} height={18} />
      <SkeletonList rowCount={rowCount} />
    </Column>
  ));
}
