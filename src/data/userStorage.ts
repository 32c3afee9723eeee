import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY_PREFIX = 'user:';

let currentUserId: string | null = null;

/** Storage for one user. It ignores writes that arrive after that user has signed out. */
export function getUserStorage(userId: string | null) {
  const buildKey = (name: string) => `${KEY_PREFIX}${userId}:${name}`;
  return {
    getItem: (name: string) => AsyncStorage.getItem(buildKey(name)),
    removeItem: (name: string) => AsyncStorage.removeItem(buildKey(name)),
    async setItem(name: string, value: string) {
      if (userId && userId === currentUserId) await AsyncStorage.setItem(buildKey(name), value);
    },
  };
}

const userStores: { restore: () => unknown; reset: () => unknown }[] = [];

/** Creates a zustand store that is saved per user and reset by signing out. */
export function createUserStore<State extends object>(name: string, initialState: State) {
  const storage = createJSONStorage<State>(() => ({
    getItem: key => getUserStorage(currentUserId).getItem(key),
    setItem: (key, value) => getUserStorage(currentUserId).setItem(key, value),
    removeItem: key => getUserStorage(currentUserId).removeItem(key),
  }));
  const store = create<State>()(persist(() => initialState, { name, storage }));
  userStores.push({
    restore: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
  });
  return store;
}

export async function openUserStorage(userId: string) {
  currentUserId = userId;
  await Promise.all(userStores.map(store => store.restore()));
}

export async function eraseUserStorage() {
  currentUserId = null;
  userStores.forEach(store => store.reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(KEY_PREFIX)));
}
