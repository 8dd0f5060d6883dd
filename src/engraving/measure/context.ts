import { areFractionsEqual } from '@/src/score/fraction';
import { getEventEnd, getMeasureLength } from '@/src/score/measure';
import { getSoundingKey } from '@/src/score/pitch';
import type { Measure, MeasureStaff, ScoreEvent } from '@/src/score/types';

import type { LyricLineId, OpenSpanner, PartContext, StaffMarker } from './types';

export const EMPTY_CONTEXT: PartContext = { tiedKeys: [], openSpanners: [], openExtenders: [] };

export function areContextsEqual(left: PartContext, right: PartContext): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

export function findStartMarkers(staves: readonly MeasureStaff[]): StaffMarker[] {
  const starts: StaffMarker[] = [];
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    const markers = staves[staffIndex].spannerMarkers;
    if (!markers) continue;
    for (const marker of markers) if (marker.edge === 'start') starts.push({ marker, staffIndex });
  }
  return starts;
}

export function findEndMarker(staves: readonly MeasureStaff[], spannerId: string): StaffMarker | undefined {
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    const marker = staves[staffIndex].spannerMarkers?.find(
      ({ id, edge }) => id === spannerId && edge === 'end',
    );
    if (marker) return { marker, staffIndex };
  }
  return undefined;
}

function advanceSpanners(
  context: PartContext,
  staves: readonly MeasureStaff[],
  measureIndex: number,
): OpenSpanner[] {
  const openSpanners: OpenSpanner[] = [];
  for (const spanner of context.openSpanners) {
    if (!findEndMarker(staves, spanner.marker.id)) openSpanners.push(spanner);
  }
  for (const { marker, staffIndex } of findStartMarkers(staves)) {
    if (!findEndMarker(staves, marker.id)) openSpanners.push({ marker, staffIndex, measureIndex });
  }
  return openSpanners;
}

function endsAtBarline(event: ScoreEvent, measure: Measure): boolean {
  return areFractionsEqual(getEventEnd(event, measure), getMeasureLength(measure));
}

/** Returns the verses whose extender is still open after `events`. */
function advanceExtenders(openVerses: readonly number[], events: readonly ScoreEvent[]): readonly number[] {
  let verses = openVerses;
  for (let index = 0; index < events.length; index++) {
    const { notes, lyrics } = events[index];
    if (verses.length > 0 && notes.length === 0) verses = [];
    if (!lyrics) continue;
    const heldVerses = verses.filter((verse) => lyrics.every((lyric) => lyric.verse !== verse));
    verses = heldVerses.concat(lyrics.filter((lyric) => lyric.hasExtender).map((lyric) => lyric.verse));
  }
  return verses;
}

/** A quick test that spares most measures the search for what they leave open. */
function canLeaveOpen({ voices, spannerMarkers }: MeasureStaff): boolean {
  if (spannerMarkers) return true;
  for (let voiceIndex = 0; voiceIndex < voices.length; voiceIndex++) {
    const { events } = voices[voiceIndex];
    const { notes } = events[events.length - 1];
    for (let index = 0; index < notes.length; index++) if (notes[index].tieNext) return true;
    for (let index = 0; index < events.length; index++) if (events[index].lyrics) return true;
  }
  return false;
}

/** Returns the context that follows `measure`, given the `context` that precedes it. */
export function advanceContext(
  context: PartContext,
  measure: Measure,
  measureIndex: number,
  partId: string,
): PartContext {
  const { staves } = measure.parts[partId];
  if (context === EMPTY_CONTEXT && !staves.some(canLeaveOpen)) return context;
  const tiedKeys: number[] = [];
  const openExtenders: LyricLineId[] = [];
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    for (const { number: voiceNumber, events } of staves[staffIndex].voices) {
      const lastEvent = events[events.length - 1];
      for (const note of lastEvent.notes) {
        if (note.tieNext && endsAtBarline(lastEvent, measure)) tiedKeys.push(getSoundingKey(note));
      }
      const openVerses = context.openExtenders
        .filter((line) => line.staffIndex === staffIndex && line.voiceNumber === voiceNumber)
        .map((line) => line.verse);
      for (const verse of advanceExtenders(openVerses, events)) {
        if (endsAtBarline(lastEvent, measure)) openExtenders.push({ staffIndex, voiceNumber, verse });
      }
    }
  }
  const openSpanners = advanceSpanners(context, staves, measureIndex);
  const isEmpty = tiedKeys.length + openSpanners.length + openExtenders.length === 0;
  return isEmpty ? EMPTY_CONTEXT : { tiedKeys, openSpanners, openExtenders };
}
