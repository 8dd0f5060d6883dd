import { areClefsEqual, getFinalClef } from '@/src/score/clef';
import { addFractions, areFractionsEqual, convertToNumber, formatFraction, ZERO } from '@/src/score/fraction';
import { createId } from '@/src/score/id';
import { createFollowingMeasure, getStaff } from '@/src/score/measure';
import { getTimeSignatureLength } from '@/src/score/meter';
import { comparePitches } from '@/src/score/pitch';
import type {
  Clef,
  ClefChange,
  Fraction,
  Measure,
  Score,
  ScoreEvent,
  StaffAddress,
  TimeSignature,
} from '@/src/score/types';
import { applyClefChanges } from './commands/clefs';
import { isAtMeasureStart } from './commands/measureMarks';
import { checkMeasureCount, ScoreDraft } from './draft';
import { setField } from './fields';
import {
  distributeItems,
  findTimelineIndex,
  getPassageEventsEnd,
  getRangeTimeline,
  isLineEnd,
  readPassage,
  shiftOffsets,
  writePassage,
  type PassageEvent,
  type StaffPassage,
  type Timeline,
} from './passage';
import { findSections, slurAcrossPadding } from './rebarSections';
import { createMeasureRange, listStaves, type MeasureRange } from './selection';

/** An event with only `offset`, `duration` and `notes`. */
const PLAIN_EVENT_FIELD_COUNT = 3;
/** Shorter than any note, in whole notes. A mark at a time needs a measure that goes on past it. */
const MARK_LENGTH = 1 / 4096;

function hasNoMarks({ isMeasureRest, ...event }: ScoreEvent): boolean {
  return (
    Object.keys(event).length === PLAIN_EVENT_FIELD_COUNT && event.notes.every((note) => !note.fingering)
  );
}

function canJoin(left: PassageEvent, right: PassageEvent): boolean {
  const { notes, duration, hasFermata, trailingGraceNotes, tremolo, isHidden, isCue } = left.event;
  return (
    notes.length > 0 &&
    notes.length === right.event.notes.length &&
    notes.every(
      (note, index) => note.tieNext && comparePitches(note.pitch, right.event.notes[index].pitch) === 0,
    ) &&
    !(
      duration.tuplet ||
      right.event.duration.tuplet ||
      hasFermata ||
      trailingGraceNotes ||
      tremolo ||
      isHidden ||
      isCue
    ) &&
    hasNoMarks(right.event) &&
    areFractionsEqual(addFractions(left.offset, left.length), right.offset)
  );
}

function joinEvents(left: PassageEvent, right: PassageEvent): PassageEvent {
  const notes = left.event.notes.map((note, index) =>
    setField(note, 'tieNext', right.event.notes[index].tieNext),
  );
  return {
    offset: left.offset,
    length: addFractions(left.length, right.length),
    event: { ...left.event, notes },
  };
}

/** Drops plain measure rests and joins the notes that an old barline split, so that changing back restores them. */
function removeBarlineTraces(passage: StaffPassage, timeline: Timeline): StaffPassage {
  const joinableOffsets = new Set(timeline.map(({ shift }) => formatFraction(shift)));
  for (const marker of passage.spannerMarkers) {
    if (marker.kind === 'slur') joinableOffsets.delete(formatFraction(marker.offset));
  }
  const voices = passage.voices.map((voice) => {
    const events: PassageEvent[] = [];
    for (const current of voice.events) {
      if (current.event.isMeasureRest && hasNoMarks(current.event)) continue;
      const previous = events.at(-1);
      const isJoined =
        previous && canJoin(previous, current) && joinableOffsets.has(formatFraction(current.offset));
      if (isJoined) events[events.length - 1] = joinEvents(previous, current);
      else events.push(current);
    }
    return { ...voice, events };
  });
  return { ...passage, voices: voices.filter((voice) => voice.events.length > 0) };
}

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
  const last = timeline[timeline.length - 1];
  const totalLength = convertToNumber(addFractions(last.shift, last.end));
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
      ...(isFirst ? (first.navigationMarks ?? []).filter(isAtMeasureStart) : []),
      ...(isLast ? (last.navigationMarks ?? []).filter((mark) => !isAtMeasureStart(mark)) : []),
    ];
    let measure: Measure = { ...template, id: oldMeasures.at(index)?.id ?? createId() };
    measure = setField(measure, 'navigationMarks', navigationMarks);
    measure = setField(measure, 'hasRepeatStart', isFirst && first.hasRepeatStart);
    measure = setField(measure, 'repeatCount', isLast && last.repeatCount);
    measure = setField(measure, 'hasSystemBreak', isLast && last.hasSystemBreak);
    return setField(measure, 'barline', isLast && last.barline);
  });
}

function getWholeTimeline(score: Score, range: MeasureRange): Timeline {
  return getRangeTimeline(score.measures, createMeasureRange(score, range, listStaves(score)));
}

function rebarSection(score: Score, section: MeasureRange, timeSignature: TimeSignature): readonly Measure[] {
  const { measures } = score;
  const staves = listStaves(score);
  const oldTimeline = getWholeTimeline(score, section);
  const passages = staves.map((staff) =>
    removeBarlineTraces(readPassage(measures, oldTimeline, staff), oldTimeline),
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

  const oldMeasures = measures.slice(section.firstIndex, section.lastIndex + 1);
  const draft = new ScoreDraft({
    ...score,
    measures: createEmptyMeasures(oldMeasures, count, timeSignature),
  });
  const timeline = getWholeTimeline(draft.original, { firstIndex: 0, lastIndex: count - 1 });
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
        ? [{ ...score.measures[section.firstIndex], timeSignature }]
        : rebarSection(score, section, timeSignature),
  );
  draft.spliceMeasures(range.firstIndex, range.lastIndex - range.firstIndex + 1, sections.flat());
  let nextIndex = range.firstIndex;
  for (const measures of sections) {
    nextIndex += measures.length;
    if (nextIndex < draft.measures.length) slurAcrossPadding(draft, nextIndex - 1);
  }
}
