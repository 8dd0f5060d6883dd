import { convertToNumber } from '@/src/score/fraction';
import { getEventEnd, getMeasureLength } from '@/src/score/measure';
import type { Measure } from '@/src/score/types';

import { type Curve, getValueAt } from './curve';
import { findIndexAtOrBefore } from './sortedSearch';

/** A span of constant tempo. Offsets are in whole notes, and both axes start with the measure. */
interface TempoSegment {
  readonly offset: number;
  readonly seconds: number;
  readonly secondsPerWholeNote: number;
}

export interface MeasureTiming {
  readonly segments: readonly TempoSegment[];
  readonly durationSeconds: number;
}

const FERMATA_STRETCH = 2;
/** A ritardando or accelerando moves in steps of a sixteenth note. */
const GRADUAL_STEP_WHOLE_NOTES = 1 / 16;

export function getSecondsPerWholeNote(tempoCurve: Curve, time: number): number {
  return 60 / getValueAt(tempoCurve, time);
}

/** Returns the offsets at which the tempo changes in the measure from `start` to `end`. */
function getTempoOffsets(tempoCurve: Curve, start: number, end: number): number[] {
  const offsets: number[] = [];
  for (let index = findIndexAtOrBefore(tempoCurve, 'time', start); tempoCurve[index]?.time < end; index++) {
    const firstTime = Math.max(start, tempoCurve[index].time);
    const lastTime = Math.max(firstTime, Math.min(end, tempoCurve[index].endTime));
    for (let time = firstTime; time <= lastTime; time += GRADUAL_STEP_WHOLE_NOTES) offsets.push(time - start);
  }
  return offsets;
}

/** A fermata holds from the last onset of any part under it, so that moving parts keep their tempo. */
function getFermataSpans(measure: Measure): { start: number; end: number }[] {
  const events = Object.values(measure.parts)
    .flatMap((part) => part.staves)
    .flatMap((staff) => staff.voices)
    .flatMap((voice) => voice.events);
  return events
    .filter((event) => event.hasFermata)
    .map((fermataEvent) => {
      const end = convertToNumber(getEventEnd(fermataEvent, measure));
      const onsets = events.map((event) => convertToNumber(event.offset)).filter((onset) => onset < end);
      return { start: Math.max(...onsets), end };
    });
}

export function computeMeasureTiming(
  measure: Measure,
  measureStart: number,
  tempoCurve: Curve,
): MeasureTiming {
  const length = convertToNumber(getMeasureLength(measure));
  const fermataSpans = getFermataSpans(measure);
  const boundaries = new Set([
    ...fermataSpans.flatMap(({ start, end }) => [start, end]),
    ...getTempoOffsets(tempoCurve, measureStart, measureStart + length),
  ]);
  const offsets = [...boundaries].filter((offset) => offset < length).sort((left, right) => left - right);
  let durationSeconds = 0;
  const segments = offsets.map((offset, index): TempoSegment => {
    const isHeld = fermataSpans.some(({ start, end }) => start <= offset && offset < end);
    const endOffset = offsets[index + 1] ?? length;
    const middleTime = measureStart + (offset + endOffset) / 2;
    const secondsPerWholeNote =
      getSecondsPerWholeNote(tempoCurve, middleTime) * (isHeld ? FERMATA_STRETCH : 1);
    const seconds = durationSeconds;
    durationSeconds += (endOffset - offset) * secondsPerWholeNote;
    return { offset, seconds, secondsPerWholeNote };
  });
  return { segments, durationSeconds };
}

export function convertOffsetToSeconds({ segments }: MeasureTiming, offset: number): number {
  const segment = segments[findIndexAtOrBefore(segments, 'offset', offset)];
  return segment.seconds + (offset - segment.offset) * segment.secondsPerWholeNote;
}

export function convertSecondsToOffset({ segments }: MeasureTiming, seconds: number): number {
  const segment = segments[findIndexAtOrBefore(segments, 'seconds', seconds)];
  return segment.offset + (seconds - segment.seconds) / segment.secondsPerWholeNote;
}
