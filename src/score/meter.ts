import { createFraction } from './fraction';
import type { Fraction, TimeSignature } from './types';

export const FOUR_FOUR: TimeSignature = { numerator: 4, denominator: 4 };

export function getTimeSignatureLength({ numerator, denominator }: TimeSignature): Fraction {
  return createFraction(numerator, denominator);
}

/** Returns whether the beat is dotted, as in 6/8, 9/8 and 12/8. */
export function isCompoundMeter({ numerator }: TimeSignature): boolean {
  return numerator > 3 && numerator % 3 === 0;
}

/** Returns the length of the beat that the metronome and the opening tempo count. */
export function getBeatLength(timeSignature: TimeSignature): Fraction {
  return createFraction(isCompoundMeter(timeSignature) ? 3 : 1, timeSignature.denominator);
}

export function areTimeSignaturesEqual(left: TimeSignature, right: TimeSignature): boolean {
  return (
    left.numerator === right.numerator &&
    left.denominator === right.denominator &&
    left.symbol === right.symbol
  );
}

export function formatTimeSignature({ numerator, denominator }: TimeSignature): string {
  return `${numerator}/${denominator}`;
}
