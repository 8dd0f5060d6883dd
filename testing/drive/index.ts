import type { DriveServices } from '@/src/types/driveServices';

export function createTestDriveServices() {
  return {} satisfies DriveServices;
}
