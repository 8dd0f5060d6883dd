import { convertToNumber } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import { getStaffNotation } from '@/src/score/transposition';

import { chooseAccidentals, markTieEnds } from './accidentals';
import { alignArpeggios, isArpeggiated } from './arpeggios';
import { ChordCollector } from './chords';
import { anchorTrailingGraceNotes, arrangeColumn, createColumns } from './columns';
import { placeRests } from './rests';
import { addStaffRods, addTextRods } from './rods';
import { directStems } from './stemDirections';
import { assignFrets } from './tablature';
import { layOutLyrics, layOutSymbols } from './textItems';
import type { PartInput, PartLayout, Rod } from './types';

/** Runs the passes that need no horizontal position over one part in one measure. */
export function layOutPart(input: PartInput): PartLayout {
  const { measure, part, context, isConcertPitch } = input;
  const { staves } = measure.parts[part.id];
  const measureLength = convertToNumber(getMeasureLength(measure));
  const notations = staves.map((_, staffIndex) =>
    getStaffNotation(measure, part, staffIndex, isConcertPitch),
  );
  const { chords, voices } = new ChordCollector(input, notations);
  const beams = directStems(voices, input);
  markTieEnds(chords, context.tiedKeys);
  placeRests(chords);
  const hasTab = (staffIndex: number) => part.staffType === 'tabLinked' && staffIndex === 0;
  const columns = staves.map((staff, staffIndex) => {
    const staffColumns = createColumns(chords, staff, staffIndex);
    if (part.staffType !== 'percussion') chooseAccidentals(staffColumns, notations[staffIndex].keyFifths);
    if (part.fretboard) assignFrets(staffColumns, part.fretboard, hasTab(staffIndex));
    staffColumns.forEach(arrangeColumn);
    return staffColumns;
  });
  if (staves.length > 1 && chords.some(isArpeggiated)) alignArpeggios(columns);
  const rods: Rod[] = [];
  const hasTrailingGraceNotes = chords.some((chord) => chord.role === 'trailingGrace');
  columns.forEach((staffColumns, staffIndex) => {
    if (hasTrailingGraceNotes) anchorTrailingGraceNotes(staffColumns, measureLength);
    addStaffRods(rods, staffColumns, measureLength, hasTab(staffIndex));
  });
  const hasLyrics = chords.some((chord) => chord.source.lyrics !== undefined);
  if (hasLyrics) layOutLyrics(chords);
  const symbols = layOutSymbols(staves, notations);
  addTextRods(rods, chords, symbols, measureLength);
  return { input, chords, voices, beams, columns, symbols, rods, hasLyrics };
}
