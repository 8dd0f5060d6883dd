import { expect, type Page } from '@playwright/test';

import { buildScore } from '../src/score/buildScore';
import { openApp, tapButton, test } from './support/app';
import { addScore, readScore } from './support/scores';
import { createDriveAccount, saveToDrive, signInToDrive } from './support/transfer';

async function openDrive(page: Page, account: string): Promise<void> {
  await openApp(page);
  await tapButton(page, 'Import');
  await signInToDrive(page, account);
}

async function uploadScore(page: Page, expectedHeading: string): Promise<void> {
  await saveToDrive(page, 'Air');
  await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
}

test('a score moves between two devices, and a conflict keeps both versions', async ({
  page: phone,
  browser,
}) => {
  const account = createDriveAccount();
  const score = buildScore([{ instrument: 'flute', staves: ['C5/4 D5 E5 F5'] }], { title: 'Air' });
  await openDrive(phone, account);
  await addScore(phone, score);
  await uploadScore(phone, 'Saved to Drive');

  const tablet = await browser.newPage();
  await openDrive(tablet, account);
  await tapButton(tablet, 'Air.stavelet');
  await expect(tablet.getByRole('heading', { name: 'Imported' })).toBeVisible();
  expect(await readScore(tablet, score.id)).toEqual(score);
  await tapButton(tablet, 'Back');
  await uploadScore(tablet, 'Saved to Drive');
  await tablet.close();

  await tapButton(phone, 'Back');
  await uploadScore(phone, 'Drive has a different version');
  await tapButton(phone, 'Keep both');
  await expect(phone.getByRole('heading', { name: 'Saved to Drive' })).toBeVisible();
  await tapButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: /\.stavelet$/ })).toHaveText([
    /Air \(2\)\.stavelet/,
    /Air\.stavelet/,
  ]);
});
