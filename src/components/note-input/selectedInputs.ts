import type { EditState } from '@/src/editing/command';
import type { NoteInput } from '@/src/editing/noteInput';
import { findSelectedNote, getSelectedNotes } from '@/src/editing/selectedEvents';
import { assignFretPositions } from '@/src/score/fretboard';
import { getPart } from '@/src/score/parts';
import { getMidiKey, SEMITONES_PER_OCTAVE } from '@/src/score/pitch';

/** Returns the semitones from sounding to written pitch at the selection, or 0 when they differ by octaves only. */
export function getWrittenShift({ score, selection: { address } }: EditState): number {
  const part = getPart(score, address.partId);
  const { transposition = part.transposition } = score.measures[address.measureIndex].parts[part.id];
  return transposition.chromatic % SEMITONES_PER_OCTAVE === 0 ? 0 : transposition.chromatic;
}

/** Returns the keys, frets and pads that play the selected notes. Keys are `keyShift` semitones above them. */
export function getSelectedInputs({ score, selection }: EditState, keyShift: number): NoteInput[] {
  if (selection.kind === 'range') return [];
  const { fretboard } = getPart(score, selection.address.partId);
  const chordNotes = findSelectedNote(score, selection)?.event.notes ?? [];
  // A chord stays highlighted while the Chord switch builds it, although only its newest note is selected.
  const notes = selection.kind === 'entry' ? chordNotes : getSelectedNotes(score, selection);
  const fretPositions = fretboard ? assignFretPositions(fretboard, chordNotes) : [];
  return notes.flatMap((note): NoteInput[] => {
    if (note.drumKey !== undefined) return [{ kind: 'drum', drumKey: note.drumKey }];
    const key: NoteInput = { kind: 'key', midiKey: getMidiKey(note.pitch) + keyShift };
    const position = fretPositions[chordNotes.indexOf(note)];
    return position ? [key, { kind: 'fret', ...position }] : [key];
  });
}
