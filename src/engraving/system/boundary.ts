import { areClefsEqual, getFinalClef } from '@/src/score/clef';
import { areTimeSignaturesEqual } from '@/src/score/meter';
import { getStaffNotation } from '@/src/score/transposition';
import type { Measure, MeasureStaff } from '@/src/score/types';

import { createClef, createTabClef, createTimeSignature, getKeySignature } from '../figures/signatureFigures';
import type { ScoreSource } from '../scoreSource';
import type { StaffRow } from '../staffRows';
import { SCALE, SPACING, STAFF, THICKNESS } from '../style';
import type { Figure, PlacedFigure } from '../types';

const STROKE_WIDTHS = {
  thin: THICKNESS.thinBarline,
  thick: THICKNESS.thickBarline,
  dashed: THICKNESS.thinBarline,
  dots: 0.4,
};

type BarlineStroke = keyof typeof STROKE_WIDTHS;

const BARLINES = {
  single: ['thin'],
  double: ['thin', 'thin'],
  final: ['thin', 'thick'],
  dashed: ['dashed'],
  none: [],
  repeatStart: ['thick', 'thin', 'dots'],
  repeatEnd: ['dots', 'thin', 'thick'],
  repeatBoth: ['dots', 'thin', 'thick', 'thin', 'dots'],
} as const;

/** Lets a courtesy signature end a little before its staff does. */
const COURTESY_PADDING_SPACES = 0.5;

/** The barlines and signatures between two measures or at an end of a system. Each x is from its left. */
export class Boundary {
  width = 0;
  /** Where the measure before it ends and the measure after it starts. */
  barlineX = 0;
  timeSignatureX: number | undefined;
  readonly strokes: { readonly stroke: BarlineStroke; readonly x: number }[] = [];
  readonly signatures: (PlacedFigure & { readonly rowIndex: number })[] = [];

  constructor(private readonly rows: readonly StaffRow[]) {}

  appendBarline(strokes: readonly BarlineStroke[], gap: number): void {
    strokes.forEach((stroke, index) => {
      const x = this.width + (index === 0 ? gap : SPACING.barlineStroke);
      this.strokes.push({ stroke, x });
      this.width = x + STROKE_WIDTHS[stroke];
    });
  }

  /** Appends one column of signatures after `gap`, if any row has one. */
  appendSignatures(gap: number, createFigure: (row: StaffRow) => Figure | undefined): void {
    const x = this.width + gap;
    this.rows.forEach((row, rowIndex) => {
      const figure = createFigure(row);
      if (!figure?.pieces) return;
      this.signatures.push({ rowIndex, x, y: 0, figure });
      this.width = Math.max(this.width, x + figure.right);
    });
  }

  appendTimeSignature({ timeSignature }: Measure): void {
    const figure = createTimeSignature(timeSignature);
    const x = this.width + SPACING.signature;
    this.rows.forEach((row, rowIndex) => {
      this.signatures.push({ rowIndex, x, y: (row.height - STAFF.height) / 2, figure });
    });
    this.timeSignatureX = x;
    this.width = x + figure.right;
  }
}

function getRowStaff(measure: Measure, row: StaffRow): MeasureStaff {
  return measure.parts[row.part.id].staves[row.staffIndex];
}

function getWrittenFifths(source: ScoreSource, measure: Measure, row: StaffRow): number {
  return row.isTab ? 0 : getStaffNotation(measure, row.part, row.staffIndex, source.isConcertPitch).keyFifths;
}

/** A quick test that spares most barlines the search for changes on every staff. */
function canSignaturesDiffer({ parts }: ScoreSource, previous: Measure, next: Measure): boolean {
  if (previous.key.fifths !== next.key.fifths) return true;
  for (let partIndex = 0; partIndex < parts.length; partIndex++) {
    const before = previous.parts[parts[partIndex].id];
    const after = next.parts[parts[partIndex].id];
    if (before.transposition !== after.transposition) return true;
    for (let index = 0; index < after.staves.length; index++) {
      const { clef, keyOverrideFifths } = after.staves[index];
      const staff = before.staves[index];
      if (staff.keyOverrideFifths !== keyOverrideFifths || staff.clefChanges) return true;
      if (staff.clef !== clef && !areClefsEqual(staff.clef, clef)) return true;
    }
  }
  return false;
}

