import { createStore } from 'zustand';

import type { Score } from '@/src/score/types';
import type { Autosave, SaveStatus } from '@/src/storage/autosave';
import { MissingRecordError } from '@/src/storage/errors';
import type { EditingSession, ReplacementListener } from '@/src/storage/workingCopy';

export type OpenScoreResult =
  | { readonly status: 'found'; readonly score: Score; readonly session: EditingSession }
  | { readonly status: 'notFound' | 'unreadable' };

export interface SavingState {
  /** Covers every score, also one whose Editor was left while its edits could not be stored. */
  readonly status: SaveStatus;
  /**
   * Starts an editing session. Pass each new score to `session.save`, and call `session.close` on
   * leaving, also when the result arrives after leaving. Never rejects.
   */
  openScore(scoreId: string, onReplace: ReplacementListener): Promise<OpenScoreResult>;
  /** Writes pending edits now. Resolves to whether all of them are stored, and never rejects. */
  flush(): Promise<boolean>;
  /** Repeats the failed writes without waiting for the automatic retry. */
  retrySaving(): Promise<void>;
}

export type SavingStore = ReturnType<typeof createSavingStore>;

export function createSavingStore(autosave: Autosave) {
  return createStore<SavingState>(() => ({
    status: 'saved',
    async openScore(scoreId, onReplace) {
      try {
        return { status: 'found', ...(await autosave.openScore(scoreId, onReplace)) };
      } catch (error) {
        return { status: error instanceof MissingRecordError ? 'notFound' : 'unreadable' };
      }
    },
    flush: () => autosave.flush(),
    retrySaving: () => autosave.saveAll(),
  }));
}
