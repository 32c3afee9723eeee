import '@expo/metro-runtime';

import NetInfo from '@react-native-community/netinfo';
import { TextInput } from 'react-native';

import { registerApp } from '@/registerApp';
import { browserAdapters } from './fakes/browserAdapters';
import { applyLayoutDirection, DirectionRoot } from './fakes/layoutDirection';
import { isDesktopWindow, showPhoneFrame } from './phoneFrame';

// Inputs in a bottom sheet call this method, which react-native-web has only under its old name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// In Chromium, NetInfo watches only navigator.connection, which does not always report going offline.
window.ononline = window.onoffline = () => NetInfo.refresh();

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  applyLayoutDirection();
  // The development server listens on the port before the preview's.
  registerApp(browserAdapters, `http://127.0.0.1:${Number(location.port) - 1}`, DirectionRoot);
}
