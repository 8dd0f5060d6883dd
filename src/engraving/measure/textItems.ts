import { NO_CHORD } from '@/src/score/chordSymbol';
import { convertToNumber } from '@/src/score/fraction';
import { hasHyphen } from '@/src/score/lyrics';
import type { StaffNotation } from '@/src/score/transposition';
import type { Interval, Lyric, MeasureStaff, StaffDirection } from '@/src/score/types';

import { getCenteredX } from '../figures/compose';
import { getGlyph } from '../figures/glyphs';
import { createChordSymbol, createDynamic } from '../figures/markFigures';
import { createText } from '../figures/text';
import { LYRICS, TEXT_STYLES } from '../style';
import type { Figure } from '../types';
import type { ChordLayout, LyricLayout, SymbolLayout } from './types';

/** A wider dynamic starts at its note instead of being centred on it. */
const MAX_DYNAMIC_OVERHANG_SPACES = 1.1;
/** How far left of its note a left-aligned text starts. */
const TEXT_OVERHANG_SPACES = 0.2;

/** Returns the least space after a syllable. */
export function getLyricGap(lyric: Lyric): number {
  return hasHyphen(lyric) ? LYRICS.hyphenGap : LYRICS.wordGap;
}

/** Centres each syllable under its note, as far as the syllables of `neighbours` on its inner side allow. */
function placeLyrics(chord: ChordLayout, neighbours: readonly LyricLayout[]): LyricLayout[] {
  return (chord.source.lyrics ?? []).map((lyric) => {
    const figure = createText(lyric.text, TEXT_STYLES.lyric);
    let x = getCenteredX(figure, chord.x + chord.width / 2);
    if (lyric.hasExtender) x = Math.max(x, chord.x - TEXT_OVERHANG_SPACES);
    for (const other of neighbours) {
      if (other.lyric.verse !== lyric.verse) continue;
      if (chord.role === 'grace') x = Math.min(x, other.x - getLyricGap(lyric) - figure.right);
      else x = Math.max(x, other.x + other.figure.right + getLyricGap(other.lyric));
    }
    return { lyric, figure, x };
  });
}

/** Places the syllables of each event, then those of its grace notes from the event outwards. */
export function layOutLyrics(chords: readonly ChordLayout[]): void {
  for (const chord of chords) {
    if (chord.role !== 'event') continue;
    chord.lyrics = placeLyrics(chord, []);
    if (chord.graceChords.length === 0) continue;
    const placed = [...chord.lyrics];
    const leading = chord.graceChords.filter(({ role }) => role === 'grace');
    for (const grace of [...leading.reverse(), ...chord.graceChords.slice(leading.length)]) {
      grace.lyrics = placeLyrics(grace, placed);
      placed.push(...grace.lyrics);
    }
  }
}

/** Returns whether `direction` is a dynamic or a chord symbol. Some programs write "N.C." as plain text. */
export function isSymbol(direction: StaffDirection): boolean {
  return direction.kind !== 'text' || direction.text === NO_CHORD.suffix;
}

/** Returns the figure of a direction for which `isSymbol` holds, and its x from the column. */
export function createSymbol(
  direction: StaffDirection,
  writtenInterval: Interval,
): { figure: Figure; x: number } {
  const isDynamic = direction.kind === 'dynamic';
  const figure = isDynamic
    ? createDynamic(direction.value)
    : createChordSymbol(direction.kind === 'text' ? NO_CHORD : direction.symbol, writtenInterval);
  const centeredX = getCenteredX(figure, getGlyph('noteheadBlack').right / 2);
  return { figure, x: Math.max(centeredX, isDynamic ? -MAX_DYNAMIC_OVERHANG_SPACES : -TEXT_OVERHANG_SPACES) };
}

export function layOutSymbols(
  staves: readonly MeasureStaff[],
  notations: readonly StaffNotation[],
): SymbolLayout[] {
  const symbols: SymbolLayout[] = [];
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    const { directions } = staves[staffIndex];
    if (!directions) continue;
    for (const direction of directions) {
      if (!isSymbol(direction)) continue;
      const { figure, x } = createSymbol(direction, notations[staffIndex].interval);
      symbols.push({ direction, staffIndex, time: convertToNumber(direction.offset), figure, x });
    }
  }
  return symbols;
}
