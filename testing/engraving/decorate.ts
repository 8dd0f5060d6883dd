// Each function returns a step that adds to the first part of a score; `decorate` applies the steps.
import { createFraction } from '@/src/score/fraction';
import { getStaff } from '@/src/score/measure';
import type {
  EventAddress,
  GraceNote,
  Lyric,
  Measure,
  MeasureStaff,
  Note,
  Score,
  ScoreEvent,
  SpannerKind,
  SpannerMarker,
  StaffDirection,
} from '@/src/score/types';
import { updateEvent, updateMeasure, updateStaff } from '@/src/score/update';
import { parseVoice } from '@/src/score/voiceText';

type Decoration = (score: Score) => Score;

/** An event, by its index among the stored events of its voice. */
type EventIndexes = readonly [
  measureIndex: number,
  eventIndex: number,
  staffIndex?: number,
  voiceNumber?: number,
];

export function decorate(score: Score, ...decorations: Decoration[]): Score {
  return decorations.reduce((decorated, decoration) => decoration(decorated), score);
}

export function getAddress(
  score: Score,
  [measureIndex, eventIndex, staffIndex = 0, voiceNumber = 1]: EventIndexes,
): EventAddress {
  const partId = score.parts[0].id;
  const voice = getStaff(score.measures[measureIndex], { partId, staffIndex }).voices.find(
    ({ number }) => number === voiceNumber,
  );
  return {
    partId,
    staffIndex,
    voiceNumber,
    measureIndex,
    offset: voice?.events[eventIndex].offset ?? createFraction(0, 1),
  };
}

export function setEvent(indexes: EventIndexes, fields: Partial<ScoreEvent>): Decoration {
  return (score) => updateEvent(score, getAddress(score, indexes), (event) => ({ ...event, ...fields }));
}

/** Sets `fields` on the note at `noteIndex`, or on every note of the event. */
export function setNotes(indexes: EventIndexes, fields: Partial<Note>, noteIndex?: number): Decoration {
  return (score) =>
    updateEvent(score, getAddress(score, indexes), (event) => ({
      ...event,
      notes: event.notes.map((note, index) =>
        index === (noteIndex ?? index) ? { ...note, ...fields } : note,
      ),
    }));
}

export function setMeasure(measureIndex: number, fields: Partial<Measure>): Decoration {
  return (score) => updateMeasure(score, measureIndex, (measure) => ({ ...measure, ...fields }));
}

function changeStaff(
  score: Score,
  address: EventAddress,
  change: (staff: MeasureStaff) => Partial<MeasureStaff>,
): Score {
  return updateMeasure(score, address.measureIndex, (measure) =>
    updateStaff(measure, address, (staff) => ({ ...staff, ...change(staff) })),
  );
}

export function setStaff(measureIndex: number, fields: Partial<MeasureStaff>, staffIndex = 0): Decoration {
  return (score) => changeStaff(score, getAddress(score, [measureIndex, 0, staffIndex]), () => fields);
}

type WithoutOffset<Direction> = Direction extends StaffDirection ? Omit<Direction, 'offset'> : never;

export function addDirection(indexes: EventIndexes, direction: WithoutOffset<StaffDirection>): Decoration {
  return (score) => {
    const address = getAddress(score, indexes);
    return changeStaff(score, address, ({ directions = [] }) => ({
      directions: [...directions, { ...direction, offset: address.offset }],
    }));
  };
}

export function addSpanner(
  kind: SpannerKind,
  start: EventIndexes,
  end: EventIndexes,
  startGraceIndex?: number,
): Decoration {
  const id = [kind, ...start, ...end, startGraceIndex].join('-');
  const addMarker =
    (indexes: EventIndexes, fields: Pick<SpannerMarker, 'edge' | 'graceIndex'>): Decoration =>
    (score) => {
      const address = getAddress(score, indexes);
      const marker = {
        id,
        kind,
        offset: address.offset,
        ...fields,
        ...(kind === 'slur' && { voiceNumber: address.voiceNumber }),
      };
      return changeStaff(score, address, ({ spannerMarkers = [] }) => ({
        spannerMarkers: [...spannerMarkers, marker],
      }));
    };
  const startFields = {
    edge: 'start',
    ...(startGraceIndex !== undefined && { graceIndex: startGraceIndex }),
  } as const;
  return (score) => decorate(score, addMarker(start, startFields), addMarker(end, { edge: 'end' }));
}

/** Sets one syllable for each event of a measure. "la-" takes a hyphen, "la_" an extender, and "." none. */
export function addLyrics(measureIndex: number, text: string, verse = 1): Decoration {
  const decorations = text.split(' ').map((token, eventIndex): Decoration => {
    const lyric: Lyric = {
      verse,
      text: token.replace(/[-_]$/, ''),
      syllabic: token.endsWith('-') ? 'begin' : 'single',
      ...(token.endsWith('_') && { hasExtender: true }),
    };
    return (score) =>
      token === '.'
        ? score
        : updateEvent(score, getAddress(score, [measureIndex, eventIndex]), (event) => ({
            ...event,
            lyrics: [...(event.lyrics ?? []), lyric],
          }));
  });
  return (score) => decorate(score, ...decorations);
}

export function parseGraceNotes(text: string): GraceNote[] {
  return parseVoice(text).events.map(({ duration, notes }) => ({ duration, notes }));
}
