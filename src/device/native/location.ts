import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationProvider } from '../location';

const FIX_TIMEOUT_MS = 10_000;
const LAST_FIX_MAX_AGE_MS = 2 * 60_000;

export const location: LocationProvider = {
  async getAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },

  async requestAccess(access) {
    if (access === 'requestable') {
      await Location.requestForegroundPermissionsAsync();
    } else if (access === 'servicesOff' && Platform.OS === 'android') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },

  async getPosition() {
    const fix = await readFix().catch(() => null);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  },
};

async function readFix() {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: LAST_FIX_MAX_AGE_MS });
  if (recentFix) return recentFix;
  // getCurrentPositionAsync has no timeout, and can stay pending indoors.
  return Promise.race([
    Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }),
    new Promise<null>(resolve => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
  ]);
}
