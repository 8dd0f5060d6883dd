import type {
  Articulation,
  NavigationMark,
  Ornament,
  SpannerKind,
  StaffDirection,
  SystemDirection,
} from '@/src/score/types';

/** Identifies one mark among those at an `EventAddress`. */
export type Mark =
  | { readonly kind: 'articulation'; readonly articulation: Articulation }
  | { readonly kind: 'ornament'; readonly ornament: Ornament }
  | { readonly kind: 'lyric'; readonly verse: number }
  /** `graceIndex` counts the event's `graceNotes`, then its `trailingGraceNotes`. */
  | { readonly kind: 'graceNote'; readonly graceIndex: number }
  | { readonly kind: 'spanner'; readonly spannerKind: SpannerKind; readonly id: string }
  | { readonly kind: 'staffDirection'; readonly direction: StaffDirection }
  | { readonly kind: 'systemDirection'; readonly direction: SystemDirection }
  | { readonly kind: 'navigation'; readonly navigationMark: NavigationMark }
  | { readonly kind: SingleMarkKind };

/** The kinds of which an address has at most one mark. */
export type SingleMarkKind =
  | 'fermata'
  | 'tremolo'
  | 'arpeggio'
  | 'hidden'
  | 'cue'
  | 'tie'
  | 'fingering'
  | 'courtesyAccidental'
  | 'notehead'
  | 'openTie'
  | 'crossStaff'
  | 'tuplet'
  | 'clefChange'
  | 'keyOverride'
  | 'transpositionChange'
  | 'repeatStart'
  | 'repeatEnd'
  | 'volta'
  | 'barline'
  | 'systemBreak';
