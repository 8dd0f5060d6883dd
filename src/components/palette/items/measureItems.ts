import { isClefActive, toggleClef } from '@/src/editing/commands/clefs';
import { isPickupActive, togglePickup } from '@/src/editing/commands/measureLength';
import {
  createBarlineMark,
  createNavigationMark,
  isMeasureMarkActive,
  isVoltaActive,
  REPEAT_END_MARK,
  REPEAT_START_MARK,
  SYSTEM_BREAK_MARK,
  toggleMeasureMark,
  toggleVolta,
  type MeasureMark,
} from '@/src/editing/commands/measureMarks';
import { appendMeasures, deleteMeasures, insertMeasures } from '@/src/editing/commands/measures';
import {
  isKeyActive,
  isTimeSignatureActive,
  toggleKey,
  toggleTimeSignature,
} from '@/src/editing/commands/signatures';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { CLEFS } from '@/src/score/clef';
import { compareFractions, createFraction } from '@/src/score/fraction';
import { formatKey } from '@/src/score/key';
import { MAX_KEY_FIFTHS } from '@/src/score/limits';
import { formatTimeSignature, getTimeSignatureLength } from '@/src/score/meter';
import { NAVIGATION_NAMES } from '@/src/score/navigationMarks';
import { getPart } from '@/src/score/parts';
import type { Clef, KeySignature, NavigationMark, TimeSignature } from '@/src/score/types';

import { createAction, createToggle, type PaletteIcon, type PaletteItem } from '../paletteItem';

const BARLINE_STAFF_SPACE = 5.5;
const APPENDED_MEASURE_COUNT = 4;

function createMeasureMarkItem(label: string, icon: PaletteIcon, mark: MeasureMark): PaletteItem {
  return { label, icon, ...createToggle(isMeasureMarkActive, toggleMeasureMark, mark) };
}

function createBarlineItem(label: string, glyph: MusicGlyphName, mark: MeasureMark): PaletteItem {
  return createMeasureMarkItem(label, { glyph, staffSpace: BARLINE_STAFF_SPACE }, mark);
}

function createNavigationItem(mark: NavigationMark, icon: PaletteIcon, caption?: string): PaletteItem {
  return { ...createMeasureMarkItem(NAVIGATION_NAMES[mark], icon, createNavigationMark(mark)), caption };
}

function createVoltaItem(passes: readonly number[]): PaletteItem {
  return {
    label: `Ending ${passes.join(', ')}`,
    caption: 'Ending',
    icon: { text: `${passes.join(', ')}.` },
    ...createToggle(isVoltaActive, toggleVolta, passes),
  };
}

function createPickupItem(numerator: number, denominator: number): PaletteItem {
  const length = createFraction(numerator, denominator);
  return {
    label: `Pickup of ${numerator}/${denominator}`,
    caption: 'Pickup',
    icon: { text: `${numerator}/${denominator}` },
    ...createAction(togglePickup, length),
    hint: 'Starts the score with a short measure, or removes it',
    isActive: ({ score }) => isPickupActive(score, length),
    isEnabled: ({ score }) =>
      compareFractions(length, getTimeSignatureLength(score.measures[0].timeSignature)) < 0,
  };
}

function createKeyItem(key: KeySignature): PaletteItem {
  const text = key.fifths === 0 ? '♮' : `${Math.abs(key.fifths)}${key.fifths > 0 ? '♯' : '♭'}`;
  return { label: formatKey(key), icon: { text }, ...createToggle(isKeyActive, toggleKey, key) };
}

function createTimeItem(timeSignature: TimeSignature): PaletteItem {
  const { numerator, denominator } = timeSignature;
  return {
    label: `${formatTimeSignature(timeSignature)} time`,
    caption: null,
    icon: { timeSignature: [numerator, denominator] },
    ...createToggle(isTimeSignatureActive, toggleTimeSignature, timeSignature),
  };
}

function createTimeSymbolItem(
  name: string,
  glyph: MusicGlyphName,
  timeSignature: TimeSignature,
): PaletteItem {
  return {
    ...createTimeItem(timeSignature),
    label: `${name} time`,
    caption: formatTimeSignature(timeSignature),
    icon: { glyph },
  };
}

function createClefItem(name: string, glyph: MusicGlyphName, staffSpace: number, clef: Clef): PaletteItem {
  return {
    label: `${name} clef`,
    caption: name,
    icon: { glyph, staffSpace },
    ...createToggle(isClefActive, toggleClef, clef),
    isEnabled: ({ score, selection }) =>
      (getPart(score, selection.address.partId).staffType === 'percussion') === (clef.sign === 'percussion'),
  };
}

