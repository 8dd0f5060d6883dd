import type { Score } from '@/src/score/types';

import type { StorageFailure } from './errors';
import type { VersionKind } from './versionRows';

/**
 * Receives the score after a restore, a replacing import, a rename or another session's edit, and
 * `null` after its deletion. It is called synchronously. The editor must adopt the score and drop its
 * undo history at once, so that its next edit starts from the new state.
 */
export type ReplacementListener = (score: Score | null) => void;

export interface EditingSession {
  /** Accepts the score after an edit, undo or redo. Has no effect after `close` or a deletion. */
  save(score: Score): void;
  /** Stores pending edits, a version and the thumbnail. Never rejects: a failed write is retried. */
  close(): Promise<void>;
}

/** A score in memory. It lives while a session is open or a write is outstanding. */
export class WorkingCopy {
  readonly sessions = new Map<EditingSession, ReplacementListener>();
  /** What the database holds. */
  storedScore: Score;
  /** The latest request for a version, until it is written. */
  dueVersion: { readonly kind: VersionKind; readonly score: Score } | null = null;
  editFailure: StorageFailure | null = null;
  versionFailure: StorageFailure | null = null;
  /** Set from the first edit of a snapshot interval to the end of the interval. */
  cancelIntervalTimeout: (() => void) | null = null;

  constructor(
    public score: Score,
    /** The content of the latest version, or null when it is known only to be older. */
    public versionedScore: Score | null,
  ) {
    this.storedScore = score;
  }

  get hasPendingEdits(): boolean {
    return this.score !== this.storedScore;
  }

  get isReleasable(): boolean {
    return this.sessions.size === 0 && !this.hasPendingEdits && this.dueVersion === null;
  }

  requestVersion(kind: VersionKind): void {
    this.dueVersion = { kind, score: this.score };
  }

  /** Sets the score and tells every session except `source`. */
  setScore(score: Score, source?: EditingSession): void {
    this.score = score;
    for (const [session, onReplace] of this.sessions) {
      if (session !== source) onReplace(score);
    }
  }

  /** Adopts a `score` that is already stored, together with its version. */
  resetTo(score: Score): void {
    this.stopInterval();
    this.storedScore = this.versionedScore = score;
    this.dueVersion = this.editFailure = this.versionFailure = null;
    this.setScore(score);
  }

  /** Tells every session that the score was deleted. */
  endSessions(): void {
    const listeners = [...this.sessions.values()];
    this.sessions.clear();
    this.stopInterval();
    for (const onReplace of listeners) onReplace(null);
  }

  /** Returns whether the interval was running. */
  stopInterval(): boolean {
    const wasRunning = this.cancelIntervalTimeout !== null;
    this.cancelIntervalTimeout?.();
    this.cancelIntervalTimeout = null;
    return wasRunning;
  }
}
