import { compareFractions, ZERO } from '@/src/score/fraction';
import { comparePositions, getMeasureLength } from '@/src/score/measure';
import type { EventAddress, Score, ScorePosition, ScoreViewOptions, StaffAddress } from '@/src/score/types';
import { setField } from './fields';
import { areMarksEqual, listMarks } from './marks';
import {
  createCursor,
  findStaffIndex,
  getMeasureEnd,
  listStaves,
  moveAddress,
  type RangeSelection,
  type Selection,
} from './selection';
import { crossBarline, findEventAt, snapAddress } from './traversal';

function isInScore(score: Score, { measureIndex, offset }: ScorePosition, canBeOnBarline: boolean): boolean {
  if (measureIndex >= score.measures.length) return false;
  const order = compareFractions(offset, getMeasureLength(score.measures[measureIndex]));
  return order < 0 || (order === 0 && canBeOnBarline);
}

function getValidAddress(score: Score, staves: readonly StaffAddress[], address: EventAddress): EventAddress {
  const onStaff =
    findStaffIndex(staves, address) >= 0 ? address : { ...address, ...staves[0], voiceNumber: 1 };
  if (isInScore(score, address, false)) return onStaff;
  return moveAddress(onStaff, {
    measureIndex: Math.min(address.measureIndex, score.measures.length - 1),
    offset: ZERO,
  });
}

function getValidRange(
  score: Score,
  visibleStaves: readonly StaffAddress[],
  range: RangeSelection,
): Selection {
  const staves = visibleStaves.filter((staff) => findStaffIndex(range.staves, staff) >= 0);
  const address = getValidAddress(
    score,
    staves.length > 0 ? staves.slice(0, 1) : visibleStaves,
    range.address,
  );
  const lastIndex = Math.min(range.end.measureIndex, score.measures.length - 1);
  const end = isInScore(score, range.end, true) ? range.end : getMeasureEnd(score, lastIndex);
  if (staves.length === 0 || comparePositions(address, end) >= 0) return createCursor(address);
  const isUnchanged = address === range.address && end === range.end && staves.length === range.staves.length;
  return isUnchanged ? range : { kind: 'range', address, end, staves };
}

/** Returns `selection` if everything that it names exists and is in `view`, and otherwise the nearest one that does. */
export function getValidSelection(score: Score, view: ScoreViewOptions, selection: Selection): Selection {
  const staves = listStaves(score, view.partId);
  if (selection.kind === 'range') return getValidRange(score, staves, selection);
  const address = getValidAddress(score, staves, selection.address);
  if (address !== selection.address) return createCursor(snapAddress(score.measures, address));
  if (selection.kind === 'mark') {
    const isPresent = listMarks(score, address).some((mark) => areMarksEqual(mark, selection.mark));
    return isPresent ? selection : createCursor(address);
  }
  const located = findEventAt(score.measures, address);
  const hasNote = (selection.noteIndex ?? 0) < (located?.event.notes.length ?? 0);
  if (selection.kind === 'cursor') return hasNote ? selection : setField(selection, 'noteIndex', undefined);
  const isEntryIntact =
    located && comparePositions(located.address, address) === 0 && isInScore(score, selection.caret, true);
  if (!isEntryIntact) return createCursor(address);
  const entry = hasNote
    ? selection
    : setField(setField(selection, 'noteIndex', undefined), 'pendingLink', undefined);
  const caret = crossBarline(score.measures, entry.caret);
  return caret.measureIndex === entry.caret.measureIndex ? entry : { ...entry, caret };
}