export const REPEAT_ITEMS: readonly PaletteItem[] = [
  { ...createBarlineItem('Start repeat', 'repeatLeft', REPEAT_START_MARK), caption: 'Start' },
  { ...createBarlineItem('End repeat', 'repeatRight', REPEAT_END_MARK), caption: 'End' },
  createVoltaItem([1]),
  createVoltaItem([2]),
  createVoltaItem([1, 2]),
  createVoltaItem([3]),
  createNavigationItem('segno', { glyph: 'segno' }),
  createNavigationItem('coda', { glyph: 'coda', staffSpace: 5.5 }),
  createNavigationItem('toCoda', { glyph: 'coda', staffSpace: 4 }),
  createNavigationItem('fine', { text: 'Fine', isItalic: true }, 'Stop'),
  createNavigationItem('daCapo', { text: 'D.C.', isItalic: true }, 'To start'),
  createNavigationItem('daCapoAlFine', { text: 'D.C.', isItalic: true }, 'al Fine'),
  createNavigationItem('daCapoAlCoda', { text: 'D.C.', isItalic: true }, 'al Coda'),
  createNavigationItem('dalSegno', { text: 'D.S.', isItalic: true }, 'To sign'),
  createNavigationItem('dalSegnoAlFine', { text: 'D.S.', isItalic: true }, 'al Fine'),
  createNavigationItem('dalSegnoAlCoda', { text: 'D.S.', isItalic: true }, 'al Coda'),
];

export const MEASURE_ITEMS: readonly PaletteItem[] = [
  {
    label: 'Insert measure before',
    caption: 'Before',
    icon: { text: '+1' },
    ...createAction(insertMeasures, 'before'),
  },
  {
    label: 'Insert measure after',
    caption: 'After',
    icon: { text: '+1' },
    ...createAction(insertMeasures, 'after'),
  },
  {
    label: `Append ${APPENDED_MEASURE_COUNT} measures`,
    caption: 'At end',
    icon: { text: `+${APPENDED_MEASURE_COUNT}` },
    ...createAction(appendMeasures, APPENDED_MEASURE_COUNT),
  },
  {
    label: 'Delete measures',
    caption: 'Delete',
    icon: { symbol: 'delete' },
    ...createAction(deleteMeasures),
  },
  createMeasureMarkItem('Line break', { symbol: 'systemBreak' }, SYSTEM_BREAK_MARK),
  { ...createBarlineItem('Double barline', 'barlineDouble', createBarlineMark('double')), caption: 'Double' },
  { ...createBarlineItem('Final barline', 'barlineFinal', createBarlineMark('final')), caption: 'Final' },
  { ...createBarlineItem('Dashed barline', 'barlineDashed', createBarlineMark('dashed')), caption: 'Dashed' },
  createPickupItem(1, 4),
  createPickupItem(1, 8),
  createPickupItem(1, 16),
  createPickupItem(3, 8),
  createPickupItem(2, 4),
  createPickupItem(5, 8),
  createPickupItem(3, 4),
];

/** The keys with the fewest accidentals come first. */
const KEY_FIFTHS = [
  0,
  ...Array.from({ length: MAX_KEY_FIFTHS }, (_, index) => [index + 1, -index - 1]).flat(),
];

export const KEY_ITEMS: readonly PaletteItem[] = (['major', 'minor'] as const).flatMap((mode) =>
  KEY_FIFTHS.map((fifths) => createKeyItem({ fifths, mode })),
);

export const TIME_ITEMS: readonly PaletteItem[] = [
  ...[2, 3, 4, 5].map((numerator) => createTimeItem({ numerator, denominator: 4 })),
  createTimeSymbolItem('Common', 'timeSigCommon', { numerator: 4, denominator: 4, symbol: 'common' }),
  createTimeSymbolItem('Cut', 'timeSigCutCommon', { numerator: 2, denominator: 2, symbol: 'cut' }),
  ...[3, 6, 7, 9, 12].map((numerator) => createTimeItem({ numerator, denominator: 8 })),
  createTimeItem({ numerator: 3, denominator: 2 }),
];

export const CLEF_ITEMS: readonly PaletteItem[] = [
  createClefItem('Treble', 'gClef', 3.8, CLEFS.treble),
  createClefItem('Bass', 'fClef', 6, CLEFS.bass),
  createClefItem('Alto', 'cClef', 5.5, CLEFS.alto),
  createClefItem('Tenor', 'cClef', 5.5, CLEFS.tenor),
  createClefItem('Treble 8vb', 'gClef8vb', 3.5, CLEFS.trebleOctaveDown),
  createClefItem('Percussion', 'unpitchedPercussionClef1', 8, CLEFS.percussion),
];
