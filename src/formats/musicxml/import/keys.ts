// A file has written keys for each staff. The model has one concert key, and derives the written ones.
import { C_MAJOR } from '@/src/score/key';
import { SEMITONES_PER_OCTAVE } from '@/src/score/pitch';
import { fitIntervalToKey, getIntervalFifths } from '@/src/score/transposition';
import type { Interval, KeySignature } from '@/src/score/types';
import type { PartDescription } from './describePart';
import { wrapFifths } from './readAttributes';
import { getStaffValue } from './sourcePart';

/** A staff at concert pitch states the key directly, while a horn or trumpet is often written in C. */
const CONCERT_STAFF_WEIGHT = 4;

/** Returns the concert key that most staves agree on in the measure `measureIndex`. */
export function findConcertKey(parts: readonly PartDescription[], measureIndex: number): KeySignature {
  const weights = new Map<number, number>();
  let best = { key: C_MAJOR, weight: 0 };
  for (const { part, source, sourceStaffIndexes } of parts) {
    if (part.staffType === 'percussion') continue;
    const { keys, transpositions } = source.measures[measureIndex];
    for (const staffIndex of sourceStaffIndexes) {
      const written = getStaffValue(keys, staffIndex);
      const intervalFifths = getIntervalFifths(getStaffValue(transpositions, staffIndex));
      const fifths = wrapFifths(written.fifths - intervalFifths);
      const weight = (weights.get(fifths) ?? 0) + (intervalFifths === 0 ? CONCERT_STAFF_WEIGHT : 1);
      weights.set(fifths, weight);
      if (weight > best.weight)
        best = { key: fifths === written.fifths ? written : { ...written, fifths }, weight };
    }
  }
  return best.key;
}

function getWrittenFifths(transposition: Interval, concertFifths: number): number {
  return concertFifths + getIntervalFifths(fitIntervalToKey(transposition, concertFifths));
}

/**
 * Returns the transposition of a part in the measure `measureIndex`, spelled so that the concert key
 * gives the written key of the file where a spelling does.
 */
export function findTransposition(
  { part, source, sourceStaffIndexes }: PartDescription,
  measureIndex: number,
  concertFifths: number,
): Interval {
  const [staffIndex] = sourceStaffIndexes;
  const { transpositions, keys } = source.measures[measureIndex];
  const stated = getStaffValue(transpositions, staffIndex);
  const opening = getStaffValue(source.measures[0].transpositions, staffIndex);
  const transposition = stated.chromatic === opening.chromatic ? part.transposition : stated;
  const excessFifths =
    getWrittenFifths(transposition, concertFifths) - getStaffValue(keys, staffIndex).fifths;
  if (Math.abs(excessFifths) !== SEMITONES_PER_OCTAVE || getIntervalFifths(transposition) === 0)
    return transposition;
  const fitted = fitIntervalToKey(transposition, concertFifths);
  return { ...fitted, diatonic: fitted.diatonic + Math.sign(excessFifths) };
}

/** Returns the written key of a staff when it does not follow from the concert key. */
export function findKeyOverride(
  writtenFifths: number,
  transposition: Interval,
  concertFifths: number,
): number | undefined {
  return getWrittenFifths(transposition, concertFifths) === writtenFifths ? undefined : writtenFifths;
}
