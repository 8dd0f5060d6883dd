import { createSlopedBar } from '../figures/strokes';
import type { ChordLayout } from '../measure/types';
import { clamp, TIME_EPSILON } from '../numbers';
import { DOWN, getOutermostY, UP, type Side } from '../side';
import { BEAM, STAFF, STEM, THICKNESS, VERTICAL } from '../style';
import { getChordEdge } from './chordPlacement';
import type { PartCanvas } from './partCanvas';
import { createShape } from './shape';
import type { StaffCanvas } from './staffCanvas';
import { drawStem, getStemLength } from './stems';
import type { PlacedChord, PlacedPart } from './types';

/** Beam ends snap to quarter spaces, where they sit on, straddle or hang from a staff line. */
const GRID_SPACES = 0.25;
const GRID_TOLERANCE_SPACES = 0.05;
const MAX_SNAP_STEPS = 2;
/** A second beam lengthens the stems by less than its own distance. */
const SECOND_BEAM_LENGTH_SPACES = 0.35;

/** The outer edge of the primary beam, on the staff at `staffIndex`. */
interface BeamLine {
  readonly staffIndex: number;
  readonly x: number;
  readonly y: number;
  readonly slope: number;
}

function getLineY(line: BeamLine, x: number): number {
  return line.y + line.slope * (x - line.x);
}

/** Follows the outer notes, unless an inner note lies nearer to the beam than both. */
function chooseRise(tipYs: readonly number[], direction: Side, width: number): number {
  const firstY = tipYs[0];
  const lastY = tipYs[tipYs.length - 1];
  const outerY = getOutermostY(direction, firstY, lastY);
  if (tipYs.some((y) => direction * (y - outerY) > 0)) return 0;
  const limit = BEAM.riseLimits.find((candidate) => width < candidate.width)?.rise ?? 0;
  return clamp((lastY - firstY) * 2 * BEAM.risePerStep, -limit, limit);
}

function getBeamedStemLength(chord: PlacedChord): number {
  const { flagCount } = chord.layout;
  const extraLength = flagCount < 2 ? 0 : SECOND_BEAM_LENGTH_SPACES + (flagCount - 2) * BEAM.distance;
  return getStemLength(chord, STEM.beamedLength + extraLength, true);
}

/** Returns whether a beam with its outer edge at `y` would float between two staff lines. */
function isFloating(y: number, direction: Side): boolean {
  const centerY = y - (direction * BEAM.thickness) / 2;
  return centerY > 0 && centerY < STAFF.height && centerY % 1 === 0.5;
}

function snapToStaff(y: number, rise: number, direction: Side): number {
  const gridY = direction * Math.ceil((direction * y - GRID_TOLERANCE_SPACES) / GRID_SPACES) * GRID_SPACES;
  for (let step = 0; step <= MAX_SNAP_STEPS; step++) {
    const candidateY = gridY + direction * step * GRID_SPACES;
    if (!isFloating(candidateY, direction) && !isFloating(candidateY + rise, direction)) return candidateY;
  }
  return gridY;
}

/** Fits a beam whose stems all point one way, on the outermost staff that they reach. */
function fitLine(part: PartCanvas, chords: readonly PlacedChord[], rests: readonly PlacedChord[]): BeamLine {
  const { direction, scale } = chords[0].layout;
  const { tipStaffIndex: staffIndex } = chords.reduce((outer, chord) =>
    direction * (chord.tipStaffIndex - outer.tipStaffIndex) > 0 ? chord : outer,
  );
  const tipYs = chords.map(
    (chord) => chord.tipNoteY + part.getStaffOffset(chord.layout.staffIndex, staffIndex),
  );
  const x = chords[0].stemX;
  const width = chords[chords.length - 1].stemX - x;
  const rise = part.part.staffType === 'percussion' ? 0 : chooseRise(tipYs, direction, width);
  const slope = width > 0 ? rise / width : 0;
  // A full-size beam reaches the middle line with both ends.
  let y = scale === 1 ? getOutermostY(direction, STAFF.middleY, STAFF.middleY - rise) : -direction * Infinity;
  chords.forEach((chord, index) => {
    y = getOutermostY(
      direction,
      y,
      tipYs[index] + direction * getBeamedStemLength(chord) - slope * (chord.stemX - x),
    );
  });
  for (const rest of rests) {
    const restY = getChordEdge(rest, direction) + part.getStaffOffset(rest.layout.staffIndex, staffIndex);
    const distance = VERTICAL.articulationClearance + getBeamStackDepth(countBeams(chords), scale);
    y = getOutermostY(direction, y, restY + direction * distance - slope * (rest.centerX - x));
  }
  return { staffIndex, x, y: scale === 1 ? snapToStaff(y, rise, direction) : y, slope };
}

function countBeams(chords: readonly PlacedChord[]): number {
  return chords.reduce((count, { layout }) => Math.max(count, layout.flagCount), 0);
}

function getBeamStackDepth(beamCount: number, scale: number): number {
  return (BEAM.thickness + (beamCount - 1) * BEAM.distance) * scale;
}

