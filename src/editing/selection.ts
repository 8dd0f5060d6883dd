/**
 * The entry model.
 *
 * - One tap on a key, fret or pad enters a note of the current duration. It overwrites from the
 *   cursor and leaves an `entry` selection: that note is highlighted and the caret is after it.
 * - With an `entry` selection, Tie, Chord, pitch controls, Delete and Palette marks act on the
 *   highlighted note, a duration only sets the next note, and a key enters that next note.
 * - Tapping the score, Back and Next give a `cursor` selection. On a note, a duration or pitch
 *   control changes that note, and a key replaces it and keeps its lyrics and marks.
 * - Several fingers at once enter a chord or several drums on one stem. With the Chord switch on,
 *   each tap adds a note to the highlighted one or takes it out again, and Next moves on.
 * - Tie or Slur with no following note waits for the next note that is entered.
 * - Inside a tuplet a duration is scaled by the tuplet's ratio and cut at the tuplet's end.
 */
import { ZERO } from '@/src/score/fraction';
import { comparePositions, getMeasureLength } from '@/src/score/measure';
import { getVisibleParts } from '@/src/score/parts';
import type {
  EventAddress,
  Score,
  ScorePosition,
  ScoreViewOptions,
  StaffAddress,
  MeasureRange,
} from '@/src/score/types';
import type { Mark } from './markTypes';

/** A time in one voice: on a note, on a rest or in padding. */
export interface CursorSelection {
  readonly kind: 'cursor';
  readonly address: EventAddress;
  /** Index in the event's `notes` when one note of a chord is selected. */
  readonly noteIndex?: number;
}

/** The note or rest just entered. */
export interface EntrySelection {
  readonly kind: 'entry';
  /** The entered event, or its first piece when a barline split it. */
  readonly address: EventAddress;
  /** The note that was last added to the chord. */
  readonly noteIndex?: number;
  /** Where the next note goes. Its offset equals the measure length only at the end of the score. */
  readonly caret: ScorePosition;
  /** Joins the entered note to the next one that is entered. */
  readonly pendingLink?: 'tie' | 'slur';
}

/** The events of all voices of `staves` that start from `address` up to, but not at, `end`. */
export interface RangeSelection {
  readonly kind: 'range';
  /** The start of the range on its top staff. */
  readonly address: EventAddress;
  /** Its offset is greater than zero and at most the measure length. */
  readonly end: ScorePosition;
  /** Top first. */
  readonly staves: readonly StaffAddress[];
}

/** One of the marks that `listMarks` returns for `address`. */
export interface MarkSelection {
  readonly kind: 'mark';
  readonly address: EventAddress;
  readonly mark: Mark;
}

export type Selection = CursorSelection | EntrySelection | RangeSelection | MarkSelection;

export function createCursor(address: EventAddress, noteIndex?: number): CursorSelection {
  return noteIndex === undefined ? { kind: 'cursor', address } : { kind: 'cursor', address, noteIndex };
}

export function areAddressesEqual(left: EventAddress, right: EventAddress): boolean {
  return (
    left.partId === right.partId &&
    left.staffIndex === right.staffIndex &&
    left.voiceNumber === right.voiceNumber &&
    comparePositions(left, right) === 0
  );
}

export function moveAddress(address: EventAddress, { measureIndex, offset }: ScorePosition): EventAddress {
  const { partId, staffIndex, voiceNumber } = address;
  return { partId, staffIndex, voiceNumber, measureIndex, offset };
}

/** Returns a cursor at the start of a measure, in the voice of `selection`. */
export function createMeasureCursor(selection: Selection, measureIndex: number): CursorSelection {
  return createCursor(moveAddress(selection.address, { measureIndex, offset: ZERO }));
}

export function createStartCursor(score: Score, view: ScoreViewOptions): CursorSelection {
  const partId = getVisibleParts(score, view)[0].id;
  return createCursor({ partId, staffIndex: 0, voiceNumber: 1, measureIndex: 0, offset: ZERO });
}

export function listStaves(score: Score, partId: string | null = null): StaffAddress[] {
  return getVisibleParts(score, { partId, isConcertPitch: false }).flatMap((part) =>
    Array.from({ length: part.staffCount }, (_, staffIndex) => ({ partId: part.id, staffIndex })),
  );
}

export function findStaffIndex(staves: readonly StaffAddress[], staff: StaffAddress): number {
  return staves.findIndex((other) => other.partId === staff.partId && other.staffIndex === staff.staffIndex);
}

export function getMeasureEnd(score: Pick<Score, 'measures'>, measureIndex: number): ScorePosition {
  return { measureIndex, offset: getMeasureLength(score.measures[measureIndex]) };
}

/** Returns the range of whole `measures` on `staves`. */
export function createMeasureRange(
  score: Score,
  measures: MeasureRange,
  staves: readonly StaffAddress[],
): RangeSelection {
  const { partId, staffIndex } = staves[0];
  return {
    kind: 'range',
    address: { partId, staffIndex, voiceNumber: 1, measureIndex: measures.firstMeasureIndex, offset: ZERO },
    end: getMeasureEnd(score, measures.lastMeasureIndex),
    staves,
  };
}

export function getSelectedMeasures(selection: Selection): MeasureRange {
  const firstMeasureIndex = selection.address.measureIndex;
  return {
    firstMeasureIndex,
    lastMeasureIndex: selection.kind === 'range' ? selection.end.measureIndex : firstMeasureIndex,
  };
}

export function getSelectedNoteIndex(selection: Selection): number | undefined {
  return selection.kind === 'cursor' || selection.kind === 'entry' ? selection.noteIndex : undefined;
}

export function hasPendingLink(selection: Selection): boolean {
  return selection.kind === 'entry' && selection.pendingLink !== undefined;
}

export function isInRange(position: ScorePosition, range: RangeSelection): boolean {
  return comparePositions(range.address, position) <= 0 && comparePositions(position, range.end) < 0;
}
