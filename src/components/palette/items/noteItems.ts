import { isDynamicActive, toggleDynamic } from '@/src/editing/commands/directions';
import { addGraceNote, isGraceNoteActive, toggleGraceNote } from '@/src/editing/commands/graceNotes';
import {
  findResizableSpanner,
  isLineActive,
  resizeSpanner,
  toggleLine,
  type LineKind,
} from '@/src/editing/commands/lines';
import {
  ARPEGGIO_MARK,
  createArticulationMark,
  createOrnamentMark,
  createTremoloMark,
  isEventMarkActive,
  isFermataActive,
  isFingeringActive,
  toggleEventMark,
  toggleFermata,
  toggleFingering,
} from '@/src/editing/commands/noteMarks';
import { addInterval } from '@/src/editing/commands/pitch';
import { isSlurActive, isTieActive, toggleSlur, toggleTie } from '@/src/editing/commands/ties';
import { findSelectedTuplet, nestTuplet, toggleTuplet } from '@/src/editing/commands/tuplets';
import { ARTICULATION_NAMES, ORNAMENT_NAMES, SPANNER_NAMES } from '@/src/editing/markNames';
import { findTupletsAt } from '@/src/editing/voiceSpans';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import type { Articulation, Ornament, TupletRatio } from '@/src/score/types';

import { createAction, createToggle, type PaletteItem } from '../paletteItem';

const TRIPLET: TupletRatio = { actual: 3, normal: 2 };

function createDynamicItem(label: string, value: string, glyph: MusicGlyphName): PaletteItem {
  return {
    label,
    caption: null,
    icon: { glyph, staffSpace: 7 },
    ...createToggle(isDynamicActive, toggleDynamic, value),
  };
}

function createLineItem(kind: LineKind, glyph: MusicGlyphName, caption?: string): PaletteItem {
  return {
    label: SPANNER_NAMES[kind],
    caption,
    icon: { glyph },
    ...createToggle(isLineActive, toggleLine, kind),
  };
}

function createArticulationItem(
  articulation: Articulation,
  glyph: MusicGlyphName,
  staffSpace = 11,
): PaletteItem {
  return {
    label: ARTICULATION_NAMES[articulation],
    icon: { glyph, staffSpace },
    ...createToggle(isEventMarkActive, toggleEventMark, createArticulationMark(articulation)),
  };
}

function createOrnamentItem(ornament: Ornament, glyph: MusicGlyphName): PaletteItem {
  return {
    label: ORNAMENT_NAMES[ornament],
    icon: { glyph, staffSpace: 9 },
    ...createToggle(isEventMarkActive, toggleEventMark, createOrnamentMark(ornament)),
  };
}

function createTremoloItem(strokeCount: 1 | 2 | 3): PaletteItem {
  return {
    label: `Tremolo ${strokeCount}`,
    icon: { glyph: `tremolo${strokeCount}`, staffSpace: 9 },
    ...createToggle(isEventMarkActive, toggleEventMark, createTremoloMark(strokeCount)),
  };
}

function createFingeringItem(fingering: string): PaletteItem {
  return {
    label: `Finger ${fingering}`,
    caption: 'Finger',
    icon: { text: fingering },
    ...createToggle(isFingeringActive, toggleFingering, fingering),
  };
}

function createResizeItem(label: string, direction: 1 | -1): PaletteItem {
  return {
    label,
    icon: { symbol: direction > 0 ? 'insertAfter' : 'insertBefore' },
    ...createAction(resizeSpanner, direction),
    hint: 'Moves the end of the slur or line that starts here by one note',
    isEnabled: ({ score, selection }) => findResizableSpanner(score, selection) !== undefined,
  };
}

function createTupletItem(label: string, ratio: TupletRatio): PaletteItem {
  return {
    label,
    icon: { text: `${ratio.actual}:${ratio.normal}` },
    hint: `${ratio.actual} notes in the time of ${ratio.normal}`,
    isActive: ({ score, selection }, { duration }) => {
      const tuplet = findSelectedTuplet(score, selection, duration);
      return tuplet?.actual === ratio.actual && tuplet.normal === ratio.normal;
    },
    apply: (editor) => editor.runCommand(toggleTuplet, ratio, editor.duration),
  };
}

function createIntervalItem(name: string, shortName: string, stepCount: number): PaletteItem {
  const side = stepCount > 0 ? 'above' : 'below';
  return {
    label: `${name} ${side}`,
    caption: `${shortName} ${side}`,
    icon: { text: `${stepCount > 0 ? '+' : '−'}${Math.abs(stepCount) + 1}` },
    ...createAction(addInterval, stepCount),
    hint: 'Adds this note to the selected chords',
  };
}

