import { getMidiKey, SEMITONES_PER_OCTAVE } from './pitch';
import type { KeySignature, Pitch, PitchClass, Step } from './types';

export const C_MAJOR: KeySignature = { fifths: 0, mode: 'major' };

/** The order of sharps in a key signature. Flats come in the reverse order. */
export const SHARP_ORDER: readonly Step[] = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];

const RELATIVE_MINOR_FIFTHS = 3;
/**
 * New notes take the twelve spellings that start this many fifths below the major tonic. C major
 * gets Eb and Bb, then F#, C# and G#; A minor gets the leading note D# in place of Eb.
 */
const LOWEST_SPELLING_FIFTHS = { major: -3, minor: -2 };

/** Returns the pitch class that is `fifths` perfect fifths above C. */
function getPitchClassAtFifths(fifths: number): PitchClass {
  const fifthsFromF = fifths + 1;
  const alter = Math.floor(fifthsFromF / SHARP_ORDER.length);
  return { step: SHARP_ORDER[fifthsFromF - alter * SHARP_ORDER.length], alter };
}

/** Returns the alteration that a key signature of `fifths` gives to `step`. */
export function getKeyAlter(fifths: number, step: Step): number {
  return Math.floor((fifths + 6 - SHARP_ORDER.indexOf(step)) / SHARP_ORDER.length);
}

export function getTonic(key: KeySignature): PitchClass {
  return getPitchClassAtFifths(key.fifths + (key.mode === 'minor' ? RELATIVE_MINOR_FIFTHS : 0));
}

/** Returns a name for display, such as "B♭ major". */
export function formatKey(key: KeySignature): string {
  const { step, alter } = getTonic(key);
  return `${step}${(alter < 0 ? '♭' : '♯').repeat(Math.abs(alter))} ${key.mode}`;
}

/** Spells `midiKey` as a musician would in `key`. */
export function spellInKey(midiKey: number, key: KeySignature): Pitch {
  const lowestFifths = key.fifths + LOWEST_SPELLING_FIFTHS[key.mode];
  // A fifth is 7 semitones, and 7 is its own inverse modulo 12.
  const fifthsAboveLowest = (midiKey * 7 - lowestFifths + 120) % SEMITONES_PER_OCTAVE;
  const { step, alter } = getPitchClassAtFifths(lowestFifths + fifthsAboveLowest);
  const octave = (midiKey - getMidiKey({ step, alter, octave: 0 })) / SEMITONES_PER_OCTAVE;
  return { step, alter, octave };
}
