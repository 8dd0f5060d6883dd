import { VERTICAL } from '../style';
import type { MovableSystem } from '../system/engraveSystem';
import { createShape } from '../system/shape';
import type { Figure, Page } from '../types';
import { createHeading, type HeadingText } from './heading';
import { PAGE_MARGIN_POINTS, PAPER_SIZES, type PageSize } from './paper';

/** The most that a gap between systems grows to fill a page, and to loosen the last page. */
const MAX_EXTRA_GAP_SPACES = { full: 12, last: 2.5 };
/** The gap under the heading grows by this share of the growth of the others. */
const HEADING_GAP_SHARE = 0.4;
/** Systems of several staves stand further apart than their own staves. */
const ENSEMBLE_EXTRA_GAP_SPACES = 1.5;

/** Returns the space between the bounds of two systems. */
function getSystemGap(upper: MovableSystem, lower: MovableSystem): number {
  const overhang = upper.height - upper.staves[upper.staves.length - 1].bottom + lower.staves[0].top;
  const usualGap = VERTICAL.systemGap + (lower.staves.length > 1 ? ENSEMBLE_EXTRA_GAP_SPACES : 0);
  return Math.max(VERTICAL.systemClearance, usualGap - overhang);
}

/** Collects the systems of one page. Lengths are in staff spaces of `spacePoints` points. */
export class PageBuilder {
  readonly contentWidth: number;
  private readonly heading: Figure;
  private readonly systems: MovableSystem[] = [];
  private freeHeight: number;

  constructor(
    private readonly pageSize: PageSize,
    readonly spacePoints: number,
    headingText: HeadingText,
    pageNumber: number,
  ) {
    const paper = PAPER_SIZES[pageSize];
    this.contentWidth = (paper.width - 2 * PAGE_MARGIN_POINTS) / spacePoints;
    this.heading = createHeading(headingText, pageNumber, this.contentWidth, spacePoints);
    this.freeHeight = (paper.height - 2 * PAGE_MARGIN_POINTS) / spacePoints - this.heading.bottom;
  }

  isEmpty(): boolean {
    return this.systems.length === 0;
  }

  /** Returns the factor by which the staff size must shrink for `system` to fit; at least 1 if it fits. */
  getFitRatio(system: MovableSystem): number {
    return Math.min(
      (this.freeHeight - this.getGapBefore(system)) / system.height,
      this.contentWidth / system.width,
    );
  }

  add(system: MovableSystem): void {
    this.freeHeight -= this.getGapBefore(system) + system.height;
    this.systems.push(system);
  }

  /** Spreads the systems over the page. It moves their shapes, so it runs once. */
  finish(isLastPage: boolean): Page {
    const { systems, spacePoints } = this;
    const paper = PAPER_SIZES[this.pageSize];
    const margin = PAGE_MARGIN_POINTS / spacePoints;
    const extraGap = Math.min(
      this.freeHeight / (systems.length - 1 + HEADING_GAP_SHARE),
      MAX_EXTRA_GAP_SPACES[isLastPage ? 'last' : 'full'],
    );
    const shapes = [createShape('label', this.heading, margin, margin)];
    let y = margin + this.heading.bottom + extraGap * HEADING_GAP_SHARE;
    systems.forEach((system, index) => {
      if (index > 0) y += getSystemGap(systems[index - 1], system) + extraGap;
      for (const shape of system.shapes) {
        shape.x += margin;
        shape.y += y;
        shapes.push(shape);
      }
      y += system.height;
    });
    return {
      widthPoints: paper.width,
      heightPoints: paper.height,
      width: paper.width / spacePoints,
      height: paper.height / spacePoints,
      systems: systems.map(({ firstMeasureIndex, lastMeasureIndex }) => ({
        firstMeasureIndex,
        lastMeasureIndex,
      })),
      shapes,
    };
  }

  private getGapBefore(system: MovableSystem): number {
    return this.isEmpty() ? 0 : getSystemGap(this.systems[this.systems.length - 1], system);
  }
}
