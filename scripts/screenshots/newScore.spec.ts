import { openApp, tapButton, test } from '../../e2e/support/app';
import { captureScreen } from './captureScreen';

test('New Score', async ({ page }) => {
  const tapCreate = () => page.getByRole('button', { name: 'Create', exact: true }).last().tap();
  await openApp(page, '/new-score');
  await captureScreen(page, 'new-score-defaults');

  await tapCreate();
  await captureScreen(page, 'new-score-title-error');

  await page.getByRole('textbox', { name: 'Title' }).fill('Serenade');
  await page.getByRole('radio', { name: 'Wind quintet' }).tap();
  await captureScreen(page, 'new-score-template');

  await tapButton(page, 'Add instrument');
  await captureScreen(page, 'new-score-instrument-picker');
  await tapButton(page, 'Harp');

  await tapButton(page, 'Key: C major');
  await captureScreen(page, 'new-score-key');
  await page.getByRole('radio', { name: 'E♭ major' }).tap();

  await tapButton(page, 'Time signature: 4/4');
  await captureScreen(page, 'new-score-time-signature');
  await page.getByRole('radio', { name: '6/8' }).tap();

  await tapButton(page, 'Pickup: None');
  await captureScreen(page, 'new-score-pickup');
  await page.getByRole('menuitem', { name: 'Dotted quarter note' }).tap();

  await page.getByRole('textbox', { name: 'Tempo (BPM)' }).fill('400');
  await page.getByRole('textbox', { name: 'Measures' }).fill('0');
  await page.getByText('Enter a whole number from 1 to').scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-score-field-errors');

  await tapButton(page, 'Cancel');
  await captureScreen(page, 'new-score-discard');
});
