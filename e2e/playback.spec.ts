import { expect, type Page } from '@playwright/test';

import type { LoggingSamplePlayer, NoteOn } from '../dev/audio/loggingSamplePlayer';
import { METRONOME_PART_ID } from '../src/playback/mix';
import { METRONOME_KEYS } from '../src/playback/sampleSets';
import { buildScore } from '../src/score/buildScore';
import { buildMelody } from '../testing/audio/scoreEdits';
import { tapButton, test } from './support/app';
import { chooseFromScoreMenu, enterMusic, getScoreView, openEditor, selectMeasures } from './support/editor';

const duet = buildScore([
  { instrument: 'flute', staves: ['C5/2 D5'] },
  { instrument: 'cello', staves: ['C3/2 D3'] },
]);

function readNoteOns(page: Page, partId?: string): Promise<NoteOn[]> {
  return page.evaluate(
    (id) => (stavelet.services.samplePlayer as LoggingSamplePlayer).getNoteOns(id),
    partId,
  );
}

async function readKeys(page: Page, partId?: string): Promise<number[]> {
  return (await readNoteOns(page, partId)).map((noteOn) => noteOn.key);
}

async function turnOnSwitch(page: Page, name: string): Promise<void> {
  await page.getByRole('switch', { name, exact: true }).tap();
}

async function playToEnd(page: Page): Promise<void> {
  await page.evaluate(() => (stavelet.services.samplePlayer as LoggingSamplePlayer).clearNoteOns());
  await tapButton(page, 'Play');
  await expect.poll(() => readKeys(page)).not.toEqual([]);
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
}

/** A busy machine can stall the scheduler, which lengthens a gap but never shortens one. */
function getShortestGapSeconds(noteOns: readonly NoteOn[]): number {
  return Math.min(
    ...noteOns.slice(1).map((noteOn, index) => noteOn.startSeconds - noteOns[index].startSeconds),
  );
}

test('acceptance check 6: a loop of measures 2–3 repeats at half tempo with clicks', async ({ page }) => {
  const timeSignature = { numerator: 2, denominator: 4 };
  const score = buildMelody('C5/2 | D5/2 | E5/2 | F5/2', 'flute', { tempoBpm: 120, timeSignature });
  await openEditor(page, score);
  await selectMeasures(page, 2, 3);
  await turnOnSwitch(page, 'Loop');
  await turnOnSwitch(page, 'Metronome');
  await chooseFromScoreMenu(page, 'Practice');
  await page.getByRole('radio', { name: '50%' }).tap();
  await tapButton(page, 'Done');
  await tapButton(page, 'Play');
  await expect.poll(async () => (await readKeys(page, score.parts[0].id)).length).toBeGreaterThanOrEqual(5);
  await tapButton(page, 'Stop');

  const notes = await readNoteOns(page, score.parts[0].id);
  const clicks = await readNoteOns(page, METRONOME_PART_ID);
  const { accent, beat } = METRONOME_KEYS;
  expect(notes.slice(0, 5).map(({ key }) => key)).toEqual([74, 76, 74, 76, 74]);
  expect(getShortestGapSeconds(notes)).toBeCloseTo(2, 3);
  expect(clicks.slice(0, 4).map(({ key }) => key)).toEqual([accent, beat, accent, beat]);
  expect(getShortestGapSeconds(clicks)).toBeCloseTo(1, 3);
});

test('a melody plays from its beginning right after it is entered', async ({ page }) => {
  await openEditor(page, buildMelody('|', 'piano', { tempoBpm: 240 }));
  await enterMusic(page, 'C4/4 E4 G4');
  await expect.poll(() => readKeys(page)).toEqual([60, 64, 67]);
  await playToEnd(page);

  expect(await readKeys(page)).toEqual([60, 64, 67]);
});

for (const [control, expectedKeys] of [
  ['Mute Flute', [48, 50]],
  ['Solo Flute', [72, 74]],
] as const) {
  test(`${control} in the mixer decides which part the sample player logs`, async ({ page }) => {
    await openEditor(page, duet);
    await tapButton(page, 'Mixer');
    await turnOnSwitch(page, control);
    await page.goBack();
    await playToEnd(page);

    expect(await readKeys(page)).toEqual(expectedKeys);
  });
}

test('the score scrolls to keep the playhead in view', async ({ page }) => {
  await openEditor(page, buildMelody('C5/8 D5 E5 F5 G5 F5 E5 D5 |'.repeat(40), 'flute', { tempoBpm: 300 }));
  await tapButton(page, 'Play');

  await expect
    .poll(() => page.getByTestId('score-scroll').evaluate((view) => view.scrollTop))
    .toBeGreaterThan(0);
  await expect(getScoreView(page).getByTestId('playhead')).toBeInViewport();
});

test('leaving the Editor stops playback', async ({ page }) => {
  await openEditor(page, buildMelody('C5/1 |'.repeat(40)));
  await tapButton(page, 'Play');
  await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
  await page.goBack();

  await expect.poll(() => page.evaluate(() => stavelet.stores.playback.getState().status)).toBe('stopped');
});
