import { areFractionsEqual } from '@/src/score/fraction';
import { getSoundingKey } from '@/src/score/pitch';
import { findTieTarget } from '@/src/score/ties';

import { getDotCount } from '../measure/dots';
import { getHeadsLeft, getHeadsRight } from '../measure/noteheads';
import type { NoteLayout } from '../measure/types';
import { clamp } from '../numbers';
import { DOWN, getOppositeSide, UP, type Side } from '../side';
import { CURVE, SPACING, STAFF } from '../style';
import type { Point } from '../types';
import { endsMeasure, hasStemTowards } from './chordPlacement';
import { drawArch, getArchWidth, getIncomingX, getOutgoingX } from './curves';
import type { PartCanvas } from './partCanvas';
import type { PlacedChord } from './types';

/** The end of an outer tie lies over the head; that of an inner tie lies beside it. */
const OUTER_END = { inset: 0.3, lift: 0.7 };
const INNER_END = { gap: 0.18, lift: 0.28 };
const TIE_HEIGHT_RATIO = 0.11;
/** The apex of a tie keeps this distance from a staff line. */
const LINE_CLEARANCE_SPACES = 0.22;

interface TieEnd {
  readonly chord: PlacedChord;
  readonly note: NoteLayout;
}

/** Ties curve away from the stem, away from the other voice, or outwards from the middle of a chord. */
function chooseSide({ chord, note }: TieEnd, other: TieEnd | undefined): Side {
  const { notes, direction, isPolyphonic } = chord.layout;
  if (isPolyphonic) return direction;
  const rankFromMiddle = notes.indexOf(note) - (notes.length - 1) / 2;
  if (rankFromMiddle !== 0) return rankFromMiddle > 0 ? UP : DOWN;
  return other && other.chord.layout.direction !== direction ? UP : getOppositeSide(direction);
}

function isOuterEnd({ chord, note }: TieEnd, side: Side): boolean {
  const { notes } = chord.layout;
  return note === notes[side === UP ? notes.length - 1 : 0];
}

function getHeadCenterX({ chord, note }: TieEnd): number {
  return chord.columnX + chord.layout.x + note.headOffset + note.head.right / 2;
}

function getStartX(end: TieEnd, side: Side, isOuter: boolean): number {
  const { layout, columnX } = end.chord;
  const isBesideStem = side === UP && hasStemTowards(end.chord, UP);
  if (isOuter && !isBesideStem) return getHeadCenterX(end) + OUTER_END.inset;
  if (isOuter || end.note.dotY === undefined) return columnX + getHeadsRight(layout) + INNER_END.gap;
  return columnX + layout.dotX + getDotCount(layout) * SPACING.dotAdvance;
}

function getEndX(end: TieEnd, side: Side, isOuter: boolean): number {
  const isBesideStem = side === DOWN && hasStemTowards(end.chord, DOWN);
  if (isOuter && !isBesideStem) return getHeadCenterX(end) - OUTER_END.inset;
  const left = end.note.accidental ? end.note.accidentalX : getHeadsLeft(end.chord.layout);
  return end.chord.columnX + left - INNER_END.gap;
}

function chooseHeight(start: Point, end: Point, side: Side): number {
  const height = clamp(
    getArchWidth(start, end) * TIE_HEIGHT_RATIO,
    CURVE.minimumTieHeight,
    CURVE.maximumTieHeight,
  );
  const apexY = start.y + side * height;
  const lineY = clamp(Math.round(apexY), 0, STAFF.height);
  if (Math.abs(apexY - lineY) >= LINE_CLEARANCE_SPACES) return height;
  const lineHeight = side * (lineY - start.y);
  const flatterHeight = lineHeight - LINE_CLEARANCE_SPACES;
  return flatterHeight >= CURVE.minimumTieHeight ? flatterHeight : lineHeight + LINE_CLEARANCE_SPACES;
}

