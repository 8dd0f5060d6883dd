import { formatChordSymbol, parseChordSymbol, transposeChordSymbol } from '@/src/score/chordSymbol';
import {
  addFractions,
  compareFractions,
  convertToNumber,
  scaleFraction,
  subtractFractions,
  ZERO,
} from '@/src/score/fraction';
import { getMeasureLength, getMetricOffset } from '@/src/score/measure';
import { getBeatLength } from '@/src/score/meter';
import { getPart } from '@/src/score/parts';
import { getStaffNotation, invertInterval } from '@/src/score/transposition';
import type { ChordSymbolDirection, EventAddress, Fraction, Interval, Score } from '@/src/score/types';
import type { Edit } from '../command';
import { editScore } from '../editScore';
import { createCursor, moveAddress, type Selection } from '../selection';
import { listDirectionsAt, replaceDirection } from './directions';

export interface TypedChords {
  /** The time where typing began. */
  readonly start: EventAddress;
  /** Symbols at the pitch that the view shows. Each space moves on one beat. */
  readonly text: string;
  /** The text before this change. */
  readonly previousText: string;
  /** The score when typing began. A later beat that only `previousText` reached gets its symbol back from it. */
  readonly originalScore?: Score;
  readonly isConcertPitch: boolean;
}

function listBeatOffsets(score: Score, measureIndex: number): Fraction[] {
  const measure = score.measures[measureIndex];
  const beat = getBeatLength(measure.timeSignature);
  const metricOffset = getMetricOffset(measure, score.measures[measureIndex - 1]);
  const beatCount = Math.ceil(
    convertToNumber(addFractions(metricOffset, getMeasureLength(measure))) / convertToNumber(beat),
  );
  const offsets = Array.from({ length: beatCount }, (_, index) =>
    subtractFractions(scaleFraction(beat, index), metricOffset),
  );
  return [ZERO, ...offsets.filter((offset) => offset.numerator > 0)];
}

/** Returns the next (1) or previous (-1) beat, whatever note is in progress there. */
export function findAdjacentBeat(
  score: Score,
  address: EventAddress,
  direction: 1 | -1,
): EventAddress | undefined {
  const edgeIndex = direction > 0 ? 0 : -1;
  const offset = listBeatOffsets(score, address.measureIndex)
    .filter((beatOffset) => compareFractions(beatOffset, address.offset) * direction > 0)
    .at(edgeIndex);
  if (offset) return { ...address, offset };
  const measureIndex = address.measureIndex + direction;
  if (!score.measures[measureIndex]) return undefined;
  return moveAddress(address, {
    measureIndex,
    offset: listBeatOffsets(score, measureIndex).at(edgeIndex) ?? ZERO,
  });
}

function findChordSymbol(score: Score, address: EventAddress): ChordSymbolDirection | undefined {
  return listDirectionsAt(score, address).find((direction) => direction.kind === 'chordSymbol');
}

function getViewInterval(score: Score, address: EventAddress, isConcertPitch: boolean): Interval {
  const part = getPart(score, address.partId);
  return getStaffNotation(score.measures[address.measureIndex], part, address.staffIndex, isConcertPitch)
    .interval;
}

/** Returns the text that types the chord symbol at `address`. */
export function getChordText(score: Score, address: EventAddress, isConcertPitch: boolean): string {
  const symbol = findChordSymbol(score, address)?.symbol;
  if (!symbol) return '';
  return formatChordSymbol(transposeChordSymbol(symbol, getViewInterval(score, address, isConcertPitch)));
}

/** Returns the first word of `text` that is not a chord symbol. */
export function findInvalidChord(text: string): string | undefined {
  return text.split(/\s/).find((word) => word !== '' && !parseChordSymbol(word));
}

/**
 * Spreads typed chord symbols over the beats from `typed.start`, and selects the beat that typing has
 * reached. A word that is not a symbol, such as the "Csu" of "Csus4", leaves its beat as it is.
 */
export function typeChordSymbols(score: Score, selection: Selection, typed: TypedChords): Edit {
  const { originalScore = score } = typed;
  const words = typed.text.split(/\s/);
  const previousWords = typed.previousText.split(/\s/);
  const addresses = [typed.start];
  while (addresses.length < Math.max(words.length, previousWords.length)) {
    const next = findAdjacentBeat(score, addresses[addresses.length - 1], 1);
    if (!next) break;
    addresses.push(next);
  }
  const edit = editScore(score, selection, (draft) => {
    addresses.forEach((address, index) => {
      const word = words.at(index) ?? '';
      const written = parseChordSymbol(word);
      if (word === (previousWords.at(index) ?? '') || (word !== '' && !written)) return;
      const interval = invertInterval(getViewInterval(score, address, typed.isConcertPitch));
      const symbol = written && transposeChordSymbol(written, interval);
      const direction = symbol && { kind: 'chordSymbol' as const, offset: address.offset, symbol };
      const original = index > 0 ? findChordSymbol(originalScore, address) : undefined;
      replaceDirection(draft, address, findChordSymbol(score, address), direction ?? original);
    });
    const isOnSelectedBeat = words.length === 1 && selection.kind === 'entry';
    return isOnSelectedBeat
      ? selection
      : createCursor(addresses[Math.min(words.length, addresses.length) - 1]);
  });
  const hasUnplacedSymbol = words.slice(addresses.length).some((word) => word !== '');
  return hasUnplacedSymbol ? { ...edit, message: 'There are no more beats for these chords' } : edit;
}
