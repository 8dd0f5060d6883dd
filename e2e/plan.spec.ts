import { expect } from '@playwright/test';

import { openApp, tapButton, test } from './support/app';

test('a purchase and a changed setting are kept after a restart', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('switch', { name: 'Night score' }).tap();
  await tapButton(page, 'Plan: Free');
  await tapButton(page, 'Buy ad-free plan');
  await expect(page.getByLabel('Ad-free, your plan')).toBeVisible();

  await openApp(page, '/settings');

  await expect(page.getByRole('button', { name: 'Plan: Ad-free' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Night score' })).toBeChecked();
});
