import { convertToNumber } from '@/src/score/fraction';
import { getMeasureLength, getMetricOffset } from '@/src/score/measure';
import { getBeatLength, getTimeSignatureLength } from '@/src/score/meter';

import { MAX_VELOCITY } from './dynamics';
import { convertOffsetToSeconds, getSecondsPerWholeNote } from './measureTiming';
import { COUNT_IN_CHANNEL, METRONOME_PART_ID } from './mix';
import type { PlannedNote } from './planMeasure';
import { METRONOME_KEYS } from './sampleSets';
import type { ScoreIndex } from './scoreIndex';

const CLICK_SECONDS = 0.1;
const BEAT_VELOCITY = 100;
const ROUNDING_TOLERANCE_BEATS = 1e-9;

/** Returns a click for each beat from `startOffset` of a measure up to `endOffset`. Offsets can be negative. */
function planBeats(
  { score }: ScoreIndex,
  measureIndex: number,
  startOffset: number,
  endOffset: number,
  getSeconds: (offset: number) => number,
): PlannedNote[] {
  const measure = score.measures[measureIndex];
  const metricOffset = convertToNumber(getMetricOffset(measure, score.measures[measureIndex - 1]));
  const beatLength = convertToNumber(getBeatLength(measure.timeSignature));
  const beatsPerMeasure = convertToNumber(getTimeSignatureLength(measure.timeSignature)) / beatLength;
  const getNextBeat = (offset: number) =>
    Math.ceil((metricOffset + offset) / beatLength - ROUNDING_TOLERANCE_BEATS);
  const clicks: PlannedNote[] = [];
  for (let beat = getNextBeat(startOffset); beat < getNextBeat(endOffset); beat++) {
    const isAccented = beat % beatsPerMeasure === 0;
    const velocity = isAccented ? MAX_VELOCITY : BEAT_VELOCITY;
    clicks.push({
      partId: METRONOME_PART_ID,
      key: isAccented ? METRONOME_KEYS.accent : METRONOME_KEYS.beat,
      startSeconds: getSeconds(beat * beatLength - metricOffset),
      durationSeconds: CLICK_SECONDS,
      velocity,
      endVelocity: velocity,
    });
  }
  return clicks;
}

/** Returns the clicks of a measure, in seconds from its start. */
export function planClicks(index: ScoreIndex, measureIndex: number): PlannedNote[] {
  const length = convertToNumber(getMeasureLength(index.score.measures[measureIndex]));
  const timing = index.getTiming(measureIndex);
  return planBeats(index, measureIndex, 0, length, (offset) => convertOffsetToSeconds(timing, offset));
}

/** Returns one full measure of clicks that leads up to `offset` of a measure, in seconds from the first. */
export function planCountIn(index: ScoreIndex, measureIndex: number, offset: number) {
  const measure = index.score.measures[measureIndex];
  const length = convertToNumber(getTimeSignatureLength(measure.timeSignature));
  const secondsPerWholeNote = getSecondsPerWholeNote(
    index.tempoCurve,
    index.measureStarts[measureIndex] + offset,
  );
  const getSeconds = (beatOffset: number) => (beatOffset - offset + length) * secondsPerWholeNote;
  const clicks = planBeats(index, measureIndex, offset - length, offset, getSeconds);
  return {
    clicks: clicks.map((click) => ({ ...click, partId: COUNT_IN_CHANNEL.partId })),
    durationSeconds: getSeconds(offset),
  };
}
