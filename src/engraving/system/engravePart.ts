import type { ScoreSource } from '../scoreSource';
import type { StaffRow } from '../staffRows';
import { VERTICAL } from '../style';
import { drawArpeggio, drawInnerArticulations, drawOuterArticulations } from './articulations';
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
  for (const beam of layout.beams)
    drawBeam(
      part,
      beam.map((chord) => chords[chord.index]),
    );
  for (const chord of chords) {
    drawArpeggio(chord, chords);
    drawInnerArticulations(chord);
    drawTies(part, chord);
  }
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

export function engravePart(source: ScoreSource, frame: SystemFrame, partIndex: number): EngravedPart {
  const { firstRow, lastRow } = source.arrangement.partRanges[partIndex];
  const rows = source.arrangement.rows.slice(firstRow, lastRow + 1);
  const usualTops = stackStaves(rows);
  const draft = drawPart(new PartCanvas(source, frame, partIndex, usualTops), rows);
  const staffTops = stackStaves(rows, draft.staves);
  // Stems, beams and slurs across staves were drawn for the usual gaps.
  const isDraftWrong = draft.dependsOnStaffTops && staffTops.some((top, index) => top !== usualTops[index]);
  const { staves } = isDraftWrong
    ? drawPart(new PartCanvas(source, frame, partIndex, staffTops), rows)
    : draft;
  return { staves, staffTops };
}
