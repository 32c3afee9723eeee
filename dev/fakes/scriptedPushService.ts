import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PushMessage, PushPermission, PushService } from '@/device/pushService';

const PERMISSION_KEY = 'push-permission';

const SCRIPT = [
  { delayMs: 8000, title: 'Scripted push: your plan ends soon', link: '/line' },
  { delayMs: 30_000, title: 'Scripted push: you received a gift', link: '/gifts?tab=received' },
];

type ShowDialog = (title: string, options: string[]) => Promise<string>;

/** Plays SCRIPT once, after the permission is granted. `showDialog` stands in for the system's UI. */
export function createScriptedPushService(showDialog: ShowDialog): PushService {
  const listeners = new Set<(message: PushMessage) => void>();

  async function showPush({ title, link }: (typeof SCRIPT)[number]) {
    const isOpened = (await showDialog(title, ['Open', 'Dismiss'])) === 'Open';
    listeners.forEach(listener => listener({ link, isOpened }));
  }

  return {
    getPermission: async () =>
      ((await AsyncStorage.getItem(PERMISSION_KEY)) as PushPermission | null) ?? 'undetermined',
    async requestPermission() {
      const choice = await showDialog('Allow Sila to send notifications?', [
        'Allow',
        "Don't allow",
      ]);
      await AsyncStorage.setItem(PERMISSION_KEY, choice === 'Allow' ? 'granted' : 'denied');
      if (choice === 'Allow')
        SCRIPT.forEach(push => setTimeout(() => showPush(push), push.delayMs));
    },
    register: async () => ({ platform: 'android', token: 'scripted-device-token' }),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
