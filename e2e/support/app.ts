import { test as base, expect, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/devSettings';

/** Fails any test during which the app throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.waitForFunction(() => 'stavelet' in globalThis);
}

export async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function setDevSettings(page: Page, settings: Partial<DevSettings>): Promise<void> {
  await page.evaluate((changes) => stavelet.devSettings.setState(changes), settings);
}
