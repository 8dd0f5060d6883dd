import type { DriveServices } from '@/src/types/driveServices';

export function createDeviceDriveServices(): DriveServices {
  return {};
}
