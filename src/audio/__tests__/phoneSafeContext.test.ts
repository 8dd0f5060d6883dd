import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import { createPhoneSafeContext } from '@/testing/audio/phoneSafeContext';

type Context = ReturnType<typeof createPhoneSafeContext>;

function repeat(count: number, action: (index: number) => void): void {
  for (let index = 0; index < count; index++) action(index);
}

function playBuffer(
  context: Context,
  bufferSeconds: number,
  startSeconds: number,
  stopSeconds: number,
): void {
  const source = context.createBufferSource();
  source.buffer = context.createBuffer(1, bufferSeconds * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
  source.start(startSeconds);
  source.stop(stopSeconds);
}

it.each<[string, (context: Context) => unknown]>([
  ['loop', (context) => (context.createBufferSource().loop = true)],
  ['onended', (context) => (context.createBufferSource().onended = () => {})],
  [
    'copyToChannel',
    (context) => context.createBuffer(1, 1, SAMPLE_RATE_HZ).copyToChannel(new Float32Array(1), 0),
  ],
  ['createDynamicsCompressor', (context) => context.createDynamicsCompressor()],
  ['a buffer at another sample rate', (context) => context.createBuffer(1, 1, 48_000)],
  ['a buffer much longer than its note', (context) => playBuffer(context, 4, 0, 1)],
  ['a source stopped before its start', (context) => playBuffer(context, 1, 0.5, 0.25)],
  ['a note beyond the lookahead', (context) => playBuffer(context, 1, 5, 6)],
  ['too many notes in one batch', (context) => repeat(201, () => context.createBufferSource().start(0))],
  [
    'a note on a suspended context',
    (context) => {
      void context.suspend();
      playBuffer(context, 1, 0, 1);
    },
  ],
  [
    'too many events on a parameter',
    (context) => {
      const { gain } = context.createGain();
      repeat(65, (index) => gain.setValueAtTime(1, index));
    },
  ],
])('rejects %s', async (violation, callContext) => {
  const context = createPhoneSafeContext(1);
  await context.resume();

  expect(() => callContext(context)).toThrow(`unsafe on a phone: ${violation}`);
});
