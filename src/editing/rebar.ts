import { areClefsEqual, getFinalClef } from '@/src/score/clef';
import {
  addFractions,
  areFractionsEqual,
  convertToNumber,
  scaleFraction,
  subtractFractions,
  ZERO,
} from '@/src/score/fraction';
import { createId } from '@/src/score/id';
import { createFollowingMeasure, getStaff } from '@/src/score/measure';
import { getTimeSignatureLength } from '@/src/score/meter';
import { isNavigationSign } from '@/src/score/navigationMarks';
import type {
  Clef,
  ClefChange,
  Fraction,
  Measure,
  Score,
  StaffAddress,
  TimeSignature,
  MeasureRange,
} from '@/src/score/types';
import { removeBarlineSplits } from './barlineSplits';
import { applyClefChanges } from './commands/clefs';
import { checkMeasureCount, ScoreDraft } from './draft';
import { setField } from './fields';
import {
  distributeItems,
  findTimelineIndex,
  getPassageEventsEnd,
  getRangeTimeline,
  getTimelineLength,
  isLineEnd,
  readPassage,
  shiftOffsets,
  writePassage,
  type Timeline,
} from './passage';
import { findSections, slurAcrossPadding } from './rebarSections';
import { createMeasureRange, listStaves } from './selection';

/** Shorter than any note, in whole notes. A mark at a time needs a measure that goes on past it. */
const MARK_LENGTH = 1 / 4096;

function readClefChanges(
  measures: readonly Measure[],
  timeline: Timeline,
  address: StaffAddress,
): ClefChange[] {
  let clef = getStaff(measures[timeline[0].measureIndex], address).clef;
  return timeline.flatMap(({ measureIndex, shift }) => {
    const staff = getStaff(measures[measureIndex], address);
    const atBarline = areClefsEqual(staff.clef, clef) ? [] : [{ offset: ZERO, clef: staff.clef }];
    clef = getFinalClef(staff);
    return shiftOffsets([...atBarline, ...(staff.clefChanges ?? [])], shift);
  });
}

function writeClefChanges(
  draft: ScoreDraft,
  timeline: Timeline,
  address: StaffAddress,
  openingClef: Clef,
  changes: ClefChange[],
): void {
  if (changes.length === 0) return;
  let clef = openingClef;
  distributeItems(timeline, changes).forEach((measureChanges, measureIndex) => {
    draft.updateStaff(measureIndex, address, (staff) =>
      applyClefChanges(staff, [{ offset: ZERO, clef }, ...measureChanges]),
    );
    clef = measureChanges.at(-1)?.clef ?? clef;
  });
}

/** Counts the measures that the content needs, plus one for each old measure that is empty after it. */
function countNewMeasures(timeline: Timeline, contentEnds: readonly number[], newLength: Fraction): number {
  const totalLength = convertToNumber(getTimelineLength(timeline));
  const contentEnd = Math.min(
    contentEnds.reduce((latest, end) => Math.max(latest, end), MARK_LENGTH),
    totalLength,
  );
  const emptyCount = timeline.filter(({ shift }) => convertToNumber(shift) >= contentEnd).length;
  return Math.ceil(contentEnd / convertToNumber(newLength)) + emptyCount;
}

function createEmptyMeasures(
  oldMeasures: readonly Measure[],
  count: number,
  timeSignature: TimeSignature,
): Measure[] {
  const first = oldMeasures[0];
  const last = oldMeasures[oldMeasures.length - 1];
  const template = setField(
    { ...createFollowingMeasure(first), timeSignature },
    'voltaPasses',
    first.voltaPasses,
  );
  return Array.from({ length: count }, (_, index) => {
    const isFirst = index === 0;
    const isLast = index === count - 1;
    const navigationMarks = [
      ...(isFirst ? (first.navigationMarks ?? []).filter(isNavigationSign) : []),
      ...(isLast ? (last.navigationMarks ?? []).filter((mark) => !isNavigationSign(mark)) : []),
    ];
    let measure: Measure = { ...template, id: oldMeasures.at(index)?.id ?? createId() };
    measure = setField(measure, 'navigationMarks', navigationMarks);
    measure = setField(measure, 'hasRepeatStart', isFirst && first.hasRepeatStart);
    measure = setField(measure, 'repeatCount', isLast && last.repeatCount);
    measure = setField(measure, 'hasSystemBreak', isLast && last.hasSystemBreak);
    return setField(measure, 'barline', isLast && last.barline);
  });
}

