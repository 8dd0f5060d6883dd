import { NO_CHORD } from '@/src/score/chordSymbol';
import { MAX_ALTER } from '@/src/score/limits';
import type { ChordSymbol, PitchClass } from '@/src/score/types';
import { CHORD_KIND_SUFFIXES } from '../vocabulary';
import type { Marking } from './items';
import type { Loss } from './losses';
import { parseStep } from './readValues';
import {
  findChild,
  findChildNumber,
  findChildren,
  getChildText,
  parseInteger,
  type XmlElement,
} from './xmlElement';

const STACKED_THIRDS_PATTERN = /^add7(?:add(9|11|13))*/;

function readPitchClass(harmony: XmlElement, name: 'root' | 'bass'): PitchClass | undefined {
  const element = findChild(harmony, name);
  const step = parseStep(getChildText(element, `${name}-step`));
  return (
    step && { step, alter: parseInteger(getChildText(element, `${name}-alter`), -MAX_ALTER, MAX_ALTER) ?? 0 }
  );
}

/** Returns the text of `degree`, such as "b9", unless `kindText` already shows it. */
function formatDegree(degree: XmlElement, kindText: string): string {
  const value = getChildText(degree, 'degree-value');
  const type = findChild(degree, 'degree-type');
  const alter = findChildNumber(degree, 'degree-alter') ?? 0;
  if (degree.attributes['print-object'] === 'no') return '';
  if (type?.text === 'subtract') return kindText.includes('sus') ? '' : `no${value}`;
  // An added seventh is minor, whether or not the file marks it as flat.
  const isUnaltered = alter === 0 || (alter < 0 && value === '7' && type?.text === 'add');
  const alteredValue = isUnaltered ? value : (alter < 0 ? 'b' : '#') + value;
  if (kindText.includes(alteredValue)) return '';
  return isUnaltered ? `add${value}` : alteredValue;
}

/** With `use-symbols`, the text of a minor or major seventh is only the "7" that follows the symbol. */
function readKindText(kind: XmlElement | undefined): string {
  const { text = '', 'use-symbols': usesSymbols } = kind?.attributes ?? {};
  const isComplete = text !== '' && !(usesSymbols === 'yes' && /^\d/.test(text));
  const kindText = isComplete ? text : (CHORD_KIND_SUFFIXES.get(kind?.text ?? '') ?? text);
  return kindText.replaceAll('♭', 'b').replaceAll('♯', '#');
}

function readSuffix(harmony: XmlElement): string {
  const kindText = readKindText(findChild(harmony, 'kind'));
  const degrees = findChildren(harmony, 'degree')
    .map((degree) => formatDegree(degree, kindText))
    .join('');
  // MusicXML has no kind for "7sus4" or "9sus4", so programs add each third to a suspended triad.
  const extension = kindText.startsWith('sus') && STACKED_THIRDS_PATTERN.exec(degrees);
  if (extension) return (extension[1] ?? '7') + kindText + degrees.slice(extension[0].length);
  // Without parentheses, C with a flat fifth would read as a C-flat power chord.
  return kindText === '' && /^[b#]/.test(degrees) ? `(${degrees})` : kindText + degrees;
}

function readChordSymbol(harmony: XmlElement): ChordSymbol | undefined {
  if (getChildText(harmony, 'kind') === 'none' && !findChild(harmony, 'function')) return NO_CHORD;
  const root = readPitchClass(harmony, 'root');
  const bass = readPitchClass(harmony, 'bass');
  return root && { root, suffix: readSuffix(harmony), ...(bass && { bass }) };
}

export function readHarmonyMarkings(harmony: XmlElement, losses: Loss[]): Marking[] {
  if (findChild(harmony, 'frame')) losses.push('chordDiagram');
  if (findChildren(harmony, 'root').length > 1) losses.push('marking');
  const symbol = readChordSymbol(harmony);
  if (!symbol) losses.push('analysisSymbol');
  return symbol ? [{ kind: 'chordSymbol', symbol }] : [];
}
