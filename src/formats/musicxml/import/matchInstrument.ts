import { INSTRUMENT_IDS } from '@/src/score/enums';
import { INSTRUMENTS } from '@/src/score/instruments';
import type { InstrumentId, Interval } from '@/src/score/types';
import { INSTRUMENT_SOUNDS, invertNames } from '../vocabulary';
import type { PartHeader } from './readHeader';

export interface InstrumentMatch {
  readonly instrument: InstrumentId;
  /** The part is for an instrument that the app has no sound of. */
  readonly isSubstitute: boolean;
}

interface PartTraits {
  readonly hasLyrics: boolean;
  readonly hasTab: boolean;
  readonly staffCount: number;
  readonly transposition: Interval;
}

type NameRule = readonly [pattern: RegExp, instrument: InstrumentId];

const INSTRUMENTS_BY_SOUND = invertNames(INSTRUMENT_SOUNDS);

// The patterns match lower-case sound ids and names in English, Italian, German, French and Spanish.
// Substitutes are tried first, because their names contain those of other instruments.
const SUBSTITUTE_RULES: readonly NameRule[] = [
  [/english.horn|cor anglais|corno ingl|englisch|shawm|bagpipe|crumhorn/, 'oboe'],
  [/(bari(tone|ton)?\.?|bass).sax|sax\w*.(bari|bass)/, 'bassoon'],
  [/sax|basset|harmonica|melodica/, 'clarinetBb'],
  [/piccolo$|^piccolo\b(?!.tr)|ottavino|recorder|blockfl|whistle|fife|ocarina|pan.?(flute|pipe)/, 'flute'],
  [/cornet|fl[uü]gelhorn|bugle/, 'trumpetBb'],
  [/euphonium|baritone.horn|sousaphone|ophicl|serpent/, 'tuba'],
  [/sackbut/, 'trombone'],
  [/mellophone|(alto|tenor).horn/, 'hornF'],
  [/bass.guitar|(electric|acoustic|fretless).bass\b|pluck\.bass|e-bass/, 'guitar'],
  [/ukulele|banjo|mandolin|\blute|theorbo|bouzouki|sitar|shamisen/, 'guitar'],
  [/timpan|timbales$|pauke/, 'doubleBass'],
  [/glockenspiel|xylo|marimba|vibraphon|celest|bells|chimes|koto|dulcimer|zither|lyre|pitched-perc/, 'harp'],
  [/accord[eé]?i?on|akkordeon|harmonium|bandone|concertina/, 'organ'],
  [/gamba|\bviol\b/, 'cello'],
  [/clavichord|clavinet/, 'harpsichord'],
];

const EXACT_RULES: readonly NameRule[] = [
  [/^voice\./, 'voice'],
  [/harpsichord|cembalo|clavecin|virginal/, 'harpsichord'],
  [/piano|klavier|\bpno\b/, 'piano'],
  [/organ|orgel|orgue/, 'organ'],
  [/\b(harp|harfe|harpe|arpa)\b/, 'harp'],
  [/guitar|gitarre|chitarra|\bgtr\b/, 'guitar'],
  [/fl[uû]te|flaut|flöte/, 'flute'],
  [/\bobo[ei]|hautbois|hoboe/, 'oboe'],
  [/[ck]larinet/, 'clarinetBb'],
  [/bassoon|basson|fagot/, 'bassoon'],
  [/trombon|posaune/, 'trombone'],
  [/trumpet|trompet|\btromb[ae]\b|clarino/, 'trumpetBb'],
  [/horn|hörner|\bcorn[oi]\b|\bcors?\b|\btrompa/, 'hornF'],
  [/tuba/, 'tuba'],
  [/cell[oi]|violoncel/, 'cello'],
  [/contr[ae].?bass|kontrabass|(double|string|upright).bass|contrabajo|violone/, 'doubleBass'],
  [/\bviol[ae]|bratsche/, 'viola'],
  [/viol[ií]n|violon|geige|fiddle/, 'violin'],
  [
    /voice|vocal|voix|\bvoce|\bvoz|singstimme|gesang|\bcant(o|us)|\bchant|choir|\bcho(r|eur)|\bcoro\b/,
    'voice',
  ],
];

