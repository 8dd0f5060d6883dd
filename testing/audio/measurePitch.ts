// Shares no code or method with the estimator that tunes the samples, so that it can check that one.
import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';

/** The higher partials of a struck string are sharp. */
const PARTIAL_COUNT = 4;
const MAX_PARTIAL_HZ = 3000;
/** A Hann window of this many periods rejects the neighbouring partials. */
const WINDOW_PERIOD_COUNT = 4;

/** Returns the power of a partial, and its frequency ratio to `partialHz` from the mean advance of its phase. */
function measurePartial(frames: Float32Array, partialHz: number, hopFrameCount: number) {
  const radiansPerFrame = (2 * Math.PI * partialHz) / SAMPLE_RATE_HZ;
  const length = WINDOW_PERIOD_COUNT * hopFrameCount;
  const createKernel = (wave: (radians: number) => number) =>
    new Float64Array(length).map(
      (_, index) => Math.sin((Math.PI * index) / length) ** 2 * wave(-radiansPerFrame * index),
    );
  const [cosines, sines] = [createKernel(Math.cos), createKernel(Math.sin)];
  const advance = { real: 0, imaginary: 0 };
  let previous = { real: 0, imaginary: 0 };
  for (let start = 0; start + length <= frames.length; start += hopFrameCount) {
    const current = { real: 0, imaginary: 0 };
    for (let index = 0; index < length; index++) {
      current.real += frames[start + index] * cosines[index];
      current.imaginary += frames[start + index] * sines[index];
    }
    advance.real += current.real * previous.real + current.imaginary * previous.imaginary;
    advance.imaginary += current.imaginary * previous.real - current.real * previous.imaginary;
    previous = current;
  }
  const expectedRadians = radiansPerFrame * hopFrameCount;
  const errorRadians = Math.atan2(advance.imaginary, advance.real) - expectedRadians;
  const wrappedRadians = Math.atan2(Math.sin(errorRadians), Math.cos(errorRadians));
  return { power: Math.hypot(advance.real, advance.imaginary), ratio: 1 + wrappedRadians / expectedRadians };
}

/** Returns how many cents the lowest partials of `frames`, weighted by power, lie above the MIDI `key`. */
export function measurePitchErrorCents(frames: Float32Array, key: number): number {
  const fundamentalHz = 440 * 2 ** ((key - 69) / 12);
  const hopFrameCount = Math.round(SAMPLE_RATE_HZ / fundamentalHz);
  const partialCount = Math.max(1, Math.min(PARTIAL_COUNT, Math.floor(MAX_PARTIAL_HZ / fundamentalHz)));
  const partials = Array.from({ length: partialCount }, (_, index) =>
    measurePartial(frames, (index + 1) * fundamentalHz, hopFrameCount),
  );
  const totalPower = partials.reduce((sum, { power }) => sum + power, 0);
  return 1200 * Math.log2(partials.reduce((sum, { power, ratio }) => sum + power * ratio, 0) / totalPower);
}
