import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';

import { callApi } from '../api/client';
import type { operations, Transaction, TransactionPage } from '../api/schema';
import { keepFirstPage } from '../firstPage';
import { PERSISTED, userQueryClient } from '../queryClients';
import { homeQuery } from './home';

const MAX_PAGE_SIZE = 200;
const PENDING_POLL_INTERVAL_MS = 5000;
const LIST_KEY = ['transactions', 'list'];
const SUMMARY_KEY = ['transactions', 'summary'];

export type TransactionFilter = NonNullable<
  operations['getTransactionSummary']['parameters']['query']
>;

/** The phone keeps the lists that screens open with: all transactions, and bill payments. */
function getPersistenceOptions({ type, status, from, to, search }: TransactionFilter) {
  const isNarrowed = status || from || to || search || (type && !type.includes('bill_payment'));
  return isNarrowed ? {} : PERSISTED;
}

export function useTransactionsQuery(filter: TransactionFilter) {
  return useInfiniteQuery({
    ...getPersistenceOptions(filter),
    queryKey: [...LIST_KEY, filter],
    queryFn: ({ pageParam }) =>
      callApi('get', '/v1/transactions', { query: { ...filter, cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useTransactionSummaryQuery(filter: TransactionFilter) {
  return useQuery({
    ...getPersistenceOptions(filter),
    queryKey: [...SUMMARY_KEY, filter],
    queryFn: () => fetchTransactionSummary(filter),
  });
}

/** Reloads the first page and the totals, rather than every page that was scrolled through. */
export function refreshTransactions(filter: TransactionFilter) {
  const queryKey = [...LIST_KEY, filter];
  const updatedAt = userQueryClient.getQueryState(queryKey)?.dataUpdatedAt;
  userQueryClient.setQueryData(queryKey, keepFirstPage, { updatedAt });
  return Promise.all([
    userQueryClient.refetchQueries({ queryKey, exact: true }),
    userQueryClient.refetchQueries({ queryKey: [...SUMMARY_KEY, filter], exact: true }),
  ]);
}

/** Starts from the copy in a cached list, so that a row opens at once and offline. */
export function useTransactionQuery(id: string) {
  return useQuery({
    queryKey: ['transactions', 'detail', id],
    queryFn: () => callApi('get', '/v1/transactions/{id}', { id }),
    initialData: () => findCachedTransaction(id)?.transaction,
    initialDataUpdatedAt: () => findCachedTransaction(id)?.updatedAt,
    // The copy lacks appliedInvoices.
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

function findCachedTransaction(id: string) {
  const cachedLists = userQueryClient
    .getQueriesData<InfiniteData<TransactionPage>>({ queryKey: LIST_KEY })
    .map(([queryKey, data]) => ({ queryKey, items: data?.pages.flatMap(page => page.items) }));
  const recentList = {
    queryKey: homeQuery.queryKey,
    items: userQueryClient.getQueryData(homeQuery.queryKey)?.recentTransactions,
  };
  return [recentList, ...cachedLists]
    .map(({ queryKey, items }) => ({
      transaction: items?.find(transaction => transaction.id === id),
      updatedAt: userQueryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .find(copy => copy.transaction);
}

export function fetchTransactionSummary(filter: TransactionFilter) {
  return callApi('get', '/v1/transaction-summary', { query: filter });
}

export async function fetchAllTransactions(filter: TransactionFilter): Promise<Transaction[]> {
  const transactions: Transaction[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...filter, cursor, limit: MAX_PAGE_SIZE };
    const page: TransactionPage = await callApi('get', '/v1/transactions', { query });
    transactions.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return transactions;
}
