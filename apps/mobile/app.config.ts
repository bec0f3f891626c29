import type { ExpoConfig } from 'expo/config';

import brand from '../../packages/domain/src/brand.json';

const config: ExpoConfig = {
  name: brand.name,
  slug: 'bookstore',
  scheme: brand.scheme,
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  backgroundColor: brand.colors.light.background,
  ios: { bundleIdentifier: brand.appId, supportsTablet: true },
  android: { package: brand.appId, permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'] },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-font', 'expo-localization', ['expo-secure-store', { faceIDPermission: false }]],
};

export default config;
