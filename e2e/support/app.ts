import { test as base, expect, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/devSettings';

/** Fails any test during which the app throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    // Playwright intercepts file choosers some time after the first listener is added, and would miss a quick one.
    page.on('filechooser', () => {});
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.waitForFunction(() => 'stavelet' in globalThis);
}

/** Waits for sheets to stop sliding, since a button that moves under a touch is not pressed. */
export async function tapButton(page: Page, name: string): Promise<void> {
  const button = page.getByRole('button', { name, exact: true });
  await button.waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-vaul-drawer]')].every((sheet) =>
      sheet.getAnimations().every(({ playState }) => playState !== 'running'),
    ),
  );
  await button.tap();
}

export async function setDevSettings(page: Page, settings: Partial<DevSettings>): Promise<void> {
  await page.evaluate((changes) => stavelet.devSettings.setState(changes), settings);
}
