import { addFractions, compareFractions } from '@/src/score/fraction';
import type { Fraction, Tuplet } from '@/src/score/types';

/** From `start` up to, but not including, `end`. */
export interface Span {
  readonly start: Fraction;
  readonly end: Fraction;
}

export function getTupletSpan(tuplet: Tuplet): Span {
  return { start: tuplet.offset, end: addFractions(tuplet.offset, tuplet.length) };
}

export function isInSpan(offset: Fraction, span: Span): boolean {
  return compareFractions(span.start, offset) <= 0 && compareFractions(offset, span.end) < 0;
}

export function doSpansOverlap(left: Span, right: Span): boolean {
  return compareFractions(left.start, right.end) < 0 && compareFractions(right.start, left.end) < 0;
}

export function isSpanInside(inner: Span, outer: Span): boolean {
  return compareFractions(outer.start, inner.start) <= 0 && compareFractions(inner.end, outer.end) <= 0;
}