/** Centres a level beam between the two staves, and reserves room for it on both. */
function fitKneedLine(part: PartCanvas, chords: readonly PlacedChord[]): BeamLine {
  const { staffIndex, direction, scale } = chords[0].layout;
  const depth = getBeamStackDepth(countBeams(chords), scale);
  const left = chords[0].stemX;
  const right = chords[chords.length - 1].stemX;
  let upperY = -Infinity;
  let lowerY = Infinity;
  for (const chord of chords) {
    const side = chord.layout.direction;
    const tipY = getOutermostY(side, chord.tipNoteY, side === DOWN ? STAFF.height - 1 : 1);
    chord.canvas.reserveEdge(side, left, right, tipY + side * (STEM.kneeLength + depth / 2));
    const y = tipY + part.getStaffOffset(chord.layout.staffIndex, staffIndex);
    if (side === DOWN) upperY = Math.max(upperY, y);
    else lowerY = Math.min(lowerY, y);
  }
  return { staffIndex, x: left, y: (upperY + lowerY + direction * depth) / 2, slope: 0 };
}

/** Returns whether `elapsed` whole notes are a whole number of notes with `flagCount` flags. */
function isOnDivision(elapsed: number, flagCount: number): boolean {
  const count = elapsed * 2 ** (flagCount + 2);
  return Math.abs(count - Math.round(count)) < TIME_EPSILON;
}

/** A partial beam points at the note with which its own completes a beat division. */
function pointsRight(chords: readonly PlacedChord[], index: number, level: number): boolean {
  if (index === 0 || index === chords.length - 1) return index === 0;
  return isOnDivision(chords[index].layout.time - chords[0].layout.time, level);
}

function drawSegment(
  canvas: StaffCanvas,
  first: PlacedChord,
  line: BeamLine,
  level: number,
  left: number,
  right: number,
): void {
  const { direction, scale } = first.layout;
  const thickness = BEAM.thickness * scale;
  const outerY = getLineY(line, left) - direction * level * BEAM.distance * scale;
  const figure = createSlopedBar(right - left, line.slope * (right - left), thickness);
  canvas.shapes.push(createShape('beam', figure, left, direction === UP ? outerY : outerY - thickness));
}

/** Only the primary beam crosses a rest, or joins one eighth of a run of 32nd notes to the next. */
function continuesBeam(chords: readonly PlacedChord[], index: number, level: number): boolean {
  const { flagCount, time, graceIndex, beamedRests } = chords[index].layout;
  if (flagCount <= level || (level > 0 && beamedRests.length > 0)) return false;
  const isInShortRun = flagCount > 2 && chords[index - 1].layout.flagCount > 2 && graceIndex === undefined;
  return level === 0 || !isInShortRun || !isOnDivision(time - chords[0].layout.time, 1);
}

/** Draws the beams of `level`, where 0 is the primary beam. */
function drawLevel(canvas: StaffCanvas, chords: readonly PlacedChord[], line: BeamLine, level: number): void {
  for (let start = 0; start < chords.length; start++) {
    if (chords[start].layout.flagCount <= level) continue;
    let end = start;
    while (end + 1 < chords.length && continuesBeam(chords, end + 1, level)) end++;
    let left = chords[start].stemX;
    let right = chords[end].stemX + THICKNESS.stem;
    if (start === end) {
      const length = BEAM.partialLength * chords[0].layout.scale;
      if (pointsRight(chords, start, level)) right = left + length;
      else left = right - length;
    }
    drawSegment(canvas, chords[0], line, level, left, right);
    start = end;
  }
}

/** Draws the beams and stems of one beamed group. */
export function drawBeam(part: PartCanvas, placed: PlacedPart, group: readonly ChordLayout[]): void {
  const chords = group.map((chord) => placed.chords[chord.index]);
  const rests: PlacedChord[] = [];
  for (let index = 1; index < group.length; index++) {
    for (const rest of group[index].beamedRests) rests.push(placed.chords[rest.index]);
  }
  const { direction, scale } = chords[0].layout;
  const isKneed = chords.some((chord) => chord.layout.direction !== direction);
  const line = isKneed ? fitKneedLine(part, chords) : fitLine(part, chords, rests);
  const canvas = part.staves[line.staffIndex];

  for (const chord of chords) {
    const { layout } = chord;
    // A stem from the other side runs through its beams. Every stem ends just inside a beam.
    const depth = layout.direction === direction ? 0 : getBeamStackDepth(layout.flagCount, scale);
    const endY =
      getLineY(line, chord.stemX) -
      direction * depth +
      part.getStaffOffset(line.staffIndex, layout.staffIndex);
    const crossesStaves = isKneed || chord.tipStaffIndex !== line.staffIndex;
    drawStem(chord, endY - (layout.direction * THICKNESS.stem) / 2, crossesStaves ? chord.tipNoteY : endY);
  }
  const beamCount = countBeams(chords);
  for (let level = 0; level < beamCount; level++) drawLevel(canvas, chords, line, level);
  const right = chords[chords.length - 1].stemX;
  if (!isKneed) canvas.reserveSlope(direction, line, { x: right, y: getLineY(line, right) });
}
