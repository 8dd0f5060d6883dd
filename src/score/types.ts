/**
 * The score model. Every value is immutable and JSON-serializable, and an optional field is absent
 * rather than `undefined`, `false` or empty. Pitches are concert pitches. Offsets and lengths are
 * fractions of a whole note, measured from the start of their measure.
 */
import type {
  ARTICULATIONS,
  BARLINE_STYLES,
  CLEF_SIGNS,
  DURATION_BASES,
  INSTRUMENT_IDS,
  NAVIGATION_MARKS,
  NOTEHEADS,
  ORNAMENTS,
  SPANNER_KINDS,
  STAFF_TYPES,
  STEPS,
  SYLLABICS,
} from './enums';

export type Step = (typeof STEPS)[number];
export type DurationBase = (typeof DURATION_BASES)[number];
export type InstrumentId = (typeof INSTRUMENT_IDS)[number];
export type StaffType = (typeof STAFF_TYPES)[number];
export type Articulation = (typeof ARTICULATIONS)[number];
export type Ornament = (typeof ORNAMENTS)[number];
export type Notehead = (typeof NOTEHEADS)[number];
export type BarlineStyle = (typeof BARLINE_STYLES)[number];
export type NavigationMark = (typeof NAVIGATION_MARKS)[number];
export type SpannerKind = (typeof SPANNER_KINDS)[number];
export type Placement = 'above' | 'below';

/** A rational number in lowest terms with a positive denominator. */
export interface Fraction {
  readonly numerator: number;
  readonly denominator: number;
}

export interface PitchClass {
  readonly step: Step;
  /** Semitones from the natural step, -2..2. */
  readonly alter: number;
}

export interface Pitch extends PitchClass {
  /** Scientific octave: middle C is C4. */
  readonly octave: number;
}

/** A signed interval: a major second up is `{ diatonic: 1, chromatic: 2 }`. */
export interface Interval {
  readonly diatonic: number;
  readonly chromatic: number;
}

/** `actual` notes in the time of `normal` notes. */
export interface TupletRatio {
  readonly actual: number;
  readonly normal: number;
}

export interface Duration {
  readonly base: DurationBase;
  readonly dots: number;
  /** The product of the ratios of all enclosing tuplets. */
  readonly tuplet?: TupletRatio;
}

export interface TimeSignature {
  readonly numerator: number;
  readonly denominator: number;
  readonly symbol?: 'common' | 'cut';
}

export interface KeySignature {
  /** Sharps when positive, flats when negative, -7..7. */
  readonly fifths: number;
  readonly mode: 'major' | 'minor';
}

export interface Clef {
  readonly sign: (typeof CLEF_SIGNS)[number];
  /** The staff line of the clef's reference pitch, 1 at the bottom. */
  readonly line: number;
  /** -1 for an 8 below the clef, 1 for an 8 above it. */
  readonly octaveChange: number;
}

export interface ClefChange {
  /** Greater than zero: `MeasureStaff.clef` is the clef at offset zero. */
  readonly offset: Fraction;
  readonly clef: Clef;
}

export interface Note {
  /** For a drum, the staff position read as if in the treble clef. */
  readonly pitch: Pitch;
  /** Ties to the note of equal sound that starts, in the same part, where this one ends. */
  readonly tieNext?: true;
  /** An imported tie that reaches no adjacent note, as in "let ring". It is drawn short and not played. */
  readonly hasOpenTie?: true;
  /** General MIDI percussion key. Every note of a percussion part has one. */
  readonly drumKey?: number;
  readonly notehead?: Notehead;
  /** String number, 1 for the highest string. Present together with `fret`. */
  readonly string?: number;
  /** Fret counted from the capo. */
  readonly fret?: number;
  /** The staff of the part that shows this note, when it is not the staff of its voice. */
  readonly displayStaffIndex?: number;
  readonly fingering?: string;
  /** Shows an accidental that the key and the measure do not require. */
  readonly courtesyAccidental?: 'plain' | 'parenthesized';
}

