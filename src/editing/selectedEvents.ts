import { ZERO } from '@/src/score/fraction';
import { comparePositions, getMeasureLength, getStaff } from '@/src/score/measure';
import type {
  EventAddress,
  Measure,
  Note,
  Score,
  ScoreEvent,
  ScorePosition,
  StaffAddress,
} from '@/src/score/types';
import { EditRefusal } from './command';
import { mapStaffEvents, type ScoreDraft } from './draft';
import { listGraceNotes } from './notes';
import {
  findStaffIndex,
  getMeasureEnd,
  getSelectedNoteIndex,
  listStaves,
  moveAddress,
  type RangeSelection,
  type Selection,
} from './selection';
import { isInSpan, type Span } from './spans';
import {
  findEventAt,
  findNextEvent,
  getEndPosition,
  getPaddedEventAt,
  hasNotes,
  type LocatedEvent,
} from './traversal';

export const SELECT_NOTE_MESSAGE = 'Select a note first';

/** Calls `visit` with the span that `range` covers of each of its staves in each of its measures. */
export function visitRange(
  measures: readonly Measure[],
  range: RangeSelection,
  visit: (measureIndex: number, staff: StaffAddress, span: Span) => void,
): void {
  for (let index = range.address.measureIndex; index <= range.end.measureIndex; index++) {
    const span = getRangeSpan(measures, range, index);
    for (const staff of range.staves) visit(index, staff, span);
  }
}

export function getRangeSpan(
  measures: readonly Measure[],
  range: RangeSelection,
  measureIndex: number,
): Span {
  return {
    start: measureIndex === range.address.measureIndex ? range.address.offset : ZERO,
    end:
      measureIndex === range.end.measureIndex ? range.end.offset : getMeasureLength(measures[measureIndex]),
  };
}

/** Returns the stored events that start in a range, or the one event of any other selection. */
export function getSelectedEvents(score: Score, selection: Selection): LocatedEvent[] {
  if (selection.kind !== 'range') {
    const located = findEventAt(score.measures, selection.address);
    return located ? [located] : [];
  }
  const events: LocatedEvent[] = [];
  visitRange(score.measures, selection, (measureIndex, { partId, staffIndex }, span) => {
    for (const voice of score.measures[measureIndex].parts[partId].staves[staffIndex].voices) {
      for (const event of voice.events) {
        if (!isInSpan(event.offset, span)) continue;
        const address = { partId, staffIndex, voiceNumber: voice.number, measureIndex, offset: event.offset };
        events.push({ address, event });
      }
    }
  });
  return events;
}

/** Returns whether the selection has notes and `isMatch` holds for each event that has some. */
export function doAllSelectedNotesMatch(
  score: Score,
  selection: Selection,
  isMatch: (event: ScoreEvent) => boolean,
): boolean {
  if (selection.kind !== 'range') {
    const event = findSelectedNote(score, selection)?.event;
    return event !== undefined && isMatch(event);
  }
  // The Palette asks for each of its marks, so a long range must end at its first mismatch.
  let hasMatch = false;
  for (let index = selection.address.measureIndex; index <= selection.end.measureIndex; index++) {
    const span = getRangeSpan(score.measures, selection, index);
    const events = selection.staves
      .flatMap((staff) => getStaff(score.measures[index], staff).voices)
      .flatMap((voice) => voice.events)
      .filter((event) => hasNotes(event) && isInSpan(event.offset, span));
    if (!events.every(isMatch)) return false;
    hasMatch ||= events.length > 0;
  }
  return hasMatch;
}

/** Returns the event at the selection's address if it has notes. */
export function findSelectedNote(score: Score, selection: Selection): LocatedEvent | undefined {
  const located = findEventAt(score.measures, selection.address);
  return located && hasNotes(located.event) ? located : undefined;
}

export function requireSelectedNote(score: Score, selection: Selection): LocatedEvent {
  const located = findSelectedNote(score, selection);
  if (!located) throw new EditRefusal(SELECT_NOTE_MESSAGE);
  return located;
}

