import { convertToNumber } from '@/src/score/fraction';
import { getEventEnd } from '@/src/score/measure';
import { getSoundingKey } from '@/src/score/pitch';
import type { Measure, ScoreEvent } from '@/src/score/types';

import { getGapSeconds, getVelocityGain } from './articulation';
import { clampVelocity, getAttackVelocity, getReleaseVelocity } from './dynamics';
import { convertOffsetToSeconds, convertSecondsToOffset, type MeasureTiming } from './measureTiming';
import {
  expandGraceNotes,
  expandOrnament,
  expandTremolo,
  getArpeggioDelay,
  getGraceSeconds,
  MAX_GRACE_RATIO,
  type Stroke,
} from './ornaments';
import type { PartMarks, ScoreIndex, Span } from './scoreIndex';
import { findChainEnd, findContinuationIds, getNoteId, type PlayedEvent } from './tieChains';

/** Seconds are at 100% speed. */
export interface PlannedNote {
  readonly partId: string;
  /** The MIDI key at concert pitch, or the General MIDI percussion key. */
  readonly key: number;
  readonly startSeconds: number;
  readonly durationSeconds: number;
  /** The end of `durationSeconds` during which only the pedal holds the note. */
  readonly pedalSeconds?: number;
  readonly velocity: number;
  /** The level at the end of the note, for instruments that can swell. */
  readonly endVelocity: number;
}

/** One part of one visit of a measure. Its seconds count from the start of that visit. */
interface PartContext extends PartMarks {
  readonly index: ScoreIndex;
  readonly order: readonly number[];
  readonly orderIndex: number;
  readonly measure: Measure;
  readonly measureStart: number;
  readonly timing: MeasureTiming;
  readonly continuationIds: ReadonlySet<string>;
}

const PEDAL_TOLERANCE_SECONDS = 0.001;
/** Keeps a short note audible after grace notes or an arpeggio have delayed it. */
const MIN_LENGTH_RATIO = 0.25;
/** How far past the start of a measure a slur or pedal can start and still affect its tied notes. */
const SPAN_REACH_WHOLE_NOTES = 8;

function getNearbySpans(spans: readonly Span[], measureStart: number): Span[] {
  return spans.filter(
    ({ start, end }) => end > measureStart && start < measureStart + SPAN_REACH_WHOLE_NOTES,
  );
}

/** Returns the seconds at `offset` of the measure that plays at `targetOrderIndex`. */
function getSecondsAt({ index, order, orderIndex }: PartContext, targetOrderIndex: number, offset: number) {
  let seconds = convertOffsetToSeconds(index.getTiming(order[targetOrderIndex]), offset);
  for (let visit = orderIndex; visit < targetOrderIndex; visit++) {
    seconds += index.getTiming(order[visit]).durationSeconds;
  }
  return seconds;
}

/** Returns the seconds at the score `time`, or at the first repeat or jump before it. */
function getSecondsAtScoreTime(context: PartContext, time: number): number {
  const { order } = context;
  const { measureStarts } = context.index;
  let visit = context.orderIndex;
  while (time > measureStarts[order[visit] + 1] && order[visit + 1] === order[visit] + 1) visit++;
  const reachedTime = Math.min(time, measureStarts[order[visit] + 1]);
  return getSecondsAt(context, visit, reachedTime - measureStarts[order[visit]]);
}

/** Returns the written end of the last event of a tie chain, and the silence before that end. */
function getEnding(context: PartContext, { voice, orderIndex, event }: PlayedEvent) {
  const measureIndex = context.order[orderIndex];
  const measureStart = context.index.measureStarts[measureIndex];
  const onset = convertToNumber(event.offset);
  const end = convertToNumber(getEventEnd(event, context.index.score.measures[measureIndex]));
  const isSlurred = context.slurs.some(
    (slur) =>
      slur.staffIndex === voice.staffIndex &&
      slur.voiceNumber === voice.voiceNumber &&
      slur.start <= measureStart + onset &&
      measureStart + onset < slur.end,
  );
  const endSeconds = getSecondsAt(context, orderIndex, end);
  const seconds = endSeconds - getSecondsAt(context, orderIndex, onset);
  return { endSeconds, gapSeconds: getGapSeconds(event, seconds, isSlurred) };
}

