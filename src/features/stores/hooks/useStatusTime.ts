import { useCurrentTime } from '@/components/useCurrentTime';
import { MINUTE_MS } from '@/domain/stores/schedule';

const POLL_INTERVAL_MS = 5000;

/** The start of the current minute, since an opening status changes only then. */
export function useStatusTime(): Date {
  const epochMinute = Math.floor(useCurrentTime(POLL_INTERVAL_MS) / MINUTE_MS);
  return new Date(epochMinute * MINUTE_MS);
}
