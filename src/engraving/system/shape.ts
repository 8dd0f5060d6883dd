import type { EventAddress } from '@/src/score/types';

import type { Figure, MarkAddress, Shape, ShapeKind } from '../types';

/** A shape whose y is measured from its staff until the system is assembled. */
export type MovableShape = Omit<Shape, 'x' | 'y' | 'isWarning'> & {
  x: number;
  y: number;
  isWarning: boolean;
};

export function createShape(
  kind: ShapeKind,
  figure: Figure,
  x: number,
  y: number,
  event?: EventAddress,
  noteIndex?: number,
  mark?: MarkAddress,
): MovableShape {
  return { kind, figure, x, y, event, noteIndex, mark, isWarning: false };
}
