import type { Page } from '@playwright/test';

import { openApp, setDevSettings, tapButton, test } from '../../e2e/support/app';
import { addScore } from '../../e2e/support/scores';
import { buildScore } from '../../src/score/buildScore';
import { captureScreen } from './captureScreen';

const HOUR_MS = 3_600_000;
const NOW = new Date('2027-01-10T14:30:00').getTime();
const G_MAJOR = { fifths: 1, mode: 'major' } as const;
const THREE_FOUR = { numerator: 3, denominator: 4 };

const SCORES_BY_AGE_HOURS = [
  [
    900,
    buildScore(
      [{ instrument: 'piano', staves: ['E5/8 D#5 E5 B4 D5/4 C5 | A4/1', 'A2/4 E3 A3/2 | A2+E3/1'] }],
      {
        title: 'Variations on a theme from my grandmother’s songbook, second movement',
        composer: 'Traditional',
        key: { fifths: 0, mode: 'minor' },
      },
    ),
  ],
  [
    150,
    buildScore(
      (['flute', 'oboe', 'clarinetBb', 'hornF', 'bassoon'] as const).map((instrument, index) => ({
        instrument,
        staves: [['D5/4 G5 B5', 'B4/4 D5 G5', 'G4/2 D5/4', 'D4/2.', 'G2/2.'][index]],
      })),
      { title: 'Hymn for five winds', key: G_MAJOR, timeSignature: THREE_FOUR },
    ),
  ],
  [
    24,
    buildScore([{ instrument: 'drums', staves: ['kick/8 kick snare kick kick/4 snare'] }], {
      title: 'Rock groove, week 3',
    }),
  ],
  [
    6,
    buildScore(
      [{ instrument: 'guitar', hasLinkedTab: true, staves: ['A2/8 E3 A3 C4 E4 C4 | G2/8 D3 G3 B3 G4 B3'] }],
      {
        title: 'Study in A minor',
        key: { fifths: 0, mode: 'minor' },
        timeSignature: { numerator: 6, denominator: 8 },
      },
    ),
  ],
  [
    0.04,
    buildScore([{ instrument: 'voice', staves: ['G4/2 B4/8 G4 | B4/2 A4/4 | G4/2 E4/4'] }], {
      title: 'Amazing Grace',
      key: G_MAJOR,
      timeSignature: THREE_FOUR,
    }),
  ],
] as const;

async function openFilledLibrary(page: Page): Promise<void> {
  await openApp(page);
  for (const [ageHours, score] of SCORES_BY_AGE_HOURS) {
    await page.clock.setSystemTime(NOW - ageHours * HOUR_MS);
    await addScore(page, score);
  }
  await page.clock.setSystemTime(NOW);
  await openApp(page);
  await page.getByRole('button', { name: 'Amazing Grace', exact: true }).waitFor();
}

async function chooseAction(page: Page, title: string, action: string): Promise<void> {
  await tapButton(page, `Actions for ${title}`);
  await page.getByRole('menuitem', { name: action }).tap();
}

test('empty, loading and failed Library', async ({ page }) => {
  await openApp(page);
  await page.getByText('No scores yet').waitFor();
  await captureScreen(page, 'library-empty');
  for (const status of ['loading', 'failed'] as const) {
    await page.evaluate((value) => stavelet.stores.library.setState({ status: value }), status);
    await captureScreen(page, `library-${status}`);
  }
});

test('Library with scores', async ({ page }) => {
  await openFilledLibrary(page);
  await captureScreen(page, 'library-list');
  await page.getByRole('searchbox').fill('tuba');
  await captureScreen(page, 'library-no-match');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Actions for Amazing Grace');
  await captureScreen(page, 'library-menu');
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await captureScreen(page, 'library-delete');
  await tapButton(page, 'Cancel');
  await chooseAction(page, 'Amazing Grace', 'Rename');
  await captureScreen(page, 'library-rename');
  await setDevSettings(page, { isDiskFull: true });
  await page.getByRole('textbox', { name: 'Title' }).fill('New Britain');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'library-action-failed');
});

test('Library with a damaged score and a full disk', async ({ page }) => {
  const [, damaged] = SCORES_BY_AGE_HOURS[3];
  const [, edited] = SCORES_BY_AGE_HOURS[4];
  await openFilledLibrary(page);
  await page.evaluate(async (id) => {
    await stavelet.services.database.query('DELETE FROM measures WHERE score_id = ?', [id]);
    await stavelet.stores.saving.getState().openScore(id, () => {});
  }, damaged.id);
  await tapButton(page, damaged.title);
  await captureScreen(page, 'library-recover');
  await tapButton(page, 'Not now');
  await setDevSettings(page, { isDiskFull: true });
  await page.evaluate(async (id) => {
    const result = await stavelet.stores.saving.getState().openScore(id, () => {});
    if (result.status === 'found') result.session.save({ ...result.score, composer: 'Traditional' });
  }, edited.id);
  await captureScreen(page, 'library-storage-full');
});
