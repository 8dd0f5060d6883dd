import { findPlainDuration, getDurationLength, QUARTER } from './duration';
import { convertToNumber } from './fraction';
import { getBeatLength } from './meter';
import type { MetronomeMark, Score, TimeSignature } from './types';

/** The tempo of a score until its first metronome mark. */
export const DEFAULT_METRONOME_MARK: MetronomeMark = { beatUnit: QUARTER, bpm: 120 };

/** Returns a mark whose `bpm` counts the beat of `timeSignature`. */
export function createMetronomeMark(bpm: number, timeSignature: TimeSignature): MetronomeMark {
  return { beatUnit: findPlainDuration(getBeatLength(timeSignature)) ?? QUARTER, bpm };
}

export function getWholeNotesPerMinute(mark: MetronomeMark): number {
  return mark.bpm * convertToNumber(getDurationLength(mark.beatUnit));
}

/** Returns the tempo at the start of `score`, in beats of its first time signature a minute. */
export function getOpeningTempoBpm(score: Score): number {
  const { directions = [], timeSignature } = score.measures[0];
  let mark = DEFAULT_METRONOME_MARK;
  for (const direction of directions) {
    if (direction.kind === 'tempo' && direction.offset.numerator === 0) mark = direction.metronome ?? mark;
  }
  return Math.round(getWholeNotesPerMinute(mark) / convertToNumber(getBeatLength(timeSignature)));
}
