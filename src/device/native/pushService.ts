import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { t } from '@/i18n';
import type { PushMessage, PushPermission, PushService } from '../pushService';

// The operator's push relay names this channel in its FCM messages.
const ANDROID_CHANNEL_ID = 'account';

const payloadSchema = z
  .object({ notificationId: z.string().optional(), link: z.string().optional() })
  .catch({});

export const pushService: PushService = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'denied') return Linking.openSettings();
    // Android 13 shows its dialog only once a channel exists.
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  async register() {
    await createAndroidChannel();
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'android' ? 'android' : 'ios', token: data };
  },

  onMessage(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      // Otherwise the next subscription would report the same tap.
      Notifications.clearLastNotificationResponse();
      listener(toPushMessage(notification, true));
    }
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener(notification =>
        listener(toPushMessage(notification, false)),
      ),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPushMessage({ request }: Notifications.Notification, isOpened: boolean): PushMessage {
  return { ...payloadSchema.parse(request.content.data), isOpened };
}
