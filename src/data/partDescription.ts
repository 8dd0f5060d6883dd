import { areClefsEqual, CLEFS } from '@/src/score/clef';
import { createEmptyMeasurePart, createPart, type PartOptions } from '@/src/score/createScore';
import { GUITAR_TUNINGS } from '@/src/score/fretboard';
import { SEMITONES_PER_OCTAVE } from '@/src/score/pitch';
import type { Clef, Fretboard, MeasurePart, Part } from '@/src/score/types';

const CLEF_NAMES: Record<keyof typeof CLEFS, string> = {
  treble: 'Treble clef',
  trebleOctaveDown: 'Treble clef, an octave lower',
  bass: 'Bass clef',
  alto: 'Alto clef',
  tenor: 'Tenor clef',
  percussion: 'Percussion clef',
};

const SHARP_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
const FLAT_NAMES = ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B'];

/** Indexed by semitones. */
const INTERVAL_NAMES = [
  'a unison',
  'a semitone',
  'a major second',
  'a minor third',
  'a major third',
  'a fourth',
  'a tritone',
  'a fifth',
  'a minor sixth',
  'a major sixth',
  'a minor seventh',
  'a major seventh',
  'an octave',
];

function describeClef(clef: Clef): string {
  const clefIds = Object.keys(CLEFS) as (keyof typeof CLEFS)[];
  const clefId = clefIds.find((id) => areClefsEqual(CLEFS[id], clef));
  return clefId ? CLEF_NAMES[clefId] : `${clef.sign} clef`;
}

function describeTransposition(semitones: number): string {
  const distance = Math.abs(semitones);
  const interval = distance <= SEMITONES_PER_OCTAVE ? INTERVAL_NAMES[distance] : `${distance} semitones`;
  return `Sounds ${interval} ${semitones > 0 ? 'lower' : 'higher'}`;
}

export function getTuningName({ tuning }: Fretboard): string {
  return (
    Object.values(GUITAR_TUNINGS).find((preset) => preset.tuning.join() === tuning.join())?.name ?? 'Custom'
  );
}

/** Returns the one fact about how `part` is written that a musician would ask first. */
export function describePart(part: Part, openingMeasurePart: MeasurePart): string {
  const { fretboard, staffCount, transposition } = part;
  if (fretboard) {
    return `${getTuningName(fretboard)} tuning · ${fretboard.capo ? `capo ${fretboard.capo}` : 'no capo'}`;
  }
  if (transposition.chromatic !== 0) return describeTransposition(transposition.chromatic);
  if (staffCount > 1) return staffCount === 2 ? 'Grand staff' : `${staffCount} staves`;
  return describeClef(openingMeasurePart.staves[0].clef);
}

/** Returns the name and description of the part that `options` would create. */
export function describePartOptions(options: PartOptions): { title: string; detail: string } {
  const part = createPart(options);
  const detail = options.hasLinkedTab ? 'Staff and TAB' : describePart(part, createEmptyMeasurePart(options));
  return { title: part.name, detail };
}

/** Returns the open strings from lowest to highest, such as "D A D G B E". */
export function formatTuning(tuning: readonly number[]): string {
  const pitchClasses = tuning.map((midiKey) => midiKey % SEMITONES_PER_OCTAVE).reverse();
  // A guitar that is tuned down to E♭ is named in flats.
  const names = FLAT_NAMES[pitchClasses[0]].endsWith('♭') ? FLAT_NAMES : SHARP_NAMES;
  return pitchClasses.map((pitchClass) => names[pitchClass]).join(' ');
}
