import { ZERO } from './fraction';
import { STANDARD_FRETBOARD } from './fretboard';
import { createId } from './id';
import { INSTRUMENTS } from './instruments';
import { createFollowingMeasure } from './measure';
import { createMetronomeMark } from './tempo';
import type {
  Clef,
  Fraction,
  InstrumentId,
  KeySignature,
  Measure,
  MeasurePart,
  Part,
  Score,
  StaffType,
  TimeSignature,
} from './types';

export const DEFAULT_PART_VOLUME = 0.8;

export interface PartOptions {
  readonly instrument: InstrumentId;
  readonly name?: string;
  readonly shortName?: string;
  /** One for each staff. Defaults to the instrument's clefs. */
  readonly clefs?: readonly Clef[];
  readonly hasLinkedTab?: boolean;
}

export interface ScoreOptions {
  readonly title: string;
  readonly composer: string;
  readonly parts: readonly PartOptions[];
  readonly key: KeySignature;
  readonly timeSignature: TimeSignature;
  readonly tempoBpm: number;
  /** Full measures. A pickup comes before them. */
  readonly measureCount: number;
  readonly pickupLength?: Fraction;
}

function getClefs(options: PartOptions): readonly Clef[] {
  return options.clefs ?? INSTRUMENTS[options.instrument].clefs;
}

function getStaffType(options: PartOptions): StaffType {
  if (options.instrument === 'drums') return 'percussion';
  if (options.hasLinkedTab) return 'tabLinked';
  return getClefs(options).length > 1 ? 'grand' : 'standard';
}

export function createPart(options: PartOptions): Part {
  const instrument = INSTRUMENTS[options.instrument];
  return {
    id: createId(),
    instrument: options.instrument,
    name: options.name ?? instrument.name,
    shortName: options.shortName ?? instrument.shortName,
    transposition: instrument.transposition,
    staffType: getStaffType(options),
    staffCount: getClefs(options).length,
    ...((options.instrument === 'guitar' || options.hasLinkedTab) && { fretboard: STANDARD_FRETBOARD }),
    isMuted: false,
    isSolo: false,
    volume: DEFAULT_PART_VOLUME,
  };
}

export function createEmptyMeasurePart(options: PartOptions): MeasurePart {
  return { staves: getClefs(options).map((clef) => ({ clef, voices: [] })) };
}

export function createScore(options: ScoreOptions): Score {
  const { timeSignature, pickupLength } = options;
  const parts = options.parts.map(createPart);
  const firstMeasure: Measure = {
    id: createId(),
    timeSignature,
    key: options.key,
    ...(pickupLength && { irregularLength: pickupLength }),
    directions: [
      { kind: 'tempo', offset: ZERO, metronome: createMetronomeMark(options.tempoBpm, timeSignature) },
    ],
    parts: Object.fromEntries(
      parts.map((part, index) => [part.id, createEmptyMeasurePart(options.parts[index])]),
    ),
  };
  const followingCount = options.measureCount - (pickupLength ? 0 : 1);
  const followingMeasures = Array.from({ length: followingCount }, () =>
    createFollowingMeasure(firstMeasure),
  );
  return {
    id: createId(),
    title: options.title,
    composer: options.composer,
    parts,
    measures: [firstMeasure, ...followingMeasures],
  };
}
