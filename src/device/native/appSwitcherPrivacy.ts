import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherPrivacy } from '../biometrics';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcherPrivacy: AppSwitcherPrivacy = {
  setContentHidden(isHidden) {
    // Android hides the preview with FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
