import { MUSIC_GLYPHS, type MusicGlyphName } from '../fonts/musicGlyphs.generated';
import type { Figure, PlacedFigure } from '../types';
import { getGlyph } from './glyphs';

export const EMPTY_FIGURE: Figure = { left: 0, top: 0, right: 0, bottom: 0, outline: '', isGlyph: false };

export function getFigureWidth(figure: Figure): number {
  return figure.right - figure.left;
}

/** Returns the x of the origin that centres `figure` on `centerX`. */
export function getCenteredX(figure: Figure, centerX: number): number {
  return centerX - (figure.left + figure.right) / 2;
}

export function composeFigure(pieces: readonly PlacedFigure[]): Figure {
  if (pieces.length === 0) return EMPTY_FIGURE;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, figure } of pieces) {
    left = Math.min(left, x + figure.left);
    top = Math.min(top, y + figure.top);
    right = Math.max(right, x + figure.right);
    bottom = Math.max(bottom, y + figure.bottom);
  }
  return { left, top, right, bottom, outline: '', isGlyph: false, pieces };
}

/** Sets `figures` side by side on one baseline, `gap` apart. */
export function composeRow(figures: readonly Figure[], gap: number): Figure {
  let nextLeft = 0;
  const pieces = figures.map((figure) => {
    const x = nextLeft - figure.left;
    nextLeft = x + figure.right + gap;
    return { x, y: 0, figure };
  });
  return composeFigure(pieces);
}

/** Sets music glyphs by their advances, as a font would. */
export function composeGlyphs(names: readonly MusicGlyphName[], scale = 1): Figure {
  let advance = 0;
  const pieces = names.map((name) => {
    const x = advance;
    advance += MUSIC_GLYPHS[name].advance * scale;
    return { x, y: 0, figure: getGlyph(name, scale) };
  });
  return composeFigure(pieces);
}

export function composeNumber(value: number, digitSet: 'timeSig' | 'tuplet', scale = 1): Figure {
  const names = [...String(value)].map((digit) => `${digitSet}${digit}` as MusicGlyphName);
  return composeGlyphs(names, scale);
}
