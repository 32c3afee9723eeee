import { setItemAsync } from 'expo-secure-store';

import { tokenStorage } from '../tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

it('keeps the token out of backups to other devices', async () => {
  await tokenStorage.writeToken('token');

  expect(setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'this-device-only',
  });
});
