import { INSTRUMENT_IDS } from '@/src/score/enums';

/** The rate of every sample file, audio context and exported file. */
export const SAMPLE_RATE_HZ = 44_100;

export const SAMPLE_SET_IDS = [...INSTRUMENT_IDS, 'metronome'] as const;

export type SampleSetId = (typeof SAMPLE_SET_IDS)[number];

export const METRONOME_KEYS = { accent: 76, beat: 77 } as const;

/** One recorded note in the audio file of a sample set. */
export interface SampleZone {
  readonly key: number;
  /** The measured deviation of the recording from equal temperament. Absent for an unpitched sound. */
  readonly tuningCents?: number;
  readonly startFrame: number;
  readonly frameCount: number;
  /** The frames from this one to the end of the zone repeat seamlessly. Absent for a sound that decays. */
  readonly loopStartFrame?: number;
}

/** The zones of each sample set, ascending by key. */
export type SampleManifest = Readonly<Record<SampleSetId, readonly SampleZone[]>>;
