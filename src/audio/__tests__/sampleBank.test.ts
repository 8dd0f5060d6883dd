import { createPhoneSafeContext } from '@/testing/audio/phoneSafeContext';
import { decodeSampleSet } from '@/testing/audio/renderAudio';

import { createSampleBank, findZone } from '../sampleBank';

it('decodes a set once for overlapping requests', async () => {
  const decode = jest.fn(decodeSampleSet);
  const bank = createSampleBank(decode);
  await Promise.all([bank.loadOnly(['oboe']), bank.loadOnly(['oboe'])]);

  expect(decode).toHaveBeenCalledTimes(1);
});

it('releases a set that is no longer requested, even while it decodes', async () => {
  const bank = createSampleBank(decodeSampleSet);
  await Promise.all([bank.loadOnly(['oboe']), bank.loadOnly(['metronome'])]);

  expect([bank.isLoaded('oboe'), bank.isLoaded('metronome')]).toEqual([false, true]);
});

it('decodes again after a failure', async () => {
  const bank = createSampleBank(jest.fn(decodeSampleSet).mockRejectedValueOnce(new Error('read failed')));
  await Promise.allSettled([bank.loadOnly(['oboe'])]);
  await bank.loadOnly(['oboe']);

  expect(bank.isLoaded('oboe')).toBe(true);
});

it('reuses a buffer until long notes have pushed it out of the cache', async () => {
  const bank = createSampleBank(decodeSampleSet);
  const context = createPhoneSafeContext(1);
  const getBuffer = (key: number, seconds: number) =>
    bank.getBuffer(context, 'oboe', findZone('oboe', key), seconds);
  await bank.loadOnly(['oboe']);
  const buffer = getBuffer(60, 0.8);
  expect(getBuffer(60, 0.9) === buffer).toBe(true);

  [66, 72].forEach((key) => getBuffer(key, 60));
  expect(getBuffer(60, 0.9) === buffer).toBe(false);
});
