import { comparePositions } from '@/src/score/measure';
import { getPart } from '@/src/score/parts';
import type { EventAddress, Score, SpannerKind } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { findSpannerEndsAt } from '../marks';
import { createRange } from '../selectedEvents';
import { createCursor, getMeasureEnd, moveAddress, type Selection } from '../selection';
import { addSpanner, getOppositeEnd, moveSpannerEnd, removeSpanner, type SpannerEnd } from '../spannerEnds';
import { crossBarline, findNextEvent, findPreviousEvent, hasNotes } from '../traversal';
import { listPartStarts } from './directions';
import { selectPrevious } from './navigation';

export type LineKind = Exclude<SpannerKind, 'slur'>;

/** Lines of one group contradict each other, so a new one replaces any that starts at the same time. */
const EXCLUSIVE_KINDS: readonly (readonly SpannerKind[])[] = [
  ['crescendo', 'diminuendo'],
  ['8va', '8vb', '15ma', '15mb'],
];

/** A slur is extended over rests by at most this many measures. */
const MAX_SLUR_GAP_MEASURE_COUNT = 2;

function listLineAddresses(score: Score, selection: Selection, kind: LineKind): EventAddress[] {
  const starts = listPartStarts(selection);
  if (kind !== 'pedal') return starts;
  return starts.map((start) => ({ ...start, staffIndex: getPart(score, start.partId).staffCount - 1 }));
}

/** Returns the starts of the slurs and lines that begin during the note or rest at `address`. */
function findStartsAt(score: Score, address: EventAddress): SpannerEnd[] {
  return findSpannerEndsAt(score, address).filter(({ marker }) => marker.edge === 'start');
}

function findLineStarts(score: Score, address: EventAddress, kinds: readonly SpannerKind[]): SpannerEnd[] {
  return findStartsAt(score, address).filter(
    (start) => kinds.includes(start.marker.kind) && comparePositions(start.address, address) === 0,
  );
}

export function isLineActive(score: Score, selection: Selection, kind: LineKind): boolean {
  return listLineAddresses(score, selection, kind).every(
    (address) => findLineStarts(score, address, [kind]).length > 0,
  );
}

/** Draws a line over a range, or from the selected note to the end of its measure. Removes one that starts there. */
export function toggleLine(score: Score, selection: Selection, kind: LineKind): Edit {
  const isRemoved = isLineActive(score, selection, kind);
  const replacedKinds = EXCLUSIVE_KINDS.find((kinds) => kinds.includes(kind)) ?? [kind];
  const end =
    selection.kind === 'range' ? selection.end : getMeasureEnd(score, selection.address.measureIndex);
  return editScore(score, selection, (draft) => {
    for (const address of listLineAddresses(score, selection, kind)) {
      for (const start of findLineStarts(score, address, replacedKinds)) removeSpanner(draft, start);
      if (!isRemoved) addSpanner(draft, kind, address, moveAddress(address, end));
    }
  });
}

/** Returns the start of the selected slur or line, or else of the newest one that starts at the selection. */
export function findResizableSpanner(score: Score, selection: Selection): SpannerEnd | undefined {
  if (selection.kind === 'mark' && selection.mark.kind === 'spanner') {
    const { id } = selection.mark;
    const end = findSpannerEndsAt(score, selection.address).find(({ marker }) => marker.id === id);
    return end?.marker.edge === 'end' ? getOppositeEnd(score.measures, end) : end;
  }
  const [pedalAddress] = listLineAddresses(score, selection, 'pedal');
  return (
    findStartsAt(score, selection.address).at(-1) ?? findLineStarts(score, pedalAddress, ['pedal']).at(-1)
  );
}

function findNewSlurEnd(score: Score, end: EventAddress, direction: 1 | -1): EventAddress | undefined {
  const findNeighbor = direction > 0 ? findNextEvent : findPreviousEvent;
  const limitIndex = end.measureIndex + direction * MAX_SLUR_GAP_MEASURE_COUNT;
  return findNeighbor(score.measures, end, hasNotes, limitIndex)?.address;
}

function findNewLineEnd(score: Score, end: EventAddress, direction: 1 | -1): EventAddress | undefined {
  if (direction < 0) {
    const { address } = selectPrevious(score, createCursor(end)).selection;
    const isOnBarline = address.offset.numerator === 0 && address.measureIndex > 0;
    return isOnBarline ? moveAddress(end, getMeasureEnd(score, address.measureIndex - 1)) : address;
  }
  if (comparePositions(end, getMeasureEnd(score, score.measures.length - 1)) === 0) return undefined;
  const next = moveAddress(end, crossBarline(score.measures, end));
  return moveAddress(end, createRange(score, next, next).end);
}

/** Makes the slur or line that starts at the selection one note longer (1) or shorter (-1). */
export function resizeSpanner(score: Score, selection: Selection, direction: 1 | -1): Edit {
  const start = findResizableSpanner(score, selection);
  if (!start) throw new EditRefusal('Select the note where a slur or line starts');
  const end = getOppositeEnd(score.measures, start);
  const address =
    start.marker.kind === 'slur'
      ? findNewSlurEnd(score, end.address, direction)
      : findNewLineEnd(score, { ...end.address, voiceNumber: selection.address.voiceNumber }, direction);
  if (!address || comparePositions(crossBarline(score.measures, address), start.address) <= 0) {
    throw new EditRefusal(direction > 0 ? 'There is no later note to reach' : 'It cannot be any shorter');
  }
  const keptSelection = selection.kind === 'mark' ? { ...selection, address: start.address } : selection;
  return editScore(score, keptSelection, (draft) => moveSpannerEnd(draft, end, address));
}
