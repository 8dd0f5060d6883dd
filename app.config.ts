import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLOR = '#0a0a0a';
const APPLICATION_ID = 'app.stavelet';

const config: ExpoConfig = {
  name: 'Stavelet',
  slug: 'stavelet',
  scheme: 'stavelet',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
  plugins: ['expo-router', 'expo-sqlite', 'expo-font'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
