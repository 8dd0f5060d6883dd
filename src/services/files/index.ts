import type { FilesServices } from '@/src/types/filesServices';

export function createDeviceFilesServices(): FilesServices {
  return {};
}