/** Returns the strokes of an event. Grace notes take their time from it, so other onsets do not move. */
function planStrokes(context: PartContext, played: PlayedEvent, nextEvent: ScoreEvent | undefined): Stroke[] {
  const { event } = played;
  const { timing, measure } = context;
  const chords = event.tremolo?.kind === 'start' && nextEvent ? [event, nextEvent] : [event];
  const onset = convertToNumber(event.offset);
  const end = convertToNumber(getEventEnd(chords[chords.length - 1], measure));
  const onsetSeconds = convertOffsetToSeconds(timing, onset);
  const seconds = convertOffsetToSeconds(timing, end) - onsetSeconds;
  const { graceNotes = [], trailingGraceNotes = [] } = event;
  const secondsPerWholeNote = seconds / (end - onset);
  const maxGraceSeconds = seconds * MAX_GRACE_RATIO;
  const graceSeconds = getGraceSeconds(graceNotes, secondsPerWholeNote, maxGraceSeconds);
  const trailingSeconds = getGraceSeconds(trailingGraceNotes, secondsPerWholeNote, maxGraceSeconds / 2);
  const bodyStart = onsetSeconds + graceSeconds;
  const bodyEnd = onsetSeconds + seconds - trailingSeconds;
  const strokes = expandGraceNotes(graceNotes, onsetSeconds, graceSeconds).concat(
    expandGraceNotes(trailingGraceNotes, bodyEnd, trailingSeconds),
  );
  if (event.tremolo) return strokes.concat(expandTremolo(chords, bodyStart, bodyEnd));
  event.notes.forEach((note, noteIndex) => {
    const playedNote = { voice: played.voice, orderIndex: played.orderIndex, event, note };
    if (context.continuationIds.size > 0 && context.continuationIds.has(getNoteId(playedNote))) return;
    const last = findChainEnd(context.index.score, context.order, playedNote);
    const { endSeconds, gapSeconds } = getEnding(context, last);
    const startSeconds = bodyStart + getArpeggioDelay(event, noteIndex, (bodyEnd - bodyStart) / 2);
    const cutSeconds = trailingSeconds > 0 ? trailingSeconds : gapSeconds;
    const stroke = {
      key: getSoundingKey(note),
      startSeconds,
      endSeconds: Math.max(
        endSeconds - cutSeconds,
        startSeconds + (bodyEnd - startSeconds) * MIN_LENGTH_RATIO,
      ),
    };
    const ornament = noteIndex === event.notes.length - 1 ? event.ornaments?.[0] : undefined;
    if (ornament) strokes.push(...expandOrnament(ornament, note, stroke, measure.key.fifths));
    else strokes.push(stroke);
  });
  return strokes;
}

function getPedalledEndSeconds(context: PartContext, endSeconds: number): number {
  // Sums of seconds round differently, and a note that ends at a pedal change must not be caught by it.
  const heldUntilSeconds = endSeconds - PEDAL_TOLERANCE_SECONDS;
  for (const pedal of context.pedals) {
    const pressSeconds =
      pedal.start <= context.measureStart ? 0 : getSecondsAtScoreTime(context, pedal.start);
    if (pressSeconds >= heldUntilSeconds) break;
    const releaseSeconds = getSecondsAtScoreTime(context, pedal.end);
    if (releaseSeconds >= endSeconds) return releaseSeconds;
  }
  return endSeconds;
}

function planEvent(context: PartContext, played: PlayedEvent, nextEvent?: ScoreEvent): PlannedNote[] {
  const { dynamics, measureStart, timing } = context;
  const { event } = played;
  const onset = convertToNumber(event.offset);
  const isRepeated = event.tremolo !== undefined || event.ornaments?.[0] === 'trill';
  const velocityGain = getVelocityGain(event);
  const onsetSeconds = convertOffsetToSeconds(timing, onset);
  return planStrokes(context, played, nextEvent).map(({ key, startSeconds, endSeconds }) => {
    const isLaterStroke = isRepeated && startSeconds > onsetSeconds;
    const start = measureStart + (isLaterStroke ? convertSecondsToOffset(timing, startSeconds) : onset);
    const end = measureStart + convertSecondsToOffset(timing, endSeconds);
    const pedalledEndSeconds = getPedalledEndSeconds(context, endSeconds);
    return {
      partId: played.voice.partId,
      key,
      startSeconds,
      durationSeconds: pedalledEndSeconds - startSeconds,
      pedalSeconds: pedalledEndSeconds - endSeconds,
      velocity: clampVelocity(getAttackVelocity(dynamics, start) + (isLaterStroke ? 0 : velocityGain)),
      endVelocity: getReleaseVelocity(dynamics, start, end),
    };
  });
}

function planPart(context: PartContext, partId: string, notes: PlannedNote[]): void {
  context.measure.parts[partId].staves.forEach((staff, staffIndex) => {
    for (const { number: voiceNumber, events } of staff.voices) {
      const voice = { partId, staffIndex, voiceNumber };
      events.forEach((event, eventIndex) => {
        if (event.isCue || events[eventIndex - 1]?.tremolo?.kind === 'start') return;
        notes.push(
          ...planEvent(context, { voice, orderIndex: context.orderIndex, event }, events[eventIndex + 1]),
        );
      });
    }
  });
}

/**
 * Returns the notes that start in the measure `order[orderIndex]`, ascending by their seconds from
 * its start. Ties, pedals and the notes of a tied trill reach into the measures that play next.
 */
export function planMeasure(index: ScoreIndex, order: readonly number[], orderIndex: number): PlannedNote[] {
  const measureIndex = order[orderIndex];
  const measure = index.score.measures[measureIndex];
  const measureStart = index.measureStarts[measureIndex];
  const timing = index.getTiming(measureIndex);
  const notes: PlannedNote[] = [];
  index.marksByPartId.forEach(({ dynamics, slurs, pedals }, partId) => {
    if (measure.parts[partId].staves.every((staff) => staff.voices.length === 0)) return;
    const context = {
      index,
      order,
      orderIndex,
      measure,
      measureStart,
      timing,
      dynamics,
      slurs: getNearbySpans(slurs, measureStart),
      pedals: getNearbySpans(pedals, measureStart),
      continuationIds: findContinuationIds(index.score, order, orderIndex, partId),
    };
    planPart(context, partId, notes);
  });
  return notes.sort(compareStarts);
}

export function compareStarts(left: { startSeconds: number }, right: { startSeconds: number }): number {
  return left.startSeconds - right.startSeconds;
}
