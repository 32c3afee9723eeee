import { create } from 'zustand';

import type { BiometricResult } from '@/device/biometrics';
import { callApi } from './api/client';
import { useSessionStore } from './session';
import { createUserStore } from './userStorage';

export const MAX_UNLOCK_ATTEMPTS = 3;

/** Stored on the phone, so that a restart grants no further attempts. Signing out resets it. */
export const useBiometricLoginStore = createUserStore('biometric-login', {
  isEnabled: false,
  /** Whether the user has enabled or declined biometric login on this phone. */
  isDecided: false,
  attemptsRemaining: MAX_UNLOCK_ATTEMPTS,
});

// Held in memory and for one session only, so that every launch starts locked.
const useUnlockStore = create(() => ({ isUnlocked: false }));
useSessionStore.subscribe(lockApp);

/** Whether the lock screen covers the app. Screens stay mounted beneath it. */
export function useIsAppLocked(): boolean {
  const isEnabled = useBiometricLoginStore(state => state.isEnabled);
  const isUnlocked = useUnlockStore(state => state.isUnlocked);
  return isEnabled && !isUnlocked;
}

export function lockApp() {
  useUnlockStore.setState({ isUnlocked: false });
}

export function recordUnlockAttempt(result: BiometricResult) {
  const { attemptsRemaining } = useBiometricLoginStore.getState();
  const attemptsRemainingByResult = {
    succeeded: MAX_UNLOCK_ATTEMPTS,
    cancelled: attemptsRemaining,
    failed: attemptsRemaining - 1,
    unavailable: 0,
  };
  useBiometricLoginStore.setState({ attemptsRemaining: attemptsRemainingByResult[result] });
  useUnlockStore.setState({ isUnlocked: result === 'succeeded' });
}

export function setBiometricLoginEnabled(isEnabled: boolean) {
  useUnlockStore.setState({ isUnlocked: true });
  useBiometricLoginStore.setState({ isEnabled, isDecided: true });
  // The phone enforces the lock, also offline. The server's copy of the flag is informational.
  callApi('patch', '/v1/me', { body: { biometricEnabled: isEnabled } }).catch(() => undefined);
}
