// A frame is a measure without the content of its parts. MusicXML repeats these values in every part.
import { NAVIGATION_MARKS } from '@/src/score/enums';
import {
  areFractionsEqual,
  compareFractions,
  convertToNumber,
  ZERO,
  getEarlier,
  getLater,
} from '@/src/score/fraction';
import { createId } from '@/src/score/id';
import { getMeasureLength } from '@/src/score/measure';
import { FOUR_FOUR, formatTimeSignature, getTimeSignatureLength } from '@/src/score/meter';
import type { Task } from '@/src/score/task';
import type {
  Fraction,
  Measure,
  MeasurePart,
  NavigationMark,
  SystemDirection,
  TimeSignature,
} from '@/src/score/types';
import type { PartDescription } from './describePart';
import type { BarlineItem, Mutable } from './items';
import { findConcertKey } from './keys';
import type { LossCounter } from './losses';
import { type SourceMeasure } from './sourcePart';

export type Frame = Mutable<Measure> & { readonly parts: Record<string, MeasurePart> };

/** Content that misses the barline by less than this, in whole notes, has rounded durations. */
const ROUNDING_TOLERANCE_WHOLES = 1 / 256;

function findLength(
  sources: readonly SourceMeasure[],
  timeSignature: TimeSignature,
  isFirst: boolean,
): Fraction {
  const regularLength = getTimeSignatureLength(timeSignature);
  const contentLength = sources.reduce((length, source) => getLater(length, source.contentLength), ZERO);
  const restLength = sources.reduce((length, source) => getLater(length, source.restLength), ZERO);
  // Some programs give a measure rest in a pickup the length of a full measure.
  const isPickup = isFirst || sources.some((source) => source.isImplicit);
  let length = isPickup ? contentLength : getLater(contentLength, getEarlier(restLength, regularLength));
  if (contentLength.numerator === 0) length = restLength.numerator === 0 ? regularLength : restLength;
  const shortfall = convertToNumber(regularLength) - convertToNumber(length);
  return shortfall >= 0 && shortfall < ROUNDING_TOLERANCE_WHOLES ? regularLength : length;
}

function findTimeSignature(
  sources: readonly SourceMeasure[],
  losses: LossCounter,
): TimeSignature | undefined {
  const stated = sources.flatMap((source) => source.timeSignature ?? []);
  losses.add('localTimeSignature', new Set(stated.map(formatTimeSignature)).size - 1);
  return stated[0];
}

/** Keeps the directions of the first part that has any of a kind at an offset. */
function collectDirections(sources: readonly SourceMeasure[], length: Fraction): SystemDirection[] {
  const directions: SystemDirection[] = [];
  for (const { markings } of sources) {
    const earlierPartCount = directions.length;
    for (const { marking, offset } of markings) {
      if (marking.kind !== 'tempo' && marking.kind !== 'rehearsal') continue;
      const direction = { ...marking, offset: getEarlier(offset, length) };
      const index = directions.findIndex(
        (other) => other.kind === direction.kind && areFractionsEqual(other.offset, direction.offset),
      );
      const merged = index < 0 ? undefined : mergeDirections(directions[index], direction);
      if (merged) directions[index] = merged;
      else if (index < 0 || index >= earlierPartCount) directions.push(direction);
    }
  }
  return directions.sort((left, right) => compareFractions(left.offset, right.offset));
}

/** Joins a tempo's words and its metronome mark, which can be separate directions. */
function mergeDirections(first: SystemDirection, second: SystemDirection): SystemDirection | undefined {
  if (first.kind !== 'tempo' || second.kind !== 'tempo')
    return first.text === second.text ? first : undefined;
  const hasOtherText = first.text && second.text && first.text !== second.text;
  const isFirstPrinted = first.metronome && !first.metronome.isHidden;
  const hasOtherMark =
    isFirstPrinted &&
    second.metronome &&
    JSON.stringify(first.metronome) !== JSON.stringify(second.metronome);
  return hasOtherText || hasOtherMark ? undefined : { ...first, ...second };
}

function addNavigationMark(frame: Frame | undefined, mark: NavigationMark): void {
  if (!frame) return;
  frame.navigationMarks = NAVIGATION_MARKS.filter(
    (other) => other === mark || frame.navigationMarks?.includes(other),
  );
}

