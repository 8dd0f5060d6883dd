import { findTieTarget } from '@/src/score/ties';
import type { Note, Score } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { setField } from '../fields';
import { mapChordNotes } from '../notes';
import {
  getSelectedEvents,
  getSelectedNotes,
  getSelectedPieces,
  requireSelectedNote,
  updateSelectedNotes,
} from '../selectedEvents';
import { areAddressesEqual, isInRange, moveAddress, type RangeSelection, type Selection } from '../selection';
import { addSpanner, listSpannerEnds, removeSpanner, type SpannerEnd } from '../spannerEnds';
import {
  crossBarline,
  findEqualNote,
  findEventAt,
  findNextEvent,
  getEndPosition,
  hasNotes,
  type LocatedEvent,
} from '../traversal';

export const SLUR_INSTEAD_MESSAGE = 'The pitches differ, so this is a slur';

/** Ties the notes of an event that sound like one of `nextNotes`, and returns whether there were any. */
export function tieEqualNotes(draft: ScoreDraft, located: LocatedEvent, nextNotes: readonly Note[]): boolean {
  draft.updateEvent(located.address, (event) =>
    mapChordNotes(event, (note) => (findEqualNote(nextNotes, note) ? setField(note, 'tieNext', true) : note)),
  );
  return located.event.notes.some((note) => findEqualNote(nextNotes, note));
}

/** Returns the notes that a tie starts from: one selected note, or the last piece of the chord just entered. */
function getTieSource(
  score: Score,
  selection: Selection,
): { located?: LocatedEvent; notes: readonly Note[] } {
  const located = getSelectedPieces(score, selection).at(-1);
  const notes = selection.kind === 'cursor' ? getSelectedNotes(score, selection) : located?.event.notes;
  return { located, notes: notes ?? [] };
}

export function isTieActive(score: Score, selection: Selection): boolean {
  if (selection.kind === 'entry' && selection.pendingLink === 'tie') return true;
  if (selection.kind === 'range') {
    return getSelectedEvents(score, selection).some(({ event }) => event.notes.some((note) => note.tieNext));
  }
  return getTieSource(score, selection).notes.some((note) => note.tieNext);
}

/** Makes the next entered note complete a tie or slur from `located`, or cancels that. */
function togglePendingLink(
  score: Score,
  selection: Selection,
  located: LocatedEvent,
  link: 'tie' | 'slur',
): Edit {
  if (selection.kind === 'entry' && selection.pendingLink === link) {
    return { score, selection: setField(selection, 'pendingLink', undefined) };
  }
  const address = selection.kind === 'entry' ? selection.address : located.address;
  const caret = crossBarline(score.measures, getEndPosition(score.measures, located));
  return {
    score,
    selection: { kind: 'entry', address, caret, pendingLink: link },
    message: `Enter the next note to finish the ${link}`,
  };
}

function toggleRangeTies(score: Score, range: RangeSelection): Edit {
  if (isTieActive(score, range)) {
    return editScore(score, range, (draft) =>
      updateSelectedNotes(draft, range, (event) =>
        mapChordNotes(event, (note) => setField(note, 'tieNext', undefined)),
      ),
    );
  }
  const edit = editScore(score, range, (draft) => {
    for (const located of getSelectedEvents(score, range)) {
      const next = moveAddress(
        located.address,
        crossBarline(score.measures, getEndPosition(score.measures, located)),
      );
      if (isInRange(next, range))
        tieEqualNotes(draft, located, findEventAt(score.measures, next)?.event.notes ?? []);
    }
  });
  return edit.score === score ? toggleFallbackSlur(score, range) : edit;
}

function toggleFallbackSlur(score: Score, selection: Selection): Edit {
  const edit = toggleSlur(score, selection);
  return isSlurActive(score, selection) ? edit : { ...edit, message: SLUR_INSTEAD_MESSAGE };
}

/** Ties the selected notes to the following ones of equal sound, or unties them. Unequal notes get a slur. */
export function toggleTie(score: Score, selection: Selection): Edit {
  if (selection.kind === 'range') return toggleRangeTies(score, selection);
  const first = requireSelectedNote(score, selection);
  const { located = first, notes } = getTieSource(score, selection);
  const isTied = notes.some((note) => note.tieNext);
  const changedNotes = notes.filter(
    (note) => isTied || findTieTarget(score.measures, located.address, located.event, note),
  );
  if (changedNotes.length > 0) {
    return editScore(score, selection, (draft) =>
      draft.updateEvent(located.address, (event) =>
        mapChordNotes(event, (note) =>
          changedNotes.includes(note) ? setField(note, 'tieNext', !isTied) : note,
        ),
      ),
    );
  }
  const end = crossBarline(score.measures, getEndPosition(score.measures, located));
  const next = findEventAt(score.measures, moveAddress(located.address, end));
  return next && hasNotes(next.event)
    ? toggleFallbackSlur(score, selection)
    : togglePendingLink(score, selection, located, 'tie');
}

/** Returns the first and last note of each voice that has at least two notes in `range`. */
function getRangeSlurEnds(score: Score, range: RangeSelection): [LocatedEvent, LocatedEvent][] {
  const endsByVoice = new Map<string, [LocatedEvent, LocatedEvent]>();
  for (const located of getSelectedEvents(score, range).filter(({ event }) => hasNotes(event))) {
    const { partId, staffIndex, voiceNumber } = located.address;
    const voiceKey = `${partId} ${staffIndex} ${voiceNumber}`;
    endsByVoice.set(voiceKey, [endsByVoice.get(voiceKey)?.[0] ?? located, located]);
  }
  return [...endsByVoice.values()].filter(([first, last]) => first !== last);
}

function findSlursFrom(score: Score, { address }: LocatedEvent): SpannerEnd[] {
  return listSpannerEnds(score.measures, address.measureIndex, address.partId).filter(
    (end) =>
      end.marker.kind === 'slur' && end.marker.edge === 'start' && areAddressesEqual(end.address, address),
  );
}

function findSelectedSlurs(score: Score, selection: Selection): SpannerEnd[] {
  const starts =
    selection.kind === 'range'
      ? getRangeSlurEnds(score, selection).map(([first]) => first)
      : getSelectedPieces(score, selection);
  return starts.flatMap((located) => findSlursFrom(score, located));
}

export function isSlurActive(score: Score, selection: Selection): boolean {
  const isPending = selection.kind === 'entry' && selection.pendingLink === 'slur';
  return isPending || findSelectedSlurs(score, selection).length > 0;
}

/** Slurs each voice of a range, or the selected note to the next one. Removes a slur that starts there. */
export function toggleSlur(score: Score, selection: Selection): Edit {
  const slurs = findSelectedSlurs(score, selection);
  if (slurs.length > 0) {
    return editScore(score, selection, (draft) => slurs.forEach((slur) => removeSpanner(draft, slur)));
  }
  if (selection.kind === 'range') {
    const ends = getRangeSlurEnds(score, selection);
    if (ends.length === 0) throw new EditRefusal('Select at least two notes');
    return editScore(score, selection, (draft) =>
      ends.forEach(([first, last]) => addSpanner(draft, 'slur', first.address, last.address)),
    );
  }
  const first = requireSelectedNote(score, selection);
  const last = getSelectedPieces(score, selection).at(-1) ?? first;
  const next = findNextEvent(score.measures, last.address, hasNotes, last.address.measureIndex + 1);
  if (!next) return togglePendingLink(score, selection, last, 'slur');
  return editScore(score, selection, (draft) => addSpanner(draft, 'slur', first.address, next.address));
}
