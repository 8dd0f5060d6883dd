import { convertToNumber } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import type { Score, SpannerKind } from '@/src/score/types';

import type { Curve } from './curve';
import { createDynamicCurve, type DynamicCurve, type DynamicMark, type Hairpin } from './dynamics';
import { parseDynamicText } from './expressionText';
import { computeMeasureTiming, type MeasureTiming } from './measureTiming';
import { createTempoCurve } from './tempoCurve';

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
  /** In whole notes a minute. */
  readonly tempoCurve: Curve;
  readonly marksByPartId: ReadonlyMap<string, PartMarks>;
  getTiming(measureIndex: number): MeasureTiming;
}

/** "Cresc." and "dim." last until the next dynamic, or for this many measures. */
const MAX_TEXT_HAIRPIN_MEASURE_COUNT = 4;

function collectPartMarks(score: Score, partId: string, measureStarts: readonly number[]): PartMarks {
  const marks: DynamicMark[] = [];
  const textHairpins: Hairpin[] = [];
  const starts = new Map<string, Omit<Span, 'end'>>();
  const ends = new Map<string, number>();
  score.measures.forEach((measure, measureIndex) => {
    measure.parts[partId].staves.forEach(({ directions, spannerMarkers }, staffIndex) => {
      directions?.forEach((direction) => {
        const time = measureStarts[measureIndex] + convertToNumber(direction.offset);
        if (direction.kind === 'dynamic') marks.push({ time, value: direction.value });
        const kind = direction.kind === 'text' && parseDynamicText(direction.text);
        if (!kind) return;
        const endIndex = Math.min(measureIndex + MAX_TEXT_HAIRPIN_MEASURE_COUNT, score.measures.length);
        textHairpins.push({ start: time, end: measureStarts[endIndex], isCrescendo: kind === 'crescendo' });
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
    .map(({ kind, start, end }) => ({ start, end, isCrescendo: kind === 'crescendo' }))
    .concat(textHairpins)
    .sort((left, right) => left.start - right.start);
  return {
    dynamics: createDynamicCurve(marks, hairpins),
    slurs: spans.filter(({ kind }) => kind === 'slur'),
    pedals: spans.filter(({ kind }) => kind === 'pedal'),
  };
}

export function createScoreIndex(score: Score): ScoreIndex {
  const measureStarts = [0];
  score.measures.forEach((measure, index) => {
    measureStarts.push(measureStarts[index] + convertToNumber(getMeasureLength(measure)));
  });
  const tempoCurve = createTempoCurve(score.measures, measureStarts);
  const timings = new Map<number, MeasureTiming>();
  return {
    score,
    measureStarts,
    tempoCurve,
    marksByPartId: new Map(score.parts.map(({ id }) => [id, collectPartMarks(score, id, measureStarts)])),
    getTiming(measureIndex) {
      const timing =
        timings.get(measureIndex) ??
        computeMeasureTiming(score.measures[measureIndex], measureStarts[measureIndex], tempoCurve);
      timings.set(measureIndex, timing);
      return timing;
    },
  };
}
