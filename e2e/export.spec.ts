import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { buildScore } from '../src/score/buildScore';
import type { Measure, Score } from '../src/score/types';
import { createDuet } from '../testing/files/transferScores';
import { openApp, tapButton, test } from './support/app';
import { readScore } from './support/scores';
import { chooseFile, openExportSheet, shareExport } from './support/transfer';

const A4_WIDTH_INCHES = 8.27;
const PNG_WIDTH_OFFSET = 16;

/** Returns the pitch in Hz of the decoded `file` around each of `times`, by autocorrelation. */
function measurePitches(page: Page, file: Buffer, times: readonly number[]): Promise<number[]> {
  return page.evaluate(
    async ([bytes, seconds]) => {
      const audio = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(
        Uint8Array.from(bytes).buffer,
      );
      return seconds.map((time) => {
        const samples = audio.getChannelData(0).subarray(time * audio.sampleRate);
        // These lags span 496 to 735 Hz: less than an octave, so the peak is unambiguous.
        const lags = Array.from({ length: 30 }, (_, index) => 60 + index);
        const sums = lags.map((lag) =>
          samples.subarray(0, 4096).reduce((sum, sample, index) => sum + sample * samples[index + lag], 0),
        );
        return audio.sampleRate / lags[sums.indexOf(Math.max(...sums))];
      });
    },
    [[...file], times] as const,
  );
}

function createSong(): Score {
  const score = buildScore(
    [{ instrument: 'piano', staves: ['C5/4. D5/8 E5+G5/2 | F#5/1', 'C3/1 | D3/2 A3'] }],
    {
      title: 'Song',
    },
  );
  const [{ id: partId }] = score.parts;
  const syllables = [['Sing', 'a', 'song'], ['café']];
  const measures = score.measures.map((measure, measureIndex): Measure => {
    const [upperStaff, lowerStaff] = measure.parts[partId].staves;
    const events = upperStaff.voices[0].events.map((event, index) => ({
      ...event,
      lyrics: [{ verse: 1, text: syllables[measureIndex][index], syllabic: 'single' as const }],
    }));
    const dynamic = { kind: 'dynamic', offset: events[0].offset, value: ['mf', 'pp'][measureIndex] } as const;
    const staves = [{ ...upperStaff, voices: [{ number: 1, events }], directions: [dynamic] }, lowerStaff];
    return { ...measure, parts: { [partId]: { staves } } };
  });
  return { ...score, measures };
}

function listStaves({ measures, parts }: Score) {
  return measures.map((measure) => measure.parts[parts[0].id].staves);
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance check 9: a free user sees an ad, then shares a valid PDF', async ({ page }) => {
  await openExportSheet(page, createDuet('Air', 100));
  const pageCount = parseInt(await page.getByText(/^\d+ pages$/).innerText());

  const sharedFile = shareExport(page, 'PDF');
  await expect(page.getByTestId('fake-ad')).toBeVisible();
  const { name, content } = await sharedFile;

  await expect(page.getByTestId('fake-ad')).toBeHidden();
  const text = content.toString('latin1');
  expect(name).toBe('Air.pdf');
  expect(text).toMatch(/^%PDF-.*%%EOF\s*$/s);
  expect(text.match(/\/Type \/Page\b/g)).toHaveLength(pageCount);
});

test('acceptance check 10: an ad-free user exports an MP3 that plays the score, with no ad', async ({
  page,
}) => {
  await page.evaluate(() => stavelet.stores.entitlement.getState().buyPlan());
  await openExportSheet(page, buildScore([{ instrument: 'flute', staves: ['C5/2 E5'] }], { title: 'Air' }));
  const statuses = await page.evaluateHandle(() => {
    const seenStatuses = new Set<string | undefined>();
    stavelet.stores.exporting.subscribe(({ job }) => seenStatuses.add(job?.status));
    return seenStatuses;
  });

  const { name, content } = await shareExport(page, 'MP3');

  expect(name).toBe('Air.mp3');
  expect(await statuses.evaluate((seen) => [...seen])).toEqual(['queued', 'rendering', 'done']);
  const keys = (await measurePitches(page, content, [0.5, 1.5])).map(
    (hertz) => 69 + 12 * Math.log2(hertz / 440),
  );
  expect(keys.map(Math.round)).toEqual([72, 76]);
  await tapButton(page, 'Play audio');
  await expect(page.getByRole('button', { name: 'Stop audio' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play audio' })).toBeVisible();
});

test('acceptance check 11: a piano score keeps its notes, lyrics and dynamics through MusicXML', async ({
  page,
}) => {
  const score = createSong();
  await openExportSheet(page, score);
  const file = await shareExport(page, 'MusicXML');
  await openApp(page);

  await tapButton(page, 'Import');
  await chooseFile(page, file);
  await expect(page.getByText('nothing left out')).toBeVisible();
  await tapButton(page, 'Open score');

  await expect(page).toHaveURL(/\/score\/[^/]+$/);
  const importedScore = await readScore(page, page.url().split('/').at(-1)!);
  expect(importedScore.id).not.toBe(score.id);
  expect(listStaves(importedScore)).toEqual(listStaves(score));
});

test('the pages of all parts are shared as a ZIP of images of at least 200 dpi', async ({ page }) => {
  await openExportSheet(page, createDuet('<b>A & B</b> / "C"'));
  await page.getByRole('radio', { name: 'All' }).tap();

  const { name, content } = await shareExport(page, 'PNG');

  const images = Object.values(unzipSync(content)).map((image) => Buffer.from(image));
  expect(name).toBe('_b_A & B_b_ _ _C_ - Parts.zip');
  expect(images).toHaveLength(2);
  expect(images[0].equals(images[1])).toBe(false);
  expect(images[0].readUInt32BE(PNG_WIDTH_OFFSET) / A4_WIDTH_INCHES).toBeGreaterThanOrEqual(200);
});
