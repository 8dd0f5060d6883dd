import { createPhoneSafeContext } from '@/testing/audio/phoneSafeContext';
import { decodeSampleSet } from '@/testing/audio/renderAudio';

import { createSamplePlayer } from '../samplePlayer';

function createPlayer() {
  const context = createPhoneSafeContext(1);
  return { context, player: createSamplePlayer(() => context, decodeSampleSet) };
}

beforeEach(() => jest.useFakeTimers());

it('waits for an output that starts after resume has resolved', async () => {
  const { context, player } = createPlayer();
  context.resume = async () => void setTimeout(() => (context.state = 'running'), 100);
  const isRunningOnResume = player.resume().then(player.isRunning);
  await jest.advanceTimersByTimeAsync(200);

  expect(await isRunningOnResume).toBe(true);
});

it('fails to resume when the output never starts', async () => {
  const { context, player } = createPlayer();
  context.resume = async () => undefined;

  await Promise.all([expect(player.resume()).rejects.toThrow('still suspended'), jest.runAllTimersAsync()]);
});

it('closes the output after it has been idle', async () => {
  const { player } = createPlayer();
  await player.resume();
  player.suspend();
  await jest.runAllTimersAsync();

  expect(player.isRunning()).toBe(false);
});

it('keeps the output open when it resumes before the idle delay ends', async () => {
  const { player } = createPlayer();
  await player.resume();
  player.suspend();
  await player.resume();
  await jest.runAllTimersAsync();

  expect(player.isRunning()).toBe(true);
});
