/** A passage is music without its barlines: offsets count from its start. Copy, paste and re-barring share it. */
import { getDurationLength } from '@/src/score/duration';
import {
  addFractions,
  areFractionsEqual,
  compareFractions,
  subtractFractions,
  ZERO,
  getEarlier,
  getLater,
} from '@/src/score/fraction';
import { findVoice, getEventLength, getMeasureLength, getStaff } from '@/src/score/measure';
import type {
  Fraction,
  Measure,
  ScoreEvent,
  ScorePosition,
  SpannerMarker,
  StaffAddress,
  StaffDirection,
  Tuplet,
  Voice,
} from '@/src/score/types';
import { EditRefusal } from './command';
import type { ScoreDraft } from './draft';
import { mergeByOffset, setField } from './fields';
import { getRangeSpan } from './selectedEvents';
import type { RangeSelection } from './selection';
import { doSpansOverlap, getTupletSpan, isInSpan, isSpanInside, type Span } from './spans';
import { splitAtBarlines } from './splitEvent';
import { replaceSpan } from './voiceSpans';

export interface PassageEvent {
  readonly offset: Fraction;
  readonly length: Fraction;
  readonly event: ScoreEvent;
}

export interface VoicePassage {
  readonly number: number;
  readonly events: PassageEvent[];
  readonly tuplets: Tuplet[];
}

export interface StaffPassage {
  readonly voices: VoicePassage[];
  readonly directions: StaffDirection[];
  readonly spannerMarkers: SpannerMarker[];
}

/** The part of one measure that a passage covers. */
export interface TimelineMeasure extends Span {
  readonly measureIndex: number;
  /** A passage offset is a measure offset plus this. */
  readonly shift: Fraction;
}

export type Timeline = readonly TimelineMeasure[];

interface Timed {
  readonly offset: Fraction;
}

export function getRangeTimeline(measures: readonly Measure[], range: RangeSelection): Timeline {
  const timeline: TimelineMeasure[] = [];
  let shift = subtractFractions(ZERO, range.address.offset);
  for (
    let measureIndex = range.address.measureIndex;
    measureIndex <= range.end.measureIndex;
    measureIndex++
  ) {
    timeline.push({ measureIndex, shift, ...getRangeSpan(measures, range, measureIndex) });
    shift = addFractions(shift, getMeasureLength(measures[measureIndex]));
  }
  return timeline;
}

export function getTimelineLength(timeline: Timeline): Fraction {
  const last = timeline[timeline.length - 1];
  return addFractions(last.shift, last.end);
}

/** Returns where a passage of `length` ends when it starts at `start`, and appends the measures that it needs. */
export function preparePassageEnd(draft: ScoreDraft, start: ScorePosition, length: Fraction): ScorePosition {
  let { measureIndex } = start;
  let offset = addFractions(start.offset, length);
  while (compareFractions(offset, getMeasureLength(draft.measures[measureIndex])) > 0) {
    offset = subtractFractions(offset, getMeasureLength(draft.measures[measureIndex]));
    draft.extendTo(++measureIndex);
  }
  return { measureIndex, offset };
}

export function shiftOffsets<Item extends Timed>(items: readonly Item[], shift: Fraction): Item[] {
  return items.map((item) => ({ ...item, offset: addFractions(item.offset, shift) }));
}

/** Returns whether a direction lies in `span`. One on the closing barline goes with the end of its measure. */
export function isDirectionInSpan({ offset }: Timed, span: Span, measure: Measure): boolean {
  const measureLength = getMeasureLength(measure);
  return (
    isInSpan(offset, span) ||
    (areFractionsEqual(offset, span.end) && areFractionsEqual(offset, measureLength))
  );
}

