import { expect } from '@playwright/test';

import { buildScore } from '../src/score/buildScore';
import { listVoiceEvents } from '../testing/formatMusic';
import { openApp, tapButton, test } from './support/app';
import {
  chooseFromScoreMenu,
  chooseView,
  dragFingers,
  dragRangeHandle,
  enterMusic,
  expectMusic,
  findScorePoint,
  getFret,
  getKey,
  getScoreView,
  openEditor,
  pressKey,
  readOpenScore,
  selectMeasures,
  tapScore,
  waitForEditor,
} from './support/editor';
import { createScore } from './support/newScore';

const SCALE = 'C5/4 D5 E5 F5 | G5 A5 B5 C6 | C6 B5 A5 G5 | F5 E5 D5 C5';

test('acceptance check 2: a new flute score shows 8 empty measures', async ({ page }) => {
  await openApp(page);

  await createScore(page, { title: 'Test', instruments: ['Flute'], measureCount: 8 });

  await waitForEditor(page);
  await expect(page.getByRole('heading', { name: 'Test' })).toBeVisible();
  expect(listVoiceEvents(await readOpenScore(page))).toEqual(Array(8).fill([]));
  await tapScore(page, { measure: 8 });
  await expect(getScoreView(page)).toHaveAttribute(
    'aria-valuetext',
    'Flute, measure 8, beat 1, empty measure',
  );
});

test('acceptance check 3: a second half note in 3/4 splits into tied quarter notes', async ({ page }) => {
  await openApp(page);
  await createScore(page, { title: 'Waltz', instruments: ['Flute'], timeSignature: '3/4' });

  await enterMusic(page, 'G4/2 A4');

  await expectMusic(page, 'G4/2 A4~/4 | A4/4');
});

test('acceptance check 4: concert C5 shows as E flat 5 in the part of a clarinet in A', async ({ page }) => {
  await openApp(page);
  await createScore(page, { title: 'Solo', instruments: ['Clarinet in A'] });

  await pressKey(page, 'C5');
  await chooseView(page, 'Clarinet in A');

  await expectMusic(page, 'C5/4');
  await expect(getScoreView(page)).toHaveAttribute('aria-valuetext', /E flat 5, quarter note/);
});

test('acceptance check 5: fret 3 on string 5 shows as C3 on the linked staff', async ({ page }) => {
  await openApp(page);
  await createScore(page, { title: 'Riff', template: 'Guitar with TAB' });

  await getFret(page, 5, 3).tap();

  await expectMusic(page, 'C3/4');
  await expect(getScoreView(page)).toHaveAttribute('aria-valuetext', /C 3 on string 5 fret 3, quarter note/);
});

test('a swipe scrolls the keyboard and enters no note', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'piano', staves: [''] }]));
  const box = await getKey(page, 'B4').boundingBox();
  const start = { x: (box?.x ?? 0) + 20, y: (box?.y ?? 0) + 120 };

  await dragFingers(page, [start], [{ ...start, x: 20 }]);

  await expect(getKey(page, 'C4')).not.toBeInViewport();
  await expectMusic(page, '');
});

test('a swipe scrolls the score', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'flute', staves: [Array(10).fill(SCALE).join('|')] }]));

  await dragFingers(page, [{ x: 200, y: 450 }], [{ x: 200, y: 100 }]);

  await expect(page.getByTestId('system-0')).not.toBeInViewport();
});

test('the keyboard gains octaves when the phone is rotated', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'piano', staves: [''] }]));

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getKey(page, 'G3')).toBeInViewport();
  await expect(getKey(page, 'G5')).toBeInViewport();
});

test('the fretboard pages to higher frets', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'guitar', hasLinkedTab: true, staves: [''] }]));

  await tapButton(page, 'Higher frets');

  await expect(getFret(page, 1, 11)).toBeInViewport();
});

test('the keyboard shows the key of a note that is tapped on another staff', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'piano', staves: ['C5/1', 'A1/1'] }]));

  await tapScore(page, { measure: 1, staff: 2 });

  await expect(getKey(page, 'A1')).toBeInViewport();
});

test('the scroll bar reaches the end of a system that is wider than the screen', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'flute', staves: ['C#5/64 D5 Eb5 F5 '.repeat(16)] }]));
  const getSystemRight = () =>
    page.getByTestId('system-0').evaluate((system) => system.getBoundingClientRect().right);
  expect(await getSystemRight()).toBeGreaterThan(390);

  await page.getByTestId('score-scroll-bar').tap({ position: { x: 380, y: 12 } });

  await expect.poll(getSystemRight).toBeLessThanOrEqual(390);
});

test('the handles of a long-pressed measure resize the range by beats', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'flute', staves: [SCALE] }]));

  await selectMeasures(page, 1);
  await dragRangeHandle(page, 'end', { measure: 2, beat: 2 });
  await dragRangeHandle(page, 'start', { measure: 1, beat: 3 });
  await tapButton(page, 'Transpose selection');
  await page.getByRole('radio', { name: 'Down' }).tap();
  await page.getByRole('radio', { name: 'Octave' }).tap();
  await tapButton(page, 'Transpose');

  await expectMusic(
    page,
    'C5/4 D5/4 E4/4 F4/4 | G4/4 A4/4 B5/4 C6/4 | C6/4 B5/4 A5/4 G5/4 | F5/4 E5/4 D5/4 C5/4',
  );
});

test('a pinch engraves the score larger', async ({ page }) => {
  await openEditor(page, buildScore([{ instrument: 'flute', staves: [SCALE] }]));
  const getSystemHeight = () => page.getByTestId('system-tile').first().getAttribute('height').then(Number);
  const initialHeight = await getSystemHeight();
  const { y } = await findScorePoint(page, { measure: 1 });

  await dragFingers(
    page,
    [
      { x: 160, y },
      { x: 230, y },
    ],
    [
      { x: 60, y },
      { x: 330, y },
    ],
  );

  await expect.poll(getSystemHeight).toBeGreaterThan(initialHeight * 1.3);
});

test('a jump in a long score shows the cursor and mounts only the systems near it', async ({ page }) => {
  const staves = [Array(25).fill(SCALE).join('|')];
  await openEditor(page, buildScore(Array(18).fill({ instrument: 'violin', staves })));

  await chooseFromScoreMenu(page, 'Go to measure');
  await page.getByRole('textbox', { name: 'Measure number' }).fill('80');
  await tapButton(page, 'Go');

  await expect(page.getByTestId('cursor')).toBeInViewport();
  expect(await page.getByTestId('system-tile').count()).toBeLessThanOrEqual(6);
});
