import { test, type Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const TRANSITION_MS = 600;

/** Writes `screenshots/<viewport>/<name>.png` once transitions have ended. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`) });
}