/** These also name the viola and the double bass, so they count only when nothing else tells. */
const VOICE_RANGE_PATTERN = /\b(sopran|mezzo|contralt|alt(o|us)?\b|t[eé]nor|bar[iy]ton|bass(o|e|us)?\b)/;

/** The nearest sound for each range of General MIDI programs, by the first program of the range. */
const PROGRAM_RANGES: readonly (readonly [firstProgram: number, instrument: InstrumentId])[] = [
  [0, 'piano'],
  [6, 'harpsichord'],
  [8, 'harp'],
  [16, 'organ'],
  [24, 'guitar'],
  [40, 'violin'],
  [47, 'doubleBass'],
  [48, 'violin'],
  [52, 'voice'],
  [55, 'trumpetBb'],
  [64, 'clarinetBb'],
  [67, 'bassoon'],
  [68, 'oboe'],
  [72, 'flute'],
  [80, 'organ'],
  [104, 'guitar'],
  [109, 'oboe'],
  [112, 'piano'],
];

function matchName(name: string): InstrumentMatch | undefined {
  const text = name.toLowerCase();
  const substitute = SUBSTITUTE_RULES.find(([pattern]) => pattern.test(text));
  const rule = substitute ?? EXACT_RULES.find(([pattern]) => pattern.test(text));
  return rule && { instrument: rule[1], isSubstitute: rule === substitute };
}

function matchProgram(program: number): InstrumentMatch {
  const exact = INSTRUMENT_IDS.find((id) => INSTRUMENTS[id].midiProgram === program);
  if (exact) return { instrument: exact, isSubstitute: false };
  const [, instrument] =
    PROGRAM_RANGES.filter(([firstProgram]) => firstProgram <= program).pop() ?? PROGRAM_RANGES[0];
  return { instrument, isSubstitute: instrument !== 'voice' };
}

function matchByTraits({ name, instruments }: PartHeader, traits: PartTraits): InstrumentMatch {
  if (traits.hasTab) return { instrument: 'guitar', isSubstitute: false };
  const isVoiceRange = VOICE_RANGE_PATTERN.test(name.toLowerCase());
  if (traits.hasLyrics && (isVoiceRange || traits.staffCount === 1))
    return { instrument: 'voice', isSubstitute: false };
  // Program 0, the piano, is also what programs write when they know nothing.
  const program = instruments[0]?.midiProgram;
  if (program) return matchProgram(program);
  if (isVoiceRange) return { instrument: 'voice', isSubstitute: false };
  return { instrument: 'piano', isSubstitute: name !== '' && traits.staffCount === 1 };
}

/** Returns the nearest of the app's pitched instruments. */
export function matchInstrument(header: PartHeader, traits: PartTraits): InstrumentMatch {
  const { sound = '', name = '' } = header.instruments.at(0) ?? {};
  const exact = INSTRUMENTS_BY_SOUND.get(sound);
  const named = matchName(header.name);
  const isNamedVoice = named
    ? named.instrument === 'voice'
    : VOICE_RANGE_PATTERN.test(header.name.toLowerCase());
  // A sung part is often set to play with a clearer sound, such as an oboe or a piano.
  if (traits.hasLyrics && isNamedVoice) return { instrument: 'voice', isSubstitute: false };
  if (exact && exact !== 'drums') return { instrument: exact, isSubstitute: false };
  const match = matchName(sound) ?? named ?? matchName(name) ?? matchByTraits(header, traits);
  const isInA = traits.transposition.chromatic === INSTRUMENTS.clarinetA.transposition.chromatic;
  return match.instrument === 'clarinetBb' && isInA ? { ...match, instrument: 'clarinetA' } : match;
}
