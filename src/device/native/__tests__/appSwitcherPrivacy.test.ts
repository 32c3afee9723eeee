import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcherPrivacy } from '../appSwitcherPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)('on %s, setContentHidden(%s) calls %s', async (platform, isHidden, functionName) => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);

  await appSwitcherPrivacy.setContentHidden(isHidden);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
