import {
  authenticateAsync,
  AuthenticationType,
  hasHardwareAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import type { BiometricMethod, BiometricResult, Biometrics } from '../biometrics';

// Every other error is an interruption by the user or the system.
const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, BiometricResult>> = {
  authentication_failed: 'failed',
  unable_to_process: 'failed',
  lockout: 'unavailable',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const biometrics: Biometrics = {
  async getHardware() {
    if (!(await hasHardwareAsync())) return null;
    return { method: await getMethod(), isEnrolled: await isEnrolledAsync() };
  },

  async showPrompt() {
    const result = await authenticateAsync({
      promptMessage: t('lock.promptMessage'),
      cancelLabel: t('common.cancel'),
      // The fallback is the account's password. An empty label hides iOS's passcode button.
      disableDeviceFallback: true,
      fallbackLabel: '',
      requireConfirmation: false,
    });
    return result.success ? 'succeeded' : (RESULTS_BY_ERROR[result.error] ?? 'cancelled');
  },
};

async function getMethod(): Promise<BiometricMethod> {
  if (Platform.OS === 'android') return 'generic';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}
