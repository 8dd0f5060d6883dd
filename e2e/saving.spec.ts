import { expect, type Page } from '@playwright/test';
import fc from 'fast-check';

import { buildScore } from '../src/score/buildScore';
import { formatMusic } from '../testing/formatMusic';
import { openApp, setDevSettings, tapButton, test } from './support/app';
import {
  enterMusic,
  expectMusic,
  openEditor,
  pressKey,
  readOpenScore,
  waitForEditor,
} from './support/editor';

const MAX_SAVE_DELAY_MS = 1000;
const STORAGE_FULL_TEXT = 'Storage full — free space to keep saving';

const buildEmptyScore = () => buildScore([{ instrument: 'voice', staves: [''] }], { title: 'Sketch' });

async function countNotes(page: Page, pitchName: string): Promise<number> {
  return formatMusic(await readOpenScore(page)).split(pitchName).length - 1;
}

/** Ends the page without the background event that would save pending edits, as killing the app does. */
async function killAndReopen(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.addEventListener('visibilitychange', (event) => event.stopImmediatePropagation(), true),
  );
  await page.reload();
  await waitForEditor(page);
}

test('acceptance check 7: offline edits survive a restart and play', async ({ page, context, baseURL }) => {
  // The dev server stands in for the installed app's bundle and assets.
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort('internetdisconnected'),
  );
  await openEditor(page, buildEmptyScore());
  await setDevSettings(page, { isOffline: true });
  await enterMusic(page, 'C4/2 E4 G4/1');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await killAndReopen(page);
  await setDevSettings(page, { isOffline: true });

  await expectMusic(page, 'C4/2 E4/2 | G4/1');
  const reachedSecondMeasure = page.evaluate(
    () =>
      new Promise<boolean>((resolve) =>
        stavelet.stores.playback.getState().subscribeToPlayhead((position) => {
          if (position?.measureIndex === 1) resolve(true);
        }),
      ),
  );
  await tapButton(page, 'Play');
  expect(await reachedSecondMeasure).toBe(true);
});

test('a restart at any moment keeps every edit older than a second', async ({ page }) => {
  const pitchNames = ['C4', 'D4', 'E4', 'F4'];
  const durationsMs = fc.sample(fc.integer({ min: 1100, max: 2600 }), {
    seed: 1685,
    numRuns: pitchNames.length,
  });
  await openEditor(page, buildEmptyScore());

  // Each round overwrites the score from its start with another pitch.
  for (const [round, pitchName] of pitchNames.entries()) {
    const editTimes: number[] = [];
    do {
      await pressKey(page, pitchName);
      editTimes.push(Date.now());
    } while (Date.now() < editTimes[0] + durationsMs[round]);
    const dueEditCount = editTimes.filter((time) => time < Date.now() - MAX_SAVE_DELAY_MS).length;

    await killAndReopen(page);

    expect(await countNotes(page, pitchName)).toBeGreaterThanOrEqual(dueEditCount);
  }
});

test('edits made on a full disk are kept after leaving the Editor, and stored later', async ({ page }) => {
  await openEditor(page, buildEmptyScore());
  await setDevSettings(page, { isDiskFull: true });
  await enterMusic(page, 'C4/2 E4');
  await tapButton(page, 'Close score');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  await expect(page.getByText(STORAGE_FULL_TEXT)).toBeVisible();

  await setDevSettings(page, { isDiskFull: false });
  await expect(page.getByText(STORAGE_FULL_TEXT)).toHaveCount(0);

  await openApp(page);
  await tapButton(page, 'Sketch');
  await waitForEditor(page);
  await expectMusic(page, 'C4/2 E4/2');
});
