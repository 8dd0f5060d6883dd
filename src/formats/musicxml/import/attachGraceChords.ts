import { addFractions, areFractionsEqual, ZERO } from '@/src/score/fraction';
import type { Fraction } from '@/src/score/types';
import type { LossCounter } from './losses';
import { isGraceChord, type SourceChord } from './sourcePart';

function startsAt(chord: SourceChord, grace: SourceChord): boolean {
  return !isGraceChord(chord) && areFractionsEqual(chord.offset, grace.offset);
}

function endsAt(chord: SourceChord, grace: SourceChord): boolean {
  return !isGraceChord(chord) && areFractionsEqual(addFractions(chord.offset, chord.length), grace.offset);
}

/** Prefers the grace note's own voice, then its staff, and within each the chord that follows it. */
function findHost(chords: readonly SourceChord[], graceIndex: number): SourceChord | undefined {
  const grace = chords[graceIndex];
  const { voice, staffIndex, grace: flags } = grace.items[0];
  const isInVoice = (chord: SourceChord) => chord.items[0].voice === voice;
  const next = chords.slice(graceIndex).find((chord) => isInVoice(chord) && !isGraceChord(chord));
  const following = next && startsAt(next, grace) ? next : undefined;
  if (following && !flags?.isTrailing) return following;
  const preceding = chords
    .slice(0, graceIndex)
    .reverse()
    .find((chord) => isInVoice(chord) && endsAt(chord, grace));
  const staffChords = chords.filter((chord) => chord.items[0].staffIndex === staffIndex);
  return (
    preceding ??
    following ??
    staffChords.find((chord) => startsAt(chord, grace)) ??
    staffChords.find((chord) => endsAt(chord, grace))
  );
}

/** A measure of nothing but grace notes, such as a cadenza, gets a rest to hold them. */
function createMeasureRest(grace: SourceChord, length: Fraction): SourceChord {
  const item = { ...grace.items[0], pitch: undefined, notations: undefined, lyrics: undefined };
  return { ...grace, offset: ZERO, length, items: [item], isMeasureRest: true };
}

/** Adds each grace chord of one measure to the chord that it leads to or follows. */
export function attachGraceChords(chords: SourceChord[], measureLength: Fraction, losses: LossCounter): void {
  chords.forEach((grace, index) => {
    if (!isGraceChord(grace)) return;
    if (grace.offset.numerator === 0 && !findHost(chords, index))
      chords.push(createMeasureRest(grace, measureLength));
    const host = findHost(chords, index);
    if (!host) losses.add('graceNote', grace.items.length);
    else if (startsAt(host, grace)) (host.graceChords ??= []).push(grace);
    else (host.trailingGraceChords ??= []).push(grace);
  });
}
