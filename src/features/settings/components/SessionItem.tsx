import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { DestructiveActionSheet } from '@/components/DestructiveActionSheet';
import { ListItem } from '@/components/ListItem';
import { showSnackbar } from '@/components/Snackbar';
import { TintedIcon } from '@/components/TintedIcon';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { Session } from '@/data/api/schema';
import { useEndSessionMutation } from '@/data/queries/account';
import { t } from '@/i18n';
import { formatRecentDay } from '@/i18n/dates';

export function SessionItem({ session }: { session: Session }) {
  const endSession = useEndSessionMutation(session.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName || t('settings.devices.unnamed');
  const signedInOn = t('settings.devices.signedInOn', { day: formatRecentDay(session.createdAt) });
  const lastActive = t('settings.devices.lastActive', { day: formatRecentDay(session.lastSeenAt) });

  if (session.current) {
    return (
      <ListItem leading={<TintedIcon icon={Smartphone} />} title={name} subtitle={signedInOn} />
    );
  }
  return (
    <>
      <ListItem
        leading={<TintedIcon icon={Smartphone} tone="neutral" />}
        title={name}
        subtitle={`${lastActive}\n${signedInOn}`}
        trailing={
          <ToolbarButton
            icon={LogOut}
            isDirectional
            color="error"
            label={t('settings.devices.signOutLabel', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <DestructiveActionSheet
          title={t('settings.devices.signOutTitle', { name })}
          message={t('settings.devices.signOutMessage')}
          confirmLabel={t('auth.signOut')}
          mutation={endSession}
          onConfirm={() =>
            endSession.mutate(undefined, {
              onSuccess: () => showSnackbar(t('settings.devices.signedOut')),
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
