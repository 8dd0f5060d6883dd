import { expect, type CDPSession, type Page } from '@playwright/test';

import { createDuet } from '../testing/files/transferScores';
import { openApp, test } from './support/app';
import { chooseFile, openExportSheet, shareExport } from './support/transfer';

const WARM_UP_COUNT = 2;
const REPEAT_COUNT = 10;
/** The development build grows by about 1 MB in ten rounds, whatever the size of the file. */
const MAX_GROWTH_BYTES = 3 * 1024 * 1024;

/** Returns the size of the JavaScript heap and of its array buffers after a garbage collection. */
async function measureByteCount(session: CDPSession): Promise<number> {
  await session.send('HeapProfiler.collectGarbage');
  const { usedSize, backingStorageSize } = await session.send('Runtime.getHeapUsage');
  return usedSize + backingStorageSize;
}

async function measureGrowth(page: Page, transferFile: () => Promise<void>): Promise<number> {
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index < WARM_UP_COUNT; index++) await transferFile();
  const initialByteCount = await measureByteCount(session);
  for (let index = 0; index < REPEAT_COUNT; index++) await transferFile();
  return (await measureByteCount(session)) - initialByteCount;
}

const tapSheetBack = (page: Page) => page.getByRole('dialog').getByRole('button', { name: 'Back' }).tap();

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => stavelet.stores.entitlement.getState().buyPlan());
});

for (const format of ['PNG', 'WAV']) {
  test(`ten ${format} exports in a row grow the heap by less than 3 MB`, async ({ page }) => {
    await openExportSheet(page, createDuet('Air', 4));

    const growth = await measureGrowth(page, async () => {
      await shareExport(page, format);
      await tapSheetBack(page);
    });

    expect(growth).toBeLessThan(MAX_GROWTH_BYTES);
  });
}

test('ten imports in a row grow the heap by less than 3 MB', async ({ page }) => {
  await openExportSheet(page, createDuet('Air', 500));
  const file = await shareExport(page, 'MusicXML');
  await openApp(page, '/import');

  const growth = await measureGrowth(page, async () => {
    await chooseFile(page, file);
    await page.getByRole('button', { name: 'Open score' }).waitFor();
    await tapSheetBack(page);
    // Each score that stays adds a card to the Library.
    await page.evaluate(() => {
      const { summaries, deleteScore } = stavelet.stores.library.getState();
      return deleteScore(summaries[0].id);
    });
  });

  expect(growth).toBeLessThan(MAX_GROWTH_BYTES);
});
