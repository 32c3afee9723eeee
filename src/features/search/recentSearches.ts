import { createUserStore } from '@/data/userStorage';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { extractDigits } from '@/domain/text/digits';
import { VOUCHER_LENGTH } from '@/domain/money/amountSchema';

const MAX_RECENT_COUNT = 6;

export const useRecentSearchesStore = createUserStore<{ queries: string[] }>('recent-searches', {
  queries: [],
});

/** Skips a query with enough digits to be a voucher or a card number. */
export function saveRecentSearch(query: string) {
  const key = normalizeSearchText(query);
  if (key === '' || extractDigits(query).length >= VOUCHER_LENGTH) return;
  useRecentSearchesStore.setState(({ queries }) => {
    const others = queries.filter(recent => normalizeSearchText(recent) !== key);
    return { queries: [query.trim(), ...others].slice(0, MAX_RECENT_COUNT) };
  });
}

export function clearRecentSearches() {
  useRecentSearchesStore.setState({ queries: [] });
}
