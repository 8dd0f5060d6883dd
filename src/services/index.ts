import type { Services } from '@/src/types/services';

import { createDeviceAudioServices } from './audio';
import { deviceConnectivity } from './connectivity';
import { createDeviceDriveServices } from './drive';
import { createDeviceFilesServices } from './files';
import { createDevicePlanServices } from './plan';
import { createDeviceStorageServices } from './storage';

export function createDeviceServices(): Services {
  return {
    ...createDevicePlanServices(),
    ...createDeviceAudioServices(),
    ...createDeviceDriveServices(),
    ...createDeviceFilesServices(),
    ...createDeviceStorageServices(),
    connectivity: deviceConnectivity,
  };
}
