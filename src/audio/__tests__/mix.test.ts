import { measureLoudness, measurePeak } from '@/scripts/samples/analysis';
import { LIMITER_THRESHOLD } from '@/src/playback/mix';
import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import { buildScore } from '@/src/score/buildScore';
import { INSTRUMENT_IDS } from '@/src/score/enums';
import type { Score } from '@/src/score/types';
import { renderExport, renderPlayback, sliceSeconds } from '@/testing/audio/renderAudio';
import { addDynamic, buildMelody, changePart } from '@/testing/audio/scoreEdits';

import { TAIL_SECONDS } from '../export/renderMix';

/** The flute plays in the first second and the cello in the third. */
const duet = buildScore(
  [
    { instrument: 'flute', staves: ['C5/4'] },
    { instrument: 'cello', staves: ['r/2 C3/4'] },
  ],
  { tempoBpm: 60 },
);
const longNote = buildMelody('C5/1', 'clarinetBb');

function measureDifference(left: Float32Array, right: Float32Array): number {
  return measurePeak(left.subarray(0, right.length).map((value, index) => value - right[index]));
}

describe.each([
  ['playback', (score: Score) => renderPlayback(score, 4)],
  ['export', renderExport],
])('%s', (_name, render) => {
  async function measurePartPeaks(score: Score): Promise<number[]> {
    const { left } = await render(score);
    return [measurePeak(sliceSeconds(left, 0, 1.9)), measurePeak(sliceSeconds(left, 2))];
  }

  it('is silent for a muted part', async () => {
    const [flutePeak, celloPeak] = await measurePartPeaks(changePart(duet, 0, { isMuted: true }));

    expect(flutePeak).toBeLessThan(1e-6);
    expect(celloPeak).toBeGreaterThan(0.02);
  });

  it('sounds a solo part alone, even if it is muted', async () => {
    const [flutePeak, celloPeak] = await measurePartPeaks(
      changePart(duet, 0, { isSolo: true, isMuted: true }),
    );

    expect(flutePeak).toBeGreaterThan(0.02);
    expect(celloPeak).toBeLessThan(1e-6);
  });

  it('scales one part by its volume', async () => {
    const [flutePeak, celloPeak] = await measurePartPeaks(duet);
    const peaks = await measurePartPeaks(changePart(duet, 0, { volume: duet.parts[0].volume / 2 }));

    expect(peaks).toEqual([expect.closeTo(flutePeak / 2, 4), expect.closeTo(celloPeak, 4)]);
  });

  it('pans the first part left and the last part right', async () => {
    const { left, right } = await render(duet);

    expect(measurePeak(sliceSeconds(left, 0, 1))).toBeGreaterThan(measurePeak(sliceSeconds(right, 0, 1)));
    expect(measurePeak(sliceSeconds(left, 2))).toBeLessThan(measurePeak(sliceSeconds(right, 2)));
  });

  it('plays 18 parts at fff without reaching the limiter', async () => {
    const parts = INSTRUMENT_IDS.slice(2).map((instrument) => ({
      instrument,
      staves: [instrument === 'drums' ? 'kick+crash snare kick+crash/2' : 'C4 G4 E4/2'],
    }));
    const { left, right } = await render(addDynamic(buildScore(parts), [0, 0], 'fff'));

    expect(Math.max(measurePeak(left), measurePeak(right))).toBeLessThan(LIMITER_THRESHOLD);
  });

  it('keeps 18 equal parts in unison at fff below full scale', async () => {
    const parts = Array.from({ length: 18 }, () => ({ instrument: 'trumpetBb' as const, staves: ['C5/2'] }));

    expect(measurePeak((await render(addDynamic(buildScore(parts), [0, 0], 'fff'))).left)).toBeLessThan(1);
  });
});

