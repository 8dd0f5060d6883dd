import type { MeasureLayout } from '../measure/types';
import { LENGTH_EPSILON } from '../numbers';
import type { Medium, ScoreSource } from '../scoreSource';
import { VERTICAL } from '../style';
import type { StaffBox, SystemGeometry } from '../types';
import { drawBarlines } from './barlines';
import { engravePart, type EngravedPart } from './engravePart';
import { createFrame, getLastMeasureIndex } from './frame';
import { drawLeftMargin, getLeftMargin, type LeftMargins } from './leftMargin';
import type { MovableShape } from './shape';
import { SystemMarks } from './systemMarks';

export interface SystemOptions {
  readonly width: number;
  readonly margins: LeftMargins;
}

export interface MovableSystem extends SystemGeometry {
  readonly shapes: readonly MovableShape[];
}

/** Returns the box of every staff, with the top line of the first at y = 0. */
function stackParts(source: ScoreSource, parts: readonly EngravedPart[]): StaffBox[] {
  const { rows, brackets } = source.arrangement;
  const boxes: StaffBox[] = [];
  parts.forEach(({ staves, staffTops }, partIndex) => {
    let partTop = 0;
    if (partIndex > 0) {
      const upperStaves = parts[partIndex - 1].staves;
      const upper = upperStaves[upperStaves.length - 1];
      const row = boxes.length;
      const isInGroup = brackets.some(({ firstRow, lastRow }) => row > firstRow && row <= lastRow);
      const usualDistance = upper.height + VERTICAL.staffGap + (isInGroup ? 0 : VERTICAL.groupGap);
      partTop =
        boxes[row - 1].top + Math.max(usualDistance, upper.getDistanceTo(staves[0], VERTICAL.staffClearance));
    }
    for (const top of staffTops) {
      const { part, staffIndex, isTab, lineCount, height } = rows[boxes.length];
      boxes.push({
        partId: part.id,
        staffIndex,
        isTab,
        lineCount,
        top: partTop + top,
        bottom: partTop + top + height,
      });
    }
  });
  return boxes;
}

/** Moves the shapes of every staff to its box, and returns them all. */
function collectStaffShapes(parts: readonly EngravedPart[], boxes: readonly StaffBox[]): MovableShape[] {
  const shapesByRow = parts.flatMap((part) => part.staves).map((canvas) => canvas.shapes);
  shapesByRow.forEach((shapes, rowIndex) => {
    const { top } = boxes[rowIndex];
    for (let index = 0; index < shapes.length; index++) shapes[index].y += top;
  });
  return ([] as MovableShape[]).concat(...shapesByRow);
}

/** Moves `shapes` down so that the system starts at y = 0. Returns that distance and the height. */
function moveIntoBounds(
  shapes: readonly MovableShape[],
  stavesHeight: number,
  medium: Medium,
): { offset: number; height: number } {
  // Pages set the gaps between systems themselves.
  const padding = medium === 'screen' ? VERTICAL.screenPadding : 0;
  let top = medium === 'screen' ? padding - VERTICAL.screenMargin : 0;
  let bottom = stavesHeight - top;
  for (let index = 0; index < shapes.length; index++) {
    const { y, figure } = shapes[index];
    if (y + figure.top < top) top = y + figure.top;
    if (y + figure.bottom > bottom) bottom = y + figure.bottom;
  }
  const offset = padding - top;
  for (let index = 0; index < shapes.length; index++) shapes[index].y += offset;
  return { offset, height: bottom + offset + padding };
}

/** Engraves `layouts` as one system. */
export function engraveSystem(
  source: ScoreSource,
  layouts: readonly MeasureLayout[],
  options: SystemOptions,
): MovableSystem {
  const firstMeasureIndex = layouts[0].measureIndex;
  const margin = getLeftMargin(options.margins, firstMeasureIndex);
  const frame = createFrame(source, layouts, margin.width, options.width);
  const parts = source.parts.map((_, partIndex) => engravePart(source, frame, partIndex));
  new SystemMarks(source, frame, parts[0].staves[0]).draw();

  const staves = stackParts(source, parts);
  const staffShapes = collectStaffShapes(parts, staves);
  const barlines = drawBarlines(frame, source.arrangement.barlineRanges, staves, staffShapes);
  const shapes = staffShapes.concat(barlines, drawLeftMargin(source, margin, staves));
  const { offset, height } = moveIntoBounds(shapes, staves[staves.length - 1].bottom, source.medium);
  const isOverfull = frame.staffRight > options.width + LENGTH_EPSILON;
  return {
    firstMeasureIndex,
    lastMeasureIndex: getLastMeasureIndex(frame.lastMeasure.layout),
    width: isOverfull ? frame.staffRight : options.width,
    height,
    isOverfull,
    staves: staves.map((staff) => ({ ...staff, top: staff.top + offset, bottom: staff.bottom + offset })),
    measures: frame.measures.map(({ measureIndex, left, right, columnTimes, columnXs }) => ({
      measureIndex,
      left,
      right,
      columnTimes,
      columnXs,
    })),
    shapes,
  };
}
