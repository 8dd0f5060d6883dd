import { INSTRUMENTS } from '@/src/score/instruments';
import type { InstrumentId, Part } from '@/src/score/types';

import type { SampleSetId } from './sampleSets';

export const METRONOME_PART_ID = 'metronome';

/** The mixer channel of one part. */
export interface Channel {
  readonly partId: string;
  readonly sampleSetId: SampleSetId;
  /** Linear. Zero for a part that is muted or left out by a solo. */
  readonly gain: number;
  /** -1 for left, 1 for right. */
  readonly pan: number;
}

/** The gain of a single melodic part. Simultaneous notes add in power, so more of them get less. */
const SOLO_LINE_GAIN = 3.2;
const CHORDAL_PART_NOTE_COUNT = 3;
const AUDITION_GAIN = 2;
const MAX_PAN = 0.5;
export const LIMITER_THRESHOLD = 0.8;
const LIMITER_CEILING = 0.98;

export const METRONOME_CHANNEL: Channel = {
  partId: METRONOME_PART_ID,
  sampleSetId: 'metronome',
  gain: 0.8,
  pan: 0,
};

/** The count-in sounds whether or not the metronome is on. */
export const COUNT_IN_CHANNEL: Channel = { ...METRONOME_CHANNEL, partId: 'countIn' };

/** Returns the channel of the notes that a key, fret or pad sounds. It ignores the mix. */
export function getAuditionChannel(instrument: InstrumentId): Channel {
  return { partId: 'audition', sampleSetId: instrument, gain: AUDITION_GAIN, pan: 0 };
}

/** Returns the part's volume, or zero when it is silent. A solo part sounds alone, even if it is muted. */
export function getAudibleVolume(part: Part, parts: readonly Part[]): number {
  const isAudible = parts.some((other) => other.isSolo) ? part.isSolo : !part.isMuted;
  return isAudible ? part.volume : 0;
}

function estimateNoteCount({ instrument }: Part): number {
  const isChordal = ['keyboard', 'plucked', 'percussion'].includes(INSTRUMENTS[instrument].family);
  return isChordal ? CHORDAL_PART_NOTE_COUNT : 1;
}

/** Returns a channel for each part, spread from left to right in score order. */
export function getChannels(parts: readonly Part[]): Channel[] {
  const noteCount = parts.reduce((sum, part) => sum + estimateNoteCount(part), 0);
  return parts.map((part, index) => ({
    partId: part.id,
    sampleSetId: part.instrument,
    gain: (getAudibleVolume(part, parts) * SOLO_LINE_GAIN) / Math.sqrt(noteCount),
    pan: (MAX_PAN * (2 * index + 1 - parts.length)) / parts.length,
  }));
}

/** Passes the mix unchanged up to a threshold, and rounds off the rare peaks above it below full scale. */
export function limitAmplitude(amplitude: number): number {
  const excess = Math.abs(amplitude) - LIMITER_THRESHOLD;
  if (excess <= 0) return amplitude;
  const range = LIMITER_CEILING - LIMITER_THRESHOLD;
  return Math.sign(amplitude) * (LIMITER_THRESHOLD + range * Math.tanh(excess / range));
}