export const DYNAMIC_ITEMS: readonly PaletteItem[] = [
  createDynamicItem('Pianississimo', 'ppp', 'dynamicPPP'),
  createDynamicItem('Pianissimo', 'pp', 'dynamicPP'),
  createDynamicItem('Piano', 'p', 'dynamicPiano'),
  createDynamicItem('Mezzo piano', 'mp', 'dynamicMP'),
  createDynamicItem('Mezzo forte', 'mf', 'dynamicMF'),
  createDynamicItem('Forte', 'f', 'dynamicForte'),
  createDynamicItem('Fortissimo', 'ff', 'dynamicFF'),
  createDynamicItem('Fortississimo', 'fff', 'dynamicFFF'),
  createDynamicItem('Sforzato', 'sfz', 'dynamicSforzato'),
  createDynamicItem('Forte piano', 'fp', 'dynamicFortePiano'),
  createLineItem('crescendo', 'dynamicCrescendoHairpin', 'Cresc.'),
  createLineItem('diminuendo', 'dynamicDiminuendoHairpin', 'Dim.'),
];

export const MARK_ITEMS: readonly PaletteItem[] = [
  createArticulationItem('staccato', 'articStaccatoAbove', 16),
  createArticulationItem('accent', 'articAccentAbove'),
  createArticulationItem('tenuto', 'articTenutoAbove', 13),
  createArticulationItem('marcato', 'articMarcatoAbove'),
  {
    label: 'Fermata',
    icon: { glyph: 'fermataAbove', staffSpace: 9 },
    ...createToggle(isFermataActive, toggleFermata),
  },
  createOrnamentItem('trill', 'ornamentTrill'),
  {
    label: 'Grace note',
    caption: 'Grace',
    icon: { glyph: 'graceNoteAcciaccaturaStemUp', staffSpace: 8 },
    ...createToggle(isGraceNoteActive, toggleGraceNote, true),
  },
  {
    label: 'Long grace note',
    caption: 'No slash',
    icon: { glyph: 'graceNoteAppoggiaturaStemUp', staffSpace: 8 },
    ...createToggle(isGraceNoteActive, toggleGraceNote, false),
  },
  {
    label: 'Add another grace note',
    caption: '+ Grace',
    icon: { glyph: 'note16thUp', staffSpace: 5 },
    ...createAction(addGraceNote, false),
  },
  createArticulationItem('breathMark', 'breathMarkComma'),
  createArticulationItem('caesura', 'caesura', 8),
  { ...createArticulationItem('staccatissimo', 'articStaccatissimoAbove'), caption: 'Wedge' },
  createArticulationItem('portato', 'articTenutoStaccatoAbove'),
  createOrnamentItem('mordent', 'ornamentMordent'),
  createOrnamentItem('invertedMordent', 'ornamentShortTrill'),
  createOrnamentItem('turn', 'ornamentTurn'),
  createArticulationItem('downBow', 'stringsDownBow'),
  createArticulationItem('upBow', 'stringsUpBow', 9),
  createArticulationItem('harmonic', 'stringsHarmonic'),
  createArticulationItem('open', 'brassMuteOpen'),
  createArticulationItem('stopped', 'brassMuteClosed'),
  ...([1, 2, 3] as const).map(createTremoloItem),
  ...['0', '1', '2', '3', '4', '5'].map(createFingeringItem),
];

export const LINE_ITEMS: readonly PaletteItem[] = [
  { label: 'Slur', icon: { glyph: 'textTie', staffSpace: 12 }, ...createToggle(isSlurActive, toggleSlur) },
  {
    label: 'Tie notes',
    caption: 'Tie',
    icon: { glyph: 'textTie', staffSpace: 7 },
    ...createToggle(isTieActive, toggleTie),
  },
  createLineItem('pedal', 'keyboardPedalPed'),
  createResizeItem('Shorter', -1),
  createResizeItem('Longer', 1),
  createLineItem('8va', 'ottavaAlta', 'Octave up'),
  createLineItem('8vb', 'ottavaBassaVb', 'Oct. down'),
  createLineItem('15ma', 'quindicesimaAlta', 'Two up'),
  createLineItem('15mb', 'quindicesimaBassaMb', 'Two down'),
];

export const TUPLET_ITEMS: readonly PaletteItem[] = [
  createTupletItem('Triplet', TRIPLET),
  createTupletItem('Duplet', { actual: 2, normal: 3 }),
  createTupletItem('Quintuplet', { actual: 5, normal: 4 }),
  createTupletItem('Sextuplet', { actual: 6, normal: 4 }),
  createTupletItem('Septuplet', { actual: 7, normal: 4 }),
  {
    label: 'Nested triplet',
    caption: 'Nested',
    icon: { text: '[3:2]' },
    ...createAction(nestTuplet, TRIPLET),
    hint: 'Divides the selected note of a tuplet into three',
    isEnabled: ({ score, selection }) => findTupletsAt(score.measures, selection.address).length > 0,
  },
];

export const CHORD_ITEMS: readonly PaletteItem[] = [
  createIntervalItem('Third', '3rd', 2),
  createIntervalItem('Fourth', '4th', 3),
  createIntervalItem('Fifth', '5th', 4),
  createIntervalItem('Octave', '8ve', 7),
  createIntervalItem('Third', '3rd', -2),
  createIntervalItem('Sixth', '6th', -5),
  createIntervalItem('Octave', '8ve', -7),
  {
    label: 'Arpeggio',
    icon: { glyph: 'arpeggiato', staffSpace: 4.5 },
    ...createToggle(isEventMarkActive, toggleEventMark, ARPEGGIO_MARK),
  },
];
