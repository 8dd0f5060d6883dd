import { type Browser, expect, type Page } from '@playwright/test';

import { exportAudioInChromium } from '../scripts/convert/audioExportInChromium';
import { measurePeak } from '../scripts/samples/analysis';
import { TAIL_SECONDS } from '../src/audio/export/renderMix';
import { SAMPLE_RATE_HZ } from '../src/playback/sampleSets';
import { buildScore } from '../src/score/buildScore';
import type { AudioFileFormat } from '../src/types/audioServices';
import { measurePitchErrorCents } from '../testing/audio/measurePitch';
import { buildMelody, changePart } from '../testing/audio/scoreEdits';
import { openApp, test } from './support/app';

/** The clarinet plays A4 from 0 s and E5 from 4 s. The muted cello plays between them. */
const score = changePart(
  buildScore(
    [
      { instrument: 'clarinetBb', staves: ['A4/2 | E5/2'] },
      { instrument: 'cello', staves: ['r/2 C3/2'] },
    ],
    { tempoBpm: 60 },
  ),
  1,
  { isMuted: true },
);
const SCORE_SECONDS = 8;
const MAX_FILE_BYTE_COUNT = 2_000_000;

async function exportFile(browser: Browser, format: AudioFileFormat): Promise<Buffer> {
  const file = Buffer.alloc(MAX_FILE_BYTE_COUNT);
  let byteCount = 0;
  await exportAudioInChromium(browser, {
    score,
    format,
    writeChunk(bytes, byteOffset) {
      file.set(bytes, byteOffset);
      byteCount = Math.max(byteCount, byteOffset + bytes.length);
    },
  });
  return file.subarray(0, byteCount);
}

async function decodeLeftChannel(page: Page, file: Buffer): Promise<Float32Array> {
  const framesJson = await page.evaluate(
    async ({ base64, sampleRateHz }) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const buffer = await new OfflineAudioContext(2, 1, sampleRateHz).decodeAudioData(bytes.buffer);
      return JSON.stringify([...buffer.getChannelData(0)]);
    },
    { base64: file.toString('base64'), sampleRateHz: SAMPLE_RATE_HZ },
  );
  return Float32Array.from(JSON.parse(framesJson));
}

const SIGNATURES: Record<AudioFileFormat, string> = { wav: 'WAVE', mp3: 'ID3', m4a: 'mp4a' };

for (const format of ['wav', 'mp3', 'm4a'] as const) {
  test(`an exported ${format} file decodes to the length and notes of the score`, async ({
    browser,
    page,
  }) => {
    const file = await exportFile(browser, format);
    const frames = await decodeLeftChannel(page, file);
    const getSpan = (startSeconds: number, endSeconds: number) =>
      frames.subarray(startSeconds * SAMPLE_RATE_HZ, endSeconds * SAMPLE_RATE_HZ);

    expect(file.includes(SIGNATURES[format])).toBe(true);
    expect(frames.length / SAMPLE_RATE_HZ).toBeCloseTo(SCORE_SECONDS + TAIL_SECONDS, 1);
    expect(measurePeak(getSpan(0.5, 1.5))).toBeGreaterThan(0.02);
    expect(Math.abs(measurePitchErrorCents(getSpan(0.5, 1.5), 69))).toBeLessThan(10);
    expect(measurePeak(getSpan(2.5, 3.5))).toBeLessThan(0.001);
    expect(Math.abs(measurePitchErrorCents(getSpan(4.5, 5.5), 76))).toBeLessThan(10);
  });
}

test('a long export arrives in chunks of bounded size', async ({ browser }) => {
  const chunkSizes: number[] = [];
  await exportAudioInChromium(browser, {
    score: buildMelody('C5/1 |'.repeat(10)),
    format: 'wav',
    writeChunk: (bytes) => void chunkSizes.push(bytes.length),
  });

  expect(chunkSizes.length).toBeGreaterThan(10);
  expect(Math.max(...chunkSizes)).toBeLessThanOrEqual(512 * 1024);
});

test('the app exports again after a cancelled export', async ({ page }) => {
  await openApp(page);
  const outcomes = await page.evaluate(async (scoreJson) => {
    const controller = new AbortController();
    const request = { score: JSON.parse(scoreJson), format: 'mp3' as const, writeChunk: () => {} };
    const { renderAudio } = stavelet.services.audioExporter;
    const cancelled = await Promise.allSettled([
      renderAudio({ ...request, signal: controller.signal, onProgress: () => controller.abort() }),
    ]);
    return [...cancelled, ...(await Promise.allSettled([renderAudio(request)]))].map(({ status }) => status);
  }, JSON.stringify(score));

  expect(outcomes).toEqual(['rejected', 'fulfilled']);
});
