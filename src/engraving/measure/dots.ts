import { convertPositionToY } from '../figures/signatureFigures';
import { DOWN } from '../side';
import { SPACING } from '../style';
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

/** Places the dots of simultaneous `chords` in one column after `headsRight`. Returns the new right edge. */
export function placeDots(chords: readonly ChordLayout[], headsRight: number): number {
  let takenPositions: Set<number> | undefined;
  let right = headsRight;
  for (const chord of chords) {
    const dotCount = getDotCount(chord);
    if (dotCount === 0) continue;
    chooseDotSpaces(chord, (takenPositions ??= new Set()));
    // A dot above a line would touch the end of an upward flag.
    const isUnderFlag =
      chord.flagCount > 0 &&
      !chord.isBeamed &&
      chord.direction !== DOWN &&
      chord.notes[chord.notes.length - 1].position % 2 === 0;
    const ownRight = chord.rest ? chord.x + chord.width : headsRight;
    chord.dotX = ownRight + (SPACING.dot + (isUnderFlag ? SPACING.dotAdvance : 0)) * chord.scale;
    right = Math.max(right, chord.dotX + dotCount * SPACING.dotAdvance * chord.scale);
  }
  return right;
}
