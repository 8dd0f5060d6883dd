import { encodeScoreFile } from '@/src/formats/native/scoreFile';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { createStores } from '@/src/stores/createStores';

import { createTestServices } from '../createTestServices';
import { createSourceFile } from '.';

export function createScoreSource(score: Score) {
  return createSourceFile('Air.stavelet', completeTask(encodeScoreFile(score)));
}

/** One installation of the app, without its screens. */
export async function createAppInstance(driveBaseUrl = '') {
  const services = { ...(await createTestServices()), driveBaseUrl };
  const stores = createStores(services);
  await stores.library.getState().loadSummaries();
  return { services, ...stores };
}
