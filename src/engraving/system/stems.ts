import { getGlyph } from '../figures/glyphs';
import { getFlag } from '../figures/noteGlyphs';
import { createRectangle, createSlopedBar } from '../figures/strokes';
import { MUSIC_GLYPHS } from '../fonts/musicGlyphs.generated';
import type { ChordLayout } from '../measure/types';
import { clamp } from '../numbers';
import { getOutermostY, UP } from '../side';
import { BEAM, STAFF, STEM, THICKNESS } from '../style';
import { extendChordEdge } from './chordPlacement';
import { createShape } from './shape';
import type { PlacedChord } from './types';

/** The stroke through the stem of an acciaccatura, placed from the end of the stem. */
const SLASH = { left: -0.55, width: 1.5, rise: 1.15, depth: 1.6, thickness: 0.15 };
/** The strokes between the chords of an alternating tremolo. */
const ALTERNATION = { inset: 0.55, thickness: 0.4, maximumRise: 1 };
const TREMOLO_STROKE_HALF_HEIGHT_SPACES = 0.5;
const FLAG_CLEARANCE_SPACES = 0.25;

/** Returns how much of a stem's end its beams or flags take. */
function getBeamDepth({ isBeamed, flagCount }: ChordLayout): number {
  return flagCount === 0
    ? 0
    : flagCount * BEAM.distance + (isBeamed ? BEAM.thickness - BEAM.distance : FLAG_CLEARANCE_SPACES);
}

/** Returns the length from the tip note, shortened when the stem points away from the staff. */
export function getStemLength(
  { layout, tipNoteY, tipOffset }: PlacedChord,
  usualLength: number,
  canShorten: boolean,
): number {
  const outwardDistance = layout.direction * (tipNoteY + tipOffset - STAFF.middleY);
  const shortening = canShorten ? clamp(outwardDistance * STEM.shorteningRate, 0, STEM.maximumShortening) : 0;
  const length = (usualLength - shortening) * layout.scale;
  const { tremolo } = layout.source;
  if (tremolo?.kind !== 'single') return length;
  return Math.max(
    length,
    STEM.tremoloClearance + tremolo.strokeCount * STEM.tremoloStrokeDistance + getBeamDepth(layout),
  );
}

function drawTremoloStrokes(chord: PlacedChord, strokeCount: number): void {
  const { layout, tipCanvas, tipOffset, address } = chord;
  const { direction } = layout;
  const x = layout.hasStem ? chord.stemX + THICKNESS.stem / 2 : chord.centerX;
  const innerY = chord.tipNoteY + direction * STAFF.headHalfHeight;
  const outerY = chord.stemEndY - direction * getBeamDepth(layout);
  const firstY = (innerY + outerY - (strokeCount - 1) * STEM.tremoloStrokeDistance) / 2;
  for (let index = 0; index < strokeCount; index++) {
    const y = firstY + index * STEM.tremoloStrokeDistance;
    tipCanvas.add('beam', getGlyph('tremolo1'), x, y + tipOffset, address);
    extendChordEdge(chord, y + direction * TREMOLO_STROKE_HALF_HEIGHT_SPACES);
  }
}

function drawSlash({ layout, tipCanvas, tipOffset, address, stemX, stemEndY }: PlacedChord): void {
  const isFirstOfBeam = layout.graceIndex === 0 || layout.graceIndex === layout.event.graceNotes?.length;
  if (!('isSlashed' in layout.source) || (layout.isBeamed && !isFirstOfBeam)) return;
  const figure = createSlopedBar(SLASH.width, layout.direction * SLASH.rise, SLASH.thickness);
  const y = stemEndY + tipOffset - layout.direction * SLASH.depth;
  tipCanvas.add('flag', figure, stemX + SLASH.left, y, address);
}

/** Draws the stem of `chord` to `endY`. The skyline takes it only as far as `reservedEndY`. */
export function drawStem(chord: PlacedChord, endY: number, reservedEndY = endY): void {
  const { layout, canvas, stemX } = chord;
  const { notes, direction, scale, source } = layout;
  chord.stemEndY = endY;
  if (layout.hasStem) {
    const baseNote = notes[direction === UP ? 0 : notes.length - 1];
    const { stemUpY = 0, stemDownY = 0 } = MUSIC_GLYPHS[baseNote.headName];
    const startY =
      direction === UP ? chord.bottomNoteY + stemUpY * scale : chord.topNoteY + stemDownY * scale;
    const figure = createRectangle(THICKNESS.stem, Math.abs(endY - startY));
    canvas.shapes.push(createShape('stem', figure, stemX, Math.min(startY, endY), chord.address));
    chord.tipCanvas.reserveEdge(direction, stemX, stemX + THICKNESS.stem, reservedEndY + chord.tipOffset);
    extendChordEdge(chord, endY);
    if (layout.graceIndex !== undefined) drawSlash(chord);
  }
  if (source.tremolo?.kind === 'single') drawTremoloStrokes(chord, source.tremolo.strokeCount);
}

/** Draws the stem and flag of a chord without a beam. */
export function drawFreeStem(chord: PlacedChord): void {
  const { direction, flagCount, scale, hasStem } = chord.layout;
  const tipY = chord.tipNoteY + direction * getStemLength(chord, STEM.length, flagCount === 0);
  const endY = scale === 1 && hasStem ? getOutermostY(direction, tipY, STAFF.middleY) : tipY;
  if (flagCount === 0) return drawStem(chord, endY);
  const flag = getFlag(flagCount, direction, scale);
  chord.tipCanvas.add('flag', flag, chord.stemX, endY + chord.tipOffset, chord.address);
  drawStem(chord, endY + (direction === UP ? flag.top : flag.bottom));
}

/** Draws the strokes between two chords. `secondOffset` converts a y of `second` to the staff of `first`. */
export function drawAlternatingTremolo(first: PlacedChord, second: PlacedChord, secondOffset: number): void {
  const { direction, hasStem, source, flagCount } = first.layout;
  const { inset, thickness, maximumRise } = ALTERNATION;
  const strokeCount = source.tremolo?.strokeCount ?? 0;
  const joinsStems = hasStem && direction === second.layout.direction;
  const left = (joinsStems ? first.stemX : first.centerX + first.layout.width / 2) + inset;
  const right = (joinsStems ? second.stemX : second.centerX - second.layout.width / 2) - inset;
  const depth = (strokeCount - 1) * BEAM.distance + thickness;
  const getCenterY = (chord: PlacedChord) =>
    joinsStems
      ? chord.stemEndY - direction * (depth / 2 + flagCount * BEAM.distance)
      : (chord.topNoteY + chord.bottomNoteY) / 2;
  const startY = getCenterY(first);
  const endY = getCenterY(second) + secondOffset;
  const rise = clamp(endY - startY, -maximumRise, maximumRise);
  const figure = createSlopedBar(Math.max(right - left, inset), rise, thickness);
  const topY = (startY + endY - rise - depth) / 2;
  for (let index = 0; index < strokeCount; index++) {
    first.canvas.shapes.push(createShape('beam', figure, left, topY + index * BEAM.distance, first.address));
  }
}
