import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { applyStoredAppearance } from '@/data/appearance';
import { applyStoredLanguage } from '@/data/language';
import { usePreferencesStore } from '@/data/preferences';
import { persistQueries, publicQueryClient } from '@/data/queryClients';
import { restoreSession } from '@/data/session';
import { FONT_ASSETS } from '@/design-system/fontAssets';
import { useDevice, type DeviceAdapters } from '@/device/adapters';

/** Loads what the first frame needs from the phone, then hides the splash screen. */
export function useStartup(): { isReady: boolean } {
  const device = useDevice();
  const [result, setResult] = useState<{ error?: unknown }>();
  useEffect(() => {
    loadStoredState(device)
      .then(() => setResult({}))
      .catch((error: unknown) => {
        setResult({ error });
        void hideAsync();
      });
  }, [device]);

  // An effect runs after the first screen has rendered, so no blank frame follows the splash screen.
  const isReady = result !== undefined;
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (result?.error) throw result.error;
  return { isReady };
}

async function loadStoredState({
  layoutDirection,
  systemAppearance,
  tokenStorage,
}: DeviceAdapters) {
  await Promise.all([
    loadAsync(FONT_ASSETS),
    usePreferencesStore.persist.rehydrate(),
    persistQueries(publicQueryClient, AsyncStorage),
    restoreSession(tokenStorage),
  ]);
  applyStoredAppearance(systemAppearance);
  await applyStoredLanguage(layoutDirection);
}
