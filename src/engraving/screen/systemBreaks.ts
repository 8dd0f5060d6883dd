import type { Measure } from '@/src/score/types';

import { estimateMeasureWidth } from '../measure/widthEstimate';
import { findFloorIndex } from '../numbers';
import { countEqualLeadingMeasures, type ScoreSource } from '../scoreSource';
import { layOutInnerBoundary, layOutSystemEnd, layOutSystemStart } from '../system/boundary';
import { getLeftMargin, type LeftMargins } from '../system/leftMargin';

/** The first measure index of each system of `measures`, ascending. */
export interface SystemBreaks {
  readonly measures: readonly Measure[];
  readonly startIndexes: readonly number[];
}

function countEqualTrailingMeasures(left: readonly Measure[], right: readonly Measure[]): number {
  const maxCount = Math.min(left.length, right.length);
  let count = 0;
  while (count < maxCount && left[left.length - 1 - count] === right[right.length - 1 - count]) count++;
  return count;
}

/** Fills systems of one width and one set of parts from estimated measure widths. */
export class SystemBreaker {
  private readonly measureWidths = new WeakMap<Measure, number>();

  constructor(
    private readonly width: number,
    private readonly margins: LeftMargins,
  ) {}

  /** Breaks `source` into systems, redoing only those of `previous` that its changes can move. */
  findBreaks(source: ScoreSource, previous: SystemBreaks | undefined): SystemBreaks {
    const { measures } = source;
    const { measures: oldMeasures = [], startIndexes: oldStarts = [0] } = previous ?? {};
    const shift = measures.length - oldMeasures.length;
    const firstKeptIndex = measures.length - countEqualTrailingMeasures(oldMeasures, measures);
    // Where a system ends depends on the measure that no longer fits, and on the signatures after that one.
    const firstSystemIndex = findFloorIndex(oldStarts, countEqualLeadingMeasures(oldMeasures, measures) - 2);
    const startIndexes = oldStarts.slice(0, firstSystemIndex);
    for (
      let start = oldStarts[firstSystemIndex];
      start < measures.length;
      start = this.findNextStart(source, start)
    ) {
      const oldSystemIndex = findFloorIndex(oldStarts, start - shift);
      if (start > firstKeptIndex && oldStarts[oldSystemIndex] === start - shift) {
        const keptStarts = oldStarts.slice(oldSystemIndex);
        return {
          measures,
          startIndexes: startIndexes.concat(
            shift === 0 ? keptStarts : keptStarts.map((index) => index + shift),
          ),
        };
      }
      startIndexes.push(start);
    }
    return { measures, startIndexes };
  }

  private getMeasureWidth(source: ScoreSource, measureIndex: number): number {
    const measure = source.measures[measureIndex];
    let width = this.measureWidths.get(measure);
    if (width === undefined)
      this.measureWidths.set(measure, (width = estimateMeasureWidth(measure, source.parts)));
    return width;
  }

  private findNextStart(source: ScoreSource, start: number): number {
    const { measures } = source;
    let usedWidth =
      getLeftMargin(this.margins, start).width +
      layOutSystemStart(source, start).width +
      this.getMeasureWidth(source, start);
    let next = start + 1;
    while (next < measures.length && !measures[next - 1].hasSystemBreak) {
      usedWidth += layOutInnerBoundary(source, next).width + this.getMeasureWidth(source, next);
      if (usedWidth > this.width || usedWidth + layOutSystemEnd(source, next).width > this.width) break;
      next++;
    }
    return next;
  }
}
