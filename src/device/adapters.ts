import { createContext, use } from 'react';

import type { AppSwitcherPrivacy, Biometrics } from './biometrics';
import type { Documents } from './documents';
import type { PushService } from './pushService';
import type { SystemAppearance } from './systemAppearance';
import type { LocationProvider } from './location';
import type { VoiceAssistant } from './voiceAssistant';
import type { WebViewComponent } from './webView';
import type { MapProvider } from './map';
import type { ShareSheet } from './shareSheet';

/** What a browser lacks. Each entry point passes its own implementations to `registerApp`. */
export interface DeviceAdapters {
  appSwitcherPrivacy: AppSwitcherPrivacy;
  biometrics: Biometrics;
  cardPage: CardPage;
  contacts: ContactPicker;
  documents: Documents;
  layoutDirection: LayoutDirection;
  pushService: PushService;
  systemAppearance: SystemAppearance;
  location: LocationProvider;
  map: MapProvider;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
  voiceAssistant: VoiceAssistant;
  WebView: WebViewComponent;
}

/**
 * `completed`: the page redirected to the app. `dismissed`: the user closed it. `interrupted`: the
 * app is in the foreground again and the page may still be open, so its charge must stay pending.
 */
export type CardPageOutcome = 'completed' | 'dismissed' | 'interrupted';

export interface CardPage {
  /** Shows the gateway's page until the user is back in the app. */
  openPage(url: string): Promise<CardPageOutcome>;
}

export interface ContactPicker {
  /** Resolves to the phone numbers of the picked contact, as they were saved. */
  pickPhoneNumbers(): Promise<string[] | 'cancelled' | 'denied'>;
}

export interface LayoutDirection {
  isRtl(): boolean;
  reloadWithDirection(isRtl: boolean): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = use(DeviceContext);
  if (!adapters) throw new Error('useDevice was called outside DeviceContext');
  return adapters;
}
