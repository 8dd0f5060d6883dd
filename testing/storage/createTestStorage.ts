import { buildScore } from '@/src/score/buildScore';
import type { Score } from '@/src/score/types';
import { updateStaff, updateMeasure } from '@/src/score/update';
import { parseVoice } from '@/src/score/voiceText';
import type { ReplacementListener } from '@/src/storage/workingCopy';
import { createStorageStores } from '@/src/stores/storageStores';

import { createTestStorageServices } from '.';
import type { TestConnection } from './sqlJsConnection';

export const SNAPSHOT_INTERVAL_MIN = 10;

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

/** Returns the storage stores on an empty database, or on `database` as after a restart of the app. */
export async function createTestStorage(database?: TestConnection) {
  const services = await createTestStorageServices(database);
  const settings = { getState: () => ({ snapshotIntervalMin: SNAPSHOT_INTERVAL_MIN }) };
  const stores = createStorageStores({ services, settings });
  return {
    ...services,
    library: stores.library.getState(),
    history: stores.history.getState(),
    saving: stores.saving.getState(),
    getSummaries: () => stores.library.getState().summaries,
    getSaveStatus: () => stores.saving.getState().status,
    async openSession(scoreId: string, onReplace: ReplacementListener = () => {}) {
      const result = await stores.saving.getState().openScore(scoreId, onReplace);
      if (result.status !== 'found') throw new Error(`openScore returned status ${result.status}`);
      return result;
    },
    /** Reads the score as a restarted app would, without the edits that are only in memory. */
    async readStoredScore(scoreId: string): Promise<Score> {
      const restarted = await createTestStorageServices(services.database);
      return createStorageStores({ services: restarted, settings }).library.getState().readScore(scoreId);
    },
  };
}

export function buildMelody(title = 'Melody', measureCount = 4): Score {
  const music = new Array<string>(measureCount).fill('C5/4 D5 E5 F5').join('|');
  return buildScore([{ instrument: 'flute', staves: [music] }], { title });
}

/** Returns `score` with the first staff of one measure holding `voiceText`. */
export function writeMeasure(score: Score, measureIndex: number, voiceText: string): Score {
  return updateMeasure(score, measureIndex, (measure) =>
    updateStaff(measure, { partId: score.parts[0].id, staffIndex: 0 }, (staff) => ({
      ...staff,
      voices: [parseVoice(voiceText, 1)],
    })),
  );
}

/** Returns a list that receives every statement from now on. */
export function recordStatements(database: TestConnection): string[] {
  const statements: string[] = [];
  database.onStatement = (sql) => void statements.push(sql);
  return statements;
}

/** Fails every later statement that matches `pattern`. Returns a function that ends the failures. */
export function failStatements(database: TestConnection, pattern: RegExp, message = 'disk I/O error') {
  database.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error(message);
  };
  return () => {
    database.onStatement = () => {};
  };
}

/** Returns storage that holds `score`, with an open session. */
export async function openTestScore(score = buildMelody()) {
  const storage = await createTestStorage();
  await storage.library.addScore(score);
  const onReplace = jest.fn<void, [Score | null]>();
  return { storage, onReplace, ...(await storage.openSession(score.id, onReplace)) };
}
