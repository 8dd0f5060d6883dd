import type { Chord } from '@/src/score/types';

import { MUSIC_GLYPHS } from '../fonts/musicGlyphs.generated';
import type { Figure, PlacedFigure } from '../types';
import { composeFigure } from './compose';
import { getGlyph } from './glyphs';

const ARROW_HEIGHT_SPACES = 1;
const ARROW_BOUNDS = { left: -0.2, right: 0.7, isGlyph: false };
const UP_ARROW: Figure = {
  ...ARROW_BOUNDS,
  top: -ARROW_HEIGHT_SPACES,
  bottom: 0,
  outline: 'm-.2 0h.9l-.45-1z',
};
const DOWN_ARROW: Figure = {
  ...ARROW_BOUNDS,
  top: 0,
  bottom: ARROW_HEIGHT_SPACES,
  outline: 'm-.2 0l.45 1l.45-1z',
};
/** An arrowhead covers the tapering end of the line. */
const ARROW_OVERLAP_SPACES = 0.3;

/** Returns the font's horizontal wiggle, turned a quarter counterclockwise. */
function createUprightWiggle(): Figure {
  const { left, top, right, bottom, outline } = getGlyph('wiggleArpeggiatoUp');
  const turnedOutline = outline.replace(
    / ?(-?[\d.]+) ?(-?[\d.]+)/g,
    (_, x: string, y: string) => ` ${y} ${-Number(x)}`,
  );
  return { left: top, top: -right, right: bottom, bottom: -left, outline: turnedOutline, isGlyph: false };
}

/** Returns a wavy line of about `height`, with its origin at the top left. */
export function createArpeggio(height: number, kind: NonNullable<Chord['arpeggio']>): Figure {
  const wiggle = createUprightWiggle();
  const { advance } = MUSIC_GLYPHS.wiggleArpeggiatoUp;
  const count = Math.max(2, Math.round(height / advance));
  const top = (height - count * advance) / 2;
  const pieces = Array.from({ length: count }, (_, index): PlacedFigure => ({
    x: -wiggle.left,
    y: top + (index + 1) * advance,
    figure: wiggle,
  }));
  if (kind === 'up') pieces.push({ x: 0, y: top + ARROW_OVERLAP_SPACES, figure: UP_ARROW });
  if (kind === 'down') pieces.push({ x: 0, y: height - top - ARROW_OVERLAP_SPACES, figure: DOWN_ARROW });
  return composeFigure(pieces);
}
