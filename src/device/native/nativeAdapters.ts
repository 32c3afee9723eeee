import type { DeviceAdapters } from '../adapters';
import { appSwitcherPrivacy } from './appSwitcherPrivacy';
import { biometrics } from './biometrics';
import { cardPage } from './cardPage';
import { contacts } from './contacts';
import { documents } from './documents';
import { layoutDirection } from './layoutDirection';
import { pushService } from './pushService';
import { systemAppearance } from './systemAppearance';
import { location } from './location';
import { map } from './map';
import { shareSheet } from './shareSheet';
import { tokenStorage } from './tokenStorage';
import { voiceAssistant } from './voiceAssistant';
import { WebView } from './WebView';

export const nativeAdapters: DeviceAdapters = {
  appSwitcherPrivacy,
  biometrics,
  cardPage,
  contacts,
  documents,
  layoutDirection,
  pushService,
  systemAppearance,
  location,
  map,
  shareSheet,
  tokenStorage,
  voiceAssistant,
  WebView,
};