/** Returns the index in `timeline` of the measure that holds `offset`. An end on a barline stays before it. */
export function findTimelineIndex(timeline: Timeline, offset: Fraction, isEnd = false): number {
  let low = 0;
  let high = timeline.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const order = compareFractions(timeline[middle].shift, offset);
    if (order < 0 || (order === 0 && !isEnd)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns `items` with measure offsets, in one list for each measure of `timeline`. */
export function distributeItems<Item extends Timed>(
  timeline: Timeline,
  items: readonly Item[],
  isEnd?: (item: Item) => boolean,
): Item[][] {
  const lists = timeline.map((): Item[] => []);
  for (const item of items) {
    const index = findTimelineIndex(timeline, item.offset, isEnd?.(item));
    lists[index].push({ ...item, offset: subtractFractions(item.offset, timeline[index].shift) });
  }
  return lists;
}

export function isLineEnd(marker: SpannerMarker): boolean {
  return marker.kind !== 'slur' && marker.edge === 'end';
}

function readVoice(voice: Voice, measure: Measure, span: TimelineMeasure, passage: VoicePassage): void {
  for (const tuplet of voice.tuplets ?? []) {
    const tupletSpan = getTupletSpan(tuplet);
    if (!doSpansOverlap(tupletSpan, span)) continue;
    if (!isSpanInside(tupletSpan, span)) throw new EditRefusal('Select the whole tuplet');
    passage.tuplets.push({ ...tuplet, offset: addFractions(tuplet.offset, span.shift) });
  }
  const isWholeMeasure = span.start.numerator === 0 && areFractionsEqual(span.end, getMeasureLength(measure));
  for (const event of voice.events) {
    let length = getEventLength(event, measure);
    if (!isWholeMeasure) {
      if (!isInSpan(event.offset, span)) continue;
      length = getEarlier(length, subtractFractions(span.end, event.offset));
    }
    passage.events.push({ offset: addFractions(event.offset, span.shift), length, event });
  }
}

/** Reads one staff, or only its voice `voiceNumber`. The markers include those on either edge of the passage, and ends without their opposite. */
export function readPassage(
  measures: readonly Measure[],
  timeline: Timeline,
  address: StaffAddress,
  voiceNumber?: number,
): StaffPassage {
  const passage: StaffPassage = { voices: [], directions: [], spannerMarkers: [] };
  for (const span of timeline) {
    const measure = measures[span.measureIndex];
    const { voices, directions, spannerMarkers } = getStaff(measure, address);
    for (const voice of voices) {
      if (voiceNumber !== undefined && voice.number !== voiceNumber) continue;
      let voicePassage = passage.voices.find((other) => other.number === voice.number);
      if (!voicePassage)
        passage.voices.push((voicePassage = { number: voice.number, events: [], tuplets: [] }));
      readVoice(voice, measure, span, voicePassage);
    }
    if (directions) {
      const inside = directions.filter((direction) => isDirectionInSpan(direction, span, measure));
      passage.directions.push(...shiftOffsets(inside, span.shift));
    }
    if (spannerMarkers) {
      const inside = spannerMarkers.filter(({ offset }) =>
        isSpanInside({ start: offset, end: offset }, span),
      );
      passage.spannerMarkers.push(...shiftOffsets(inside, span.shift));
    }
  }
  return { ...passage, voices: passage.voices.filter((voice) => voice.events.length > 0) };
}

/** Returns `events` with measure offsets and tied across barlines, in one list for each measure of `timeline`. */
function distributeEvents(
  draft: ScoreDraft,
  timeline: Timeline,
  events: readonly PassageEvent[],
): ScoreEvent[][] {
  const lists = timeline.map((): ScoreEvent[] => []);
  let index = 0;
  for (const { offset: passageOffset, length, event } of events) {
    while (index + 1 < timeline.length && compareFractions(timeline[index + 1].shift, passageOffset) <= 0)
      index++;
    const { measureIndex, shift, end } = timeline[index];
    const offset = subtractFractions(passageOffset, shift);
    const isWhole =
      !event.isMeasureRest &&
      areFractionsEqual(length, getDurationLength(event.duration)) &&
      compareFractions(addFractions(offset, length), end) <= 0;
    if (isWhole) {
      lists[index].push({ ...event, offset });
      continue;
    }
    let listIndex = index;
    for (const pieces of splitAtBarlines(draft, { measureIndex, offset }, event, length)) {
      lists[listIndex++].push(...pieces.events);
    }
  }
  return lists;
}

/** Overwrites one voice with `voice` along `timeline`. Refuses when a barline would cut a tuplet. */
export function writeVoicePassage(
  draft: ScoreDraft,
  timeline: Timeline,
  staff: StaffAddress,
  voice: VoicePassage,
): void {
  const tuplets = distributeItems(timeline, voice.tuplets);
  timeline.forEach((span, index) => {
    if (tuplets[index].some((tuplet) => !isSpanInside(getTupletSpan(tuplet), span))) {
      throw new EditRefusal('A tuplet would cross a barline, so nothing was changed');
    }
  });
  const events = distributeEvents(draft, timeline, voice.events);
  const address = { partId: staff.partId, staffIndex: staff.staffIndex, voiceNumber: voice.number };
  timeline.forEach(({ measureIndex, start, end }, index) => {
    const content = { events: events[index], tuplets: tuplets[index] };
    if (findVoice(draft.measures[measureIndex], address)) {
      replaceSpan(draft, address, { measureIndex, start, end, ...content });
    } else if (content.events.length > 0) {
      const added: Voice = { number: voice.number, events: content.events };
      draft.updateVoice(measureIndex, address, () => setField(added, 'tuplets', content.tuplets));
    }
  });
}

/** Overwrites the voices that `passage` has, and adds its directions and spanner markers. */
export function writePassage(
  draft: ScoreDraft,
  timeline: Timeline,
  address: StaffAddress,
  passage: StaffPassage,
): void {
  for (const voice of passage.voices) writeVoicePassage(draft, timeline, address, voice);
  const directions = distributeItems(timeline, passage.directions);
  const markers = distributeItems(timeline, passage.spannerMarkers, isLineEnd);
  timeline.forEach(({ measureIndex }, index) => {
    if (directions[index].length + markers[index].length === 0) return;
    draft.updateStaff(measureIndex, address, (staff) => {
      const withDirections = setField(
        staff,
        'directions',
        mergeByOffset(staff.directions, directions[index]),
      );
      return setField(withDirections, 'spannerMarkers', [...(staff.spannerMarkers ?? []), ...markers[index]]);
    });
  });
}

/** Returns the end of the last event of `passage`. */
export function getPassageEventsEnd(passage: StaffPassage): Fraction {
  return passage.voices
    .map(({ events }) => addFractions(events[events.length - 1].offset, events[events.length - 1].length))
    .reduce(getLater, ZERO);
}
