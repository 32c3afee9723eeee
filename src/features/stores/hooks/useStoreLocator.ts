import { useState } from 'react';

import { listCities } from '@/domain/stores/storeIndex';
import { findStores, type StoreFilters } from '@/domain/stores/storeResults';
import { useFavoriteStoreIds } from '../favorites';
import { useStatusTime } from './useStatusTime';
import { useStoreIndex } from './useStoreIndex';
import { useUserLocation } from './useUserLocation';

interface Filters extends Pick<StoreFilters, 'openAt' | 'city'> {
  query: string;
  facilities: string[];
  isFavoritesOnly: boolean;
}

const EMPTY_FILTERS: Filters = { query: '', facilities: [], isFavoritesOnly: false };

export type StoreLocator = ReturnType<typeof useStoreLocator>;

/** The filters and their results, which the map and the list share. */
export function useStoreLocator() {
  const { index, query } = useStoreIndex();
  const location = useUserLocation();
  const now = useStatusTime();
  const favoriteIds = useFavoriteStoreIds();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const storeIds = filters.isFavoritesOnly ? favoriteIds : undefined;
  return {
    storesQuery: query,
    results: findStores(index, { ...filters, storeIds }, location.position, now),
    cities: listCities(index),
    location,
    now,
    filters,
    updateFilters: (changes: Partial<Filters>) =>
      setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(EMPTY_FILTERS),
  };
}
