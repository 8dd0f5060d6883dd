import { convertToNumber, getGreatestCommonDivisor } from '@/src/score/fraction';
import { getEventLength, getMeasureLength, getMetricOffset } from '@/src/score/measure';
import { padVoice } from '@/src/score/rhythm';
import type { Task } from '@/src/score/task';
import { getIntervalUnderClef, getStaffNotation } from '@/src/score/transposition';
import type { Clef, Fraction, Interval, Measure, MeasureStaff, Part, Score, Voice } from '@/src/score/types';
import { QUARTERS_PER_WHOLE } from '../vocabulary';

/** What the export must know about a whole part before it writes the first measure. */
export interface PartPlan {
  readonly score: Score;
  readonly part: Part;
  /** The id of the part in the file. */
  readonly id: string;
  /** The first part carries the tempo, rehearsal and navigation marks. */
  readonly isFirst: boolean;
  /** Divisions of a quarter note in each measure. */
  readonly divisions: readonly number[];
  readonly drumKeys: readonly number[];
  /** The part's clef, if all its clefs show the same octave. */
  readonly octaveClef: Clef | undefined;
}

/** Other programs overflow on larger values. A measure that needs more has divisions of its own. */
const MAX_SHARED_DIVISIONS = 15_120;
const MEASURES_PER_STEP = 16;

function getLeastCommonMultiple(left: number, right: number): number {
  return (left / getGreatestCommonDivisor(left, right)) * right;
}

/** Returns the voices of `staff` as they are drawn: the first is always present and has no gaps. */
export function getWrittenVoices(
  staff: MeasureStaff,
  measures: readonly Measure[],
  measureIndex: number,
): Voice[] {
  const measure = measures[measureIndex];
  const firstVoice = staff.voices.find((voice) => voice.number === 1);
  const events = padVoice(firstVoice, measure, getMetricOffset(measure, measures[measureIndex - 1]));
  return [{ ...firstVoice, number: 1, events }, ...staff.voices.filter((voice) => voice !== firstVoice)];
}

function findDivisions(measures: readonly Measure[], measureIndex: number, part: Part): number {
  const measure = measures[measureIndex];
  const times: Fraction[] = [
    getMeasureLength(measure),
    ...(measure.directions ?? []).map(({ offset }) => offset),
  ];
  for (const staff of measure.parts[part.id].staves) {
    const { clefChanges = [], directions = [], spannerMarkers = [] } = staff;
    for (const { offset } of [...clefChanges, ...directions, ...spannerMarkers]) times.push(offset);
    for (const { events } of getWrittenVoices(staff, measures, measureIndex)) {
      for (const event of events) times.push(event.offset, getEventLength(event, measure));
    }
  }
  const perWhole = times.reduce(
    (multiple, time) => getLeastCommonMultiple(multiple, time.denominator),
    QUARTERS_PER_WHOLE,
  );
  return perWhole / QUARTERS_PER_WHOLE;
}

function shareDivisions(divisions: readonly number[]): number[] {
  const shared = divisions.reduce((multiple, value) => {
    const candidate = getLeastCommonMultiple(multiple, value);
    return candidate <= MAX_SHARED_DIVISIONS ? candidate : multiple;
  }, 1);
  return divisions.map((value) => (shared % value === 0 ? shared : value));
}

function addDrumKeys(drumKeys: Set<number>, staff: MeasureStaff): void {
  for (const event of staff.voices.flatMap((voice) => voice.events)) {
    for (const { notes } of [event, ...(event.graceNotes ?? []), ...(event.trailingGraceNotes ?? [])]) {
      for (const { drumKey } of notes) if (drumKey !== undefined) drumKeys.add(drumKey);
    }
  }
}

export function* planPart(score: Score, part: Part, partIndex: number): Task<PartPlan> {
  const divisions: number[] = [];
  const drumKeys = new Set<number>();
  let octaveClef: Clef | undefined = score.measures[0].parts[part.id].staves[0].clef;
  for (const [measureIndex, measure] of score.measures.entries()) {
    divisions.push(findDivisions(score.measures, measureIndex, part));
    for (const staff of measure.parts[part.id].staves) {
      if (part.staffType === 'percussion') addDrumKeys(drumKeys, staff);
      for (const { clef } of [staff, ...(staff.clefChanges ?? [])]) {
        if (clef.octaveChange !== octaveClef?.octaveChange) octaveClef = undefined;
      }
    }
    if (measureIndex % MEASURES_PER_STEP === 0) yield measureIndex / score.measures.length;
  }
  return {
    score,
    part,
    id: `P${partIndex + 1}`,
    isFirst: partIndex === 0,
    divisions: shareDivisions(divisions),
    drumKeys: [...drumKeys].sort((left, right) => left - right),
    octaveClef,
  };
}

/** Returns the interval from concert pitch to the pitch in the file. An octave clef needs no `<transpose>`. */
export function getFileInterval(
  { part, octaveClef }: PartPlan,
  measure: Measure,
  staffIndex: number,
): Interval {
  const { interval } = getStaffNotation(measure, part, staffIndex, false);
  return octaveClef ? getIntervalUnderClef(interval, octaveClef) : interval;
}

export function getInstrumentId({ id }: PartPlan, drumKey = 0): string {
  return `${id}-I${drumKey + 1}`;
}

export function convertToDivisions(length: Fraction, divisions: number): number {
  return Math.round(convertToNumber(length) * QUARTERS_PER_WHOLE * divisions);
}
