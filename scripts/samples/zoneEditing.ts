import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';

import { measurePeak } from './analysis';

/** A zone starts `fadeFrameCount` before it first reaches `peakRatio` of its peak. */
interface Onset {
  readonly peakRatio: number;
  readonly fadeFrameCount: number;
}

export const STRUCK_ONSET: Onset = { peakRatio: 0.03, fadeFrameCount: 20 };
/** Skips the slow swell of a bowed or sung note, which would drag behind the beat. */
export const SUSTAINED_ONSET: Onset = { peakRatio: 0.25, fadeFrameCount: 300 };

const LEVELING_WINDOW_FRAMES = convertToFrames(0.2);
const SILENCE_PEAK_RATIO = 0.002;
const FADE_OUT_RATIO = 0.5;

const LOOP_END_FRAME = convertToFrames(1.9);
const EARLIEST_LOOP_START_FRAME = convertToFrames(0.7);
const LATEST_LOOP_START_FRAME = convertToFrames(1);
const CROSSFADE_FRAMES = convertToFrames(0.25);

export function convertToFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

/** Removes what precedes the attack, so that a note sounds at its scheduled time. */
export function trimToOnset(frames: Float32Array, { peakRatio, fadeFrameCount }: Onset): Float32Array {
  const threshold = measurePeak(frames) * peakRatio;
  if (threshold === 0) throw new RangeError('frames holds only silence');
  const onsetFrame = frames.findIndex((value) => Math.abs(value) > threshold);
  return frames
    .subarray(Math.max(0, onsetFrame - fadeFrameCount))
    .map((value, index) => value * Math.min(1, index / fadeFrameCount));
}

/** Evens out slow changes of level, which a loop would turn into a pulse. */
export function levelSustain(frames: Float32Array): Float32Array {
  const energySums = new Float64Array(frames.length + 1);
  frames.forEach((value, index) => (energySums[index + 1] = energySums[index] + value * value));
  return frames.subarray(0, LOOP_END_FRAME).map((value, index) => {
    const start = Math.max(0, index - LEVELING_WINDOW_FRAMES / 2);
    return value / Math.sqrt(energySums[start + LEVELING_WINDOW_FRAMES] - energySums[start]);
  });
}

/** Ends a decaying sound with a fade, where it becomes inaudible or after `maxSeconds`. */
export function trimDecay(frames: Float32Array, maxSeconds: number): Float32Array {
  const threshold = measurePeak(frames) * SILENCE_PEAK_RATIO;
  const audibleFrameCount = frames.findLastIndex((value) => Math.abs(value) > threshold);
  const frameCount = Math.min(audibleFrameCount, convertToFrames(maxSeconds));
  return frames.subarray(0, frameCount).map((value, index) => {
    const fadePosition = Math.min(1, (frameCount - 1 - index) / (frameCount * FADE_OUT_RATIO));
    return value * Math.sin((fadePosition * Math.PI) / 2) ** 2;
  });
}

/** Compares the crossfade spans that end at `loopStartFrame` and at the loop's end. 1 means identical. */
function measureSimilarity(frames: Float32Array, loopStartFrame: number): number {
  let product = 0;
  let energy = 0;
  for (let distance = 1; distance <= CROSSFADE_FRAMES; distance++) {
    const incoming = frames[loopStartFrame - distance];
    const outgoing = frames[LOOP_END_FRAME - distance];
    product += incoming * outgoing;
    energy += incoming * incoming + outgoing * outgoing;
  }
  return (2 * product) / energy;
}

/** Cuts a sustained sound and crossfades its end into the frames that precede the best loop start. */
export function createLoop(source: Float32Array): { frames: Float32Array; loopStartFrame: number } {
  let loopStartFrame = EARLIEST_LOOP_START_FRAME;
  let bestSimilarity = 0;
  for (let candidate = EARLIEST_LOOP_START_FRAME; candidate < LATEST_LOOP_START_FRAME; candidate++) {
    const similarity = measureSimilarity(source, candidate);
    if (similarity <= bestSimilarity) continue;
    bestSimilarity = similarity;
    loopStartFrame = candidate;
  }
  const frames = source.slice(0, LOOP_END_FRAME);
  for (let distance = 1; distance <= CROSSFADE_FRAMES; distance++) {
    const outgoingGain = distance / CROSSFADE_FRAMES;
    const incomingGain = 1 - outgoingGain;
    // Partly correlated signals lose power in the middle of a linear crossfade.
    const power = incomingGain ** 2 + outgoingGain ** 2 + 2 * bestSimilarity * incomingGain * outgoingGain;
    const mixed =
      incomingGain * source[loopStartFrame - distance] + outgoingGain * source[LOOP_END_FRAME - distance];
    frames[LOOP_END_FRAME - distance] = mixed / Math.sqrt(power);
  }
  return { frames, loopStartFrame };
}
