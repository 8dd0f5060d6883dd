import { ZERO } from '@/src/score/fraction';
import { findTieTarget } from '@/src/score/ties';
import type { EventAddress, Note, Score } from '@/src/score/types';
import type { ScoreDraft } from './draft';
import { mapChordNotes } from './notes';
import { getSelectedEvents, getSelectedPieces } from './selectedEvents';
import { getMeasureEnd, isInRange, moveAddress, type RangeSelection, type Selection } from './selection';
import {
  crossBarline,
  findEqualNote,
  findEventAt,
  findEventEndingAt,
  getEndPosition,
  isFullyTied,
  type LocatedEvent,
} from './traversal';

export interface LocatedNote {
  readonly address: EventAddress;
  readonly note: Note;
}

/** Returns the notes that continue `note` of the event `located` through ties. */
export function listTiedSuccessors(score: Score, located: LocatedEvent, note: Note): LocatedNote[] {
  const successors: LocatedNote[] = [];
  let link = { ...located, note };
  while (link.note.tieNext) {
    const target = findTieTarget(score.measures, link.address, link.event, link.note);
    if (!target) break;
    successors.push(target);
    link = target;
  }
  return successors;
}

function listTiedPredecessors(score: Score, located: LocatedEvent, note: Note): LocatedNote[] {
  const predecessors: LocatedNote[] = [];
  let previous = findEventEndingAt(score.measures, located.address);
  while (previous) {
    const previousNote = findEqualNote(previous.event.notes, note);
    if (!previousNote?.tieNext) break;
    predecessors.push({ address: previous.address, note: previousNote });
    previous = findEventEndingAt(score.measures, previous.address);
  }
  return predecessors;
}

/** Returns the other notes that ties join to `note`, before and after it. */
export function listTiedNotes(score: Score, located: LocatedEvent, note: Note): LocatedNote[] {
  return [...listTiedPredecessors(score, located, note), ...listTiedSuccessors(score, located, note)];
}

/** Returns the pieces of the selected event, and the following events that hold all of its notes through ties. */
export function listTiedPieces(score: Score, selection: Selection): LocatedEvent[] {
  const pieces = getSelectedPieces(score, selection);
  for (let last = pieces.at(-1); last && isFullyTied(last.event); last = pieces.at(-1)) {
    const nextPosition = crossBarline(score.measures, getEndPosition(score.measures, last));
    const next = findEventAt(score.measures, moveAddress(last.address, nextPosition));
    if (!next || next.event.notes.length !== last.event.notes.length) break;
    pieces.push(next);
  }
  return pieces;
}

/** Returns the notes before and after `range` that ties join to notes in it. */
export function listNotesTiedToRange(score: Score, range: RangeSelection): LocatedNote[] {
  const { address, end } = range;
  const edges = [
    { ...range, end: getMeasureEnd(score, address.measureIndex) },
    { ...range, address: moveAddress(address, { measureIndex: end.measureIndex, offset: ZERO }) },
  ];
  return edges
    .flatMap((edge) => getSelectedEvents(score, edge))
    .filter((located) => isInRange(located.address, range))
    .flatMap((located) => located.event.notes.flatMap((note) => listTiedNotes(score, located, note)))
    .filter((tied) => !isInRange(tied.address, range));
}

export function replaceNote(draft: ScoreDraft, { address, note }: LocatedNote, replacement: Note): void {
  draft.updateEvent(address, (event) =>
    mapChordNotes(event, (other) => (other === note ? replacement : other)),
  );
}
