import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/src/components/AppRoot';
import { createDeviceServices } from '@/src/services';

const deviceServices = createDeviceServices();

registerRootComponent(() => <AppRoot services={deviceServices} />);
