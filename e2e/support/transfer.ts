import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createId } from '../../src/score/id';
import type { Score } from '../../src/score/types';
import { setDevSettings, tapButton } from './app';
import { addScore } from './scores';

export interface TransferredFile {
  readonly name: string;
  readonly content: Buffer;
}

/** Chooses `file` in the picker of the open Import sheet. */
export async function chooseFile(page: Page, { name, content }: TransferredFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: content });
}

/** Resolves to the next file that the app shares or saves. */
export async function waitForDownload(page: Page): Promise<TransferredFile> {
  const download = await page.waitForEvent('download', { timeout: 120_000 });
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Shares the score of the open Export sheet in the format with the label `format`. */
export async function shareExport(page: Page, format: string): Promise<TransferredFile> {
  await page.getByRole('radio', { name: format, exact: true }).tap();
  const [file] = await Promise.all([waitForDownload(page), tapButton(page, 'Share')]);
  return file;
}

/** Returns an account that no other test uses, so its fake Drive is empty. */
export function createDriveAccount(): string {
  return `${createId().slice(0, 8)}@stavelet.example`;
}

/** Signs in from the open Import sheet. */
export async function signInToDrive(page: Page, driveAccount: string): Promise<void> {
  await setDevSettings(page, { driveAccount });
  await tapButton(page, 'Sign in with Google');
  await expect(page.getByText(driveAccount)).toBeVisible();
}

/** Uploads the score `title` from the open Import sheet. */
export async function saveToDrive(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Save a score to Drive');
  await page.getByRole('dialog').getByRole('button', { name: title, exact: true }).tap();
}

/** Adds `score` to the Library, opens it and opens its Export sheet. */
export async function openExportSheet(page: Page, score: Score): Promise<void> {
  await addScore(page, score);
  await tapButton(page, score.title);
  await tapButton(page, 'Export');
}
