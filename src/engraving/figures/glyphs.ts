import { MUSIC_GLYPHS, type MusicGlyphName } from '../fonts/musicGlyphs.generated';
import { FONT_UNITS_PER_EM, STAFF_SPACES_PER_EM } from '../fonts/types';
import type { Figure } from '../types';

const SPACES_PER_FONT_UNIT = STAFF_SPACES_PER_EM / FONT_UNITS_PER_EM;
/** Three decimals keep the error that relative commands accumulate invisible. */
const OUTLINE_PRECISION = 1000;

/** Multiplies the coordinates of a font `outline`, which alternate between x and y. */
export function scaleOutline(outline: string, xFactor: number, yFactor: number): string {
  let coordinateCount = 0;
  const scaledOutline = outline.replace(/ ?-?\d+/g, (text) => {
    const factor = coordinateCount++ % 2 === 0 ? xFactor : yFactor;
    return ` ${Math.round(Number(text) * factor * OUTLINE_PRECISION) / OUTLINE_PRECISION}`;
  });
  // Outlines are most of the path data, so they drop optional spaces and leading zeros.
  return scaledOutline.replace(/\b0\./g, '.').replace(/([a-z]) | (?=-)/g, '$1');
}

export function createStretchedGlyph(name: MusicGlyphName, xScale: number, yScale: number): Figure {
  const glyph = MUSIC_GLYPHS[name];
  return {
    left: glyph.left * xScale,
    top: glyph.top * yScale,
    right: glyph.right * xScale,
    bottom: glyph.bottom * yScale,
    outline: scaleOutline(glyph.outline, xScale * SPACES_PER_FONT_UNIT, yScale * SPACES_PER_FONT_UNIT),
    isGlyph: true,
  };
}

const fullSizeGlyphs = new Map<MusicGlyphName, Figure>();
const glyphsByScale = new Map([[1, fullSizeGlyphs]]);

/** Returns the shared figure of a music glyph. `scale` must come from a small set of values. */
export function getGlyph(name: MusicGlyphName, scale = 1): Figure {
  let glyphs = scale === 1 ? fullSizeGlyphs : glyphsByScale.get(scale);
  if (!glyphs) glyphsByScale.set(scale, (glyphs = new Map()));
  let figure = glyphs.get(name);
  if (!figure) glyphs.set(name, (figure = createStretchedGlyph(name, scale, scale)));
  return figure;
}
