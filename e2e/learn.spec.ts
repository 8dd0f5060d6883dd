import { expect } from '@playwright/test';

import { openApp, tapButton, test } from './support/app';

test('a Learn example plays and opens as a new score', async ({ page }) => {
  await openApp(page, '/learn');
  await tapButton(page, 'Your first melody');
  await tapButton(page, 'Play example');
  await expect(page.getByRole('button', { name: 'Stop example' })).toBeVisible();

  await tapButton(page, 'Open as a new score');

  await expect(page.getByRole('button', { name: 'Change view' })).toContainText('Ode to Joy');
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
});
