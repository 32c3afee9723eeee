import type { PushMessage, PushPermission, PushService } from '@/device/pushService';

/** Grants the permission when asked, and emits the messages that a test passes to it. */
export class FakePushService implements PushService {
  private listeners = new Set<(message: PushMessage) => void>();

  constructor(private permission: PushPermission = 'undetermined') {}

  getPermission = async () => this.permission;

  requestPermission = jest.fn(async () => {
    this.permission = 'granted';
  });

  register = async () => ({ platform: 'ios' as const, token: 'device-token-1' });

  onMessage(listener: (message: PushMessage) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitMessage(message: PushMessage) {
    this.listeners.forEach(listener => listener(message));
  }
}
