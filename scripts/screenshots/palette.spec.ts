import type { Page } from '@playwright/test';

import { tapButton, test } from '../../e2e/support/app';
import { applyPaletteMark, openEditor, tapScore } from '../../e2e/support/editor';
import { buildScore } from '../../src/score/buildScore';
import { createFraction } from '../../src/score/fraction';
import { captureScreen } from './captureScreen';

const CATEGORY_NAMES = [
  'Text',
  'Dynamics',
  'Marks',
  'Lines',
  'Tuplets',
  'Repeats',
  'Measures',
  'Key',
  'Time',
  'Clef',
  'Chords',
  'Remove',
];
/** The categories that have controls below their tiles. */
const SCROLLED_CONTROL_NAMES: Record<string, string> = {
  Marks: 'Finger 5',
  Repeats: 'Ending plays on pass 1',
  Measures: 'Increase measure length',
  Time: 'Increase beats',
};

function openSong(page: Page): Promise<void> {
  const music = 'D4/4 | G4/2 B4/8 G4 | B4/2 A4/4 | G4/2 E4/4 | D4/2 D4/4 | G4/2 B4/8 G4 | B4/2 A4/4 | D5/2.';
  return openEditor(
    page,
    buildScore([{ instrument: 'voice', staves: [music] }], {
      title: 'Amazing Grace',
      key: { fifths: 1, mode: 'major' },
      timeSignature: { numerator: 3, denominator: 4 },
      pickupLength: createFraction(1, 4),
      tempoBpm: 84,
    }),
  );
}

test('Palette categories', async ({ page }) => {
  await openSong(page);
  await tapScore(page, { measure: 1 });
  await applyPaletteMark(page, 'Dynamics', 'Mezzo forte');
  await applyPaletteMark(page, 'Marks', 'Tenuto');
  await applyPaletteMark(page, 'Lines', 'Slur');
  await applyPaletteMark(page, 'Repeats', 'Start repeat');
  const palette = page.getByTestId('palette');
  const hasTabs = (await palette.getByRole('tab').count()) > 0;
  for (const name of CATEGORY_NAMES) {
    if (hasTabs) await palette.getByRole('tab', { name, exact: true }).tap();
    else
      await palette
        .getByRole('heading', { name, exact: true })
        .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, `palette-${name.toLowerCase()}`);
    if (!hasTabs || !(name in SCROLLED_CONTROL_NAMES)) continue;
    await palette.getByLabel(SCROLLED_CONTROL_NAMES[name], { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen(page, `palette-${name.toLowerCase()}-scrolled`);
  }
});

test('text entry', async ({ page }) => {
  await openSong(page);
  const typeEntry = async (itemName: string, text: string, screenName: string) => {
    await applyPaletteMark(page, 'Text', itemName);
    await page.getByRole('textbox').first().pressSequentially(text);
    await captureScreen(page, `text-entry-${screenName}`);
    await tapButton(page, 'Done');
  };
  await typeEntry('Tempo', 'Andante', 'tempo');
  await typeEntry('Lyrics', 'A-maz-ing_ grace, how sweet the sou', 'lyrics');
  await tapScore(page, { measure: 1 });
  await typeEntry('Chord symbol', 'G   G7/B   C', 'chords');
  await typeEntry('Text above', 'dolce', 'text');
  await typeEntry('Rehearsal', '', 'rehearsal');
  await tapScore(page, { measure: 4 });
  await typeEntry('Chord symbol', 'H7 ', 'chord-error');
});
