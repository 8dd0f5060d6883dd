import { STEPS } from './enums';
import { MAX_ALTER } from './limits';
import type { Note, Pitch, PitchClass, Step } from './types';

export const STEPS_PER_OCTAVE = 7;
export const SEMITONES_PER_OCTAVE = 12;

const STEP_INDEXES: Record<Step, number> = { C: 0, D: 1, E: 2, F: 3, G: 4, A: 5, B: 6 };
const STEP_SEMITONES: Record<Step, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const PITCH_PATTERN = /^([A-G])(#{1,2}|b{1,2})?(-?\d)$/;

/** Returns the MIDI key of `pitch`: 60 for C4. */
export function getMidiKey(pitch: Pitch): number {
  return (pitch.octave + 1) * SEMITONES_PER_OCTAVE + STEP_SEMITONES[pitch.step] + pitch.alter;
}

/** Returns the MIDI key that `note` plays. Two notes can be tied when these are equal. */
export function getSoundingKey(note: Note): number {
  return note.drumKey ?? getMidiKey(note.pitch);
}

/** Returns the number of staff steps from C0 to `pitch`. */
export function getDiatonicIndex(pitch: Pitch): number {
  return pitch.octave * STEPS_PER_OCTAVE + STEP_INDEXES[pitch.step];
}

export function createNaturalPitch(diatonicIndex: number): Pitch {
  const octave = Math.floor(diatonicIndex / STEPS_PER_OCTAVE);
  return { step: STEPS[diatonicIndex - octave * STEPS_PER_OCTAVE], alter: 0, octave };
}

/** Spells `midiKey` on the step `diatonicIndex`, or on the nearest step that needs at most a double accidental. */
export function spellOnStep(midiKey: number, diatonicIndex: number): Pitch {
  const natural = createNaturalPitch(diatonicIndex);
  const alter = midiKey - getMidiKey(natural);
  if (Math.abs(alter) > MAX_ALTER) return spellOnStep(midiKey, diatonicIndex + Math.sign(alter));
  return { step: natural.step, alter, octave: natural.octave };
}

/** Orders pitches by staff position, then by alteration. */
export function comparePitches(left: Pitch, right: Pitch): number {
  return getDiatonicIndex(left) - getDiatonicIndex(right) || left.alter - right.alter;
}

/** Parses scientific pitch notation such as "C4", "F#5" or "Bbb2". */
export function parsePitch(text: string): Pitch {
  const match = PITCH_PATTERN.exec(text);
  if (!match) throw new SyntaxError(`text "${text}" is not in scientific pitch notation`);
  const accidental = match[2] ?? '';
  const alter = accidental.startsWith('b') ? -accidental.length : accidental.length;
  return { step: match[1] as Step, alter, octave: Number(match[3]) };
}

/** Returns an ASCII name such as "Eb". */
export function formatPitchClass({ step, alter }: PitchClass): string {
  return step + (alter < 0 ? 'b' : '#').repeat(Math.abs(alter));
}

export function formatPitch(pitch: Pitch): string {
  return `${formatPitchClass(pitch)}${pitch.octave}`;
}
