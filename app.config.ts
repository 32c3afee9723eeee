import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';

const VARIANTS: Record<string, { name: string; applicationId: string }> = {
  development: { name: 'Sila Dev', applicationId: 'jo.sila.app.dev' },
  preview: { name: 'Sila Preview', applicationId: 'jo.sila.app.preview' },
  production: { name: 'Sila', applicationId: 'jo.sila.app' },
};

const BRAND_COLOR = '#08695F';

const variantName = process.env.APP_VARIANT ?? 'development';
const variant = VARIANTS[variantName];
if (!variant) {
  throw new Error(`APP_VARIANT is "${variantName}", expected one of ${Object.keys(VARIANTS)}`);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (variantName === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL is "${apiUrl}", expected an https:// URL in production`);
}

// Optional. Without it, Stores on Android is a list with no map.
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

const config: ExpoConfig = {
  name: variant.name,
  slug: 'sila',
  scheme: 'sila',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: './assets/locales/ar.json', en: './assets/locales/en.json' },
  ios: { bundleIdentifier: variant.applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: variant.applicationId,
    // Optional. Without it, Android receives no push notifications.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/logo-mark.png',
      monochromeImage: './assets/logo-mark.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-web-browser',
    './plugins/withMapTiles',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    './modules/voice-shortcuts/plugin/index.js',
    ['expo-contacts', { contactsPermission: englishTexts.ios.NSContactsUsageDescription }],
    ['expo-local-authentication', { faceIDPermission: englishTexts.ios.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/logo-mark.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: englishTexts.ios.NSFaceIDUsageDescription }],
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { hasAndroidMapsKey: !!androidGoogleMapsApiKey },
  experiments: { reactCompiler: true },
};

export default config;
