import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import { buildScore } from '@/src/score/buildScore';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { arbitraryScore } from '@/testing/arbitraryScore';
import { formatVoices, getFirstPartStaff } from '@/testing/formats/musicXmlText';
import { decodeScoreFile, encodeScoreFile, SCORE_FILE_VERSION } from '../scoreFile';

const SCORE = buildScore([{ instrument: 'flute', staves: ['C5/2 E5~ | E5/1'] }]);

const encodeScore = (score: Score) => completeTask(encodeScoreFile(score));
const decodeScore = (bytes: Uint8Array) => completeTask(decodeScoreFile(bytes));

function editFile(search: string | RegExp, replacement: string): Uint8Array {
  return gzipSync(strToU8(strFromU8(gunzipSync(encodeScore(SCORE))).replace(search, replacement)));
}

it('decodes every score that it encodes', () => {
  fc.assert(
    fc.property(arbitraryScore, (score) => void expect(decodeScore(encodeScore(score))).toEqual(score)),
  );
});

it('keeps ties throughout a long score', () => {
  const score = buildScore([{ instrument: 'flute', staves: [`${'C5~/1 |'.repeat(300)} C5/1`] }]);

  expect(decodeScore(encodeScore(score))).toEqual(score);
});

it('gives equal bytes for equal scores whose fields are in another order', () => {
  const { id, title, composer, parts, measures } = SCORE;

  expect(encodeScore({ measures, parts, composer, title, id })).toEqual(encodeScore(SCORE));
});

it('opens a file of version 1', () => {
  const score = decodeScore(readFileSync(join(__dirname, 'fixtures', 'version-1.stavelet')));

  expect([score.title, ...formatVoices(getFirstPartStaff(score))]).toEqual([
    'Version 1',
    '1: 0/1 C5/2, 1/2 E5~/2',
  ]);
});

it('asks for an update when the version is newer', () => {
  const bytes = editFile(`"version":${SCORE_FILE_VERSION}`, `"version":${SCORE_FILE_VERSION + 1}`);

  expect(() => decodeScore(bytes)).toThrow(/newer version of Stavelet. Update the app/);
});

it.each([
  ['a value outside the schema', '"step":"C"', '"step":"H"'],
  ['a voice longer than its measure', '"base":"whole"', '"base":"breve"'],
  ['a tie that reaches no note', '"step":"E"', '"step":"F"'],
  ['no measures', /\n[^]*/, ''],
])('refuses a file with %s', (_name, search, replacement) => {
  expect(() => decodeScore(editFile(search, replacement))).toThrow(/damaged/);
});
