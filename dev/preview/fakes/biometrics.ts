import type { BiometricResult, Biometrics } from '@/device/biometrics';
import { showSystemDialog } from './systemDialog';

const RESULTS_BY_OPTION: Record<string, BiometricResult> = {
  Recognized: 'succeeded',
  'Not recognized': 'failed',
  'Locked out': 'unavailable',
  Cancel: 'cancelled',
};

/** Simulates Face ID. `localStorage.biometrics = 'none'` simulates a phone without a sensor. */
export const biometrics: Biometrics = {
  getHardware: async () =>
    localStorage.getItem('biometrics') === 'none' ? null : { method: 'faceId', isEnrolled: true },
  async showPrompt() {
    const option = await showSystemDialog('Face ID', Object.keys(RESULTS_BY_OPTION));
    return RESULTS_BY_OPTION[option] ?? 'cancelled';
  },
};
