import { findPlainDuration, getDurationLength, PLAIN_DURATIONS } from '@/src/score/duration';
import { areFractionsEqual, compareFractions, scaleFraction, subtractFractions } from '@/src/score/fraction';
import type { Duration, Fraction, TupletRatio } from '@/src/score/types';
import type { NoteItem } from './items';

const UNDOTTED_DURATIONS = PLAIN_DURATIONS.filter((duration) => duration.dots === 0);
export const SHORTEST_LENGTH = getDurationLength(UNDOTTED_DURATIONS[UNDOTTED_DURATIONS.length - 1]);

/** Returns plain durations that add up to `length`, longest first, if there are any. */
function splitPlainLength(length: Fraction): Duration[] | undefined {
  if (SHORTEST_LENGTH.denominator % length.denominator !== 0) return undefined;
  const durations: Duration[] = [];
  let remaining = length;
  for (const duration of UNDOTTED_DURATIONS) {
    const last = findPlainDuration(remaining);
    if (last) return [...durations, last];
    while (compareFractions(getDurationLength(duration), remaining) <= 0) {
      durations.push(duration);
      remaining = subtractFractions(remaining, getDurationLength(duration));
    }
  }
  return durations;
}

function splitTupletLength(length: Fraction, tuplet: TupletRatio | undefined): Duration[] | undefined {
  if (!tuplet) return undefined;
  const writtenLength = scaleFraction(length, tuplet.actual, tuplet.normal);
  return splitPlainLength(writtenLength)?.map((duration) => ({ ...duration, tuplet }));
}

/** Returns the usual tuplet for a length that is not a sum of plain values: 3:2 for a twelfth. */
function inferRatio({ denominator }: Fraction): TupletRatio | undefined {
  let actual = denominator;
  while (actual % 2 === 0) actual /= 2;
  return actual === 1 ? undefined : { actual, normal: 2 ** Math.floor(Math.log2(actual)) };
}

/** Returns the shortest undotted value that holds `length`, in a tuplet that makes it last exactly that. */
function stretchDuration(length: Fraction): Duration {
  const fitting = UNDOTTED_DURATIONS.filter(
    (duration) => compareFractions(getDurationLength(duration), length) >= 0,
  );
  const duration = fitting.pop() ?? UNDOTTED_DURATIONS[0];
  const ratio = scaleFraction(getDurationLength(duration), length.denominator, length.numerator);
  return { ...duration, tuplet: { actual: ratio.numerator, normal: ratio.denominator } };
}

/** Returns the note values that last exactly `length`: that of `item` when it does, and several only if needed. */
export function findDurations(item: NoteItem, length: Fraction): Duration[] {
  if (item.notated && areFractionsEqual(item.notated.length, length)) return [item.notated.duration];
  const candidates = [
    splitTupletLength(length, item.ratio),
    splitPlainLength(length),
    splitTupletLength(length, inferRatio(length)),
  ];
  return (
    candidates.find((durations) => durations?.length === 1) ??
    candidates.find(Boolean) ?? [stretchDuration(length)]
  );
}
