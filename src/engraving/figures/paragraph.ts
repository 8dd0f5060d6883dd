import type { TextStyle } from '../style';
import type { Figure } from '../types';
import { composeFigure } from './compose';
import { createText } from './text';

const LINE_HEIGHT_EM = 1.2;
/** The factor by which each attempt to balance wrapped lines narrows them. */
const NARROWING_RATIO = 0.93;

/** The share of a line's width that lies left of the paragraph's origin. */
const ALIGNMENT_SHARES = { left: 0, center: 0.5, right: 1 };

export type Alignment = keyof typeof ALIGNMENT_SHARES;

/** Splits `line` into words, and a word wider than `maxWidth` into characters. Words keep their space. */
function splitIntoTokens(line: string, style: TextStyle, maxWidth: number): string[] {
  const words = line.match(/\S+\s*/g) ?? [];
  return words.flatMap((word) => (createText(word.trim(), style).right > maxWidth ? [...word] : [word]));
}

function fillLines(tokens: readonly string[], style: TextStyle, maxWidth: number): string[] {
  const lines = [''];
  for (const token of tokens) {
    const current = lines[lines.length - 1];
    const isFull = current !== '' && createText((current + token).trim(), style).right > maxWidth;
    if (isFull) lines.push(token);
    else lines[lines.length - 1] = current + token;
  }
  return lines;
}

/** Wraps `line` into the fewest lines, of about equal width, so that the last is not a lone word. */
function wrapLine(line: string, style: TextStyle, maxWidth: number): Figure[] {
  const unwrapped = createText(line, style);
  if (unwrapped.right <= maxWidth) return [unwrapped];
  const tokens = splitIntoTokens(line, style, maxWidth);
  let lines = fillLines(tokens, style, maxWidth);
  const meanWidth = unwrapped.right / lines.length;
  for (let width = maxWidth * NARROWING_RATIO; width > meanWidth; width *= NARROWING_RATIO) {
    const narrowerLines = fillLines(tokens, style, width);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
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
