import { getFretPositions } from '@/src/score/fretboard';
import { comparePitches, getMidiKey } from '@/src/score/pitch';
import type { Chord, Duration, Fretboard, GraceNote, Note, Pitch, ScoreEvent } from '@/src/score/types';
import { EditRefusal } from './command';
import { mapItems, setField } from './fields';

/** C0 and G9. */
const LOWEST_MIDI_KEY = 12;
const HIGHEST_MIDI_KEY = 127;

export function checkMidiKey(midiKey: number): void {
  if (midiKey < LOWEST_MIDI_KEY) throw new EditRefusal('That is too low to write');
  if (midiKey > HIGHEST_MIDI_KEY) throw new EditRefusal('That is too high to write');
}

/** Compares the written values, whatever tuplets scale them. */
export function areNoteValuesEqual(left: Duration, right: Duration): boolean {
  return left.base === right.base && left.dots === right.dots;
}

function compareNotes(left: Note, right: Note): number {
  return comparePitches(left.pitch, right.pitch);
}

export function sortNotes(notes: readonly Note[]): readonly Note[] {
  return notes.length < 2 ? notes : notes.slice().sort(compareNotes);
}

/** Keeps the chosen string of `note` if that string plays its pitch on `fretboard`, and drops it otherwise. */
export function refretNote(note: Note, fretboard: Fretboard | undefined): Note {
  if (note.string === undefined) return note;
  const position =
    fretboard &&
    getFretPositions(fretboard, getMidiKey(note.pitch)).find(({ string }) => string === note.string);
  return setField(setField(note, 'string', position?.string), 'fret', position?.fret);
}

export function setNotePitch(note: Note, pitch: Pitch, fretboard: Fretboard | undefined): Note {
  if (comparePitches(pitch, note.pitch) === 0) return note;
  checkMidiKey(getMidiKey(pitch));
  return refretNote({ ...note, pitch }, fretboard);
}

/** Maps the notes of `chord` and keeps them in order. */
export function mapChordNotes<Target extends Chord>(chord: Target, update: (note: Note) => Note): Target {
  const notes = mapItems(chord.notes, update);
  return notes === chord.notes ? chord : { ...chord, notes: sortNotes(notes) };
}

/** Returns the grace notes of `event` in the order that a `graceIndex` counts them. */
export function listGraceNotes(event: ScoreEvent): readonly GraceNote[] {
  return [...(event.graceNotes ?? []), ...(event.trailingGraceNotes ?? [])];
}

export function mapGraceNotes(
  event: ScoreEvent,
  update: (graceNote: GraceNote, graceIndex: number) => GraceNote,
): ScoreEvent {
  const { graceNotes, trailingGraceNotes } = event;
  if (!graceNotes && !trailingGraceNotes) return event;
  const leadingCount = graceNotes?.length ?? 0;
  const trailing =
    trailingGraceNotes && mapItems(trailingGraceNotes, (grace, index) => update(grace, leadingCount + index));
  const withLeading = setField(event, 'graceNotes', graceNotes && mapItems(graceNotes, update));
  return setField(withLeading, 'trailingGraceNotes', trailing);
}

/** Maps the notes of `event` and of its grace notes. */
export function mapEventNotes(event: ScoreEvent, update: (note: Note) => Note): ScoreEvent {
  const updated = mapChordNotes(event, update);
  if (!event.graceNotes && !event.trailingGraceNotes) return updated;
  return mapGraceNotes(updated, (graceNote) => mapChordNotes(graceNote, update));
}
