import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometrics } from '../biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  hasHardwareAsync: jest.fn(async () => true),
  isEnrolledAsync: jest.fn(async () => true),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const library = jest.mocked(LocalAuthentication);
const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

it('reports a phone without a sensor', async () => {
  library.hasHardwareAsync.mockResolvedValueOnce(false);

  expect(await biometrics.getHardware()).toBeNull();
});

it.each([
  ['faceId', 'ios', FACIAL_RECOGNITION],
  ['touchId', 'ios', FINGERPRINT],
  ['generic', 'android', FACIAL_RECOGNITION],
] as const)('reports the method %s on %s', async (method, platform, type) => {
  jest.replaceProperty(Platform, 'OS', platform);
  library.supportedAuthenticationTypesAsync.mockResolvedValue([type]);

  expect(await biometrics.getHardware()).toEqual({ method, isEnrolled: true });
});

it("does not accept the phone's passcode", async () => {
  expect(await biometrics.showPrompt()).toBe('succeeded');
  expect(library.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

it.each([
  ['authentication_failed', 'failed'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
] as const)('maps the error %s to %s', async (error, expected) => {
  library.authenticateAsync.mockResolvedValueOnce({ success: false, error });

  expect(await biometrics.showPrompt()).toBe(expected);
});
