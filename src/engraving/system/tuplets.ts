import { convertToNumber } from '@/src/score/fraction';
import type { Tuplet } from '@/src/score/types';

import { composeFigure, composeNumber, getCenteredX, getFigureWidth } from '../figures/compose';
import { createHook, createSlopedBar } from '../figures/strokes';
import { clamp, TIME_EPSILON } from '../numbers';
import { DOWN, getOutermostY, UP, type Side } from '../side';
import { LINE, SCALE, THICKNESS, VERTICAL } from '../style';
import type { Figure } from '../types';
import { getChordEdge } from './chordPlacement';
import { createShape, type StaffCanvas } from './staffCanvas';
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

function drawTuplet({ layout }: PlacedPart, tuplet: Tuplet, voiceChords: readonly PlacedChord[]): void {
  const startTime = convertToNumber(tuplet.offset);
  const endTime = startTime + convertToNumber(tuplet.length) - TIME_EPSILON;
  const chords = voiceChords.filter((chord) => chord.layout.time >= startTime && chord.layout.time < endTime);
  if (chords.length === 0) return;
  const side = chooseSide(chords);
  const number = composeNumber(tuplet.actual, 'tuplet', SCALE.tupletNumber);
  const first = chords[0].layout;
  const last = chords[chords.length - 1].layout;
  const isUnderOneBeam =
    first !== last && layout.beams.some((beam) => beam.includes(first) && beam.includes(last));
  const upperChord = chords.reduce((upper, chord) =>
    chord.layout.staffIndex < upper.layout.staffIndex ? chord : upper,
  );
  // Stems and the beam fill the space between the staves of a tuplet that crosses them.
  if (chords.some((chord) => chord.canvas !== upperChord.canvas))
    drawNumber(upperChord.canvas, chords, number, UP);
  else if (isUnderOneBeam && first.direction === side) drawNumber(upperChord.canvas, chords, number, side);
  else drawBracket(chords, number, side);
}

/** Draws each tuplet's number, with a bracket unless a beam shows its extent. */
export function drawTuplets(placed: PlacedPart): void {
  if (placed.chords.length === 0) return;
  for (const voice of placed.layout.voices) {
    if (voice.tuplets.length === 0) continue;
    const voiceChords = voice.chords.map((chord) => placed.chords[chord.index]);
    // Nested tuplets follow their outer one and must be drawn before it.
    for (const tuplet of [...voice.tuplets].reverse())
      if (!tuplet.isHidden) drawTuplet(placed, tuplet, voiceChords);
  }
}
