import { DestructiveActionSheet } from '@/components/DestructiveActionSheet';
import { useSignOutMutation } from '@/data/queries/authentication';
import { t } from '@/i18n';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const signOut = useSignOutMutation();
  return (
    <DestructiveActionSheet
      title={t('auth.signOutTitle')}
      message={t('auth.signOutMessage')}
      confirmLabel={t('auth.signOut')}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
