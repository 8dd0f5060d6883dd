import { areFractionsEqual, compareFractions, ZERO } from '@/src/score/fraction';
import {
  comparePositions,
  findVoice,
  getEventEnd,
  getMeasureLength,
  getMetricOffset,
} from '@/src/score/measure';
import { getSoundingKey } from '@/src/score/pitch';
import { padVoice } from '@/src/score/rhythm';
import type { EventAddress, Measure, Note, ScoreEvent, ScorePosition } from '@/src/score/types';
import { moveAddress } from './selection';

type Measures = readonly Measure[];

export interface LocatedEvent {
  readonly address: EventAddress;
  readonly event: ScoreEvent;
}

function locateEvent(address: EventAddress, measureIndex: number, event: ScoreEvent): LocatedEvent {
  return { address: moveAddress(address, { measureIndex, offset: event.offset }), event };
}

export function hasNotes(event: ScoreEvent): boolean {
  return event.notes.length > 0;
}

export function isFullyTied(event: ScoreEvent): boolean {
  return hasNotes(event) && event.notes.every((note) => note.tieNext);
}

/** Returns the stored event that is in progress at `address`. */
export function findEventAt(measures: Measures, address: EventAddress): LocatedEvent | undefined {
  const measure = measures[address.measureIndex];
  const event = findVoice(measure, address)?.events.find(
    (candidate) =>
      compareFractions(candidate.offset, address.offset) <= 0 &&
      compareFractions(address.offset, getEventEnd(candidate, measure)) < 0,
  );
  return event && locateEvent(address, address.measureIndex, event);
}

/** Returns the first stored event of the voice that starts after `address` and matches. */
export function findNextEvent(
  measures: Measures,
  address: EventAddress,
  isMatch: (event: ScoreEvent) => boolean,
  lastMeasureIndex = measures.length - 1,
): LocatedEvent | undefined {
  const endIndex = Math.min(lastMeasureIndex, measures.length - 1);
  for (let index = address.measureIndex; index <= endIndex; index++) {
    for (const event of findVoice(measures[index], address)?.events ?? []) {
      const isAfter = index > address.measureIndex || compareFractions(event.offset, address.offset) > 0;
      if (isAfter && isMatch(event)) return locateEvent(address, index, event);
    }
  }
  return undefined;
}

/** Returns the last stored event of the voice that starts before `address` and matches. */
export function findPreviousEvent(
  measures: Measures,
  address: EventAddress,
  isMatch: (event: ScoreEvent) => boolean,
  firstMeasureIndex = 0,
): LocatedEvent | undefined {
  for (let index = address.measureIndex; index >= Math.max(firstMeasureIndex, 0); index--) {
    const events = findVoice(measures[index], address)?.events ?? [];
    for (let eventIndex = events.length - 1; eventIndex >= 0; eventIndex--) {
      const event = events[eventIndex];
      const isBefore = index < address.measureIndex || compareFractions(event.offset, address.offset) < 0;
      if (isBefore && isMatch(event)) return locateEvent(address, index, event);
    }
  }
  return undefined;
}

/** Returns `position`, or the start of the next measure when it is on a barline before one. */
export function crossBarline(measures: Measures, position: ScorePosition): ScorePosition {
  const { measureIndex, offset } = position;
  const isOnBarline = areFractionsEqual(offset, getMeasureLength(measures[measureIndex]));
  return isOnBarline && measureIndex + 1 < measures.length
    ? { measureIndex: measureIndex + 1, offset: ZERO }
    : { measureIndex, offset };
}

/** Returns where the event ends, within its own measure. */
export function getEndPosition(measures: Measures, { address, event }: LocatedEvent): ScorePosition {
  return { measureIndex: address.measureIndex, offset: getEventEnd(event, measures[address.measureIndex]) };
}

/** Returns the stored event of the voice that ends at `address`. */
export function findEventEndingAt(measures: Measures, address: EventAddress): LocatedEvent | undefined {
  const previous = findPreviousEvent(measures, address, () => true, address.measureIndex - 1);
  const end = previous && crossBarline(measures, getEndPosition(measures, previous));
  return end && comparePositions(end, address) === 0 ? previous : undefined;
}

export function findEqualNote(notes: readonly Note[], note: Note): Note | undefined {
  const soundingKey = getSoundingKey(note);
  return notes.find((other) => getSoundingKey(other) === soundingKey);
}

/** Returns the events of the voice in the measure of `address`, with rests in its gaps. */
export function getPaddedEvents(measures: Measures, address: EventAddress): readonly ScoreEvent[] {
  const measure = measures[address.measureIndex];
  const metricOffset = getMetricOffset(measure, measures[address.measureIndex - 1]);
  return padVoice(findVoice(measure, address), measure, metricOffset);
}

/** Returns the stored event or the padding rest that is in progress at `address`. */
export function getPaddedEventAt(measures: Measures, address: EventAddress): LocatedEvent {
  const events = getPaddedEvents(measures, address);
  const event = events.reduce((found, candidate) =>
    compareFractions(candidate.offset, address.offset) <= 0 ? candidate : found,
  );
  return locateEvent(address, address.measureIndex, event);
}

/** Returns where a note entered at `address` starts: never inside a stored event or between plain note values. */
export function snapAddress(measures: Measures, address: EventAddress): EventAddress {
  const stored = findEventAt(measures, address);
  if (stored) return stored.address;
  const isPlainOffset = Number.isInteger(Math.log2(address.offset.denominator));
  return isPlainOffset ? address : getPaddedEventAt(measures, address).address;
}
