import type { Fraction } from './types';

export const ZERO: Fraction = { numerator: 0, denominator: 1 };

export function getGreatestCommonDivisor(left: number, right: number): number {
  let dividend = Math.abs(left);
  let divisor = Math.abs(right);
  while (divisor > 0) {
    const remainder = dividend % divisor;
    dividend = divisor;
    divisor = remainder;
  }
  return dividend;
}

/** Returns `numerator / denominator` in lowest terms. `denominator` must be positive. */
export function createFraction(numerator: number, denominator: number): Fraction {
  if (numerator === 0) return ZERO;
  const divisor = getGreatestCommonDivisor(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(
    left.numerator * right.denominator + right.numerator * left.denominator,
    left.denominator * right.denominator,
  );
}

export function subtractFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(
    left.numerator * right.denominator - right.numerator * left.denominator,
    left.denominator * right.denominator,
  );
}

/** Returns `fraction * numerator / denominator`. */
export function scaleFraction(fraction: Fraction, numerator: number, denominator = 1): Fraction {
  return createFraction(fraction.numerator * numerator, fraction.denominator * denominator);
}

/** Returns a negative number, zero or a positive number, as a sort comparator does. */
export function compareFractions(left: Fraction, right: Fraction): number {
  return left.numerator * right.denominator - right.numerator * left.denominator;
}

export function areFractionsEqual(left: Fraction, right: Fraction): boolean {
  return left.numerator === right.numerator && left.denominator === right.denominator;
}

/** Equal fractions give the same number, so the result also serves as a map key. */
export function convertToNumber(fraction: Fraction): number {
  return fraction.numerator / fraction.denominator;
}

export function formatFraction(fraction: Fraction): string {
  return `${fraction.numerator}/${fraction.denominator}`;
}

export function getEarlier(left: Fraction, right: Fraction): Fraction {
  return compareFractions(left, right) <= 0 ? left : right;
}

export function getLater(left: Fraction, right: Fraction): Fraction {
  return compareFractions(left, right) >= 0 ? left : right;
}
