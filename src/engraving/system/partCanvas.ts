import type { EventAddress, Fraction, Part } from '@/src/score/types';

import type { PartContext } from '../measure/types';
import type { ScoreSource } from '../scoreSource';
import { StaffCanvas } from './staffCanvas';
import type { PlacedPart, SystemFrame } from './types';

/** The staves of one part in one system, which the drawing passes fill. */
export class PartCanvas {
  readonly part: Part;
  /** What the part carries into the system. */
  readonly context: PartContext;
  /** The notation staves, then the TAB staff if there is one. */
  readonly staves: readonly StaffCanvas[];
  readonly measures: PlacedPart[] = [];
  /** Unplayable notes are marked for the writer, not in print. */
  readonly showsWarnings: boolean;
  /** Whether anything drawn reaches across staves, so that it is right only for these `staffTops`. */
  dependsOnStaffTops = false;

  constructor(
    readonly source: ScoreSource,
    readonly frame: SystemFrame,
    readonly partIndex: number,
    private readonly staffTops: readonly number[],
  ) {
    const { rows, partRanges } = source.arrangement;
    const { firstRow, lastRow } = partRanges[partIndex];
    this.part = source.parts[partIndex];
    this.showsWarnings = source.medium === 'screen' && this.part.fretboard !== undefined;
    this.context = source.getContexts(frame.measures[0].measureIndex)[partIndex];
    this.staves = rows
      .slice(firstRow, lastRow + 1)
      .map((row) => new StaffCanvas(frame.staffRight, row.height));
  }

  /** Returns what converts a y on the staff `fromIndex` into a y on the staff `toIndex`. */
  getStaffOffset(fromIndex: number, toIndex: number): number {
    if (fromIndex === toIndex) return 0;
    this.dependsOnStaffTops = true;
    return this.staffTops[fromIndex] - this.staffTops[toIndex];
  }

  /** Returns `undefined` for a measure outside the system. */
  findMeasure(measureIndex: number): PlacedPart | undefined {
    return this.measures.find(({ measure }) => measure.measureIndex === measureIndex);
  }

  hasLyrics(): boolean {
    return this.context.openExtenders.length > 0 || this.measures.some(({ layout }) => layout.hasLyrics);
  }

  createAddress(
    staffIndex: number,
    voiceNumber: number,
    measureIndex: number,
    offset: Fraction,
  ): EventAddress {
    return { partId: this.part.id, staffIndex, voiceNumber, measureIndex, offset };
  }
}