export interface Lyric {
  /** 1-based. An event has at most one lyric for each verse. */
  readonly verse: number;
  readonly text: string;
  /** `begin` and `middle` are followed by a hyphen. */
  readonly syllabic: (typeof SYLLABICS)[number];
  /** Draws a line under the following notes of the voice, up to its next syllable or rest. */
  readonly hasExtender?: true;
}

export interface Tremolo {
  /** `start` and `stop` mark the two consecutive events of an alternating tremolo. */
  readonly kind: 'single' | 'start' | 'stop';
  readonly strokeCount: number;
}

/** What a timed event and a grace note have in common. */
export interface Chord {
  readonly duration: Duration;
  /** Ascending by staff position. Empty for a rest. */
  readonly notes: readonly Note[];
  readonly articulations?: readonly Articulation[];
  readonly ornaments?: readonly Ornament[];
  readonly hasFermata?: true;
  readonly tremolo?: Tremolo;
  readonly arpeggio?: 'plain' | 'up' | 'down';
  /** Ascending by verse. */
  readonly lyrics?: readonly Lyric[];
}

export interface GraceNote extends Chord {
  readonly isSlashed?: true;
}

/** A note, chord or rest. Its part, staff, voice, measure and offset identify it. */
export interface ScoreEvent extends Chord {
  readonly offset: Fraction;
  readonly graceNotes?: readonly GraceNote[];
  /** Grace notes that follow the event, such as the ending of a trill. */
  readonly trailingGraceNotes?: readonly GraceNote[];
  /** A rest at offset zero that lasts as long as its measure, whatever `duration` says. */
  readonly isMeasureRest?: true;
  /** Takes time and sounds, but is not drawn. */
  readonly isHidden?: true;
  /** Drawn small and not played. */
  readonly isCue?: true;
}

/** A span of a voice that events fill exactly. A tuplet inside another's span is nested in it. */
export interface Tuplet extends TupletRatio {
  readonly offset: Fraction;
  readonly length: Fraction;
  /** Drawn without number or bracket. */
  readonly isHidden?: true;
}

export interface Voice {
  /** 1..4. */
  readonly number: number;
  /** Not empty, ascending by offset and not overlapping. A gap is padding: a rest that is not stored. */
  readonly events: readonly ScoreEvent[];
  /** Ascending by offset, an outer tuplet before those nested in it. */
  readonly tuplets?: readonly Tuplet[];
}

export interface ChordSymbol {
  /** Absent for "N.C.". */
  readonly root?: PitchClass;
  /** The text after the root as typed, such as "m7b5". */
  readonly suffix: string;
  readonly bass?: PitchClass;
}

export interface DynamicDirection {
  readonly kind: 'dynamic';
  readonly offset: Fraction;
  /** Letters such as "mf" or "sfz". An import can hold any other text. */
  readonly value: string;
  /** Absent for the conventional side: above a staff with lyrics, otherwise below. */
  readonly placement?: Placement;
}

export interface ChordSymbolDirection {
  readonly kind: 'chordSymbol';
  readonly offset: Fraction;
  readonly symbol: ChordSymbol;
}

export interface TextDirection {
  readonly kind: 'text';
  readonly offset: Fraction;
  readonly text: string;
  readonly placement: Placement;
  readonly isItalic?: true;
}

export type StaffDirection = DynamicDirection | ChordSymbolDirection | TextDirection;

export interface MetronomeMark {
  readonly beatUnit: Duration;
  readonly bpm: number;
  /** Sets the playback tempo without being drawn. */
  readonly isHidden?: true;
}

export interface TempoDirection {
  readonly kind: 'tempo';
  readonly offset: Fraction;
  readonly text?: string;
  readonly metronome?: MetronomeMark;
}

export interface RehearsalDirection {
  readonly kind: 'rehearsal';
  readonly offset: Fraction;
  readonly text: string;
}

/** A direction for all parts, drawn above the top staff of the score and of each part. */
export type SystemDirection = TempoDirection | RehearsalDirection;

/**
 * One end of a slur or line. Both ends share `id` and `kind` and lie in one part. A slur's offsets
 * are the onsets of its first and last event. A line ends just before its end marker's offset,
 * which can equal the measure length.
 */
