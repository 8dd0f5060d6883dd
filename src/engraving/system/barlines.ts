import { getGlyph } from '../figures/glyphs';
import { createDashedLine, createRectangle } from '../figures/strokes';
import type { RowRange } from '../staffRows';
import { STAFF, THICKNESS } from '../style';
import type { StaffBox } from '../types';
import { createShape, type MovableShape } from './staffCanvas';
import type { SystemFrame } from './types';

function drawRepeatDots(x: number, { top, bottom, isTab }: StaffBox): MovableShape[] {
  const distance = isTab ? STAFF.tabLineSpacing : 0.5;
  return [-distance, distance].map((offset) =>
    createShape('barline', getGlyph('repeatDot'), x, (top + bottom) / 2 + offset),
  );
}

export function drawBarlines(
  frame: SystemFrame,
  ranges: readonly RowRange[],
  staves: readonly StaffBox[],
): MovableShape[] {
  const shapes: MovableShape[] = [];
  for (const { firstRow, lastRow } of ranges) {
    const top = staves[firstRow].top - THICKNESS.staffLine / 2;
    const height = staves[lastRow].bottom + THICKNESS.staffLine / 2 - top;
    const thinLine = createRectangle(THICKNESS.thinBarline, height);
    for (const { boundary, x: boundaryX } of frame.boundaries) {
      for (const { stroke, x } of boundary.strokes) {
        if (stroke === 'dots') {
          shapes.push(
            ...staves.slice(firstRow, lastRow + 1).flatMap((staff) => drawRepeatDots(boundaryX + x, staff)),
          );
          continue;
        }
        let figure = thinLine;
        if (stroke === 'thick') figure = createRectangle(THICKNESS.thickBarline, height);
        if (stroke === 'dashed') figure = createDashedLine(height, 'y', THICKNESS.thinBarline);
        shapes.push(createShape('barline', figure, boundaryX + x, top));
      }
    }
  }
  return shapes;
}
