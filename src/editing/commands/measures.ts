import { ZERO } from '@/src/score/fraction';
import { createId } from '@/src/score/id';
import { createFollowingMeasure } from '@/src/score/measure';
import type { Measure, Score, SystemDirection, MeasureRange } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { checkMeasureCount, type ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { removeItems, setField } from '../fields';
import {
  createMeasureCursor,
  getMeasureEnd,
  getSelectedMeasures,
  moveAddress,
  type Selection,
} from '../selection';
import { listSpannerEnds, moveSpannerEnd } from '../spannerEnds';

function isOpeningTempo(direction: SystemDirection): boolean {
  return direction.kind === 'tempo' && direction.offset.numerator === 0;
}

/** Returns an empty measure with the signatures and clefs that `measure` starts with. */
function createPrecedingMeasure(measure: Measure): Measure {
  const parts = Object.entries(measure.parts).map(([partId, part]) => {
    const staves = part.staves.map((staff) => setField(staff, 'clefChanges', undefined));
    return [partId, { ...part, staves }] as const;
  });
  return createFollowingMeasure({ ...measure, parts: Object.fromEntries(parts) });
}

/** Inserts `count` empty measures at `measureIndex`. The opening tempo stays at the start of the score. */
export function insertEmptyMeasures(draft: ScoreDraft, measureIndex: number, count: number): void {
  const { measures } = draft;
  checkMeasureCount(measures.length + count);
  if (measureIndex === measures.length) return draft.extendTo(measureIndex + count - 1);
  const next = measures[measureIndex];
  const previous: Measure | undefined = measures[measureIndex - 1];
  const isInsideVolta = previous?.voltaPasses?.join() === next.voltaPasses?.join();
  const empty = previous ? createFollowingMeasure(previous) : createPrecedingMeasure(next);
  const template = setField(empty, 'voltaPasses', isInsideVolta && next.voltaPasses);
  const inserted = Array.from({ length: count }, () => ({ ...template, id: createId() }));
  if (!previous) {
    inserted[0] = setField(inserted[0], 'directions', next.directions?.filter(isOpeningTempo));
    draft.updateMeasure(0, (first) =>
      setField(first, 'directions', removeItems(first.directions, isOpeningTempo)),
    );
  }
  draft.spliceMeasures(measureIndex, 0, inserted);
}

function insertAndSelect(score: Score, selection: Selection, measureIndex: number, count: number): Edit {
  return editScore(score, selection, (draft) => {
    insertEmptyMeasures(draft, measureIndex, count);
    return createMeasureCursor(selection, measureIndex);
  });
}

/** Inserts empty measures before or after the selected ones, and moves the cursor to the first. */
export function insertMeasures(
  score: Score,
  selection: Selection,
  side: 'before' | 'after',
  count = 1,
): Edit {
  const { firstMeasureIndex, lastMeasureIndex } = getSelectedMeasures(selection);
  return insertAndSelect(
    score,
    selection,
    side === 'before' ? firstMeasureIndex : lastMeasureIndex + 1,
    count,
  );
}

/** Adds empty measures at the end of the score, and moves the cursor to the first. */
export function appendMeasures(score: Score, selection: Selection, count = 1): Edit {
  return insertAndSelect(score, selection, score.measures.length, count);
}

/** Moves the end of each slur or line that reaches out of `range` to the nearest measure that stays. */
function shortenCrossingSpanners(
  draft: ScoreDraft,
  { firstMeasureIndex, lastMeasureIndex }: MeasureRange,
): void {
  for (const { id: partId } of draft.original.parts) {
    const ends = draft.measures
      .slice(firstMeasureIndex, lastMeasureIndex + 1)
      .flatMap((_, index) => listSpannerEnds(draft.measures, firstMeasureIndex + index, partId));
    const endCounts = new Map<string, number>();
    for (const { marker } of ends) endCounts.set(marker.id, (endCounts.get(marker.id) ?? 0) + 1);
    for (const end of ends.filter(({ marker }) => endCounts.get(marker.id) === 1)) {
      const position =
        end.marker.edge === 'start'
          ? { measureIndex: lastMeasureIndex + 1, offset: ZERO }
          : getMeasureEnd(draft, firstMeasureIndex - 1);
      moveSpannerEnd(draft, end, moveAddress(end.address, position));
    }
  }
}

/** Gives the measure that followed `removed`, now at `measureIndex`, the tempo that was in force there. */
function keepTempo(draft: ScoreDraft, measureIndex: number, removed: readonly Measure[]): void {
  const isKept = (direction: SystemDirection) =>
    direction.kind === 'tempo' && (direction.metronome || (measureIndex === 0 && isOpeningTempo(direction)));
  const tempos = removed.flatMap((measure) => measure.directions ?? []).filter(isKept);
  if (tempos.length === 0 || measureIndex === draft.measures.length) return;
  draft.updateMeasure(measureIndex, (measure) => {
    const ownTempos = measure.directions?.filter(isOpeningTempo) ?? [];
    const tempo = [...tempos, ...ownTempos].reduce((merged, direction) => ({ ...merged, ...direction }));
    const others = removeItems(measure.directions, isOpeningTempo) ?? [];
    return { ...measure, directions: [{ ...tempo, offset: ZERO }, ...others] };
  });
}

export function removeMeasures(draft: ScoreDraft, range: MeasureRange): void {
  const { firstMeasureIndex, lastMeasureIndex } = range;
  const removed = draft.measures.slice(firstMeasureIndex, lastMeasureIndex + 1);
  shortenCrossingSpanners(draft, range);
  draft.spliceMeasures(firstMeasureIndex, removed.length, []);
  keepTempo(draft, firstMeasureIndex, removed);
}

function isEmptyMeasure(measure: Measure): boolean {
  return Object.values(measure.parts).every(({ staves }) =>
    staves.every(({ voices }) => voices.length === 0),
  );
}

/** Removes the selected measures from every part. Removing all of them leaves one empty measure. */
export function deleteMeasures(score: Score, selection: Selection): Edit {
  const range = getSelectedMeasures(selection);
  const measureCount = score.measures.length;
  if (measureCount === 1 && isEmptyMeasure(score.measures[0]))
    throw new EditRefusal('A score needs at least one measure');
  return editScore(score, selection, (draft) => {
    if (range.firstMeasureIndex === 0 && range.lastMeasureIndex === measureCount - 1) {
      insertEmptyMeasures(draft, 0, 1);
      removeMeasures(draft, { firstMeasureIndex: 1, lastMeasureIndex: measureCount });
    } else {
      removeMeasures(draft, range);
    }
    return createMeasureCursor(selection, Math.min(range.firstMeasureIndex, draft.measures.length - 1));
  });
}
