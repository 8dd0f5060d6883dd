import { ARTICULATIONS, ORNAMENTS } from '@/src/score/enums';
import { getEventEnd } from '@/src/score/measure';
import { getPart } from '@/src/score/parts';
import type { Articulation, GraceNote, Note, Ornament, Score, ScoreEvent } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { mapItems, setField } from '../fields';
import { mapChordNotes } from '../notes';
import {
  doAllSelectedNotesMatch,
  findSelectedNote,
  getSelectedNotes,
  getSelectedPieces,
  requireSelectedNote,
  SELECT_NOTE_MESSAGE,
  updateSelectedNotes,
} from '../selectedEvents';
import { createCursor, type Selection } from '../selection';
import { findEventAt, getPaddedEventAt } from '../traversal';
import { replaceSpan } from '../voiceSpans';
import { moveBySteps } from './pitch';
import { removeGraceNote, shiftGraceSlurs } from './removeMark';

/** A mark that an event has or lacks. */
export interface EventMark {
  isPresent(event: ScoreEvent): boolean;
  setPresent(event: ScoreEvent, isPresent: boolean): ScoreEvent;
}

/** Returns `items` with or without `item`, in the order of `allItems`. */
export function setMember<Item>(
  items: readonly Item[] | undefined,
  item: Item,
  isMember: boolean,
  allItems: readonly Item[],
): readonly Item[] | undefined {
  if (isMember === (items?.includes(item) ?? false)) return items;
  return allItems.filter((other) => (other === item ? isMember : items?.includes(other)));
}

export function createArticulationMark(articulation: Articulation): EventMark {
  return {
    isPresent: (event) => event.articulations?.includes(articulation) ?? false,
    setPresent: (event, isPresent) =>
      setField(
        event,
        'articulations',
        setMember(event.articulations, articulation, isPresent, ARTICULATIONS),
      ),
  };
}

export function createOrnamentMark(ornament: Ornament): EventMark {
  return {
    isPresent: (event) => event.ornaments?.includes(ornament) ?? false,
    setPresent: (event, isPresent) =>
      setField(event, 'ornaments', setMember(event.ornaments, ornament, isPresent, ORNAMENTS)),
  };
}

export function createTremoloMark(strokeCount: number): EventMark {
  return {
    isPresent: ({ tremolo }) => tremolo?.kind === 'single' && tremolo.strokeCount === strokeCount,
    setPresent: (event, isPresent) =>
      setField(event, 'tremolo', isPresent && { kind: 'single', strokeCount }),
  };
}

export const ARPEGGIO_MARK: EventMark = {
  isPresent: (event) => event.arpeggio !== undefined,
  setPresent: (event, isPresent) => setField(event, 'arpeggio', isPresent && (event.arpeggio ?? 'plain')),
};

const FERMATA_MARK: EventMark = {
  isPresent: (event) => event.hasFermata === true,
  setPresent: (event, isPresent) => setField(event, 'hasFermata', isPresent),
};

export function isEventMarkActive(score: Score, selection: Selection, mark: EventMark): boolean {
  return doAllSelectedNotesMatch(score, selection, mark.isPresent);
}

/** Adds `mark` to the selected notes, or removes it when all of them have it. */
export function toggleEventMark(score: Score, selection: Selection, mark: EventMark): Edit {
  const isAdded = !isEventMarkActive(score, selection, mark);
  const edit = editScore(score, selection, (draft) =>
    updateSelectedNotes(draft, selection, (event) => mark.setPresent(event, isAdded)),
  );
  if (edit.score === score) throw new EditRefusal(SELECT_NOTE_MESSAGE);
  return edit;
}

export function isFermataActive(score: Score, selection: Selection): boolean {
  if (selection.kind === 'range') return isEventMarkActive(score, selection, FERMATA_MARK);
  return getSelectedPieces(score, selection).at(-1)?.event.hasFermata === true;
}

