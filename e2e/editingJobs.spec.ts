/** Five jobs of real musicians, each by touch alone from New Score on. */
import { expect, type Page } from '@playwright/test';

import { formatChordSymbol } from '../src/score/chordSymbol';
import { findInvariantViolations } from '../src/score/invariants';
import type { Score } from '../src/score/types';
import { listVoiceEvents } from '../testing/formatMusic';
import { openApp, tapButton, test } from './support/app';
import {
  applyPaletteMark,
  chooseDuration,
  chooseView,
  chooseVoice,
  enterMusic,
  expectMusic,
  getFret,
  getPad,
  getScoreView,
  readOpenScore,
  selectMeasures,
  tapScore,
} from './support/editor';
import { createScore } from './support/newScore';

test.beforeEach(({ page }) => openApp(page));

test.afterEach(async ({ page }) => {
  expect(findInvariantViolations(await readOpenScore(page))).toEqual([]);
});

async function typeLine(page: Page, fieldName: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: fieldName }).pressSequentially(text);
}

function listSyllables(score: Score, verse: number): string[] {
  return listVoiceEvents(score)
    .flat()
    .flatMap((event) => event.lyrics?.find((lyric) => lyric.verse === verse)?.text ?? []);
}

function listChordSymbols(score: Score): string[][] {
  return score.measures.map(({ parts }) =>
    (parts[score.parts[0].id].staves[0].directions ?? []).flatMap((direction) =>
      direction.kind === 'chordSymbol' ? formatChordSymbol(direction.symbol) : [],
    ),
  );
}

test('a folk song with a pickup, two verses and chord symbols', async ({ page }) => {
  await createScore(page, {
    title: 'Amazing Grace',
    template: 'Lead sheet',
    key: 'G major',
    timeSignature: '3/4',
    pickup: 'Quarter note',
    measureCount: 7,
  });

  await enterMusic(
    page,
    'D4/4 | G4/2 B4/8 G4 | B4/2 A4/4 | G4/2 E4/4 | D4/2 D4/4 | G4/2 B4/8 G4 | B4/2 A4/4 | D5/2.',
  );
  await tapScore(page, { measure: 0 });
  await applyPaletteMark(page, 'Text', 'Lyrics');
  await typeLine(page, 'Lyrics', 'A-maz-ing_ grace, how sweet the sound that saved a_ wretch like me.');
  await page.getByRole('radio', { name: 'Verse 2' }).tap();
  await typeLine(page, 'Lyrics', 'Through man-y_ dan-gers, toils and snares I have al-_read-y come.');
  await tapButton(page, 'Done');
  await tapScore(page, { measure: 1 });
  await applyPaletteMark(page, 'Text', 'Chord symbol');
  for (const symbol of ['G', 'G7/B', 'C', 'G', 'Em', 'A7']) {
    await typeLine(page, 'Chord symbols', symbol);
    await tapButton(page, 'Next measure');
  }
  await typeLine(page, 'Chord symbols', 'D');
  await tapButton(page, 'Done');

  await expectMusic(
    page,
    'D4/4 | G4/2 B4/8 G4/8 | B4/2 A4/4 | G4/2 E4/4 | D4/2 D4/4 | G4/2 B4/8 G4/8 | B4/2 A4/4 | D5/2.',
  );
  const score = await readOpenScore(page);
  expect(listSyllables(score, 1).join(' ')).toBe(
    'A maz ing grace, how sweet the sound that saved a wretch like me.',
  );
  expect(listSyllables(score, 2).join(' ')).toBe(
    'Through man y dan gers, toils and snares I have al read y come.',
  );
  expect(listChordSymbols(score)).toEqual([[], ['G'], ['G7/B'], ['C'], ['G'], ['Em'], ['A7'], ['D']]);
});

test('a four-part chorale phrase with fermatas on two staves', async ({ page }) => {
  const voices = [
    { staff: 1, voiceNumber: 1, music: 'G4/4 G4/4 F#4/4 E4/4 | D4/4 G4/4 A4/4 B4/4' },
    { staff: 1, voiceNumber: 2, music: 'D4/4 D4/4 D4/4 B3/4 | B3/4 B3/4 D4/4 D4/4' },
    { staff: 2, voiceNumber: 1, music: 'B3/4 B3/4 A3/4 G3/4 | F#3/4 G3/4 F#3/4 G3/4' },
    { staff: 2, voiceNumber: 2, music: 'G2/4 G2/4 D3/4 E3/4 | B2/4 E3/4 D3/4 G2/4' },
  ];
  await createScore(page, {
    title: 'Old Hundredth',
    template: 'Chorale on two staves',
    key: 'G major',
    measureCount: 2,
  });

  for (const { staff, voiceNumber, music } of voices) {
    await tapScore(page, { measure: 1, staff });
    await chooseVoice(page, voiceNumber);
    await enterMusic(page, music.replaceAll('/4', ''));
    if (voiceNumber !== staff) continue;
    await applyPaletteMark(page, 'Marks', 'Fermata');
    await tapButton(page, 'Palette');
  }

  for (const { staff, voiceNumber, music } of voices)
    await expectMusic(page, music, { partIndex: staff - 1, voiceNumber });
  const score = await readOpenScore(page);
  expect(listVoiceEvents(score)[1][3].hasFermata).toBe(true);
  expect(listVoiceEvents(score, { partIndex: 1, voiceNumber: 2 })[1][3].hasFermata).toBe(true);
});

