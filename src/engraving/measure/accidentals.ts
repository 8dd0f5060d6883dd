import { getKeyAlter } from '@/src/score/key';
import { getDiatonicIndex, getSoundingKey } from '@/src/score/pitch';

import { getAccidental } from '../figures/noteGlyphs';
import { TIME_EPSILON } from '../numbers';
import { SPACING } from '../style';
import { isGrace, isLeadingGrace } from './chords';
import type { ChordLayout, NoteLayout, StaffColumn } from './types';

/** The state of a step after which any note needs an accidental. */
const UNCERTAIN_ALTER = NaN;
/** Accidentals whose boxes overlap by less than this still stand in one column. */
const VERTICAL_TOLERANCE_SPACES = 0.02;

function markTieEndsAt(
  chords: readonly ChordLayout[],
  time: number,
  soundingKey: number,
  start?: ChordLayout,
): void {
  let target: NoteLayout | undefined;
  for (const chord of chords) {
    if (chord.graceIndex !== undefined || Math.abs(chord.time - time) > TIME_EPSILON) continue;
    const note = chord.notes.find((other) => !other.isTieEnd && getSoundingKey(other.note) === soundingKey);
    const isSameVoice =
      chord.voiceNumber === start?.voiceNumber && chord.voiceStaffIndex === start.voiceStaffIndex;
    if (note && (!target || isSameVoice)) target = note;
  }
  if (target) target.isTieEnd = true;
}

/** Marks the notes that a tie reaches. `tiedKeys` come from the previous measure. */
export function markTieEnds(chords: readonly ChordLayout[], tiedKeys: readonly number[]): void {
  for (const soundingKey of tiedKeys) markTieEndsAt(chords, 0, soundingKey);
  for (const chord of chords) {
    for (let index = 0; index < chord.notes.length; index++) {
      const { note } = chord.notes[index];
      if (note.tieNext && chord.graceIndex === undefined)
        markTieEndsAt(chords, chord.time + chord.length, getSoundingKey(note), chord);
    }
  }
}

function hasConflictingUnison(chords: readonly ChordLayout[], note: NoteLayout): boolean {
  return chords.some(({ notes }) =>
    notes.some(
      (other) => other.position === note.position && other.writtenPitch.alter !== note.writtenPitch.alter,
    ),
  );
}

/** Chooses the accidentals of simultaneous `chords` and updates `alters`, keyed by diatonic index. */
function chooseChordAccidentals(
  chords: readonly ChordLayout[],
  keyFifths: number,
  alters: Map<number, number>,
): void {
  for (const chord of chords) {
    const isAlone = chords.length === 1 && chord.notes.length === 1;
    for (const layout of chord.notes) {
      const { step, alter } = layout.writtenPitch;
      const diatonicIndex = getDiatonicIndex(layout.writtenPitch);
      const isAltered = alter !== (alters.get(diatonicIndex) ?? getKeyAlter(keyFifths, step));
      const { courtesyAccidental } = layout.note;
      const isAmbiguous = !isAlone && hasConflictingUnison(chords, layout);
      const isShown = courtesyAccidental !== undefined || isAmbiguous || (isAltered && !layout.isTieEnd);
      if (isShown)
        layout.accidental = getAccidental(alter, courtesyAccidental === 'parenthesized', chord.scale);
      if (isAltered || isAmbiguous)
        alters.set(diatonicIndex, isShown && !isAmbiguous ? alter : UNCERTAIN_ALTER);
    }
  }
}

/** Decides which notes of one staff show an accidental: each holds for its octave until the barline. */
export function chooseAccidentals(columns: readonly StaffColumn[], keyFifths: number): void {
  const alters = new Map<number, number>();
  for (const { chords } of columns) {
    if (chords.length === 1) {
      chooseChordAccidentals(chords, keyFifths, alters);
      continue;
    }
    const graces = chords.filter(isGrace);
    const groups = [
      ...graces.filter(isLeadingGrace).map((grace) => [grace]),
      chords.filter((chord) => !isGrace(chord)),
      ...graces.filter((grace) => !isLeadingGrace(grace)).map((grace) => [grace]),
    ];
    for (const group of groups) chooseChordAccidentals(group, keyFifths, alters);
  }
}

/** Orders notes from the outside in: top, bottom, second from the top, and so on. */
function orderOutsideIn(notes: NoteLayout[]): NoteLayout[] {
  notes.sort((first, second) => second.position - first.position);
  return notes.map((_, index) => notes[index % 2 === 0 ? index / 2 : notes.length - (index + 1) / 2]);
}

/** Stacks the accidentals of simultaneous `chords` leftwards from `rightEdge`. Returns the new left edge. */
export function stackAccidentals(chords: readonly ChordLayout[], rightEdge: number): number {
  let notes: NoteLayout[] | undefined;
  for (const chord of chords) {
    for (const note of chord.notes) if (note.accidental) (notes ??= []).push(note);
  }
  if (!notes) return rightEdge;
  const boxes: { left: number; top: number; right: number; bottom: number }[] = [];
  let leftEdge = rightEdge;
  for (const note of orderOutsideIn(notes)) {
    const figure = note.accidental;
    if (!figure) continue;
    const top = note.y + figure.top;
    const bottom = note.y + figure.bottom;
    let right = rightEdge - SPACING.accidental;
    // The boxes are ordered from right to left, so one pass finds the first gap.
    for (const box of boxes) {
      const overlap = Math.min(bottom, box.bottom) - Math.max(top, box.top);
      const isInRange = right - figure.right < box.right + SPACING.betweenAccidentals;
      if (overlap > VERTICAL_TOLERANCE_SPACES && isInRange)
        right = Math.min(right, box.left - SPACING.betweenAccidentals);
    }
    note.accidentalX = right - figure.right;
    leftEdge = Math.min(leftEdge, note.accidentalX);
    boxes.push({ left: note.accidentalX, top, right, bottom });
    boxes.sort((first, second) => second.right - first.right);
  }
  return leftEdge;
}
