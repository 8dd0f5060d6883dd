import { composeFigure, composeNumber, getCenteredX } from '../figures/compose';
import { getGlyph } from '../figures/glyphs';
import { createRectangle } from '../figures/strokes';
import { createText } from '../figures/text';
import { getDotCount } from '../measure/dots';
import { hasLedgerLines } from '../measure/noteheads';
import type { NoteLayout } from '../measure/types';
import { DOWN, UP, type Side } from '../side';
import { SPACING, STAFF, TEXT_STYLES, THICKNESS, VERTICAL } from '../style';
import { getTimeX } from './frame';
import type { PartCanvas } from './partCanvas';
import type { StaffCanvas } from './staffCanvas';
import type { PlacedChord, PlacedMeasure, PlacedPart } from './types';

const MULTI_REST_INSET_SPACES = 1.4;
const MULTI_REST_SERIF_SPACES = 2;
const MULTI_REST_NUMBER_Y = -1.6;

function drawDots({ layout, columnX, canvas, address }: PlacedChord, y: number, noteIndex?: number): void {
  for (let index = getDotCount(layout) - 1; index >= 0; index--) {
    const x = columnX + layout.dotX + index * SPACING.dotAdvance * layout.scale;
    canvas.add('dot', getGlyph('augmentationDot', layout.scale), x, y, address, noteIndex);
  }
}

/** `left` and `right` are the edges of what stands on the line, from the chord's `x`. */
function drawLedgerLine(
  { layout, columnX, canvas, address }: PlacedChord,
  left: number,
  right: number,
  y: number,
): void {
  const extension = SPACING.ledgerExtension * layout.scale;
  const figure = createRectangle(right - left + 2 * extension, THICKNESS.ledgerLine);
  canvas.add(
    'ledgerLine',
    figure,
    columnX + layout.x + left - extension,
    y - THICKNESS.ledgerLine / 2,
    address,
  );
}

/** Draws the lines on `side`, each as wide as the heads on and beyond it. */
function drawLedgerLines(chord: PlacedChord, side: Side): void {
  const { notes } = chord.layout;
  for (let y = side === UP ? -1 : STAFF.height + 1; ; y += side) {
    let left = Infinity;
    let right = -Infinity;
    for (let index = 0; index < notes.length; index++) {
      const note = notes[index];
      if (side * note.y < side * y) continue;
      left = Math.min(left, note.headOffset);
      right = Math.max(right, note.headOffset + note.head.right);
    }
    if (left === Infinity) return;
    drawLedgerLine(chord, left, right, y);
  }
}

function drawNote(chord: PlacedChord, note: NoteLayout, isWarning: boolean): void {
  const { canvas, columnX, address } = chord;
  const { noteIndex, y, accidental } = note;
  canvas.add(
    'notehead',
    note.head,
    columnX + chord.layout.x + note.headOffset,
    y,
    address,
    noteIndex,
  ).isWarning = isWarning;
  if (accidental)
    canvas.add('accidental', accidental, columnX + note.accidentalX, y, address, noteIndex).isWarning =
      isWarning;
  if (note.dotY !== undefined) drawDots(chord, note.dotY, noteIndex);
}

function drawRest(chord: PlacedChord): void {
  const { rest, restY, source, event, width } = chord.layout;
  if (!rest) return;
  chord.canvas.add('rest', rest, chord.columnX, restY, chord.address);
  const { base, dots } = source.duration;
  if (dots > 0) drawDots(chord, restY + (base === 'whole' ? 0.5 : -0.5));
  const needsLine = event.isMeasureRest || base === 'whole' || base === 'half';
  if (needsLine && (restY < 0 || restY > STAFF.height)) drawLedgerLine(chord, 0, width, restY);
}

/** Draws the heads, accidentals, dots and ledger lines of `chord`, or its rest. */
export function drawNotes(chord: PlacedChord, showsWarnings: boolean): void {
  const { notes } = chord.layout;
  if (notes.length === 0) return drawRest(chord);
  for (let index = 0; index < notes.length; index++)
    drawNote(chord, notes[index], showsWarnings && notes[index].isUnplayable);
  if (!hasLedgerLines(chord.layout)) return;
  drawLedgerLines(chord, UP);
  drawLedgerLines(chord, DOWN);
}

/** Marks a chord with an unplayable note, for readers who cannot tell its colour. */
export function drawWarningSign({ layout, canvas, centerX }: PlacedChord): void {
  if (!layout.notes.some((note) => note.isUnplayable)) return;
  const figure = createText('!', TEXT_STYLES.warning);
  const x = getCenteredX(figure, centerX);
  canvas.add(
    'warning',
    figure,
    x,
    canvas.getStackedY(UP, figure, x, VERTICAL.clearance, VERTICAL.clearance),
  ).isWarning = true;
}

export function drawClefChanges(part: PartCanvas, { layout, measure }: PlacedPart): void {
  for (let staffIndex = 0; staffIndex < layout.columns.length; staffIndex++) {
    const columns = layout.columns[staffIndex];
    for (let index = 0; index < columns.length; index++) {
      const { clef, time, left } = columns[index];
      if (clef) part.staves[staffIndex].add('signature', clef, getTimeX(measure, time) + left, 0);
    }
  }
}

export function drawMultiMeasureRest(canvas: StaffCanvas, measure: PlacedMeasure): void {
  const left = measure.contentLeft + MULTI_REST_INSET_SPACES;
  const width = measure.contentRight - MULTI_REST_INSET_SPACES - left;
  const serif = createRectangle(THICKNESS.thinBarline, MULTI_REST_SERIF_SPACES);
  const bar = composeFigure([
    { x: 0, y: -THICKNESS.multiMeasureRest / 2, figure: createRectangle(width, THICKNESS.multiMeasureRest) },
    { x: 0, y: -serif.bottom / 2, figure: serif },
    { x: width - serif.right, y: -serif.bottom / 2, figure: serif },
  ]);
  canvas.add('rest', bar, left, canvas.height / 2);
  const number = composeNumber(measure.layout.measureCount, 'timeSig');
  canvas.add('label', number, getCenteredX(number, left + width / 2), MULTI_REST_NUMBER_Y);
}
