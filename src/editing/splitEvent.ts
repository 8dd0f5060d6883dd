import { findPlainDuration, getDurationLength, PLAIN_DURATIONS } from '@/src/score/duration';
import {
  addFractions,
  areFractionsEqual,
  compareFractions,
  convertToNumber,
  scaleFraction,
  subtractFractions,
  ZERO,
  getEarlier,
} from '@/src/score/fraction';
import { getMeasureLength, getMetricOffset } from '@/src/score/measure';
import { getBeatLength } from '@/src/score/meter';
import type {
  Duration,
  Fraction,
  Measure,
  Note,
  ScoreEvent,
  ScorePosition,
  TupletRatio,
} from '@/src/score/types';
import { EditRefusal } from './command';
import type { ScoreDraft } from './draft';
import { setField } from './fields';
import { type Span } from './spans';

/** The part of an event that lies in one measure. */
export interface MeasurePieces extends Span {
  readonly measureIndex: number;
  readonly events: readonly ScoreEvent[];
}

const SPLIT_DURATIONS = PLAIN_DURATIONS.filter((duration) => duration.dots < 2);

function isMultipleOf(length: Fraction, unit: Fraction): boolean {
  return (length.numerator * unit.denominator) % (length.denominator * unit.numerator) === 0;
}

/** Returns plain durations that add up to `length`, whole multiples of `beat` first. */
function splitLength(length: Fraction, beat: Fraction = length): Duration[] {
  if (length.numerator === 0) return [];
  const single = findPlainDuration(length);
  if (single && single.dots < 2) return [single];
  const fitting = SPLIT_DURATIONS.filter(
    (duration) => compareFractions(getDurationLength(duration), length) < 0,
  );
  const first = fitting.find((duration) => isMultipleOf(getDurationLength(duration), beat)) ?? fitting[0];
  if (!first) throw new EditRefusal('That length cannot be written with note values');
  return [first, ...splitLength(subtractFractions(length, getDurationLength(first)), beat)];
}

/** Returns the durations that fill `length` inside tuplets whose ratios multiply to `ratio`. */
export function splitTupletLength(length: Fraction, ratio: TupletRatio): Duration[] {
  const plainLength = scaleFraction(length, ratio.actual, ratio.normal);
  return splitLength(plainLength).map((duration) => ({ ...duration, tuplet: ratio }));
}

/** Returns the durations that fill `span` of a measure. Where one does not do, the first ends on a beat. */
export function splitMeasureSpan(measures: readonly Measure[], measureIndex: number, span: Span): Duration[] {
  const measure = measures[measureIndex];
  const length = subtractFractions(span.end, span.start);
  const beat = getBeatLength(measure.timeSignature);
  const durations = splitLength(length, beat);
  if (durations.length === 1) return durations;
  const metricStart = addFractions(span.start, getMetricOffset(measure, measures[measureIndex - 1]));
  const nextBeat = scaleFraction(beat, Math.ceil(convertToNumber(metricStart) / convertToNumber(beat)));
  const leadIn = getEarlier(subtractFractions(nextBeat, metricStart), length);
  return [...splitLength(leadIn), ...splitLength(subtractFractions(length, leadIn), beat)];
}

function createHeldNote(note: Note): Note {
  const { fingering, courtesyAccidental, ...held } = note;
  return held;
}

/** Returns what a tie continues of `event`: its notes, without the marks of its attack. */
function createHeldEvent(event: ScoreEvent): ScoreEvent {
  const { lyrics, articulations, ornaments, arpeggio, graceNotes, ...held } = event;
  return { ...held, notes: event.notes.map(createHeldNote) };
}

/** Returns `event` tied onward, without the marks of its release. */
function createTiedEvent(event: ScoreEvent): ScoreEvent {
  const { trailingGraceNotes, hasFermata, ...tied } = event;
  return { ...tied, notes: event.notes.map(({ hasOpenTie, ...note }) => ({ ...note, tieNext: true })) };
}

/** Returns `event` as tied pieces of `durations` from `start`. */
export function createPieces(
  event: ScoreEvent,
  start: Fraction,
  durations: readonly Duration[],
): ScoreEvent[] {
  const content = setField(event, 'isMeasureRest', undefined);
  let offset = start;
  return durations.map((duration, index) => {
    const held = index === 0 ? content : createHeldEvent(content);
    const piece = { ...(index === durations.length - 1 ? held : createTiedEvent(held)), offset, duration };
    offset = addFractions(offset, getDurationLength(duration));
    return piece;
  });
}

/** Lays `event` out for `length` from `position`, tied across barlines, and appends the measures that it needs. */
export function splitAtBarlines(
  draft: ScoreDraft,
  position: ScorePosition,
  event: ScoreEvent,
  length: Fraction,
): MeasurePieces[] {
  const { measureIndex, offset: start } = position;
  draft.extendTo(measureIndex);
  const fullEnd = addFractions(start, length);
  const end = getEarlier(fullEnd, getMeasureLength(draft.measures[measureIndex]));
  const isComplete = end === fullEnd;
  const durations =
    isComplete && areFractionsEqual(length, getDurationLength(event.duration))
      ? [event.duration]
      : splitMeasureSpan(draft.measures, measureIndex, { start, end });
  const events = createPieces(isComplete ? event : createTiedEvent(event), start, durations);
  const pieces = { measureIndex, start, end, events };
  if (isComplete) return [pieces];
  const nextMeasureStart = { measureIndex: measureIndex + 1, offset: ZERO };
  const remainder = subtractFractions(fullEnd, end);
  return [pieces, ...splitAtBarlines(draft, nextMeasureStart, createHeldEvent(event), remainder)];
}
