import type { ChordLayout } from '../measure/types';
import { TIME_EPSILON } from '../numbers';
import { UP, type Side } from '../side';
import { STAFF, THICKNESS } from '../style';
import { getTimeX } from './frame';
import type { PartCanvas } from './partCanvas';
import type { PlacedChord, PlacedMeasure, PlacedPart } from './types';

export function getChordEdge(chord: PlacedChord, side: Side): number {
  return side === UP ? chord.topY : chord.bottomY;
}

export function extendChordEdge(chord: PlacedChord, y: number): void {
  if (y < chord.topY) chord.topY = y;
  if (y > chord.bottomY) chord.bottomY = y;
}

export function hasStemTowards({ layout }: PlacedChord, side: Side): boolean {
  return layout.hasStem && layout.direction === side;
}

export function endsMeasure({ layout, measure }: PlacedChord): boolean {
  return layout.graceIndex === undefined && layout.time + layout.length > measure.length - TIME_EPSILON;
}

function placeChord(part: PartCanvas, measure: PlacedMeasure, layout: ChordLayout): PlacedChord {
  const { notes, rest, staffIndex, width, event } = layout;
  const columnX = layout.isCentered
    ? (measure.contentLeft + measure.contentRight - width) / 2
    : getTimeX(measure, layout.columnTime);
  let topNoteY = rest ? layout.restY : notes[notes.length - 1].y;
  let bottomNoteY = rest ? layout.restY : notes[0].y;
  const topY = topNoteY + (rest ? rest.top : -STAFF.headHalfHeight * layout.scale);
  const bottomY = bottomNoteY + (rest ? rest.bottom : STAFF.headHalfHeight * layout.scale);
  let tipStaffIndex = staffIndex;
  for (let index = 0; index < layout.splitChords.length; index++) {
    const split = layout.splitChords[index];
    if (layout.direction * (split.staffIndex - tipStaffIndex) > 0) tipStaffIndex = split.staffIndex;
    const offset = part.getStaffOffset(split.staffIndex, staffIndex);
    topNoteY = Math.min(topNoteY, split.notes[split.notes.length - 1].y + offset);
    bottomNoteY = Math.max(bottomNoteY, split.notes[0].y + offset);
  }
  const left = columnX + layout.x;
  const isUp = layout.direction === UP;
  return {
    layout,
    address: part.createAddress(
      layout.voiceStaffIndex,
      layout.voiceNumber,
      measure.measureIndex,
      event.offset,
    ),
    canvas: part.staves[staffIndex],
    measure,
    columnX,
    centerX: left + width / 2,
    stemX: isUp ? left + width - THICKNESS.stem : left,
    topNoteY,
    bottomNoteY,
    tipNoteY: isUp ? topNoteY : bottomNoteY,
    tipStaffIndex,
    tipCanvas: part.staves[tipStaffIndex],
    tipOffset: part.getStaffOffset(staffIndex, tipStaffIndex),
    stemEndY: 0,
    topY,
    bottomY,
  };
}

export function placeChords(part: PartCanvas, measure: PlacedMeasure): PlacedPart {
  const layout = measure.layout.parts[part.partIndex];
  const chords =
    measure.layout.measureCount > 1 ? [] : layout.chords.map((chord) => placeChord(part, measure, chord));
  return { measure, layout, chords };
}
