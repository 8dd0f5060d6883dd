import { convertPositionToY } from '../figures/signatureFigures';
import { DOWN } from '../side';
import { SPACING } from '../style';
import { getHeadsRight, haveTouchingHeads } from './noteheads';
import type { ChordLayout } from './types';

export function getDotCount(chord: ChordLayout): number {
  return chord.role === 'event' && chord.event.isMeasureRest ? 0 : chord.source.duration.dots;
}

/** Gives each note the nearest free space: above a line, or below it in a lower voice. */
function chooseDotSpaces(chord: ChordLayout, takenPositions: Set<number>): void {
  const step = chord.isPolyphonic && chord.direction === DOWN ? -1 : 1;
  const inSpaces = chord.notes.filter((note) => note.position % 2 !== 0);
  const onLines = chord.notes.filter((note) => note.position % 2 === 0);
  for (const note of [...inSpaces, ...(step > 0 ? onLines.reverse() : onLines)]) {
    const candidates =
      note.position % 2 === 0 ? [note.position + step, note.position - step] : [note.position];
    const position = candidates.find((candidate) => !takenPositions.has(candidate));
    if (position === undefined) continue;
    takenPositions.add(position);
    note.dotY = convertPositionToY(position);
  }
}

/** Returns the right edge of the heads that the dots of `chord` must follow. */
function getObstacleRight(chord: ChordLayout, chords: readonly ChordLayout[]): number {
  let right = getHeadsRight(chord);
  for (const other of chords) {
    const isInTheWay = other.x !== chord.x || haveTouchingHeads(chord, other);
    if (isInTheWay && !other.rest && !chord.rest) right = Math.max(right, getHeadsRight(other));
  }
  return right;
}

/** A dot above a line would touch the end of an upward flag. */
function isDotUnderFlag({ flagCount, isBeamed, direction, notes }: ChordLayout): boolean {
  return flagCount > 0 && !isBeamed && direction !== DOWN && notes[notes.length - 1].position % 2 === 0;
}

/** Places the dots of simultaneous `chords`. Returns their right edge, or 0 when there are none. */
export function placeDots(chords: readonly ChordLayout[]): number {
  let takenPositions: Set<number> | undefined;
  let right = 0;
  for (const chord of chords) {
    const dotCount = getDotCount(chord);
    if (dotCount === 0) continue;
    chooseDotSpaces(chord, (takenPositions ??= new Set()));
    const gap = SPACING.dot + (isDotUnderFlag(chord) ? SPACING.dotAdvance : 0);
    chord.dotX = getObstacleRight(chord, chords) + gap * chord.scale;
    right = Math.max(right, chord.dotX + dotCount * SPACING.dotAdvance * chord.scale);
  }
  return right;
}