/** Unlike other marks, a fermata also goes on a rest, and on the last piece of a split note. */
export function toggleFermata(score: Score, selection: Selection): Edit {
  if (selection.kind === 'range') return toggleEventMark(score, selection, FERMATA_MARK);
  const { address, event } =
    getSelectedPieces(score, selection).at(-1) ?? getPaddedEventAt(score.measures, selection.address);
  return editScore(score, selection, (draft) => {
    if (findEventAt(score.measures, address)) {
      return draft.updateEvent(address, () => FERMATA_MARK.setPresent(event, !event.hasFermata));
    }
    const { measureIndex, offset: start } = address;
    const end = getEventEnd(event, score.measures[measureIndex]);
    replaceSpan(draft, address, { measureIndex, start, end, events: [FERMATA_MARK.setPresent(event, true)] });
    return createCursor(address);
  });
}

/** Returns the note that a fingering goes on: the selected one, or the top of a chord. */
function findFingeredNote(score: Score, selection: Selection): Note | undefined {
  const note = getSelectedNotes(score, selection).at(-1);
  return note && findSelectedNote(score, selection)?.event.notes.includes(note) ? note : undefined;
}

export function isFingeringActive(score: Score, selection: Selection, fingering: string): boolean {
  return findFingeredNote(score, selection)?.fingering === fingering;
}

export function toggleFingering(score: Score, selection: Selection, fingering: string): Edit {
  const note = findFingeredNote(score, selection);
  if (!note) throw new EditRefusal('Select one note first');
  const fingered = setField(note, 'fingering', note.fingering !== fingering && fingering);
  return editScore(score, selection, (draft) =>
    updateSelectedNotes(draft, selection, (event) =>
      mapChordNotes(event, (other) => (other === note ? fingered : other)),
    ),
  );
}

function findGraceIndex(score: Score, selection: Selection, isSlashed: boolean): number {
  const graceNotes = findSelectedNote(score, selection)?.event.graceNotes ?? [];
  return graceNotes.map((graceNote) => graceNote.isSlashed === true).lastIndexOf(isSlashed);
}

export function isGraceNoteActive(score: Score, selection: Selection, isSlashed: boolean): boolean {
  return findGraceIndex(score, selection, isSlashed) >= 0;
}

/** Adds a grace note a step above the selected note and selects it, so that a key or pitch control changes it. */
export function addGraceNote(score: Score, selection: Selection, isSlashed: boolean): Edit {
  const { address, event } = requireSelectedNote(score, selection);
  const { pitch, drumKey, notehead } = event.notes[event.notes.length - 1];
  const isDrum = getPart(score, address.partId).staffType === 'percussion';
  const note: Note = isDrum
    ? setField<Note, 'notehead'>({ pitch, drumKey }, 'notehead', notehead)
    : { pitch: moveBySteps(pitch, 1, score.measures[address.measureIndex].key.fifths) };
  const earlier = event.graceNotes ?? [];
  const plain: GraceNote = { duration: { base: 'eighth', dots: 0 }, notes: [note] };
  const graceNotes = [...earlier, setField(plain, 'isSlashed', isSlashed)];
  // Two or more grace notes are beamed as sixteenths.
  const beamed = mapItems(graceNotes, (grace): GraceNote =>
    earlier.length > 0 && grace.duration.base === 'eighth'
      ? { ...grace, duration: { base: '16th', dots: 0 } }
      : grace,
  );
  const edit = editScore(score, selection, (draft) => {
    shiftGraceSlurs(draft, address, earlier.length, 1);
    draft.updateEvent(address, () => ({ ...event, graceNotes: beamed }));
    return { kind: 'mark', address, mark: { kind: 'graceNote', graceIndex: earlier.length } };
  });
  return {
    ...edit,
    message: isDrum ? 'Tap a pad to change the grace note' : 'Play a note to change the grace note',
  };
}

export function toggleGraceNote(score: Score, selection: Selection, isSlashed: boolean): Edit {
  const graceIndex = findGraceIndex(score, selection, isSlashed);
  if (graceIndex < 0) return addGraceNote(score, selection, isSlashed);
  const { address } = requireSelectedNote(score, selection);
  return editScore(score, selection.kind === 'mark' ? createCursor(address) : selection, (draft) =>
    removeGraceNote(draft, address, graceIndex),
  );
}
