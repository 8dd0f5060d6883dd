import { Mutex } from 'async-mutex';

import type { Score } from '@/src/score/types';
import type { Timers } from '@/src/types/storageServices';

import { classifyStorageFailure, ignoreDamage, type StorageFailure } from './errors';
import type { ScoreRepository } from './scoreRepository';
import { encodeSnapshot } from './snapshots';
import type { VersionKind } from './versionRows';
import { WorkingCopy, type EditingSession, type ReplacementListener } from './workingCopy';

/** Counted from the first unsaved edit, so continuous editing cannot postpone the write. */
export const SAVE_DELAY_MS = 250;
export const RETRY_DELAY_MS = 2000;

export type SaveStatus = 'saved' | 'saving' | StorageFailure;

export interface AutosaveOptions {
  readonly repository: ScoreRepository;
  readonly timers: Timers;
  readonly getSnapshotIntervalMs: () => number;
  readonly onStatusChange: (status: SaveStatus) => void;
}

/** Holds the scores that are open or not yet stored. Every change to an existing score passes through it. */
export class Autosave {
  private readonly copies = new Map<string, WorkingCopy>();
  /** Held while a working copy is loaded, written or released. */
  private readonly writeMutex = new Mutex();
  /** Keeps versions in order. Taken before `writeMutex` and held during compression, while edits go on. */
  private readonly versionMutex = new Mutex();
  private isSaveScheduled = false;
  private isRetryScheduled = false;

  constructor(private readonly options: AutosaveOptions) {}

  openScore(scoreId: string, onReplace: ReplacementListener) {
    return this.runWrite(async () => {
      const copy = await this.loadCopy(scoreId);
      const session: EditingSession = {
        save: (score) => this.acceptEdit(copy, session, score),
        close: () => this.closeSession(copy, session),
      };
      copy.sessions.set(session, onReplace);
      // The previous session ended without its closing version, for example because the app was killed.
      if (copy.versionedScore === null) void this.saveVersion(copy, 'closed');
      return { score: copy.score, session };
    });
  }

  /** Returns the score with any edits that are not yet stored. */
  readScore(scoreId: string): Promise<Score> {
    return this.runWrite(async () => (await this.loadCopy(scoreId)).score);
  }

  /** Writes pending edits now. Resolves to whether all of them are stored. */
  flush(): Promise<boolean> {
    return this.runWrite(async () => {
      for (const copy of this.copies.values()) {
        copy.editFailure = await captureFailure(this.writeEdits(copy));
      }
      return [...this.copies.values()].every((copy) => copy.editFailure === null);
    });
  }

  /** Writes pending edits, then the versions that are due. */
  async saveAll(): Promise<void> {
    await this.flush();
    await this.versionMutex.runExclusive(async () => {
      for (const copy of this.copies.values()) await this.writeDueVersion(copy);
    });
  }

  enterBackground(): Promise<void> {
    for (const copy of this.copies.values()) {
      if (copy.score !== copy.versionedScore) copy.requestVersion(copy.dueVersion?.kind ?? 'background');
    }
    return this.saveAll();
  }

  renameScore(scoreId: string, title: string): Promise<void> {
    return this.runWrite(async () => {
      const copy = await this.loadCopy(scoreId);
      if (copy.score.title === title) return;
      const renamedScore = { ...copy.storedScore, title };
      await this.options.repository.saveEdits(copy.storedScore, renamedScore);
      const score = copy.hasPendingEdits ? { ...copy.score, title } : renamedScore;
      copy.storedScore = renamedScore;
      copy.setScore(score);
    });
  }

  /** Adds the current state as a version named `label`. */
  saveNamedVersion(scoreId: string, label: string): Promise<void> {
    return this.versionMutex.runExclusive(async () => {
      const score = await this.readScore(scoreId);
      await this.writeVersion(score, 'manual', label);
    });
  }

  /** Keeps the current state as a version of `replacedKind`, then makes `score` current. */
  replaceScore(score: Score, kind: VersionKind, replacedKind: VersionKind): Promise<void> {
    return this.versionMutex.runExclusive(async () => {
      const version = { kind, snapshot: await encodeSnapshot(score) };
      // A damaged score has no state to keep.
      const currentScore = await this.readScore(score.id).catch(ignoreDamage);
      // Compressing ahead fills the cache, so that `writeMutex` waits only if an edit arrives meanwhile.
      if (currentScore) await encodeSnapshot(currentScore);
      await this.runWrite(async () => {
        const copy = this.copies.get(score.id);
        let replacedScore: Score | null;
        // An edit that arrives during the transaction needs a version too.
        do {
          replacedScore = copy?.score ?? currentScore;
          const replacedVersion = replacedScore && {
            kind: replacedKind,
            snapshot: await encodeSnapshot(replacedScore),
          };
          await this.options.repository.replaceScore(score, version, replacedVersion);
          if (copy) copy.storedScore = score;
        } while (copy && copy.score !== replacedScore);
        copy?.resetTo(score);
      });
    });
  }

