import {
  addFractions,
  areFractionsEqual,
  compareFractions,
  createFraction,
  formatFraction,
  scaleFraction,
  ZERO,
} from '../fraction';
import { getFrettedKey } from '../fretboard';
import { MAX_ALTER, MAX_DOT_COUNT, MAX_VOICE_COUNT } from '../limits';
import { getEventEnd, getMeasureLength } from '../measure';
import { comparePitches, formatPitch, getMidiKey } from '../pitch';
import type { Chord, Fraction, Measure, Note, Part, ScoreEvent, Tuplet, Voice } from '../types';
import { isAscending, isIntegerInRange, type ReportViolation } from './checks';

const ONE = createFraction(1, 1);

function checkNote(note: Note, part: Part, report: ReportViolation): void {
  const { pitch, string, fret } = note;
  if (!isIntegerInRange(pitch.alter, -MAX_ALTER, MAX_ALTER)) report(`alter ${pitch.alter} is out of range`);
  if ((note.drumKey !== undefined) !== (part.staffType === 'percussion')) {
    report(`drumKey ${note.drumKey} does not match staffType ${part.staffType}`);
  }
  if (!isIntegerInRange(note.displayStaffIndex ?? 0, 0, part.staffCount - 1)) {
    report(`displayStaffIndex ${note.displayStaffIndex} is out of range`);
  }
  if (string === undefined && fret === undefined) return;
  const frettedKey =
    part.fretboard &&
    string !== undefined &&
    fret !== undefined &&
    getFrettedKey(part.fretboard, { string, fret });
  if (frettedKey !== getMidiKey(pitch))
    report(`string ${string} and fret ${fret} do not sound ${formatPitch(pitch)}`);
}

function checkChord(chord: Chord, part: Part, report: ReportViolation): void {
  if (!isIntegerInRange(chord.duration.dots, 0, MAX_DOT_COUNT))
    report(`dots ${chord.duration.dots} is out of range`);
  if (!isAscending(chord.notes, (left, right) => comparePitches(left.pitch, right.pitch)))
    report('notes are not ascending');
  if (
    chord.lyrics?.some((lyric, index, lyrics) => lyric.verse <= (index > 0 ? lyrics[index - 1].verse : 0))
  ) {
    report('lyric verses are not positive and strictly ascending');
  }
  for (const note of chord.notes) checkNote(note, part, report);
}

function containsOffset(tuplet: Tuplet, offset: Fraction): boolean {
  return (
    compareFractions(tuplet.offset, offset) <= 0 &&
    compareFractions(offset, addFractions(tuplet.offset, tuplet.length)) < 0
  );
}

function checkTupletRatio(event: ScoreEvent, tuplets: readonly Tuplet[], report: ReportViolation): void {
  const expectedRatio = tuplets
    .filter((tuplet) => containsOffset(tuplet, event.offset))
    .reduce((ratio, tuplet) => scaleFraction(ratio, tuplet.actual, tuplet.normal), ONE);
  const { actual, normal } = event.duration.tuplet ?? { actual: 1, normal: 1 };
  if (!areFractionsEqual(createFraction(actual, normal), expectedRatio)) {
    report(
      `event at ${formatFraction(event.offset)} has ratio ${actual}:${normal}, expected ${formatFraction(expectedRatio)}`,
    );
  }
}

function isTupletFilled(tuplet: Tuplet, voice: Voice, measure: Measure): boolean {
  let filledUntil = tuplet.offset;
  for (const event of voice.events) {
    if (!containsOffset(tuplet, event.offset)) continue;
    if (!areFractionsEqual(event.offset, filledUntil)) return false;
    filledUntil = getEventEnd(event, measure);
  }
  return (
    tuplet.length.numerator > 0 && areFractionsEqual(filledUntil, addFractions(tuplet.offset, tuplet.length))
  );
}

export function checkVoice(voice: Voice, measure: Measure, part: Part, report: ReportViolation): void {
  if (!isIntegerInRange(voice.number, 1, MAX_VOICE_COUNT))
    report(`voice number ${voice.number} is out of range`);
  if (voice.events.length === 0) report(`voice ${voice.number} has no events`);
  let previousEnd = ZERO;
  for (const event of voice.events) {
    checkChord(event, part, report);
    event.graceNotes?.forEach((graceNote) => checkChord(graceNote, part, report));
    event.trailingGraceNotes?.forEach((graceNote) => checkChord(graceNote, part, report));
    if (voice.tuplets || event.duration.tuplet) checkTupletRatio(event, voice.tuplets ?? [], report);
    if (event.isMeasureRest && event.notes.length > 0) report('a measure rest has notes');
    if (compareFractions(event.offset, previousEnd) < 0)
      report(`event at ${formatFraction(event.offset)} overlaps the previous event`);
    previousEnd = getEventEnd(event, measure);
  }
  if (compareFractions(previousEnd, getMeasureLength(measure)) > 0) {
    report(`voice ${voice.number} ends at ${formatFraction(previousEnd)}, after the end of the measure`);
  }
  for (const tuplet of voice.tuplets ?? []) {
    if (!isTupletFilled(tuplet, voice, measure))
      report(`events do not fill the tuplet at ${formatFraction(tuplet.offset)}`);
  }
}
