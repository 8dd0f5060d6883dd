import { NAVIGATION_NAMES } from '@/src/score/navigationMarks';
import type { Articulation, EventAddress, Ornament, Score, SpannerKind } from '@/src/score/types';
import { getChordText } from './commands/chordSymbols';
import { getLyricText } from './commands/lyrics';
import type { Mark, SingleMarkKind } from './markTypes';

export const ARTICULATION_NAMES: Record<Articulation, string> = {
  staccato: 'Staccato',
  staccatissimo: 'Staccatissimo',
  tenuto: 'Tenuto',
  portato: 'Portato',
  accent: 'Accent',
  marcato: 'Marcato',
  upBow: 'Up bow',
  downBow: 'Down bow',
  harmonic: 'Harmonic',
  open: 'Open',
  stopped: 'Stopped',
  breathMark: 'Breath',
  caesura: 'Caesura',
};

export const ORNAMENT_NAMES: Record<Ornament, string> = {
  trill: 'Trill',
  mordent: 'Mordent',
  invertedMordent: 'Short trill',
  turn: 'Turn',
  invertedTurn: 'Inverted turn',
};

export const SPANNER_NAMES: Record<SpannerKind, string> = {
  slur: 'Slur',
  crescendo: 'Crescendo',
  diminuendo: 'Diminuendo',
  pedal: 'Pedal',
  '8va': 'Octave up',
  '8vb': 'Octave down',
  '15ma': 'Two octaves up',
  '15mb': 'Two octaves down',
};

const SINGLE_MARK_NAMES: Record<SingleMarkKind, string> = {
  fermata: 'Fermata',
  tremolo: 'Tremolo',
  arpeggio: 'Arpeggio',
  hidden: 'Hidden',
  cue: 'Cue size',
  tie: 'Tie',
  fingering: 'Fingering',
  courtesyAccidental: 'Courtesy accidental',
  notehead: 'Notehead shape',
  openTie: 'Open tie',
  crossStaff: 'Cross-staff',
  tuplet: 'Tuplet',
  clefChange: 'Clef change',
  keyOverride: 'Staff key',
  transpositionChange: 'Transposition change',
  repeatStart: 'Start repeat',
  repeatEnd: 'End repeat',
  volta: 'Ending',
  barline: 'Barline style',
  systemBreak: 'Line break',
};

/** Returns a name for `mark`, one of the marks at `address`, such as "Staccato" or "Chord Bbm7". */
export function describeMark(
  score: Score,
  address: EventAddress,
  mark: Mark,
  isConcertPitch: boolean,
): string {
  switch (mark.kind) {
    case 'articulation':
      return ARTICULATION_NAMES[mark.articulation];
    case 'ornament':
      return ORNAMENT_NAMES[mark.ornament];
    case 'lyric':
      return `Lyric “${getLyricText(score, address, mark.verse)}”`;
    case 'graceNote':
      return `Grace note ${mark.graceIndex + 1}`;
    case 'spanner':
      return SPANNER_NAMES[mark.spannerKind];
    case 'navigation':
      return NAVIGATION_NAMES[mark.navigationMark];
    case 'staffDirection': {
      const { direction } = mark;
      if (direction.kind === 'dynamic') return `Dynamic ${direction.value}`;
      if (direction.kind === 'text') return `Text “${direction.text}”`;
      return `Chord ${getChordText(score, { ...address, offset: direction.offset }, isConcertPitch)}`;
    }
    case 'systemDirection': {
      const { direction } = mark;
      if (direction.kind === 'rehearsal') return `Rehearsal ${direction.text}`;
      return ['Tempo', direction.text, direction.metronome?.bpm].filter(Boolean).join(' ');
    }
    default:
      return SINGLE_MARK_NAMES[mark.kind];
  }
}
