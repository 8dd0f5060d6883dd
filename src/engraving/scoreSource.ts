import { getMeasureNumber, getMetricOffset } from '@/src/score/measure';
import { getVisibleParts } from '@/src/score/parts';
import type { Measure, Part, Score, ScoreViewOptions } from '@/src/score/types';

import { advanceContext, EMPTY_CONTEXT } from './measure/context';
import { PartLayoutCache } from './measure/partCache';
import { spaceMeasure } from './measure/spacing';
import type { MeasureLayout, PartContext } from './measure/types';
import { arrangeStaves, type StaffArrangement } from './staffRows';

export type Medium = 'screen' | 'page';

/** Returns whether two parts look the same, whatever their mixer settings. */
function arePartsEngravedAlike(left: Part, right: Part): boolean {
  const mixer = { volume: 0, isMuted: false, isSolo: false };
  return left === right || JSON.stringify({ ...left, ...mixer }) === JSON.stringify({ ...right, ...mixer });
}

export function countEqualLeadingMeasures(left: readonly Measure[], right: readonly Measure[]): number {
  const maxCount = Math.min(left.length, right.length);
  let count = 0;
  while (count < maxCount && left[count] === right[count]) count++;
  return count;
}

/** One version of a score in one view. It lays out measures on demand and inherits its predecessor's work. */
export class ScoreSource {
  readonly measures: readonly Measure[];
  /** The predecessor's array while the parts look the same, so identity tells whether they changed. */
  readonly parts: readonly Part[];
  readonly arrangement: StaffArrangement;
  readonly medium: Medium;
  readonly isConcertPitch: boolean;
  readonly firstMeasureNumber: number;
  /** For each part. */
  private readonly partLayouts: readonly PartLayoutCache[];
  /** By measure index, then part. It grows as far as `getContexts` is asked. */
  private readonly contexts: (readonly PartContext[])[];

  /** `predecessor` must have the same `view`. */
  constructor(score: Score, view: ScoreViewOptions, medium: Medium, predecessor?: ScoreSource) {
    const parts = getVisibleParts(score, view);
    this.measures = score.measures;
    this.medium = medium;
    this.isConcertPitch = view.isConcertPitch;
    this.firstMeasureNumber = getMeasureNumber(score, 0);
    if (
      predecessor?.parts.length === parts.length &&
      parts.every((part, index) => arePartsEngravedAlike(part, predecessor.parts[index]))
    ) {
      this.parts = predecessor.parts;
      this.arrangement = predecessor.arrangement;
      this.partLayouts = predecessor.partLayouts;
      this.contexts = predecessor.contexts.slice(
        0,
        countEqualLeadingMeasures(predecessor.measures, score.measures) + 1,
      );
    } else {
      this.parts = parts;
      this.arrangement = arrangeStaves(parts);
      this.partLayouts = parts.map(() => new PartLayoutCache(medium === 'screen'));
      this.contexts = [parts.map(() => EMPTY_CONTEXT)];
    }
  }

  /** Returns what each part carries into the measure at `measureIndex`. */
  getContexts(measureIndex: number): readonly PartContext[] {
    const { contexts, measures, parts } = this;
    for (let index = contexts.length - 1; index < measureIndex; index++) {
      contexts.push(
        contexts[index].map((context, partIndex) =>
          advanceContext(context, measures[index], index, parts[partIndex].id),
        ),
      );
    }
    return contexts[measureIndex];
  }

  layOutMeasure(measureIndex: number): MeasureLayout {
    const measure = this.measures[measureIndex];
    const contexts = this.getContexts(measureIndex);
    const metricOffset = getMetricOffset(measure, this.measures[measureIndex - 1]);
    const parts = this.parts.map((part, partIndex) => {
      const input = {
        measure,
        part,
        context: contexts[partIndex],
        metricOffset,
        isConcertPitch: this.isConcertPitch,
      };
      return this.partLayouts[partIndex].getLayout(input);
    });
    const { columnTimes, idealWidths, minimumWidths } = spaceMeasure(measure, parts);
    return { measureIndex, measureCount: 1, parts, columnTimes, idealWidths, minimumWidths };
  }
}
