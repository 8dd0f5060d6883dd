import type { EventAddress, Fraction, Part } from '@/src/score/types';

import type { ChordLayout, PartContext } from '../measure/types';
import { LENGTH_EPSILON } from '../numbers';
import type { ScoreSource } from '../scoreSource';
import { UP, type Side } from '../side';
import { SPACING } from '../style';
import { StaffCanvas } from './staffCanvas';
import type { PlacedPart, SystemFrame } from './types';

/** A horizontal range in which stems, a beam or an arpeggio fill the gaps between staves. */
interface Crossing {
  readonly upperStaffIndex: number;
  readonly lowerStaffIndex: number;
  readonly left: number;
  readonly right: number;
}

/** The staves of one part in one system, which the drawing passes fill. */
export class PartCanvas {
  readonly part: Part;
  /** What the part carries into the system. */
  readonly context: PartContext;
  /** The notation staves, then the TAB staff if there is one. */
  readonly staves: readonly StaffCanvas[];
  readonly measures: PlacedPart[] = [];
  readonly crossings: Crossing[] = [];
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

  /** Records that something from `left` to `right` joins the staves of `chords`, if they are on several. */
  addCrossing(chords: readonly ChordLayout[], left: number, right: number): void {
    const staffIndexes = chords
      .flatMap((chord) => [chord, ...chord.splitChords])
      .map((chord) => chord.staffIndex);
    const upperStaffIndex = Math.min(...staffIndexes);
    const lowerStaffIndex = Math.max(...staffIndexes);
    if (upperStaffIndex === lowerStaffIndex) return;
    const margin = SPACING.minimumGap / 2;
    this.crossings.push({ upperStaffIndex, lowerStaffIndex, left: left - margin, right: right + margin });
  }

  /** Returns a crossing from `left` to `right` in the gap on `side` of the staff at `staffIndex`. */
  findCrossing(staffIndex: number, side: Side, left: number, right: number): Crossing | undefined {
    const indexAboveGap = side === UP ? staffIndex - 1 : staffIndex;
    return this.crossings.find(
      (crossing) =>
        crossing.upperStaffIndex <= indexAboveGap &&
        crossing.lowerStaffIndex > indexAboveGap &&
        Math.min(right, crossing.right) - Math.max(left, crossing.left) > LENGTH_EPSILON,
    );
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
