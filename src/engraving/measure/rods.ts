import { SPACING } from '../style';
import { getLyricGap } from './textItems';
import type { ChordLayout, Rod, StaffColumn, SymbolLayout } from './types';

/** The time of the opening barline, which precedes the column at time zero. */
export const BARLINE_TIME = -1;

/** Something on a horizontal lane, where neighbours must not overlap. */
interface LaneItem {
  readonly time: number;
  readonly left: number;
  /** Includes the gap that the next item must leave. */
  readonly right: number;
}

function getColumnGap({ chords }: StaffColumn, usualGap: number): number {
  let gap = usualGap;
  for (let chordIndex = 0; chordIndex < chords.length; chordIndex++) {
    const { notes } = chords[chordIndex];
    for (let index = 0; index < notes.length; index++) {
      if (notes[index].note.hasOpenTie) return SPACING.openTie;
      if (notes[index].note.tieNext) gap = SPACING.tie;
    }
  }
  return gap;
}

function getTabOverhang({ chords }: StaffColumn): number {
  let overhang = 0;
  for (const chord of chords) {
    for (const { tab } of chord.notes)
      overhang = Math.max(overhang, ((tab?.figure.right ?? 0) - chord.width) / 2);
  }
  return overhang;
}

/** Keeps the columns of one staff clear of each other and of the barlines. */
export function addStaffRods(
  rods: Rod[],
  columns: readonly StaffColumn[],
  measureLength: number,
  hasTab: boolean,
): void {
  let startTime = BARLINE_TIME;
  let reach: number = SPACING.barlineToAccidental;
  for (let index = 0; index < columns.length; index++) {
    const column = columns[index];
    const overhang = hasTab ? getTabOverhang(column) : 0;
    rods.push({ startTime, endTime: column.time, length: reach + overhang - column.left });
    const usualGap = index === columns.length - 1 ? SPACING.noteToBarline : SPACING.minimumGap;
    startTime = column.time;
    reach = column.right + overhang + getColumnGap(column, usualGap);
  }
  if (columns.length > 0) rods.push({ startTime, endTime: measureLength, length: reach });
}

function addLaneRods(rods: Rod[], items: readonly LaneItem[], measureLength: number): void {
  let startTime = BARLINE_TIME;
  let reach = 0;
  for (const { time, left, right } of items) {
    rods.push({ startTime, endTime: time, length: reach - left });
    startTime = time;
    reach = right;
  }
  rods.push({ startTime, endTime: measureLength, length: reach });
}

/** Appends `item`, merged with the last item of its lane when they share a time. */
function appendToLane(lanes: Map<string, LaneItem[]>, laneKey: string, item: LaneItem): void {
  const lane = lanes.get(laneKey) ?? [];
  const last = lane.at(-1);
  if (last?.time === item.time)
    lane[lane.length - 1] = {
      time: item.time,
      left: Math.min(last.left, item.left),
      right: Math.max(last.right, item.right),
    };
  else lane.push(item);
  lanes.set(laneKey, lane);
}

/** Keeps the syllables of each verse, the chord symbols and the dynamics apart and inside the measure. */
export function addTextRods(
  rods: Rod[],
  chords: readonly ChordLayout[],
  symbols: readonly SymbolLayout[],
  measureLength: number,
): void {
  let lanes: Map<string, LaneItem[]> | undefined;
  for (const { lyrics, time, voiceStaffIndex, voiceNumber } of chords) {
    for (let index = 0; index < lyrics.length; index++) {
      const { lyric, figure, x } = lyrics[index];
      const right = x + figure.right + getLyricGap(lyric);
      appendToLane((lanes ??= new Map()), `${voiceStaffIndex} ${voiceNumber} ${lyric.verse}`, {
        time,
        left: x,
        right,
      });
    }
  }
  for (const { direction, staffIndex, time, figure, x } of symbols) {
    if (time >= measureLength) continue;
    const isDynamic = direction.kind === 'dynamic';
    const margin = (isDynamic ? SPACING.mark : SPACING.chordSymbol) / 2;
    const item = { time, left: x + figure.left - margin, right: x + figure.right + margin };
    appendToLane((lanes ??= new Map()), `${staffIndex} ${isDynamic ? 'dynamics' : 'chords'}`, item);
  }
  lanes?.forEach((items) => addLaneRods(rods, items, measureLength));
}
