import { findIndexAtOrBefore } from '@/src/playback/sortedSearch';
import type { Timeline } from '@/src/playback/timeline';
import { convertToNumber } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import { getBeatLength } from '@/src/score/meter';
import type { Measure, TimeSignature } from '@/src/score/types';

import { createNameEvent, META, type TimedEvent } from './track';

export const TICKS_PER_QUARTER = 960;

const TICKS_PER_WHOLE_NOTE = 4 * TICKS_PER_QUARTER;
const MIDI_CLOCKS_PER_WHOLE_NOTE = 96;
/** A tempo has three bytes. */
const MAX_MICROSECONDS_PER_QUARTER = 0xffffff;

interface TempoPoint {
  readonly seconds: number;
  readonly tick: number;
  readonly secondsPerWholeNote: number;
}

/** MIDI has no pickups, so an irregular measure takes the meter of its actual length where one exists. */
function getActualMeter({ timeSignature, irregularLength }: Measure): TimeSignature {
  if (!irregularLength) return timeSignature;
  const denominator = Math.max(timeSignature.denominator, irregularLength.denominator);
  const isMeter = Number.isInteger(Math.log2(irregularLength.denominator));
  return isMeter ? { numerator: convertToNumber(irregularLength) * denominator, denominator } : timeSignature;
}

/** Returns the title and every change of meter, key and tempo. A fermata is a slower tempo. */
export function createConductorEvents({ index, visits }: Timeline) {
  const events = [createNameEvent(index.score.title)];
  const tempoPoints: TempoPoint[] = [];
  const lastValues = new Map<string, string>();
  function addChange(tick: number, event: TimedEvent['event']): void {
    const value = JSON.stringify(event);
    if (lastValues.get(event.type) !== value) events.push({ tick: Math.round(tick), event });
    lastValues.set(event.type, value);
  }

  let startTick = 0;
  for (const { measureIndex, startSeconds } of visits) {
    const measure = index.score.measures[measureIndex];
    const { numerator, denominator } = getActualMeter(measure);
    const metronome = convertToNumber(getBeatLength(measure.timeSignature)) * MIDI_CLOCKS_PER_WHOLE_NOTE;
    const { fifths, mode } = measure.key;
    addChange(startTick, {
      ...META,
      type: 'timeSignature',
      numerator,
      denominator,
      metronome,
      thirtyseconds: 8,
    });
    addChange(startTick, { ...META, type: 'keySignature', key: fifths, scale: mode === 'minor' ? 1 : 0 });
    for (const { offset, seconds, secondsPerWholeNote } of index.getTiming(measureIndex).segments) {
      const tick = startTick + offset * TICKS_PER_WHOLE_NOTE;
      const microsecondsPerBeat = Math.min(
        MAX_MICROSECONDS_PER_QUARTER,
        Math.round((secondsPerWholeNote / 4) * 1e6),
      );
      tempoPoints.push({ seconds: startSeconds + seconds, tick, secondsPerWholeNote });
      addChange(tick, { ...META, type: 'setTempo', microsecondsPerBeat });
    }
    startTick += convertToNumber(getMeasureLength(measure)) * TICKS_PER_WHOLE_NOTE;
  }
  return { events, tempoPoints, endTick: Math.round(startTick) };
}

export function createTickConverter(tempoPoints: readonly TempoPoint[]): (seconds: number) => number {
  return (seconds) => {
    const point = tempoPoints[findIndexAtOrBefore(tempoPoints, 'seconds', seconds)];
    return Math.round(
      point.tick + ((seconds - point.seconds) / point.secondsPerWholeNote) * TICKS_PER_WHOLE_NOTE,
    );
  };
}
