import { getDurationLength, PLAIN_DURATIONS } from './duration';
import {
  addFractions,
  compareFractions,
  convertToNumber,
  createFraction,
  subtractFractions,
  ZERO,
} from './fraction';
import { getEventEnd, getMeasureLength } from './measure';
import { getBeatLength, getTimeSignatureLength, isCompoundMeter } from './meter';
import type { Duration, Fraction, Measure, ScoreEvent, TimeSignature, Voice } from './types';

export const MEASURE_REST: ScoreEvent = {
  offset: ZERO,
  duration: { base: 'whole', dots: 0 },
  notes: [],
  isMeasureRest: true,
};

const SHORTEST_LENGTH = createFraction(1, 128);

/** Returns whether a rest of `duration` that starts at `start` in the meter leaves the beats visible. */
function isRestAligned(duration: Duration, start: Fraction, timeSignature: TimeSignature): boolean {
  const length = convertToNumber(getDurationLength(duration));
  const position = convertToNumber(start);
  const beat = convertToNumber(getBeatLength(timeSignature));
  if (length < beat) {
    const positionInBeat = position % beat;
    const unit = 1 / timeSignature.denominator;
    return duration.dots === 0 && length <= unit && positionInBeat % length === 0;
  }
  const isTripleMeter = convertToNumber(getTimeSignatureLength(timeSignature)) / beat === 3;
  const beatDotCount = isCompoundMeter(timeSignature) ? 1 : 0;
  return duration.dots === beatDotCount && position % length === 0 && (length === beat || !isTripleMeter);
}

/**
 * Returns rests that fill `start` to `end` of a measure and show its beats. `metricOffset` comes
 * from `getMetricOffset`. A remainder shorter than a 128th note stays unfilled.
 */
export function createRests(
  start: Fraction,
  end: Fraction,
  timeSignature: TimeSignature,
  metricOffset: Fraction,
): ScoreEvent[] {
  const rests: ScoreEvent[] = [];
  let offset = start;
  while (compareFractions(subtractFractions(end, offset), SHORTEST_LENGTH) >= 0) {
    const remaining = subtractFractions(end, offset);
    const metricStart = addFractions(offset, metricOffset);
    const fitting = PLAIN_DURATIONS.filter(
      (candidate) => compareFractions(getDurationLength(candidate), remaining) <= 0,
    );
    // No rest is aligned after an incomplete imported tuplet.
    const duration =
      fitting.find((candidate) => isRestAligned(candidate, metricStart, timeSignature)) ?? fitting[0];
    rests.push({ offset, duration, notes: [] });
    offset = addFractions(offset, getDurationLength(duration));
  }
  return rests;
}

/** Returns the events of `voice` with rests in its gaps, so that they add up to the measure. */
export function padVoice(
  voice: Voice | undefined,
  measure: Measure,
  metricOffset: Fraction,
): readonly ScoreEvent[] {
  if (!voice) return [MEASURE_REST];
  const events: ScoreEvent[] = [];
  let filledUntil = ZERO;
  const fillUntil = (offset: Fraction) => {
    if (compareFractions(filledUntil, offset) >= 0) return;
    events.push(...createRests(filledUntil, offset, measure.timeSignature, metricOffset));
  };
  for (const event of voice.events) {
    fillUntil(event.offset);
    events.push(event);
    filledUntil = getEventEnd(event, measure);
  }
  fillUntil(getMeasureLength(measure));
  return events;
}
