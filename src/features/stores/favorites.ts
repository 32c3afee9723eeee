import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { toggleItem } from './toggleItem';

// Favorites belong to the phone, not to a user, so that they work signed out.
const useFavoritesStore = create<{ storeIds: string[] }>()(
  persist(() => ({ storeIds: [] as string[] }), {
    name: 'favorite-stores',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useFavoriteStoreIds(): string[] {
  return useFavoritesStore(state => state.storeIds);
}

export function toggleFavoriteStore(storeId: string) {
  useFavoritesStore.setState(state => ({ storeIds: toggleItem(state.storeIds, storeId) }));
}
