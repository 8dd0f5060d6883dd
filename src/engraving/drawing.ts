import { createCoordinateFormatter } from './numbers';
import type { Bounds, Drawing, EngravedSystem, Figure, PlacedFigure, Shape, TextRun, Tile } from './types';

const formatMoveX = createCoordinateFormatter('M');
const formatMoveY = createCoordinateFormatter(' ');

/** Receives a figure that has an outline or system text, at its final position. */
export type LeafVisitor = (figure: Figure, x: number, y: number) => void;

export function visitLeaves(figure: Figure, x: number, y: number, visit: LeafVisitor): void {
  const { pieces } = figure;
  if (!pieces) {
    if (figure.outline !== '' || figure.systemText) visit(figure, x, y);
    return;
  }
  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index];
    visitLeaves(piece.figure, x + piece.x, y + piece.y, visit);
  }
}

/** Appends the path data of `figure` to `fragments`. Joining shared strings once spares a string a figure. */
export function appendSubpath(fragments: string[], figure: Figure, x: number, y: number): void {
  fragments.push(formatMoveX(x), formatMoveY(y), figure.outline);
}

export function createTextRun(
  { systemText, left, right }: Figure,
  x: number,
  y: number,
): TextRun | undefined {
  return (
    systemText && {
      text: systemText.text,
      ...systemText.style,
      centerX: x + (left + right) / 2,
      baselineY: y,
    }
  );
}

/** Merges `shapes` into one path for each colour. */
export function drawShapes(shapes: readonly Shape[]): Drawing {
  const inkFragments: string[] = [];
  const warningFragments: string[] = [];
  const textRuns: TextRun[] = [];
  let fragments = inkFragments;
  const drawLeaf: LeafVisitor = (figure, x, y) => {
    const textRun = figure.systemText && createTextRun(figure, x, y);
    if (textRun) textRuns.push(textRun);
    else appendSubpath(fragments, figure, x, y);
  };
  for (let index = 0; index < shapes.length; index++) {
    const { figure, x, y, isWarning } = shapes[index];
    fragments = isWarning ? warningFragments : inkFragments;
    if (figure.outline === '') visitLeaves(figure, x, y, drawLeaf);
    else appendSubpath(fragments, figure, x, y);
  }
  return { inkPath: inkFragments.join(''), warningPath: warningFragments.join(''), textRuns };
}

export function getShapeBounds({ figure, x, y }: PlacedFigure): Bounds {
  return { left: x + figure.left, top: y + figure.top, right: x + figure.right, bottom: y + figure.bottom };
}

/** Italic letters and curves can overhang their bounds by this much. */
const OVERHANG_SPACES = 0.5;

export function findShapesIn(shapes: readonly Shape[], { left, top, right, bottom }: Bounds): Shape[] {
  return shapes.filter(
    ({ figure, x, y }) =>
      x + figure.right > left - OVERHANG_SPACES &&
      x + figure.left < right + OVERHANG_SPACES &&
      y + figure.bottom > top - OVERHANG_SPACES &&
      y + figure.top < bottom + OVERHANG_SPACES,
  );
}

/**
 * Cuts `system` into equal tiles of at most `maxWidth` by `maxHeight`, row by row. A tile's paths keep
 * the system's coordinates, so its view box is `x y width height`.
 */
export function splitIntoTiles(system: EngravedSystem, maxWidth: number, maxHeight: number): Tile[] {
  const columnCount = Math.ceil(system.width / maxWidth);
  const rowCount = Math.ceil(system.height / maxHeight);
  const width = system.width / columnCount;
  const height = system.height / rowCount;
  const tileCount = columnCount * rowCount;
  return Array.from({ length: tileCount }, (_, index) => {
    const x = (index % columnCount) * width;
    const y = Math.floor(index / columnCount) * height;
    const { inkPath, warningPath, textRuns } =
      tileCount === 1
        ? system
        : drawShapes(findShapesIn(system.shapes, { left: x, top: y, right: x + width, bottom: y + height }));
    return { x, y, width, height, inkPath, warningPath, textRuns };
  });
}
