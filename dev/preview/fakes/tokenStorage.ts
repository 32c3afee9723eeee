import type { TokenStorage } from '@/device/adapters';

const KEY = 'session-token';

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(KEY),
  writeToken: async token => localStorage.setItem(KEY, token),
  deleteToken: async () => localStorage.removeItem(KEY),
};
