import { areFractionsEqual } from '@/src/score/fraction';

import { sampleArch } from '../figures/curve';
import type { NoteLayout } from '../measure/types';
import { clamp } from '../numbers';
import { DOWN, getOutermostY, getPlacementSide, getUsualVoiceSide, UP, type Side } from '../side';
import { CURVE, STAFF, THICKNESS } from '../style';
import type { Point } from '../types';
import { fitArch, listObstacles } from './archFitting';
import { getChordEdge, hasStemTowards } from './chordPlacement';
import { drawArch, getArchWidth, getIncomingX, getOutgoingX } from './curves';
import type { PartCanvas } from './partCanvas';
import type { SpannerEnd, SpannerSegment } from './spanners';
import type { PlacedChord } from './types';

const HEAD_INSET_SPACES = 0.1;
const STEM_SIDE_GAP_SPACES = 0.35;
/** How near to its notehead a slur may end on a stem. */
const MIN_STEM_ATTACHMENT_SPACES = 1.1;
const TIE_ALLOWANCE_SPACES = 0.4;
/** The ends differ in height by at most `CURVE.freeRise` plus this share of the width. */
const MAX_SLOPE = { oneStaff: 0.55, twoStaves: 1.6 };

/** `first` or `last` is absent when that end is in another system or hidden. */
interface Slur {
  readonly segment: SpannerSegment;
  readonly first: PlacedChord | undefined;
  readonly last: PlacedChord | undefined;
}

function findChord(end: SpannerEnd | undefined): PlacedChord | undefined {
  return end?.placed.chords.find(
    ({ layout, address }) =>
      address.voiceNumber === end.marker.voiceNumber &&
      address.staffIndex === end.staffIndex &&
      layout.graceIndex === end.marker.graceIndex &&
      areFractionsEqual(address.offset, end.marker.offset),
  );
}

/** Returns the chords of the voice of `first` that lie under a slur from `first` to `last`. */
function listSpannedChords(part: PartCanvas, first: PlacedChord, last: PlacedChord): PlacedChord[] {
  const { voiceNumber, staffIndex } = first.address;
  const spanned = [last];
  for (const { measure, chords } of part.measures) {
    if (measure.right < first.centerX || measure.left > last.centerX) continue;
    for (const chord of chords) {
      const isOwnVoice = chord.address.voiceNumber === voiceNumber && chord.address.staffIndex === staffIndex;
      const isNote = !chord.layout.rest && chord.layout.role !== 'split';
      if (isOwnVoice && isNote && chord.centerX >= first.centerX && chord.centerX < last.centerX)
        spanned.push(chord);
    }
  }
  return spanned;
}

function chooseSide(first: PlacedChord, last: PlacedChord, spanned: readonly PlacedChord[]): Side {
  const { staffIndex, isPolyphonic, direction, role, event } = first.layout;
  const crossing = spanned.find(({ layout }) => layout.staffIndex !== staffIndex);
  if (crossing)
    return last.layout.staffIndex === staffIndex && crossing.layout.staffIndex < staffIndex ? DOWN : UP;
  if (isPolyphonic) return direction;
  if (last.layout.isPolyphonic) return last.layout.direction;
  if (role === 'grace' && event === last.layout.event) return DOWN;
  return spanned.some(({ layout }) => layout.direction === DOWN) ? UP : DOWN;
}

/** Returns where a slur meets `chord`. `inwardStep` is 1 at the start of the slur and -1 at its end. */
function getAttachment(
  chord: PlacedChord,
  side: Side,
  inwardStep: 1 | -1,
  other: PlacedChord | undefined,
  otherY: number,
): Point {
  const { layout } = chord;
  const edgeY = getChordEdge(chord, side) + side * CURVE.clearance * layout.scale;
  if (!hasStemTowards(chord, side)) {
    const isTied = layout.notes.some((note) => (inwardStep > 0 ? note.note.tieNext : note.isTieEnd));
    return {
      x: chord.centerX + inwardStep * HEAD_INSET_SPACES,
      y: edgeY + (isTied ? side * TIE_ALLOWANCE_SPACES : 0),
    };
  }
  const stemCenterX = chord.stemX + THICKNESS.stem / 2;
  const isOwnGraceSlur = inwardStep < 0 && other?.layout.event === layout.event && layout.role === 'event';
  const isStemBare =
    getChordEdge(chord, side) === chord.stemEndY &&
    !layout.isBeamed &&
    (layout.flagCount === 0 || inwardStep < 0);
  if (!other || !(isStemBare || isOwnGraceSlur)) return { x: stemCenterX, y: edgeY };
  // On a bare stem the slur ends as near to the level of its other end as it can.
  const nearY = chord.tipNoteY + side * (isOwnGraceSlur ? CURVE.clearance : MIN_STEM_ATTACHMENT_SPACES);
  const y = clamp(otherY, Math.min(nearY, chord.stemEndY), Math.max(nearY, chord.stemEndY));
  return { x: stemCenterX + inwardStep * STEM_SIDE_GAP_SPACES, y };
}

