import { router } from 'expo-router';

import { useSessionStore } from '@/data/session';

/** Closes every screen above Home, or above sign-in. */
export function navigateToStart() {
  router.dismissTo(useSessionStore.getState().session ? '/' : '/sign-in');
}

/** Goes back, or to the first screen when a link opened this one directly. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else navigateToStart();
}
