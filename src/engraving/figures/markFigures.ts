import { formatChordSymbol, transposeChordSymbol } from '@/src/score/chordSymbol';
import { isNavigationSign, NAVIGATION_NAMES } from '@/src/score/navigationMarks';
import type {
  ChordSymbol,
  DurationBase,
  Interval,
  MetronomeMark,
  NavigationMark,
  TempoDirection,
} from '@/src/score/types';

import type { MusicGlyphName } from '../fonts/musicGlyphs.generated';
import { SCALE, TEXT_STYLES } from '../style';
import type { Figure } from '../types';
import { composeFigure, composeGlyphs, composeRow, getFigureWidth } from './compose';
import { getGlyph } from './glyphs';
import { createParagraph } from './paragraph';
import { createEnclosure } from './strokes';
import { createText } from './text';

/** Letters, and the combinations that the font kerns as one glyph. */
const DYNAMIC_GLYPHS: Record<string, MusicGlyphName> = {
  ppp: 'dynamicPPP',
  fff: 'dynamicFFF',
  sfz: 'dynamicSforzato',
  sfp: 'dynamicSforzandoPiano',
  rfz: 'dynamicRinforzando2',
  pp: 'dynamicPP',
  mp: 'dynamicMP',
  mf: 'dynamicMF',
  ff: 'dynamicFF',
  fp: 'dynamicFortePiano',
  fz: 'dynamicForzando',
  sf: 'dynamicSforzando1',
  rf: 'dynamicRinforzando1',
  p: 'dynamicPiano',
  m: 'dynamicMezzo',
  f: 'dynamicForte',
  r: 'dynamicRinforzando',
  s: 'dynamicSforzando',
  z: 'dynamicZ',
  n: 'dynamicNiente',
};
const DYNAMIC_TOKEN_PATTERN = new RegExp(Object.keys(DYNAMIC_GLYPHS).join('|'), 'g');
const DYNAMIC_WORD_PATTERN = /^[pmfrszn]+$/;

const METRONOME_GLYPHS: Record<DurationBase, MusicGlyphName> = {
  breve: 'metNoteDoubleWhole',
  whole: 'metNoteWhole',
  half: 'metNoteHalfUp',
  quarter: 'metNoteQuarterUp',
  eighth: 'metNote8thUp',
  '16th': 'metNote16thUp',
  '32nd': 'metNote32ndUp',
  '64th': 'metNote64thUp',
  '128th': 'metNote128thUp',
};

const WORD_GAP_SPACES = 0.55;
const METRONOME_GAP_SPACES = 1.1;
const METRONOME_DOT_GAP_SPACES = 0.25;
const METRONOME_NOTE_LIFT_SPACES = 0.35;
const METRONOME_LINE_DISTANCE_SPACES = 3;
const REHEARSAL_PADDING_SPACES = 0.5;

function createDynamicWord(word: string): Figure {
  if (!DYNAMIC_WORD_PATTERN.test(word)) return createText(word, TEXT_STYLES.expression);
  const tokens = word.match(DYNAMIC_TOKEN_PATTERN) ?? [];
  return composeGlyphs(
    tokens.map((token) => DYNAMIC_GLYPHS[token]),
    SCALE.dynamic,
  );
}

/** Returns a dynamic such as "mf" or "più f". */
export function createDynamic(value: string): Figure {
  if (Object.hasOwn(DYNAMIC_GLYPHS, value)) return getGlyph(DYNAMIC_GLYPHS[value], SCALE.dynamic);
  return composeRow(value.trim().split(/\s+/).map(createDynamicWord), WORD_GAP_SPACES);
}

/** Returns `symbol` at written pitch, with real flats and sharps. */
export function createChordSymbol(symbol: ChordSymbol, writtenInterval: Interval): Figure {
  const text = formatChordSymbol(transposeChordSymbol(symbol, writtenInterval))
    .replace(/([A-G])bb/g, '$1♭♭')
    .replace(/([A-G])b/g, '$1♭')
    .replace(/b(?=\d)/g, '♭')
    .replace(/#/g, '♯')
    .replace(/[Δ^]/g, '△');
  return createText(text, TEXT_STYLES.chordSymbol);
}

function createMetronomeMark({ beatUnit, bpm }: MetronomeMark): Figure {
  const dots = Array<Figure>(beatUnit.dots).fill(getGlyph('augmentationDot', SCALE.metronomeNote));
  const note = getGlyph(METRONOME_GLYPHS[beatUnit.base], SCALE.metronomeNote);
  const figure = composeRow([note, ...dots], METRONOME_DOT_GAP_SPACES);
  const beat = composeFigure([{ x: 0, y: -METRONOME_NOTE_LIFT_SPACES, figure }]);
  return composeRow([beat, createText(`= ${Math.round(bpm)}`, TEXT_STYLES.metronome)], WORD_GAP_SPACES);
}

/** Returns `undefined` when `direction` shows nothing. */
export function createTempoMark({ text, metronome }: TempoDirection, maxWidth: number): Figure | undefined {
  const words = text ? createParagraph(text, TEXT_STYLES.tempo, maxWidth) : undefined;
  const beat = metronome && !metronome.isHidden ? createMetronomeMark(metronome) : undefined;
  if (!words || !beat) return words ?? beat;
  const row = composeRow([words, beat], METRONOME_GAP_SPACES);
  if (getFigureWidth(row) <= maxWidth) return row;
  return composeFigure([
    { x: 0, y: 0, figure: words },
    { x: 0, y: words.bottom + METRONOME_LINE_DISTANCE_SPACES, figure: beat },
  ]);
}

export function createRehearsalMark(text: string, maxWidth: number): Figure {
  const content = createParagraph(text, TEXT_STYLES.rehearsal, maxWidth - 2 * REHEARSAL_PADDING_SPACES);
  return createEnclosure(content, REHEARSAL_PADDING_SPACES);
}

export function createNavigationMark(mark: NavigationMark): Figure {
  if (isNavigationSign(mark)) return getGlyph(mark, SCALE.navigationSign);
  return createText(NAVIGATION_NAMES[mark], TEXT_STYLES.navigation);
}