function appendClefChanges(boundary: Boundary, previous: Measure, next: Measure): void {
  boundary.appendSignatures(0, (row) => {
    const { clef } = getRowStaff(next, row);
    const isUnchanged = row.isTab || areClefsEqual(getFinalClef(getRowStaff(previous, row)), clef);
    return isUnchanged ? undefined : createClef(clef, SCALE.clefChange);
  });
  if (boundary.width > 0) boundary.width += SPACING.minimumGap;
}

function getClosingBarline(measure: Measure, usualStyle: 'single' | 'final'): readonly BarlineStroke[] {
  return BARLINES[measure.repeatCount ? 'repeatEnd' : (measure.barline ?? usualStyle)];
}

/** Returns what follows `previous`: its barline and the changes that `next` brings. */
function layOutChanges(
  source: ScoreSource,
  previous: Measure,
  next: Measure,
  isSystemEnd: boolean,
): Boundary {
  const { rows } = source.arrangement;
  const boundary = new Boundary(rows);
  const canDiffer = canSignaturesDiffer(source, previous, next);
  const isKeyChanged = (row: StaffRow) =>
    getWrittenFifths(source, previous, row) !== getWrittenFifths(source, next, row);
  const hasTimeChange = !areTimeSignaturesEqual(previous.timeSignature, next.timeSignature);
  const hasSignature = hasTimeChange || (canDiffer && rows.some(isKeyChanged));
  const startsRepeat = next.hasRepeatStart === true && !isSystemEnd;
  if (canDiffer) appendClefChanges(boundary, previous, next);
  if (startsRepeat && !hasSignature) {
    const left = boundary.width;
    boundary.appendBarline(previous.repeatCount ? BARLINES.repeatBoth : BARLINES.repeatStart, 0);
    boundary.barlineX = previous.repeatCount ? (left + boundary.width) / 2 : left;
    return boundary;
  }
  boundary.appendBarline(getClosingBarline(previous, 'single'), 0);
  boundary.barlineX = boundary.width;
  if (!hasSignature) return boundary;
  boundary.appendSignatures(SPACING.signature, (row) => {
    if (!isKeyChanged(row)) return undefined;
    return getKeySignature(
      getWrittenFifths(source, next, row),
      getWrittenFifths(source, previous, row),
      getRowStaff(next, row).clef,
    );
  });
  if (hasTimeChange) boundary.appendTimeSignature(next);
  if (startsRepeat) boundary.appendBarline(BARLINES.repeatStart, SPACING.signature);
  if (isSystemEnd) boundary.width += COURTESY_PADDING_SPACES;
  return boundary;
}

/** Returns the clefs and signatures that open a system at `measureIndex`. */
export function layOutSystemStart(source: ScoreSource, measureIndex: number): Boundary {
  const measure = source.measures[measureIndex];
  const boundary = new Boundary(source.arrangement.rows);
  boundary.appendSignatures(SPACING.clef, (row) =>
    row.isTab ? createTabClef(row.lineCount) : createClef(getRowStaff(measure, row).clef),
  );
  boundary.appendSignatures(SPACING.clef, (row) =>
    getKeySignature(getWrittenFifths(source, measure, row), 0, getRowStaff(measure, row).clef),
  );
  if (
    measureIndex === 0 ||
    !areTimeSignaturesEqual(source.measures[measureIndex - 1].timeSignature, measure.timeSignature)
  ) {
    boundary.appendTimeSignature(measure);
  }
  if (measure.hasRepeatStart) boundary.appendBarline(BARLINES.repeatStart, SPACING.signature);
  else boundary.width += SPACING.systemStart;
  return boundary;
}

/** Returns what stands between the measure at `measureIndex` and the one before it in a system. */
export function layOutInnerBoundary(source: ScoreSource, measureIndex: number): Boundary {
  return layOutChanges(source, source.measures[measureIndex - 1], source.measures[measureIndex], false);
}

/** Returns the barline and courtesy signatures that close a system after `measureIndex`. */
export function layOutSystemEnd(source: ScoreSource, measureIndex: number): Boundary {
  const { measures } = source;
  if (measureIndex + 1 < measures.length)
    return layOutChanges(source, measures[measureIndex], measures[measureIndex + 1], true);
  const boundary = new Boundary(source.arrangement.rows);
  boundary.appendBarline(getClosingBarline(measures[measureIndex], 'final'), 0);
  boundary.barlineX = boundary.width;
  return boundary;
}
