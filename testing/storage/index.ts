import type { StorageServices } from '@/src/types/storageServices';

export async function createTestStorageServices() {
  return {} satisfies StorageServices;
}