/** A short last measure stays short if the upbeat that completed it also completes it in the new meter. */
function keepShortEnding(measures: Measure[], oldLastMeasure: Measure, oldLength: Fraction): Measure[] {
  const { irregularLength, timeSignature } = oldLastMeasure;
  if (!irregularLength) return measures;
  const last = measures[measures.length - 1];
  const measureLength = getTimeSignatureLength(last.timeSignature);
  const upbeatLength = subtractFractions(getTimeSignatureLength(timeSignature), irregularLength);
  const length = subtractFractions(measureLength, upbeatLength);
  const isCompleted =
    upbeatLength.numerator > 0 &&
    length.numerator > 0 &&
    areFractionsEqual(addFractions(oldLength, upbeatLength), scaleFraction(measureLength, measures.length));
  return isCompleted ? [...measures.slice(0, -1), { ...last, irregularLength: length }] : measures;
}

function getWholeTimeline(score: Score, range: MeasureRange): Timeline {
  return getRangeTimeline(score.measures, createMeasureRange(score, range, listStaves(score)));
}

function rebarSection(score: Score, section: MeasureRange, timeSignature: TimeSignature): readonly Measure[] {
  const { measures } = score;
  const staves = listStaves(score);
  const oldTimeline = getWholeTimeline(score, section);
  const passages = staves.map((staff) =>
    removeBarlineSplits(readPassage(measures, oldTimeline, staff), oldTimeline),
  );
  const clefChanges = staves.map((staff) => readClefChanges(measures, oldTimeline, staff));
  const directions = oldTimeline.flatMap(({ measureIndex, shift }) =>
    shiftOffsets(measures[measureIndex].directions ?? [], shift),
  );
  const breakOffsets = oldTimeline
    .slice(1)
    .filter(({ measureIndex }) => measures[measureIndex - 1].hasSystemBreak)
    .map(({ shift }) => shift);
  const markers = passages.flatMap((passage) => passage.spannerMarkers);
  const marks = [
    directions,
    clefChanges.flat(),
    passages.flatMap((passage) => passage.directions),
    markers.filter((marker) => !isLineEnd(marker)),
  ].flat();
  const contentEnds = [
    ...[...passages.map(getPassageEventsEnd), ...markers.map((marker) => marker.offset), ...breakOffsets].map(
      convertToNumber,
    ),
    ...marks.map(({ offset }) => convertToNumber(offset) + MARK_LENGTH),
  ];
  const count = countNewMeasures(oldTimeline, contentEnds, getTimeSignatureLength(timeSignature));
  checkMeasureCount(count);

  const oldMeasures = measures.slice(section.firstMeasureIndex, section.lastMeasureIndex + 1);
  const emptyMeasures = keepShortEnding(
    createEmptyMeasures(oldMeasures, count, timeSignature),
    measures[section.lastMeasureIndex],
    getTimelineLength(oldTimeline),
  );
  const draft = new ScoreDraft({ ...score, measures: emptyMeasures });
  const timeline = getWholeTimeline(draft.original, { firstMeasureIndex: 0, lastMeasureIndex: count - 1 });
  staves.forEach((staff, index) => {
    writePassage(draft, timeline, staff, passages[index]);
    writeClefChanges(draft, timeline, staff, getStaff(oldMeasures[0], staff).clef, clefChanges[index]);
  });
  distributeItems(timeline, directions).forEach((measureDirections, index) =>
    draft.updateMeasure(index, (measure) => setField(measure, 'directions', measureDirections)),
  );
  for (const offset of breakOffsets) {
    draft.updateMeasure(findTimelineIndex(timeline, offset, true), (measure) => ({
      ...measure,
      hasSystemBreak: true,
    }));
  }
  return draft.measures;
}

/**
 * Redistributes the music of `range` into measures of `timeSignature`, with ties across the new barlines.
 * Each section is re-barred alone and padded at its end. Refuses when a barline would cut a tuplet.
 */
export function rebarMeasures(draft: ScoreDraft, range: MeasureRange, timeSignature: TimeSignature): void {
  const score = draft.original;
  const sections = findSections(score.measures, range, getTimeSignatureLength(timeSignature)).map(
    (section) =>
      section.isPickup
        ? [{ ...score.measures[section.firstMeasureIndex], timeSignature }]
        : rebarSection(score, section, timeSignature),
  );
  draft.spliceMeasures(
    range.firstMeasureIndex,
    range.lastMeasureIndex - range.firstMeasureIndex + 1,
    sections.flat(),
  );
  let nextIndex = range.firstMeasureIndex;
  for (const measures of sections) {
    nextIndex += measures.length;
    if (nextIndex < draft.measures.length) slurAcrossPadding(draft, nextIndex - 1);
  }
}
