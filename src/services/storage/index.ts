import type { StorageServices } from '@/src/types/storageServices';

export function createDeviceStorageServices(): StorageServices {
  return {};
}
