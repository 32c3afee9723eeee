import { normalizeSearchText } from '../search/normalizeSearchText';
import type { Coordinates } from './coordinates';
import type { Schedule } from './schedule';

type Language = 'ar' | 'en';

export interface StoreRecord extends Schedule, Coordinates {
  id: string;
  name: Record<Language, string>;
  city: Record<Language, string>;
  address: Record<Language, string>;
  facilities: string[];
}

/** The stores in alphabetical order, each with its normalized text in both languages. */
export type StoreIndex = { store: StoreRecord; searchText: string }[];

const STOP_WORDS = new Set(['al', 'el', 'branch', 'shop', 'in', 'فرع', 'محل', 'في']);

const IGNORED_NAME_PREFIX = /^(معرض\s+)?(ال|Al-)?/i;

export function buildStoreIndex(stores: StoreRecord[], language: Language): StoreIndex {
  return stores
    .map(store => {
      const texts = [store.name, store.city, store.address].map(({ ar, en }) => `${ar} ${en}`);
      return {
        store,
        searchText: normalizeSearchText(texts.join(' ')),
        sortKey: normalizeSearchText(store.name[language].replace(IGNORED_NAME_PREFIX, '')),
      };
    })
    .sort((first, second) => compareCodePoints(first.sortKey, second.sortKey));
}

// Normalized letters are in alphabetical order in both scripts, and Hermes' collation varies by OS.
function compareCodePoints(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Lists each city once, those with the most stores first. */
export function listCities(index: StoreIndex): StoreRecord['city'][] {
  const entries = new Map<string, { city: StoreRecord['city']; storeCount: number }>();
  for (const { city } of index.map(({ store }) => store)) {
    entries.set(city.en, { city, storeCount: (entries.get(city.en)?.storeCount ?? 0) + 1 });
  }
  return [...entries.values()]
    .sort((first, second) => second.storeCount - first.storeCount)
    .map(({ city }) => city);
}

/** Returns the terms that a store's `searchText` must contain, without articles and stop words. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter(word => !STOP_WORDS.has(word))
    .map(word => word.replace(/^ب?ال(?=..)/, ''));
}
