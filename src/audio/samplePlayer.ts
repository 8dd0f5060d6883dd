import { limitAmplitude } from '@/src/playback/mix';
import type { SamplePlayer } from '@/src/types/audioServices';

import { createMixer, type Mixer } from './mixer';
import { createSampleBank, type DecodeSampleSet } from './sampleBank';
import type { LiveAudioContext, WebAudioContext, WebAudioNode } from './webAudio';

/** The limiter's curve covers amplitudes up to this many times full scale. */
const LIMITER_INPUT_RANGE = 4;
const LIMITER_POINT_COUNT = 1025;
/** Keeps the output open between key presses, since reopening it delays the next note. */
const SUSPEND_DELAY_MS = 30_000;
const START_POLL_INTERVAL_MS = 5;
const MAX_START_POLL_COUNT = 400;

/** On Android, `resume` resolves while the output stream is still starting, and also when it has failed. */
async function resumeContext(context: LiveAudioContext): Promise<void> {
  await context.resume();
  for (let pollCount = 0; context.state !== 'running'; pollCount++) {
    if (pollCount === MAX_START_POLL_COUNT) throw new Error(`audio context is still ${context.state}`);
    await new Promise((resolve) => setTimeout(resolve, START_POLL_INTERVAL_MS));
  }
}

/** Returns the input of a limiter that feeds the destination of `context`. */
function createLimiter(context: WebAudioContext): WebAudioNode {
  const input = context.createGain();
  const shaper = context.createWaveShaper();
  input.gain.value = 1 / LIMITER_INPUT_RANGE;
  shaper.curve = new Float32Array(LIMITER_POINT_COUNT).map((_, index) =>
    limitAmplitude(LIMITER_INPUT_RANGE * ((2 * index) / (LIMITER_POINT_COUNT - 1) - 1)),
  );
  input.connect(shaper);
  shaper.connect(context.destination);
  return input;
}

/** `createContext` runs at the first sound, so that opening a score does not interrupt other apps' audio. */
export function createSamplePlayer(
  createContext: () => LiveAudioContext,
  decodeSampleSet: DecodeSampleSet,
): SamplePlayer {
  const bank = createSampleBank(decodeSampleSet);
  let output: { context: LiveAudioContext; mixer: Mixer } | undefined;
  let suspendTimer: ReturnType<typeof setTimeout> | undefined;

  function createOutput() {
    const context = createContext();
    return { context, mixer: createMixer(context, bank, createLimiter(context)) };
  }

  return {
    loadOnly: bank.loadOnly,
    isLoaded: bank.isLoaded,

    async resume() {
      clearTimeout(suspendTimer);
      output ??= createOutput();
      if (output.context.state !== 'running') await resumeContext(output.context);
    },

    suspend() {
      clearTimeout(suspendTimer);
      if (output) suspendTimer = setTimeout(() => void output?.context.suspend(), SUSPEND_DELAY_MS);
    },

    isRunning: () => output?.context.state === 'running',

    getCurrentSeconds: () => output?.context.currentTime ?? 0,

    playNote(note, channel) {
      // On a phone, scheduling on a context that is not rendering blocks the JavaScript thread.
      if (output?.context.state !== 'running') throw new Error('audio context is not running');
      return output.mixer.playNote(note, channel);
    },

    updateChannel: (channel) => output?.mixer.updateChannel(channel),

    silence: () => output?.mixer.silence(),
  };
}
