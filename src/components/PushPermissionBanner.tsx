import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { usePushPermission } from '@/data/pushPermission';
import { t } from '@/i18n';
import { Banner } from './Banner';

/** Offers push notifications until they are allowed. Nothing else asks for the permission. */
export function PushPermissionBanner() {
  const { permission, requestPermission } = usePushPermission();
  if (!permission || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'info'}
      icon={isDenied ? BellOff : BellRing}
      message={t(`notifications.permission.${permission}`)}
      action={{
        label: t(isDenied ? 'common.openSettings' : 'notifications.turnOn'),
        onPress: requestPermission,
      }}
    />
  );
}
