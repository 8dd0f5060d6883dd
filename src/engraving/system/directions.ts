import { convertToNumber } from '@/src/score/fraction';
import type { StaffDirection } from '@/src/score/types';

import { composeFigure } from '../figures/compose';
import { createParagraph } from '../figures/paragraph';
import { createSlopedBar } from '../figures/strokes';
import { isSymbol } from '../measure/textItems';
import { DOWN, getOppositeSide, getPlacementSide, UP, type Side } from '../side';
import { LINE, SPACING, TEXT_STYLES, THICKNESS } from '../style';
import type { Figure } from '../types';
import { drawAlignedMarks, type PendingMark } from './alignedMarks';
import { getTimeX } from './frame';
import type { PartCanvas } from './partCanvas';
import { getLineExtent, type SpannerSegment } from './spanners';
import type { StaffCanvas } from './staffCanvas';
import type { PlacedMeasure, PlacedPart } from './types';

/** Dynamics, hairpins and expression text this near to each other share a baseline. */
const CHAIN_GAP_SPACES = 7;
const CHORD_SYMBOL_DISTANCE_SPACES = 1.6;
/** A hairpin points at the middle of the dynamics' lowercase letters. */
const HAIRPIN_AXIS_Y = -0.5;
/** The opening of a hairpin where a system break cuts it, as shares of its full opening. */
const BROKEN_OPENING = { narrow: 0.35, wide: 0.7 };
/** How far text may move to share the line of a dynamic. */
const MAX_TEXT_SHIFT_SPACES = 5;
/** How far a mark may move right to pass a stem or arpeggio that joins two staves. */
const MAX_CROSSING_SHIFT_SPACES = 1;

/** Returns the first x from `left` on that none of `marks` covers. */
function skipMarks(marks: readonly PendingMark[], left: number): number {
  let freeX = left;
  for (const { figure, x } of marks) {
    const isCovering = x + figure.left < freeX + SPACING.mark && x + figure.right + SPACING.mark > freeX;
    if (isCovering) freeX = x + figure.right + SPACING.mark;
  }
  return freeX;
}

/** Returns an x near `x` at which text precedes the next mark, or follows the marks that it overlaps. */
function fitBetweenMarks(marks: readonly PendingMark[], text: Figure, x: number): number {
  const nextLeft = Math.min(...marks.map((mark) => mark.x + mark.figure.left).filter((left) => left > x));
  const precedingX = Math.min(x, nextLeft - SPACING.mark - text.right);
  const startsOnMark = skipMarks(marks, x) > x;
  if (!startsOnMark && x - precedingX < MAX_TEXT_SHIFT_SPACES) return precedingX;
  const followingX = skipMarks(marks, startsOnMark ? x : nextLeft);
  return followingX - x < MAX_TEXT_SHIFT_SPACES ? followingX : x;
}

function createHairpin({ startMarker, start, end }: SpannerSegment, width: number): Figure {
  const isCrescendo = startMarker.kind === 'crescendo';
  const narrowOpening = ((isCrescendo ? start : end) ? 0 : BROKEN_OPENING.narrow) * LINE.hairpinOpening;
  const wideOpening = ((isCrescendo ? end : start) ? 1 : BROKEN_OPENING.wide) * LINE.hairpinOpening;
  const leftHalf = (isCrescendo ? narrowOpening : wideOpening) / 2;
  const spread = (isCrescendo ? wideOpening : narrowOpening) / 2 - leftHalf;
  const axisY = HAIRPIN_AXIS_Y - THICKNESS.line / 2;
  return composeFigure([
    { x: 0, y: axisY - leftHalf, figure: createSlopedBar(width, -spread, THICKNESS.line) },
    { x: 0, y: axisY + leftHalf, figure: createSlopedBar(width, spread, THICKNESS.line) },
  ]);
}

/** The dynamics, hairpins, text and chord symbols of one staff in a system. */
export class StaffDirections {
  private readonly canvas: StaffCanvas;
  private readonly dynamicSide: Side;
  private readonly expressionsAbove: PendingMark[] = [];
  private readonly expressionsBelow: PendingMark[] = [];
  /** Upright text above the staff. */
  private readonly texts: PendingMark[] = [];
  private readonly chordSymbols: PendingMark[] = [];

  constructor(
    private readonly part: PartCanvas,
    private readonly staffIndex: number,
  ) {
    const { instrument, staffCount } = part.part;
    this.canvas = part.staves[staffIndex];
    this.dynamicSide = instrument === 'voice' || (staffCount === 1 && part.hasLyrics()) ? UP : DOWN;
    for (const placed of part.measures) {
      if (placed.layout.symbols.length > 0) this.addSymbols(placed);
      this.addTexts(placed.measure);
    }
  }