export interface SpannerMarker {
  readonly id: string;
  readonly kind: SpannerKind;
  readonly edge: 'start' | 'end';
  readonly offset: Fraction;
  /** For a slur, the voice of the event at `offset`. */
  readonly voiceNumber?: number;
  /** For a slur on a grace note, its index in the event's `graceNotes` followed by `trailingGraceNotes`. */
  readonly graceIndex?: number;
  readonly placement?: Placement;
}

export interface MeasureStaff {
  /** The clef in force at the start of the measure. */
  readonly clef: Clef;
  readonly clefChanges?: readonly ClefChange[];
  /** The written key of this staff in this measure, when it does not follow from the measure's key. */
  readonly keyOverrideFifths?: number;
  /** Ascending by number. Empty when the staff rests for the whole measure. */
  readonly voices: readonly Voice[];
  /** Ascending by offset. */
  readonly directions?: readonly StaffDirection[];
  readonly spannerMarkers?: readonly SpannerMarker[];
}

export interface MeasurePart {
  /** One for each notation staff, top first. A linked TAB staff shows the notes of staff 0. */
  readonly staves: readonly MeasureStaff[];
  /** Replaces `Part.transposition` in this measure. */
  readonly transposition?: Interval;
}

/**
 * One measure of every part. It stores the time signature, key, clefs and volta in force, not only
 * their changes, so it can be laid out, played, stored or moved without reading earlier measures.
 */
export interface Measure {
  readonly id: string;
  readonly timeSignature: TimeSignature;
  /** The concert key. */
  readonly key: KeySignature;
  /** The length of a pickup or other measure that differs from its time signature. */
  readonly irregularLength?: Fraction;
  readonly hasRepeatStart?: true;
  /** Ends the measure with a repeat sign. The value is the total number of passes. */
  readonly repeatCount?: number;
  /** The passes that play this measure. Adjacent measures with equal lists share one bracket. */
  readonly voltaPasses?: readonly number[];
  /** `segno` and `coda` apply at the start of the measure, the others at its end. */
  readonly navigationMarks?: readonly NavigationMark[];
  /** The closing barline. When absent it is single, or final in the last measure. */
  readonly barline?: BarlineStyle;
  /** Ends the system after this measure. */
  readonly hasSystemBreak?: true;
  /** Ascending by offset. */
  readonly directions?: readonly SystemDirection[];
  /** Keyed by part id, with an entry for every part. */
  readonly parts: Readonly<Record<string, MeasurePart>>;
}

export interface Fretboard {
  /** MIDI key of each open string, string 1 first. */
  readonly tuning: readonly number[];
  readonly capo: number;
}

export interface Part {
  readonly id: string;
  readonly instrument: InstrumentId;
  readonly name: string;
  readonly shortName: string;
  /** Written pitch is concert pitch plus this interval. */
  readonly transposition: Interval;
  readonly staffType: StaffType;
  /** Notation staves, without a linked TAB staff. */
  readonly staffCount: number;
  /** Present on a guitar and on every part with linked TAB. */
  readonly fretboard?: Fretboard;
  readonly isMuted: boolean;
  readonly isSolo: boolean;
  /** 0..1. */
  readonly volume: number;
}

export interface Score {
  readonly id: string;
  readonly title: string;
  /** Empty when unknown. */
  readonly composer: string;
  readonly parts: readonly Part[];
  readonly measures: readonly Measure[];
}

/** A time in the score. */
export interface ScorePosition {
  readonly measureIndex: number;
  readonly offset: Fraction;
}

/** Both ends are included. */
export interface MeasureRange {
  readonly firstMeasureIndex: number;
  readonly lastMeasureIndex: number;
}

export interface StaffAddress {
  readonly partId: string;
  readonly staffIndex: number;
}

export interface VoiceAddress extends StaffAddress {
  readonly voiceNumber: number;
}

/** A time in one voice: the address of an event, or of the cursor. */
export interface EventAddress extends VoiceAddress, ScorePosition {}

/** Which parts are shown, and at which pitch. */
export interface ScoreViewOptions {
  /** `null` for the full score. */
  readonly partId: string | null;
  readonly isConcertPitch: boolean;
}
