import type { Mark } from '@/src/editing/markTypes';
import { compareFractions, convertToNumber, ZERO } from '@/src/score/fraction';
import { isNavigationSign } from '@/src/score/navigationMarks';
import type { Measure, SystemDirection } from '@/src/score/types';

import { composeFigure, getCenteredX } from '../figures/compose';
import { createNavigationMark, createRehearsalMark, createTempoMark } from '../figures/markFigures';
import { createHook, createRectangle } from '../figures/strokes';
import { createText } from '../figures/text';
import type { ScoreSource } from '../scoreSource';
import { UP } from '../side';
import { LINE, SPACING, TEXT_STYLES, THICKNESS, VERTICAL } from '../style';
import type { Figure, PlacedFigure } from '../types';
import { drawAlignedMarks, type PendingMark } from './alignedMarks';
import { getLastMeasureIndex, getTimeX } from './frame';
import type { StaffCanvas } from './staffCanvas';
import type { PlacedMeasure, SystemFrame } from './types';

const VOLTA_INSET_SPACES = 0.25;
const VOLTA_LABEL_POSITION = { x: 0.6, y: 1.8 };
const CHAIN_GAP_SPACES = 3;
const TEMPO_DISTANCE_SPACES = 2;
const MEASURE_NUMBER_DISTANCE_SPACES = 1.7;
const USUAL_PASS_COUNT = 2;

function haveSameVolta(left: Measure | undefined, right: Measure | undefined): boolean {
  return left?.voltaPasses?.join() === right?.voltaPasses?.join();
}

/** Orders by offset, with a rehearsal mark before a tempo mark. */
function compareDirections(left: SystemDirection, right: SystemDirection): number {
  return (
    compareFractions(left.offset, right.offset) ||
    Number(left.kind === 'tempo') - Number(right.kind === 'tempo')
  );
}

function isBareMetronomeMark(direction: SystemDirection): boolean {
  return direction.kind === 'tempo' && direction.text === undefined;
}

/** An import can hold one metronome mark for each part, at slightly different offsets. */
function repeatsMetronomeMark(previous: SystemDirection | undefined, direction: SystemDirection): boolean {
  return (
    previous?.kind === 'tempo' &&
    direction.kind === 'tempo' &&
    isBareMetronomeMark(direction) &&
    JSON.stringify(previous.metronome) === JSON.stringify(direction.metronome)
  );
}

/** The marks above the top staff, which apply to every part. */
export class SystemMarks {
  constructor(
    private readonly source: ScoreSource,
    private readonly frame: SystemFrame,
    private readonly canvas: StaffCanvas,
  ) {}

  draw(): void {
    const { measures } = this.frame;
    this.drawMeasureNumber();
    drawAlignedMarks(this.canvas, UP, this.collectVoltas(), CHAIN_GAP_SPACES);
    const jumps = measures.flatMap((measure) => this.collectJumps(measure));
    drawAlignedMarks(this.canvas, UP, jumps, 0);
    const directions = measures.flatMap((measure) => this.collectDirections(measure));
    drawAlignedMarks(this.canvas, UP, directions, CHAIN_GAP_SPACES, TEMPO_DISTANCE_SPACES);
  }

  private createMark({ measureIndex }: PlacedMeasure, mark: Mark, figure: Figure, x: number): PendingMark {
    const offset = mark.kind === 'systemDirection' ? mark.direction.offset : ZERO;
    const address = { partId: this.source.parts[0].id, staffIndex: 0, voiceNumber: 1, measureIndex, offset };
    return {
      kind: mark.kind === 'volta' ? 'line' : 'direction',
      figure,
      x: this.canvas.fitX(figure, x),
      mark: { address, mark },
    };
  }

  /** The first measure of a system starts after its signatures. */
  private getStartX(placed: PlacedMeasure): number {
    return placed === this.frame.measures[0] ? placed.contentLeft : placed.left;
  }

  private drawMeasureNumber(): void {
    const { measureIndex } = this.frame.measures[0];
    if (measureIndex === 0) return;
    const figure = createText(
      String(measureIndex + this.source.firstMeasureNumber),
      TEXT_STYLES.measureNumber,
    );
    const x = this.frame.staffLeft;
    this.canvas.add(
      'label',
      figure,
      x,
      this.canvas.getStackedY(UP, figure, x, VERTICAL.articulationClearance, MEASURE_NUMBER_DISTANCE_SPACES),
    );
  }

