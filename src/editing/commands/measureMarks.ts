import { NAVIGATION_MARKS } from '@/src/score/enums';
import { isIntegerInRange } from '@/src/score/invariants/checks';
import { isNavigationSign, isJumpMark } from '@/src/score/navigationMarks';
import type { BarlineStyle, Measure, NavigationMark, Score } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { setField, setMember } from '../fields';
import { getSelectedMeasures, type Selection } from '../selection';

export const MIN_REPEAT_COUNT = 2;
export const MAX_REPEAT_COUNT = 16;

/** A mark that a measure has or lacks. */
export interface MeasureMark {
  /** Whether it goes on the first or the last of the selected measures. */
  readonly edge: 'start' | 'end';
  isPresent(measure: Measure): boolean;
  setPresent(measure: Measure, isPresent: boolean): Measure;
}

function createFieldMark<Key extends keyof Measure>(
  edge: MeasureMark['edge'],
  key: Key,
  value: Measure[Key],
): MeasureMark {
  return {
    edge,
    isPresent: (measure) => measure[key] === value,
    setPresent: (measure, isPresent) => setField(measure, key, isPresent ? value : undefined),
  };
}

export const REPEAT_START_MARK = createFieldMark('start', 'hasRepeatStart', true);
export const SYSTEM_BREAK_MARK = createFieldMark('end', 'hasSystemBreak', true);

export const REPEAT_END_MARK: MeasureMark = {
  edge: 'end',
  isPresent: (measure) => measure.repeatCount !== undefined,
  setPresent: (measure, isPresent) => setField(measure, 'repeatCount', isPresent && MIN_REPEAT_COUNT),
};

/** A closing repeat that plays `passCount` times in all. */
export function createRepeatCountMark(passCount: number): MeasureMark {
  return createFieldMark('end', 'repeatCount', passCount);
}

export function createBarlineMark(barline: BarlineStyle): MeasureMark {
  return createFieldMark('end', 'barline', barline);
}

/** A measure has one jump target, so a D.C. or D.S. replaces any other. */
export function createNavigationMark(mark: NavigationMark): MeasureMark {
  return {
    edge: isNavigationSign(mark) ? 'start' : 'end',
    isPresent: (measure) => measure.navigationMarks?.includes(mark) ?? false,
    setPresent: (measure, isPresent) => {
      const others = measure.navigationMarks?.filter((other) => !(isJumpMark(mark) && isJumpMark(other)));
      return setField(measure, 'navigationMarks', setMember(others, mark, isPresent, NAVIGATION_MARKS));
    },
  };
}

function getMarkedIndex(selection: Selection, mark: MeasureMark): number {
  const { firstMeasureIndex, lastMeasureIndex } = getSelectedMeasures(selection);
  return mark.edge === 'start' ? firstMeasureIndex : lastMeasureIndex;
}

export function isMeasureMarkActive(score: Score, selection: Selection, mark: MeasureMark): boolean {
  return mark.isPresent(score.measures[getMarkedIndex(selection, mark)]);
}

export function setMeasureMark(
  score: Score,
  selection: Selection,
  mark: MeasureMark,
  isPresent: boolean,
): Edit {
  return editScore(score, selection, (draft) =>
    draft.updateMeasure(getMarkedIndex(selection, mark), (measure) => mark.setPresent(measure, isPresent)),
  );
}

export function toggleMeasureMark(score: Score, selection: Selection, mark: MeasureMark): Edit {
  return setMeasureMark(score, selection, mark, !isMeasureMarkActive(score, selection, mark));
}

export function isVoltaActive(score: Score, selection: Selection, passes: readonly number[]): boolean {
  const { firstMeasureIndex, lastMeasureIndex } = getSelectedMeasures(selection);
  return score.measures
    .slice(firstMeasureIndex, lastMeasureIndex + 1)
    .every((measure) => measure.voltaPasses?.join() === passes.join());
}

/** Makes the selected measures the ending for `passes`, such as [1, 2]. No passes removes their ending. */
export function setVolta(score: Score, selection: Selection, passes: readonly number[]): Edit {
  if (passes.some((pass) => !isIntegerInRange(pass, 1, MAX_REPEAT_COUNT))) {
    throw new EditRefusal(`Endings are numbered from 1 to ${MAX_REPEAT_COUNT}`);
  }
  const sortedPasses = [...new Set(passes)].sort((left, right) => left - right);
  const { firstMeasureIndex, lastMeasureIndex } = getSelectedMeasures(selection);
  return editScore(score, selection, (draft) => {
    for (let index = firstMeasureIndex; index <= lastMeasureIndex; index++) {
      draft.updateMeasure(index, (measure) =>
        measure.voltaPasses?.join() === sortedPasses.join()
          ? measure
          : setField(measure, 'voltaPasses', sortedPasses),
      );
    }
  });
}

export function toggleVolta(score: Score, selection: Selection, passes: readonly number[]): Edit {
  return setVolta(score, selection, isVoltaActive(score, selection, passes) ? [] : passes);
}
