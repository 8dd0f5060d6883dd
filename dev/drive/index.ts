import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DriveServices } from '@/src/types/driveServices';

import { devSettings } from '../devSettings';
import { FAKE_DRIVE_PATH } from '../server/paths';
import { createFakeAuthorization } from './fakeAuthorization';

export function createDevDriveServices(): DriveServices {
  const origin = Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
  return {
    googleAuthorization: createFakeAuthorization(AsyncStorage, devSettings.getState),
    driveBaseUrl: `${origin}${FAKE_DRIVE_PATH}`,
  };
}
