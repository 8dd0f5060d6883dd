import type { FilesServices } from '@/src/types/filesServices';

export function createDevFilesServices(): FilesServices {
  return {};
}
