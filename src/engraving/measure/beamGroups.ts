import { getFlagCount } from '@/src/score/duration';
import { convertToNumber } from '@/src/score/fraction';
import { isCompoundMeter } from '@/src/score/meter';
import type { TimeSignature, Tuplet } from '@/src/score/types';

import { TIME_EPSILON } from '../numbers';
import type { ChordLayout, PartInput, VoiceLayout } from './types';

const EIGHTH = 1 / 8;
const QUARTER = 1 / 4;
/** Three beats of wider leaps are beamed by the beat, which keeps their stems short. */
const MAX_LONG_RUN_RANGE_STEPS = 8;

/** Returns the index of the beat that contains `time`, where a beat is what one beam may span. */
function getBeatIndex(time: number, timeSignature: TimeSignature): number {
  const { numerator, denominator } = timeSignature;
  const position = time + TIME_EPSILON;
  if (denominator <= 4) return Math.floor(position / QUARTER);
  const unitIndex = Math.floor(position * denominator);
  if (numerator <= 3) return 0;
  if (isCompoundMeter(timeSignature)) return Math.floor(unitIndex / 3);
  // 5/8 is 3+2. Longer odd meters end with their group of three, as 7/8 is 2+2+3.
  if (numerator === 5) return unitIndex < 3 ? 0 : 1;
  return Math.min(Math.floor(unitIndex / 2), Math.floor(numerator / 2) - 1);
}

/** Returns the span that an unbroken run of eighth notes shares one beam over, or 0 for a beat. */
function getEighthRunLength({ numerator, denominator }: TimeSignature): number {
  if (denominator <= 2 || (denominator === 4 && (numerator === 2 || numerator === 4))) return 2 * QUARTER;
  return denominator === 4 && numerator % 3 === 0 ? 3 * QUARTER : 0;
}

function findOuterTuplet(tuplets: readonly Tuplet[], time: number): Tuplet | undefined {
  return tuplets.find(({ offset, length }) => {
    const startTime = convertToNumber(offset);
    return time >= startTime && time < startTime + convertToNumber(length) - TIME_EPSILON;
  });
}

/**
 * Returns the eighth notes that fill `runLength` from `startIndex` on, or none. The first or last
 * eighth of the span may be a rest.
 */
function findEighthRun(chords: readonly ChordLayout[], startIndex: number, runLength: number): ChordLayout[] {
  const count = runLength / EIGHTH;
  const span = chords.slice(startIndex, startIndex + count);
  const isFilled =
    span.length === count &&
    span.every((chord, step) => chord.length === EIGHTH && chord.time === span[0].time + step * EIGHTH);
  if (!isFilled) return [];
  const run = span[0].rest ? span.slice(1) : span[count - 1].rest ? span.slice(0, -1) : span;
  if (!run.every((chord) => chord.flagCount === 1)) return [];
  const positions = run.map(({ notes }) => notes[0].position);
  return runLength < 3 * QUARTER ||
    Math.max(...positions) - Math.min(...positions) <= MAX_LONG_RUN_RANGE_STEPS
    ? run
    : [];
}

/** Returns a value that is equal for the chords of `voice` that may share a beam. */
function getBeamKey(
  chord: ChordLayout,
  voice: VoiceLayout,
  metricTime: number,
  timeSignature: TimeSignature,
): number | Tuplet {
  const tuplet = chord.source.duration.tuplet && findOuterTuplet(voice.tuplets, chord.time);
  if (!tuplet) return getBeatIndex(chord.time + metricTime, timeSignature);
  const startTime = convertToNumber(tuplet.offset) + metricTime;
  const beatIndex = getBeatIndex(startTime, timeSignature);
  const length = convertToNumber(tuplet.length);
  const isInsideBeat =
    length < QUARTER && getBeatIndex(startTime + length - 2 * TIME_EPSILON, timeSignature) === beatIndex;
  return isInsideBeat ? beatIndex : tuplet;
}

function areAdjacent(previous: ChordLayout, chord: ChordLayout): boolean {
  return Math.abs(previous.time + previous.length - chord.time) < TIME_EPSILON;
}

/** Returns whether one beam can join the first and last of `span`, which are notes with only rests between. */
function canJoin(span: readonly ChordLayout[]): boolean {
  const first = span[0];
  const last = span[span.length - 1];
  if (first.scale !== last.scale) return false;
  if (span.length === 2) return areAdjacent(first, last);
  // Eighth notes around an eighth rest keep their flags; shorter values need the beam to show the beat.
  return (
    span.some(({ source }) => getFlagCount(source.duration.base) > 1) &&
    span.every(
      (chord, index) =>
        chord.length < QUARTER &&
        chord.staffIndex === first.staffIndex &&
        (index === 0 || areAdjacent(span[index - 1], chord)),
    )
  );
}

/** Splits `voice` into the groups that share a stem direction: beams, and single chords or rests. */
export function groupByBeam(voice: VoiceLayout, input: PartInput): ChordLayout[][] {
  const { timeSignature } = input.measure;
  const { chords } = voice;
  const metricTime = convertToNumber(input.metricOffset);
  const runLength = getEighthRunLength(timeSignature);
  const groups: ChordLayout[][] = [];
  let beam: { readonly key: number | Tuplet; readonly group: ChordLayout[]; lastIndex: number } | undefined;
  for (let index = 0; index < chords.length; index++) {
    const chord = chords[index];
    const startsRun = runLength > 0 && chord.length === EIGHTH && (chord.time + metricTime) % runLength === 0;
    const run = startsRun ? findEighthRun(chords, index, runLength) : undefined;
    if (run?.length) {
      if (chord.rest) groups.push([chord]);
      groups.push(run);
      index += run.length - (chord.rest ? 0 : 1);
      beam = undefined;
      continue;
    }
    const key = chord.flagCount > 0 ? getBeamKey(chord, voice, metricTime, timeSignature) : undefined;
    if (beam && beam.key === key && canJoin(chords.slice(beam.lastIndex, index + 1))) {
      if (index > beam.lastIndex + 1) chord.beamedRests = chords.slice(beam.lastIndex + 1, index);
      beam.group.push(chord);
      beam.lastIndex = index;
      continue;
    }
    const group = [chord];
    groups.push(group);
    if (!chord.rest) beam = key === undefined ? undefined : { key, group, lastIndex: index };
  }
  return groups;
}

/** Splits the grace notes of `chord` into beams and single chords. */
export function groupGraceNotes(chord: ChordLayout): ChordLayout[][] {
  const groups: ChordLayout[][] = [];
  chord.graceChords.forEach((grace, index) => {
    const previous = chord.graceChords[index - 1];
    const isJoined =
      index > 0 && previous.role === grace.role && previous.flagCount > 0 && grace.flagCount > 0;
    if (isJoined) groups[groups.length - 1].push(grace);
    else groups.push([grace]);
  });
  return groups;
}
