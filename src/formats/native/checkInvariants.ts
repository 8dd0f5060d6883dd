import { findInvariantViolations } from '@/src/score/invariants';
import { hasUniqueIds } from '@/src/score/invariants/checks';
import { checkSpanners, checkTies } from '@/src/score/invariants/linkViolations';
import { runSubtask, type Task } from '@/src/score/task';
import type { Measure, Part, Score } from '@/src/score/types';
import { mapTasks } from '../mapTasks';
import { rejectDamagedFile } from '../unreadableFileError';

/** The measures of one step, times the number of parts. */
const MEASURE_PARTS_PER_STEP = 128;

/** Ties and spanners can leave a batch, so their violations, which name a part first, do not count here. */
function checkBatch(score: Score, measures: readonly Measure[]): void {
  const violation = findInvariantViolations({ ...score, measures }).find(
    (text) => !/^part \d+: (tie|slur|spanner) /.test(text),
  );
  if (violation) rejectDamagedFile(violation);
}

function* checkLinks(score: Score, part: Part): Task<void> {
  checkSpanners(score, part, rejectDamagedFile);
  yield 0.5;
  checkTies(score, part, rejectDamagedFile);
  yield 1;
}

/** Throws an `UnreadableFileError` if `findInvariantViolations` would report anything, but works in short steps. */
export function* checkInvariants(score: Score): Task<void> {
  const { parts, measures } = score;
  if (measures.length === 0 || !hasUniqueIds(measures))
    rejectDamagedFile('measures are absent or share an id');
  const batchSize = Math.ceil(MEASURE_PARTS_PER_STEP / Math.max(1, parts.length));
  for (let start = 0; start < measures.length; start += batchSize) {
    checkBatch(score, measures.slice(start, start + batchSize));
    yield (0.7 * start) / measures.length;
  }
  yield* runSubtask(
    mapTasks(parts, (part) => checkLinks(score, part)),
    0.7,
    1,
  );
}
