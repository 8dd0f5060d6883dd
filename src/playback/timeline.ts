import type { Score } from '@/src/score/types';
import type { Task } from '@/src/score/task';

import { compareStarts, planMeasure, type PlannedNote } from './planMeasure';
import { getPlayOrder } from './playOrder';
import { createScoreIndex, type ScoreIndex } from './scoreIndex';

/** One visit of a measure in a performance. */
export interface MeasureVisit {
  readonly measureIndex: number;
  readonly startSeconds: number;
}

/** A whole performance, with repeats expanded. Seconds count from its start. */
export interface Timeline {
  readonly index: ScoreIndex;
  readonly visits: readonly MeasureVisit[];
  /** Ascending by start. */
  readonly notes: readonly PlannedNote[];
  readonly durationSeconds: number;
}

export function shiftNote(note: PlannedNote, seconds: number): PlannedNote {
  return { ...note, startSeconds: note.startSeconds + seconds };
}

/** Plans every measure of `score` as playback does, for an export. */
export function* planTimeline(score: Score): Task<Timeline> {
  const index = createScoreIndex(score);
  const order = getPlayOrder(score.measures);
  const visits: MeasureVisit[] = [];
  const notes: PlannedNote[] = [];
  let startSeconds = 0;
  for (let orderIndex = 0; orderIndex < order.length; orderIndex++) {
    visits.push({ measureIndex: order[orderIndex], startSeconds });
    for (const note of planMeasure(index, order, orderIndex)) notes.push(shiftNote(note, startSeconds));
    startSeconds += index.getTiming(order[orderIndex]).durationSeconds;
    yield (orderIndex + 1) / order.length;
  }
  return { index, visits, notes: notes.sort(compareStarts), durationSeconds: startSeconds };
}
