import { convertToNumber } from '@/src/score/fraction';
import { getEventEnd, getMeasureLength } from '@/src/score/measure';
import { getWholeNotesPerMinute } from '@/src/score/tempo';
import type { Measure, MetronomeMark } from '@/src/score/types';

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

export function getSecondsPerWholeNote(mark: MetronomeMark): number {
  return 60 / getWholeNotesPerMinute(mark);
}

/** Returns the mark in force at `offset` of a measure that starts at `startMark`. */
export function getMetronomeMarkAt(
  measure: Measure,
  startMark: MetronomeMark,
  offset: number,
): MetronomeMark {
  let mark = startMark;
  for (const direction of measure.directions ?? []) {
    if (direction.kind === 'tempo' && convertToNumber(direction.offset) <= offset) {
      mark = direction.metronome ?? mark;
    }
  }
  return mark;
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

export function computeMeasureTiming(measure: Measure, startMark: MetronomeMark): MeasureTiming {
  const length = convertToNumber(getMeasureLength(measure));
  const fermataSpans = getFermataSpans(measure);
  const boundaries = new Set([
    0,
    ...fermataSpans.flatMap(({ start, end }) => [start, end]),
    ...(measure.directions ?? []).map((direction) => convertToNumber(direction.offset)),
  ]);
  const offsets = [...boundaries].filter((offset) => offset < length).sort((left, right) => left - right);
  let durationSeconds = 0;
  const segments = offsets.map((offset, index): TempoSegment => {
    const isHeld = fermataSpans.some(({ start, end }) => start <= offset && offset < end);
    const mark = getMetronomeMarkAt(measure, startMark, offset);
    const secondsPerWholeNote = getSecondsPerWholeNote(mark) * (isHeld ? FERMATA_STRETCH : 1);
    const seconds = durationSeconds;
    durationSeconds += ((offsets[index + 1] ?? length) - offset) * secondsPerWholeNote;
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
