import { OfflineAudioContext } from 'node-web-audio-api';

import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';

const MAX_BATCH_NOTE_COUNT = 200;
const MAX_PARAM_EVENT_COUNT = 64;
const MAX_LOOKAHEAD_SECONDS = 1;
/** A buffer may be this many times longer than its note needs. */
const MAX_BUFFER_EXCESS_RATIO = 2;
const MAX_SHORT_BUFFER_SECONDS = 0.5;

function assertSafe(isSafe: boolean, violation: string): void {
  if (!isSafe) throw new Error(`unsafe on a phone: ${violation}`);
}

function forbidAssignment(target: object, name: string): void {
  Object.defineProperty(target, name, { get: () => undefined, set: () => assertSafe(false, name) });
}

/** Runs `check` before each call of a method of `target`. */
function checkCalls<Target extends object>(
  target: Target,
  name: keyof Target,
  check: (...args: number[]) => void,
) {
  const method = target[name] as (...args: number[]) => unknown;
  Object.defineProperty(target, name, {
    value: (...args: number[]) => {
      check(...args);
      return method.apply(target, args);
    },
  });
}

/**
 * Renders real audio, and throws on each use of Web Audio that react-native-audio-api gets wrong.
 * It stands in for a live context: a test moves `currentTime`, and renders when it has finished.
 */
export function createPhoneSafeContext(seconds: number) {
  const context = new OfflineAudioContext(2, Math.ceil(seconds * SAMPLE_RATE_HZ), SAMPLE_RATE_HZ);
  let batch = { seconds: 0, noteCount: 0 };

  function checkStart(startSeconds: number): void {
    if (batch.seconds !== live.currentTime) batch = { seconds: live.currentTime, noteCount: 0 };
    assertSafe(live.state === 'running', 'a note on a suspended context');
    assertSafe(++batch.noteCount <= MAX_BATCH_NOTE_COUNT, 'too many notes in one batch');
    assertSafe(startSeconds <= live.currentTime + MAX_LOOKAHEAD_SECONDS, 'a note beyond the lookahead');
  }

  const live = {
    currentTime: 0,
    state: 'suspended',
    destination: context.destination,
    resume: async () => void (live.state = 'running'),
    suspend: async () => void (live.state = 'suspended'),
    startRendering: () => context.startRendering(),
    createStereoPanner: () => context.createStereoPanner(),
    createWaveShaper: () => context.createWaveShaper(),
    createDynamicsCompressor: () => assertSafe(false, 'createDynamicsCompressor'),

    createBuffer(channelCount: number, frameCount: number, sampleRateHz: number) {
      assertSafe(sampleRateHz === SAMPLE_RATE_HZ, 'a buffer at another sample rate');
      const buffer = context.createBuffer(channelCount, frameCount, sampleRateHz);
      checkCalls(buffer, 'copyToChannel', () => assertSafe(false, 'copyToChannel'));
      return buffer;
    },

    createGain() {
      const node = context.createGain();
      let eventTimes: number[] = [];
      for (const name of ['setValueAtTime', 'linearRampToValueAtTime', 'setTargetAtTime'] as const) {
        checkCalls(node.gain, name, (_value, eventSeconds) => {
          eventTimes = [...eventTimes, eventSeconds].filter((time) => time >= live.currentTime);
          assertSafe(eventTimes.length <= MAX_PARAM_EVENT_COUNT, 'too many events on a parameter');
        });
      }
      checkCalls(node.gain, 'cancelScheduledValues', (cancelSeconds) => {
        eventTimes = eventTimes.filter((time) => time < cancelSeconds);
      });
      return node;
    },

    createBufferSource() {
      const source = context.createBufferSource();
      let startSeconds = Infinity;
      let offsetSeconds = 0;
      ['loop', 'onended', 'onEnded'].forEach((name) => forbidAssignment(source, name));
      checkCalls(source, 'start', (when, offset = 0) => {
        [startSeconds, offsetSeconds] = [when, offset];
        checkStart(when);
      });
      checkCalls(source, 'stop', (stopSeconds) => {
        assertSafe(stopSeconds > startSeconds, 'a source stopped before its start');
        const neededSeconds = offsetSeconds + (stopSeconds - startSeconds) * source.playbackRate.value;
        const maxSeconds = Math.max(MAX_SHORT_BUFFER_SECONDS, neededSeconds * MAX_BUFFER_EXCESS_RATIO);
        assertSafe((source.buffer?.duration ?? 0) <= maxSeconds, 'a buffer much longer than its note');
      });
      return source;
    },
  };
  return live;
}
