import { formatPitchClass } from './pitch';
import { transposePitchClass } from './transposition';
import type { ChordSymbol, Interval, PitchClass, Step } from './types';

export const NO_CHORD: ChordSymbol = { suffix: 'N.C.' };

const NO_CHORD_PATTERN = /^n\.?c\.?$/i;
const CHORD_PATTERN = /^([A-Ga-g])(##?|bb?)?(.*?)(?:\/([A-Ga-g])(##?|bb?)?)?$/;
const SUFFIX_PATTERN = /^(?:maj|min|dim|aug|sus|add|alt|omit|no|ma|mi|[m\d#b+\-°oøΔ△^(),/])*$/i;

function createPitchClass(letter: string, accidental = ''): PitchClass {
  const alter = accidental.startsWith('b') ? -accidental.length : accidental.length;
  return { step: letter.toUpperCase() as Step, alter };
}

/** Parses text such as "Bbm7/F", "C#dim" or "N.C.". Returns `undefined` for any other text. */
export function parseChordSymbol(text: string): ChordSymbol | undefined {
  const asciiText = text.replace(/\s/g, '').replace(/♭/g, 'b').replace(/♯/g, '#');
  if (NO_CHORD_PATTERN.test(asciiText)) return NO_CHORD;
  const match = CHORD_PATTERN.exec(asciiText);
  if (!match || !SUFFIX_PATTERN.test(match[3])) return undefined;
  const [, rootLetter, rootAccidental, suffix, bassLetter, bassAccidental] = match;
  return {
    root: createPitchClass(rootLetter, rootAccidental),
    suffix,
    ...(bassLetter && { bass: createPitchClass(bassLetter, bassAccidental) }),
  };
}

/** Returns `symbol` as it is typed. */
export function formatChordSymbol({ root, suffix, bass }: ChordSymbol): string {
  return `${root ? formatPitchClass(root) : ''}${suffix}${bass ? `/${formatPitchClass(bass)}` : ''}`;
}

export function transposeChordSymbol(symbol: ChordSymbol, interval: Interval): ChordSymbol {
  return {
    ...symbol,
    ...(symbol.root && { root: transposePitchClass(symbol.root, interval) }),
    ...(symbol.bass && { bass: transposePitchClass(symbol.bass, interval) }),
  };
}
