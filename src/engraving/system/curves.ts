import { createCurve, type ArchSample } from '../figures/curve';
import { getOutermostY, type Side } from '../side';
import { CURVE } from '../style';
import type { MarkAddress, Point } from '../types';
import { createShape } from './shape';
import type { StaffCanvas } from './staffCanvas';
import type { SystemFrame } from './types';

const MIN_CURVE_WIDTH_SPACES = 0.6;
const BREAK_INSET_SPACES = 0.15;

export interface Arch {
  readonly start: Point;
  readonly end: Point;
  readonly side: Side;
  readonly height: number;
}

export function getArchWidth(start: Point, end: Point): number {
  return Math.max(MIN_CURVE_WIDTH_SPACES, end.x - start.x);
}

/** Returns where a curve that comes from the previous system and ends at `endX` starts. */
export function getIncomingX(frame: SystemFrame, endX: number): number {
  return Math.min(frame.measures[0].contentLeft - BREAK_INSET_SPACES, endX - CURVE.brokenLength);
}

/** Returns where a curve that goes on in the next system ends. */
export function getOutgoingX(frame: SystemFrame): number {
  return frame.lastMeasure.contentRight - BREAK_INSET_SPACES;
}

/** Draws a slur or tie, and extends the skyline on its outer side. */
export function drawArch(
  canvas: StaffCanvas,
  { start, end, side, height }: Arch,
  mark?: MarkAddress,
  samples?: ArchSample[],
): void {
  const figure = createCurve(getArchWidth(start, end), end.y - start.y, side * height, samples);
  canvas.shapes.push(createShape('curve', figure, start.x, start.y, undefined, undefined, mark));
  const points = figure.centerline ?? [];
  const baseY = start.y + (side * CURVE.middleThickness) / 2;
  for (let index = 1; index < points.length; index++) {
    const previous = points[index - 1];
    const point = points[index];
    canvas.reserveEdge(
      side,
      start.x + previous.x,
      start.x + point.x,
      baseY + getOutermostY(side, previous.y, point.y),
    );
  }
}
