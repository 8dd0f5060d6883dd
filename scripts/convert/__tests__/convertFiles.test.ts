import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDocument, createNote, importFile } from '@/testing/formats/musicXmlText';
import { convertFiles } from '../convertFiles';
import { SCORE_FORMATS } from '../scoreFormats';

let directory: string;
let lines: string[];

function runConvert(options: string, ...fileNames: string[]): Promise<number> {
  const paths = fileNames.map((name) => join(directory, name));
  const output = {
    log: (line: string) => lines.push(line.replaceAll(join(directory, '/'), '')),
    error: () => {},
  };
  return convertFiles(
    [...options.split(' '), '--output-directory', join(directory, 'out'), ...paths],
    SCORE_FORMATS,
    output,
  );
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'convert-'));
  lines = [];
  const parts = ['Flute', 'Piccolo'].map((name) => ({
    header: `<part-name>${name}</part-name>`,
    measures: [createNote('C5', 4)],
  }));
  writeFileSync(join(directory, 'duet.xml'), createDocument(parts));
  writeFileSync(join(directory, 'empty.xml'), '');
});

afterEach(() => rmSync(directory, { recursive: true }));

it('continues past a failed file', async () => {
  await runConvert('--format stavelet', 'empty.xml', 'duet.xml');

  expect(readdirSync(join(directory, 'out'))).toEqual(['duet.stavelet']);
});

it('prints the report or the error of each file', async () => {
  await runConvert('--format musicxml', 'empty.xml', 'duet.xml');

  expect(lines).toEqual([
    'empty.xml: error: This file could not be read. It is empty.',
    'duet.xml: converted | substituted: Piccolo plays as Flute',
  ]);
});

it('refuses a second input with the same base name', async () => {
  copyFileSync(join(directory, 'duet.xml'), join(directory, 'duet.mxl'));

  await runConvert('--format stavelet', 'duet.xml', 'duet.mxl');

  expect(lines[1]).toBe('duet.mxl: error: its output would overwrite that of duet.xml');
});

it('refuses to overwrite an input', async () => {
  await runConvert('--format musicxml', 'duet.xml');

  await runConvert('--format musicxml', 'out/duet.musicxml');

  expect(lines[1]).toBe('out/duet.musicxml: error: its output would overwrite the input out/duet.musicxml');
});

it('writes the part that --part-number names', async () => {
  await runConvert('--format musicxml --part-number 2', 'duet.xml');

  const { score } = importFile(readFileSync(join(directory, 'out', 'duet.musicxml')));
  expect(score.parts.map(({ name }) => name)).toEqual(['Piccolo']);
});

it.each([
  [0, '--format musicxml', 'duet.xml'],
  [1, '--format musicxml', 'empty.xml'],
  [1, '--format musicxml --part-number 3', 'duet.xml'],
  [2, '--format gif', 'duet.xml'],
])('exits with %i for %s %s', async (expectedCode, options, fileName) => {
  expect(await runConvert(options, fileName)).toBe(expectedCode);
});
