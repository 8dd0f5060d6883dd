import { DURATION_BASES } from './enums';
import { areFractionsEqual, createFraction, scaleFraction } from './fraction';
import { MAX_DOT_COUNT } from './limits';
import type { Duration, DurationBase, Fraction } from './types';

export const QUARTER: Duration = { base: 'quarter', dots: 0 };

/** Every duration without a tuplet, longest first. */
export const PLAIN_DURATIONS: readonly Duration[] = DURATION_BASES.flatMap((base) =>
  Array.from({ length: MAX_DOT_COUNT + 1 }, (_, index) => ({ base, dots: MAX_DOT_COUNT - index })),
);

function computeLengthsByDotCount(baseIndex: number): Fraction[] {
  const baseLength = createFraction(2, 2 ** baseIndex);
  return Array.from({ length: MAX_DOT_COUNT + 1 }, (_, dots) =>
    scaleFraction(baseLength, 2 ** (dots + 1) - 1, 2 ** dots),
  );
}

const PLAIN_LENGTHS = Object.fromEntries(
  DURATION_BASES.map((base, baseIndex) => [base, computeLengthsByDotCount(baseIndex)]),
) as Record<DurationBase, Fraction[]>;

/** Returns base × (2 − 2^−dots) × normal / actual, in whole notes. */
export function getDurationLength(duration: Duration): Fraction {
  const length = PLAIN_LENGTHS[duration.base][duration.dots];
  return duration.tuplet ? scaleFraction(length, duration.tuplet.normal, duration.tuplet.actual) : length;
}

/** Returns the single duration without a tuplet that lasts `length`, if there is one. */
export function findPlainDuration(length: Fraction): Duration | undefined {
  return PLAIN_DURATIONS.find((duration) => areFractionsEqual(getDurationLength(duration), length));
}

/** Returns the number of flags or beams: 0 for a quarter note or longer, 1 for an eighth. */
export function getFlagCount(base: DurationBase): number {
  return Math.max(0, DURATION_BASES.indexOf(base) - DURATION_BASES.indexOf('quarter'));
}
