import type { FullConfig } from '@playwright/test';

import { launchChromium } from '../../scripts/chromium';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that no test's timeout includes Metro's first build. */
export default async function buildFirstBundle(config: FullConfig): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ baseURL: config.projects[0].use.baseURL });
    await page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await page.getByRole('heading', { name: 'Library' }).waitFor({ timeout: 120_000 });
  } finally {
    await browser.close();
  }
}
