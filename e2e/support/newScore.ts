import { expect, type Page } from '@playwright/test';

import { tapButton } from './app';

/** Each value is the text that the form shows. */
export interface NewScoreOptions {
  readonly title: string;
  readonly composer?: string;
  /** Such as "SATB" or "Guitar with TAB". */
  readonly template?: string;
  /** Such as "Flute" or "Clarinet in A". They replace the default piano; leave `template` out. */
  readonly instruments?: readonly string[];
  /** Such as "B♭ major" or "E minor". */
  readonly key?: string;
  /** 4/4, 3/4, 2/4, 2/2, 3/8, 6/8, 9/8 or 12/8. */
  readonly timeSignature?: string;
  /** Such as "Quarter note". */
  readonly pickup?: string;
  readonly tempoBpm?: number;
  readonly measureCount?: number;
}

async function tapRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}

async function fillField(page: Page, name: string, value: string | number | undefined): Promise<void> {
  if (value !== undefined) await page.getByRole('textbox', { name, exact: true }).fill(String(value));
}

/** Opens New Score from the Library, fills it in by touch, and returns the id of the score in the Editor. */
export async function createScore(page: Page, options: NewScoreOptions): Promise<string> {
  await tapButton(page, 'New score');
  await fillField(page, 'Title', options.title);
  await fillField(page, 'Composer', options.composer);
  if (options.template) await tapRadio(page, options.template);
  for (const [index, instrument] of (options.instruments ?? []).entries()) {
    await tapButton(page, index === 0 ? 'Change Piano' : 'Add instrument');
    await tapButton(page, instrument);
  }
  if (options.key) {
    await tapButton(page, 'Key: C major');
    if (options.key.endsWith('minor')) await tapRadio(page, 'Minor');
    await tapRadio(page, options.key);
  }
  if (options.timeSignature) {
    await tapButton(page, 'Time signature: 4/4');
    await tapRadio(page, options.timeSignature);
  }
  if (options.pickup) {
    await tapButton(page, 'Pickup: None');
    await page.getByRole('menuitem', { name: options.pickup, exact: true }).tap();
  }
  await fillField(page, 'Tempo (BPM)', options.tempoBpm);
  await fillField(page, 'Measures', options.measureCount);
  // The empty Library, under the sheet, has a Create button too.
  await page.getByRole('button', { name: 'Create', exact: true }).last().tap();
  await expect(page).toHaveURL(/\/score\/[^/]+$/);
  return new URL(page.url()).pathname.split('/')[2];
}
