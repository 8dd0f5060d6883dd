import '@expo/metro-runtime';
import 'react-native-get-random-values';
import './preview.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/src/components/AppRoot';

import { createDevServices } from './createDevServices';
import { DevOverlay } from './panel/DevOverlay';

const devServices = createDevServices();

registerRootComponent(() => (
  <AppRoot services={devServices}>
    <DevOverlay />
  </AppRoot>
));
