import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { PaymentIntent } from '@/data/api/schema';
import { useIsAppLocked } from '@/data/appLock';
import { openCheckout } from '@/features/checkout';
import { navigateBack } from '@/navigation/stack';

/** Replaces the current screen with the confirmation of `intent`, once the app is unlocked. */
export function useCheckoutRedirect(intent: PaymentIntent | undefined) {
  const isLocked = useIsAppLocked();
  const isFocused = useIsFocused();
  const isReady = intent !== undefined && isFocused && !isLocked;

  const redirectToCheckout = useEffectEvent(() => {
    navigateBack();
    if (intent) openCheckout({ intent });
  });

  useEffect(() => {
    if (isReady) redirectToCheckout();
  }, [isReady]);
}
