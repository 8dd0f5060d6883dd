/** Turns touches on the score into selections. Points are those of a `ScoreFrame`. */
import { locatePoint, type ScoreFrame } from '@/src/components/score-view/scoreFrame';
import { createRange } from '@/src/editing/selectedEvents';
import {
  createCursor,
  createMeasureRange,
  findStaffIndex,
  moveAddress,
  type RangeSelection,
  type Selection,
} from '@/src/editing/selection';
import { findEventAt, getPaddedEvents, snapAddress } from '@/src/editing/traversal';
import { hitTestEvent, hitTestMark } from '@/src/engraving/hitTest';
import type { Point } from '@/src/engraving/types';
import { compareFractions, ZERO } from '@/src/score/fraction';
import { comparePositions } from '@/src/score/measure';
import type { EventAddress, Score } from '@/src/score/types';

export function findAddressAt(frame: ScoreFrame, contentPoint: Point): EventAddress {
  const { system, point } = locatePoint(frame, contentPoint);
  return hitTestEvent(system, point).address;
}

function isOnSameStaff(left: EventAddress, right: EventAddress): boolean {
  return findStaffIndex([left], right) === 0;
}

/** A tap selects a mark, a note or a rest. A second tap on a chord, or a tap on a fret number, selects one note. */
export function getTapSelection(frame: ScoreFrame, contentPoint: Point, current: Selection): Selection {
  const { measures } = frame.layout.score;
  const { system, point } = locatePoint(frame, contentPoint);
  const markAddress = hitTestMark(system, point);
  if (markAddress) return { kind: 'mark', ...markAddress };

  const { voiceNumber } = current.address;
  const { address, noteIndex, string } = hitTestEvent(system, point, voiceNumber);
  const event = findEventAt(measures, address)?.event;
  const isSameStaff = isOnSameStaff(address, current.address);
  // Empty space belongs to every voice, so the chosen one stays.
  if (!event) return createCursor(isSameStaff ? snapAddress(measures, { ...address, voiceNumber }) : address);

  const isTappedAgain =
    current.kind === 'cursor' &&
    isSameStaff &&
    address.voiceNumber === voiceNumber &&
    comparePositions(address, current.address) === 0;
  const isNoteTapped = event.notes.length > 1 && (isTappedAgain || string !== undefined);
  return createCursor(
    address,
    isNoteTapped && !(isTappedAgain && current.noteIndex === noteIndex) ? noteIndex : undefined,
  );
}

/** Returns the whole measures from one address to the other, on the staves between them. */
export function createMeasureRangeBetween(
  score: Score,
  anchor: EventAddress,
  focus: EventAddress,
): RangeSelection {
  const { address, end, staves } = createRange(score, anchor, focus);
  return createMeasureRange(
    score,
    { firstMeasureIndex: address.measureIndex, lastMeasureIndex: end.measureIndex },
    staves,
  );
}

/** Returns the last note or rest of `range` on its bottom staff: the corner opposite `range.address`. */
export function getLastRangeAddress(
  { measures }: Score,
  { address, end, staves }: RangeSelection,
): EventAddress {
  const corner = moveAddress({ ...address, ...staves[staves.length - 1], voiceNumber: 1 }, end);
  const lastEvent = getPaddedEvents(measures, corner).findLast(
    (event) => compareFractions(event.offset, end.offset) < 0,
  );
  return { ...corner, offset: lastEvent?.offset ?? ZERO };
}
