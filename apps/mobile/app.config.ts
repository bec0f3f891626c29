import type { ExpoConfig } from 'expo/config';

import brand from '../../packages/domain/src/brand.json';

const {
  APP_VARIANT = 'store',
  EAS_BUILD,
  EAS_PROJECT_ID,
  GOOGLE_SERVICES_JSON,
  EXPO_PUBLIC_WEB_URL,
} = process.env;
const { light, dark } = brand.colors;

/** Each variant installs beside the others. Only the store's id can buy e-books and open links. */
const VARIANTS: Record<string, { name: string; id: string }> = {
  development: { name: `${brand.name} Dev`, id: `${brand.appId}.development` },
  preview: { name: `${brand.name} Preview`, id: `${brand.appId}.preview` },
  store: { name: brand.name, id: brand.appId },
};
const variant = VARIANTS[APP_VARIANT];
if (!variant) throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}.`);

// These are written into the app, where a missing one could only be mended by another release.
const BUILT_IN = [
  'EXPO_PUBLIC_SUPABASE_URL',
  'EXPO_PUBLIC_PUBLISHABLE_KEY',
  'EXPO_PUBLIC_WEB_URL',
  'EAS_PROJECT_ID',
];
const missing = BUILT_IN.filter((name) => !process.env[name]);
if (EAS_BUILD && APP_VARIANT !== 'development' && missing.length > 0) {
  throw new Error(`Set ${missing.join(', ')} in this build's EAS environment.`);
}

const linkHost = EXPO_PUBLIC_WEB_URL?.startsWith('https:')
  ? new URL(EXPO_PUBLIC_WEB_URL).hostname
  : undefined;

const reasons = {
  et: {
    camera: 'Kaameraga saad skannida raamatu vöötkoodi.',
    location: 'Asukoha järgi näitame sulle lähimaid kauplusi ja pakiautomaate.',
  },
  en: {
    camera: 'The camera scans a book’s barcode.',
    location: 'Your location shows the stores and parcel lockers nearest to you.',
  },
  ru: {
    camera: 'Камера нужна, чтобы сканировать штрихкод книги.',
    location: 'По геопозиции мы покажем ближайшие магазины и постаматы.',
  },
};

const androidPermissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: variant.name,
  slug: 'bookstore',
  scheme: brand.scheme,
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: light.background,
  locales: Object.fromEntries(
    Object.entries(reasons).map(([locale, { camera, location }]) => [
      locale,
      { ios: { NSCameraUsageDescription: camera, NSLocationWhenInUseUsageDescription: location } },
    ]),
  ),
  ios: {
    bundleIdentifier: variant.id,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP only to a sandbox on the same network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: variant.id,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.accent,
    },
    // A backup would carry one account's books and notes to a phone that is not signed in.
    allowBackup: false,
    // Without it Android 12 samples the accelerometer too slowly to tell a shake.
    permissions: androidPermissions('HIGH_SAMPLING_RATE_SENSORS'),
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: androidPermissions(
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost }],
          },
        ]
      : undefined,
  },
  web: {
    bundler: 'metro',
    output: 'single',
    name: brand.name,
    favicon: './assets/icon.png',
    themeColor: light.background,
  },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  plugins: [
    'expo-font',
    'expo-iap',
    '@rnmapbox/maps',
    ['expo-dev-client', { addGeneratedScheme: APP_VARIANT === 'development' }],
    ['expo-localization', { supportedLocales: Object.keys(reasons) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-camera',
      { cameraPermission: reasons.en.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
      },
    ],
  ],
};

export default config;
