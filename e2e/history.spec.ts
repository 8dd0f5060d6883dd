import { expect, type Page } from '@playwright/test';

import { buildScore } from '../src/score/buildScore';
import type { Score } from '../src/score/types';
import { tapButton, test } from './support/app';
import { chooseFromScoreMenu, enterMusic, openEditor, readOpenScore, waitForEditor } from './support/editor';

function getVersionRows(page: Page) {
  return page.getByRole('button', { name: /^(?!Name version).* at \d\d:\d\d/ });
}

function countVersions(page: Page, scoreId: string): Promise<number> {
  return page.evaluate(
    async (id) => (await stavelet.stores.history.getState().listVersions(id)).length,
    scoreId,
  );
}

/** Edits for twenty minutes of the page's clock. Returns the state of each version, oldest first. */
async function editForTwentyMinutes(page: Page): Promise<Score[]> {
  await page.clock.install();
  const scores = [buildScore([{ instrument: 'voice', staves: ['||'] }], { title: 'Sketch' })];
  await openEditor(page, scores[0]);
  for (const music of ['C4/2 D4', 'E4/2 F4']) {
    await enterMusic(page, music);
    scores.push(await readOpenScore(page));
    await page.clock.fastForward('10:00');
    await expect.poll(() => countVersions(page, scores[0].id)).toBe(scores.length);
  }
  await chooseFromScoreMenu(page, 'Version history');
  await expect(getVersionRows(page)).toHaveCount(3);
  return scores;
}

async function restorePreviewedVersion(page: Page): Promise<void> {
  await tapButton(page, 'Restore');
  await tapButton(page, 'Restore version');
  await expect(getVersionRows(page)).toHaveCount(4);
  await expect(getVersionRows(page).first()).toHaveAccessibleName(/^Restored.*current$/);
}

test('acceptance check 8: restoring the oldest version adds a version that matches it', async ({ page }) => {
  const [oldest] = await editForTwentyMinutes(page);

  await getVersionRows(page).last().tap();
  await restorePreviewedVersion(page);

  expect(await readOpenScore(page)).toEqual(oldest);
});

test('acceptance check 8: a restored version from the middle is still current after a restart', async ({
  page,
}) => {
  const [, middle] = await editForTwentyMinutes(page);

  await getVersionRows(page).nth(1).tap();

  await restorePreviewedVersion(page);
  await page.goto(`/score/${middle.id}`);
  await waitForEditor(page);

  expect(await readOpenScore(page)).toEqual(middle);
});

test('the preview marks the changed measure and plays the version', async ({ page }) => {
  const [, middle] = await editForTwentyMinutes(page);

  await getVersionRows(page).nth(1).tap();
  await expect(page.getByTestId('marked-measure')).toHaveCount(1);
  await page.getByRole('dialog').last().getByRole('button', { name: 'Play', exact: true }).tap();

  await page.waitForFunction(() => stavelet.stores.playback.getState().status === 'playing');
  expect(await page.evaluate(() => stavelet.stores.playback.getState().previewedScore)).toEqual(middle);
});
