import { expect } from '@playwright/test';

import { openApp, setDevSettings, tapButton, test } from '../../e2e/support/app';
import {
  chooseFromScoreMenu,
  chooseView,
  enterMusic,
  getFret,
  openEditor,
  pressKey,
  selectMeasures,
  tapScore,
} from '../../e2e/support/editor';
import { buildScore } from '../../src/score/buildScore';
import { createFraction } from '../../src/score/fraction';
import { captureScreen } from './captureScreen';

const GROOVE = 'kick+closedHiHat/8 closedHiHat snare+closedHiHat closedHiHat '.repeat(2);

const buildSong = (music: string) =>
  buildScore([{ instrument: 'voice', staves: [music] }], {
    title: 'Amazing Grace',
    key: { fifths: 1, mode: 'major' },
    timeSignature: { numerator: 3, denominator: 4 },
    pickupLength: createFraction(1, 4),
    tempoBpm: 84,
  });

test('keyboard entry, menus and reading', async ({ page }) => {
  await openEditor(page, buildSong('|'.repeat(15)));
  await captureScreen(page, 'editor-empty');
  await enterMusic(page, 'D4/4 G4/2 B4/8 G4 B4/2 A4/4 G4/2 E4/4 D4/2 D4/4 G4/2 B4/8 G4 B4/2 A4/4 D5/2.');
  await captureScreen(page, 'editor-keyboard');
  await tapScore(page, { measure: 2 });
  await tapButton(page, 'Pitch');
  await captureScreen(page, 'editor-pitch');
  await tapButton(page, 'Voice');
  await captureScreen(page, 'editor-voices');
  await tapButton(page, 'Voice');
  await selectMeasures(page, 2);
  await tapButton(page, 'Copy');
  await captureScreen(page, 'editor-range');
  await tapButton(page, 'Deselect');
  await tapButton(page, 'Score menu');
  await captureScreen(page, 'editor-menu');
  await page.getByRole('menuitem', { name: 'Hide controls for reading' }).tap();
  await captureScreen(page, 'editor-reading');
});

test('dialogs', async ({ page }) => {
  const dialogs = {
    details: 'Title, composer and tempo',
    'go-to-measure': 'Go to measure',
    'select-measures': 'Select measures',
    transpose: 'Transpose score',
  };
  await openEditor(page, buildSong('D4/4 | G4/2 B4/8 G4 | B4/2 A4/4 | G4/2.'));
  for (const [name, menuItem] of Object.entries(dialogs)) {
    await chooseFromScoreMenu(page, menuItem);
    await captureScreen(page, `editor-${name}`);
    await tapButton(page, 'Cancel');
  }
});

test('fretboard and a note out of range', async ({ page }) => {
  const music = 'A2/8 E3 A3 C4 E4 C4 | G2/8 D3 G3 B3 G4 B3 | F3/8 A3 C4 F4 C4 A3 | ';
  const options = { title: 'Study in A minor', timeSignature: { numerator: 6, denominator: 8 } };
  await openEditor(
    page,
    buildScore([{ instrument: 'guitar', hasLinkedTab: true, staves: [music] }], options),
  );
  await tapScore(page, { measure: 4 });
  await getFret(page, 5, 3).tap();
  await captureScreen(page, 'editor-fretboard');
  await tapButton(page, 'Pitch');
  await tapButton(page, 'Octave down');
  await tapButton(page, 'Pitch');
  await tapButton(page, 'Use keyboard');
  await captureScreen(page, 'editor-out-of-range');
});

test('a measure that is wider than the screen', async ({ page }) => {
  await openEditor(
    page,
    buildScore([{ instrument: 'flute', staves: ['C#5/64 D5 Eb5 F5 '.repeat(16)] }], { title: 'Cadenza' }),
  );
  await captureScreen(page, 'editor-wide-measure');
});

test('drum pads, looping', async ({ page }) => {
  await openEditor(
    page,
    buildScore([{ instrument: 'drums', staves: [Array(8).fill(GROOVE).join('|')] }], {
      title: 'Rock groove, week 3',
    }),
  );
  await selectMeasures(page, 2);
  await tapButton(page, 'Loop selection');
  await tapButton(page, 'Deselect');
  await page.getByRole('switch', { name: 'Metronome' }).tap();
  await tapButton(page, 'Play');
  await expect(page.getByTestId('playhead')).toHaveCSS('opacity', '1');
  await captureScreen(page, 'editor-drums-looping');
});

test('an ensemble and one of its parts', async ({ page }) => {
  const score = buildScore(
    [
      { instrument: 'flute', staves: ['A5/2 Bb5/4 C6 | G5/2. r/4 | A5/8 G5 F5/4 E5 G5 | F5/1'] },
      { instrument: 'oboe', staves: ['F5/2 F5/4 F5 | E5/2. r/4 | F5/4 D5 C5 E5 | C5/1'] },
      { instrument: 'clarinetBb', staves: ['C5/2 D5/4 C5 | C5/2. r/4 | C5/4 Bb4 G4 Bb4 | A4/1'] },
      { instrument: 'hornF', staves: ['F4/2 F4/4 A4 | G4/2. r/4 | F4/2 E4 | F4/1'] },
      { instrument: 'bassoon', staves: ['F3/2 Bb2/4 A2 | C3/2. r/4 | F3/4 Bb2 C3/2 | F2/1'] },
    ],
    { title: 'Hymn for five winds, with a long subtitle', key: { fifths: -1, mode: 'major' } },
  );
  await openEditor(page, score);
  await tapScore(page, { measure: 2, staff: 3 });
  await captureScreen(page, 'editor-ensemble');
  await chooseView(page, 'Horn in F');
  await page.evaluate(() => stavelet.stores.settings.getState().updateSettings({ isNightScore: true }));
  await captureScreen(page, 'editor-part-night');
  await tapButton(page, 'Change view');
  await captureScreen(page, 'editor-view-menu');
});

test('waiting and failure states', async ({ page }) => {
  await openEditor(page, buildSong('D4/4 | G4/2 B4/8 G4 | B4/2 A4/4 | G4/2.'));
  await page.evaluate(() => stavelet.stores.playback.setState({ status: 'loading' }));
  await captureScreen(page, 'editor-loading-sounds');
  await page.evaluate(() => stavelet.stores.playback.getState().stop());
  await setDevSettings(page, { isDiskFull: true });
  await pressKey(page, 'B4');
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen(page, 'editor-storage-full');
  for (const status of ['opening', 'unreadable'] as const) {
    await page.evaluate((value) => stavelet.stores.editor.setState({ status: value }), status);
    await captureScreen(page, `editor-${status}`);
  }
});

test('score not found', async ({ page }) => {
  await openApp(page, '/score/missing');
  await expect(page.getByText('Score not found')).toBeVisible();
  await captureScreen(page, 'editor-not-found');
});