test('a drop-D guitar riff with TAB', async ({ page }) => {
  const getStringAndFret = (name: string) =>
    getFret(page, Number(name.split(':')[0]), Number(name.split(':')[1]));
  await createScore(page, {
    title: 'Low road',
    template: 'Guitar with TAB',
    key: 'D minor',
    measureCount: 2,
  });
  await tapButton(page, 'Mixer');
  await tapButton(page, 'Tuning: Standard');
  await page.getByRole('menuitem', { name: 'Drop D' }).tap();
  await tapButton(page, 'Done');

  await enterMusic(
    page,
    '6:0/8 6:0 6:3 6:0 6:5 6:0 6:3 5:3 | 6:0+5:0+4:0/4 6:3+5:3+4:3 6:5+5:5+4:5/2',
    getStringAndFret,
  );

  await expectMusic(page, 'D2/8 D2/8 F2/8 D2/8 G2/8 D2/8 F2/8 C3/8 | D2+A2+D3/4 F2+C3+F3/4 G2+D3+G3/2');
  const lastChord = listVoiceEvents(await readOpenScore(page))[1][2];
  expect(lastChord.notes.map(({ string, fret }) => `${string}:${fret}`)).toEqual(['6:5', '5:5', '4:5']);
});

test('a rock groove with a triplet fill and first and second endings', async ({ page }) => {
  const getDrum = (name: string) => getPad(page, name.replace('_', ' '));
  const halfGroove = 'Kick+Hi-hat/8 Hi-hat/8 Snare+Hi-hat/8 Hi-hat/8';
  await createScore(page, { title: 'Rock groove', instruments: ['Drums'], measureCount: 3 });

  await enterMusic(page, `${halfGroove} ${halfGroove}`, getDrum);
  await selectMeasures(page, 1);
  await tapButton(page, 'Copy');
  await tapScore(page, { measure: 2 });
  await tapButton(page, 'Score menu');
  await page.getByRole('menuitem', { name: 'Paste' }).tap();
  await applyPaletteMark(page, 'Repeats', 'Ending 1');
  await applyPaletteMark(page, 'Repeats', 'End repeat');
  await tapScore(page, { measure: 3 });
  await applyPaletteMark(page, 'Repeats', 'Ending 2');
  await tapButton(page, 'Palette');
  await enterMusic(page, `${halfGroove} High_tom`, getDrum);
  await applyPaletteMark(page, 'Tuplets', 'Triplet');
  await tapButton(page, 'Palette');
  await enterMusic(page, 'Mid_tom Floor_tom Kick+Crash/4', getDrum);

  const groove = `${halfGroove} ${halfGroove}`;
  await expectMusic(
    page,
    `${groove} | ${groove} | ${halfGroove} High tom/8 Mid tom/8 Floor tom/8 Kick+Crash/4`,
  );
  const score = await readOpenScore(page);
  expect(score.measures.map((measure) => [measure.voltaPasses, measure.repeatCount])).toEqual([
    [undefined, undefined],
    [[1], 2],
    [[2], undefined],
  ]);
  expect(listVoiceEvents(score)[2].map((event) => event.duration.tuplet?.actual ?? 1)).toEqual([
    1, 1, 1, 1, 3, 3, 3, 1,
  ]);
});

test('eight measures of wind quintet with a key change and a correct horn part', async ({ page }) => {
  const parts = [
    'A5 A#5 G5 A5 B5 C6 A5 B5',
    'F5 F5 E5 F5 G5 G5 F#5 G5',
    'C5 D5 C5 C5 D5 E5 D5 D5',
    'F4 F4 G4 F4 G4 E4 F#4 G4',
    'F3 A#2 C3 F3 G3 C3 D3 G2',
  ];
  await createScore(page, {
    title: 'Hymn for five winds',
    template: 'Wind quintet',
    key: 'F major',
    measureCount: 8,
  });
  await tapScore(page, { measure: 5 });
  await applyPaletteMark(page, 'Key', 'G major');
  await tapButton(page, 'Palette');

  await chooseDuration(page, '1');
  for (const [partIndex, music] of parts.entries()) {
    await tapScore(page, { measure: 1, staff: partIndex + 1 });
    await enterMusic(page, music);
  }
  await chooseView(page, 'Horn in F');
  await tapScore(page, { measure: 7 });

  for (const [partIndex, music] of parts.entries()) {
    await expectMusic(page, `${music.replaceAll('A#', 'Bb').replaceAll(' ', '/1 | ')}/1`, { partIndex });
  }
  expect((await readOpenScore(page)).measures.map((measure) => measure.key.fifths)).toEqual([
    -1, -1, -1, -1, 1, 1, 1, 1,
  ]);
  await expect(getScoreView(page)).toHaveAttribute(
    'aria-valuetext',
    'Horn in F, measure 7, beat 1, C sharp 5, whole note',
  );
});
