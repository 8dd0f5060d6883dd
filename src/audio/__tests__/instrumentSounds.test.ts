import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { measureLoudness, measurePeak } from '@/scripts/samples/analysis';
import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import { buildScore } from '@/src/score/buildScore';
import { INSTRUMENT_IDS } from '@/src/score/enums';
import { INSTRUMENTS } from '@/src/score/instruments';
import { C_MAJOR, spellInKey } from '@/src/score/key';
import { formatPitch, parsePitch } from '@/src/score/pitch';
import type { InstrumentId } from '@/src/score/types';
import { measurePitchErrorCents } from '@/testing/audio/measurePitch';
import { decodeSampleSet, renderPlayback, SAMPLE_DIRECTORY, sliceSeconds } from '@/testing/audio/renderAudio';
import { buildMelody, changeEvent } from '@/testing/audio/scoreEdits';

const PITCHED_IDS = INSTRUMENT_IDS.filter((id) => id !== 'drums');
const SUSTAINED_IDS = PITCHED_IDS.filter((id) => !['piano', 'harpsichord', 'harp', 'guitar'].includes(id));
const AUDIBLE_AMPLITUDE = 0.001;

function getTestKeys(id: InstrumentId): number[] {
  const { lowestKey, highestKey } = INSTRUMENTS[id].range;
  return [lowestKey, Math.round((lowestKey + highestKey) / 2), highestKey];
}

function formatMidiKey(key: number): string {
  return formatPitch(spellInKey(key, C_MAJOR));
}

/** Renders `text` with the pitch of `key` in place of each "X". */
async function renderKey(
  id: InstrumentId,
  key: number,
  text: string,
  seconds: number,
): Promise<Float32Array> {
  const score = buildMelody(text.replaceAll('X', formatMidiKey(key)), id);
  return (await renderPlayback(score, seconds)).left;
}

/** A click is a spike in the second difference of the signal. */
function measureRoughness(frames: Float32Array): number {
  return measurePeak(frames.subarray(2).map((value, index) => value - 2 * frames[index + 1] + frames[index]));
}

describe.each(PITCHED_IDS)('%s', (id) => {
  it.each(getTestKeys(id))('sounds key %i within 10 cents', async (key) => {
    const frames = await renderKey(id, key, 'X/2', 1.3);

    expect(Math.abs(measurePitchErrorCents(sliceSeconds(frames, 0.1), key))).toBeLessThan(10);
  });

  it('starts within 2 ms of the beat', async () => {
    const frames = await renderKey(id, getTestKeys(id)[1], 'r X', 1.1);
    const onsetSeconds = frames.findIndex((value) => Math.abs(value) > AUDIBLE_AMPLITUDE) / SAMPLE_RATE_HZ;

    expect(Math.abs(onsetSeconds - 1)).toBeLessThan(0.002);
  });

  it('is within 2 dB of a clarinet in the same mix', async () => {
    const pitch = formatMidiKey(getTestKeys(id)[1]);
    const score = buildScore([
      { instrument: id, staves: [`${pitch}/2`] },
      { instrument: 'clarinetBb', staves: ['r/1 | C5/2'] },
    ]);
    const { left, right } = await renderPlayback(score, 3);
    const ratio = measureLoudness(sliceSeconds(left, 0, 2)) / measureLoudness(sliceSeconds(right, 2));

    expect(Math.abs(20 * Math.log10(ratio))).toBeLessThan(2);
  });

  it('has no click in a 10 s note or its release', async () => {
    const frames = await renderKey(id, getTestKeys(id)[1], 'X~/1 | X~/1 | X/2', 11);
    const firstPassRoughness = measureRoughness(sliceSeconds(frames, 0, 1.5));

    expect(measureRoughness(sliceSeconds(frames, 1.5))).toBeLessThan(1.5 * firstPassRoughness);
  });
});

describe.each(SUSTAINED_IDS)('the loop of %s', (id) => {
  it.each(getTestKeys(id))('sounds key %i within 10 cents', async (key) => {
    const frames = await renderKey(id, key, 'X/1', 3.9);

    expect(Math.abs(measurePitchErrorCents(sliceSeconds(frames, 1.9), key))).toBeLessThan(10);
  });
});

it('detects a note that is a semitone above the expected key', async () => {
  expect(measurePitchErrorCents(await renderKey('clarinetBb', 61, 'X/2', 1.3), 60)).toBeCloseTo(100, -1);
});

it.each(SUSTAINED_IDS)('%s keeps its level to the end of a 10 s note', async (id) => {
  const frames = await renderKey(id, getTestKeys(id)[1], 'X~/1 | X~/1 | X/2', 10);
  const ratio = measureLoudness(sliceSeconds(frames, 8.5)) / measureLoudness(sliceSeconds(frames, 0, 1.5));

  expect(Math.abs(ratio - 1)).toBeLessThan(0.15);
});

it('sounds a key outside the range of its instrument in tune', async () => {
  const frames = await renderKey('tuba', 84, 'X/2', 1.3);

  expect(Math.abs(measurePitchErrorCents(frames, 84))).toBeLessThan(10);
});

it.each([0, 27, 35, 58, 81, 87, 127])('sounds drum key %i', async (drumKey) => {
  const score = changeEvent(buildMelody('snare', 'drums'), [0, 0], {
    notes: [{ pitch: parsePitch('C5'), drumKey }],
  });

  expect(measurePeak((await renderPlayback(score, 0.5)).left)).toBeGreaterThan(0.005);
});

it('bundles at most 25 MB of samples', () => {
  const names = readdirSync(SAMPLE_DIRECTORY, { recursive: true, encoding: 'utf8' });

  expect(names.reduce((sum, name) => sum + statSync(path.join(SAMPLE_DIRECTORY, name)).size, 0)).toBeLessThan(
    25e6,
  );
});

it('decodes a string quartet into less than 20 MB', async () => {
  const buffers = await Promise.all((['violin', 'viola', 'cello'] as const).map(decodeSampleSet));

  expect(buffers.reduce((sum, buffer) => sum + buffer.getChannelData(0).byteLength, 0)).toBeLessThan(20e6);
});
