import { router } from 'expo-router';
import { useEffect } from 'react';

import { callApi } from '@/data/api/client';
import { useIsOnline } from '@/data/connectivity';
import { usePushPermission } from '@/data/pushPermission';
import { useMarkReadMutation } from '@/data/queries/notifications';
import { userQueryClient } from '@/data/queryClients';
import { useDevice } from '@/device/adapters';
import { getAllowedRoute } from '@/navigation/systemLinks';

/** Registers the phone once the permission is granted, and opens the pushes that the user taps. */
export function usePushNotifications() {
  const { pushService } = useDevice();
  const { permission } = usePushPermission();
  const { mutate: markRead } = useMarkReadMutation();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;
    // The token can change, so each launch and reconnection sends it. That also retries a failure.
    pushService
      .register()
      .then(body => callApi('put', '/v1/session/push-token', { body }))
      .catch(() => undefined);
  }, [pushService, permission, isOnline]);

  useEffect(() => {
    return pushService.onMessage(({ notificationId, link = '', isOpened }) => {
      void userQueryClient.invalidateQueries();
      if (!isOpened) return;
      if (notificationId) markRead(notificationId);
      router.navigate(getAllowedRoute(link) ?? '/notifications');
    });
  }, [pushService, markRead]);
}
