import { compareFractions, ZERO } from '@/src/score/fraction';
import { getMeasureLength, getMetricOffset, getStaff } from '@/src/score/measure';
import { isNavigationSign } from '@/src/score/navigationMarks';
import { findTieTarget } from '@/src/score/ties';
import type { Fraction, Measure, MeasureRange } from '@/src/score/types';
import type { ScoreDraft } from './draft';
import { listStaves } from './selection';
import { addSpanner } from './spannerEnds';
import { findEventAt } from './traversal';

/** Measures that are re-barred together. */
export interface Section extends MeasureRange {
  /** A pickup keeps its length. */
  readonly isPickup: boolean;
}

function isNotationContinued(left: Measure, right: Measure): boolean {
  return Object.entries(left.parts).every(([partId, { staves, transposition }]) => {
    const next = right.parts[partId];
    return (
      transposition?.chromatic === next.transposition?.chromatic &&
      staves.every((staff, index) => staff.keyOverrideFifths === next.staves[index].keyOverrideFifths)
    );
  });
}

/** Returns whether the barline between two measures carries something that must stay between the same notes. */
function isFixedBarline(left: Measure, right: Measure): boolean {
  return (
    left.repeatCount !== undefined ||
    left.barline !== undefined ||
    right.hasRepeatStart === true ||
    (left.navigationMarks ?? []).some((mark) => !isNavigationSign(mark)) ||
    (right.navigationMarks ?? []).some(isNavigationSign) ||
    left.voltaPasses?.join() !== right.voltaPasses?.join() ||
    left.key.fifths !== right.key.fifths ||
    left.key.mode !== right.key.mode ||
    !isNotationContinued(left, right)
  );
}

/** Divides `range` at repeats, voltas, key changes and marked barlines, for new measures of `newLength`. */
export function findSections(
  measures: readonly Measure[],
  range: MeasureRange,
  newLength: Fraction,
): Section[] {
  const sections: Section[] = [];
  let firstMeasureIndex = range.firstMeasureIndex;
  for (let index = firstMeasureIndex; index <= range.lastMeasureIndex; index++) {
    const measure = measures[index];
    const isPickup =
      index === firstMeasureIndex &&
      getMetricOffset(measure, measures[index - 1]).numerator > 0 &&
      compareFractions(getMeasureLength(measure), newLength) < 0;
    if (isPickup || index === range.lastMeasureIndex || isFixedBarline(measure, measures[index + 1])) {
      sections.push({ firstMeasureIndex, lastMeasureIndex: index, isPickup });
      firstMeasureIndex = index + 1;
    }
  }
  return sections;
}

/** A tie cannot reach across the rests that pad the last measure of a section, so a slur replaces it. */
export function slurAcrossPadding(draft: ScoreDraft, measureIndex: number): void {
  for (const staff of listStaves(draft.original)) {
    for (const { number, events } of getStaff(draft.measures[measureIndex], staff).voices) {
      const event = events[events.length - 1];
      const start = { ...staff, voiceNumber: number, measureIndex, offset: event.offset };
      const end = { ...start, measureIndex: measureIndex + 1, offset: ZERO };
      const isTieBroken = event.notes.some(
        (note) => note.tieNext && !findTieTarget(draft.measures, start, event, note),
      );
      if (isTieBroken && findEventAt(draft.measures, end)?.event.notes.length)
        addSpanner(draft, 'slur', start, end);
    }
  }
}
