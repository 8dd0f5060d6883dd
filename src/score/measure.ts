import { getFinalClef } from './clef';
import { getDurationLength } from './duration';
import { addFractions, areFractionsEqual, compareFractions, subtractFractions, ZERO } from './fraction';
import { createId } from './id';
import { getTimeSignatureLength } from './meter';
import type {
  EventAddress,
  Fraction,
  Measure,
  MeasurePart,
  MeasureStaff,
  Score,
  ScoreEvent,
  ScorePosition,
  StaffAddress,
  Voice,
  VoiceAddress,
} from './types';

export function getMeasureLength(measure: Measure): Fraction {
  return measure.irregularLength ?? getTimeSignatureLength(measure.timeSignature);
}

export function getEventLength(event: ScoreEvent, measure: Measure): Fraction {
  return event.isMeasureRest ? getMeasureLength(measure) : getDurationLength(event.duration);
}

export function getEventEnd(event: ScoreEvent, measure: Measure): Fraction {
  return addFractions(event.offset, getEventLength(event, measure));
}

function isShortMeasure({ irregularLength, timeSignature }: Measure): boolean {
  return (
    irregularLength !== undefined &&
    compareFractions(irregularLength, getTimeSignatureLength(timeSignature)) < 0
  );
}

export function hasPickup(score: Score): boolean {
  return isShortMeasure(score.measures[0]);
}

/** Returns the printed number of a measure: a pickup is measure 0. */
export function getMeasureNumber(score: Score, measureIndex: number): number {
  return measureIndex + (hasPickup(score) ? 0 : 1);
}

/**
 * Returns where in its meter a measure starts. A pickup, and the second half of a measure that a
 * repeat sign divides, are counted from their end. Every other measure starts at zero.
 */
export function getMetricOffset(measure: Measure, previousMeasure: Measure | undefined): Fraction {
  if (!isShortMeasure(measure)) return ZERO;
  const missingLength = subtractFractions(
    getTimeSignatureLength(measure.timeSignature),
    getMeasureLength(measure),
  );
  const isUpbeat =
    previousMeasure === undefined ||
    previousMeasure.barline === 'final' ||
    areFractionsEqual(getMeasureLength(previousMeasure), missingLength);
  return isUpbeat ? missingLength : ZERO;
}

export function comparePositions(left: ScorePosition, right: ScorePosition): number {
  return left.measureIndex - right.measureIndex || compareFractions(left.offset, right.offset);
}

export function getStaff(measure: Measure, address: StaffAddress): MeasureStaff {
  return measure.parts[address.partId].staves[address.staffIndex];
}

export function findVoice(measure: Measure, address: VoiceAddress): Voice | undefined {
  return getStaff(measure, address).voices.find((voice) => voice.number === address.voiceNumber);
}

/** Returns the stored event that starts at `address`, if there is one. */
export function findEvent(score: Score, address: EventAddress): ScoreEvent | undefined {
  const voice = findVoice(score.measures[address.measureIndex], address);
  return voice?.events.find((event) => areFractionsEqual(event.offset, address.offset));
}

/** Returns an empty part that continues the clefs, key overrides and transposition of `measurePart`. */
export function createFollowingMeasurePart(measurePart: MeasurePart): MeasurePart {
  const staves = measurePart.staves.map((staff): MeasureStaff => ({
    clef: getFinalClef(staff),
    voices: [],
    ...(staff.keyOverrideFifths !== undefined && { keyOverrideFifths: staff.keyOverrideFifths }),
  }));
  return { ...measurePart, staves };
}

/** Returns an empty measure of regular length that continues the state at the end of `measure`. */
export function createFollowingMeasure(measure: Measure): Measure {
  const entries = Object.entries(measure.parts).map(
    ([partId, measurePart]) => [partId, createFollowingMeasurePart(measurePart)] as const,
  );
  return {
    id: createId(),
    timeSignature: measure.timeSignature,
    key: measure.key,
    parts: Object.fromEntries(entries),
  };
}
