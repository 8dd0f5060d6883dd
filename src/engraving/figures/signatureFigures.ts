// Each figure has its origin on the top line of its staff.
import { getStaffPosition } from '@/src/score/clef';
import { getKeyAlter, SHARP_ORDER } from '@/src/score/key';
import { STEPS_PER_OCTAVE } from '@/src/score/pitch';
import type { Clef, Step, TimeSignature } from '@/src/score/types';

import type { MusicGlyphName } from '../fonts/musicGlyphs.generated';
import { SPACING, STAFF } from '../style';
import type { Figure, PlacedFigure } from '../types';
import { composeFigure, composeNumber, getCenteredX, getFigureWidth } from './compose';
import { getGlyph } from './glyphs';

/** Keyed by sign, then by octave change. */
const CLEF_GLYPHS: Record<Clef['sign'], { 0: MusicGlyphName } & Partial<Record<number, MusicGlyphName>>> = {
  G: { 0: 'gClef', [-2]: 'gClef15mb', [-1]: 'gClef8vb', 1: 'gClef8va', 2: 'gClef15ma' },
  F: { 0: 'fClef', [-2]: 'fClef15mb', [-1]: 'fClef8vb', 1: 'fClef8va', 2: 'fClef15ma' },
  C: { 0: 'cClef', [-1]: 'cClef8vb' },
  percussion: { 0: 'unpitchedPercussionClef1' },
};

/** The lowest staff position of a key's accidentals, indexed by the clef's lowest position of F from 0. */
const LOWEST_SHARP_POSITIONS = [2, 3, 2, 2, 1, 2, 1];
const LOWEST_FLAT_POSITIONS = [0, 1, 2, 1, 1, 0, -1];
const FLAT_ORDER = [...SHARP_ORDER].reverse();
const NATURAL_GAP_SPACES = 0.3;
const TAB_CLEF_INSET_SPACES = 0.4;
const FULL_TAB_CLEF_STRING_COUNT = 6;

export function convertPositionToY(staffPosition: number): number {
  return (STAFF.topPosition - staffPosition) / 2;
}

export function createClef(clef: Clef, scale = 1): Figure {
  const glyphs = CLEF_GLYPHS[clef.sign];
  const y = clef.sign === 'percussion' ? STAFF.middleY : convertPositionToY((clef.line - 1) * 2);
  return composeFigure([{ x: 0, y, figure: getGlyph(glyphs[clef.octaveChange] ?? glyphs[0], scale) }]);
}

export function createTabClef(stringCount: number): Figure {
  const figure = getGlyph(stringCount < FULL_TAB_CLEF_STRING_COUNT ? '4stringTabClef' : '6stringTabClef');
  return composeFigure([
    { x: TAB_CLEF_INSET_SPACES, y: ((stringCount - 1) * STAFF.tabLineSpacing) / 2, figure },
  ]);
}

/** Returns the lowest staff position of `step` that is at least `lowestPosition`. */
function findStepPosition(step: Step, clef: Clef, lowestPosition: number): number {
  const distance = getStaffPosition({ step, alter: 0, octave: 4 }, clef) - lowestPosition;
  return lowestPosition + (((distance % STEPS_PER_OCTAVE) + STEPS_PER_OCTAVE) % STEPS_PER_OCTAVE);
}

function getKeySteps(fifths: number): readonly Step[] {
  return (fifths > 0 ? SHARP_ORDER : FLAT_ORDER).slice(0, Math.abs(fifths));
}

function createKeySignature(fifths: number, previousFifths: number, clef: Clef): Figure {
  const pieces: PlacedFigure[] = [];
  const clefIndex = findStepPosition('F', clef, 0);
  let x = 0;
  const appendAccidentals = (steps: readonly Step[], keyFifths: number, figure: Figure, gap: number) => {
    const lowestPosition = (keyFifths > 0 ? LOWEST_SHARP_POSITIONS : LOWEST_FLAT_POSITIONS)[clefIndex];
    for (const step of steps) {
      pieces.push({ x, y: convertPositionToY(findStepPosition(step, clef, lowestPosition)), figure });
      x += figure.right + gap;
    }
  };
  const cancelledSteps = getKeySteps(previousFifths).filter(
    (step) => getKeyAlter(fifths, step) !== getKeyAlter(previousFifths, step),
  );
  appendAccidentals(cancelledSteps, previousFifths, getGlyph('accidentalNatural'), NATURAL_GAP_SPACES);
  if (cancelledSteps.length > 0) x += NATURAL_GAP_SPACES;
  const accidental = getGlyph(fifths > 0 ? 'accidentalSharp' : 'accidentalFlat');
  appendAccidentals(getKeySteps(fifths), fifths, accidental, SPACING.keyAccidental);
  return composeFigure(pieces);
}

const keySignatures = new Map<string, Figure>();

/** Returns the shared signature of `fifths`, after naturals for what it drops from `previousFifths`. */
export function getKeySignature(fifths: number, previousFifths: number, clef: Clef): Figure {
  const key = `${fifths} ${previousFifths} ${clef.sign}${clef.line}`;
  let figure = keySignatures.get(key);
  if (!figure) keySignatures.set(key, (figure = createKeySignature(fifths, previousFifths, clef)));
  return figure;
}

export function createTimeSignature({ numerator, denominator, symbol }: TimeSignature): Figure {
  if (symbol) {
    const figure = getGlyph(symbol === 'common' ? 'timeSigCommon' : 'timeSigCutCommon');
    return composeFigure([{ x: 0, y: STAFF.middleY, figure }]);
  }
  const upper = composeNumber(numerator, 'timeSig');
  const lower = composeNumber(denominator, 'timeSig');
  const centerX = Math.max(getFigureWidth(upper), getFigureWidth(lower)) / 2;
  return composeFigure([
    { x: getCenteredX(upper, centerX), y: STAFF.middleY - 1, figure: upper },
    { x: getCenteredX(lower, centerX), y: STAFF.middleY + 1, figure: lower },
  ]);
}
