import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '@/data/connectivity';
import { t } from '@/i18n';
import { formatRecentTime } from '@/i18n/dates';
import { Banner } from './Banner';
import { useCurrentTime } from './useCurrentTime';

const STALE_AFTER_MS = 5 * 60_000;

interface StaleBannerProps {
  query: { dataUpdatedAt: number; isError: boolean; isFetching: boolean; refetch: () => unknown };
}

/** Dates cached data while offline, after a failed refresh, and after five minutes. */
export function StaleBanner({ query }: StaleBannerProps) {
  const isOnline = useIsOnline();
  const isOld = useCurrentTime(15_000) - query.dataUpdatedAt >= STALE_AFTER_MS;
  if (query.dataUpdatedAt === 0) return null;

  const message = t('common.lastUpdated', { time: formatRecentTime(query.dataUpdatedAt) });
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={`${t('common.noConnection')}.`}
        message={message}
      />
    );
  }
  if (query.isError || (isOld && !query.isFetching)) {
    return (
      <Banner
        tone="warning"
        icon={Clock}
        message={message}
        action={{ label: t('common.refresh'), onPress: query.refetch }}
      />
    );
  }
  return null;
}
