/** Where positions and ranges of the score lie in a `ScoreFrame`. */
import { getMeasureEnd } from '@/src/editing/selection';
import { findMeasureBox, findStaffBoxes, getPositionX } from '@/src/engraving/geometry';
import { clamp } from '@/src/engraving/numbers';
import type { Bounds, EngravedSystem } from '@/src/engraving/types';
import { ZERO } from '@/src/score/fraction';
import { comparePositions } from '@/src/score/measure';
import type { Score, ScorePosition, StaffAddress } from '@/src/score/types';

import { SIDE_MARGIN, type PlacedSystem, type Rect, type ScoreFrame } from './scoreFrame';

/** A highlight extends this far above and below its staves. */
const STAFF_PADDING_SPACES = 1.6;
/** A highlight starts this far before a notehead. */
const NOTE_PADDING_SPACES = 0.6;
/** Room for an accidental before the first note of a measure. */
const MEASURE_PADDING_SPACES = 2.2;
const NOTEHEAD_WIDTH_SPACES = 1.2;

/** The music from `start` up to `end`, on `staves` or on every staff. */
export interface ScoreSpan {
  readonly start: ScorePosition;
  readonly end: ScorePosition;
  readonly staves?: readonly StaffAddress[];
}

export function createMeasureSpan(score: Score, firstIndex: number, lastIndex: number): ScoreSpan {
  return { start: { measureIndex: firstIndex, offset: ZERO }, end: getMeasureEnd(score, lastIndex) };
}

/** Converts `bounds` from the staff spaces of a system to content points. */
export function convertToRect({ staffSpace }: ScoreFrame, placed: PlacedSystem, bounds: Bounds): Rect {
  return {
    x: SIDE_MARGIN + bounds.left * staffSpace,
    y: placed.top + bounds.top * staffSpace,
    width: (bounds.right - bounds.left) * staffSpace,
    height: (bounds.bottom - bounds.top) * staffSpace,
  };
}

/** Staves that the system does not show are ignored. */
export function getStavesExtent(system: EngravedSystem, staves?: readonly StaffAddress[]) {
  const matchingBoxes = staves?.flatMap((staff) => findStaffBoxes(system, staff)) ?? [];
  const boxes = matchingBoxes.length > 0 ? matchingBoxes : system.staves;
  return {
    top: boxes[0].top - STAFF_PADDING_SPACES,
    bottom: boxes[boxes.length - 1].bottom + STAFF_PADDING_SPACES,
  };
}

/** Returns the column of a note at `position`, which must be in `placed`. */
export function getColumnRect(
  frame: ScoreFrame,
  placed: PlacedSystem,
  position: ScorePosition,
  staves?: readonly StaffAddress[],
): Rect {
  const x = getPositionX(placed.system, position) ?? 0;
  const left = x - NOTE_PADDING_SPACES;
  const right = Math.min(placed.system.width, x + NOTEHEAD_WIDTH_SPACES + NOTE_PADDING_SPACES);
  return convertToRect(frame, placed, { left, right, ...getStavesExtent(placed.system, staves) });
}

/** Returns the x between the notes before `position` and those from it on, clamped to the system. */
function getBoundaryX(score: Score, system: EngravedSystem, position: ScorePosition): number {
  const measureIndex = clamp(position.measureIndex, system.firstMeasureIndex, system.lastMeasureIndex);
  const { left, right, columnXs } = findMeasureBox(system, measureIndex) ?? system.measures[0];
  // Leaving out the clef also keeps a range handle away from Android's back gesture at the edge.
  if (comparePositions(position, { measureIndex, offset: ZERO }) <= 0)
    return Math.max(left, columnXs[0] - MEASURE_PADDING_SPACES);
  if (comparePositions(position, getMeasureEnd(score, measureIndex)) >= 0) return right;
  return (getPositionX(system, position) ?? right) - NOTE_PADDING_SPACES;
}

export interface SpanRect extends Rect {
  readonly key: string;
  readonly hasStart: boolean;
  readonly hasEnd: boolean;
}

/** Returns a rectangle for each placed system that `span` crosses. */
export function getSpanRects(frame: ScoreFrame, { start, end, staves }: ScoreSpan): SpanRect[] {
  const { score } = frame.layout;
  return frame.systems
    .filter(
      ({ system }) =>
        system.lastMeasureIndex >= start.measureIndex && system.firstMeasureIndex <= end.measureIndex,
    )
    .map((placed) => {
      const { system, key } = placed;
      const bounds = {
        left: getBoundaryX(score, system, start),
        right: getBoundaryX(score, system, end),
        ...getStavesExtent(system, staves),
      };
      return {
        ...convertToRect(frame, placed, bounds),
        key,
        hasStart: start.measureIndex >= system.firstMeasureIndex,
        hasEnd: end.measureIndex <= system.lastMeasureIndex,
      };
    });
}