function applyBarline(frames: readonly Frame[], index: number, barline: BarlineItem): void {
  const before: Frame | undefined = frames[barline.isLeft ? index - 1 : index];
  const after: Frame | undefined = frames[barline.isLeft ? index : index + 1];
  if (before && barline.style) before.barline ??= barline.style;
  if (barline.repeatCount) (before ?? frames[index]).repeatCount ??= barline.repeatCount;
  if (after && barline.hasRepeatStart) after.hasRepeatStart = true;
  for (const sign of barline.signs) addNavigationMark(after, sign);
}

function applyNavigation(frames: readonly Frame[], index: number, source: SourceMeasure): void {
  for (const { marking, offset } of source.markings) {
    if (marking.kind === 'repeatStart') frames[index].hasRepeatStart = true;
    if (marking.kind !== 'navigation') continue;
    const isTarget = marking.mark === 'segno' || marking.mark === 'coda';
    const isAtEnd = compareFractions(offset, getMeasureLength(frames[index])) >= 0;
    addNavigationMark((isTarget && isAtEnd && frames[index + 1]) || frames[index], marking.mark);
  }
}

/** Of two coda signs with no "To Coda", the first is where the jump starts. */
function resolveCodaSigns(frames: readonly Frame[]): void {
  const codaFrames = frames.filter((frame) => frame.navigationMarks?.includes('coda'));
  if (codaFrames.length !== 2 || frames.some((frame) => frame.navigationMarks?.includes('toCoda'))) return;
  const [first] = codaFrames;
  const otherMarks = first.navigationMarks?.filter((mark) => mark !== 'coda') ?? [];
  if (otherMarks.length > 0) first.navigationMarks = otherMarks;
  else delete first.navigationMarks;
  addNavigationMark(frames[frames.indexOf(first) - 1] ?? first, 'toCoda');
}

/** An ending lasts until its stop or repeat sign. With neither before the next ending, it is one measure. */
function applyEndings(frames: readonly Frame[], sources: readonly SourceMeasure[]): void {
  let open: { passes: readonly number[]; startIndex: number } | undefined;
  const close = (endIndex: number) => {
    if (open)
      for (let index = open.startIndex; index <= endIndex; index++) frames[index].voltaPasses ??= open.passes;
    open = undefined;
  };
  sources.forEach(({ barlines }, index) => {
    for (const { endingPasses, hasEndingStop, repeatCount, isLeft } of barlines) {
      if (hasEndingStop && isLeft) close(index - 1);
      if (endingPasses) {
        open = { passes: endingPasses, startIndex: index };
        frames[index].voltaPasses ??= endingPasses;
      }
      if ((hasEndingStop || repeatCount) && !isLeft) close(index);
    }
  });
}

export function* buildFrames(
  parts: readonly PartDescription[],
  shouldKeepSystemBreaks: boolean,
  losses: LossCounter,
): Task<Frame[]> {
  const measureCount = parts[0].source.measures.length;
  const frames: Frame[] = [];
  let timeSignature = FOUR_FOUR;
  for (let index = 0; index < measureCount; index++) {
    const sources = parts.map(({ source }) => source.measures[index]);
    timeSignature = findTimeSignature(sources, losses) ?? timeSignature;
    const key = findConcertKey(parts, index);
    const frame: Frame = { id: createId(), timeSignature, key, parts: {} };
    const length = findLength(sources, timeSignature, index === 0);
    if (!areFractionsEqual(length, getTimeSignatureLength(timeSignature))) frame.irregularLength = length;
    const directions = collectDirections(sources, length);
    if (directions.length > 0) frame.directions = directions;
    if (shouldKeepSystemBreaks && index > 0 && sources[0].startsSystem)
      frames[index - 1].hasSystemBreak = true;
    frames.push(frame);
    yield index / measureCount;
  }
  for (const { source } of parts) {
    source.measures.forEach((measure, index) => {
      for (const barline of measure.barlines) applyBarline(frames, index, barline);
      applyNavigation(frames, index, measure);
    });
    applyEndings(frames, source.measures);
    yield 1;
  }
  resolveCodaSigns(frames);
  const lastFrame = frames[measureCount - 1];
  if (lastFrame.barline === 'final') delete lastFrame.barline;
  return frames;
}
