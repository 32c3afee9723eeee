import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Banner } from '@/components/Banner';
import { t } from '@/i18n';
import type { UserLocation } from '../hooks/useUserLocation';

/** Says why the list is not sorted by distance, with the way to change that. */
export function LocationBanner({ location }: { location: UserLocation }) {
  const { status, requestPosition } = location;
  if (status === 'checking' || status === 'located') return null;

  const message = t(`stores.location.${status}`);
  if (status === 'locating') return <Banner tone="info" icon={Locate} message={message} />;
  if (status === 'noFix') {
    const action = { label: t('common.retry'), onPress: requestPosition };
    return <Banner tone="warning" icon={LocateOff} message={message} action={action} />;
  }
  const action = { label: t('stores.location.enable'), onPress: requestPosition };
  return <Banner tone="info" icon={MapPinOff} message={message} action={action} />;
}
