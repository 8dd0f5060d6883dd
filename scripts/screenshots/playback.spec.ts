import { tapButton, test } from '../../e2e/support/app';
import { chooseFromScoreMenu, openEditor, selectMeasures } from '../../e2e/support/editor';
import { buildMelody } from '../../testing/audio/scoreEdits';
import { captureScreen } from './captureScreen';

const score = buildMelody('G4/4 A4 B4 G4 | B4 C5 D5/2 | D5/4 C5 B4 A4 | G4/1', 'flute', {
  title: 'Morning study',
});

test('looping and practice options', async ({ page }) => {
  await openEditor(page, score);
  await selectMeasures(page, 1, 2);
  await page.getByRole('switch', { name: 'Loop', exact: true }).tap();
  await page.getByRole('switch', { name: 'Metronome' }).tap();
  await chooseFromScoreMenu(page, 'Practice');
  await page.getByRole('radio', { name: '75%' }).tap();
  await page.getByRole('switch', { name: /Speed up/ }).tap();
  await captureScreen(page, 'playback-practice');
  await tapButton(page, 'Done');
  await tapButton(page, 'Play');
  await page.getByRole('button', { name: 'Stop' }).waitFor();
  await captureScreen(page, 'playback-looping');
});

test('loading sounds', async ({ page }) => {
  await page.route(/\.flac/, () => {});
  await openEditor(page, score);
  await tapButton(page, 'Play');
  await captureScreen(page, 'playback-loading');
});

test('sounds that cannot be loaded', async ({ page }) => {
  await page.route(/\.flac/, (route) => route.abort());
  await openEditor(page, score);
  await tapButton(page, 'Play');
  await captureScreen(page, 'playback-failed');
});