  private createVolta(first: PlacedMeasure, last: PlacedMeasure): PendingMark {
    const { measures } = this.source;
    const x = this.getStartX(first) + VOLTA_INSET_SPACES;
    const width = last.right - VOLTA_INSET_SPACES - x;
    const hook = createHook(LINE.voltaHeight);
    const pieces: PlacedFigure[] = [{ x: 0, y: 0, figure: createRectangle(width, THICKNESS.line) }];
    if (!haveSameVolta(measures[first.measureIndex - 1], first.measure)) {
      const label = createText(`${first.measure.voltaPasses?.join(', ')}.`, TEXT_STYLES.volta);
      pieces.push({ x: 0, y: 0, figure: hook }, { ...VOLTA_LABEL_POSITION, figure: label });
    }
    const isClosed = last.measure.repeatCount !== undefined || last.measureIndex === measures.length - 1;
    if (isClosed) pieces.push({ x: width - THICKNESS.line, y: 0, figure: hook });
    return this.createMark(first, { kind: 'volta' }, { ...composeFigure(pieces), bottom: hook.bottom }, x);
  }

  private collectVoltas(): PendingMark[] {
    const { measures } = this.frame;
    const voltas: PendingMark[] = [];
    for (let start = 0; start < measures.length; start++) {
      if (!measures[start].measure.voltaPasses) continue;
      let end = start;
      while (haveSameVolta(measures[end + 1]?.measure, measures[start].measure)) end++;
      voltas.push(this.createVolta(measures[start], measures[end]));
      start = end;
    }
    return voltas;
  }

  /** Returns the signs at the start of `placed`, and the instructions at its end. */
  private collectJumps(placed: PlacedMeasure): PendingMark[] {
    // A multi-measure rest shows the start of its first measure and the end of its last.
    const {
      navigationMarks = [],
      repeatCount = USUAL_PASS_COUNT,
      voltaPasses,
    } = this.source.measures[getLastMeasureIndex(placed.layout)];
    const signs = placed.measure.navigationMarks?.filter(isNavigationSign) ?? [];
    const marks = [...signs, ...navigationMarks.filter((mark) => !isNavigationSign(mark))].map(
      (navigationMark) => {
        const figure = createNavigationMark(navigationMark);
        const x = isNavigationSign(navigationMark)
          ? this.getStartX(placed)
          : placed.right - figure.right - SPACING.minimumGap;
        return this.createMark(placed, { kind: 'navigation', navigationMark }, figure, x);
      },
    );
    if (repeatCount > USUAL_PASS_COUNT && !voltaPasses) {
      const figure = createText(`${repeatCount}×`, TEXT_STYLES.direction);
      marks.push(this.createMark(placed, { kind: 'repeatEnd' }, figure, placed.right - figure.right));
    }
    return marks;
  }

  /** A rehearsal mark stands on its barline, and a tempo mark starts at the time signature or first note. */
  private getDirectionX(placed: PlacedMeasure, { kind, offset }: SystemDirection, figure: Figure): number {
    if (offset.numerator > 0) return getTimeX(placed, convertToNumber(offset));
    if (kind === 'rehearsal') return getCenteredX(figure, this.getStartX(placed));
    const { boundary, x } = placed.opening;
    return boundary.timeSignatureX === undefined ? placed.columnXs[0] : x + boundary.timeSignatureX;
  }

  private collectDirections(placed: PlacedMeasure): PendingMark[] {
    if (!placed.measure.directions) return [];
    const directions = [...placed.measure.directions].sort(compareDirections);
    const maxWidth = this.frame.staffRight - this.frame.staffLeft;
    const marks: PendingMark[] = [];
    for (const [index, direction] of directions.entries()) {
      if (repeatsMetronomeMark(directions[index - 1], direction)) continue;
      const figure =
        direction.kind === 'tempo'
          ? createTempoMark(direction, maxWidth)
          : createRehearsalMark(direction.text, maxWidth);
      if (!figure) continue;
      const previous = marks.at(-1);
      const followsPrevious =
        previous &&
        (isBareMetronomeMark(direction) ||
          compareFractions(previous.mark.address.offset, direction.offset) === 0);
      const minimumLeft = followsPrevious
        ? previous.x + previous.figure.right + SPACING.mark
        : this.frame.staffLeft;
      const x = Math.max(this.getDirectionX(placed, direction, figure), minimumLeft - figure.left);
      marks.push(this.createMark(placed, { kind: 'systemDirection', direction }, figure, x));
    }
    return marks;
  }
}
