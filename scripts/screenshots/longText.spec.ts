import { openApp, tapButton, test } from '../../e2e/support/app';
import { addScore } from '../../e2e/support/scores';
import { buildScore } from '../../src/score/buildScore';
import { captureScreen } from './captureScreen';

const PART_COUNT = 18;
const TITLE =
  'Sinfonia concertante for two violins, viola, cello and chamber orchestra in E-flat major, first movement: Allegro';

const orchestra = buildScore(
  Array.from({ length: PART_COUNT }, () => ({
    instrument: 'violin' as const,
    staves: ['C5/4 D5 E5 F5 | G5/1'],
  })),
  { title: TITLE, composer: 'Joseph Bologne, Chevalier de Saint-Georges' },
);
const parts = orchestra.parts.map((part, index) => ({
  ...part,
  name: `Violino concertante ${index + 1} (con sordino)`,
  isMuted: index === 0,
}));

test('a long title and many parts with long names', async ({ page }) => {
  await openApp(page);
  await addScore(page, { ...orchestra, parts });
  await tapButton(page, `Actions for ${TITLE}`);
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await captureScreen(page, 'long-delete');
  await tapButton(page, 'Cancel');

  await tapButton(page, TITLE);
  await tapButton(page, 'Score menu');
  await page.getByRole('menuitem', { name: 'Instruments', exact: true }).tap();
  await captureScreen(page, 'long-instruments');
  await tapButton(page, 'Done');

  await tapButton(page, 'Export');
  await page.getByRole('radio', { name: 'Part', exact: true }).tap();
  await captureScreen(page, 'long-export-part');
  await tapButton(page, `Part: ${parts[0].name}`);
  await captureScreen(page, 'long-export-part-menu');
  await page.getByRole('menuitem', { name: parts[PART_COUNT - 1].name }).tap();
  await page.getByRole('radio', { name: 'MIDI' }).tap();
  await captureScreen(page, 'long-export-mix');
  await tapButton(page, 'Save');
  await page.getByText('Your file is ready').waitFor();
  await captureScreen(page, 'long-export-done');
});
