import { getStretchedWidth } from '../measure/springs';
import type { MeasureLayout } from '../measure/types';
import type { ScoreSource } from '../scoreSource';
import { STRETCH } from '../style';
import { layOutInnerBoundary, layOutSystemEnd, layOutSystemStart } from '../system/boundary';
import { getLastMeasureIndex } from '../system/frame';
import { getLeftMargin, type LeftMargins } from '../system/leftMargin';

/** About this many systems before the end of the score or a manual break share their measures evenly. */
const BALANCED_SYSTEM_COUNT = 3;

interface Candidate {
  readonly layout: MeasureLayout;
  /** The width of the boundary before the measure, which the other two include. */
  readonly boundaryWidth: number;
  readonly naturalWidth: number;
  readonly tightWidth: number;
}

function createCandidate(source: ScoreSource, layout: MeasureLayout): Candidate {
  const boundaryWidth =
    layout.measureIndex === 0 ? 0 : layOutInnerBoundary(source, layout.measureIndex).width;
  return {
    layout,
    boundaryWidth,
    naturalWidth: boundaryWidth + getStretchedWidth(layout, 1),
    tightWidth: boundaryWidth + getStretchedWidth(layout, STRETCH.page),
  };
}

function sumNaturalWidths(candidates: readonly Candidate[]): number {
  return candidates.reduce((sum, candidate) => sum + candidate.naturalWidth, 0);
}

/** Breaks measures into the systems of a page width. */
export class BalancedBreaker {
  constructor(
    private readonly source: ScoreSource,
    private readonly margins: LeftMargins,
    private readonly width: number,
  ) {}

  /** Yields the measures of each system. It lays out only a few systems ahead, so the first comes cheaply. */
  *breakIntoSystems(
    layOutAt: (measureIndex: number) => MeasureLayout,
  ): Generator<MeasureLayout[], void, void> {
    const { measures } = this.source;
    const candidates: Candidate[] = [];
    let nextIndex = 0;
    const isFinal = () =>
      nextIndex === measures.length ||
      (candidates.length > 0 && measures[nextIndex - 1].hasSystemBreak === true);
    while (nextIndex < measures.length || candidates.length > 0) {
      while (!isFinal() && sumNaturalWidths(candidates) < this.width * BALANCED_SYSTEM_COUNT) {
        const layout = layOutAt(nextIndex);
        candidates.push(createCandidate(this.source, layout));
        nextIndex += layout.measureCount;
      }
      yield candidates.splice(0, this.chooseCount(candidates, isFinal())).map(({ layout }) => layout);
    }
  }

  /** Returns the width left for the measures of a system that starts with `first`. */
  private getCapacity(first: Candidate): number {
    const { measureIndex } = first.layout;
    return (
      this.width -
      getLeftMargin(this.margins, measureIndex).width -
      layOutSystemStart(this.source, measureIndex).width +
      first.boundaryWidth
    );
  }

  /** Returns how many of `candidates` fit into one system when set tightly. At least one does. */
  private countFitting(candidates: readonly Candidate[], capacity: number): number {
    let freeWidth = capacity;
    let count = 0;
    while (count < candidates.length && candidates[count].tightWidth <= freeWidth)
      freeWidth -= candidates[count++].tightWidth;
    while (
      count > 1 &&
      layOutSystemEnd(this.source, getLastMeasureIndex(candidates[count - 1].layout)).width > freeWidth
    ) {
      freeWidth += candidates[--count].tightWidth;
    }
    return Math.max(1, count);
  }

  private countSystems(candidates: readonly Candidate[]): number {
    let systemCount = 0;
    for (let start = 0; start < candidates.length; systemCount++)
      start += this.countFitting(candidates.slice(start), this.getCapacity(candidates[start]));
    return systemCount;
  }

  /** Returns how many of `candidates` make the next system. `isFinal` says that a break follows the last. */
  private chooseCount(candidates: readonly Candidate[], isFinal: boolean): number {
    const capacity = this.getCapacity(candidates[0]);
    const systemCount = isFinal ? this.countSystems(candidates) : Infinity;
    const targetWidth = isFinal ? sumNaturalWidths(candidates) / systemCount : capacity;
    let count = this.countFitting(candidates, capacity);
    let width = sumNaturalWidths(candidates.slice(0, count));
    while (count > 1 && width - candidates[count - 1].naturalWidth / 2 > targetWidth) {
      if (isFinal && this.countSystems(candidates.slice(count - 1)) >= systemCount) break;
      width -= candidates[--count].naturalWidth;
    }
    return count;
  }
}
