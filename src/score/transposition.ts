import { MAX_KEY_FIFTHS } from './limits';
import { getDiatonicIndex, getMidiKey, SEMITONES_PER_OCTAVE, spellOnStep, STEPS_PER_OCTAVE } from './pitch';
import type { Clef, Interval, Measure, Part, Pitch, PitchClass } from './types';

export const UNISON: Interval = { diatonic: 0, chromatic: 0 };
export const OCTAVE: Interval = { diatonic: STEPS_PER_OCTAVE, chromatic: SEMITONES_PER_OCTAVE };

export function invertInterval({ diatonic, chromatic }: Interval): Interval {
  // Subtraction from zero never gives -0, which JSON cannot store.
  return { diatonic: 0 - diatonic, chromatic: 0 - chromatic };
}

export function addOctaves(interval: Interval, octaveCount: number): Interval {
  return {
    diatonic: interval.diatonic + octaveCount * STEPS_PER_OCTAVE,
    chromatic: interval.chromatic + octaveCount * SEMITONES_PER_OCTAVE,
  };
}

/** Returns the number of sharps that transposing by `interval` adds to a key. */
export function getIntervalFifths({ diatonic, chromatic }: Interval): number {
  return chromatic * STEPS_PER_OCTAVE - diatonic * SEMITONES_PER_OCTAVE;
}

export function transposePitch(pitch: Pitch, interval: Interval): Pitch {
  if (interval.diatonic === 0 && interval.chromatic === 0) return pitch;
  return spellOnStep(getMidiKey(pitch) + interval.chromatic, getDiatonicIndex(pitch) + interval.diatonic);
}

export function transposePitchClass(pitchClass: PitchClass, interval: Interval): PitchClass {
  const { step, alter } = transposePitch({ ...pitchClass, octave: 4 }, interval);
  return { step, alter };
}

/** Returns `interval`, or its enharmonic equivalent when it would take `keyFifths` past seven accidentals. */
export function fitIntervalToKey(interval: Interval, keyFifths: number): Interval {
  const transposedFifths = keyFifths + getIntervalFifths(interval);
  if (Math.abs(transposedFifths) <= MAX_KEY_FIFTHS) return interval;
  const respelled = {
    diatonic: interval.diatonic + Math.sign(transposedFifths),
    chromatic: interval.chromatic,
  };
  return fitIntervalToKey(respelled, keyFifths);
}

/** How one staff of one measure is written. */
export interface StaffNotation {
  /** Written pitch is concert pitch plus this interval. */
  readonly interval: Interval;
  readonly keyFifths: number;
}

/**
 * Returns the written key of a staff and the interval from concert to written pitch. At concert
 * pitch an octave transposition stays, as in printed scores.
 */
export function getStaffNotation(
  measure: Measure,
  part: Part,
  staffIndex: number,
  isConcertPitch: boolean,
): StaffNotation {
  if (part.staffType === 'percussion') return { interval: UNISON, keyFifths: 0 };
  const { staves, transposition = part.transposition } = measure.parts[part.id];
  const { keyOverrideFifths } = staves[staffIndex];
  if (isConcertPitch && getIntervalFifths(transposition) !== 0) {
    const octaveCount = Math.trunc(transposition.chromatic / SEMITONES_PER_OCTAVE);
    return { interval: addOctaves(UNISON, octaveCount), keyFifths: measure.key.fifths };
  }
  if (keyOverrideFifths !== undefined) return { interval: transposition, keyFifths: keyOverrideFifths };
  const interval = fitIntervalToKey(transposition, measure.key.fifths);
  return { interval, keyFifths: measure.key.fifths + getIntervalFifths(interval) };
}

/**
 * Removes from `interval` the octave that an octave clef already shows, so that a guitar's octave
 * is applied once.
 */
export function getIntervalUnderClef(interval: Interval, clef: Clef): Interval {
  const isOctaveShown = interval.chromatic * clef.octaveChange <= -SEMITONES_PER_OCTAVE;
  return isOctaveShown ? addOctaves(interval, Math.sign(clef.octaveChange)) : interval;
}
