import { addFractions, areFractionsEqual, compareFractions } from '@/src/score/fraction';
import type { Articulation, Chord, Fraction, Lyric, Tuplet } from '@/src/score/types';
import { ARTICULATION_NAMES, ELISION, getSyllabic, ORNAMENT_NAMES } from '../vocabulary';
import { createGroup, createNode, type XmlChild, type XmlNode } from './xmlNode';

/** MusicXML lists these under `<technical>`. */
const TECHNIQUES: readonly Articulation[] = ['upBow', 'downBow', 'harmonic', 'open', 'stopped'];

function containsTuplet(outer: Tuplet, inner: Tuplet): boolean {
  return compareFractions(inner.offset, addFractions(outer.offset, outer.length)) < 0;
}

function createTupletStart({ actual, normal, isHidden }: Tuplet, number: number): XmlNode {
  const children = [
    createNode('tuplet-actual', [createNode('tuplet-number', actual)]),
    createNode('tuplet-normal', [createNode('tuplet-number', normal)]),
  ];
  return createNode('tuplet', children, {
    type: 'start',
    number,
    bracket: isHidden && 'no',
    'show-number': isHidden && 'none',
  });
}

/** Returns the ends of the `tuplets` that start or stop with the event from `offset` to `end`. */
export function createTupletEnds(tuplets: readonly Tuplet[], offset: Fraction, end: Fraction): XmlNode[] {
  const starts: XmlNode[] = [];
  const stops: XmlNode[] = [];
  tuplets.forEach((tuplet, index) => {
    const isStart = areFractionsEqual(tuplet.offset, offset);
    const isStop = areFractionsEqual(addFractions(tuplet.offset, tuplet.length), end);
    if (!isStart && !isStop) return;
    const number = tuplets.slice(0, index).filter((outer) => containsTuplet(outer, tuplet)).length + 1;
    if (isStart) starts.push(createTupletStart(tuplet, number));
    if (isStop) stops.unshift(createNode('tuplet', [], { type: 'stop', number }));
  });
  return [...starts, ...stops];
}

function createArticulations({ articulations = [] }: Chord, isTechnique: boolean): XmlNode[] {
  return articulations
    .filter((articulation) => TECHNIQUES.includes(articulation) === isTechnique)
    .map((articulation) => createNode(ARTICULATION_NAMES[articulation]));
}

export function createTechniques(chord: Chord): XmlNode[] {
  return createArticulations(chord, true);
}

/** Returns the marks that the first note of `chord` carries, other than its techniques. */
export function createChordMarks(chord: Chord): XmlChild[] {
  const { ornaments = [], tremolo, hasFermata } = chord;
  return [
    createGroup('articulations', createArticulations(chord, false)),
    createGroup('ornaments', [
      ...ornaments.map((ornament) => createNode(ORNAMENT_NAMES[ornament])),
      tremolo && createNode('tremolo', tremolo.strokeCount, { type: tremolo.kind }),
    ]),
    hasFermata && createNode('fermata'),
  ];
}

export function createLyric({ verse, text, syllabic, hasExtender }: Lyric): XmlNode {
  const syllables = text.split(ELISION);
  const continuesWord = syllabic === 'middle' || syllabic === 'end';
  const isWordOpen = syllabic === 'begin' || syllabic === 'middle';
  const children = syllables.flatMap((syllable, index) => [
    index > 0 && createNode('elision', ELISION),
    createNode(
      'syllabic',
      getSyllabic(continuesWord && index === 0, isWordOpen && index === syllables.length - 1),
    ),
    createNode('text', syllable),
  ]);
  return createNode('lyric', [...children, hasExtender && createNode('extend')], { number: verse });
}
