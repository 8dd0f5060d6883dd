import { areFractionsEqual } from '@/src/score/fraction';
import { getPart } from '@/src/score/parts';
import type { EventAddress, GraceNote, Note, Score } from '@/src/score/types';
import type { Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { mapItems, setField } from '../fields';
import { findSpannerEndsAt } from '../marks';
import { findSelectedNote, requireSelectedNote } from '../selectedEvents';
import { createCursor, type Selection } from '../selection';
import { removeSpanner } from '../spannerEnds';
import { moveBySteps } from './pitch';

/** Adds `shift` to the `graceIndex` of the slurs on the grace notes at `address`, from `firstIndex` on. */
function shiftGraceSlurs(draft: ScoreDraft, address: EventAddress, firstIndex: number, shift: number): void {
  draft.updateStaff(address.measureIndex, address, (staff) => {
    const markers = mapItems(staff.spannerMarkers ?? [], (marker) => {
      const { graceIndex = -1, voiceNumber, offset } = marker;
      const isOnEvent = voiceNumber === address.voiceNumber && areFractionsEqual(offset, address.offset);
      return isOnEvent && graceIndex >= firstIndex ? { ...marker, graceIndex: graceIndex + shift } : marker;
    });
    return setField(staff, 'spannerMarkers', markers);
  });
}

/** Removes one grace note and its slurs. */
export function removeGraceNote(draft: ScoreDraft, address: EventAddress, graceIndex: number): void {
  const ends = findSpannerEndsAt({ ...draft.original, measures: draft.measures }, address);
  const slurs = new Map(
    ends.filter((end) => end.marker.graceIndex === graceIndex).map((end) => [end.marker.id, end]),
  );
  slurs.forEach((end) => removeSpanner(draft, end));
  shiftGraceSlurs(draft, address, graceIndex + 1, -1);
  draft.updateEvent(address, (event) => {
    const { graceNotes = [], trailingGraceNotes = [] } = event;
    const leading = graceNotes.filter((_, index) => index !== graceIndex);
    const trailing = trailingGraceNotes.filter((_, index) => graceNotes.length + index !== graceIndex);
    return setField(setField(event, 'graceNotes', leading), 'trailingGraceNotes', trailing);
  });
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
