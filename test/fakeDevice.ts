import type { DeviceAdapters } from '@/device/adapters';
import { FakePushService } from './fakePushService';
import { createFakeLocation } from './fakeLocation';
import { FakeWebView } from './FakeWebView';
import { createFakeMap } from './fakeMap';

export function createFakeDevice(): DeviceAdapters {
  let storedToken: string | null = null;
  return {
    appSwitcherPrivacy: { setContentHidden: jest.fn() },
    biometrics: { getHardware: async () => null, showPrompt: jest.fn() },
    cardPage: { openPage: jest.fn() },
    contacts: { pickPhoneNumbers: jest.fn() },
    documents: { shareAsPdf: jest.fn(), shareFile: jest.fn(), deleteFiles: jest.fn() },
    layoutDirection: { isRtl: () => false, reloadWithDirection: jest.fn() },
    pushService: new FakePushService(),
    systemAppearance: { setMode: jest.fn() },
    location: createFakeLocation(),
    map: createFakeMap(),
    shareSheet: { shareText: jest.fn() },
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async token => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    voiceAssistant: { setShortcuts: jest.fn() },
    WebView: FakeWebView,
  };
}
