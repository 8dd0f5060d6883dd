import type { DurationBase, Notehead } from '@/src/score/types';

import type { MusicGlyphName } from '../fonts/musicGlyphs.generated';
import { UP, type Side } from '../side';
import type { Figure } from '../types';
import { composeGlyphs } from './compose';
import { getGlyph } from './glyphs';

type NoteheadSet = readonly [whole: MusicGlyphName, half: MusicGlyphName, black: MusicGlyphName];

const PLAIN_NOTEHEADS: NoteheadSet = ['noteheadWhole', 'noteheadHalf', 'noteheadBlack'];
const SPECIAL_NOTEHEADS: Record<Notehead, NoteheadSet> = {
  x: ['noteheadXWhole', 'noteheadXHalf', 'noteheadXBlack'],
  circleX: ['noteheadCircleXWhole', 'noteheadCircleXHalf', 'noteheadCircleX'],
  diamond: ['noteheadDiamondWhole', 'noteheadDiamondHalf', 'noteheadDiamondBlack'],
  triangle: ['noteheadTriangleUpWhole', 'noteheadTriangleUpHalf', 'noteheadTriangleUpBlack'],
  slash: ['noteheadSlashWhiteWhole', 'noteheadSlashWhiteHalf', 'noteheadSlashHorizontalEnds'],
};

export const REST_GLYPHS: Record<DurationBase, MusicGlyphName> = {
  breve: 'restDoubleWhole',
  whole: 'restWhole',
  half: 'restHalf',
  quarter: 'restQuarter',
  eighth: 'rest8th',
  '16th': 'rest16th',
  '32nd': 'rest32nd',
  '64th': 'rest64th',
  '128th': 'rest128th',
};

const UP_FLAGS: MusicGlyphName[] = ['flag8thUp', 'flag16thUp', 'flag32ndUp', 'flag64thUp', 'flag128thUp'];
const DOWN_FLAGS: MusicGlyphName[] = [
  'flag8thDown',
  'flag16thDown',
  'flag32ndDown',
  'flag64thDown',
  'flag128thDown',
];

const ACCIDENTALS: Record<number, MusicGlyphName> = {
  [-2]: 'accidentalDoubleFlat',
  [-1]: 'accidentalFlat',
  0: 'accidentalNatural',
  1: 'accidentalSharp',
  2: 'accidentalDoubleSharp',
};

export function getNoteheadName(base: DurationBase, notehead: Notehead | undefined): MusicGlyphName {
  const names = notehead ? SPECIAL_NOTEHEADS[notehead] : PLAIN_NOTEHEADS;
  if (base === 'breve') return notehead ? names[0] : 'noteheadDoubleWhole';
  return names[base === 'whole' ? 0 : base === 'half' ? 1 : 2];
}

export function getFlag(flagCount: number, direction: Side, scale: number): Figure {
  return getGlyph((direction === UP ? UP_FLAGS : DOWN_FLAGS)[flagCount - 1], scale);
}

export function getAccidental(alter: number, isParenthesized: boolean, scale: number): Figure {
  if (!isParenthesized) return getGlyph(ACCIDENTALS[alter], scale);
  return composeGlyphs(['accidentalParensLeft', ACCIDENTALS[alter], 'accidentalParensRight'], scale);
}