  deleteScore(scoreId: string): Promise<void> {
    return this.versionMutex.runExclusive(() =>
      this.runWrite(async () => {
        await this.options.repository.deleteScore(scoreId);
        this.copies.get(scoreId)?.endSessions();
        this.copies.delete(scoreId);
      }),
    );
  }

  private async loadCopy(scoreId: string): Promise<WorkingCopy> {
    let copy = this.copies.get(scoreId);
    if (!copy) {
      const { score, summary } = await this.options.repository.readScore(scoreId);
      copy = new WorkingCopy(score, summary.hasUnversionedEdits ? null : score);
      this.copies.set(scoreId, copy);
    }
    return copy;
  }

  private acceptEdit(copy: WorkingCopy, session: EditingSession, score: Score): void {
    if (!copy.sessions.has(session) || score === copy.score) return;
    const { timers, getSnapshotIntervalMs } = this.options;
    copy.setScore(score, session);
    copy.cancelIntervalTimeout ??= timers.startTimeout(() => {
      copy.stopInterval();
      void this.saveVersion(copy, 'interval');
    }, getSnapshotIntervalMs());
    this.scheduleSave();
    this.reportStatus();
  }

  private async closeSession(copy: WorkingCopy, session: EditingSession): Promise<void> {
    if (!copy.sessions.delete(session)) return;
    const hasEditsInInterval = copy.stopInterval();
    if (hasEditsInInterval || copy.score !== copy.versionedScore) copy.requestVersion('closed');
    await this.saveAll();
  }

  private saveVersion(copy: WorkingCopy, kind: VersionKind): Promise<void> {
    copy.requestVersion(kind);
    return this.saveAll();
  }

  private async writeEdits(copy: WorkingCopy): Promise<void> {
    const { score, storedScore } = copy;
    if (score === storedScore) return;
    await this.options.repository.saveEdits(storedScore, score);
    copy.storedScore = score;
  }

  private async writeDueVersion(copy: WorkingCopy): Promise<void> {
    const { dueVersion } = copy;
    if (dueVersion === null || copy.editFailure !== null) return;
    const failure = await captureFailure(this.writeVersion(dueVersion.score, dueVersion.kind));
    await this.runWrite(async () => {
      copy.versionFailure = failure;
      // A version that became due during the write stays due.
      if (failure === null && copy.dueVersion === dueVersion) copy.dueVersion = null;
    });
  }

  private async writeVersion(score: Score, kind: VersionKind, label?: string): Promise<void> {
    const { repository, getSnapshotIntervalMs } = this.options;
    const snapshot = await encodeSnapshot(score);
    const coalescingWindowMs = kind === 'background' ? getSnapshotIntervalMs() : 0;
    await this.runWrite(async () => {
      const copy = this.copies.get(score.id);
      if (copy) await this.writeEdits(copy);
      const hasLaterEdits = copy !== undefined && copy.storedScore !== score;
      await repository.addVersion(score, { kind, label, snapshot, coalescingWindowMs }, hasLaterEdits);
      if (copy) copy.versionedScore = score;
    });
  }

  /** Runs `operation` under `writeMutex`, then releases finished copies and reports the status. */
  private runWrite<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.writeMutex.runExclusive(async () => {
      try {
        return await operation();
      } finally {
        for (const [scoreId, copy] of this.copies) {
          if (copy.isReleasable) this.copies.delete(scoreId);
        }
        if (this.findFailure()) this.scheduleRetry();
        this.reportStatus();
      }
    });
  }

  private scheduleSave(): void {
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    this.options.timers.startTimeout(() => {
      this.isSaveScheduled = false;
      void this.flush();
    }, SAVE_DELAY_MS);
  }

  private scheduleRetry(): void {
    if (this.isRetryScheduled) return;
    this.isRetryScheduled = true;
    this.options.timers.startTimeout(() => {
      this.isRetryScheduled = false;
      void this.saveAll();
    }, RETRY_DELAY_MS);
  }

  private findFailure(): StorageFailure | undefined {
    return [...this.copies.values()]
      .map((copy) => copy.editFailure ?? copy.versionFailure)
      .find((failure) => failure !== null);
  }

  private reportStatus(): void {
    const hasPendingEdits = [...this.copies.values()].some((copy) => copy.hasPendingEdits);
    this.options.onStatusChange(this.findFailure() ?? (hasPendingEdits ? 'saving' : 'saved'));
  }
}

function captureFailure(write: Promise<void>): Promise<StorageFailure | null> {
  return write.then(() => null, classifyStorageFailure);
}
