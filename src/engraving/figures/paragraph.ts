import type { TextStyle } from '../style';
import type { Figure } from '../types';
import { composeFigure } from './compose';
import { createText } from './text';

const LINE_HEIGHT_EM = 1.2;

/** The share of a line's width that lies left of the paragraph's origin. */
const ALIGNMENT_SHARES = { left: 0, center: 0.5, right: 1 };

export type Alignment = keyof typeof ALIGNMENT_SHARES;

/** Splits `line` into words, and a word wider than `maxWidth` into characters. Words keep their space. */
function splitIntoTokens(line: string, style: TextStyle, maxWidth: number): string[] {
  const words = line.match(/\S+\s*/g) ?? [];
  return words.flatMap((word) => (createText(word.trim(), style).right > maxWidth ? [...word] : [word]));
}

function wrapLine(line: string, style: TextStyle, maxWidth: number): Figure[] {
  const unwrapped = createText(line, style);
  if (unwrapped.right <= maxWidth) return [unwrapped];
  const lines = [''];
  for (const token of splitIntoTokens(line, style, maxWidth)) {
    const current = lines[lines.length - 1];
    const isFull = current !== '' && createText((current + token).trim(), style).right > maxWidth;
    if (isFull) lines.push(token);
    else lines[lines.length - 1] = current + token;
  }
  return lines.map((text) => createText(text.trim(), style));
}

/** Returns `text` wrapped to `maxWidth`, with its origin on the first baseline. */
export function createParagraph(
  text: string,
  style: TextStyle,
  maxWidth: number,
  alignment: Alignment = 'left',
): Figure {
  const lines = text
    .trim()
    .split(/\s*\n\s*/)
    .flatMap((line) => wrapLine(line, style, maxWidth));
  const pieces = lines.map((figure, index) => ({
    x: -figure.right * ALIGNMENT_SHARES[alignment],
    y: index * style.size * LINE_HEIGHT_EM,
    figure,
  }));
  return composeFigure(pieces);
}
