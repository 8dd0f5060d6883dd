import { CLEFS } from './clef';
import { getMidiKey, parsePitch } from './pitch';
import { OCTAVE, UNISON } from './transposition';
import type { Clef, InstrumentId, Interval } from './types';

export type InstrumentFamily =
  'voice' | 'keyboard' | 'plucked' | 'percussion' | 'woodwind' | 'brass' | 'strings';

export interface Instrument {
  readonly name: string;
  readonly shortName: string;
  readonly family: InstrumentFamily;
  /** One for each staff, top first. */
  readonly clefs: readonly Clef[];
  /** Written pitch is concert pitch plus this interval. */
  readonly transposition: Interval;
  /** The sounding range as MIDI keys, both ends included. */
  readonly range: { readonly lowestKey: number; readonly highestKey: number };
  /** 0-based General MIDI program. */
  readonly midiProgram: number;
}

const MAJOR_SECOND: Interval = { diatonic: 1, chromatic: 2 };
const MINOR_THIRD: Interval = { diatonic: 2, chromatic: 3 };
const PERFECT_FIFTH: Interval = { diatonic: 4, chromatic: 7 };
const { treble, trebleOctaveDown, alto, bass, percussion } = CLEFS;

function defineInstrument(
  name: string,
  shortName: string,
  family: InstrumentFamily,
  clefs: readonly Clef[],
  rangeText: string,
  midiProgram: number,
  transposition = UNISON,
): Instrument {
  const [lowestKey, highestKey] = rangeText.split('-').map((text) => getMidiKey(parsePitch(text)));
  return { name, shortName, family, clefs, transposition, range: { lowestKey, highestKey }, midiProgram };
}

export const INSTRUMENTS: Readonly<Record<InstrumentId, Instrument>> = {
  voice: defineInstrument('Voice', 'V.', 'voice', [treble], 'C2-C6', 52),
  piano: defineInstrument('Piano', 'Pno.', 'keyboard', [treble, bass], 'A0-C8', 0),
  organ: defineInstrument('Organ', 'Org.', 'keyboard', [treble, bass], 'C2-C7', 19),
  harpsichord: defineInstrument('Harpsichord', 'Hpd.', 'keyboard', [treble, bass], 'F1-F6', 6),
  harp: defineInstrument('Harp', 'Hp.', 'plucked', [treble, bass], 'B0-G#7', 46),
  guitar: defineInstrument('Guitar', 'Gtr.', 'plucked', [trebleOctaveDown], 'E2-E6', 24, OCTAVE),
  drums: defineInstrument('Drums', 'Dr.', 'percussion', [percussion], 'D#1-D#6', 0),
  flute: defineInstrument('Flute', 'Fl.', 'woodwind', [treble], 'B3-D7', 73),
  oboe: defineInstrument('Oboe', 'Ob.', 'woodwind', [treble], 'Bb3-A6', 68),
  clarinetBb: defineInstrument('Clarinet in B♭', 'Cl.', 'woodwind', [treble], 'D3-Bb6', 71, MAJOR_SECOND),
  clarinetA: defineInstrument('Clarinet in A', 'Cl.', 'woodwind', [treble], 'C#3-A6', 71, MINOR_THIRD),
  bassoon: defineInstrument('Bassoon', 'Bsn.', 'woodwind', [bass], 'Bb1-E5', 70),
  hornF: defineInstrument('Horn in F', 'Hn.', 'brass', [treble], 'B1-F5', 60, PERFECT_FIFTH),
  trumpetBb: defineInstrument('Trumpet in B♭', 'Tpt.', 'brass', [treble], 'E3-D6', 56, MAJOR_SECOND),
  trombone: defineInstrument('Trombone', 'Tbn.', 'brass', [bass], 'Bb1-F5', 57),
  tuba: defineInstrument('Tuba', 'Tba.', 'brass', [bass], 'D1-G4', 58),
  violin: defineInstrument('Violin', 'Vln.', 'strings', [treble], 'G3-G7', 40),
  viola: defineInstrument('Viola', 'Vla.', 'strings', [alto], 'C3-A6', 41),
  cello: defineInstrument('Cello', 'Vc.', 'strings', [bass], 'C2-C6', 42),
  doubleBass: defineInstrument('Double bass', 'Db.', 'strings', [bass], 'C1-G4', 43, OCTAVE),
};
