import { DOWN, UP } from '../side';
import { SPACING, STAFF, THICKNESS } from '../style';
import type { ChordLayout, NoteLayout } from './types';

const VOICE_GAP_SPACES = 0.08;
const HEAD_OVERLAP_TOLERANCE_SPACES = 0.1;

export function hasLedgerLines({ notes }: ChordLayout): boolean {
  return (
    notes.length > 0 && (notes[0].position < -1 || notes[notes.length - 1].position > STAFF.topPosition + 1)
  );
}

export function getHeadsLeft(chord: ChordLayout): number {
  let offset = 0;
  for (let index = 0; index < chord.notes.length; index++)
    offset = Math.min(offset, chord.notes[index].headOffset);
  return chord.x + offset;
}

export function getHeadsRight(chord: ChordLayout): number {
  let offset = chord.width;
  for (let index = 0; index < chord.notes.length; index++) {
    const note = chord.notes[index];
    offset = Math.max(offset, note.headOffset + note.head.right);
  }
  return chord.x + offset;
}

function areHeadsTouching(first: NoteLayout, second: NoteLayout): boolean {
  const distance = Math.abs(first.y - second.y);
  return distance < 1 || distance < first.head.bottom - second.head.top - HEAD_OVERLAP_TOLERANCE_SPACES;
}

/** Puts every head against the stem, and a head that would touch another on its far side, or further. */
function offsetHeads({ notes, direction, width, hasStem }: ChordLayout): void {
  const columnDistance = width - (hasStem ? THICKNESS.stem : 0);
  const lastNotes: NoteLayout[] = [];
  for (let step = 0; step < notes.length; step++) {
    const note = notes[direction === UP ? step : notes.length - 1 - step];
    let column = 0;
    while (column < lastNotes.length && areHeadsTouching(note, lastNotes[column])) column++;
    lastNotes[column] = note;
    const isLeftOfStem = (direction === UP) === (column === 0);
    note.headOffset = -direction * column * columnDistance + (isLeftOfStem ? width - note.head.right : 0);
  }
}

/** Two voices share a notehead where their stems part from one unison of equal appearance. */
function canShareHead(upChord: ChordLayout, downChord: ChordLayout): boolean {
  const upNote = upChord.notes[0];
  const downNote = downChord.notes[downChord.notes.length - 1];
  const secondUpPosition = upChord.notes[1]?.position ?? Infinity;
  const secondDownPosition = downChord.notes[downChord.notes.length - 2]?.position ?? -Infinity;
  return (
    upNote.position === downNote.position &&
    upNote.head === downNote.head &&
    upNote.writtenPitch.alter === downNote.writtenPitch.alter &&
    upChord.source.duration.dots === downChord.source.duration.dots &&
    upChord.hasStem &&
    secondUpPosition - upNote.position > 1 &&
    downNote.position - secondDownPosition > 1
  );
}

export function haveTouchingHeads(first: ChordLayout, second: ChordLayout): boolean {
  return first.notes.some((note) => second.notes.some((other) => areHeadsTouching(note, other)));
}

function moveBeside(chord: ChordLayout, obstacle: ChordLayout, gap: number): void {
  chord.x += Math.max(0, getHeadsRight(obstacle) + gap - getHeadsLeft(chord));
}

/** `earlier` moves only if `isOnlyPair`, since it could otherwise hit a chord that is already placed. */
function separatePair(earlier: ChordLayout, later: ChordLayout, isOnlyPair: boolean): void {
  const areOpposed = earlier.direction === UP && later.direction === DOWN;
  if (areOpposed && earlier.x === later.x && canShareHead(earlier, later)) return;
  const overlap = later.notes[later.notes.length - 1].position - earlier.notes[0].position;
  if (!haveTouchingHeads(earlier, later)) {
    if (!areOpposed || !isOnlyPair || overlap <= 0) return;
    // Crossed voices part far enough for the stems, and for a downward flag.
    if (later.flagCount > 0 && !later.isBeamed) moveBeside(earlier, later, SPACING.minimumGap);
    else earlier.x += SPACING.crossedVoices;
  } else if (isOnlyPair && overlap >= 0 && earlier.source.duration.dots > later.source.duration.dots) {
    // The dotted note goes right, so that its dots cannot be read as the other's.
    moveBeside(earlier, later, VOICE_GAP_SPACES);
  } else {
    // In a second the stems line up. Elsewhere they need a gap.
    const isSecond = areOpposed && overlap === -1 && earlier.hasStem && later.hasStem;
    const gap = overlap > 0 ? SPACING.crossedVoices : VOICE_GAP_SPACES;
    moveBeside(later, earlier, isSecond ? -THICKNESS.stem : gap);
  }
}

/** Sets the horizontal offsets of the simultaneous `chords` of one staff, so that no heads collide. */
export function arrangeNoteheads(chords: readonly ChordLayout[]): void {
  for (const chord of chords) if (chord.notes.length > 1) offsetHeads(chord);
  if (chords.length === 1) return;
  const ordered = chords
    .filter((chord) => !chord.rest)
    .sort((first, second) => first.direction - second.direction || first.index - second.index);
  for (let laterIndex = 1; laterIndex < ordered.length; laterIndex++) {
    for (let index = 0; index < laterIndex; index++)
      separatePair(ordered[index], ordered[laterIndex], ordered.length === 2);
  }
}
