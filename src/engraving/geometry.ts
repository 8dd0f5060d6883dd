import { areFractionsEqual, convertToNumber } from '@/src/score/fraction';
import type { EventAddress, ScorePosition, StaffAddress } from '@/src/score/types';

import { drawShapes } from './drawing';
import { getTimeX } from './system/frame';
import type { Drawing, MarkAddress, MeasureBox, StaffBox, SystemGeometry } from './types';

export function findMeasureBox(system: SystemGeometry, measureIndex: number): MeasureBox | undefined {
  return system.measures.find((measure) => measure.measureIndex === measureIndex);
}

/** Returns the box of a staff, followed by that of its linked TAB staff if it has one. */
export function findStaffBoxes(system: SystemGeometry, { partId, staffIndex }: StaffAddress): StaffBox[] {
  return system.staves.filter((staff) => staff.partId === partId && staff.staffIndex === staffIndex);
}

/**
 * Returns the x of the left edge of a notehead at `position`, whether or not a note starts there.
 * Returns `undefined` when the measure is not in `system`.
 */
export function getPositionX(system: SystemGeometry, position: ScorePosition): number | undefined {
  const measure = findMeasureBox(system, position.measureIndex);
  return measure && getTimeX(measure, convertToNumber(position.offset));
}

function areAddressesEqual(left: EventAddress, right: EventAddress): boolean {
  return (
    left.measureIndex === right.measureIndex &&
    left.partId === right.partId &&
    left.staffIndex === right.staffIndex &&
    left.voiceNumber === right.voiceNumber &&
    areFractionsEqual(left.offset, right.offset)
  );
}

/** Draws the event or padding rest at `address` with its frets and lyrics, or only one of its notes. */
export function drawEvent(system: SystemGeometry, address: EventAddress, noteIndex?: number): Drawing {
  const shapes = system.shapes.filter(
    (shape) =>
      shape.event &&
      areAddressesEqual(shape.event, address) &&
      (noteIndex === undefined || shape.noteIndex === noteIndex),
  );
  return drawShapes(shapes);
}

function areMarksEqual(left: MarkAddress, right: MarkAddress): boolean {
  if (left.mark.kind === 'spanner') return right.mark.kind === 'spanner' && left.mark.id === right.mark.id;
  const isOnSameStaff =
    left.address.partId === right.address.partId && left.address.staffIndex === right.address.staffIndex;
  return (
    left.mark.kind === right.mark.kind &&
    left.address.measureIndex === right.address.measureIndex &&
    (left.mark.kind !== 'staffDirection' || isOnSameStaff) &&
    JSON.stringify(left.mark) === JSON.stringify(right.mark)
  );
}

/** Draws what `system` shows of a mark. The paths are empty if it shows nothing. */
export function drawMark(system: SystemGeometry, mark: MarkAddress): Drawing {
  return drawShapes(system.shapes.filter((shape) => shape.mark && areMarksEqual(shape.mark, mark)));
}