export function getSelectedGraceIndex(selection: Selection): number | undefined {
  return selection.kind === 'mark' && selection.mark.kind === 'graceNote'
    ? selection.mark.graceIndex
    : undefined;
}

/** Returns the selected note of a chord, the notes of a selected grace note, or all notes of the event. */
export function getSelectedNotes(score: Score, selection: Selection): readonly Note[] {
  const event =
    selection.kind === 'range' ? undefined : findEventAt(score.measures, selection.address)?.event;
  if (!event) return [];
  const graceIndex = getSelectedGraceIndex(selection);
  if (graceIndex !== undefined) return listGraceNotes(event)[graceIndex].notes;
  const noteIndex = getSelectedNoteIndex(selection);
  return noteIndex === undefined ? event.notes : [event.notes[noteIndex]];
}

/** Returns the event at the selection's address and, right after entry, the pieces that it was split into. */
export function getSelectedPieces(score: Score, selection: Selection): LocatedEvent[] {
  const pieces: LocatedEvent[] = [];
  let piece = findEventAt(score.measures, selection.address);
  if (selection.kind !== 'entry') return piece ? [piece] : [];
  while (piece && comparePositions(piece.address, selection.caret) < 0) {
    pieces.push(piece);
    piece = findNextEvent(score.measures, piece.address, () => true, selection.caret.measureIndex);
  }
  return pieces;
}

export function updateRangeEvents(
  draft: ScoreDraft,
  range: RangeSelection,
  update: (event: ScoreEvent, measure: Measure, staff: StaffAddress) => ScoreEvent,
): void {
  visitRange(draft.measures, range, (measureIndex, address, span) => {
    const measure = draft.measures[measureIndex];
    draft.updateStaff(measureIndex, address, (staff) =>
      mapStaffEvents(staff, (event) =>
        isInSpan(event.offset, span) ? update(event, measure, address) : event,
      ),
    );
  });
}

/** Updates the selected events that have notes. Refuses a single selection that is not on a note. */
export function updateSelectedNotes(
  draft: ScoreDraft,
  selection: Selection,
  update: (event: ScoreEvent) => ScoreEvent,
): void {
  if (selection.kind === 'range') {
    updateRangeEvents(draft, selection, (event) => (hasNotes(event) ? update(event) : event));
  } else {
    draft.updateEvent(requireSelectedNote(draft.original, selection).address, update);
  }
}

function getPaddedEnd(score: Score, address: EventAddress): ScorePosition {
  const end = getEndPosition(score.measures, getPaddedEventAt(score.measures, address));
  return comparePositions(end, address) > 0 ? end : getMeasureEnd(score, address.measureIndex);
}

/**
 * Returns the range from the note or rest at one address through the one at the other, in either
 * order, with the staves between them.
 */
export function createRange(score: Score, anchor: EventAddress, focus: EventAddress): RangeSelection {
  const allStaves = listStaves(score);
  const staffIndexes = [findStaffIndex(allStaves, anchor), findStaffIndex(allStaves, focus)];
  const staves = allStaves.slice(Math.min(...staffIndexes), Math.max(...staffIndexes) + 1);
  const [start] = [anchor, focus]
    .map((address) => findEventAt(score.measures, address)?.address ?? address)
    .sort(comparePositions);
  const [, end] = [anchor, focus].map((address) => getPaddedEnd(score, address)).sort(comparePositions);
  return { kind: 'range', address: moveAddress({ ...anchor, ...staves[0] }, start), end, staves };
}

/** Returns `selection` if it is a range, and otherwise the range of its note or rest. */
export function convertToRange(score: Score, selection: Selection): RangeSelection {
  if (selection.kind === 'range') return selection;
  const lastAddress = getSelectedPieces(score, selection).at(-1)?.address ?? selection.address;
  return createRange(score, selection.address, lastAddress);
}
