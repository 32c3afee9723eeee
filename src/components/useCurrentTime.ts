import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time in milliseconds, updated at each interval and on return from the background. */
export function useCurrentTime(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}

/** Counts down to 0 from `durationSeconds`, which started at `startedAt`. */
export function useRemainingSeconds(startedAt: number, durationSeconds: number): number {
  const elapsedSeconds = Math.max(Math.floor((useCurrentTime(1000) - startedAt) / 1000), 0);
  return Math.max(durationSeconds - elapsedSeconds, 0);
}
