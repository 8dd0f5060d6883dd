import { convertToNumber } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import type { Measure } from '@/src/score/types';

import { findFloorIndex, TIME_EPSILON } from '../numbers';
import { SPACING } from '../style';
import { BARLINE_TIME } from './rods';
import { getDurationSpace, solveStretch } from './springs';
import type { MeasureLayout, PartLayout, Rod } from './types';

type MeasureSpacing = Pick<MeasureLayout, 'columnTimes' | 'idealWidths' | 'minimumWidths'>;

/** Returns the length of the shortest event that starts at each time that needs a column. */
function collectOnsets(parts: readonly PartLayout[], measureLength: number): Map<number, number> {
  const shortestLengths = new Map([[0, Infinity]]);
  const addOnset = (time: number, length: number) => {
    const shortest = shortestLengths.get(time);
    if (time < measureLength && (shortest === undefined || length < shortest))
      shortestLengths.set(time, length);
  };
  for (const { columns, symbols } of parts) {
    for (const staffColumns of columns) {
      for (const { time, chords } of staffColumns) {
        let length = Infinity;
        for (let index = 0; index < chords.length; index++) length = Math.min(length, chords[index].length);
        addOnset(time, length);
      }
    }
    for (const { time } of symbols) addOnset(time, Infinity);
  }
  return shortestLengths;
}

/** Gives each interval its share of the space of the shortest event that sounds through it. */
function computeIdealWidths(columnTimes: readonly number[], shortestLengths: Map<number, number>): number[] {
  const measureLength = columnTimes[columnTimes.length - 1];
  const idealWidths = [0];
  let shortest = measureLength;
  let shortestEndTime = 0;
  for (let index = 0; index + 1 < columnTimes.length; index++) {
    const time = columnTimes[index];
    const interval = columnTimes[index + 1] - time;
    const starting = Math.min(shortestLengths.get(time) ?? Infinity, measureLength - time);
    if (starting <= shortest || shortestEndTime < time + TIME_EPSILON) {
      shortest = starting;
      shortestEndTime = time + starting;
    }
    const length = Math.max(shortest, interval);
    idealWidths.push((getDurationSpace(length) * interval) / length);
  }
  return idealWidths;
}

/** Raises the minimum of the springs from `startIndex` up to `endIndex` until they total `length`. */
function enforceSpan(
  spacing: MeasureSpacing,
  minimumWidths: number[],
  startIndex: number,
  endIndex: number,
  length: number,
): void {
  let total = 0;
  for (let index = startIndex; index < endIndex; index++) total += minimumWidths[index];
  if (total >= length) return;
  const span = {
    idealWidths: spacing.idealWidths.slice(startIndex, endIndex),
    minimumWidths: minimumWidths.slice(startIndex, endIndex),
  };
  const stretch = solveStretch(span, length);
  for (let index = startIndex; index < endIndex; index++) {
    minimumWidths[index] = Math.max(minimumWidths[index], spacing.idealWidths[index] * stretch);
  }
}

/** Aligns the columns of all `parts` and returns the springs between them. */
export function spaceMeasure(measure: Measure, parts: readonly PartLayout[]): MeasureSpacing {
  const measureLength = convertToNumber(getMeasureLength(measure));
  const shortestLengths = collectOnsets(parts, measureLength);
  const columnTimes = [...shortestLengths.keys(), measureLength].sort((left, right) => left - right);
  const idealWidths = computeIdealWidths(columnTimes, shortestLengths);
  const minimumWidths: number[] = idealWidths.map((_, index) => (index === 0 ? SPACING.barlineToNote : 0));
  const spacing = { columnTimes, idealWidths, minimumWidths };
  const spanningRods: [startIndex: number, endIndex: number, rod: Rod][] = [];
  for (const { rods } of parts) {
    for (const rod of rods) {
      const startIndex = rod.startTime === BARLINE_TIME ? 0 : findFloorIndex(columnTimes, rod.startTime) + 1;
      if (columnTimes[startIndex] === rod.endTime)
        minimumWidths[startIndex] = Math.max(minimumWidths[startIndex], rod.length);
      else spanningRods.push([startIndex, findFloorIndex(columnTimes, rod.endTime) + 1, rod]);
    }
  }
  for (const [startIndex, endIndex, rod] of spanningRods)
    enforceSpan(spacing, minimumWidths, startIndex, endIndex, rod.length);
  enforceSpan(spacing, minimumWidths, 0, idealWidths.length, getMinimumMeasureWidth(measure));
  return spacing;
}

export function getMinimumMeasureWidth(measure: Measure): number {
  return measure.irregularLength ? SPACING.minimumMeasure / 2 : SPACING.minimumMeasure;
}
