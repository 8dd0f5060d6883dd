import { compareFractions, formatFraction, ZERO } from '../fraction';
import {
  MAX_KEY_FIFTHS,
  MAX_MEASURE_COUNT,
  MAX_PART_COUNT,
  MAX_STAFF_COUNT,
  MAX_TIME_NUMERATOR,
  MAX_TITLE_LENGTH,
  TIME_DENOMINATORS,
} from '../limits';
import { getMeasureLength } from '../measure';
import { formatTimeSignature } from '../meter';
import { completeTask, type Task } from '../task';
import type { Fraction, Measure, Part, Score } from '../types';
import { hasUniqueIds, isAscending, isIntegerInRange, type ReportViolation } from './checks';
import { checkSpanners, checkTies } from './linkViolations';
import { checkVoice } from './voiceViolations';

type TimedItems = readonly { readonly offset: Fraction }[] | undefined;

function checkOffsetRange(name: string, items: TimedItems, measure: Measure, report: ReportViolation): void {
  for (const { offset } of items ?? []) {
    if (compareFractions(offset, ZERO) < 0 || compareFractions(offset, getMeasureLength(measure)) > 0) {
      report(`${name} offset ${formatFraction(offset)} is outside the measure`);
    }
  }
}

function checkTimedList(name: string, items: TimedItems, measure: Measure, report: ReportViolation): void {
  if (!items) return;
  if (items.length === 0) report(`${name} is present but empty`);
  if (!isAscending(items, (left, right) => compareFractions(left.offset, right.offset)))
    report(`${name} offsets are not ascending`);
  checkOffsetRange(name, items, measure, report);
}

function checkMeasurePart(measure: Measure, part: Part, report: ReportViolation): void {
  const staves = measure.parts[part.id]?.staves ?? [];
  if (staves.length !== part.staffCount) report(`${staves.length} staves, expected ${part.staffCount}`);
  for (const staff of staves) {
    if (staff.voices.some((voice, index) => index > 0 && voice.number <= staff.voices[index - 1].number)) {
      report('voice numbers are not strictly ascending');
    }
    if (staff.clefChanges?.[0]?.offset.numerator === 0) report('a clef change is at offset 0');
    checkTimedList('clefChanges', staff.clefChanges, measure, report);
    checkTimedList('directions', staff.directions, measure, report);
    checkOffsetRange('spannerMarkers', staff.spannerMarkers, measure, report);
    for (const voice of staff.voices) checkVoice(voice, measure, part, report);
  }
}

function checkMeasure(measure: Measure, parts: readonly Part[], report: ReportViolation): void {
  const { timeSignature, key } = measure;
  if (
    !isIntegerInRange(timeSignature.numerator, 1, MAX_TIME_NUMERATOR) ||
    !TIME_DENOMINATORS.includes(timeSignature.denominator)
  ) {
    report(`timeSignature ${formatTimeSignature(timeSignature)} is not supported`);
  }
  if (!isIntegerInRange(key.fifths, -MAX_KEY_FIFTHS, MAX_KEY_FIFTHS))
    report(`key fifths ${key.fifths} is out of range`);
  if (getMeasureLength(measure).numerator <= 0) report('the measure length is not positive');
  if (Object.keys(measure.parts).length !== parts.length) report(`the part count is not ${parts.length}`);
  checkTimedList('directions', measure.directions, measure, report);
  parts.forEach((part, partIndex) =>
    checkMeasurePart(measure, part, (message) => report(`part ${partIndex}: ${message}`)),
  );
}

function checkPart(part: Part, report: ReportViolation): void {
  if (!isIntegerInRange(part.staffCount, 1, MAX_STAFF_COUNT))
    report(`staffCount ${part.staffCount} is out of range`);
  if (!(part.volume >= 0 && part.volume <= 1)) report(`volume ${part.volume} is outside 0..1`);
  if (part.staffType === 'tabLinked' && !part.fretboard) report('staffType tabLinked has no fretboard');
}

function checkHeader({ title, parts, measures }: Score, report: ReportViolation): void {
  if (!isIntegerInRange(title.length, 1, MAX_TITLE_LENGTH))
    report(`title length ${title.length} is out of range`);
  if (!isIntegerInRange(parts.length, 1, MAX_PART_COUNT))
    report(`part count ${parts.length} is out of range`);
  if (!isIntegerInRange(measures.length, 1, MAX_MEASURE_COUNT))
    report(`measure count ${measures.length} is out of range`);
  if (!hasUniqueIds(parts) || !hasUniqueIds(measures)) report('part or measure ids are not unique');
  if (parts.filter((part) => part.isSolo).length > 1) report('more than one part is solo');
}

/** The share of the progress of `checkInvariants` that precedes the checks of links. */
const MEASURE_CHECK_SHARE = 0.7;

/** Returns a description of each invariant of the score model that `score` breaks. Empty for a valid score. */
export function* checkInvariants(score: Score): Task<string[]> {
  const { parts, measures } = score;
  const violations: string[] = [];
  const createReporter =
    (scope: string): ReportViolation =>
    (message) =>
      violations.push(`${scope}: ${message}`);
  checkHeader(score, createReporter('score'));
  parts.forEach((part, index) => checkPart(part, createReporter(`part ${index}`)));
  for (const [index, measure] of measures.entries()) {
    checkMeasure(measure, parts, createReporter(`measure ${index}`));
    yield (MEASURE_CHECK_SHARE * index) / measures.length;
  }
  // Links between measures can be followed only when every measure is well formed.
  if (violations.length > 0) return violations;
  for (const [index, part] of parts.entries()) {
    for (const checkLinks of [checkSpanners, checkTies]) {
      checkLinks(score, part, createReporter(`part ${index}`));
      yield MEASURE_CHECK_SHARE + ((1 - MEASURE_CHECK_SHARE) * index) / parts.length;
    }
  }
  return violations;
}

/** Runs `checkInvariants` without pausing. */
export function findInvariantViolations(score: Score): string[] {
  return completeTask(checkInvariants(score));
}
