import { expect } from '@playwright/test';

import { openApp, setDevSettings, tapButton, test } from '../../e2e/support/app';
import { captureScreen } from './captureScreen';

test('Settings', async ({ page }) => {
  await openApp(page, '/settings');
  await captureScreen(page, 'settings');

  await tapButton(page, 'Default tempo: 100 BPM');
  await page.getByRole('textbox').fill('7');
  await tapButton(page, 'Save');
  await captureScreen(page, 'settings-tempo-error');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Snapshot interval: 10 min');
  await captureScreen(page, 'settings-snapshot-interval');
  await page.getByRole('menuitem', { name: 'Every 5 minutes' }).tap();

  await tapButton(page, 'Open-source licences');
  await captureScreen(page, 'licenses');
  await tapButton(page, 'Bravura');
  await captureScreen(page, 'licenses-notice');
});

test('Plan', async ({ page }) => {
  async function captureOutcome(text: string, name: string): Promise<void> {
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  }
  await openApp(page, '/settings');
  await tapButton(page, 'Plan: Free');
  await captureScreen(page, 'plan-free');

  await tapButton(page, 'Restore purchases');
  await captureOutcome('Nothing to restore', 'plan-nothing-to-restore');

  await setDevSettings(page, { purchaseOutcome: 'cancel' });
  await tapButton(page, 'Buy ad-free plan');
  await captureScreen(page, 'plan-purchasing');
  await captureOutcome('Purchase cancelled', 'plan-cancelled');

  await setDevSettings(page, { purchaseOutcome: 'unavailable' });
  await tapButton(page, 'Buy ad-free plan');
  await captureOutcome('The store is unavailable', 'plan-store-unavailable');

  await page.evaluate(() => void stavelet.stores.entitlement.getState().showExportAd());
  await captureOutcome('Test ad', 'dev-fake-ad');

  await setDevSettings(page, { purchaseOutcome: 'succeed' });
  await tapButton(page, 'Buy ad-free plan');
  await captureOutcome('Thank you', 'plan-ad-free');
});

test('dev panel', async ({ page }) => {
  await openApp(page, '/settings');
  await tapButton(page, 'Dev panel');
  await captureScreen(page, 'dev-panel');
});

test('error screen', async ({ page }) => {
  await openApp(page, '/settings');
  // The Plan sheet throws when it formats an invalid date.
  await page.evaluate(() => {
    stavelet.devSettings.setState({ isOffline: true });
    stavelet.stores.entitlement.setState({ expiresAt: NaN });
  });
  await tapButton(page, 'Plan: Free');
  // The development build covers the screen with its own report of the error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important; }' });
  await captureScreen(page, 'error');
});
