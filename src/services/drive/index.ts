import Constants from 'expo-constants';

import type { DriveServices } from '@/src/types/driveServices';

import { createGoogleAuthorization } from './googleAuthorization';

export function createDeviceDriveServices(): DriveServices {
  return {
    googleAuthorization: createGoogleAuthorization(Constants.expoConfig?.extra?.googleClientIds ?? {}),
    driveBaseUrl: 'https://www.googleapis.com',
  };
}
