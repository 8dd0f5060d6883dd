import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { createStores } from '@/src/stores/createStores';
import { fontFamilies } from '@/src/theme';
import type { Services } from '@/src/types/services';

import { AppProviders } from './AppProviders';
import { AudioExportHost } from './audio-export/AudioExportHost';

const routes = require.context('../../app', true, /\.tsx?$/);

const FONT_SOURCES = {
  [fontFamilies.music]: require('@/assets/fonts/Bravura.otf'),
  [fontFamilies.mono]: require('@/assets/fonts/JetBrainsMono-Medium.ttf'),
};

export interface AppRootProps {
  services: Services;
  /** Drawn over the app, with access to its stores. */
  children?: ReactNode;
}

export function AppRoot({ services, children }: AppRootProps) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders context={context}>
      <ExpoRoot context={routes} />
      <AudioExportHost />
      {children}
    </AppProviders>
  );
}
