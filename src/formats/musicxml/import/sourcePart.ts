// A part as its file has it, with every item placed in time. Staff indexes are those of the file.
import type { Clef, Fraction, Fretboard, Interval, KeySignature, TimeSignature } from '@/src/score/types';
import type { BarlineItem, Marking, NoteItem } from './items';

/** The notes that start and end together in one voice, or a rest. */
export interface SourceChord {
  readonly offset: Fraction;
  /** Zero for grace notes. */
  readonly length: Fraction;
  readonly items: NoteItem[];
  /** The transposition in force for these notes. */
  readonly transposition: Interval;
  isMeasureRest: boolean;
  graceChords?: SourceChord[];
  trailingGraceChords?: SourceChord[];
}

export interface SourceMarking {
  readonly offset: Fraction;
  readonly staffIndex: number;
  readonly marking: Marking;
}

interface SourceClef {
  readonly offset: Fraction;
  readonly staffIndex: number;
  readonly clef: Clef;
}

/** A value for each staff, and a default for the staves that have none. */
export interface StaffValues<Value> {
  readonly common: Value;
  readonly byStaff: readonly (Value | undefined)[];
}

export interface SourceMeasure {
  readonly isImplicit: boolean;
  /** In file order, grace notes included. */
  chords: SourceChord[];
  markings: SourceMarking[];
  readonly clefs: SourceClef[];
  readonly barlines: BarlineItem[];
  /** The time signature that this measure states, if any. */
  timeSignature: TimeSignature | undefined;
  /** The written keys in force. */
  keys: StaffValues<KeySignature>;
  transpositions: StaffValues<Interval>;
  /** Where the content ends. Zero when the part only rests. */
  contentLength: Fraction;
  /** Where measure rests, or the rests of a silent part, end. Programs often get this wrong. */
  restLength: Fraction;
  startsSystem: boolean;
}

export interface SourcePart {
  readonly measures: SourceMeasure[];
  staffCount: number;
  readonly tabStaffIndexes: Set<number>;
  tuning: Fretboard['tuning'] | undefined;
  capo: number;
}

export function getStaffValue<Value>(values: StaffValues<Value>, staffIndex: number): Value {
  return values.byStaff[staffIndex] ?? values.common;
}

export function isGraceChord(chord: SourceChord): boolean {
  return chord.length.numerator === 0;
}

export function isRest(chord: SourceChord): boolean {
  return chord.items[0].pitch === undefined;
}
