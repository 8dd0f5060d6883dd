import { ARTICULATIONS, ORNAMENTS } from '@/src/score/enums';
import { getEventEnd } from '@/src/score/measure';
import type { Articulation, Note, Ornament, Score, ScoreEvent } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { setField, setMember } from '../fields';
import { mapChordNotes } from '../notes';
import {
  doAllSelectedNotesMatch,
  findSelectedNote,
  getSelectedNotes,
  getSelectedPieces,
  SELECT_NOTE_MESSAGE,
  updateSelectedNotes,
} from '../selectedEvents';
import { createCursor, type Selection } from '../selection';
import { findEventAt, getPaddedEventAt } from '../traversal';
import { replaceSpan } from '../voiceSpans';

/** A mark that an event has or lacks. */
export interface EventMark {
  isPresent(event: ScoreEvent): boolean;
  setPresent(event: ScoreEvent, isPresent: boolean): ScoreEvent;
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
