import type { ChordSymbol, PitchClass } from '@/src/score/types';
import { CHORD_KIND_SUFFIXES } from '../vocabulary';
import { createNode, type XmlChild, type XmlNode } from './xmlNode';

/** Other spellings of the suffixes in `CHORD_KIND_SUFFIXES`, applied in order. */
const SYNONYMS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/[Δ△^](?!\d)/, 'maj7'],
  [/[Δ△^]|Maj|ma(?!j|dd)|M/, 'maj'],
  [/^(min?|-)/, 'm'],
  [/^[°o](?!mit)/, 'dim'],
  [/^ø7?/, 'm7b5'],
  [/^\+/, 'aug'],
  [/^m\/?maj7/, 'm(maj7)'],
  [/^(9|11|13)sus([24]?)/, 'sus$2add7add$1'],
  [/^(\d+)sus([24]?)/, 'sus$2add$1'],
  [/sus(?![24])/, 'sus4'],
];
const DEGREE_PATTERN = /(add|no|omit)?([b#+-]?)(1[13]|[2-79])/g;
const KINDS_LONGEST_FIRST = [...CHORD_KIND_SUFFIXES].sort((left, right) => right[1].length - left[1].length);
const FIFTH = 5;

function createPitchClass(name: 'root' | 'bass', { step, alter }: PitchClass): XmlNode {
  return createNode(name, [
    createNode(`${name}-step`, step),
    alter !== 0 && createNode(`${name}-alter`, alter),
  ]);
}

/** The degrees are hidden, because the text of the kind already shows the whole suffix. */
function createDegree([, word, sign, value]: RegExpMatchArray): XmlNode {
  const alter = sign === '' ? 0 : sign === 'b' || sign === '-' ? -1 : 1;
  const addition = alter !== 0 && Number(value) === FIFTH ? 'alter' : 'add';
  const children = [
    createNode('degree-value', value),
    createNode('degree-alter', alter),
    createNode('degree-type', word === 'no' || word === 'omit' ? 'subtract' : addition),
  ];
  return createNode('degree', children, { 'print-object': 'no' });
}

/** Returns the children of `<harmony>` that name `symbol`. */
export function createChordSymbolNodes({ root, suffix, bass }: ChordSymbol): XmlChild[] {
  // The schema requires a root even for "N.C.".
  if (!root)
    return [
      createNode('root', [createNode('root-step', 'C', { text: '' })]),
      createNode('kind', 'none', { text: suffix }),
    ];
  const standardSuffix = SYNONYMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    suffix,
  );
  const [kind, kindSuffix] = KINDS_LONGEST_FIRST.find(([, prefix]) => standardSuffix.startsWith(prefix)) ?? [
    'major',
    '',
  ];
  const degrees = Array.from(standardSuffix.slice(kindSuffix.length).matchAll(DEGREE_PATTERN), createDegree);
  return [
    createPitchClass('root', root),
    createNode('kind', kind, { text: suffix }),
    bass && createPitchClass('bass', bass),
    ...degrees,
  ];
}
