import { findVoice } from '@/src/score/measure';
import type { Score } from '@/src/score/types';
import { clearRange, clearVoiceSpan } from '../clearRange';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { getSelectedNotes, getSelectedPieces } from '../selectedEvents';
import { createCursor, getSelectedNoteIndex, type Selection } from '../selection';
import { getTupletSpan, isInSpan } from '../spans';
import { findEventEndingAt, hasNotes, snapAddress, type LocatedEvent } from '../traversal';
import { eraseEvent, findTupletsAt } from '../voiceSpans';
import { createEntrySelection, removeChordNote } from './entry';
import { removeMark } from './removeMark';

/** Deleting a rest of a tuplet that has no notes left removes the tuplet. */
function deleteEvent(draft: ScoreDraft, { address, event }: LocatedEvent): void {
  const [tuplet] = findTupletsAt(draft.measures, address);
  const span = tuplet && getTupletSpan(tuplet);
  const events = findVoice(draft.measures[address.measureIndex], address)?.events ?? [];
  if (span && !events.some((other) => hasNotes(other) && isInSpan(other.offset, span))) {
    draft.updateVoice(address.measureIndex, address, (voice) => clearVoiceSpan(voice, span));
  } else {
    eraseEvent(draft, address, event);
  }
}

/**
 * Deletes the selected range, mark, chord note or event and leaves silence. Right after entry it
 * works as a backspace key: it then highlights the note before, so another tap deletes that.
 */
export function deleteSelection(score: Score, selection: Selection): Edit {
  if (selection.kind === 'mark') return removeMark(score, selection, selection.mark);
  if (selection.kind === 'range') return editScore(score, selection, (draft) => clearRange(draft, selection));
  if (getSelectedNoteIndex(selection) !== undefined) {
    return removeChordNote(score, selection, getSelectedNotes(score, selection)[0]);
  }
  const pieces = getSelectedPieces(score, selection);
  if (pieces.length === 0) throw new EditRefusal('There is nothing to delete here');
  return editScore(score, selection, (draft) => {
    for (const piece of pieces) deleteEvent(draft, piece);
    const address = snapAddress(draft.measures, pieces[0].address);
    const previous = selection.kind === 'entry' && findEventEndingAt(draft.measures, address);
    return previous ? createEntrySelection(draft, previous) : createCursor(address);
  });
}

/** Deletes what `copySelection` copies: whole events, also when one of their notes or marks is selected. */
export function deleteCopiedMusic(score: Score, selection: Selection): Edit {
  if (selection.kind === 'range') return deleteSelection(score, selection);
  return editScore(score, createCursor(selection.address), (draft) => {
    for (const piece of getSelectedPieces(score, selection)) deleteEvent(draft, piece);
  });
}
