import type { ExpoConfig } from 'expo/config';

const CANVAS = '#09090B';

const config: ExpoConfig = {
  name: 'Intercity',
  slug: 'intercity-ridesharing',
  scheme: 'intercity',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS,
  ios: { bundleIdentifier: 'eg.intercity.app' },
  android: { package: 'eg.intercity.app' },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [['expo-secure-store', { faceIDPermission: false }]],
};

export default config;