  /** Adds a hairpin, shortened to leave room for the marks at its ends. */
  addHairpin(segment: SpannerSegment): void {
    const extent = getLineExtent(this.part, segment);
    if (!extent) return;
    const { placement } = segment.startMarker;
    const marks = this.getExpressions(placement ? getPlacementSide(placement) : this.dynamicSide);
    const words = marks.filter(({ kind }) => kind === 'direction');
    let left = skipMarks(words, extent.left);
    let { right } = extent;
    for (const { figure, x } of words) {
      const isAtEnd =
        x + figure.left > left && x + figure.right + SPACING.mark > extent.right - LINE.minimumHairpin;
      if (isAtEnd) right = Math.min(right, x + figure.left - SPACING.mark);
    }
    if (right - left < LINE.minimumHairpin) ({ left, right } = extent);
    const figure = createHairpin(segment, Math.max(right - left, LINE.minimumHairpin));
    marks.push({ kind: 'line', figure, x: this.canvas.fitX(figure, left), mark: segment.mark });
  }

  drawExpressions(): void {
    if (this.part.crossings.length > 0) {
      this.avoidCrossings(UP);
      this.avoidCrossings(DOWN);
    }
    drawAlignedMarks(this.canvas, UP, this.expressionsAbove, CHAIN_GAP_SPACES);
    drawAlignedMarks(this.canvas, DOWN, this.expressionsBelow, CHAIN_GAP_SPACES);
  }

  drawChordSymbolsAndTexts(): void {
    drawAlignedMarks(this.canvas, UP, this.chordSymbols, Infinity, CHORD_SYMBOL_DISTANCE_SPACES);
    drawAlignedMarks(this.canvas, UP, this.texts, CHAIN_GAP_SPACES);
  }

  private getExpressions(side: Side): PendingMark[] {
    return side === UP ? this.expressionsAbove : this.expressionsBelow;
  }

  /** Moves the marks on `side` that a stem or arpeggio would strike through: past it, or over the staff. */
  private avoidCrossings(side: Side): void {
    const marks = this.getExpressions(side);
    const findCrossing = (figure: Figure, x: number) =>
      this.part.findCrossing(this.staffIndex, side, x + figure.left, x + figure.right);
    for (const mark of marks.splice(0)) {
      const crossing = findCrossing(mark.figure, mark.x);
      const x = crossing ? crossing.right - mark.figure.left : mark.x;
      if (x - mark.x < MAX_CROSSING_SHIFT_SPACES && !findCrossing(mark.figure, x)) marks.push({ ...mark, x });
      else this.getExpressions(getOppositeSide(side)).push(mark);
    }
  }

  private createMark(
    measure: PlacedMeasure,
    direction: StaffDirection,
    figure: Figure,
    x: number,
  ): PendingMark {
    const address = this.part.createAddress(this.staffIndex, 1, measure.measureIndex, direction.offset);
    return {
      kind: 'direction',
      figure,
      x: this.canvas.fitX(figure, x),
      mark: { address, mark: { kind: 'staffDirection', direction } },
    };
  }

  private addSymbols({ measure, layout }: PlacedPart): void {
    for (const { direction, figure, time, x, staffIndex } of layout.symbols) {
      if (staffIndex !== this.staffIndex) continue;
      const marks =
        direction.kind === 'dynamic'
          ? this.getExpressions(
              direction.placement ? getPlacementSide(direction.placement) : this.dynamicSide,
            )
          : this.chordSymbols;
      marks.push(this.createMark(measure, direction, figure, getTimeX(measure, time) + x));
    }
  }

  private addTexts(measure: PlacedMeasure): void {
    const { directions } = measure.measure.parts[this.part.part.id].staves[this.staffIndex];
    if (!directions) return;
    const { staffLeft, staffRight } = this.part.frame;
    for (const direction of directions) {
      if (direction.kind !== 'text' || isSymbol(direction)) continue;
      const side = getPlacementSide(direction.placement);
      const style = direction.isItalic ? TEXT_STYLES.expression : TEXT_STYLES.direction;
      const figure = createParagraph(direction.text, style, staffRight - staffLeft);
      const isExpression = direction.isItalic || side === DOWN;
      const marks = isExpression ? this.getExpressions(side) : this.texts;
      const timeX = getTimeX(measure, convertToNumber(direction.offset));
      marks.push(
        this.createMark(
          measure,
          direction,
          figure,
          isExpression ? fitBetweenMarks(marks, figure, timeX) : timeX,
        ),
      );
    }
  }
}
