import { assignFretPositions } from '@/src/score/fretboard';
import { getMidiKey } from '@/src/score/pitch';
import type { Fretboard } from '@/src/score/types';

import { createText } from '../figures/text';
import { TEXT_STYLES } from '../style';
import type { ChordLayout, StaffColumn } from './types';

function assignChordFrets(chords: readonly ChordLayout[], fretboard: Fretboard, hasTab: boolean): void {
  const layouts = chords.flatMap((chord) => chord.notes);
  const keys = layouts.map(({ note }) => getMidiKey(note.pitch));
  // Voices in unison share a string, unless the note names its own.
  const distinct = layouts.filter(
    ({ note }, index) => note.string !== undefined || keys.indexOf(keys[index]) === index,
  );
  const positions = assignFretPositions(
    fretboard,
    distinct.map(({ note }) => note),
  );
  const style = chords[0].graceIndex === undefined ? TEXT_STYLES.fret : TEXT_STYLES.graceFret;
  distinct.forEach((layout, index) => {
    const position = positions[index];
    // An imported chord can name one string twice. The string sounds, and shows, its first fret only.
    const sounding = positions.find((other) => other?.string === position?.string);
    layout.isUnplayable = position === undefined || position.fret !== sounding?.fret;
    if (!position || position !== sounding || !hasTab) return;
    const text = layout.isTieEnd ? `(${position.fret})` : String(position.fret);
    layout.tab = { string: position.string, figure: createText(text, style) };
  });
}

/** Finds the string and fret of every note of a staff, and marks the notes that have none. */
export function assignFrets(columns: readonly StaffColumn[], fretboard: Fretboard, hasTab: boolean): void {
  for (const { chords } of columns) {
    const simultaneous = chords.filter((chord) => chord.graceIndex === undefined);
    if (simultaneous.length > 0) assignChordFrets(simultaneous, fretboard, hasTab);
    for (const chord of chords) {
      if (chord.graceIndex !== undefined) assignChordFrets([chord], fretboard, hasTab);
    }
  }
}
