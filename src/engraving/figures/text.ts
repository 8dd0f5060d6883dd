import { MUSIC_GLYPHS, type MusicGlyphName } from '../fonts/musicGlyphs.generated';
import { BOLD_FONT, ITALIC_FONT, ROMAN_FONT } from '../fonts/textGlyphs.generated';
import { FONT_UNITS_PER_EM, STAFF_SPACES_PER_EM } from '../fonts/types';
import type { TextStyle } from '../style';
import type { Figure, PlacedFigure } from '../types';
import { composeFigure, EMPTY_FIGURE } from './compose';
import { getGlyph, scaleOutline } from './glyphs';

const FONTS = { roman: ROMAN_FONT, italic: ITALIC_FONT, bold: BOLD_FONT };

/** Music symbols in text, each with its size and the lift of its origin as shares of the em. */
const SYMBOLS: Record<string, readonly [MusicGlyphName, sizeEm: number, liftEm: number] | undefined> = {
  '♭': ['accidentalFlat', 1.3, 0.2],
  '♮': ['accidentalNatural', 1.2, 0.36],
  '♯': ['accidentalSharp', 1.2, 0.36],
  '♩': ['metNoteQuarterUp', 1.2, 0.15],
  '♪': ['metNote8thUp', 1.2, 0.15],
  '‿': ['lyricsElision', 1.1, -0.05],
  // The combining double breve below, which some programs write for an elision.
  '\u035c': ['lyricsElision', 1.1, -0.05],
  '△': ['csymMajorSeventh', 1.2, 0.1],
};
const SYMBOL_BEARING_EM = 0.05;

/** Generous metrics for text in a system font, whose real metrics are unknown here. */
const SYSTEM_FONT_EM = { narrow: 0.72, wide: 1.05, emoji: 1.35, ascent: 0.95, descent: 0.3 };
const FIRST_WIDE_CODE_POINT = 0x900;
const LATIN_ADDITIONAL_RANGE = [0x1e00, 0x1eff];
const FIRST_ASTRAL_CODE_POINT = 0x10000;
/** White space and control characters, and the private-use code points of another program's music font. */
const BLANK_PATTERN = /[\s\u0000-\u001f\u007f-\u009f\u00ad\ue000-\uf8ff\ufffe\uffff]/;

/** Each figure's `right` is its advance. */
type Letters = Map<string, Figure | null>;
const lettersByFace = {
  roman: new Map<number, Letters>(),
  italic: new Map<number, Letters>(),
  bold: new Map<number, Letters>(),
};

function createSymbol(character: string, size: number): Figure | null {
  const symbol = SYMBOLS[character];
  if (!symbol) return null;
  const [name, sizeEm, liftEm] = symbol;
  const scale = (size * sizeEm) / STAFF_SPACES_PER_EM;
  const bearing = size * SYMBOL_BEARING_EM;
  const figure = composeFigure([{ x: bearing, y: -size * liftEm, figure: getGlyph(name, scale) }]);
  return { ...figure, left: 0, right: MUSIC_GLYPHS[name].right * scale + 2 * bearing };
}

/** Returns `null` for a character that the bundled fonts lack. */
function createLetter(character: string, { face, size }: TextStyle): Figure | null {
  const key = BLANK_PATTERN.test(character) ? ' ' : character;
  const glyph = FONTS[face].glyphs[key] ?? ROMAN_FONT.glyphs[key];
  if (!glyph) return createSymbol(character, size);
  const [advance, top, bottom, outline] = glyph;
  const factor = size / FONT_UNITS_PER_EM;
  return {
    left: 0,
    top: top * factor,
    right: advance * factor,
    bottom: bottom * factor,
    outline: scaleOutline(outline, factor, factor),
    isGlyph: true,
  };
}

function getLetters({ face, size }: TextStyle): Letters {
  let letters = lettersByFace[face].get(size);
  if (!letters) lettersByFace[face].set(size, (letters = new Map()));
  return letters;
}

function estimateSystemAdvanceEm(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint >= FIRST_ASTRAL_CODE_POINT) return SYSTEM_FONT_EM.emoji;
  const isLatin = codePoint >= LATIN_ADDITIONAL_RANGE[0] && codePoint <= LATIN_ADDITIONAL_RANGE[1];
  return codePoint < FIRST_WIDE_CODE_POINT || isLatin ? SYSTEM_FONT_EM.narrow : SYSTEM_FONT_EM.wide;
}

function createSystemText(text: string, style: TextStyle): Figure {
  const characters = [...text].map((character) => (BLANK_PATTERN.test(character) ? ' ' : character));
  const widthEm = characters.reduce((sum, character) => sum + estimateSystemAdvanceEm(character), 0);
  return {
    ...EMPTY_FIGURE,
    top: -SYSTEM_FONT_EM.ascent * style.size,
    right: widthEm * style.size,
    bottom: SYSTEM_FONT_EM.descent * style.size,
    systemText: { text: characters.join(''), style },
  };
}

/**
 * Returns one line of text with its origin at the left end of the baseline. When the bundled fonts
 * lack a character, the whole line goes to the system font, which shapes and orders its script.
 */
export function createText(text: string, style: TextStyle): Figure {
  const letters = getLetters(style);
  const { kerning } = FONTS[style.face];
  const pieces: PlacedFigure[] = [];
  let x = 0;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    let figure = letters.get(character);
    if (figure === undefined) letters.set(character, (figure = createLetter(character, style)));
    if (figure === null) return createSystemText(text, style);
    if (index > 0) x += ((kerning[text[index - 1] + character] ?? 0) * style.size) / FONT_UNITS_PER_EM;
    pieces.push({ x, y: 0, figure });
    x += figure.right;
  }
  return composeFigure(pieces);
}
