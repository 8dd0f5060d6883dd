import { createId } from '@/src/score/id';
import type { SqlConnection } from '@/src/types/storageServices';

import { MissingRecordError } from './errors';

export const MAX_VERSION_COUNT = 50;

/** How a score entered the Library. */
export type ScoreOrigin = 'created' | 'imported' | 'duplicated';

/** Why a version was written. */
export type VersionKind =
  | ScoreOrigin
  | 'interval'
  | 'closed'
  | 'background'
  | 'manual'
  | 'beforeRestore'
  | 'restored'
  | 'beforeImport';

export interface Version {
  readonly id: string;
  /** Milliseconds since the epoch. */
  readonly createdAt: number;
  readonly kind: VersionKind;
  /** The name that the user gave it. */
  readonly label: string | null;
  readonly sizeBytes: number;
}

export interface NewVersion {
  readonly kind: VersionKind;
  readonly label?: string;
  /** The bytes of a score file. */
  readonly snapshot: Uint8Array;
  /** The new version replaces the latest, if that is an unnamed `background` version younger than this. */
  readonly coalescingWindowMs?: number;
}

const VERSION_COLUMNS = 'id, created_at AS createdAt, kind, label, size_bytes AS sizeBytes';

/** Newest first, by order of writing, which a change of the device clock cannot disturb. */
export function selectVersions(connection: SqlConnection, scoreId: string): Promise<Version[]> {
  const sql = `SELECT ${VERSION_COLUMNS} FROM versions WHERE score_id = ? ORDER BY sequence DESC`;
  return connection.query<Version>(sql, [scoreId]);
}

export async function selectSnapshot(
  connection: SqlConnection,
  scoreId: string,
  versionId: string,
): Promise<Uint8Array> {
  const [row] = await connection.query<{ snapshot: Uint8Array }>(
    'SELECT snapshot FROM versions WHERE score_id = ? AND id = ?',
    [scoreId, versionId],
  );
  if (!row) throw new MissingRecordError(`versionId ${versionId} is not a version of score ${scoreId}`);
  return row.snapshot;
}

export async function updateVersionLabel(
  connection: SqlConnection,
  versionId: string,
  label: string,
): Promise<void> {
  await connection.query('UPDATE versions SET label = ? WHERE id = ?', [label, versionId]);
}

function isCoalescible(latest: Version, { coalescingWindowMs = 0 }: NewVersion): boolean {
  const ageMs = Date.now() - latest.createdAt;
  return latest.kind === 'background' && latest.label === null && ageMs >= 0 && ageMs < coalescingWindowMs;
}

/** Makes `version` the latest, unless the latest has the same content. Returns the id of the latest. */
export async function insertVersion(
  connection: SqlConnection,
  scoreId: string,
  version: NewVersion,
): Promise<string> {
  const { kind, label = null, snapshot } = version;
  const [latest] = await connection.query<Version & { isIdentical: number }>(
    `SELECT ${VERSION_COLUMNS}, snapshot = ? AS isIdentical
     FROM versions WHERE score_id = ? ORDER BY sequence DESC LIMIT 1`,
    [snapshot, scoreId],
  );
  if (latest?.isIdentical) {
    // A background version that stands in for another kind takes that kind, so that it is not coalesced.
    await connection.query('UPDATE versions SET kind = ?, label = ? WHERE id = ?', [
      latest.kind === 'background' ? kind : latest.kind,
      label ?? latest.label,
      latest.id,
    ]);
    return latest.id;
  }
  if (latest && isCoalescible(latest, version)) {
    await connection.query('DELETE FROM versions WHERE id = ?', [latest.id]);
  }
  const id = createId();
  await connection.query(
    `INSERT INTO versions (id, score_id, created_at, kind, label, size_bytes, snapshot)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, scoreId, Date.now(), kind, label, snapshot.length, snapshot],
  );
  await connection.query(
    `DELETE FROM versions WHERE sequence IN
       (SELECT sequence FROM versions WHERE score_id = ? ORDER BY sequence DESC LIMIT -1 OFFSET ?)`,
    [scoreId, MAX_VERSION_COUNT],
  );
  return id;
}