/** Returns the outer corner of the accidental that stands between `chord` and a slur that arrives on `side`. */
function findAccidentalEdge({ layout, columnX }: PlacedChord, side: Side): Point | undefined {
  const note: NoteLayout | undefined = layout.notes[side === UP ? layout.notes.length - 1 : 0];
  const figure = note?.accidental;
  if (!figure) return undefined;
  return {
    x: columnX + note.accidentalX + figure.right / 2,
    y: note.y + (side === UP ? figure.top : figure.bottom),
  };
}

/** Returns the y of the open end of a broken slur: towards the outside of the staff, near its other end. */
function getOpenEndY(side: Side, otherY: number | undefined): number {
  const staffY = side === UP ? -1 : STAFF.height + 1;
  return otherY === undefined
    ? staffY
    : getOutermostY(side, otherY, clamp(staffY, otherY - CURVE.freeRise, otherY + CURVE.freeRise));
}

function drawSlur(part: PartCanvas, { segment, first, last }: Slur): void {
  // An end on a hidden event, or a slur from a chord to itself, leaves nothing to draw.
  if ((segment.start && !first) || (segment.end && !last) || (first && first === last)) return;
  const { placement, voiceNumber = 1 } = segment.startMarker;
  const spanned = first && last ? listSpannedChords(part, first, last) : [];
  // Both halves of a broken slur must agree on a side without seeing each other's notes.
  const naturalSide = first && last ? chooseSide(first, last, spanned) : getUsualVoiceSide(voiceNumber);
  const side = placement ? getPlacementSide(placement) : naturalSide;
  // The slur belongs to the outermost staff that it passes.
  const staffIndex = spanned.reduce(
    (outerIndex, { layout }) =>
      side * layout.staffIndex > side * outerIndex ? layout.staffIndex : outerIndex,
    (first ?? last)?.layout.staffIndex ?? segment.staffIndex,
  );
  const attach = (chord: PlacedChord, inwardStep: 1 | -1, other: PlacedChord | undefined): Point => {
    const ownIndex = chord.layout.staffIndex;
    const otherY = other
      ? getChordEdge(other, side) + part.getStaffOffset(other.layout.staffIndex, ownIndex)
      : 0;
    const { x, y } = getAttachment(chord, side, inwardStep, other, otherY);
    return { x, y: y + part.getStaffOffset(ownIndex, staffIndex) };
  };
  const firstPoint = first && attach(first, 1, last);
  const end = last
    ? attach(last, -1, first)
    : { x: getOutgoingX(part.frame), y: getOpenEndY(side, firstPoint?.y) };
  const start = firstPoint ?? { x: getIncomingX(part.frame, end.x), y: getOpenEndY(side, last && end.y) };
  const canvas = part.staves[staffIndex];
  const width = getArchWidth(start, end);
  const samples = sampleArch(width);
  const crossesStaves = first && last && first.canvas !== last.canvas;
  const accidentalEdge = last?.canvas === canvas ? findAccidentalEdge(last, side) : undefined;
  const obstacles = listObstacles(canvas, start.x, width, side, samples, accidentalEdge);
  const arch = fitArch(start, end, side, obstacles, crossesStaves ? MAX_SLOPE.twoStaves : MAX_SLOPE.oneStaff);
  drawArch(canvas, arch, segment.mark, samples);
}

/** Draws the shortest slurs first, so that longer ones pass over them. Slurs that coincide show as one. */
export function drawSlurs(part: PartCanvas, segments: readonly SpannerSegment[]): void {
  const getSpan = ({ first, last }: Slur) => (last?.centerX ?? part.frame.staffRight) - (first?.centerX ?? 0);
  const slurs: Slur[] = [];
  for (const segment of segments) {
    if (segment.startMarker.kind !== 'slur') continue;
    const first = findChord(segment.start);
    const last = findChord(segment.end);
    const isDuplicate =
      (first ?? last) !== undefined &&
      slurs.some(
        (other) =>
          other.first === first &&
          other.last === last &&
          other.segment.startMarker.placement === segment.startMarker.placement,
      );
    if (!isDuplicate) slurs.push({ segment, first, last });
  }
  for (const slur of slurs.sort((left, right) => getSpan(left) - getSpan(right))) drawSlur(part, slur);
}