/** Draws a tie. `from` or `to` is absent when it lies in another system; `anchor` is the first present. */
function drawTie(part: PartCanvas, anchor: TieEnd, from: TieEnd | undefined, to: TieEnd | undefined): void {
  const side = chooseSide(anchor, to);
  const isOuter = (!from || isOuterEnd(from, side)) && (!to || isOuterEnd(to, side));
  const lift = side * (isOuter ? OUTER_END.lift : INNER_END.lift);
  const endX = to ? getEndX(to, side, isOuter) : getOutgoingX(part.frame);
  // A tie between two staves belongs to the outer one, so that its skyline stays out of the other.
  const last = to ?? anchor;
  const { layout, canvas } = (
    side * (last.chord.layout.staffIndex - anchor.chord.layout.staffIndex) > 0 ? last : anchor
  ).chord;
  const getY = ({ chord, note }: TieEnd) =>
    note.y + lift + part.getStaffOffset(chord.layout.staffIndex, layout.staffIndex);
  const start = {
    x: from ? getStartX(from, side, isOuter) : getIncomingX(part.frame, endX),
    y: getY(anchor),
  };
  const end = { x: endX, y: getY(last) };
  drawArch(canvas, { start, end, side, height: chooseHeight(start, end, side) });
}

/** Draws a short tie that reaches no note. It starts beside the head, where it cannot be read as a slur. */
function drawOpenTie(from: TieEnd): void {
  const side = chooseSide(from, undefined);
  const y = from.note.y + side * INNER_END.lift;
  const start = { x: getStartX(from, side, false), y };
  const end = { x: start.x + CURVE.openTieLength, y };
  drawArch(from.chord.canvas, { start, end, side, height: chooseHeight(start, end, side) });
}

function findTieEnd(part: PartCanvas, { chord, note }: TieEnd): TieEnd | undefined {
  const target = findTieTarget(part.source.measures, chord.address, chord.layout.event, note.note);
  if (!target) return undefined;
  const { measureIndex, staffIndex, voiceNumber, offset } = target.address;
  for (const candidate of part.findMeasure(measureIndex)?.chords ?? []) {
    const { address, layout } = candidate;
    const isTarget =
      address.staffIndex === staffIndex &&
      address.voiceNumber === voiceNumber &&
      areFractionsEqual(address.offset, offset);
    const targetNote =
      isTarget && layout.graceIndex === undefined && layout.notes.find((other) => other.note === target.note);
    if (targetNote) return { chord: candidate, note: targetNote };
  }
  return undefined;
}

/** A grace note ties to the note of equal sound in its event. */
function findGraceTieEnd(part: PartCanvas, { chord, note }: TieEnd): TieEnd | undefined {
  const main = part
    .findMeasure(chord.address.measureIndex)
    ?.chords.find(({ layout }) => layout.graceChords.includes(chord.layout));
  const mainNote = main?.layout.notes.find(
    (other) => getSoundingKey(other.note) === getSoundingKey(note.note),
  );
  return main && mainNote && chord.layout.role === 'grace' ? { chord: main, note: mainNote } : undefined;
}

/** Draws the ties that start at `chord`, and those that reach it from the previous system. */
export function drawTies(part: PartCanvas, chord: PlacedChord): void {
  const { notes, time, graceIndex } = chord.layout;
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    if (note.note.hasOpenTie) drawOpenTie({ chord, note });
    if (!note.isTieEnd && !note.note.tieNext) continue;
    const here = { chord, note };
    if (note.isTieEnd && time === 0 && chord.measure === part.frame.measures[0])
      drawTie(part, here, undefined, here);
    if (!note.note.tieNext) continue;
    if (chord.measure === part.frame.lastMeasure && endsMeasure(chord)) {
      drawTie(part, here, here, undefined);
    } else {
      const to = graceIndex === undefined ? findTieEnd(part, here) : findGraceTieEnd(part, here);
      if (to) drawTie(part, here, here, to);
    }
  }
}
