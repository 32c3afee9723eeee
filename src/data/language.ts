import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { LayoutDirection } from '@/device/adapters';
import { getLanguage, setLanguage, type Language } from '@/i18n';
import { callApi } from './api/client';
import type { User } from './api/schema';
import { usePreferencesStore } from './preferences';
import { createUserStore } from './userStorage';

// The language of the last reload. It prevents a loop on a phone that ignores the new direction.
const RELOADED_LANGUAGE_KEY = 'reloaded-language';

const accountLanguageStore = createUserStore<{ language?: Language }>('account-language', {});

export async function applyStoredLanguage(layoutDirection: LayoutDirection) {
  const phoneLanguage = getLocales()[0].languageCode === 'en' ? 'en' : 'ar';
  const language = usePreferencesStore.getState().language ?? phoneLanguage;
  setLanguage(language);
  const hasWrongDirection = layoutDirection.isRtl() !== (language === 'ar');
  if (hasWrongDirection && (await AsyncStorage.getItem(RELOADED_LANGUAGE_KEY)) !== language) {
    await changeLanguage(language, layoutDirection);
  }
}

export async function changeLanguage(language: Language, layoutDirection: LayoutDirection) {
  await usePreferencesStore.setState({ language });
  await AsyncStorage.setItem(RELOADED_LANGUAGE_KEY, language);
  await layoutDirection.reloadWithDirection(language === 'ar');
}

/** Tells the server the app's language, which it uses for SMS, mail and push. */
export async function syncAccountLanguage(user: User) {
  const language = getLanguage();
  if ((accountLanguageStore.getState().language ?? user.language) === language) return;
  await callApi('patch', '/v1/me', { body: { language } });
  accountLanguageStore.setState({ language });
}
