import { convertToNumber } from '@/src/score/fraction';
import type { MeasureStaff } from '@/src/score/types';

import { getFlag } from '../figures/noteGlyphs';
import { createClef } from '../figures/signatureFigures';
import { TIME_EPSILON } from '../numbers';
import { UP } from '../side';
import { SCALE, SPACING, THICKNESS } from '../style';
import { stackAccidentals } from './accidentals';
import { isGrace, isLeadingGrace } from './chords';
import { placeDots } from './dots';
import { arrangeNoteheads, getHeadsLeft, getHeadsRight, hasLedgerLines } from './noteheads';
import type { ChordLayout, StaffColumn } from './types';

/** The part of a ledger line's extension that spacing reserves; the minimum gap covers the rest. */
const LEDGER_ALLOWANCE_SPACES = 0.22;

const GRACE_ROW_DISTANCE_SPACES = 2;

interface Extent {
  left: number;
  right: number;
}

function findOrInsertColumn(columns: StaffColumn[], time: number): StaffColumn {
  let index = columns.length;
  while (index > 0 && columns[index - 1].time > time) index--;
  if (index > 0 && columns[index - 1].time === time) return columns[index - 1];
  const column: StaffColumn = { time, chords: [], clef: undefined, left: 0, right: 0 };
  if (index === columns.length) columns.push(column);
  else columns.splice(index, 0, column);
  return column;
}

/** Groups what a staff shows by time. A centred rest belongs to no column. */
export function createColumns(
  chords: readonly ChordLayout[],
  staff: MeasureStaff,
  staffIndex: number,
): StaffColumn[] {
  const columns: StaffColumn[] = [];
  for (const chord of chords) {
    if (chord.staffIndex === staffIndex && !chord.isCentered)
      findOrInsertColumn(columns, chord.time).chords.push(chord);
  }
  if (!staff.clefChanges) return columns;
  for (const { offset, clef } of staff.clefChanges) {
    findOrInsertColumn(columns, convertToNumber(offset)).clef = createClef(clef, SCALE.clefChange);
  }
  return columns;
}

/** Arranges the heads, accidentals, dots and arpeggios of simultaneous `chords`, and sets `extent`. */
function arrangeChords(chords: readonly ChordLayout[], extent: Extent): void {
  arrangeNoteheads(chords);
  let left = 0;
  let right = 0;
  let hasArpeggio = false;
  for (const chord of chords) {
    const ledgerWidth = hasLedgerLines(chord) ? LEDGER_ALLOWANCE_SPACES * chord.scale : 0;
    left = Math.min(left, getHeadsLeft(chord) - ledgerWidth);
    right = Math.max(right, getHeadsRight(chord) + ledgerWidth);
    if (chord.flagCount > 0 && !chord.isBeamed) {
      const stemX = chord.x + (chord.direction === UP ? chord.width - THICKNESS.stem : 0);
      right = Math.max(right, stemX + getFlag(chord.flagCount, chord.direction, chord.scale).right);
    }
    if (chord.source.arpeggio) hasArpeggio = true;
  }
  left = stackAccidentals(chords, left);
  if (hasArpeggio) {
    left -= SPACING.arpeggio;
    for (const chord of chords) chord.arpeggioX = left;
  }
  extent.left = left;
  extent.right = Math.max(right, placeDots(chords));
}

function shiftChord(chord: ChordLayout, distance: number): void {
  chord.x += distance;
  chord.dotX += distance;
  chord.arpeggioX += distance;
  for (const note of chord.notes) note.accidentalX += distance;
}

/** Sets `graces` in a row outwards from `edge`, to the left when `step` is -1. Returns the new edge. */
function arrangeGraceRow(graces: readonly ChordLayout[], edge: number, step: -1 | 1): number {
  const extent: Extent = { left: 0, right: 0 };
  let nextEdge = edge;
  for (const grace of graces) {
    arrangeChords([grace], extent);
    const distance = nextEdge + step * SPACING.graceNote - (step < 0 ? extent.right : extent.left);
    shiftChord(grace, distance);
    nextEdge = distance + (step < 0 ? extent.left : extent.right);
  }
  return nextEdge;
}

/** Returns whether the grace notes of two voices are too close in pitch to stand above each other. */
function areGraceRowsClose(row: readonly ChordLayout[], others: readonly ChordLayout[]): boolean {
  const otherYs = others.flatMap((grace) => grace.notes.map((note) => note.y));
  return row.some((grace) =>
    grace.notes.some((note) => otherYs.some((y) => Math.abs(y - note.y) < GRACE_ROW_DISTANCE_SPACES)),
  );
}

function arrangeGraceNotes(column: StaffColumn): void {
  const { left, right } = column;
  const arranged: ChordLayout[] = [];
  for (const event of new Set(column.chords.map((chord) => chord.event))) {
    const graces = column.chords.filter((chord) => chord.event === event && isGrace(chord));
    const leading = graces.filter(isLeadingGrace);
    const startsOutside = areGraceRowsClose(graces, arranged);
    column.left = Math.min(
      column.left,
      arrangeGraceRow(leading.reverse(), startsOutside ? column.left : left, -1),
    );
    column.right = Math.max(
      column.right,
      arrangeGraceRow(graces.slice(leading.length), startsOutside ? column.right : right, 1),
    );
    arranged.push(...graces);
  }
}

/** Sets the horizontal offsets of everything in `column`, and its extent. */
export function arrangeColumn(column: StaffColumn): void {
  if (column.chords.some(isGrace)) {
    arrangeChords(
      column.chords.filter((chord) => !isGrace(chord)),
      column,
    );
    arrangeGraceNotes(column);
  } else {
    arrangeChords(column.chords, column);
  }
  if (column.clef) column.left -= column.clef.right + SPACING.clef;
}

/** Lyrics and notes on other staves are spaced from the column of their event. */
function canMoveFromColumn({ event }: ChordLayout): boolean {
  return (event.trailingGraceNotes ?? []).every(
    ({ lyrics, notes }) => !lyrics && notes.every((note) => note.displayStaffIndex === undefined),
  );
}

/** Moves the grace notes that follow an event to just before the next column, or the barline. */
export function anchorTrailingGraceNotes(columns: readonly StaffColumn[], measureLength: number): void {
  columns.forEach((column, index) => {
    for (const chord of column.chords) {
      if (chord.role !== 'trailingGrace' || !canMoveFromColumn(chord)) continue;
      const next: StaffColumn | undefined = columns[index + 1];
      if (next && next.time > chord.time + chord.length + TIME_EPSILON) continue;
      chord.columnTime = next?.time ?? measureLength;
      shiftChord(chord, (next ? next.left - SPACING.minimumGap : -SPACING.noteToBarline) - column.right);
    }
  });
}
