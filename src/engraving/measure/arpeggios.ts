import { isGrace } from './chords';
import type { ChordLayout, StaffColumn } from './types';

export function isArpeggiated({ source, rest }: ChordLayout): boolean {
  return source.arpeggio !== undefined && !rest;
}

/** An arpeggio cannot move left past a clef or a grace note. */
function hasMovableArpeggio({ chords, clef }: StaffColumn): boolean {
  return chords.some(isArpeggiated) && !clef && !chords.some(isGrace);
}

/** Gives the simultaneous arpeggios of all staves one x, so that one line can join them. */
export function alignArpeggios(columnsByStaff: readonly (readonly StaffColumn[])[]): void {
  const columns = columnsByStaff.flatMap((staffColumns) => staffColumns.filter(hasMovableArpeggio));
  for (const column of columns) {
    const simultaneous = columns.filter(({ time }) => time === column.time);
    column.left = Math.min(...simultaneous.map(({ left }) => left));
    for (const chord of column.chords) chord.arpeggioX = column.left;
  }
}
