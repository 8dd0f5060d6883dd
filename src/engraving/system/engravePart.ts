import type { ScoreSource } from '../scoreSource';
import type { StaffRow } from '../staffRows';
import { THICKNESS, VERTICAL } from '../style';
import { drawArpeggio } from './arpeggios';
import { drawInnerArticulations, drawOuterArticulations } from './articulations';
import { drawBeam } from './beams';
import { placeChords } from './chordPlacement';
import { StaffDirections } from './directions';
import { drawOctaveLine, drawPedalLines } from './lines';
import { drawLyrics } from './lyrics';
import { drawClefChanges, drawMultiMeasureRest, drawNotes, drawWarningSign } from './notes';
import { PartCanvas } from './partCanvas';
import { drawSlurs } from './slurs';
import { collectSpanners, type SpannerSegment } from './spanners';
import type { StaffCanvas } from './staffCanvas';
import { drawFrets, drawStaffLines } from './staffLines';
import { drawAlternatingTremolo, drawFreeStem } from './stems';
import { drawTies } from './ties';
import { drawCrossStaffTuplets, drawTuplets } from './tuplets';
import type { PlacedPart, SystemFrame } from './types';

/** What reaches across staves is drawn again when the staves move apart, which can move them further. */
const MAX_PASS_COUNT = 3;
const GAP_TOLERANCE_SPACES = 0.25;

export interface EngravedPart {
  readonly staves: readonly StaffCanvas[];
  /** The y of each staff's top line, from the first. */
  readonly staffTops: readonly number[];
}

function drawSignatures(part: PartCanvas): void {
  const { firstRow, lastRow } = part.source.arrangement.partRanges[part.partIndex];
  for (const placed of part.frame.boundaries) {
    const { signatures } = placed.boundary;
    for (let index = 0; index < signatures.length; index++) {
      const { rowIndex, figure, x, y } = signatures[index];
      if (rowIndex >= firstRow && rowIndex <= lastRow)
        part.staves[rowIndex - firstRow].add('signature', figure, placed.x + x, y);
    }
  }
}

function drawAlternatingTremolos(part: PartCanvas, { layout, chords }: PlacedPart): void {
  for (const voice of layout.voices) {
    for (let index = 1; index < voice.chords.length; index++) {
      const first = voice.chords[index - 1];
      const second = voice.chords[index];
      if (first.source.tremolo?.kind !== 'start' || first.rest || second.rest) continue;
      drawAlternatingTremolo(
        chords[first.index],
        chords[second.index],
        part.getStaffOffset(second.staffIndex, first.staffIndex),
      );
    }
  }
}

function addStemCrossings(part: PartCanvas, { layout, chords }: PlacedPart): void {
  const splitChords = layout.chords.filter((chord) => chord.hasStem && chord.splitChords.length > 0);
  for (const group of [...layout.beams, ...splitChords.map((chord) => [chord])]) {
    const right = chords[group[group.length - 1].index].stemX + THICKNESS.stem;
    part.addCrossing(group, chords[group[0].index].stemX, right);
  }
}

/** Draws what belongs to the notes of one measure and stays inside slurs. */
function drawMeasure(part: PartCanvas, placed: PlacedPart): void {
  const { chords, layout, measure } = placed;
  if (measure.layout.measureCount > 1)
    return part.staves.forEach((canvas) => drawMultiMeasureRest(canvas, measure));
  for (const chord of chords) {
    drawNotes(chord, part.showsWarnings);
    const { rest, isBeamed, role } = chord.layout;
    if (!rest && !isBeamed && role !== 'split') drawFreeStem(chord);
  }
  for (const beam of layout.beams) drawBeam(part, placed, beam);
  for (const chord of chords) {
    drawArpeggio(part, chord, chords);
    drawInnerArticulations(chord);
    drawTies(part, chord);
  }
  if (part.part.staffCount > 1) addStemCrossings(part, placed);
  drawAlternatingTremolos(part, placed);
  drawClefChanges(part, placed);
}

/** Stacks the marks of one staff outwards from its notes. */
function drawStaffMarks(part: PartCanvas, staffIndex: number, segments: readonly SpannerSegment[]): void {
  const directions = new StaffDirections(part, staffIndex);
  for (const segment of segments) {
    if (segment.staffIndex !== staffIndex) continue;
    const { kind } = segment.startMarker;
    if (kind === 'crescendo' || kind === 'diminuendo') directions.addHairpin(segment);
    else drawOctaveLine(part, segment);
  }
  directions.drawExpressions();
  if (part.hasLyrics()) drawLyrics(part, staffIndex);
  directions.drawChordSymbolsAndTexts();
}

function drawPart(part: PartCanvas, rows: readonly StaffRow[]): PartCanvas {
  for (const measure of part.frame.measures) part.measures.push(placeChords(part, measure));
  drawSignatures(part);
  for (const placed of part.measures) drawMeasure(part, placed);
  part.measures.forEach(drawTuplets);
  const segments = collectSpanners(part);
  drawSlurs(part, segments);
  if (part.part.staffCount > 1) part.measures.forEach(drawCrossStaffTuplets);
  for (const { chords } of part.measures) {
    chords.forEach(drawOuterArticulations);
    if (part.showsWarnings) chords.forEach(drawWarningSign);
  }
  for (let staffIndex = 0; staffIndex < part.part.staffCount; staffIndex++)
    drawStaffMarks(part, staffIndex, segments);
  drawPedalLines(part, segments);
  rows.forEach((row, index) => {
    if (row.isTab) drawFrets(part, part.staves[index]);
    drawStaffLines(part.staves[index], row, part.frame);
  });
  return part;
}

/** Returns the top of each of `rows`, at the usual gaps or as far apart as the content of `staves` needs. */
function stackStaves(rows: readonly StaffRow[], staves?: readonly StaffCanvas[]): number[] {
  const tops = [0];
  for (let index = 1; index < rows.length; index++) {
    const usualDistance = rows[index - 1].height + (rows[index].isTab ? VERTICAL.tabGap : VERTICAL.staffGap);
    const contentDistance = staves
      ? staves[index - 1].getDistanceTo(staves[index], VERTICAL.staffClearance)
      : 0;
    tops.push(tops[index - 1] + Math.max(usualDistance, contentDistance));
  }
  return tops;
}

function haveEnoughRoom(tops: readonly number[], neededTops: readonly number[]): boolean {
  return tops.every(
    (top, index) =>
      index === 0 || top - tops[index - 1] > neededTops[index] - neededTops[index - 1] - GAP_TOLERANCE_SPACES,
  );
}

export function engravePart(source: ScoreSource, frame: SystemFrame, partIndex: number): EngravedPart {
  const { firstRow, lastRow } = source.arrangement.partRanges[partIndex];
  const rows = source.arrangement.rows.slice(firstRow, lastRow + 1);
  let staffTops = stackStaves(rows);
  for (let passCount = 1; ; passCount++) {
    const { staves, dependsOnStaffTops } = drawPart(
      new PartCanvas(source, frame, partIndex, staffTops),
      rows,
    );
    const neededTops = stackStaves(rows, staves);
    if (!dependsOnStaffTops) return { staves, staffTops: neededTops };
    if (passCount === MAX_PASS_COUNT || haveEnoughRoom(staffTops, neededTops)) return { staves, staffTops };
    staffTops = neededTops;
  }
}
