import type { DeviceAdapters } from '@/device/adapters';

export function createFakeDevice(): DeviceAdapters {
  let storedToken: string | null = null;
  return {
    cardPage: { openPage: jest.fn() },
    contacts: { pickPhoneNumbers: jest.fn() },
    documents: { shareAsPdf: jest.fn(), shareFile: jest.fn(), deleteFiles: jest.fn() },
    layoutDirection: { isRtl: () => false, reloadWithDirection: jest.fn() },
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async token => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
  };
}
