// Measures move in batches. Each batch is one native call, and the UI runs while it is awaited.
import { z } from 'zod';

import { scoreHeaderSchema } from '@/src/formats/native/scoreSchema';
import type { Measure, Part, Score } from '@/src/score/types';
import type { SqlConnection } from '@/src/types/storageServices';

import { DamagedScoreError } from './errors';
import { selectJsonText, upsertJson } from './jsonRows';

/** Measures times parts in one batch: a few hundred kilobytes of JSON for dense music. */
const BATCH_PART_MEASURE_COUNT = 256;

const measureOrderSchema = z.array(z.string()).min(1);

function splitIntoBatches<Item>(items: readonly Item[], partCount: number): Item[][] {
  const batchSize = Math.ceil(BATCH_PART_MEASURE_COUNT / partCount);
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

function repeatPlaceholder(placeholder: string, count: number): string {
  return new Array<string>(count).fill(placeholder).join(', ');
}

interface MeasureChanges {
  readonly changedMeasures: readonly Measure[];
  readonly removedIds: readonly string[];
  readonly isOrderChanged: boolean;
}

/** Compares by object identity, and builds no index of the measures that kept their position. */
function findMeasureChanges(stored: readonly Measure[], current: readonly Measure[]): MeasureChanges {
  const displaced = new Map<string, Measure>();
  const candidates: Measure[] = [];
  let isOrderChanged = false;
  for (let index = 0; index < Math.max(stored.length, current.length); index++) {
    if (stored[index] === current[index]) continue;
    if (index < stored.length) displaced.set(stored[index].id, stored[index]);
    if (index < current.length) candidates.push(current[index]);
    isOrderChanged ||= stored[index]?.id !== current[index]?.id;
  }
  const changedMeasures = candidates.filter((measure) => displaced.get(measure.id) !== measure);
  for (const measure of candidates) displaced.delete(measure.id);
  return { changedMeasures, removedIds: [...displaced.keys()], isOrderChanged };
}

/** Writes what differs between `storedScore` and `score`, or all of `score` when `storedScore` is null. */
export async function writeMusic(
  connection: SqlConnection,
  storedScore: Score | null,
  score: Score,
): Promise<void> {
  const { measures, ...header } = score;
  const { changedMeasures, removedIds, isOrderChanged } = findMeasureChanges(
    storedScore?.measures ?? [],
    measures,
  );
  if (!storedScore) await connection.query('DELETE FROM measures WHERE score_id = ?', [score.id]);
  for (const ids of splitIntoBatches(removedIds, 1)) {
    await connection.query(
      `DELETE FROM measures WHERE score_id = ? AND id IN (${repeatPlaceholder('?', ids.length)})`,
      [score.id, ...ids],
    );
  }
  for (const batch of splitIntoBatches(changedMeasures, score.parts.length)) {
    await connection.query(
      `INSERT OR REPLACE INTO measures (score_id, id, content)
       VALUES ${repeatPlaceholder('(?, ?, ?)', batch.length)}`,
      batch.flatMap((measure) => [score.id, measure.id, JSON.stringify(measure)]),
    );
  }
  if (isOrderChanged) {
    const measureIds = measures.map((measure) => measure.id);
    await upsertJson(connection, 'measure_orders', score.id, measureIds);
  }
  const isHeaderChanged =
    storedScore?.parts !== score.parts ||
    storedScore.title !== score.title ||
    storedScore.composer !== score.composer;
  if (isHeaderChanged) await upsertJson(connection, 'score_headers', score.id, header);
}

function parseRow<Value>(rowName: string, text: string | undefined, check: (json: unknown) => Value): Value {
  if (text === undefined) throw new DamagedScoreError(`the ${rowName} row is missing`);
  try {
    return check(JSON.parse(text));
  } catch (cause) {
    throw new DamagedScoreError(`the ${rowName} row is invalid`, { cause });
  }
}

/** Checks the outline only. The app wrote the row, and validating every note would dominate opening. */
function checkMeasure(json: unknown, measureId: string, parts: readonly Part[]): Measure {
  const measure = json as Measure;
  const hasAllStaves = parts.every(({ id, staffCount }) => {
    const { staves } = measure.parts[id];
    return staves.length === staffCount && staves.every((staff) => staff.clef && Array.isArray(staff.voices));
  });
  if (measure.id !== measureId || !measure.timeSignature || !measure.key || !hasAllStaves) {
    throw new TypeError(`measure ${measureId} does not match the score's header`);
  }
  return measure;
}

/** Returns the stored score, or throws a `DamagedScoreError`. */
export async function selectMusic(connection: SqlConnection, scoreId: string): Promise<Score> {
  const headerText = await selectJsonText(connection, 'score_headers', scoreId);
  const header = parseRow('header', headerText, scoreHeaderSchema.parse);
  const orderText = await selectJsonText(connection, 'measure_orders', scoreId);
  const measureIds = parseRow('measure order', orderText, measureOrderSchema.parse);
  const measures: Measure[] = [];
  for (const ids of splitIntoBatches(measureIds, header.parts.length)) {
    const rows = await connection.query<{ id: string; content: string }>(
      `SELECT id, content FROM measures WHERE score_id = ? AND id IN (${repeatPlaceholder('?', ids.length)})`,
      [scoreId, ...ids],
    );
    const contents = new Map(rows.map((row) => [row.id, row.content]));
    for (const id of ids) {
      measures.push(parseRow('measure', contents.get(id), (json) => checkMeasure(json, id, header.parts)));
    }
  }
  return { ...header, measures };
}
