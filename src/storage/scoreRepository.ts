import type { Thumbnail } from '@/src/engraving/thumbnail';
import type { Score } from '@/src/score/types';
import type { SqlConnection } from '@/src/types/storageServices';

import { Database } from './database';
import { DamagedScoreError, MissingRecordError } from './errors';
import { selectMusic, writeMusic } from './musicRows';
import type { ScoreSummary } from './scoreSummary';
import { decodeSnapshot, encodeSnapshot } from './snapshots';
import {
  deleteSummary,
  selectSummaries,
  selectSummary,
  updateCurrentVersion,
  upsertSummary,
} from './summaryRows';
import { selectThumbnail, writeThumbnail } from './thumbnailRows';
import {
  insertVersion,
  selectSnapshot,
  selectVersions,
  updateVersionLabel,
  type NewVersion,
  type ScoreOrigin,
  type Version,
} from './versionRows';

/** `summary` is null when the score was deleted. */
export type ChangeListener = (scoreId: string, summary: ScoreSummary | null) => void;

export type DamageListener = (scoreId: string, isDamaged: boolean) => void;

/** The stored scores and versions. Each method that writes is one transaction. */
export class ScoreRepository {
  private readonly database: Database;
  private readonly changeListeners: ChangeListener[] = [];
  private readonly damageListeners: DamageListener[] = [];

  constructor(connection: SqlConnection) {
    this.database = new Database(connection);
  }

  /** Calls `listener` after every committed change to a score or its versions. */
  addChangeListener(listener: ChangeListener): void {
    this.changeListeners.push(listener);
  }

  /** Calls `listener` when reading a score finds it damaged, and when it is replaced or deleted. */
  addDamageListener(listener: DamageListener): void {
    this.damageListeners.push(listener);
  }

  listSummaries(): Promise<ScoreSummary[]> {
    return this.database.read(selectSummaries);
  }

  findSummary(scoreId: string): Promise<ScoreSummary | null> {
    return this.database.read((connection) => selectSummary(connection, scoreId));
  }

  /** Rejects with a `MissingRecordError` or a `DamagedScoreError`. */
  readScore(scoreId: string): Promise<{ score: Score; summary: ScoreSummary }> {
    return this.database.read(async (connection) => {
      const summary = await selectSummary(connection, scoreId);
      if (!summary) throw new MissingRecordError(`scoreId ${scoreId} is not in the database`);
      try {
        return { score: await selectMusic(connection, scoreId), summary };
      } catch (error) {
        if (error instanceof DamagedScoreError) this.reportDamage(scoreId, true);
        throw error;
      }
    });
  }

  findThumbnail(scoreId: string): Promise<Thumbnail | null> {
    return this.database.read((connection) => selectThumbnail(connection, scoreId));
  }

  listVersions(scoreId: string): Promise<Version[]> {
    return this.database.read((connection) => selectVersions(connection, scoreId));
  }

  async readVersion(scoreId: string, versionId: string): Promise<Score> {
    return decodeSnapshot(
      await this.database.read((connection) => selectSnapshot(connection, scoreId, versionId)),
    );
  }

  async addScore(score: Score, origin: ScoreOrigin): Promise<void> {
    const snapshot = await encodeSnapshot(score);
    await this.changeScore(score.id, async (connection) => {
      if (await selectSummary(connection, score.id)) {
        throw new Error(`score id ${score.id} is already in the database`);
      }
      await writeScore(connection, null, score);
      await writeVersion(connection, score, { kind: origin, snapshot }, false);
    });
  }

  saveEdits(storedScore: Score, score: Score): Promise<void> {
    return this.changeScore(score.id, (connection) => writeScore(connection, storedScore, score));
  }

  /** `hasLaterEdits` tells whether the stored score has changed since `score`. */
  addVersion(score: Score, version: NewVersion, hasLaterEdits: boolean): Promise<void> {
    return this.changeScore(score.id, (connection) =>
      writeVersion(connection, score, version, hasLaterEdits),
    );
  }

  /** Keeps `replacedVersion`, then stores `score` and its `version`. */
  async replaceScore(score: Score, version: NewVersion, replacedVersion: NewVersion | null): Promise<void> {
    await this.changeScore(score.id, async (connection) => {
      if (replacedVersion) await insertVersion(connection, score.id, replacedVersion);
      await writeScore(connection, null, score);
      await writeVersion(connection, score, version, false);
    });
    this.reportDamage(score.id, false);
  }

  labelVersion(scoreId: string, versionId: string, label: string): Promise<void> {
    return this.changeScore(scoreId, (connection) => updateVersionLabel(connection, versionId, label));
  }

  async deleteScore(scoreId: string): Promise<void> {
    await this.changeScore(scoreId, (connection) => deleteSummary(connection, scoreId));
    this.reportDamage(scoreId, false);
  }

  private reportDamage(scoreId: string, isDamaged: boolean): void {
    for (const listener of this.damageListeners) listener(scoreId, isDamaged);
  }

  private async changeScore(scoreId: string, change: (connection: SqlConnection) => Promise<void>) {
    const summary = await this.database.write(async (connection) => {
      await change(connection);
      return selectSummary(connection, scoreId);
    });
    for (const listener of this.changeListeners) listener(scoreId, summary);
  }
}

async function writeScore(connection: SqlConnection, storedScore: Score | null, score: Score): Promise<void> {
  await upsertSummary(connection, score);
  await writeMusic(connection, storedScore, score);
}

async function writeVersion(
  connection: SqlConnection,
  score: Score,
  version: NewVersion,
  hasLaterEdits: boolean,
): Promise<void> {
  const versionId = await insertVersion(connection, score.id, version);
  await updateCurrentVersion(connection, score.id, versionId, hasLaterEdits);
  await writeThumbnail(connection, score);
}
