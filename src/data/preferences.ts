import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AppearanceMode } from '@/device/systemAppearance';
import type { Language } from '@/i18n';

interface PhonePreferences {
  /** Null until the first launch has chosen one. */
  language: Language | null;
  appearance: AppearanceMode;
  areAmountsHidden: boolean;
}

const DEFAULT_PREFERENCES: PhonePreferences = {
  language: null,
  appearance: 'system',
  areAmountsHidden: false,
};

/** Settings of this phone, which outlive a session. */
export const usePreferencesStore = create<PhonePreferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
