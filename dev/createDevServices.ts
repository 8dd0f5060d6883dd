import { deviceConnectivity } from '@/src/services/connectivity';
import type { Services } from '@/src/types/services';

import { createDevAudioServices } from './audio';
import { devSettings } from './devSettings';
import { createDevDriveServices } from './drive';
import { createDevFilesServices } from './files';
import { createDevPlanServices } from './plan';
import { createDevStorageServices } from './storage';

/** Fakes ads, billing and Google everywhere, and in a browser also what a browser lacks. */
export function createDevServices(): Services {
  return {
    ...createDevPlanServices(),
    ...createDevAudioServices(),
    ...createDevDriveServices(),
    ...createDevFilesServices(),
    ...createDevStorageServices(),
    connectivity: {
      isOnline: async () => !devSettings.getState().isOffline && (await deviceConnectivity.isOnline()),
    },
  };
}
