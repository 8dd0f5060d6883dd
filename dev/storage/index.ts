import type { StorageServices } from '@/src/types/storageServices';

export function createDevStorageServices(): StorageServices {
  return {};
}
