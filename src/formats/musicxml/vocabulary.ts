// The MusicXML names of the score model's values, shared by import and export.
import type {
  Articulation,
  BarlineStyle,
  InstrumentId,
  Lyric,
  Notehead,
  Ornament,
  SpannerKind,
} from '@/src/score/types';

export const QUARTERS_PER_WHOLE = 4;
export const DEFAULT_REPEAT_COUNT = 2;
/** Joins the syllables that share one note. */
export const ELISION = '‿';

export const ARTICULATION_NAMES: Record<Articulation, string> = {
  staccato: 'staccato',
  staccatissimo: 'staccatissimo',
  tenuto: 'tenuto',
  portato: 'detached-legato',
  accent: 'accent',
  marcato: 'strong-accent',
  upBow: 'up-bow',
  downBow: 'down-bow',
  harmonic: 'harmonic',
  open: 'open-string',
  stopped: 'stopped',
  breathMark: 'breath-mark',
  caesura: 'caesura',
};

export const ORNAMENT_NAMES: Record<Ornament, string> = {
  trill: 'trill-mark',
  mordent: 'mordent',
  invertedMordent: 'inverted-mordent',
  turn: 'turn',
  invertedTurn: 'inverted-turn',
};

export const NOTEHEAD_NAMES: Record<Notehead, string> = {
  x: 'x',
  circleX: 'circle-x',
  diamond: 'diamond',
  triangle: 'triangle',
  slash: 'slash',
};

export const BARLINE_NAMES: Record<BarlineStyle, string> = {
  double: 'light-light',
  final: 'light-heavy',
  dashed: 'dashed',
  none: 'none',
};

/** `type` is the direction in which the notes are written away from their sound. */
export const OCTAVE_SHIFTS = [
  { kind: '8va', type: 'down', size: 8 },
  { kind: '8vb', type: 'up', size: 8 },
  { kind: '15ma', type: 'down', size: 15 },
  { kind: '15mb', type: 'up', size: 15 },
] as const satisfies readonly { kind: SpannerKind; type: string; size: number }[];

export const INSTRUMENT_SOUNDS: Record<InstrumentId, string> = {
  voice: 'voice.vocals',
  piano: 'keyboard.piano',
  organ: 'keyboard.organ',
  harpsichord: 'keyboard.harpsichord',
  harp: 'pluck.harp',
  guitar: 'pluck.guitar',
  drums: 'drum.group.set',
  flute: 'wind.flutes.flute',
  oboe: 'wind.reed.oboe',
  clarinetBb: 'wind.reed.clarinet.bflat',
  clarinetA: 'wind.reed.clarinet.a',
  bassoon: 'wind.reed.bassoon',
  hornF: 'brass.french-horn',
  trumpetBb: 'brass.trumpet.bflat',
  trombone: 'brass.trombone',
  tuba: 'brass.tuba',
  violin: 'strings.violin',
  viola: 'strings.viola',
  cello: 'strings.cello',
  doubleBass: 'strings.contrabass',
};

/** The usual chord symbol suffix of each value of `<kind>`. */
export const CHORD_KIND_SUFFIXES: ReadonlyMap<string, string> = new Map(
  Object.entries({
    major: '',
    minor: 'm',
    augmented: 'aug',
    diminished: 'dim',
    dominant: '7',
    'major-seventh': 'maj7',
    'minor-seventh': 'm7',
    'diminished-seventh': 'dim7',
    'augmented-seventh': 'aug7',
    'half-diminished': 'm7b5',
    'major-minor': 'm(maj7)',
    'major-sixth': '6',
    'minor-sixth': 'm6',
    'dominant-ninth': '9',
    'major-ninth': 'maj9',
    'minor-ninth': 'm9',
    'dominant-11th': '11',
    'major-11th': 'maj11',
    'minor-11th': 'm11',
    'dominant-13th': '13',
    'major-13th': 'maj13',
    'minor-13th': 'm13',
    'suspended-second': 'sus2',
    'suspended-fourth': 'sus4',
    power: '5',
    Neapolitan: 'N6',
    Italian: 'It+6',
    French: 'Fr+6',
    German: 'Ger+6',
    pedal: 'ped',
    Tristan: 'Tristan',
  }),
);

/** Returns the model value of each MusicXML name in `names`. */
export function invertNames<Value extends string>(names: Record<Value, string>): ReadonlyMap<string, Value> {
  return new Map((Object.keys(names) as Value[]).map((value) => [names[value], value]));
}

export function getSyllabic(continuesWord: boolean, isWordOpen: boolean): Lyric['syllabic'] {
  if (continuesWord) return isWordOpen ? 'middle' : 'end';
  return isWordOpen ? 'begin' : 'single';
}
