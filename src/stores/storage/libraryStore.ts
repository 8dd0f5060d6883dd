import { createStore } from 'zustand';

import type { Thumbnail } from '@/src/engraving/thumbnail';
import { createId } from '@/src/score/id';
import { MAX_TITLE_LENGTH } from '@/src/score/limits';
import type { Score } from '@/src/score/types';
import type { Autosave } from '@/src/storage/autosave';
import type { ScoreRepository } from '@/src/storage/scoreRepository';
import type { ScoreSummary } from '@/src/storage/scoreSummary';
import type { ScoreOrigin } from '@/src/storage/versionRows';

/** An action that rejects has changed nothing. `describeStorageFailure` words its error for the user. */
export interface LibraryState {
  readonly status: 'loading' | 'ready' | 'failed';
  /** Last edited first. After `loadSummaries` it follows every write. */
  readonly summaries: readonly ScoreSummary[];
  /** The scores that were found damaged when they were read. */
  readonly damagedScoreIds: readonly string[];
  loadSummaries(): Promise<void>;
  /** Returns null when no score has the id. */
  findSummary(scoreId: string): Promise<ScoreSummary | null>;
  findThumbnail(scoreId: string): Promise<Thumbnail | null>;
  hasScore(scoreId: string): Promise<boolean>;
  /** Returns the score with any edits that are not yet stored. */
  readScore(scoreId: string): Promise<Score>;
  /** Stores a score with a new id, and its first version. */
  addScore(score: Score, origin?: ScoreOrigin): Promise<void>;
  /** Replaces the score that has the same id with an imported one. History keeps the replaced state. */
  replaceScore(score: Score): Promise<void>;
  /** Returns the id of the copy. */
  duplicateScore(scoreId: string): Promise<string>;
  renameScore(scoreId: string, title: string): Promise<void>;
  /** Deletes the versions too. */
  deleteScore(scoreId: string): Promise<void>;
}

export type LibraryStore = ReturnType<typeof createLibraryStore>;

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;
const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

/** Returns the first of "Title copy", "Title copy 2" and so on that no score has. */
export function createCopyTitle(title: string, summaries: readonly ScoreSummary[]): string {
  const usedTitles = new Set(summaries.map((summary) => summary.title));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const stem = title.replace(COPY_SUFFIX_PATTERN, '').slice(0, MAX_TITLE_LENGTH - suffix.length);
    const copyTitle = stem.replace(TRAILING_HIGH_SURROGATE_PATTERN, '') + suffix;
    if (!usedTitles.has(copyTitle)) return copyTitle;
  }
}

export function createLibraryStore(repository: ScoreRepository, autosave: Autosave) {
  const store = createStore<LibraryState>((set, get) => ({
    status: 'loading',
    summaries: [],
    damagedScoreIds: [],
    async loadSummaries() {
      try {
        set({ status: 'ready', summaries: await repository.listSummaries() });
      } catch {
        set({ status: 'failed' });
      }
    },
    findSummary: (scoreId) => repository.findSummary(scoreId),
    findThumbnail: (scoreId) => repository.findThumbnail(scoreId),
    hasScore: async (scoreId) => (await repository.findSummary(scoreId)) !== null,
    readScore: (scoreId) => autosave.readScore(scoreId),
    addScore: (score, origin = 'created') => repository.addScore(score, origin),
    replaceScore: (score) => autosave.replaceScore(score, 'imported', 'beforeImport'),
    async duplicateScore(scoreId) {
      const score = await autosave.readScore(scoreId);
      const copy = { ...score, id: createId(), title: createCopyTitle(score.title, get().summaries) };
      await repository.addScore(copy, 'duplicated');
      return copy.id;
    },
    renameScore: (scoreId, title) => autosave.renameScore(scoreId, title),
    deleteScore: (scoreId) => autosave.deleteScore(scoreId),
  }));

  repository.addChangeListener((scoreId, summary) => {
    const summaries = store.getState().summaries.filter(({ id }) => id !== scoreId);
    if (summary) {
      const olderIndex = summaries.findIndex(({ updatedAt }) => updatedAt <= summary.updatedAt);
      summaries.splice(olderIndex === -1 ? summaries.length : olderIndex, 0, summary);
    }
    store.setState({ summaries });
  });
  repository.addDamageListener((scoreId, isDamaged) => {
    const otherIds = store.getState().damagedScoreIds.filter((id) => id !== scoreId);
    store.setState({ damagedScoreIds: isDamaged ? [...otherIds, scoreId] : otherIds });
  });

  return store;
}
