import type { DriveServices } from '@/src/types/driveServices';

export function createDevDriveServices(): DriveServices {
  return {};
}
