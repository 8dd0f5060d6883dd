import type { Articulation, Ornament } from '@/src/score/types';

import { getCenteredX } from '../figures/compose';
import { getGlyph } from '../figures/glyphs';
import { createText } from '../figures/text';
import type { MusicGlyphName } from '../fonts/musicGlyphs.generated';
import type { ChordLayout } from '../measure/types';
import { DOWN, getOppositeSide, getOutermostY, UP, type Side } from '../side';
import { STAFF, TEXT_STYLES, THICKNESS, VERTICAL } from '../style';
import type { Figure } from '../types';
import { extendChordEdge, getChordEdge, hasStemTowards } from './chordPlacement';
import { getTimeX } from './frame';
import type { PlacedChord } from './types';

type GlyphPair = readonly [above: MusicGlyphName, below: MusicGlyphName];

/** Articulations that stand next to the note, inside slurs, nearest first. */
const INNER_MARKS: readonly { articulation: Articulation; glyphs: GlyphPair; fitsInSpace: boolean }[] = [
  { articulation: 'staccato', glyphs: ['articStaccatoAbove', 'articStaccatoBelow'], fitsInSpace: true },
  { articulation: 'portato', glyphs: ['articStaccatoAbove', 'articStaccatoBelow'], fitsInSpace: true },
  {
    articulation: 'staccatissimo',
    glyphs: ['articStaccatissimoAbove', 'articStaccatissimoBelow'],
    fitsInSpace: false,
  },
  { articulation: 'portato', glyphs: ['articTenutoAbove', 'articTenutoBelow'], fitsInSpace: true },
  { articulation: 'tenuto', glyphs: ['articTenutoAbove', 'articTenutoBelow'], fitsInSpace: true },
  { articulation: 'accent', glyphs: ['articAccentAbove', 'articAccentBelow'], fitsInSpace: false },
];

/** Marks that stand outside the staff and its slurs. */
const OUTER_MARKS: Partial<Record<Articulation | Ornament, GlyphPair>> = {
  marcato: ['articMarcatoAbove', 'articMarcatoBelow'],
  upBow: ['stringsUpBow', 'stringsUpBow'],
  downBow: ['stringsDownBow', 'stringsDownBow'],
  harmonic: ['stringsHarmonic', 'stringsHarmonic'],
  open: ['brassMuteOpen', 'brassMuteOpen'],
  stopped: ['brassMuteClosed', 'brassMuteClosed'],
  trill: ['ornamentTrill', 'ornamentTrill'],
  mordent: ['ornamentMordent', 'ornamentMordent'],
  invertedMordent: ['ornamentShortTrill', 'ornamentShortTrill'],
  turn: ['ornamentTurn', 'ornamentTurn'],
  invertedTurn: ['ornamentTurnInverted', 'ornamentTurnInverted'],
};
const FERMATA_GLYPHS: GlyphPair = ['fermataAbove', 'fermataBelow'];
/** Marks that follow the note, before the next one. */
const PAUSE_MARKS: Partial<Record<Articulation, MusicGlyphName>> = {
  breathMark: 'breathMarkComma',
  caesura: 'caesura',
};

const INNER_CLEARANCE_SPACES = 0.35;

/** A mark this little past the middle of a space stays in that space. */
const SNAP_TOLERANCE_SPACES = 0.1;
const PAUSE_GAP_SPACES = 0.6;

function getSidedGlyph(glyphs: GlyphPair, side: Side, chord: PlacedChord): Figure {
  return getGlyph(glyphs[side === UP ? 0 : 1], chord.layout.scale);
}

/** Moves a y inside the staff outwards to the middle of a space. */
function snapToSpace(y: number, side: Side): number {
  const isOutsideStaff = Math.abs(y - STAFF.middleY) > STAFF.middleY + INNER_CLEARANCE_SPACES;
  return isOutsideStaff ? y : side * (Math.ceil(side * y - 0.5 - SNAP_TOLERANCE_SPACES) + 0.5);
}

/** The side of the head, unless another voice or the lyrics need it. */
function chooseInnerSide({ isPolyphonic, splitChords, direction, lyrics }: ChordLayout): Side {
  if (isPolyphonic || splitChords.length > 0) return direction;
  return lyrics.length > 0 ? UP : getOppositeSide(direction);
}

