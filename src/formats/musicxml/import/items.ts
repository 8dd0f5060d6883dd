/**
 * The children of a `<measure>`, each read without its context. Equal elements share one item, so
 * an item is never changed once it is read. Pitches are written pitches, and times are in divisions.
 */
import type {
  Articulation,
  BarlineStyle,
  Chord,
  ChordSymbolDirection,
  Clef,
  Duration,
  DurationBase,
  DynamicDirection,
  Fraction,
  Interval,
  KeySignature,
  Lyric,
  NavigationMark,
  Note,
  Ornament,
  Pitch,
  Placement,
  RehearsalDirection,
  SpannerKind,
  TempoDirection,
  TextDirection,
  TimeSignature,
  TupletRatio,
} from '@/src/score/types';
import type { Loss } from './losses';

export type Mutable<Value> = { -readonly [Key in keyof Value]: Value[Key] };

interface ItemBase {
  readonly losses: Loss[];
}

export interface SpannerEnd {
  /** Both ends of a spanner have the same key. */
  readonly key: string;
  /** Present at the start. A stop does not repeat it. */
  readonly startKind?: SpannerKind;
  readonly placement?: Placement;
}

export interface TupletEnd {
  readonly number: string;
  readonly isStart: boolean;
  readonly ratio?: TupletRatio;
  readonly isHidden: boolean;
}

export interface SourceLyric extends Omit<Lyric, 'verse'> {
  readonly verseName: string;
}

export interface Notations extends Mutable<Pick<Chord, 'hasFermata' | 'tremolo' | 'arpeggio'>> {
  articulations?: Articulation[];
  ornaments?: Ornament[];
  slurs?: SpannerEnd[];
  tuplets?: TupletEnd[];
  dynamics?: DynamicMarking[];
  hasTie?: boolean;
  fingering?: string;
  string?: number;
  fret?: number;
}

export interface NoteItem extends ItemBase {
  readonly kind: 'note';
  /** Absent for a rest. The display position of an unpitched note. */
  pitch: Pitch | undefined;
  isUnpitched: boolean;
  isMeasureRest: boolean;
  isChordMember: boolean;
  grace: { readonly isSlashed: boolean; readonly isTrailing: boolean } | undefined;
  isCue: boolean;
  readonly isHidden: boolean;
  hasTie: boolean;
  duration: number;
  voice: string;
  staffIndex: number;
  instrumentId: string | undefined;
  /** Absent when the model has no such note value. */
  base: DurationBase | undefined;
  dots: number;
  ratio: TupletRatio | undefined;
  /** What `base`, `dots` and `ratio` stand for, if the model can write it. */
  notated: { readonly duration: Duration; readonly length: Fraction } | undefined;
  notehead: Note['notehead'];
  accidental: 'plain' | 'cautionary' | 'parenthesized' | undefined;
  notations: Notations | undefined;
  lyrics: SourceLyric[] | undefined;
}

interface MoveItem extends ItemBase {
  readonly kind: 'move';
  /** Negative for a backup. */
  readonly duration: number;
}

export type DynamicMarking = Omit<DynamicDirection, 'offset'>;

export type Marking =
  | DynamicMarking
  | Omit<ChordSymbolDirection, 'offset'>
  | Omit<TextDirection, 'offset'>
  | Omit<TempoDirection, 'offset'>
  | Omit<RehearsalDirection, 'offset'>
  | { readonly kind: 'navigation'; readonly mark: NavigationMark }
  | { readonly kind: 'repeatStart' }
  | { readonly kind: 'line'; readonly end: SpannerEnd };

export interface DirectionItem extends ItemBase {
  readonly kind: 'direction';
  readonly staffIndex: number;
  readonly offset: number;
  readonly markings: readonly Marking[];
}

/** A value for one staff, or for every staff when `staffIndex` is absent. */
export interface StaffValue<Value> {
  readonly staffIndex: number | undefined;
  readonly value: Value;
}

export interface AttributesItem extends ItemBase {
  readonly kind: 'attributes';
  readonly divisions: number | undefined;
  readonly staffCount: number | undefined;
  readonly timeSignature: TimeSignature | undefined;
  readonly keys: readonly StaffValue<KeySignature>[];
  readonly clefs: readonly { readonly staffIndex: number; readonly value: Clef | 'tab' }[];
  /** In the model's direction, from concert to written pitch. */
  readonly transpositions: readonly StaffValue<Interval>[];
  readonly tuning: readonly number[] | undefined;
  readonly capo: number | undefined;
}

export interface BarlineItem extends ItemBase {
  readonly kind: 'barline';
  readonly isLeft: boolean;
  readonly style: BarlineStyle | undefined;
  readonly hasRepeatStart: boolean;
  readonly repeatCount: number | undefined;
  readonly endingPasses: readonly number[] | undefined;
  readonly hasEndingStop: boolean;
  readonly signs: readonly NavigationMark[];
}

interface LayoutItem extends ItemBase {
  readonly kind: 'layout';
  readonly startsSystem: boolean;
}

export type MeasureItem = NoteItem | MoveItem | DirectionItem | AttributesItem | BarlineItem | LayoutItem;
