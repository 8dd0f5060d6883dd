import { getStretchedWidth, solveStretch } from '../measure/springs';
import type { MeasureLayout, Springs } from '../measure/types';
import { findFloorIndex } from '../numbers';
import type { ScoreSource } from '../scoreSource';
import { STRETCH } from '../style';
import type { MeasureBox } from '../types';
import { layOutInnerBoundary, layOutSystemEnd, layOutSystemStart } from './boundary';
import type { PlacedMeasure, SystemFrame } from './types';

export function getLastMeasureIndex({ measureIndex, measureCount }: MeasureLayout): number {
  return measureIndex + measureCount - 1;
}

/** Returns the x of `time` in `measure`, between two columns if none is at `time`. */
export function getTimeX({ columnTimes, columnXs }: MeasureBox, time: number): number {
  const index = findFloorIndex(columnTimes, time);
  if (columnTimes[index] === time || index === columnTimes.length - 1) return columnXs[index];
  const progress = (time - columnTimes[index]) / (columnTimes[index + 1] - columnTimes[index]);
  return columnXs[index] + progress * (columnXs[index + 1] - columnXs[index]);
}

/** Springs that fill less than `minimumFill` of `availableWidth` are not justified. */
function chooseStretch(springs: Springs, availableWidth: number, minimumFill: number): number {
  const stretch = Math.max(STRETCH.minimum, solveStretch(springs, availableWidth));
  const isRagged = getStretchedWidth(springs, 1) < availableWidth * minimumFill;
  return isRagged ? Math.min(stretch, STRETCH.raggedSystem) : stretch;
}

/** Justifies `layouts` from `staffLeft` to `width`, or beyond it when they cannot be set that tight. */
export function createFrame(
  source: ScoreSource,
  layouts: readonly MeasureLayout[],
  staffLeft: number,
  width: number,
): SystemFrame {
  const lastMeasureIndex = getLastMeasureIndex(layouts[layouts.length - 1]);
  const boundaries = layouts.map(({ measureIndex }, index) =>
    index === 0 ? layOutSystemStart(source, measureIndex) : layOutInnerBoundary(source, measureIndex),
  );
  const closing = layOutSystemEnd(source, lastMeasureIndex);
  const springs = {
    idealWidths: layouts.flatMap((layout) => layout.idealWidths),
    minimumWidths: layouts.flatMap((layout) => layout.minimumWidths),
  };
  const availableWidth = boundaries.reduce(
    (rest, boundary) => rest - boundary.width,
    width - staffLeft - closing.width,
  );
  const isLastSystem = lastMeasureIndex === source.measures.length - 1;
  const stretch = chooseStretch(
    springs,
    availableWidth,
    isLastSystem ? STRETCH.lastSystemFill[source.medium] : 0,
  );
  let x = staffLeft;
  const measures = layouts.map((layout, index): PlacedMeasure => {
    const { measureIndex, columnTimes, idealWidths, minimumWidths } = layout;
    const opening = { boundary: boundaries[index], x };
    x += opening.boundary.width;
    const contentLeft = x;
    const columnXs = idealWidths.map(
      (idealWidth, column) => (x += Math.max(minimumWidths[column], idealWidth * stretch)),
    );
    return {
      measureIndex,
      left: opening.x + opening.boundary.barlineX,
      right: x + (boundaries[index + 1] ?? closing).barlineX,
      columnTimes,
      columnXs,
      measure: source.measures[measureIndex],
      layout,
      opening,
      contentLeft,
      contentRight: x,
      length: columnTimes[columnTimes.length - 1],
    };
  });
  return {
    staffLeft,
    staffRight: x + closing.width,
    measures,
    lastMeasure: measures[measures.length - 1],
    boundaries: [...measures.map((measure) => measure.opening), { boundary: closing, x }],
  };
}
