import type { Services } from '@/src/types/services';

import { createTestAudioServices } from './audio';
import { createTestDriveServices } from './drive';
import { createTestFilesServices } from './files';
import { createTestPlanServices } from './plan';
import { createTestStorageServices } from './storage';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export async function createTestServices() {
  return {
    ...createTestAudioServices(),
    ...createTestDriveServices(),
    ...createTestFilesServices(),
    ...createTestPlanServices(),
    ...(await createTestStorageServices()),
    connectivity: { isOnline: jest.fn(async (): Promise<boolean> => true) },
  } satisfies Services;
}
