import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showSnackbar } from '@/components/Snackbar';
import { recordUnlockAttempt, useBiometricLoginStore } from '@/data/appLock';
import { useSignOutMutation } from '@/data/queries/authentication';
import { useDevice } from '@/device/adapters';
import { t } from '@/i18n';

/**
 * Shows the biometric prompt once on mount; each further prompt needs a tap. Ends the session when
 * no attempt remains.
 */
export function useUnlock() {
  const { biometrics } = useDevice();
  const attemptsRemaining = useBiometricLoginStore(state => state.attemptsRemaining);
  const { mutate: showPrompt, isPending: isPrompting } = useMutation({
    mutationFn: () => biometrics.showPrompt(),
    onSuccess: recordUnlockAttempt,
  });
  const { mutate: signOut, isPending: isSigningOut } = useSignOutMutation();

  const hasAttempts = attemptsRemaining > 0;
  useEffect(() => {
    if (hasAttempts) {
      showPrompt();
    } else {
      signOut();
      showSnackbar(t('lock.sessionEnded'));
    }
  }, [hasAttempts, showPrompt, signOut]);

  return { attemptsRemaining, isPrompting, isSigningOut, showPrompt, signOut };
}
