import { LENGTH_EPSILON } from '../numbers';
import { getOutermostY, type Side } from '../side';
import { VERTICAL } from '../style';
import type { Figure, MarkAddress, ShapeKind } from '../types';
import type { StaffCanvas } from './staffCanvas';

export interface PendingMark {
  readonly kind: ShapeKind;
  readonly figure: Figure;
  readonly x: number;
  readonly mark: MarkAddress;
}

function drawChain(
  canvas: StaffCanvas,
  side: Side,
  chain: readonly PendingMark[],
  staffDistance: number,
): void {
  let y = -side * Infinity;
  for (const { figure, x } of chain)
    y = getOutermostY(side, y, canvas.getStackedY(side, figure, x, VERTICAL.clearance, staffDistance));
  for (const { kind, figure, x, mark } of chain) canvas.add(kind, figure, x, y, undefined, undefined, mark);
}

/**
 * Draws `marks` against the skyline on `side`. Neighbours less than `chainGap` apart share a baseline,
 * and a mark that would overlap its neighbour moves to a row further out.
 */
export function drawAlignedMarks(
  canvas: StaffCanvas,
  side: Side,
  marks: readonly PendingMark[],
  chainGap: number,
  staffDistance: number = VERTICAL.markDistance,
): void {
  if (marks.length === 0) return;
  const deferred: PendingMark[] = [];
  let chain: PendingMark[] = [];
  let chainRight = -Infinity;
  for (const mark of [...marks].sort(
    (left, right) => left.x + left.figure.left - right.x - right.figure.left,
  )) {
    const gap = mark.x + mark.figure.left - chainRight;
    if (gap < -LENGTH_EPSILON) {
      deferred.push(mark);
      continue;
    }
    if (gap > chainGap) {
      drawChain(canvas, side, chain, staffDistance);
      chain = [];
    }
    chain.push(mark);
    chainRight = mark.x + mark.figure.right;
  }
  drawChain(canvas, side, chain, staffDistance);
  drawAlignedMarks(canvas, side, deferred, chainGap, staffDistance);
}
