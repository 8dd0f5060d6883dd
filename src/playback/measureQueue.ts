import { convertToNumber } from '@/src/score/fraction';
import type { Score, ScorePosition, MeasureRange } from '@/src/score/types';

import { convertOffsetToSeconds, type MeasureTiming } from './measureTiming';
import { planClicks } from './metronome';
import { planMeasure, type PlannedNote } from './planMeasure';
import { getPlayOrder, getRangeOrder } from './playOrder';
import { createScoreIndex, type ScoreIndex } from './scoreIndex';

/** The notes and clicks of one visit of a measure. Seconds count from the start of the measure. */
export interface MeasurePlan {
  readonly measureId: string;
  readonly timing: MeasureTiming;
  /** Greater than zero when playback starts inside the measure. */
  readonly startSeconds: number;
  readonly notes: readonly PlannedNote[];
  readonly isLoopRestart: boolean;
}

/** Plans the measures of a performance one at a time, from the latest version of the score. */
export interface MeasureQueue {
  /** Returns `undefined` after the last measure. */
  planNextMeasure(): MeasurePlan | undefined;
  update(score: Score, loopRange: MeasureRange | null): void;
}

/** A note that was struck before the start of playback sounds if this much of it remains. */
const MIN_REMAINDER_SECONDS = 0.1;
const ROUNDING_TOLERANCE_SECONDS = 1e-6;

function getOrder(score: Score, loopRange: MeasureRange | null): number[] {
  return loopRange ? getRangeOrder(loopRange) : getPlayOrder(score.measures);
}

/** Returns the visit number `visitCount` of a measure, or its last visit, or the first later measure. */
function findOrderIndex(order: readonly number[], measureIndex: number, visitCount: number): number {
  const visits = order.flatMap((other, orderIndex) => (other === measureIndex ? [orderIndex] : []));
  if (visits.length > 0) return visits[Math.min(visitCount, visits.length) - 1];
  const laterIndex = order.findIndex((other) => other > measureIndex);
  return laterIndex < 0 ? order.length : laterIndex;
}

/** Strikes again at `startSeconds` the notes that a player still holds there, and drops the other earlier ones. */
function cutNotesBefore(
  notes: readonly PlannedNote[],
  startSeconds: number,
  { parts }: Score,
): PlannedNote[] {
  const pitchedPartIds = new Set(parts.filter((part) => part.instrument !== 'drums').map((part) => part.id));
  return notes.flatMap((note) => {
    if (note.startSeconds >= startSeconds - ROUNDING_TOLERANCE_SECONDS) return [note];
    const durationSeconds = note.startSeconds + note.durationSeconds - startSeconds;
    const isHeld = durationSeconds - (note.pedalSeconds ?? 0) >= MIN_REMAINDER_SECONDS;
    if (!isHeld || !pitchedPartIds.has(note.partId)) return [];
    const velocity =
      note.endVelocity + ((note.velocity - note.endVelocity) * durationSeconds) / note.durationSeconds;
    return [{ ...note, startSeconds, durationSeconds, velocity }];
  });
}

export function createMeasureQueue(
  initialIndex: ScoreIndex,
  start: ScorePosition,
  initialLoopRange: MeasureRange | null,
): MeasureQueue {
  let index = initialIndex;
  let loopRange = initialLoopRange;
  let order = getOrder(index.score, loopRange);
  let nextOrderIndex = findOrderIndex(order, start.measureIndex, 1);
  let startOffset = convertToNumber(start.offset);
  /** The measure planned last, which an edit can move or delete. */
  let current: { measureId: string; measureIndex: number; visitCount: number } | undefined;

  function findNextOrderIndex(): number {
    if (!current) return findOrderIndex(order, start.measureIndex, 1);
    const { measureId, visitCount } = current;
    const measureIndex = index.score.measures.findIndex((measure) => measure.id === measureId);
    const isDeleted = measureIndex < 0;
    const orderIndex = findOrderIndex(order, isDeleted ? current.measureIndex : measureIndex, visitCount);
    return order[orderIndex] === measureIndex ? orderIndex + 1 : orderIndex;
  }

  return {
    planNextMeasure() {
      const isLoopRestart = loopRange !== null && nextOrderIndex === order.length;
      const orderIndex = isLoopRestart ? 0 : nextOrderIndex;
      if (orderIndex === order.length) return undefined;
      const measureIndex = order[orderIndex];
      const measureId = index.score.measures[measureIndex].id;
      const timing = index.getTiming(measureIndex);
      const startSeconds = convertOffsetToSeconds(timing, startOffset);
      // Nothing sounds before the first measure, so a note tied into it needs its own attack.
      const notes = current
        ? planMeasure(index, order, orderIndex)
        : planMeasure(index, order.slice(orderIndex), 0);
      const visitCount = order.slice(0, orderIndex + 1).filter((other) => other === measureIndex).length;
      current = { measureId, measureIndex, visitCount };
      nextOrderIndex = orderIndex + 1;
      startOffset = 0;
      const notesAndClicks = cutNotesBefore(
        notes.concat(planClicks(index, measureIndex)),
        startSeconds,
        index.score,
      );
      return { measureId, timing, startSeconds, notes: notesAndClicks, isLoopRestart };
    },

    update(score, newLoopRange) {
      if (score !== index.score) index = createScoreIndex(score);
      loopRange = newLoopRange;
      order = getOrder(score, loopRange);
      nextOrderIndex = findNextOrderIndex();
    },
  };
}
