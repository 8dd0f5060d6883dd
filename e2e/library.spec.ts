import { expect, type Page } from '@playwright/test';

import { buildScore } from '../src/score/buildScore';
import { openApp, tapButton, test } from './support/app';
import { addScore } from './support/scores';

const buildMelody = (title: string) => buildScore([{ instrument: 'flute', staves: ['C5/1'] }], { title });

function listVersionedScoreIds(page: Page) {
  return page.evaluate(async () => {
    const rows = await stavelet.services.database.query<{ id: string }>(
      'SELECT score_id AS id FROM versions',
    );
    return rows.map((row) => row.id);
  });
}

test('acceptance check 1: a fresh install shows the empty state and the Create button', async ({ page }) => {
  await openApp(page);

  await expect(page.getByText('No scores yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create', exact: true })).toBeVisible();
});

test('acceptance check 12: a deleted score leaves the Library with its versions', async ({ page }) => {
  await openApp(page);
  const keptId = await addScore(page, buildMelody('Kept'));
  const deletedId = await addScore(page, buildMelody('Unwanted'));
  expect(await listVersionedScoreIds(page)).toContain(deletedId);

  await tapButton(page, 'Actions for Unwanted');
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await tapButton(page, 'Delete');

  await expect(page.getByText('Unwanted')).toHaveCount(0);
  await openApp(page);
  await expect(page.getByText('Kept')).toBeVisible();
  await expect(page.getByText('Unwanted')).toHaveCount(0);
  expect(await listVersionedScoreIds(page)).toEqual([keptId]);
});
