import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useIsOnline } from '@/data/connectivity';
import { syncAccountLanguage } from '@/data/language';
import { subscribeToLiveEvents } from '@/data/liveEvents';
import { useHomeQuery } from '@/data/queries/home';
import { useSessionStore } from '@/data/session';
import { useShortcutSync } from '@/data/shortcuts';
import { CheckoutHost } from '@/features/checkout';
import { BiometricLoginOffer } from '@/features/lock';
import { usePushNotifications } from '@/features/notifications';
import { useAssistantPublication } from '@/features/repeats';
import { LineSwitchHost } from '@/features/shortcuts';
import { usePendingLink } from '@/navigation/systemLinks';

export function AccountLayout() {
  const session = useSessionStore(state => state.session);
  const isOnline = useIsOnline();
  // Every screen reads the lines from this query's cache.
  useHomeQuery();
  usePushNotifications();
  usePendingLink();
  useShortcutSync();
  useAssistantPublication();

  useEffect(() => {
    if (!session || !isOnline) return;
    // A failure is retried on the next launch or reconnection.
    syncAccountLanguage(session.user).catch(() => undefined);
    return subscribeToLiveEvents(session.token);
  }, [session, isOnline]);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <BiometricLoginOffer />
      <CheckoutHost />
      <LineSwitchHost />
    </>
  );
}
