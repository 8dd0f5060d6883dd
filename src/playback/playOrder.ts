import { areTimeSignaturesEqual } from '@/src/score/meter';
import { MAX_PASS_COUNT } from '@/src/score/limits';
import { isJumpMark } from '@/src/score/navigationMarks';
import type { Measure, NavigationMark, MeasureRange } from '@/src/score/types';

interface Volta {
  readonly passes: readonly number[];
  /** The highest pass of this and the following endings. */
  readonly finalPass: number;
  /** The bracket ends here and a later ending follows, which implies a repeat sign. */
  readonly leadsToLaterEnding: boolean;
}

/** A D.C. or D.S. that has been taken. */
interface Jump {
  readonly mark: NavigationMark;
  readonly measureIndex: number;
}

function hasMark(measure: Measure, mark: NavigationMark): boolean {
  return measure.navigationMarks?.includes(mark) ?? false;
}

function findIndexBackward(
  measures: readonly Measure[],
  from: number,
  test: (measure: Measure, index: number) => boolean,
) {
  let index = from;
  while (index >= 0 && !test(measures[index], index)) index--;
  return index;
}

/** Returns the passes that play each measure, correcting two ways in which brackets are drawn. */
function getVoltaPasses(measures: readonly Measure[]): Measure['voltaPasses'][] {
  const passLists = measures.map((measure) => measure.voltaPasses);
  for (let index = 1; index < measures.length; index++) {
    if (!passLists[index]) continue;
    const previous = measures[index - 1];
    if (previous.repeatCount && !previous.voltaPasses) {
      // The bracket of the preceding ending stops short of its repeat sign.
      const bracketEnd = findIndexBackward(
        measures,
        index - 2,
        (measure) => !!(measure.voltaPasses ?? measure.hasRepeatStart ?? measure.repeatCount),
      );
      const isSameSection = !measures.slice(bracketEnd + 1, index).some((measure) => measure.hasRepeatStart);
      if (passLists[bracketEnd] && !measures[bracketEnd].repeatCount && isSameSection) {
        passLists.fill(passLists[bracketEnd], bracketEnd + 1, index);
      }
    }
    if (measures[index].hasRepeatStart && previous.voltaPasses) {
      // A last ending that opens the next section plays on every pass of that section.
      const bracket = String(passLists[index]);
      for (let next = index; String(passLists[next]) === bracket; next++) passLists[next] = undefined;
    }
  }
  return passLists;
}

function getVoltas(measures: readonly Measure[]): (Volta | undefined)[] {
  const passLists = getVoltaPasses(measures);
  return passLists.map((passes, index) => {
    if (!passes) return undefined;
    let finalPass = 1;
    for (let next = index; passLists[next] ?? measures[next]?.voltaPasses; next++) {
      finalPass = Math.max(finalPass, ...(measures[next].voltaPasses ?? []));
    }
    const leadsToLaterEnding = Math.min(...(passLists[index + 1] ?? [0])) > Math.min(...passes);
    return { passes, finalPass, leadsToLaterEnding };
  });
}

function changesMeterAfter(measures: readonly Measure[], index: number): boolean {
  const next = measures[index + 1];
  return next !== undefined && !areTimeSignaturesEqual(measures[index].timeSignature, next.timeSignature);
}

/**
 * Returns the segno, or else the start of the movement. A movement follows a final barline that is
 * not the Fine, or, before the Fine, a repeat sign at which the meter changes.
 */
function findJumpTarget(measures: readonly Measure[], { mark, measureIndex }: Jump): number {
  const segnoIndex = findIndexBackward(measures, measureIndex, (measure) => hasMark(measure, 'segno'));
  if (mark.startsWith('dalSegno') && segnoIndex >= 0) return segnoIndex;
  const fineIndex = findIndexBackward(measures, measureIndex, (measure) => hasMark(measure, 'fine'));
  const endsMovement = ({ barline, repeatCount }: Measure, index: number) =>
    (barline === 'final' && index !== fineIndex) ||
    (repeatCount !== undefined && index < fineIndex && changesMeterAfter(measures, index));
  return findIndexBackward(measures, measureIndex - 1, endsMovement) + 1;
}

/** Returns where play continues when the music after `jump` ends at `index`, or `undefined` if it goes on. */
function findJumpExit(measures: readonly Measure[], jump: Jump, index: number): number | undefined {
  const afterJumpIndex = jump.measureIndex + 1;
  if (hasMark(measures[index], 'fine') && !jump.mark.endsWith('AlCoda')) {
    const { barline, repeatCount } = measures[jump.measureIndex];
    const isFollowedByMovement =
      barline === 'final' || repeatCount !== undefined || changesMeterAfter(measures, jump.measureIndex);
    return isFollowedByMovement ? afterJumpIndex : measures.length;
  }
  if (hasMark(measures[index], 'toCoda') && !jump.mark.endsWith('AlFine')) {
    const codaIndex = measures.findIndex((measure, other) => other > index && hasMark(measure, 'coda'));
    return codaIndex >= 0 ? codaIndex : afterJumpIndex;
  }
  return index >= jump.measureIndex ? index + 1 : undefined;
}

