import { Platform } from 'react-native';

import { createDeviceFilesServices } from '@/src/services/files';
import type { FilesServices } from '@/src/types/filesServices';

import { browserFilesServices } from './browserFiles';

export function createDevFilesServices(): FilesServices {
  return Platform.OS === 'web' ? browserFilesServices : createDeviceFilesServices();
}
