import { hasHyphen } from '@/src/score/lyrics';
import type { EventAddress } from '@/src/score/types';

import { createRectangle } from '../figures/strokes';
import type { LyricLayout } from '../measure/types';
import { TIME_EPSILON } from '../numbers';
import { DOWN } from '../side';
import { LYRICS, THICKNESS, VERTICAL } from '../style';
import { endsMeasure } from './chordPlacement';
import type { PartCanvas } from './partCanvas';
import type { StaffCanvas } from './staffCanvas';
import type { PlacedChord } from './types';

const EXTENDER_GAP_SPACES = 0.2;

interface Syllable {
  /** Absent for the rest of a melisma from the previous system. */
  readonly layout?: LyricLayout;
  readonly address?: EventAddress;
  readonly left: number;
  readonly right: number;
  /** The right edge of the last note that the syllable lasts through. */
  melismaRight: number;
}

interface LyricLine {
  readonly verse: number;
  readonly syllables: Syllable[];
}

function followsWithoutGap(previous: PlacedChord | undefined, { layout, measure }: PlacedChord): boolean {
  if (!previous) return layout.time === 0;
  if (previous.measure === measure)
    return previous.layout.time + previous.layout.length > layout.time - TIME_EPSILON;
  return (
    layout.time === 0 && previous.measure.measureIndex + 1 === measure.measureIndex && endsMeasure(previous)
  );
}

/** Returns one line for each verse that the `chords` of one voice sing. */
function collectVoiceLines(
  part: PartCanvas,
  chords: readonly PlacedChord[],
  openVerses: readonly number[],
): LyricLine[] {
  const lines: LyricLine[] = [];
  /** The last syllable of each verse, while its notes continue. */
  const heldSyllables = new Map<number, Syllable>();
  const append = (verse: number, syllable: Syllable) => {
    const line = lines.find((candidate) => candidate.verse === verse);
    if (line) line.syllables.push(syllable);
    else lines.push({ verse, syllables: [syllable] });
    heldSyllables.set(verse, syllable);
  };
  const startX = part.frame.measures[0].contentLeft;
  for (const verse of openVerses) append(verse, { left: startX, right: startX, melismaRight: startX });
  let previous: PlacedChord | undefined;
  for (const chord of chords) {
    const { layout, columnX, address } = chord;
    if (layout.role === 'event') {
      if (layout.rest || !followsWithoutGap(previous, chord)) heldSyllables.clear();
      previous = chord;
      heldSyllables.forEach((syllable, verse) => {
        if (layout.lyrics.every(({ lyric }) => lyric.verse !== verse))
          syllable.melismaRight = chord.centerX + layout.width / 2;
      });
    }
    for (const lyric of layout.lyrics) {
      const left = columnX + lyric.x;
      append(lyric.lyric.verse, {
        layout: lyric,
        address,
        left,
        right: left + lyric.figure.right,
        melismaRight: left,
      });
    }
  }
  return lines;
}

function areOverlapping(first: LyricLine, second: LyricLine): boolean {
  const gap = LYRICS.wordGap / 2;
  return first.syllables.some(({ left, right }) =>
    second.syllables.some((other) => left < other.right + gap && other.left < right + gap),
  );
}

/** Voices that sing a verse in turn share its line. */
function collectLines(part: PartCanvas, staffIndex: number): LyricLine[] {
  const chords = part.measures.flatMap((placed) =>
    placed.chords.filter(({ address }) => address.staffIndex === staffIndex),
  );
  const lines: LyricLine[] = [];
  for (const voiceNumber of [...new Set(chords.map(({ address }) => address.voiceNumber))].sort()) {
    const voiceChords = chords.filter(({ address }) => address.voiceNumber === voiceNumber);
    const openVerses = part.context.openExtenders
      .filter((line) => line.staffIndex === staffIndex && line.voiceNumber === voiceNumber)
      .map((line) => line.verse);
    for (const line of collectVoiceLines(part, voiceChords, openVerses)) {
      const shared = lines.find((other) => other.verse === line.verse && !areOverlapping(other, line));
      if (shared) shared.syllables.push(...line.syllables);
      else lines.push(line);
    }
  }
  for (const line of lines) line.syllables.sort((first, second) => first.left - second.left);
  return lines.sort((first, second) => first.verse - second.verse);
}

function drawHyphens(canvas: StaffCanvas, left: number, right: number, baselineY: number): void {
  const count = Math.max(1, Math.round((right - left) / LYRICS.hyphenInterval));
  const figure = createRectangle(LYRICS.hyphenLength, THICKNESS.line);
  for (let index = 0; index < count; index++) {
    const centerX = left + ((index + 0.5) * (right - left)) / count;
    canvas.add('lyricLine', figure, centerX - LYRICS.hyphenLength / 2, baselineY - LYRICS.hyphenHeight);
  }
}

function drawLine(
  canvas: StaffCanvas,
  syllables: readonly Syllable[],
  baselineY: number,
  descent: number,
): void {
  syllables.forEach(({ layout, address, left, right, melismaRight }, index) => {
    const nextLeft = syllables[index + 1]?.left ?? canvas.width;
    if (layout) {
      canvas.add('lyric', layout.figure, left, baselineY, address);
      canvas.reserve(left, right, baselineY - LYRICS.ascent, baselineY + descent);
    }
    if (layout && hasHyphen(layout.lyric)) return drawHyphens(canvas, right, nextLeft, baselineY);
    const length = Math.min(melismaRight, nextLeft - LYRICS.wordGap) - right - EXTENDER_GAP_SPACES;
    if ((!layout || layout.lyric.hasExtender) && length >= LYRICS.minimumExtender) {
      canvas.add(
        'lyricLine',
        createRectangle(length, THICKNESS.line),
        right + EXTENDER_GAP_SPACES,
        baselineY - THICKNESS.line,
      );
    }
  });
}

/** Draws each verse of a staff on one baseline, with its hyphens and extenders. */
export function drawLyrics(part: PartCanvas, staffIndex: number): void {
  const canvas = part.staves[staffIndex];
  let baselineY = -Infinity;
  const lines = collectLines(part, staffIndex);
  lines.forEach(({ syllables }, lineIndex) => {
    baselineY += LYRICS.lineDistance;
    for (const { layout, left, right, melismaRight } of syllables) {
      const freeY = canvas.getFreeY(
        DOWN,
        left,
        Math.max(right, melismaRight),
        lineIndex === 0 ? VERTICAL.clearance : 0,
        LYRICS.musicDistance,
      );
      baselineY = Math.max(baselineY, freeY + Math.max(LYRICS.ascent, -(layout?.figure.top ?? 0)));
    }
    drawLine(
      canvas,
      syllables,
      baselineY,
      lineIndex === lines.length - 1 ? LYRICS.bottomMargin : LYRICS.descent,
    );
  });
}
