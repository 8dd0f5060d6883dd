import type { Page } from '@playwright/test';

import { openApp, tapButton, test } from '../../e2e/support/app';
import { openExportSheet } from '../../e2e/support/transfer';
import type { ExportJob } from '../../src/stores/exportStore';
import { createDuet } from '../../testing/files/transferScores';
import { captureScreen } from './captureScreen';

async function captureChoice(page: Page, choice: string, name: string): Promise<void> {
  await page.getByRole('radio', { name: choice, exact: true }).tap();
  await page.getByRole('button', { name: 'Preview pages', disabled: false }).waitFor();
  await captureScreen(page, name);
}

/** Shows a state that passes too quickly to capture, or that needs a fault. */
async function captureJob(page: Page, job: ExportJob, name: string): Promise<void> {
  await page.evaluate((shownJob) => stavelet.stores.exporting.setState({ job: shownJob }), job);
  await captureScreen(page, name);
}

test('export', async ({ page }) => {
  const score = createDuet('Air for Flute and Cello', 60);
  await openApp(page);
  await openExportSheet(page, score);
  await captureChoice(page, 'Score', 'export-options');
  await tapButton(page, 'Preview pages');
  await captureScreen(page, 'export-preview');
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).tap();
  await captureChoice(page, 'Part', 'export-part');
  await captureChoice(page, 'Score file', 'export-score-file');
  await captureChoice(page, 'WAV', 'export-audio');
  await tapButton(page, 'Save');
  await page.getByText('Your file is ready').waitFor({ timeout: 120_000 });
  await captureScreen(page, 'export-done');
  const ids = { id: 'job', scoreId: score.id };
  await captureJob(page, { ...ids, format: 'pdf', status: 'adShowing' }, 'export-ad');
  await captureJob(page, { ...ids, format: 'mp3', status: 'rendering', progress: 0.6 }, 'export-progress');
  await captureJob(page, { ...ids, format: 'pdf', status: 'failed', error: 'ENOSPC' }, 'export-failed');
});
