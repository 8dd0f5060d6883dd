import type { FilesServices } from '@/src/types/filesServices';

import { deviceFileDestinations } from './fileDestinations';
import { deviceSourceFiles } from './sourceFiles';
import { deviceTemporaryFiles } from './temporaryFiles';

export function createDeviceFilesServices(): FilesServices {
  return {
    sourceFiles: deviceSourceFiles,
    temporaryFiles: deviceTemporaryFiles,
    fileDestinations: deviceFileDestinations,
  };
}
