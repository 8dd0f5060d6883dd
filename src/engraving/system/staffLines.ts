import { getCenteredX } from '../figures/compose';
import { getGlyph } from '../figures/glyphs';
import { createRectangle } from '../figures/strokes';
import type { StaffRow } from '../staffRows';
import { STAFF, THICKNESS } from '../style';
import type { PartCanvas } from './partCanvas';
import { createShape } from './shape';
import type { StaffCanvas } from './staffCanvas';
import type { SystemFrame } from './types';

const FRET_PADDING_SPACES = 0.15;

function drawLine(canvas: StaffCanvas, left: number, right: number, y: number): void {
  if (right <= left) return;
  canvas.shapes.push(
    createShape(
      'staffLine',
      createRectangle(right - left, THICKNESS.staffLine),
      left,
      y - THICKNESS.staffLine / 2,
    ),
  );
}

/** Draws the fret numbers of a part on its TAB staff. */
export function drawFrets(part: PartCanvas, canvas: StaffCanvas): void {
  for (const { layout, centerX, columnX, address } of part.measures.flatMap(({ chords }) => chords)) {
    // Numbers line up at the column even where their noteheads avoid each other.
    const x = layout.graceIndex === undefined ? columnX + getGlyph('noteheadBlack').right / 2 : centerX;
    for (const { tab, noteIndex } of layout.notes) {
      if (!tab) continue;
      const y = (tab.string - 1) * STAFF.tabLineSpacing - (tab.figure.top + tab.figure.bottom) / 2;
      canvas.add('fret', tab.figure, getCenteredX(tab.figure, x), y, address, noteIndex);
    }
  }
}

/** Draws the lines of a staff, broken behind its fret numbers. */
export function drawStaffLines(
  canvas: StaffCanvas,
  row: StaffRow,
  { staffLeft, staffRight }: SystemFrame,
): void {
  const frets = row.isTab
    ? canvas.shapes.filter(({ kind }) => kind === 'fret').sort((left, right) => left.x - right.x)
    : [];
  for (let lineIndex = 0; lineIndex < row.lineCount; lineIndex++) {
    const lineY = lineIndex * (row.isTab ? STAFF.tabLineSpacing : 1);
    let left = staffLeft;
    for (const { figure, x, y } of frets) {
      if (lineY < y + figure.top || lineY > y + figure.bottom) continue;
      drawLine(canvas, left, x + figure.left - FRET_PADDING_SPACES, lineY);
      left = Math.max(left, x + figure.right + FRET_PADDING_SPACES);
    }
    drawLine(canvas, left, staffRight, lineY);
  }
}
