import type { FilesServices } from '@/src/types/filesServices';

export function createTestFilesServices() {
  return {} satisfies FilesServices;
}
