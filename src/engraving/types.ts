/** What the engraver returns. Lengths are in staff spaces, and y points down. */
import type { Mark } from '@/src/editing/markTypes';
import type { EventAddress, StaffAddress, MeasureRange } from '@/src/score/types';

import type { TextStyle } from './style';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** Something drawable, with bounds measured from its origin. Figures are immutable and shared. */
export interface Figure extends Bounds {
  /** Relative SVG path commands. Empty for a figure that has `pieces` or `systemText`. */
  readonly outline: string;
  /** Whether `outline` comes from a font and so recurs. */
  readonly isGlyph: boolean;
  readonly pieces?: readonly PlacedFigure[];
  /** Text that the bundled fonts lack, centred between `left` and `right`. */
  readonly systemText?: { readonly text: string; readonly style: TextStyle };
  /** Points along a curve, whose bounds are mostly empty. */
  readonly centerline?: readonly Point[];
}

export interface PlacedFigure extends Point {
  readonly figure: Figure;
}

export type ShapeKind =
  | 'staffLine'
  | 'barline'
  | 'bracket'
  | 'signature'
  | 'label'
  | 'notehead'
  | 'rest'
  | 'fret'
  | 'accidental'
  | 'dot'
  | 'ledgerLine'
  | 'stem'
  | 'flag'
  | 'beam'
  | 'articulation'
  | 'tuplet'
  | 'tupletBracket'
  | 'curve'
  | 'lyric'
  | 'lyricLine'
  | 'direction'
  | 'line'
  | 'warning';

/** A direction, spanner, navigation mark or volta, with the address at which it starts. */
export interface MarkAddress {
  readonly address: EventAddress;
  readonly mark: Mark;
}

/** A figure in a system or on a page, with the model object that it shows. */
export interface Shape extends PlacedFigure {
  readonly kind: ShapeKind;
  readonly event: EventAddress | undefined;
  /** The index in the event's `notes`. Absent for a grace note and for what a chord's notes share. */
  readonly noteIndex: number | undefined;
  readonly mark: MarkAddress | undefined;
  /** Drawn in the warning colour. */
  readonly isWarning: boolean;
}

/** Text to draw in the system's serif font, anchored at its middle. */
export interface TextRun extends TextStyle {
  readonly text: string;
  readonly centerX: number;
  readonly baselineY: number;
}

/** SVG path data to fill with the default nonzero rule, one path for each colour. */
export interface Drawing {
  readonly inkPath: string;
  /** Notes that the fretboard cannot play, each with an exclamation mark. Usually empty. */
  readonly warningPath: string;
  readonly textRuns: readonly TextRun[];
}

/** A rectangle of a system, in the system's coordinates, with everything that touches it. */
export interface Tile extends Drawing, Point {
  readonly width: number;
  readonly height: number;
}

export interface StaffBox extends StaffAddress {
  /** A TAB staff has the `staffIndex` 0 of the staff that it mirrors. */
  readonly isTab: boolean;
  /** The y of the top and bottom line. */
  readonly top: number;
  readonly bottom: number;
  readonly lineCount: number;
}

export interface MeasureBox {
  readonly measureIndex: number;
  readonly left: number;
  readonly right: number;
  /** Ascending offsets in whole notes, from zero to the measure's length. */
  readonly columnTimes: readonly number[];
  /** The x of the left edge of the noteheads at each of `columnTimes`. */
  readonly columnXs: readonly number[];
}

/** A system's content spans x from 0 to `width` and y from 0 to `height`. */
export interface SystemGeometry extends MeasureRange {
  readonly width: number;
  readonly height: number;
  /** Whether `width` exceeds the requested width, because the music cannot be set tighter. */
  readonly isOverfull: boolean;
  readonly staves: readonly StaffBox[];
  readonly measures: readonly MeasureBox[];
  readonly shapes: readonly Shape[];
}

export interface EngravedSystem extends SystemGeometry, Drawing {}

export interface Page {
  /** The paper size in points, 72 to the inch. */
  readonly widthPoints: number;
  readonly heightPoints: number;
  /** The paper size in staff spaces: the view box of `shapes`. */
  readonly width: number;
  readonly height: number;
  readonly systems: readonly MeasureRange[];
  readonly shapes: readonly Shape[];
}
