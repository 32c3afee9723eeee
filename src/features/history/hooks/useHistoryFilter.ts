import { useEffect, useState } from 'react';

import { useCurrentTime } from '@/components/useCurrentTime';
import type { TransactionStatus } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import type { TransactionFilter } from '@/data/queries/transactions';
import { resolvePeriod, type Period } from '@/domain/history/periods';
import { DATE_FORMAT, toAmmanTime } from '@/domain/time/calendar';
import { TYPES_BY_CATEGORY, type Category } from '../categories';

const SEARCH_DEBOUNCE_MS = 300;

export interface FilterSelection {
  period: Period;
  category?: Category;
  lineId?: string;
  status?: TransactionStatus;
  /** Undefined while the search field is closed. */
  searchText?: string;
}

export type HistoryFilter = ReturnType<typeof useHistoryFilter>;

/** Holds what the user selected, and derives the API's filter from it. */
export function useHistoryFilter(initialSelection: Partial<FilterSelection>) {
  const [selection, setSelection] = useState<FilterSelection>({
    period: 'allTime',
    ...initialSelection,
  });
  const today = toAmmanTime(useCurrentTime(60_000)).format(DATE_FORMAT);
  // A line that has been removed no longer filters.
  const line = useLines().find(candidate => candidate.id === selection.lineId);
  const search = useDebouncedText(selection.searchText?.trim() ?? '');

  const filter: TransactionFilter = {
    ...resolvePeriod(selection.period, today),
    type: selection.category && TYPES_BY_CATEGORY[selection.category],
    lineId: line?.id,
    status: selection.status,
    search: search || undefined,
  };
  return {
    selection,
    filter,
    line,
    today,
    isFiltered: Object.values(filter).some(value => value !== undefined),
    updateSelection: (change: Partial<FilterSelection>) =>
      setSelection(current => ({ ...current, ...change })),
    clearSelection: () => setSelection({ period: 'allTime' }),
  };
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), text ? SEARCH_DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