/** Draws staccato, tenuto and accent marks. */
export function drawInnerArticulations(chord: PlacedChord): void {
  const { layout } = chord;
  const { articulations } = layout.source;
  if (!articulations || layout.role === 'split') return;
  const side = chooseInnerSide(layout);
  const isAtStem = hasStemTowards(chord, side);
  // The stem of a chord on two staves can end at the other staff.
  const canvas = isAtStem ? chord.tipCanvas : chord.canvas;
  const offset = isAtStem ? chord.tipOffset : 0;
  for (const { articulation, glyphs, fitsInSpace } of INNER_MARKS) {
    if (!articulations.includes(articulation)) continue;
    const figure = getSidedGlyph(glyphs, side, chord);
    const halfHeight = (figure.bottom - figure.top) / 2;
    const x = getCenteredX(
      figure,
      isAtStem && articulation === 'staccato' ? chord.stemX + THICKNESS.stem / 2 : chord.centerX,
    );
    const nearY = getChordEdge(chord, side) + offset + side * INNER_CLEARANCE_SPACES;
    const centerY = fitsInSpace
      ? snapToSpace(nearY + side * halfHeight, side)
      : getOutermostY(side, nearY, canvas.getFreeY(side, x, x + figure.right, 0, INNER_CLEARANCE_SPACES)) +
        side * halfHeight;
    canvas.add('articulation', figure, x, centerY - (figure.top + figure.bottom) / 2, chord.address);
    extendChordEdge(chord, centerY - offset + side * halfHeight);
  }
}

function stackMark({ canvas, address }: PlacedChord, figure: Figure, centerX: number, side: Side): void {
  const x = canvas.fitX(figure, getCenteredX(figure, centerX));
  const y = canvas.getStackedY(side, figure, x, VERTICAL.articulationClearance, VERTICAL.clearance);
  canvas.add('articulation', figure, x, y, address);
}

/** Makes marks that are narrower than a notehead stand beyond the stem on `side`, not beside it. */
function reserveStemEnd(chord: PlacedChord, side: Side): void {
  const { layout, canvas, centerX, tipCanvas } = chord;
  if (!hasStemTowards(chord, side) || layout.isBeamed || tipCanvas !== canvas) return;
  canvas.reserveEdge(side, centerX, centerX, chord.stemEndY);
}

function drawFingerings(chord: PlacedChord): void {
  const { notes, isPolyphonic, direction, staffIndex } = chord.layout;
  const side = isPolyphonic ? direction : staffIndex > 0 ? DOWN : UP;
  for (let step = 0; step < notes.length; step++) {
    const { fingering } = notes[side === UP ? step : notes.length - 1 - step].note;
    if (!fingering) continue;
    reserveStemEnd(chord, side);
    stackMark(chord, createText(fingering, TEXT_STYLES.fingering), chord.centerX, side);
  }
}

/** Draws fingerings, then the marks that stand outside slurs, and the fermata last. */
export function drawOuterArticulations(chord: PlacedChord): void {
  const { layout, centerX } = chord;
  const { articulations, ornaments, hasFermata } = layout.source;
  drawFingerings(chord);
  if ((!articulations && !ornaments && !hasFermata) || layout.role === 'split') return;
  const side = layout.isPolyphonic ? layout.direction : UP;
  reserveStemEnd(chord, side);
  for (const mark of [...(articulations ?? []), ...(ornaments ?? [])]) {
    const glyphs = OUTER_MARKS[mark];
    if (glyphs) stackMark(chord, getSidedGlyph(glyphs, side, chord), centerX, side);
  }
  const fermataSide = !layout.isPolyphonic && layout.staffIndex > 0 ? DOWN : side;
  if (hasFermata) stackMark(chord, getSidedGlyph(FERMATA_GLYPHS, fermataSide, chord), centerX, fermataSide);
  for (const articulation of articulations ?? []) {
    const name = PAUSE_MARKS[articulation];
    if (!name) continue;
    const figure = getGlyph(name);
    stackMark(
      chord,
      figure,
      getTimeX(chord.measure, layout.time + layout.length) - figure.right / 2 - PAUSE_GAP_SPACES,
      UP,
    );
  }
}
