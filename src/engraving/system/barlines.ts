import { getShapeBounds } from '../drawing';
import { getGlyph } from '../figures/glyphs';
import { createDashedLine, createRectangle } from '../figures/strokes';
import type { RowRange } from '../staffRows';
import { THICKNESS } from '../style';
import type { Bounds, Shape, StaffBox } from '../types';
import { createShape, type MovableShape } from './shape';
import type { SystemFrame } from './types';

const TEXT_CLEARANCE_SPACES = 0.25;

function drawRepeatDots(x: number, { top, bottom, lineCount }: StaffBox): MovableShape[] {
  // The dots stand in the spaces next to the middle line, or to the middle space.
  const lineSpacing = (bottom - top) / Math.max(1, lineCount - 1);
  const distance = lineCount % 2 === 0 ? lineSpacing : lineSpacing / 2;
  return [-distance, distance].map((offset) =>
    createShape('barline', getGlyph('repeatDot'), x, (top + bottom) / 2 + offset),
  );
}

/** Draws a thin barline from `top` to `bottom`, broken where it would strike through one of `texts`. */
function drawThinBarline(
  shapes: MovableShape[],
  x: number,
  top: number,
  bottom: number,
  texts: readonly Bounds[],
): void {
  let startY = top;
  const drawUntil = (endY: number) => {
    if (endY > startY)
      shapes.push(createShape('barline', createRectangle(THICKNESS.thinBarline, endY - startY), x, startY));
  };
  for (let index = 0; index < texts.length; index++) {
    const text = texts[index];
    if (x + THICKNESS.thinBarline < text.left || x > text.right) continue;
    drawUntil(text.top - TEXT_CLEARANCE_SPACES);
    startY = Math.max(startY, text.bottom + TEXT_CLEARANCE_SPACES);
  }
  drawUntil(bottom);
}

/** Returns the barlines of a system. `staffShapes` are what its staves hold, in the coordinates of `staves`. */
export function drawBarlines(
  frame: SystemFrame,
  ranges: readonly RowRange[],
  staves: readonly StaffBox[],
  staffShapes: readonly Shape[],
): MovableShape[] {
  const shapes: MovableShape[] = [];
  const allTexts = staffShapes
    .filter(({ kind }) => kind === 'direction' || kind === 'lyric')
    .map(getShapeBounds)
    .sort((upper, lower) => upper.top - lower.top);
  for (const { firstRow, lastRow } of ranges) {
    const top = staves[firstRow].top - THICKNESS.staffLine / 2;
    const bottom = staves[lastRow].bottom + THICKNESS.staffLine / 2;
    const texts = allTexts.filter((text) => text.top > top && text.bottom < bottom);
    for (const { boundary, x: boundaryX } of frame.boundaries) {
      for (const { stroke, x: strokeX } of boundary.strokes) {
        const x = boundaryX + strokeX;
        if (stroke === 'thin') drawThinBarline(shapes, x, top, bottom, texts);
        else if (stroke === 'thick')
          shapes.push(createShape('barline', createRectangle(THICKNESS.thickBarline, bottom - top), x, top));
        else if (stroke === 'dashed')
          shapes.push(
            createShape('barline', createDashedLine(bottom - top, 'y', THICKNESS.thinBarline), x, top),
          );
        else shapes.push(...staves.slice(firstRow, lastRow + 1).flatMap((staff) => drawRepeatDots(x, staff)));
      }
    }
  }
  return shapes;
}
