import { CLEFS } from '@/src/score/clef';
import { C_MAJOR } from '@/src/score/key';
import { MAX_FRET, MAX_KEY_FIFTHS, MAX_TIME_NUMERATOR, TIME_DENOMINATORS } from '@/src/score/limits';
import { areTimeSignaturesEqual } from '@/src/score/meter';
import { getMidiKey, SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from '@/src/score/pitch';
import { addOctaves, getIntervalFifths, invertInterval } from '@/src/score/transposition';
import type { Clef, Interval, KeySignature, TimeSignature } from '@/src/score/types';
import { MAX_INTERVAL_SEMITONES, MAX_STRING_COUNT } from '../../limits';
import { createDamageError } from '../../unreadableFileError';
import type { AttributesItem, StaffValue } from './items';
import type { Loss } from './losses';
import { parseStaffIndex, parseStep } from './readValues';
import {
  findChild,
  findChildNumber,
  findChildren,
  getChildText,
  parseInteger,
  type XmlElement,
} from './xmlElement';

const MAX_SOURCE_FIFTHS = 19;
/** An interval further round the circle of fifths than this has a wrong `<diatonic>`. */
const MAX_INTERVAL_FIFTHS = 14;
const STANDARD_CLEFS = new Map<string, Clef>([
  ['G', CLEFS.treble],
  ['F', CLEFS.bass],
  ['C', CLEFS.alto],
]);

/** Returns `fifths`, or the enharmonic key when it has more than seven accidentals. */
export function wrapFifths(fifths: number): number {
  return Math.abs(fifths) > MAX_KEY_FIFTHS
    ? wrapFifths(fifths - Math.sign(fifths) * SEMITONES_PER_OCTAVE)
    : fifths;
}

function readKey(key: XmlElement, losses: Loss[]): KeySignature {
  const fifths = parseInteger(getChildText(key, 'fifths'), -MAX_SOURCE_FIFTHS, MAX_SOURCE_FIFTHS);
  if (fifths === undefined) {
    if (key.children.length > 0) losses.push('customKey');
    return C_MAJOR;
  }
  if (wrapFifths(fifths) !== fifths) losses.push('respelledKey');
  const mode = getChildText(key, 'mode');
  return { fifths: wrapFifths(fifths), mode: mode === 'minor' || mode === 'aeolian' ? 'minor' : 'major' };
}

function readTime(time: XmlElement, losses: Loss[]): TimeSignature | undefined {
  const denominators = findChildren(time, 'beat-type').map((beatType) => Number(beatType.text));
  const denominator = Math.max(...denominators);
  const terms = findChildren(time, 'beats').flatMap((beats, index) =>
    beats.text.split('+').map((term) => (Number(term) * denominator) / denominators[index]),
  );
  const numerator = terms.reduce((sum, term) => sum + term, 0);
  if (!parseInteger(String(numerator), 1, MAX_TIME_NUMERATOR) || !TIME_DENOMINATORS.includes(denominator)) {
    losses.push(findChild(time, 'senza-misura') ? 'freeTime' : 'timeSignature');
    return undefined;
  }
  if (terms.length > 1) losses.push('compositeTime');
  const { symbol } = time.attributes;
  return { numerator, denominator, ...((symbol === 'common' || symbol === 'cut') && { symbol }) };
}

function readClef(clef: XmlElement, losses: Loss[]): Clef | 'tab' {
  const sign = getChildText(clef, 'sign');
  if (sign === 'TAB') return 'tab';
  if (sign === 'percussion') return CLEFS.percussion;
  const standardClef = STANDARD_CLEFS.get(sign);
  if (!standardClef) {
    losses.push('clef');
    return CLEFS.treble;
  }
  return {
    sign: standardClef.sign,
    line: parseInteger(getChildText(clef, 'line'), 1, 5) ?? standardClef.line,
    octaveChange: parseInteger(getChildText(clef, 'clef-octave-change'), -2, 2) ?? 0,
  };
}

function readTransposition(transpose: XmlElement, losses: Loss[]): Interval {
  if (findChild(transpose, 'double')) losses.push('doubling');
  const chromatic = Math.round(findChildNumber(transpose, 'chromatic') ?? 0);
  const stated = { diatonic: Math.round(findChildNumber(transpose, 'diatonic') ?? NaN), chromatic };
  const isStatedValid = Math.abs(getIntervalFifths(stated)) <= MAX_INTERVAL_FIFTHS;
  const diatonic = isStatedValid
    ? stated.diatonic
    : Math.round((chromatic * STEPS_PER_OCTAVE) / SEMITONES_PER_OCTAVE);
  const interval = addOctaves(
    { diatonic, chromatic },
    Math.round(findChildNumber(transpose, 'octave-change') ?? 0),
  );
  if (Math.abs(interval.chromatic) > MAX_INTERVAL_SEMITONES) {
    throw createDamageError(`a transposition of ${interval.chromatic} semitones is out of range`);
  }
  return invertInterval(interval);
}

/** Returns the MIDI key of each string, highest first. Line 1 is the bottom line of the TAB. */
function readTuning(staffDetails: XmlElement): number[] | undefined {
  const strings = findChildren(staffDetails, 'staff-tuning').flatMap((string) => {
    const step = parseStep(getChildText(string, 'tuning-step'));
    const octave = parseInteger(getChildText(string, 'tuning-octave'), 0, 7);
    const alter = parseInteger(getChildText(string, 'tuning-alter'), -2, 2) ?? 0;
    const line = Number(string.attributes.line);
    return step && octave !== undefined ? [{ line, key: getMidiKey({ step, alter, octave }) }] : [];
  });
  if (strings.length === 0 || strings.length > MAX_STRING_COUNT) return undefined;
  return strings.sort((left, right) => right.line - left.line).map((string) => string.key);
}

function isSlashStart(style: XmlElement): boolean {
  return style.name !== 'multiple-rest' && style.attributes.type === 'start';
}

export function readAttributes(element: XmlElement): AttributesItem {
  const losses: Loss[] = [];
  const readStaffValues = <Value>(name: string, read: (child: XmlElement, losses: Loss[]) => Value) =>
    findChildren(element, name).map((child): StaffValue<Value> => ({
      staffIndex: parseStaffIndex(child.attributes.number),
      value: read(child, losses),
    }));
  for (const style of findChildren(element, 'measure-style')) {
    if (style.children.some(isSlashStart)) losses.push('slashNotation');
  }
  if (findChild(element, 'directive')) losses.push('marking');
  const divisions = findChildNumber(element, 'divisions');
  const lastStaffIndex = parseStaffIndex(getChildText(element, 'staves'));
  const staffDetails = findChildren(element, 'staff-details');
  const times = readStaffValues('time', readTime).flatMap(({ value }) => value ?? []);
  if (times.some((time) => !areTimeSignaturesEqual(time, times[0]))) losses.push('localTimeSignature');
  return {
    kind: 'attributes',
    losses,
    divisions: divisions !== undefined && divisions > 0 ? divisions : undefined,
    staffCount: lastStaffIndex === undefined ? undefined : lastStaffIndex + 1,
    timeSignature: times.at(0),
    keys: readStaffValues('key', readKey),
    clefs: readStaffValues('clef', readClef).map(({ staffIndex = 0, value }) => ({ staffIndex, value })),
    transpositions: readStaffValues('transpose', readTransposition),
    tuning: staffDetails.map(readTuning).find(Boolean),
    capo: staffDetails
      .map((details) => parseInteger(getChildText(details, 'capo'), 1, MAX_FRET))
      .find(Boolean),
  };
}
