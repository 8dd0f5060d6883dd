import type { EventAddress } from '@/src/score/types';

import { getOutermostY, UP, type Side } from '../side';
import type { Figure, MarkAddress, Point, ShapeKind } from '../types';
import { createShape, type MovableShape } from './shape';

const BINS_PER_SPACE = 2;
/** The edge of a skyline where nothing is drawn. */
const NO_CONTENT = Infinity;

/** The shapes of one staff of a system, and their skyline: the highest and lowest y at each x. */
export class StaffCanvas {
  readonly shapes: MovableShape[] = [];
  private readonly tops: number[];
  private readonly bottoms: number[];
  private readonly lastBin: number;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.lastBin = Math.ceil(width * BINS_PER_SPACE);
    this.tops = new Array<number>(this.lastBin + 1).fill(NO_CONTENT);
    this.bottoms = new Array<number>(this.lastBin + 1).fill(-NO_CONTENT);
  }

  /** Adds a shape and reserves its bounds. */
  add(
    kind: ShapeKind,
    figure: Figure,
    x: number,
    y: number,
    event?: EventAddress,
    noteIndex?: number,
    mark?: MarkAddress,
  ): MovableShape {
    const shape = createShape(kind, figure, x, y, event, noteIndex, mark);
    this.shapes.push(shape);
    this.reserve(x + figure.left, x + figure.right, y + figure.top, y + figure.bottom);
    return shape;
  }

  reserve(left: number, right: number, top: number, bottom: number): void {
    const { tops, bottoms, lastBin } = this;
    const endBin = right * BINS_PER_SPACE < lastBin ? (right * BINS_PER_SPACE) | 0 : lastBin;
    for (let bin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0; bin <= endBin; bin++) {
      if (top < tops[bin]) tops[bin] = top;
      if (bottom > bottoms[bin]) bottoms[bin] = bottom;
    }
  }

  /** Extends the skyline on `side` to `y`. */
  reserveEdge(side: Side, left: number, right: number, y: number): void {
    if (side === UP) this.reserve(left, right, y, -NO_CONTENT);
    else this.reserve(left, right, NO_CONTENT, y);
  }

  /** Extends the skyline on `side` to the straight line from `start` to `end`. */
  reserveSlope(side: Side, start: Point, end: Point): void {
    const stepCount = Math.max(1, Math.ceil(Math.abs(end.y - start.y) * BINS_PER_SPACE * 2));
    const stepX = (end.x - start.x) / stepCount;
    const stepY = (end.y - start.y) / stepCount;
    for (let step = 0; step < stepCount; step++) {
      const x = start.x + step * stepX;
      const y = start.y + step * stepY;
      this.reserveEdge(side, x, x + stepX, getOutermostY(side, y, y + stepY));
    }
  }

  /** Returns the outermost y of the content from `left` to `right`, or infinity on the other side. */
  getContentEdge(side: Side, left: number, right: number): number {
    const edges = side === UP ? this.tops : this.bottoms;
    const endBin = right * BINS_PER_SPACE < this.lastBin ? (right * BINS_PER_SPACE) | 0 : this.lastBin;
    let distance = -NO_CONTENT;
    for (let bin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0; bin <= endBin; bin++) {
      if (side * edges[bin] > distance) distance = side * edges[bin];
    }
    return side * distance;
  }

  /** Returns the nearest y on `side` that is `clearance` from the content and `staffDistance` from the staff. */
  getFreeY(side: Side, left: number, right: number, clearance: number, staffDistance: number): number {
    const staffY = side === UP ? -staffDistance : this.height + staffDistance;
    return getOutermostY(side, this.getContentEdge(side, left, right) + side * clearance, staffY);
  }

  /** Returns the y of the origin at which `figure` at `x` just clears everything on `side`. */
  getStackedY(side: Side, figure: Figure, x: number, clearance: number, staffDistance: number): number {
    const freeY = this.getFreeY(side, x + figure.left, x + figure.right, clearance, staffDistance);
    return freeY - (side === UP ? figure.bottom : figure.top);
  }

  /** Returns `x`, moved so that `figure` lies inside the system. */
  fitX(figure: Figure, x: number): number {
    return Math.max(-figure.left, Math.min(x, this.width - figure.right));
  }

  /** Returns the least distance between this top line and that of `lower` that leaves `clearance`. */
  getDistanceTo(lower: StaffCanvas, clearance: number): number {
    const { bottoms, height, lastBin } = this;
    const { tops } = lower;
    let distance = height;
    for (let bin = 0; bin <= lastBin; bin++) {
      const depth = (bottoms[bin] > height ? bottoms[bin] : height) - (tops[bin] < 0 ? tops[bin] : 0);
      if (depth > distance) distance = depth;
    }
    return distance + clearance;
  }
}
