import type { Glyph } from 'fontkit';

const COMMAND_LETTERS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
  closePath: 'z',
};

/** Returns the outline of `glyph` as relative SVG commands in font units, with y pointing down. */
export function formatOutline(glyph: Glyph): string {
  let pen = [0, 0];
  let contourStart = pen;
  let outline = '';
  for (const { command, args } of glyph.path.commands) {
    const coordinates = args.map((value, index) => Math.round(index % 2 === 0 ? value : -value));
    const deltas = coordinates.map((value, index) => value - pen[index % 2]);
    outline += COMMAND_LETTERS[command] + deltas.join(' ').replaceAll(' -', '-');
    pen = command === 'closePath' ? contourStart : coordinates.slice(-2);
    if (command === 'moveTo') contourStart = pen;
  }
  return outline;
}
