import type { Page } from '@playwright/test';

import { openApp, tapButton, test } from '../../e2e/support/app';
import { addScore } from '../../e2e/support/scores';
import { buildScore } from '../../src/score/buildScore';
import type { Score } from '../../src/score/types';
import { captureScreen } from './captureScreen';

const MUSIC =
  'E4/4 E4 F4 G4 | G4/4 F4 E4 D4 | C4/4 C4 D4 E4 | E4/4. D4/8 D4/2 | E4/4 E4 F4 G4 | G4/4 F4 E4 D4 | C4/4 C4 D4 E4 | D4/4. C4/8 C4/2';
const BASS = 'C3/1 | G2/1 | C3/1 | G2/1 | C3/1 | G2/1 | E3/2 C3 | G2/2 C3';
const original = buildScore([{ instrument: 'piano', staves: [MUSIC, BASS] }], { title: 'Ode to Joy' });

/** Returns the original with the music of its first measure in each of `measureIndexes`. */
function copyFirstMeasure(measureIndexes: readonly number[]): Score {
  const { parts } = original.measures[0];
  const measures = original.measures.map((measure, index) =>
    measureIndexes.includes(index) ? { ...measure, parts } : measure,
  );
  return { ...original, measures };
}

async function saveEditAt(page: Page, time: string, score: Score, label?: string): Promise<void> {
  await page.clock.setSystemTime(new Date(time));
  await page.evaluate(
    async ([editedScore, versionLabel]) => {
      const { saving, history } = stavelet.stores;
      const result = await saving.getState().openScore(editedScore.id, () => {});
      if (result.status !== 'found') throw new Error(`openScore returned status ${result.status}`);
      result.session.save(editedScore);
      if (versionLabel) await history.getState().saveNamedVersion(editedScore.id, versionLabel);
      await result.session.close();
    },
    [score, label] as const,
  );
}

async function openHistory(page: Page): Promise<void> {
  await tapButton(page, 'Actions for Ode to Joy');
  await page.getByRole('menuitem', { name: 'Version history' }).tap();
  await page.getByRole('button', { name: /^Created/ }).waitFor();
}

test('Version History', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-01-04T18:05:00'));
  await openApp(page);
  await addScore(page, original);
  await openHistory(page);
  await captureScreen(page, 'history-one-version');
  await tapButton(page, 'Done');

  await saveEditAt(page, '2027-01-09T19:20:00', copyFirstMeasure([1]));
  await saveEditAt(page, '2027-01-09T19:48:00', copyFirstMeasure([2]), 'Sent to my teacher');
  await saveEditAt(page, '2027-01-10T08:12:00', copyFirstMeasure([3]));
  await saveEditAt(page, '2027-01-10T14:30:00', copyFirstMeasure([1, 6]));
  await openHistory(page);
  await captureScreen(page, 'history-list');
  await page.getByRole('button', { name: /^Name version: Created/ }).tap();
  await captureScreen(page, 'history-name');
  await tapButton(page, 'Cancel');

  await page.getByRole('button', { name: /^Created/ }).tap();
  await page.getByTestId('marked-measure').first().waitFor();
  await captureScreen(page, 'history-preview');
  await tapButton(page, 'Restore');
  await captureScreen(page, 'history-restore');
});

test('Version History of a damaged score', async ({ page }) => {
  await openApp(page);
  await addScore(page, original);
  await page.evaluate(async (id) => {
    await stavelet.services.database.execute('DELETE FROM measures');
    await stavelet.stores.saving.getState().openScore(id, () => {});
  }, original.id);
  await openHistory(page);
  await captureScreen(page, 'history-damaged');
  await openApp(page, `/score/${original.id}/versions/unknown`);
  await page.getByText('Version not found').waitFor();
  await captureScreen(page, 'history-version-not-found');
});
