import type { Page } from '@playwright/test';

import { openApp, setDevSettings, tapButton, test } from '../../e2e/support/app';
import { addScore } from '../../e2e/support/scores';
import { chooseFile, createDriveAccount, saveToDrive, signInToDrive } from '../../e2e/support/transfer';
import { createDuet, MUSICXML_WITH_LOSSES } from '../../testing/files/transferScores';
import { captureScreen } from './captureScreen';

async function captureState(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Import');
});

test('import from a file', async ({ page }) => {
  await captureState(page, 'Sign in with Google', 'import-sources');
  await chooseFile(page, { name: 'Blues.musicxml', content: Buffer.from(MUSICXML_WITH_LOSSES) });
  await captureState(page, 'Open score', 'import-report');
  await tapButton(page, 'Back');
  await chooseFile(page, {
    name: 'Blues.musicxml',
    content: Buffer.from(MUSICXML_WITH_LOSSES.slice(0, 300)),
  });
  await captureState(page, 'This file could not be read', 'import-unreadable');
  await page.evaluate(() =>
    stavelet.stores.importing.setState({
      step: { status: 'reading', fileName: 'Symphony.mxl', progress: 0.4 },
    }),
  );
  await captureState(page, 'Reading Symphony.mxl', 'import-progress');
});

test('Drive transfers', async ({ page }) => {
  const titles = ['Air', 'Sonata for Flute and Cello in C major, second movement'];
  for (const title of titles) await addScore(page, createDuet(title));
  await signInToDrive(page, createDriveAccount());
  await captureScreen(page, 'drive-empty');
  await tapButton(page, 'Save a score to Drive');
  await captureScreen(page, 'drive-choose-score');
  for (const title of titles) {
    await tapButton(page, 'Back');
    await saveToDrive(page, title);
    await captureState(page, 'Saved to Drive', 'drive-saved');
  }
  await tapButton(page, 'Back');
  await captureState(page, 'Air.stavelet', 'drive-list');
  await tapButton(page, 'Air.stavelet');
  await captureState(page, 'You already have this score', 'import-duplicate');
  await tapButton(page, 'Cancel');
  // Without its record of the latest upload, this device has not seen the version on Drive.
  await page.evaluate(() =>
    Object.keys(localStorage).forEach(
      (key) => key.startsWith('driveBaseRevision') && localStorage.removeItem(key),
    ),
  );
  await saveToDrive(page, 'Air');
  await captureState(page, 'Drive has a different version', 'drive-conflict');
  await setDevSettings(page, { driveFailure: '500' });
  await tapButton(page, 'Keep both');
  await captureState(page, 'Transfer failed, try again', 'drive-failed');
});

test('Drive unavailable', async ({ page }) => {
  await setDevSettings(page, { driveFailure: 'denySignIn' });
  await tapButton(page, 'Sign in with Google');
  await captureState(page, 'Sign-in was cancelled', 'drive-denied');
  await setDevSettings(page, { isOffline: true });
  await tapButton(page, 'Sign in with Google');
  await captureState(page, 'You are offline', 'drive-offline');
  await setDevSettings(page, { driveFailure: 'notConfigured' });
  await tapButton(page, 'Try again');
  await captureState(page, 'Drive is not set up', 'drive-not-set-up');
});
