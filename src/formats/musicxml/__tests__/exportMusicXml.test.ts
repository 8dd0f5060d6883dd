import { strFromU8 } from 'fflate';
import { buildScore, type BuildOptions, type PartText } from '@/src/score/buildScore';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { exportMusicXml } from '../export/exportMusicXml';
import { createChordSymbolNodes } from '../export/writeHarmony';
import { createNode, formatNodes } from '../export/xmlNode';
import { findChild, findChildren, getChildText, parseXml, type XmlElement } from '../import/xmlElement';

function exportScore(score: Score, partId: string | null = null): XmlElement {
  return parseXml(strFromU8(completeTask(exportMusicXml(score, partId))));
}

function exportPart(part: PartText, options?: BuildOptions): XmlElement {
  return exportScore(buildScore([part], options));
}

function findDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) => (child.name === name ? [child] : findDescendants(child, name)));
}

function getTexts(root: XmlElement, name: string): string[] {
  return findDescendants(root, name).map(({ text }) => text);
}

it('writes only the requested part', () => {
  const score = buildScore([
    { instrument: 'flute', staves: ['C5/1'] },
    { instrument: 'oboe', staves: ['E4/1'] },
  ]);

  expect(getTexts(exportScore(score, score.parts[1].id), 'step')).toEqual(['E']);
});

it('keeps the tempo in a part that is not the first', () => {
  const score = buildScore(
    [
      { instrument: 'flute', staves: [] },
      { instrument: 'oboe', staves: [] },
    ],
    { tempoBpm: 84 },
  );

  expect(getTexts(exportScore(score, score.parts[1].id), 'per-minute')).toEqual(['84']);
});

it('writes a pitch, key and transposition that agree for a clarinet in A', () => {
  const root = exportPart({ instrument: 'clarinetA', staves: ['C5/1'] });

  expect(['step', 'alter', 'fifths', 'chromatic'].flatMap((name) => getTexts(root, name))).toEqual([
    'E',
    '-1',
    '-3',
    '-3',
  ]);
});

it('writes the octave of a guitar only in its clef', () => {
  const root = exportPart({ instrument: 'guitar', staves: ['C3/1'] });

  expect(['octave', 'clef-octave-change', 'octave-change'].map((name) => getTexts(root, name))).toEqual([
    ['3'],
    ['-1'],
    [],
  ]);
});

it('writes strings and frets on a linked TAB staff', () => {
  const root = exportPart({ instrument: 'guitar', hasLinkedTab: true, staves: ['C3/1'] });

  expect(['staff', 'string', 'fret'].map((name) => getTexts(findDescendants(root, 'note')[1], name))).toEqual(
    [['2'], ['5'], ['3']],
  );
});

it('respells a note below the lowest octave of the schema', () => {
  const root = exportPart({ instrument: 'tuba', staves: ['B#-1/1'] });

  expect(['step', 'alter', 'octave'].flatMap((name) => getTexts(root, name))).toEqual(['C', '0']);
});

it('writes beams and hooks', () => {
  const root = exportPart({ instrument: 'flute', staves: ['C5/8. D5/16 E5/2.'] });

  expect(getTexts(root, 'beam')).toEqual(['begin', 'end', 'backward hook']);
});

it('writes the accidentals that the measure needs', () => {
  const root = exportPart({ instrument: 'flute', staves: ['F#5/4 F#5 F5 G5'] });

  expect(getTexts(root, 'accidental')).toEqual(['sharp', 'natural']);
});

it('writes both ends of a tie across a barline', () => {
  const root = exportPart({ instrument: 'flute', staves: ['C5~/1 | C5/1'] });

  expect(findDescendants(root, 'tie').map(({ attributes }) => attributes.type)).toEqual(['start', 'stop']);
});

it('writes the 1-based MIDI program', () => {
  expect(getTexts(exportPart({ instrument: 'flute', staves: [] }), 'midi-program')).toEqual(['74']);
});

it('writes a 1-based MIDI key for each drum', () => {
  expect(getTexts(exportPart({ instrument: 'drums', staves: ['kick/2 snare'] }), 'midi-unpitched')).toEqual([
    '37',
    '39',
  ]);
});

it('writes markup in a title as text, without the characters that XML forbids', () => {
  const root = exportPart({ instrument: 'flute', staves: [] }, { title: '</work> & \u0001"🎵"' });

  expect(getChildText(findChild(root, 'work'), 'work-title')).toBe('</work> & "🎵"');
});

it.each([
  ['m7b5', 'half-diminished', []],
  ['Δ', 'major-seventh', []],
  ['min7', 'minor-seventh', []],
  ['7#9', 'dominant', ['9']],
  ['7sus4', 'suspended-fourth', ['7']],
])('writes the chord suffix %s as the kind %s', (suffix, expectedKind, expectedDegrees) => {
  const nodes = createChordSymbolNodes({ root: { step: 'C', alter: 0 }, suffix });

  const harmony = parseXml(formatNodes([createNode('harmony', nodes)]));

  const degrees = findChildren(harmony, 'degree').map((degree) => getChildText(degree, 'degree-value'));
  expect([getChildText(harmony, 'kind'), degrees]).toEqual([expectedKind, expectedDegrees]);
});
