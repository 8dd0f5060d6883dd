/**
 * The content of one part in one measure, before justification. A `time` is an offset in whole notes,
 * an `x` is measured from the column of that time, and a `y` from the top line of the display staff.
 * The passes of `layOutPart` fill the mutable fields; after that a layout is shared and never changes.
 */
import type {
  Chord,
  Fraction,
  Lyric,
  Measure,
  Note,
  Part,
  Pitch,
  ScoreEvent,
  SpannerMarker,
  StaffDirection,
  Tuplet,
} from '@/src/score/types';

import type { MusicGlyphName } from '../fonts/musicGlyphs.generated';
import type { Side } from '../side';
import type { Figure } from '../types';

export interface StaffMarker {
  readonly marker: SpannerMarker;
  readonly staffIndex: number;
}

/** A start marker with the index of its measure. */
export interface OpenSpanner extends StaffMarker {
  readonly measureIndex: number;
}

export interface LyricLineId {
  readonly staffIndex: number;
  readonly voiceNumber: number;
  readonly verse: number;
}

/** What a part carries over the barline into a measure. */
export interface PartContext {
  readonly tiedKeys: readonly number[];
  readonly openSpanners: readonly OpenSpanner[];
  readonly openExtenders: readonly LyricLineId[];
}

export interface PartInput {
  readonly measure: Measure;
  readonly part: Part;
  readonly context: PartContext;
  /** Where in its meter the measure starts. */
  readonly metricOffset: Fraction;
  readonly isConcertPitch: boolean;
}

export interface NoteLayout {
  readonly note: Note;
  /** The index in the event's `notes`. Absent for a grace note. */
  readonly noteIndex: number | undefined;
  readonly writtenPitch: Pitch;
  readonly position: number;
  readonly y: number;
  readonly headName: MusicGlyphName;
  readonly head: Figure;
  /** From the chord's `x`: not zero on the far side of the stem. */
  headOffset: number;
  accidental: Figure | undefined;
  accidentalX: number;
  dotY: number | undefined;
  isTieEnd: boolean;
  tab: { readonly string: number; readonly figure: Figure } | undefined;
  isUnplayable: boolean;
}

export interface LyricLayout {
  readonly lyric: Lyric;
  readonly figure: Figure;
  readonly x: number;
}

/** The notes of an event or grace note on one staff, or a rest. */
export interface ChordLayout {
  /** The index in `PartLayout.chords`. */
  readonly index: number;
  readonly role: 'event' | 'grace' | 'trailingGrace' | 'split';
  readonly source: Chord;
  readonly event: ScoreEvent;
  /** As in `SpannerMarker`. */
  readonly graceIndex: number | undefined;
  readonly voiceNumber: number;
  readonly voiceStaffIndex: number;
  readonly staffIndex: number;
  readonly time: number;
  readonly length: number;
  readonly scale: number;
  /** Bottom first. Empty for a rest. */
  readonly notes: readonly NoteLayout[];
  readonly rest: Figure | undefined;
  /** A measure rest stands in the middle of its measure, unless a clef change could be there. */
  readonly isCentered: boolean;
  /** The width of the widest notehead, or of the rest. */
  readonly width: number;
  readonly hasStem: boolean;
  readonly flagCount: number;
  /** The chord's notes on other staves, which share its stem. */
  splitChords: readonly ChordLayout[];
  graceChords: readonly ChordLayout[];
  /** The rests under the beam between the previous chord and this one. */
  beamedRests: readonly ChordLayout[];
  lyrics: readonly LyricLayout[];
  /** The time of the column that each x is measured from: `time`, except for trailing grace notes. */
  columnTime: number;
  direction: Side;
  /** Whether another voice on the staff dictates `direction`. */
  isPolyphonic: boolean;
  isBeamed: boolean;
  /** The left edge of the noteheads on the usual side of the stem. */
  x: number;
  restY: number;
  dotX: number;
  arpeggioX: number;
}

export interface VoiceLayout {
  readonly staffIndex: number;
  readonly number: number;
  /** One for each visible event, padding rests included. */
  readonly chords: readonly ChordLayout[];
  readonly tuplets: readonly Tuplet[];
}

/** Everything that starts at one time on one staff. */
export interface StaffColumn {
  readonly time: number;
  readonly chords: ChordLayout[];
  clef: Figure | undefined;
  /** The horizontal extent of the content. A clef starts at `left`. */
  left: number;
  right: number;
}

/** A dynamic or chord symbol, which takes part in spacing. */
export interface SymbolLayout {
  readonly direction: StaffDirection;
  readonly staffIndex: number;
  readonly time: number;
  readonly figure: Figure;
  readonly x: number;
}

/** A least distance between the columns at two times. */
export interface Rod {
  readonly startTime: number;
  readonly endTime: number;
  readonly length: number;
}

export interface PartLayout {
  readonly input: PartInput;
  readonly chords: readonly ChordLayout[];
  readonly voices: readonly VoiceLayout[];
  readonly beams: readonly (readonly ChordLayout[])[];
  /** For each staff, ascending by time. */
  readonly columns: readonly (readonly StaffColumn[])[];
  readonly symbols: readonly SymbolLayout[];
  readonly rods: readonly Rod[];
  readonly hasLyrics: boolean;
}

/** The spaces between a measure's columns, as springs. The first leads from the barline to time zero. */
export interface Springs {
  readonly idealWidths: readonly number[];
  readonly minimumWidths: readonly number[];
}

export interface MeasureLayout extends Springs {
  readonly measureIndex: number;
  /** More than 1 for a multi-measure rest. */
  readonly measureCount: number;
  readonly parts: readonly PartLayout[];
  /** The time at the end of each spring: from zero to the measure's length. */
  readonly columnTimes: readonly number[];
}
