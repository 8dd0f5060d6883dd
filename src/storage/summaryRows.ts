import type { Score } from '@/src/score/types';
import type { SqlConnection } from '@/src/types/storageServices';

import {
  createSearchText,
  summarizeInstruments,
  summarizeSignatures,
  type ScoreSummary,
} from './scoreSummary';

type SummaryRow = Omit<ScoreSummary, 'hasUnversionedEdits'> & { readonly hasUnversionedEdits: number };

const SELECT_SUMMARIES = `
  SELECT id, title, composer, instrument_summary AS instrumentSummary,
    signature_summary AS signatureSummary, search_text AS searchText, measure_count AS measureCount,
    created_at AS createdAt, updated_at AS updatedAt,
    current_version_id AS currentVersionId, has_unversioned_edits AS hasUnversionedEdits
  FROM scores`;

function parseSummary(row: SummaryRow): ScoreSummary {
  return { ...row, hasUnversionedEdits: row.hasUnversionedEdits === 1 };
}

export async function selectSummaries(connection: SqlConnection): Promise<ScoreSummary[]> {
  const rows = await connection.query<SummaryRow>(`${SELECT_SUMMARIES} ORDER BY updated_at DESC, rowid DESC`);
  return rows.map(parseSummary);
}

export async function selectSummary(
  connection: SqlConnection,
  scoreId: string,
): Promise<ScoreSummary | null> {
  const [row] = await connection.query<SummaryRow>(`${SELECT_SUMMARIES} WHERE id = ?`, [scoreId]);
  return row ? parseSummary(row) : null;
}

/** Adds or updates the row of `score`, and marks it as edited now. */
export async function upsertSummary(connection: SqlConnection, score: Score): Promise<void> {
  const now = Date.now();
  await connection.query(
    `INSERT INTO scores (id, title, composer, instrument_summary, signature_summary, search_text,
       measure_count, created_at, updated_at, has_unversioned_edits)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 1)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, composer = excluded.composer,
       instrument_summary = excluded.instrument_summary, signature_summary = excluded.signature_summary,
       search_text = excluded.search_text, measure_count = excluded.measure_count,
       updated_at = excluded.updated_at, has_unversioned_edits = 1`,
    [
      score.id,
      score.title,
      score.composer,
      summarizeInstruments(score.parts),
      summarizeSignatures(score),
      createSearchText(score),
      score.measures.length,
      now,
      now,
    ],
  );
}

export async function updateCurrentVersion(
  connection: SqlConnection,
  scoreId: string,
  versionId: string,
  hasUnversionedEdits: boolean,
): Promise<void> {
  await connection.query('UPDATE scores SET current_version_id = ?, has_unversioned_edits = ? WHERE id = ?', [
    versionId,
    Number(hasUnversionedEdits),
    scoreId,
  ]);
}

/** Foreign keys delete the score's music, thumbnail and versions with it. */
export async function deleteSummary(connection: SqlConnection, scoreId: string): Promise<void> {
  await connection.query('DELETE FROM scores WHERE id = ?', [scoreId]);
}
