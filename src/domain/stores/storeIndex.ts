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

/** Sorts alphabetically, ignoring a leading "معرض", "ال" or "Al-". */
export function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  return items
    .map(item => ({
      item,
      key: normalizeSearchText(getName(item).replace(/^(معرض\s+)?(ال|Al-)?/i, '')),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function buildStoreIndex(stores: StoreRecord[], language: Language): StoreIndex {
  return sortByName(stores, store => store.name[language]).map(store => {
    const texts = [store.name, store.city, store.address].map(({ ar, en }) => `${ar} ${en}`);
    return { store, searchText: normalizeSearchText(texts.join(' ')) };
  });
}

/** Returns the terms that a store's `searchText` must contain, without articles and stop words. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter(word => !STOP_WORDS.has(word))
    .map(word => word.replace(/^ب?ال(?=..)/, ''));
}
