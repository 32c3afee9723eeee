import AsyncStorage from '@react-native-async-storage/async-storage';

import type { BiometricResult } from '@/device/biometrics';
import { createFakeDevice } from './fakeDevice';

export const BIOMETRIC_LOGIN_KEY = 'user:user-1:biometric-login';

/** A phone with Face ID whose prompts give `results`, and are cancelled after that. */
export function createBiometricDevice(...results: (BiometricResult | Promise<BiometricResult>)[]) {
  const device = createFakeDevice();
  device.biometrics = {
    getHardware: async () => ({ method: 'faceId', isEnrolled: true }),
    showPrompt: jest.fn(async () => results.shift() ?? 'cancelled'),
  };
  return device;
}

/** Makes the next launch start locked. */
export function enableBiometricLogin(attemptsRemaining = 3) {
  const state = { isEnabled: true, isDecided: true, attemptsRemaining };
  return AsyncStorage.setItem(BIOMETRIC_LOGIN_KEY, JSON.stringify({ state, version: 0 }));
}
