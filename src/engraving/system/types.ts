import type { EventAddress, Measure } from '@/src/score/types';

import type { ChordLayout, MeasureLayout, PartLayout } from '../measure/types';
import type { MeasureBox } from '../types';
import type { Boundary } from './boundary';
import type { StaffCanvas } from './staffCanvas';

interface PlacedBoundary {
  readonly boundary: Boundary;
  readonly x: number;
}

export interface PlacedMeasure extends MeasureBox {
  readonly measure: Measure;
  readonly layout: MeasureLayout;
  readonly opening: PlacedBoundary;
  /** Where the opening boundary ends and the closing one starts. */
  readonly contentLeft: number;
  readonly contentRight: number;
  /** In whole notes. */
  readonly length: number;
}

/** The horizontal layout of a system. */
export interface SystemFrame {
  readonly staffLeft: number;
  readonly staffRight: number;
  readonly measures: readonly PlacedMeasure[];
  readonly lastMeasure: PlacedMeasure;
  /** One more than `measures`. */
  readonly boundaries: readonly PlacedBoundary[];
}

/** A chord at its x in a system. Each y is measured from the top line of its staff. */
export interface PlacedChord {
  readonly layout: ChordLayout;
  readonly address: EventAddress;
  readonly canvas: StaffCanvas;
  readonly measure: PlacedMeasure;
  readonly columnX: number;
  readonly centerX: number;
  /** The left edge of the stem. */
  readonly stemX: number;
  /** The y of the outermost noteheads, on any staff. */
  readonly topNoteY: number;
  readonly bottomNoteY: number;
  /** The y of the notehead nearest to the end of the stem. */
  readonly tipNoteY: number;
  /** The staff of that notehead, and what converts a y to it. They differ only for a chord on two staves. */
  readonly tipStaffIndex: number;
  readonly tipCanvas: StaffCanvas;
  readonly tipOffset: number;
  stemEndY: number;
  /** The outer edges of the heads, the stem and the articulations drawn so far. */
  topY: number;
  bottomY: number;
}

/** One part of a placed measure. `chords` parallels `layout.chords`. */
export interface PlacedPart {
  readonly measure: PlacedMeasure;
  readonly layout: PartLayout;
  readonly chords: readonly PlacedChord[];
}
