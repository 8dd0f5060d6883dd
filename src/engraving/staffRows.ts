import { INSTRUMENTS, type InstrumentFamily } from '@/src/score/instruments';
import type { Part } from '@/src/score/types';

import { STAFF, VERTICAL } from './style';

const BRACKETED_FAMILIES: readonly InstrumentFamily[] = ['woodwind', 'brass', 'strings', 'voice'];
const STAFF_LINE_COUNT = 5;
/** Up to a nonet, woodwind and brass without strings are one ensemble. */
const MAX_CHAMBER_WIND_COUNT = 9;

/** One staff of every system. */
export interface StaffRow {
  readonly part: Part;
  readonly staffIndex: number;
  readonly isTab: boolean;
  readonly lineCount: number;
  readonly height: number;
}

/** Consecutive rows, both ends included. */
export interface RowRange {
  readonly firstRow: number;
  readonly lastRow: number;
}

export interface StaffArrangement {
  readonly rows: readonly StaffRow[];
  /** One for each part. */
  readonly partRanges: readonly RowRange[];
  readonly braces: readonly RowRange[];
  readonly brackets: readonly RowRange[];
  /** The rows that one barline runs through. */
  readonly barlineRanges: readonly RowRange[];
}

function createPartRows(part: Part): StaffRow[] {
  const rows = Array.from({ length: part.staffCount }, (_, staffIndex): StaffRow => {
    return { part, staffIndex, isTab: false, lineCount: STAFF_LINE_COUNT, height: STAFF.height };
  });
  if (part.staffType !== 'tabLinked' || !part.fretboard) return rows;
  const lineCount = part.fretboard.tuning.length;
  return [
    ...rows,
    { part, staffIndex: 0, isTab: true, lineCount, height: (lineCount - 1) * STAFF.tabLineSpacing },
  ];
}

/** Returns the family with which each of `parts` is grouped. */
function listFamilies(parts: readonly Part[]): InstrumentFamily[] {
  const families = parts.map(({ instrument }, index) => {
    // Imported timpani have the sound of a double bass, which in score order never precedes the violins.
    const isTimpani = instrument === 'doubleBass' && parts[index + 1]?.instrument === 'violin';
    return isTimpani ? 'percussion' : INSTRUMENTS[instrument].family;
  });
  const windCount = families.filter((family) => family === 'woodwind' || family === 'brass').length;
  if (windCount > MAX_CHAMBER_WIND_COUNT || families.includes('strings')) return families;
  return families.map((family) => (family === 'brass' ? 'woodwind' : family));
}

/** Joins the range of each part to that of the part above it when both are of one of `joinedFamilies`. */
function joinFamilies(
  families: readonly InstrumentFamily[],
  partRanges: readonly RowRange[],
  joinedFamilies: readonly InstrumentFamily[],
): RowRange[] {
  const ranges: RowRange[] = [];
  partRanges.forEach((range, index) => {
    const isJoined = joinedFamilies.includes(families[index]) && families[index] === families[index - 1];
    if (isJoined) ranges[ranges.length - 1] = { ...ranges[ranges.length - 1], lastRow: range.lastRow };
    else ranges.push(range);
  });
  return ranges;
}

export function arrangeStaves(parts: readonly Part[]): StaffArrangement {
  const rows: StaffRow[] = [];
  const partRanges = parts.map((part): RowRange => {
    const firstRow = rows.length;
    rows.push(...createPartRows(part));
    return { firstRow, lastRow: rows.length - 1 };
  });
  const braces = partRanges.filter(({ firstRow, lastRow }) => lastRow > firstRow && !rows[lastRow].isTab);
  const families = listFamilies(parts);
  const brackets = joinFamilies(families, partRanges, BRACKETED_FAMILIES).filter(
    (range) => range.lastRow > range.firstRow && !braces.includes(range),
  );
  // Barlines leave the space between vocal staves to the lyrics.
  const instrumentalFamilies = BRACKETED_FAMILIES.filter((family) => family !== 'voice');
  return {
    rows,
    partRanges,
    braces,
    brackets,
    barlineRanges: joinFamilies(families, partRanges, instrumentalFamilies),
  };
}

/** Returns the usual distance from the top line of a system to its bottom line. */
export function estimateStavesHeight({ rows }: StaffArrangement): number {
  const usualGap = VERTICAL.staffGap + VERTICAL.groupGap / 2;
  return rows.reduce((height, row) => height + row.height + usualGap, -usualGap);
}
