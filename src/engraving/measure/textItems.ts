import { convertToNumber } from '@/src/score/fraction';
import type { StaffNotation } from '@/src/score/transposition';
import type { Lyric, MeasureStaff } from '@/src/score/types';

import { getCenteredX } from '../figures/compose';
import { getGlyph } from '../figures/glyphs';
import { createChordSymbol, createDynamic } from '../figures/markFigures';
import { createText } from '../figures/text';
import { LYRICS, TEXT_STYLES } from '../style';
import type { ChordLayout, SymbolLayout } from './types';

/** A wider dynamic starts at its note instead of being centred on it. */
const MAX_DYNAMIC_OVERHANG_SPACES = 1.1;
const MELISMA_OVERHANG_SPACES = 0.2;

export function hasHyphen({ syllabic }: Lyric): boolean {
  return syllabic === 'begin' || syllabic === 'middle';
}

/** Returns the least space after a syllable. */
export function getLyricGap(lyric: Lyric): number {
  return hasHyphen(lyric) ? LYRICS.hyphenGap : LYRICS.wordGap;
}

/** Centres each syllable under its note. A syllable with an extender starts at its note. */
export function layOutLyrics(chords: readonly ChordLayout[]): void {
  for (const chord of chords) {
    if (!chord.source.lyrics || chord.role === 'split') continue;
    chord.lyrics = chord.source.lyrics.map((lyric) => {
      const figure = createText(lyric.text, TEXT_STYLES.lyric);
      const centeredX = getCenteredX(figure, chord.x + chord.width / 2);
      const x = lyric.hasExtender ? Math.max(centeredX, chord.x - MELISMA_OVERHANG_SPACES) : centeredX;
      return { lyric, figure, x };
    });
  }
}

export function layOutSymbols(
  staves: readonly MeasureStaff[],
  notations: readonly StaffNotation[],
): SymbolLayout[] {
  const symbols: SymbolLayout[] = [];
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    staves[staffIndex].directions?.forEach((direction) => {
      if (direction.kind === 'text') return;
      const isDynamic = direction.kind === 'dynamic';
      const figure = isDynamic
        ? createDynamic(direction.value)
        : createChordSymbol(direction.symbol, notations[staffIndex].interval);
      const centeredX = getCenteredX(figure, getGlyph('noteheadBlack').right / 2);
      const x = Math.max(centeredX, isDynamic ? -MAX_DYNAMIC_OVERHANG_SPACES : -MELISMA_OVERHANG_SPACES);
      symbols.push({ direction, staffIndex, time: convertToNumber(direction.offset), figure, x });
    });
  }
  return symbols;
}
