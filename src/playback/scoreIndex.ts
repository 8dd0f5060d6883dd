import { convertToNumber } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import { DEFAULT_METRONOME_MARK } from '@/src/score/tempo';
import type { MetronomeMark, Score, SpannerKind } from '@/src/score/types';

import { createDynamicCurve, type DynamicCurve, type DynamicMark } from './dynamics';
import { computeMeasureTiming, getMetronomeMarkAt, type MeasureTiming } from './measureTiming';

/** `start` and `end` are in whole notes from the start of the written score. */
export interface Span {
  readonly kind: SpannerKind;
  readonly start: number;
  readonly end: number;
  readonly staffIndex: number;
  readonly voiceNumber?: number;
}

export interface PartMarks {
  readonly dynamics: DynamicCurve;
  readonly slurs: readonly Span[];
  readonly pedals: readonly Span[];
}

/** The state that carries over barlines. Building it reads the marks of a score, and none of its notes. */
export interface ScoreIndex {
  readonly score: Score;
  /** The start of each measure, then the end of the score, in whole notes. */
  readonly measureStarts: readonly number[];
  /** The tempo that each measure inherits. */
  readonly startMarks: readonly MetronomeMark[];
  readonly marksByPartId: ReadonlyMap<string, PartMarks>;
  getTiming(measureIndex: number): MeasureTiming;
}

function collectPartMarks(score: Score, partId: string, measureStarts: readonly number[]): PartMarks {
  const marks: DynamicMark[] = [];
  const starts = new Map<string, Omit<Span, 'end'>>();
  const ends = new Map<string, number>();
  score.measures.forEach((measure, measureIndex) => {
    measure.parts[partId].staves.forEach(({ directions, spannerMarkers }, staffIndex) => {
      directions?.forEach((direction) => {
        const time = measureStarts[measureIndex] + convertToNumber(direction.offset);
        if (direction.kind === 'dynamic') marks.push({ time, value: direction.value });
      });
      spannerMarkers?.forEach(({ id, kind, edge, offset, voiceNumber }) => {
        const time = measureStarts[measureIndex] + convertToNumber(offset);
        if (edge === 'start') starts.set(id, { kind, start: time, staffIndex, voiceNumber });
        else ends.set(id, time);
      });
    });
  });
  const spans = Array.from(starts, ([id, span]) => ({ ...span, end: ends.get(id) ?? span.start }));
  spans.sort((left, right) => left.start - right.start);
  marks.sort((left, right) => left.time - right.time);
  const hairpins = spans
    .filter(({ kind }) => kind === 'crescendo' || kind === 'diminuendo')
    .map(({ kind, start, end }) => ({ start, end, isCrescendo: kind === 'crescendo' }));
  return {
    dynamics: createDynamicCurve(marks, hairpins),
    slurs: spans.filter(({ kind }) => kind === 'slur'),
    pedals: spans.filter(({ kind }) => kind === 'pedal'),
  };
}

export function createScoreIndex(score: Score): ScoreIndex {
  const measureStarts = [0];
  const startMarks = [DEFAULT_METRONOME_MARK];
  score.measures.forEach((measure, index) => {
    measureStarts.push(measureStarts[index] + convertToNumber(getMeasureLength(measure)));
    startMarks.push(getMetronomeMarkAt(measure, startMarks[index], Infinity));
  });
  const timings = new Map<number, MeasureTiming>();
  return {
    score,
    measureStarts,
    startMarks,
    marksByPartId: new Map(score.parts.map(({ id }) => [id, collectPartMarks(score, id, measureStarts)])),
    getTiming(measureIndex) {
      const timing =
        timings.get(measureIndex) ??
        computeMeasureTiming(score.measures[measureIndex], startMarks[measureIndex]);
      timings.set(measureIndex, timing);
      return timing;
    },
  };
}
