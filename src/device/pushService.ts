import type { PushPlatform } from '@/data/api/schema';

/** `undetermined` means that the app may still ask. Only the system's settings undo `denied`. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  /** The id of its inbox entry. */
  notificationId?: string;
  /** An in-app path, not yet checked against the allowlist. */
  link?: string;
  /** True when the user tapped the notification, false when it arrived in the foreground. */
  isOpened: boolean;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's dialog, or its settings when the permission is `denied`. */
  requestPermission(): Promise<void>;
  /** Registers with APNs or FCM and resolves to the native device token. */
  register(): Promise<{ platform: PushPlatform; token: string }>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
