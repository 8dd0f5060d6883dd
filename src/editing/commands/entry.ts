import { assignFretPositions } from '@/src/score/fretboard';
import { areFractionsEqual, ZERO } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import { getPart } from '@/src/score/parts';
import type { Duration, EventAddress, Note, Part, Score, ScoreEvent } from '@/src/score/types';
import type { Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { setField } from '../fields';
import { createInputNote, type NoteInput } from '../noteInput';
import { areNoteValuesEqual, mapGraceNotes, sortNotes } from '../notes';
import {
  findSelectedNote,
  getSelectedGraceIndex,
  getSelectedNotes,
  getSelectedPieces,
  requireSelectedNote,
} from '../selectedEvents';
import { createCursor, hasPendingLink, moveAddress, type EntrySelection, type Selection } from '../selection';
import { addSpanner } from '../spannerEnds';
import { listTiedPieces, listTiedSuccessors, replaceNote } from '../tieChains';
import {
  crossBarline,
  findEqualNote,
  findEventAt,
  findEventEndingAt,
  getEndPosition,
  snapAddress,
  type LocatedEvent,
} from '../traversal';
import { createRest, eraseEvent, writeEvent } from '../voiceSpans';
import { SLUR_INSTEAD_MESSAGE, tieEqualNotes } from './ties';

/** Returns where the next note goes. After the last measure it appends one. */
export function prepareEntryAddress(draft: ScoreDraft, selection: Selection): EventAddress {
  if (selection.kind !== 'entry') return snapAddress(draft.measures, selection.address);
  const { address, caret } = selection;
  if (!areFractionsEqual(caret.offset, getMeasureLength(draft.measures[caret.measureIndex]))) {
    return snapAddress(draft.measures, moveAddress(address, caret));
  }
  draft.extendTo(caret.measureIndex + 1);
  return moveAddress(address, { measureIndex: caret.measureIndex + 1, offset: ZERO });
}

/** Returns the selection that entering the event would have left. */
export function createEntrySelection(draft: ScoreDraft, located: LocatedEvent): EntrySelection {
  const caret = crossBarline(draft.measures, getEndPosition(draft.measures, located));
  return { kind: 'entry', address: located.address, caret };
}

/** Adds `note` to `notes`, in place of a note of equal sound or on the same string. */
function mergeNote(notes: readonly Note[], note: Note, part: Part): readonly Note[] {
  const equalNote = findEqualNote(notes, note);
  const kept = notes.filter(
    (other) => other !== equalNote && (note.string === undefined || other.string !== note.string),
  );
  if (note.string === undefined || !part.fretboard) return sortNotes([...kept, note]);
  // Notes without a chosen string stay on the strings that the TAB shows for them.
  const positions = assignFretPositions(part.fretboard, kept);
  const unaffected = kept.filter((_, index) => positions[index]?.string !== note.string);
  return sortNotes([...unaffected, note]);
}

function createNotes(
  draft: ScoreDraft,
  address: EventAddress,
  inputs: readonly NoteInput[],
): readonly Note[] {
  const part = getPart(draft.original, address.partId);
  const measure = draft.measures[address.measureIndex];
  return inputs.reduce<readonly Note[]>(
    (notes, input) => mergeNote(notes, createInputNote(input, part, measure), part),
    [],
  );
}

function replaceGraceNote(score: Score, selection: Selection, inputs: readonly NoteInput[]): Edit {
  return editScore(score, selection, (draft) => {
    const [located] = getSelectedPieces(score, selection);
    const notes = createNotes(draft, located.address, inputs);
    draft.updateEvent(located.address, (event) =>
      mapGraceNotes(event, (grace, index) =>
        index === getSelectedGraceIndex(selection) ? { ...grace, notes } : grace,
      ),
    );
    return createEntrySelection(draft, located);
  });
}

/** Returns `notes` together with the notes of `replaced` that are not selected. */
function keepUnselectedNotes(
  selection: Selection,
  replaced: ScoreEvent | undefined,
  notes: readonly Note[],
  part: Part,
): readonly Note[] {
  if (!replaced || selection.kind !== 'cursor' || selection.noteIndex === undefined) return notes;
  const others: readonly Note[] = replaced.notes.filter((_, index) => index !== selection.noteIndex);
  return notes.reduce((merged, note) => mergeNote(merged, note, part), others);
}

/** A key that corrects the pitch of a tapped, tied note also corrects the notes that continue it. */
function correctTiedSuccessors(
  draft: ScoreDraft,
  selection: Selection,
  entered: readonly Note[],
  duration: Duration,
): void {
  const score = draft.original;
  const located = selection.kind === 'cursor' && findSelectedNote(score, selection);
  if (!located || !areNoteValuesEqual(located.event.duration, duration)) return;
  const replacedNotes = getSelectedNotes(score, selection);
  if (replacedNotes.length !== 1 || entered.length !== 1 || !replacedNotes[0].tieNext) return;
  const [note] = entered;
  replaceNote(draft, { address: located.address, note }, { ...note, tieNext: true });
  for (const tied of listTiedSuccessors(score, located, replacedNotes[0])) {
    replaceNote(draft, tied, setField(note, 'tieNext', tied.note.tieNext));
  }
}

/** Enters one note or chord of `duration`. It keeps the lyrics and marks of a replaced note. */
export function enterNotes(
  score: Score,
  selection: Selection,
  inputs: readonly NoteInput[],
  duration: Duration,
): Edit {
  if (getSelectedGraceIndex(selection) !== undefined) return replaceGraceNote(score, selection, inputs);
  const pendingLink = selection.kind === 'entry' ? selection.pendingLink : undefined;
  let isSlurredInstead = false;
  const edit = editScore(score, selection, (draft) => {
    const address = prepareEntryAddress(draft, selection);
    const replaced = findEventAt(draft.measures, address)?.event;
    const part = getPart(score, address.partId);
    const entered = createNotes(draft, address, inputs);
    const notes = keepUnselectedNotes(selection, replaced, entered, part);
    const { isHidden, isCue, ...marks } = replaced?.notes.length ? replaced : createRest(duration);
    const caret = writeEvent(draft, address, { ...marks, duration, notes });
    correctTiedSuccessors(draft, selection, entered, duration);
    const previous = pendingLink && findEventEndingAt(draft.measures, address);
    if (previous && !(pendingLink === 'tie' && tieEqualNotes(draft, previous, notes))) {
      addSpanner(draft, 'slur', previous.address, address);
      isSlurredInstead = pendingLink === 'tie';
    }
    return { kind: 'entry', address, caret };
  });
  return isSlurredInstead ? { ...edit, message: SLUR_INSTEAD_MESSAGE } : edit;
}

export function enterRest(score: Score, selection: Selection, duration: Duration): Edit {
  return editScore(score, selection, (draft) => {
    const address = prepareEntryAddress(draft, selection);
    return { kind: 'entry', address, caret: writeEvent(draft, address, createRest(duration)) };
  });
}

/** Returns the chord that a further note joins. A selected grace note and a pending tie or slur need a new note. */
function findExtendedChord(score: Score, selection: Selection): LocatedEvent | undefined {
  return hasPendingLink(selection) || getSelectedGraceIndex(selection) !== undefined
    ? undefined
    : findSelectedNote(score, selection);
}

/** Adds the notes to the selected note or chord. On a rest it enters them as a new chord of `duration`. */
export function addChordNotes(
  score: Score,
  selection: Selection,
  inputs: readonly NoteInput[],
  duration: Duration,
): Edit {
  const located = findExtendedChord(score, selection);
  if (!located) return enterNotes(score, selection, inputs, duration);
  return editScore(score, selection, (draft) => {
    const part = getPart(score, located.address.partId);
    const notes = createNotes(draft, located.address, inputs);
    listTiedPieces(score, selection).forEach(({ address }, index, pieces) => {
      const pieceNotes = notes.map((note) => setField(note, 'tieNext', index < pieces.length - 1));
      draft.updateEvent(address, (event) => ({
        ...event,
        notes: pieceNotes.reduce((merged, note) => mergeNote(merged, note, part), event.notes),
      }));
    });
    const previous = findEventEndingAt(draft.measures, located.address);
    if (previous?.event.notes.some((note) => note.tieNext)) tieEqualNotes(draft, previous, notes);
    return selection.kind === 'entry'
      ? setField(selection, 'noteIndex', undefined)
      : createCursor(located.address);
  });
}

/** Removes the notes that sound like `note` from the selected chord, and the chord itself with its last note. */
export function removeChordNote(score: Score, selection: Selection, note: Note): Edit {
  const isChord = requireSelectedNote(score, selection).event.notes.length > 1;
  const pieces = isChord ? listTiedPieces(score, selection) : getSelectedPieces(score, selection);
  return editScore(score, selection, (draft) => {
    let isErased = false;
    for (const { address, event } of pieces) {
      const removed = event.notes.includes(note) ? note : findEqualNote(event.notes, note);
      const notes = event.notes.filter((other) => other !== removed);
      isErased = notes.length === 0;
      if (isErased) eraseEvent(draft, address, event);
      else draft.updateEvent(address, () => ({ ...event, notes }));
    }
    const isStillEntry = selection.kind === 'entry' && !isErased;
    return isStillEntry ? setField(selection, 'noteIndex', undefined) : createCursor(selection.address);
  });
}

/** One tap with the Chord switch on: adds the note and selects it, or takes it out if the chord has it. */
export function toggleChordNote(
  score: Score,
  selection: Selection,
  input: NoteInput,
  duration: Duration,
): Edit {
  const { partId, measureIndex } = selection.address;
  const note = createInputNote(input, getPart(score, partId), score.measures[measureIndex]);
  const present = findEqualNote(findExtendedChord(score, selection)?.event.notes ?? [], note);
  if (present && (note.string === undefined || note.string === (present.string ?? note.string))) {
    return removeChordNote(score, selection, present);
  }
  const edit = addChordNotes(score, selection, [input], duration);
  const notes = findSelectedNote(edit.score, edit.selection)?.event.notes ?? [];
  const noteIndex = notes.findIndex((other) => findEqualNote([note], other));
  if (notes.length < 2 || noteIndex < 0 || edit.selection.kind !== 'entry') return edit;
  return { ...edit, selection: { ...edit.selection, noteIndex } };
}
