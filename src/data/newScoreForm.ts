import { z } from 'zod';

import { addPart } from '@/src/editing/commands/parts';
import { createStartCursor } from '@/src/editing/selection';
import { createScore, type PartOptions } from '@/src/score/createScore';
import { getDurationLength } from '@/src/score/duration';
import { composerSchema, createIntegerTextSchema, tempoSchema, titleSchema } from '@/src/score/fieldSchemas';
import { compareFractions } from '@/src/score/fraction';
import { C_MAJOR } from '@/src/score/key';
import { MAX_PART_COUNT } from '@/src/score/limits';
import { FOUR_FOUR, getTimeSignatureLength } from '@/src/score/meter';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { Duration, KeySignature, Score, TimeSignature } from '@/src/score/types';

import { SCORE_TEMPLATES } from './templates';

const MAX_INITIAL_MEASURE_COUNT = 999;
const DEFAULT_MEASURE_COUNT = 16;

export interface Pickup {
  readonly name: string;
  readonly duration: Duration;
}

export const PICKUPS: readonly Pickup[] = [
  { name: 'Sixteenth note', duration: { base: '16th', dots: 0 } },
  { name: 'Eighth note', duration: { base: 'eighth', dots: 0 } },
  { name: 'Dotted eighth note', duration: { base: 'eighth', dots: 1 } },
  { name: 'Quarter note', duration: { base: 'quarter', dots: 0 } },
  { name: 'Dotted quarter note', duration: { base: 'quarter', dots: 1 } },
  { name: 'Half note', duration: { base: 'half', dots: 0 } },
  { name: 'Dotted half note', duration: { base: 'half', dots: 1 } },
  { name: 'Whole note', duration: { base: 'whole', dots: 0 } },
];

export function isPickupValid(pickup: Pickup, timeSignature: TimeSignature): boolean {
  return compareFractions(getDurationLength(pickup.duration), getTimeSignatureLength(timeSignature)) < 0;
}

export const newScoreSchema = z
  .object({
    title: titleSchema,
    composer: composerSchema,
    parts: z
      .array(z.custom<PartOptions>())
      .min(1, 'Add at least one instrument')
      .max(MAX_PART_COUNT, `Use at most ${MAX_PART_COUNT} instruments`),
    key: z.custom<KeySignature>(),
    timeSignature: z.custom<TimeSignature>(),
    pickup: z.custom<Pickup>().nullable(),
    tempoBpm: tempoSchema,
    measureCount: createIntegerTextSchema(1, MAX_INITIAL_MEASURE_COUNT),
  })
  .refine(({ pickup, timeSignature }) => !pickup || isPickupValid(pickup, timeSignature), {
    path: ['pickup'],
    message: 'Choose a pickup that is shorter than a measure',
  });

export type NewScoreFields = z.input<typeof newScoreSchema>;
export type NewScoreValues = z.output<typeof newScoreSchema>;

export function createDefaultFields(defaultTempo: number): NewScoreFields {
  return {
    title: '',
    composer: '',
    parts: [...SCORE_TEMPLATES[0].parts],
    key: C_MAJOR,
    timeSignature: FOUR_FOUR,
    pickup: null,
    tempoBpm: String(defaultTempo),
    measureCount: String(DEFAULT_MEASURE_COUNT),
  };
}

export function createScoreFromValues({ parts, pickup, ...options }: NewScoreValues): Score {
  const [firstPart, ...otherParts] = parts;
  const pickupLength = pickup ? getDurationLength(pickup.duration) : undefined;
  const initialScore = createScore({ ...options, parts: [firstPart], pickupLength });
  const cursor = createStartCursor(initialScore, FULL_SCORE_VIEW);
  // addPart numbers a repeated instrument, as it does in the Instruments sheet.
  return otherParts.reduce((score, part) => addPart(score, cursor, part).score, initialScore);
}
