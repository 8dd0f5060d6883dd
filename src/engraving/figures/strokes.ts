// Every outline winds counterclockwise, as the fonts do. Otherwise overlaps in a merged path become holes.
import { formatCoordinate } from '../numbers';
import { LINE, THICKNESS } from '../style';
import type { Figure } from '../types';
import { composeFigure } from './compose';

function buildRectangle(width: number, height: number): Figure {
  const heightText = formatCoordinate(height);
  const outline = 'v' + heightText + 'h' + formatCoordinate(width) + 'v-' + heightText + 'z';
  return { left: 0, top: 0, right: width, bottom: height, outline, isGlyph: false };
}

/** Stems, ledger lines and short barlines recur in few sizes. */
const MAX_SHARED_SIZE_HUNDREDTHS = 1000;
const sharedRectangles = new Map<number, Figure>();

/** Returns a rectangle with its origin at the top left corner. */
export function createRectangle(width: number, height: number): Figure {
  const widthHundredths = Math.round(width * 100);
  const heightHundredths = Math.round(height * 100);
  if (widthHundredths + heightHundredths >= MAX_SHARED_SIZE_HUNDREDTHS) return buildRectangle(width, height);
  const key = widthHundredths * MAX_SHARED_SIZE_HUNDREDTHS + heightHundredths;
  let figure = sharedRectangles.get(key);
  if (!figure)
    sharedRectangles.set(key, (figure = buildRectangle(widthHundredths / 100, heightHundredths / 100)));
  return figure;
}

/** Returns a parallelogram with upright ends and its origin at the top left corner. */
export function createSlopedBar(width: number, deltaY: number, thickness: number): Figure {
  const thicknessText = formatCoordinate(thickness);
  return {
    left: 0,
    top: Math.min(0, deltaY),
    right: width,
    bottom: Math.max(0, deltaY) + thickness,
    outline: `v${thicknessText}l${formatCoordinate(width)} ${formatCoordinate(deltaY)}v-${thicknessText}z`,
    isGlyph: false,
  };
}

/** Returns a horizontal or vertical dashed line that starts and ends with a dash. */
export function createDashedLine(length: number, axis: 'x' | 'y', thickness: number): Figure {
  const gapCount = Math.max(1, Math.round((length - LINE.dash) / (LINE.dash + LINE.dashGap)));
  const interval = Math.max(0, length - LINE.dash) / gapCount;
  const figure = axis === 'x' ? createRectangle(LINE.dash, thickness) : createRectangle(thickness, LINE.dash);
  const pieces = Array.from({ length: gapCount + 1 }, (_, index) =>
    axis === 'x' ? { x: index * interval, y: 0, figure } : { x: 0, y: index * interval, figure },
  );
  return composeFigure(pieces);
}

/** Returns the upright end of a bracket line. A negative `length` points up from the line. */
export function createHook(length: number): Figure {
  const figure = createRectangle(THICKNESS.line, Math.abs(length) + THICKNESS.line);
  return composeFigure([{ x: 0, y: Math.min(0, length), figure }]);
}

/** Returns `content` inside a rectangular frame. */
export function createEnclosure(content: Figure, padding: number): Figure {
  const thickness = THICKNESS.line;
  const left = content.left - padding;
  const top = content.top - padding;
  const width = content.right + padding - left;
  const height = content.bottom + padding - top;
  const horizontal = createRectangle(width, thickness);
  const vertical = createRectangle(thickness, height);
  return composeFigure([
    { x: 0, y: 0, figure: content },
    { x: left, y: top, figure: horizontal },
    { x: left, y: top + height - thickness, figure: horizontal },
    { x: left, y: top, figure: vertical },
    { x: left + width - thickness, y: top, figure: vertical },
  ]);
}
