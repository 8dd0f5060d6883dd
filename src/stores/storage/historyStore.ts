import { createStore } from 'zustand';

import { UnreadableFileError } from '@/src/formats/unreadableFileError';
import { runTask } from '@/src/score/runTask';
import type { Score } from '@/src/score/types';
import type { Autosave } from '@/src/storage/autosave';
import { ignoreDamage, MissingRecordError } from '@/src/storage/errors';
import { compareScores, type ScoreDifference } from '@/src/storage/scoreDifference';
import type { ScoreRepository } from '@/src/storage/scoreRepository';
import type { Version } from '@/src/storage/versionRows';

export interface VersionPreview {
  readonly version: Version;
  readonly score: Score;
  /** Null when the current score is damaged. */
  readonly difference: ScoreDifference | null;
}

/** An action that rejects has changed nothing. `describeStorageFailure` words its error for the user. */
export interface HistoryState {
  /** Counts the committed writes, so that a screen knows when to read again. */
  readonly revision: number;
  /** Newest first. */
  listVersions(scoreId: string): Promise<Version[]>;
  /** Rejects with an `UnreadableFileError` when the snapshot is damaged. */
  readVersion(scoreId: string, versionId: string): Promise<Score>;
  /** Reads a version and compares it with the current score. */
  readPreview(scoreId: string, versionId: string): Promise<VersionPreview>;
  findLatestReadableVersion(scoreId: string): Promise<Version | null>;
  /** Keeps the current state as a version, then makes the given version current as a new one. */
  restoreVersion(scoreId: string, versionId: string): Promise<void>;
  labelVersion(scoreId: string, versionId: string, label: string): Promise<void>;
  /** Adds the current state as a version named `label`. */
  saveNamedVersion(scoreId: string, label: string): Promise<void>;
}

export function createHistoryStore(repository: ScoreRepository, autosave: Autosave) {
  const store = createStore<HistoryState>(() => ({
    revision: 0,
    listVersions: (scoreId) => repository.listVersions(scoreId),
    readVersion: (scoreId, versionId) => repository.readVersion(scoreId, versionId),
    async readPreview(scoreId, versionId) {
      const version = (await repository.listVersions(scoreId)).find(({ id }) => id === versionId);
      if (!version)
        throw new MissingRecordError(`versionId ${versionId} is not in the history of ${scoreId}`);
      const score = await repository.readVersion(scoreId, versionId);
      const current = await autosave.readScore(scoreId).catch(ignoreDamage);
      return { version, score, difference: current && (await runTask(compareScores(score, current))) };
    },
    async findLatestReadableVersion(scoreId) {
      for (const version of await repository.listVersions(scoreId)) {
        try {
          await repository.readVersion(scoreId, version.id);
          return version;
        } catch (error) {
          if (!(error instanceof UnreadableFileError)) throw error;
        }
      }
      return null;
    },
    async restoreVersion(scoreId, versionId) {
      const score = await repository.readVersion(scoreId, versionId);
      await autosave.replaceScore(score, 'restored', 'beforeRestore');
    },
    labelVersion: (scoreId, versionId, label) => repository.labelVersion(scoreId, versionId, label),
    saveNamedVersion: (scoreId, label) => autosave.saveNamedVersion(scoreId, label),
  }));
  repository.addChangeListener(() => store.setState(({ revision }) => ({ revision: revision + 1 })));
  return store;
}
