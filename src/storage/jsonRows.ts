import type { SqlConnection } from '@/src/types/storageServices';

/** The tables that hold one JSON value for each score. */
type JsonTable = 'score_headers' | 'measure_orders' | 'thumbnails';

export async function upsertJson(
  connection: SqlConnection,
  table: JsonTable,
  scoreId: string,
  value: unknown,
): Promise<void> {
  await connection.query(`INSERT OR REPLACE INTO ${table} (score_id, content) VALUES (?, ?)`, [
    scoreId,
    JSON.stringify(value),
  ]);
}

export async function selectJsonText(
  connection: SqlConnection,
  table: JsonTable,
  scoreId: string,
): Promise<string | undefined> {
  const sql = `SELECT content FROM ${table} WHERE score_id = ?`;
  const [row] = await connection.query<{ content: string }>(sql, [scoreId]);
  return row?.content;
}
