import { areFractionsEqual } from '@/src/score/fraction';

import { getArchElevation, sampleArch, type ArchSample } from '../figures/curve';
import type { NoteLayout } from '../measure/types';
import { clamp } from '../numbers';
import { DOWN, getOutermostY, getPlacementSide, getUsualVoiceSide, UP, type Side } from '../side';
import { CURVE, STAFF, THICKNESS } from '../style';
import type { Point } from '../types';
import { getChordEdge, hasStemTowards } from './chordPlacement';
import { drawArch, getArchWidth, getIncomingX, getOutgoingX, type Arch } from './curves';
import type { PartCanvas } from './partCanvas';
import type { SpannerEnd, SpannerSegment } from './spanners';
import type { StaffCanvas } from './staffCanvas';
import type { PlacedChord } from './types';

/** Content this near to an end belongs to the end's own chord. */
const END_ZONE_SPACES = 1.05;
const HEAD_INSET_SPACES = 0.1;
const STEM_SIDE_GAP_SPACES = 0.35;
/** How near to its notehead a slur may end on a stem. */
const MIN_STEM_ATTACHMENT_SPACES = 1.1;
const TIE_ALLOWANCE_SPACES = 0.4;
/** The ends differ in height by at most this much, plus `MAX_SLOPE` of the width. */
const FREE_RISE_SPACES = 1;
const MAX_SLOPE = { oneStaff: 0.55, twoStaves: 1.6 };
/** Obstacles where the arch is lower than this share of its height move the ends, not the middle. */
const MIN_ARCHING_ELEVATION = 0.55;
const MAX_HEIGHT_RATIO = 0.33;

/** `level` is a y that grows towards the side of the slur. */
interface Obstacle extends ArchSample {
  readonly level: number;
}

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

/** Returns what an arch from `startX` must clear: the skyline between its end zones, and `accidentalEdge`. */
function listObstacles(
  canvas: StaffCanvas,
  startX: number,
  width: number,
  side: Side,
  samples: readonly ArchSample[],
  accidentalEdge: Point | undefined,
): Obstacle[] {
  const obstacles: Obstacle[] = [];
  const reach = width / samples.length / 2;
  for (const { progress, elevation } of samples) {
    const x = progress * width;
    if (x < END_ZONE_SPACES + reach || x > width - END_ZONE_SPACES - reach) continue;
    const level =
      side * canvas.getContentEdge(side, startX + x - reach, startX + x + reach) + CURVE.clearance;
    obstacles.push({ progress, elevation, level });
  }
  if (accidentalEdge && accidentalEdge.x > startX) {
    const progress = (accidentalEdge.x - startX) / width;
    const level = side * accidentalEdge.y + CURVE.middleThickness;
    obstacles.push({ progress, elevation: getArchElevation(progress), level });
  }
  return obstacles;
}

/** Raises the arch, and then its ends, until it clears `obstacles`. */
function fitArch(
  start: Point,
  end: Point,
  side: Side,
  obstacles: readonly Obstacle[],
  maximumSlope: number,
): Arch {
  const width = getArchWidth(start, end);
  const maximumRise = width * maximumSlope + FREE_RISE_SPACES;

  let startLevel = Math.max(side * start.y, side * end.y - maximumRise);
  let endLevel = Math.max(side * end.y, side * start.y - maximumRise);
  let height = clamp(width * CURVE.heightRatio, CURVE.minimumSlurHeight, CURVE.maximumSlurHeight);
  const maximumHeight = clamp(width * MAX_HEIGHT_RATIO, height, CURVE.maximumArchHeight);
  for (const { progress, elevation, level } of obstacles) {
    const clearingHeight = (level - startLevel - (endLevel - startLevel) * progress) / elevation;
    if (elevation >= MIN_ARCHING_ELEVATION) height = clamp(clearingHeight, height, maximumHeight);
  }
  for (const { progress, elevation, level } of obstacles) {
    const deficit = level - startLevel - (endLevel - startLevel) * progress - height * elevation;
    if (deficit <= 0) continue;
    const weight = deficit / (progress ** 2 + (1 - progress) ** 2);
    startLevel += weight * (1 - progress);
    endLevel += weight * progress;
  }
  return { start: { x: start.x, y: side * startLevel }, end: { x: end.x, y: side * endLevel }, side, height };
}

/** Returns the y of the open end of a broken slur: towards the outside of the staff, near its other end. */
function getOpenEndY(side: Side, otherY: number | undefined): number {
  const staffY = side === UP ? -1 : STAFF.height + 1;
  return otherY === undefined
    ? staffY
    : getOutermostY(side, otherY, clamp(staffY, otherY - FREE_RISE_SPACES, otherY + FREE_RISE_SPACES));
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
