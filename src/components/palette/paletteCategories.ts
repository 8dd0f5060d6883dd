import type { ComponentType } from 'react';

import type { PaletteCategoryId } from '@/src/stores/editor/editorState';

import {
  ConcertKeyNote,
  CustomTimeControl,
  CustomTupletControl,
  MeasureLengthControl,
  RepeatControls,
} from './CustomControls';
import { CLEF_ITEMS, KEY_ITEMS, MEASURE_ITEMS, REPEAT_ITEMS, TIME_ITEMS } from './items/measureItems';
import { CHORD_ITEMS, DYNAMIC_ITEMS, LINE_ITEMS, MARK_ITEMS, TUPLET_ITEMS } from './items/noteItems';
import { TEXT_ITEMS } from './items/textItems';
import type { PaletteItem } from './paletteItem';
import { PresentMarks } from './PresentMarks';

/** The least width of a tile in points, by the length of its captions. */
const TILE_WIDTHS = { narrow: 52, medium: 66, wide: 80 } as const;

export interface PaletteCategory {
  readonly id: PaletteCategoryId;
  readonly name: string;
  readonly items: readonly PaletteItem[];
  readonly minTileWidth: number;
  readonly Header?: ComponentType;
  readonly Footer?: ComponentType;
}

const { narrow, medium, wide } = TILE_WIDTHS;

export const PALETTE_CATEGORIES: readonly PaletteCategory[] = [
  { id: 'text', name: 'Text', items: TEXT_ITEMS, minTileWidth: wide },
  { id: 'dynamics', name: 'Dynamics', items: DYNAMIC_ITEMS, minTileWidth: narrow },
  { id: 'marks', name: 'Marks', items: MARK_ITEMS, minTileWidth: medium },
  { id: 'lines', name: 'Lines', items: LINE_ITEMS, minTileWidth: medium },
  { id: 'tuplets', name: 'Tuplets', items: TUPLET_ITEMS, minTileWidth: medium, Footer: CustomTupletControl },
  { id: 'repeats', name: 'Repeats', items: REPEAT_ITEMS, minTileWidth: narrow, Footer: RepeatControls },
  {
    id: 'measures',
    name: 'Measures',
    items: MEASURE_ITEMS,
    minTileWidth: medium,
    Footer: MeasureLengthControl,
  },
  { id: 'key', name: 'Key', items: KEY_ITEMS, minTileWidth: medium, Header: ConcertKeyNote },
  { id: 'time', name: 'Time', items: TIME_ITEMS, minTileWidth: narrow, Footer: CustomTimeControl },
  { id: 'clef', name: 'Clef', items: CLEF_ITEMS, minTileWidth: wide },
  { id: 'chords', name: 'Chords', items: CHORD_ITEMS, minTileWidth: wide },
  { id: 'remove', name: 'Remove', items: [], minTileWidth: wide, Footer: PresentMarks },
];
