import { getDurationLength, getFlagCount } from '@/src/score/duration';
import { convertToNumber } from '@/src/score/fraction';
import { getKeyAlter } from '@/src/score/key';
import { createNaturalPitch, getDiatonicIndex, getMidiKey, getSoundingKey } from '@/src/score/pitch';
import type { Chord, GraceNote, Note, Ornament } from '@/src/score/types';

/** One sounding of a key. */
export interface Stroke {
  readonly key: number;
  readonly startSeconds: number;
  readonly endSeconds: number;
}

const ORNAMENT_NOTE_SECONDS = 0.07;
const GRACE_NOTE_SECONDS = 0.065;
const ARPEGGIO_STEP_SECONDS = 0.04;
const MIN_TREMOLO_STROKE_SECONDS = 0.045;
/** Grace notes before a note take at most this much of it, and those after it half as much. */
export const MAX_GRACE_RATIO = 0.5;

/** Scale steps from the written note. The last one is held. */
const ORNAMENT_STEPS: Record<Exclude<Ornament, 'trill'>, readonly number[]> = {
  mordent: [0, -1, 0],
  invertedMordent: [0, 1, 0],
  turn: [1, 0, -1, 0],
  invertedTurn: [-1, 0, 1, 0],
};

function getNeighborKey(note: Note, step: number, keyFifths: number): number {
  const key = getSoundingKey(note);
  if (step === 0 || note.drumKey !== undefined) return key;
  const natural = createNaturalPitch(getDiatonicIndex(note.pitch) + step);
  const semitones = (getMidiKey(natural) + getKeyAlter(keyFifths, natural.step) - key) * step;
  // Beside a chromatic note, the scale's neighbour can be a unison or an augmented second away.
  return key + step * Math.min(2, Math.max(1, semitones));
}

function getTrillSteps(seconds: number): number[] {
  const pairCount = Math.max(1, Math.floor(seconds / ORNAMENT_NOTE_SECONDS / 2));
  return Array.from({ length: 2 * pairCount + 1 }, (_, index) => index % 2);
}

/** Replaces the plain `stroke` of `note` with the notes of `ornament`. */
export function expandOrnament(ornament: Ornament, note: Note, stroke: Stroke, keyFifths: number): Stroke[] {
  const seconds = stroke.endSeconds - stroke.startSeconds;
  const steps = ornament === 'trill' ? getTrillSteps(seconds) : ORNAMENT_STEPS[ornament];
  const stepSeconds = Math.min(
    seconds / steps.length,
    ornament === 'trill' ? Infinity : ORNAMENT_NOTE_SECONDS,
  );
  return steps.map((step, index) => ({
    key: getNeighborKey(note, step, keyFifths),
    startSeconds: stroke.startSeconds + index * stepSeconds,
    endSeconds:
      index === steps.length - 1 ? stroke.endSeconds : stroke.startSeconds + (index + 1) * stepSeconds,
  }));
}

/** Repeats one chord, or alternates two, between `startSeconds` and `endSeconds`. */
export function expandTremolo(chords: readonly Chord[], startSeconds: number, endSeconds: number): Stroke[] {
  const { duration, tremolo } = chords[0];
  // Both notes of an alternating tremolo are written with the length of the whole tremolo.
  const writtenLength = convertToNumber(getDurationLength({ base: duration.base, dots: duration.dots }));
  const strokeLength = 1 / 4 / 2 ** (getFlagCount(duration.base) + (tremolo?.strokeCount ?? 0));
  const seconds = endSeconds - startSeconds;
  const playableCount = Math.min(writtenLength / strokeLength, seconds / MIN_TREMOLO_STROKE_SECONDS);
  const strokeCount = Math.max(2, Math.round(playableCount));
  return Array.from({ length: strokeCount }, (_, index) =>
    chords[index % chords.length].notes.map((note) => ({
      key: getSoundingKey(note),
      startSeconds: startSeconds + (seconds * index) / strokeCount,
      endSeconds: startSeconds + (seconds * (index + 1)) / strokeCount,
    })),
  ).flat();
}

/** Returns the time that `graceNotes` take, at most `maxSeconds`. A single unslashed one is an appoggiatura. */
export function getGraceSeconds(
  graceNotes: readonly GraceNote[],
  secondsPerWholeNote: number,
  maxSeconds: number,
): number {
  const isAppoggiatura = graceNotes.length === 1 && !graceNotes[0].isSlashed;
  const seconds = isAppoggiatura
    ? convertToNumber(getDurationLength(graceNotes[0].duration)) * secondsPerWholeNote
    : graceNotes.length * GRACE_NOTE_SECONDS;
  return Math.min(seconds, maxSeconds);
}

export function expandGraceNotes(graceNotes: readonly GraceNote[], startSeconds: number, seconds: number) {
  return graceNotes.flatMap(({ notes }, index) =>
    notes.map((note): Stroke => ({
      key: getSoundingKey(note),
      startSeconds: startSeconds + (seconds * index) / graceNotes.length,
      endSeconds: startSeconds + (seconds * (index + 1)) / graceNotes.length,
    })),
  );
}

/** Returns how long after the start of a rolled `chord` its note `noteIndex` starts, at most `maxSeconds`. */
export function getArpeggioDelay({ arpeggio, notes }: Chord, noteIndex: number, maxSeconds: number): number {
  if (!arpeggio) return 0;
  const rank = arpeggio === 'down' ? notes.length - 1 - noteIndex : noteIndex;
  return rank * Math.min(ARPEGGIO_STEP_SECONDS, maxSeconds / notes.length);
}
