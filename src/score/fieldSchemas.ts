import { z } from 'zod';

import { MAX_TEMPO_BPM, MAX_TITLE_LENGTH, MIN_TEMPO_BPM } from './limits';

/** Returns a schema that parses typed text as a whole number from `minimum` to `maximum`. */
export function createIntegerTextSchema(minimum: number, maximum: number) {
  const message = `Enter a whole number from ${minimum} to ${maximum}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}

const shortTextSchema = z.string().trim().max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`);

export const titleSchema = shortTextSchema.min(1, 'Enter a title');
export const composerSchema = shortTextSchema;
export const nameSchema = shortTextSchema.min(1, 'Enter a name');
export const tempoSchema = createIntegerTextSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM);
