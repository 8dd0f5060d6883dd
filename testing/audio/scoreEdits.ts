import { buildScore, type BuildOptions } from '@/src/score/buildScore';
import { createFraction } from '@/src/score/fraction';
import type {
  InstrumentId,
  Measure,
  MeasureStaff,
  Part,
  Score,
  ScoreEvent,
  SpannerKind,
  StaffDirection,
} from '@/src/score/types';
import { updateEvent, updateMeasure, updateStaff } from '@/src/score/update';

/** A measure index, and a number of quarter notes into that measure. */
export type Beat = readonly [measureIndex: number, quarterCount: number];

/** At 60 BPM, so that a quarter note lasts one second. */
export function buildMelody(text: string, instrument: InstrumentId = 'flute', options?: BuildOptions): Score {
  return buildScore([{ instrument, staves: [text] }], { tempoBpm: 60, ...options });
}

export function getBeatPosition([measureIndex, quarterCount]: Beat) {
  return { measureIndex, offset: createFraction(quarterCount, 4) };
}

export function changeMeasure(score: Score, measureIndex: number, changes: Partial<Measure>): Score {
  return updateMeasure(score, measureIndex, (measure) => ({ ...measure, ...changes }));
}

export function changePart(score: Score, partIndex: number, changes: Partial<Part>): Score {
  return {
    ...score,
    parts: score.parts.map((part, index) => (index === partIndex ? { ...part, ...changes } : part)),
  };
}

export function changeEvent(score: Score, beat: Beat, changes: Partial<ScoreEvent>): Score {
  const address = { partId: score.parts[0].id, staffIndex: 0, voiceNumber: 1, ...getBeatPosition(beat) };
  return updateEvent(score, address, (event) => ({ ...event, ...changes }));
}

function changeFirstStaves(
  score: Score,
  measureIndex: number,
  update: (staff: MeasureStaff) => MeasureStaff,
) {
  return updateMeasure(score, measureIndex, (measure) =>
    score.parts.reduce(
      (result, part) => updateStaff(result, { partId: part.id, staffIndex: 0 }, update),
      measure,
    ),
  );
}

function addDirection(score: Score, measureIndex: number, direction: StaffDirection): Score {
  return changeFirstStaves(score, measureIndex, (staff) => ({
    ...staff,
    directions: [...(staff.directions ?? []), direction],
  }));
}

/** Adds the dynamic to every part. */
export function addDynamic(score: Score, beat: Beat, value: string): Score {
  return addDirection(score, beat[0], { kind: 'dynamic', offset: getBeatPosition(beat).offset, value });
}

/** Adds the text to every part. */
export function addStaffText(score: Score, beat: Beat, text: string): Score {
  const { offset } = getBeatPosition(beat);
  return addDirection(score, beat[0], { kind: 'text', offset, text, placement: 'below' });
}

export function addSpanner(score: Score, kind: SpannerKind, start: Beat, end: Beat): Score {
  const id = `${kind} ${start}`;
  const addMarker = (source: Score, edge: 'start' | 'end', beat: Beat) =>
    changeFirstStaves(source, beat[0], (staff) => ({
      ...staff,
      spannerMarkers: [
        ...(staff.spannerMarkers ?? []),
        { id, kind, edge, offset: getBeatPosition(beat).offset, voiceNumber: 1 },
      ],
    }));
  return addMarker(addMarker(score, 'start', start), 'end', end);
}
