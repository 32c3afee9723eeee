import { useMutation } from '@tanstack/react-query';

import { showSnackbar } from '@/components/Snackbar';
import { setBiometricLoginEnabled } from '@/data/appLock';
import { useDevice } from '@/device/adapters';
import { t } from '@/i18n';

/** Enables biometric login only after a successful prompt, which proves that the user can unlock. */
export function useEnableBiometricLogin() {
  const { biometrics } = useDevice();
  return useMutation({
    mutationFn: () => biometrics.showPrompt(),
    onSuccess(result) {
      if (result === 'succeeded') setBiometricLoginEnabled(true);
      if (result !== 'cancelled') showSnackbar(t(`lock.enableResults.${result}`));
    },
    onError: () => showSnackbar(t('common.unexpectedError')),
  });
}