/** Returns the number of passes of the section that `measure` ends, or 1 if it does not repeat. */
function getPassCount(measure: Measure, volta: Volta | undefined): number {
  const hasImpliedRepeat = volta?.leadsToLaterEnding && !measure.navigationMarks?.some(isJumpMark);
  if (!measure.repeatCount && !hasImpliedRepeat) return 1;
  return Math.min(MAX_PASS_COUNT, Math.max(measure.repeatCount ?? 1, volta?.finalPass ?? 1));
}

/** Returns whether a repeated section, with its endings, or a movement ends just before `index`. */
function isAfterSection(measures: readonly Measure[], voltas: readonly (Volta | undefined)[], index: number) {
  if (voltas[index]) return false;
  const lastPlainIndex = findIndexBackward(measures, index - 1, (_, other) => !voltas[other]);
  for (let other = Math.max(0, lastPlainIndex); other < index; other++) {
    if (getPassCount(measures[other], voltas[other]) > 1) return true;
  }
  return measures[index - 1].barline === 'final';
}

function traceOrder(measures: readonly Measure[], voltas: readonly (Volta | undefined)[]): number[] {
  const order: number[] = [];
  const takenJumpIndexes = new Set<number>();
  let jump: Jump | undefined;
  let sectionStart = 0;
  let pass = 1;
  let index = 0;
  while (index < measures.length) {
    const measure = measures[index];
    const volta = voltas[index];
    if (index > sectionStart && (measure.hasRepeatStart || isAfterSection(measures, voltas, index))) {
      [sectionStart, pass] = [index, 1];
    }
    if (volta && !volta.passes.includes(jump ? volta.finalPass : pass)) {
      index++;
      continue;
    }
    order.push(index);
    const jumpMark = takenJumpIndexes.has(index) ? undefined : measure.navigationMarks?.find(isJumpMark);
    const exitIndex = jump && findJumpExit(measures, jump, index);
    if (!jump && pass < getPassCount(measure, volta)) {
      [index, pass] = [sectionStart, pass + 1];
    } else if (jumpMark) {
      takenJumpIndexes.add(index);
      jump = { mark: jumpMark, measureIndex: index };
      index = findJumpTarget(measures, jump);
    } else if (exitIndex !== undefined) {
      jump = undefined;
      [index, sectionStart, pass] = [exitIndex, exitIndex, voltas[exitIndex]?.finalPass ?? 1];
    } else {
      index++;
    }
  }
  return order;
}

/**
 * Returns the measure indexes in the order of performance. A repeat without a start sign goes back
 * to the end of the previous repeated section. After D.C. or D.S., repeats are not taken and the
 * last ending plays. Each jump is taken once, so every structure ends. An ending that no pass
 * reaches plays as if it had no bracket.
 */
export function getPlayOrder(measures: readonly Measure[]): number[] {
  const voltas = getVoltas(measures);
  const playedIndexes = new Set(traceOrder(measures, voltas));
  return traceOrder(
    measures,
    voltas.map((volta, index) => (playedIndexes.has(index) ? volta : undefined)),
  );
}

/** Returns the measure indexes of `range` in written order, ignoring repeats. */
export function getRangeOrder({ firstMeasureIndex, lastMeasureIndex }: MeasureRange): number[] {
  return Array.from(
    { length: lastMeasureIndex - firstMeasureIndex + 1 },
    (_, position) => firstMeasureIndex + position,
  );
}

/** Returns where the measures of `range` are after an edit, or `null` if all of them were deleted. */
export function remapRange(
  range: MeasureRange,
  oldMeasures: readonly Measure[],
  newMeasures: readonly Measure[],
): MeasureRange | null {
  const ids = new Set(
    oldMeasures.slice(range.firstMeasureIndex, range.lastMeasureIndex + 1).map((measure) => measure.id),
  );
  const isInRange = (measure: Measure) => ids.has(measure.id);
  const firstMeasureIndex = newMeasures.findIndex(isInRange);
  if (firstMeasureIndex < 0) return null;
  const lastMeasureIndex = findIndexBackward(newMeasures, newMeasures.length - 1, isInRange);
  return firstMeasureIndex === range.firstMeasureIndex && lastMeasureIndex === range.lastMeasureIndex
    ? range
    : { firstMeasureIndex, lastMeasureIndex };
}
