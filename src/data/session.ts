import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { TokenStorage } from '@/device/adapters';
import { setCredentials } from './api/client';
import type { Authentication } from './api/schema';
import { persistQueries, userQueryClient } from './queryClients';
import { eraseUserStorage, getUserStorage, openUserStorage } from './userStorage';

const USER_KEY = 'session-user';

export const useSessionStore = create<{ session: Authentication | null }>(() => ({
  session: null,
}));

let stopPersistingQueries = () => {};

export async function startSession(session: Authentication, tokenStorage: TokenStorage) {
  await tokenStorage.writeToken(session.token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
  await activateSession(session, tokenStorage);
}

export async function restoreSession(tokenStorage: TokenStorage) {
  const [token, storedUser] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(USER_KEY),
  ]);
  // The keychain survives an uninstall, so a token without a user is from an earlier install.
  if (token && storedUser) {
    await activateSession({ token, user: JSON.parse(storedUser) }, tokenStorage);
  } else {
    await clearSession(tokenStorage);
  }
}

/** Removes everything of the user from the phone. */
export async function clearSession(tokenStorage: TokenStorage) {
  setCredentials(null);
  stopPersistingQueries();
  useSessionStore.setState({ session: null });
  await Promise.all([
    tokenStorage.deleteToken(),
    AsyncStorage.removeItem(USER_KEY),
    eraseUserStorage(),
  ]);
  userQueryClient.clear();
}

async function activateSession(session: Authentication, tokenStorage: TokenStorage) {
  stopPersistingQueries();
  userQueryClient.clear();
  await openUserStorage(session.user.id);
  stopPersistingQueries = await persistQueries(userQueryClient, getUserStorage(session.user.id));
  setCredentials({ token: session.token, onRevoked: () => void clearSession(tokenStorage) });
  useSessionStore.setState({ session });
}
