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
  const alteredValue = (alter === 0 ? '' : alter < 0 ? 'b' : '#') + value;
  if (kindText.includes(alteredValue)) return '';
  return alter === 0 ? `add${value}` : alteredValue;
}

function readChordSymbol(harmony: XmlElement): ChordSymbol | undefined {
  const kind = findChild(harmony, 'kind');
  if (kind?.text === 'none' && !findChild(harmony, 'function')) return NO_CHORD;
  const root = readPitchClass(harmony, 'root');
  if (!root) return undefined;
  const bass = readPitchClass(harmony, 'bass');
  const kindText = (kind?.attributes.text || (CHORD_KIND_SUFFIXES.get(kind?.text ?? '') ?? ''))
    .replaceAll('♭', 'b')
    .replaceAll('♯', '#');
  const degrees = findChildren(harmony, 'degree')
    .map((degree) => formatDegree(degree, kindText))
    .join('');
  // Without parentheses, C with a flat fifth would read as a C-flat power chord.
  const isAmbiguous = kindText === '' && /^[b#]/.test(degrees);
  return { root, suffix: kindText + (isAmbiguous ? `(${degrees})` : degrees), ...(bass && { bass }) };
}

export function readHarmonyMarkings(harmony: XmlElement, losses: Loss[]): Marking[] {
  if (findChild(harmony, 'frame')) losses.push('chordDiagram');
  if (findChildren(harmony, 'root').length > 1) losses.push('marking');
  const symbol = readChordSymbol(harmony);
  if (!symbol) losses.push('analysisSymbol');
  return symbol ? [{ kind: 'chordSymbol', symbol }] : [];
}
