import { useEffect } from 'react';
import { AppState } from 'react-native';

import { lockApp } from '@/data/appLock';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** While `isActive`, locks the app when it returns after BACKGROUND_TIMEOUT_MS in the background. */
export function useBackgroundTimeout(isActive: boolean) {
  useEffect(() => {
    if (!isActive) return;
    let backgroundedAt: number | undefined;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background' && backgroundedAt === undefined) backgroundedAt = Date.now();
      if (state !== 'active' || backgroundedAt === undefined) return;
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = undefined;
      // A negative duration means that the phone's clock was set back.
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) lockApp();
    });
    return () => subscription.remove();
  }, [isActive]);
}
