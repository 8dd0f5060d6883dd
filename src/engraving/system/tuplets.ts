import { convertToNumber } from '@/src/score/fraction';
import type { Tuplet } from '@/src/score/types';

import { composeFigure, composeNumber, getCenteredX, getFigureWidth } from '../figures/compose';
import { createHook, createSlopedBar } from '../figures/strokes';
import { clamp, TIME_EPSILON } from '../numbers';
import { DOWN, getOutermostY, UP, type Side } from '../side';
import { LINE, SCALE, THICKNESS, VERTICAL } from '../style';
import type { Figure } from '../types';
import { getChordEdge } from './chordPlacement';
import { createShape } from './shape';
import type { StaffCanvas } from './staffCanvas';
import type { PlacedChord, PlacedPart } from './types';

const NUMBER_GAP_SPACES = 0.3;
const BRACKET_OVERHANG_SPACES = 0.15;
const CLEARANCE_SPACES = VERTICAL.articulationClearance;

/** The stem side of most chords, except that lyrics keep the space below the staff. */
function chooseSide(chords: readonly PlacedChord[]): Side {
  const { isPolyphonic, direction } = chords[0].layout;
  if (isPolyphonic) return direction;
  if (chords.some(({ layout }) => layout.lyrics.length > 0)) return UP;
  const directionSum = chords.reduce((sum, { layout }) => sum + (layout.rest ? 0 : layout.direction), 0);
  return directionSum > 0 ? DOWN : UP;
}

function createNumber({ actual }: Tuplet): Figure {
  return composeNumber(actual, 'tuplet', SCALE.tupletNumber);
}

function drawNumber(canvas: StaffCanvas, chords: readonly PlacedChord[], number: Figure, side: Side): void {
  const x = getCenteredX(number, (chords[0].stemX + chords[chords.length - 1].stemX) / 2);
  canvas.add('tuplet', number, x, canvas.getStackedY(side, number, x, CLEARANCE_SPACES, CLEARANCE_SPACES));
}

function createBracket(width: number, gap: number, slope: number, side: Side): Figure {
  const armWidth = (width - gap) / 2;
  const arm = createSlopedBar(armWidth, slope * armWidth, THICKNESS.line);
  const hook = createHook(-side * LINE.tupletHook);
  return composeFigure([
    { x: 0, y: 0, figure: hook },
    { x: 0, y: 0, figure: arm },
    { x: width - armWidth, y: slope * (width - armWidth), figure: arm },
    { x: width - THICKNESS.line, y: slope * width, figure: hook },
  ]);
}

function drawBracket(chords: readonly PlacedChord[], number: Figure, side: Side): void {
  const first = chords[0];
  const last = chords[chords.length - 1];
  const { canvas } = first;
  const gap = getFigureWidth(number) + 2 * NUMBER_GAP_SPACES;
  const left = first.centerX - first.layout.width / 2 - BRACKET_OVERHANG_SPACES;
  const width = Math.max(
    gap + 2 * NUMBER_GAP_SPACES,
    last.centerX + last.layout.width / 2 + BRACKET_OVERHANG_SPACES - left,
  );
  const staffY = side === UP ? 0 : canvas.height;
  const getEndY = (chord: PlacedChord) => getOutermostY(side, getChordEdge(chord, side), staffY);
  const isLevel = first.layout.rest !== undefined || last.layout.rest !== undefined;
  const slope = isLevel
    ? 0
    : clamp((getEndY(last) - getEndY(first)) / width, -LINE.maximumTupletSlope, LINE.maximumTupletSlope);
  const halfHeight = (number.bottom - number.top) / 2;
  let y = staffY;
  for (let x = 0; x < width; x++) {
    const freeY = canvas.getFreeY(
      side,
      left + x,
      left + Math.min(x + 1, width),
      CLEARANCE_SPACES,
      CLEARANCE_SPACES,
    );
    y = getOutermostY(side, y, freeY + side * halfHeight - slope * (x + 0.5));
  }
  canvas.shapes.push(createShape('tupletBracket', createBracket(width, gap, slope, side), left, y));
  const edgeY = y + side * THICKNESS.line;
  canvas.reserveSlope(side, { x: left, y: edgeY }, { x: left + width, y: edgeY + slope * width });
  canvas.add('tuplet', number, getCenteredX(number, left + width / 2), y + (slope * width) / 2 + halfHeight);
}

function drawOnOneStaff({ layout }: PlacedPart, tuplet: Tuplet, chords: readonly PlacedChord[]): void {
  const side = chooseSide(chords);
  const first = chords[0].layout;
  const last = chords[chords.length - 1].layout;
  const beam =
    first === last ? undefined : layout.beams.find((group) => group.includes(first) && group.includes(last));
  // A beam shows the extent of a tuplet only if it holds no notes of another ratio.
  const isShownByBeam = beam?.every(({ source }) => source.duration.tuplet?.actual === tuplet.actual);
  if (isShownByBeam && first.direction === side)
    drawNumber(chords[0].canvas, chords, createNumber(tuplet), side);
  else drawBracket(chords, createNumber(tuplet), side);
}

/** Calls `visit` for each visible tuplet of `placed`, a nested one before its outer one. */
function visitTuplets(
  placed: PlacedPart,
  visit: (tuplet: Tuplet, chords: readonly PlacedChord[], crossesStaves: boolean) => void,
): void {
  if (placed.chords.length === 0) return;
  for (const voice of placed.layout.voices) {
    for (let index = voice.tuplets.length - 1; index >= 0; index--) {
      const tuplet = voice.tuplets[index];
      const startTime = convertToNumber(tuplet.offset);
      const endTime = startTime + convertToNumber(tuplet.length) - TIME_EPSILON;
      const chords = voice.chords
        .filter(({ time }) => time >= startTime && time < endTime)
        .map((chord) => placed.chords[chord.index]);
      if (tuplet.isHidden || chords.length === 0) continue;
      visit(
        tuplet,
        chords,
        chords.some(({ canvas }) => canvas !== chords[0].canvas),
      );
    }
  }
}

/** Draws the number of each tuplet on one staff, with a bracket unless a beam shows its extent. */
export function drawTuplets(placed: PlacedPart): void {
  visitTuplets(placed, (tuplet, chords, crossesStaves) => {
    if (!crossesStaves) drawOnOneStaff(placed, tuplet, chords);
  });
}

/** Stems fill the space between the staves, so these numbers stand above the upper staff and its slurs. */
export function drawCrossStaffTuplets(placed: PlacedPart): void {
  visitTuplets(placed, (tuplet, chords, crossesStaves) => {
    if (!crossesStaves) return;
    const { canvas } = chords.reduce((upper, chord) =>
      chord.layout.staffIndex < upper.layout.staffIndex ? chord : upper,
    );
    drawNumber(canvas, chords, createNumber(tuplet), UP);
  });
}