describe('export', () => {
  it('equals playback across the boundaries of its windows', async () => {
    const score = buildMelody('C4/4. E4+G4/2 C5~/8 | C5/1', 'violin');
    const played = await renderPlayback(score, 8.5);

    expect(measureDifference((await renderExport(score)).left, played.left)).toBeLessThan(0.002);
  });

  it('lasts as long as the score and its tail', async () => {
    expect((await renderExport(duet)).left).toHaveLength((4 + TAIL_SECONDS) * SAMPLE_RATE_HZ);
  });

  it('is silence of the right length when every part is muted', async () => {
    const { left } = await renderExport(changePart(longNote, 0, { isMuted: true }));

    expect([left.length, measurePeak(left)]).toEqual([(4 + TAIL_SECONDS) * SAMPLE_RATE_HZ, 0]);
  });
});

describe('while playing', () => {
  it('mutes a sounding note at once', async () => {
    const score = changePart(longNote, 0, { isMuted: true });
    const { left } = await renderPlayback(longNote, 2, {
      onTick: (seconds) => (seconds > 0.99 ? { score } : undefined),
    });

    expect(measurePeak(sliceSeconds(left, 0.9, 1))).toBeGreaterThan(0.02);
    expect(measurePeak(sliceSeconds(left, 1.02))).toBeLessThan(1e-6);
  });

  it('unmutes a sounding note at once', async () => {
    const { left } = await renderPlayback(changePart(longNote, 0, { isMuted: true }), 2, {
      onTick: (seconds) => (seconds > 0.99 ? { score: longNote } : undefined),
    });

    expect(measurePeak(sliceSeconds(left, 1.02, 1.1))).toBeGreaterThan(0.02);
  });

  it('silences sounding and scheduled notes on stop', async () => {
    const { left } = await renderPlayback(buildMelody('C5/8 D5 E5 F5 G5'), 2, {
      onTick: (seconds) => (seconds > 0.79 ? 'stop' : undefined),
    });

    expect(measurePeak(sliceSeconds(left, 0.82))).toBeLessThan(1e-6);
  });

  it('ends a held note sooner when the speed rises', async () => {
    const { left } = await renderPlayback(longNote, 4, { onTick: () => ({ speedPercent: 200 }) });

    expect(measurePeak(sliceSeconds(left, 2.1, 2.2))).toBeGreaterThan(0.02);
    expect(measurePeak(sliceSeconds(left, 2.8))).toBeLessThan(0.001);
  });

  it.each(['violin', 'piano'] as const)('holds a %s note to its new end when the speed falls', async (id) => {
    const score = buildMelody('C4/2', id);
    // The first 0.7 s are already scheduled, so the 1.94 s of the note become 3.18 s.
    const slowed = await renderPlayback(score, 4, { onTick: () => ({ speedPercent: 50 }) });
    const steady = await renderPlayback(score, 4, { speedPercent: (100 * 1.94) / 3.18 });

    expect(measureDifference(slowed.left, steady.left)).toBeLessThan(0.002);
  });

  it('follows a long drag of the volume slider', async () => {
    const { left } = await renderPlayback(longNote, 4, {
      onTick: (seconds) => ({ score: changePart(longNote, 0, { volume: 0.8 - seconds / 5 }) }),
    });

    expect(measureLoudness(sliceSeconds(left, 3)) / measureLoudness(left)).toBeLessThan(0.3);
  });

  it('loops without a gap or drift', async () => {
    const text = 'C5/2 E5 | G5/2 E5';
    const looped = await renderPlayback(buildMelody(text), 10, {
      loopRange: { firstMeasureIndex: 0, lastMeasureIndex: 1 },
      speedPercent: 200,
    });
    const writtenOut = await renderPlayback(buildMelody([text, text, text].join('|')), 10, {
      speedPercent: 200,
    });

    expect(measureDifference(looped.left, writtenOut.left)).toBeLessThan(1e-4);
  });

  it('schedules a dense score in batches that a phone accepts', async () => {
    const staves = [`C4+E4+G4/32 ${'C4+E4+G4 '.repeat(31)}`];
    const score = buildScore(Array.from({ length: 8 }, () => ({ instrument: 'violin' as const, staves })));

    expect(measurePeak(sliceSeconds((await renderPlayback(score, 2)).left, 1.9))).toBeGreaterThan(0.02);
  });
});
