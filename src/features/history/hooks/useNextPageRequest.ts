import { useEffect, useState } from 'react';

import type { useTransactionsQuery } from '@/data/queries/transactions';

/**
 * Returns a list's `onEndReached`. The request waits for a refresh in flight rather than cancelling
 * it, and after a failure it resumes with the next successful refresh.
 */
export function useNextPageRequest(query: ReturnType<typeof useTransactionsQuery>): () => void {
  const { data, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const [requestedCursor, setRequestedCursor] = useState<string>();
  const nextCursor = data?.pages.at(-1)?.nextCursor;
  const isRequested = nextCursor !== undefined && nextCursor === requestedCursor;

  useEffect(() => {
    if (isRequested && !isFetching && !isFetchNextPageError) void fetchNextPage();
  }, [isRequested, nextCursor, isFetching, isFetchNextPageError, fetchNextPage]);

  return () => setRequestedCursor(nextCursor);
}
