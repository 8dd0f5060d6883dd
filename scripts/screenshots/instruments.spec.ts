import type { Page } from '@playwright/test';

import { openApp, tapButton, test } from '../../e2e/support/app';
import { createScore } from '../../e2e/support/newScore';
import { captureScreen } from './captureScreen';

async function tapMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole('menuitem', { name, exact: true }).tap();
}

test('Instruments', async ({ page }) => {
  await openApp(page);
  await createScore(page, { title: 'Evening Song', template: 'Lead sheet' });
  await tapButton(page, 'Score menu');
  await tapMenuItem(page, 'Instruments');

  await tapButton(page, 'Options for Voice');
  await captureScreen(page, 'instruments-last-part');
  await tapMenuItem(page, 'Rename');
  await captureScreen(page, 'instruments-rename');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Add instrument');
  await captureScreen(page, 'instruments-add');
  await tapButton(page, 'Clarinet in A');
  await tapButton(page, 'Add instrument');
  await tapButton(page, 'Guitar');
  await page.getByRole('switch', { name: 'Mute Clarinet in A' }).tap();
  await page.getByRole('switch', { name: 'Solo Voice' }).tap();
  await captureScreen(page, 'instruments-list');

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  const handle = await page.getByTestId('drag-handle').first().boundingBox();
  if (handle) await page.mouse.move(handle.x + 20, handle.y + 110, { steps: 8 });
  await captureScreen(page, 'instruments-reorder');
  await page.mouse.up();

  await tapButton(page, 'Tuning: Standard');
  await captureScreen(page, 'instruments-tuning');
  await tapMenuItem(page, 'Drop D');

  await tapButton(page, 'Options for Guitar');
  await tapMenuItem(page, 'Remove');
  await captureScreen(page, 'instruments-remove');
});
