import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';

const LOUDNESS_WINDOW_FRAMES = 0.4 * SAMPLE_RATE_HZ;
/** The high shelf of ITU-R BS.1770 K-weighting at 44.1 kHz. */
const SHELF = { b0: 1.530841, b1: -2.65098, b2: 1.169079, a1: -1.663655, a2: 0.712595 };

const ATTACK_FRAMES = 0.1 * SAMPLE_RATE_HZ;
const PITCH_WINDOW_FRAMES = SAMPLE_RATE_HZ;
const PITCH_SEARCH_RATIO = 2 ** (80 / 1200) - 1;
/** Covers the main lobe of the Hann window. */
const MIN_PITCH_SEARCH_HZ = 3;
const MAX_HARMONIC_COUNT = 6;
/** Higher partials of a struck string are too sharp to indicate its pitch. */
const MAX_STRUCK_HARMONIC_HZ = 1200;
/** Vibrato across a resonance biases each partial differently, so a sustained sound needs several. */
const MAX_SUSTAINED_HARMONIC_HZ = 4000;

function getKeyFrequencyHz(key: number): number {
  return 440 * 2 ** ((key - 69) / 12);
}

export function measurePeak(frames: Float32Array): number {
  return frames.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** Returns the K-weighted RMS amplitude of the loudest 400 ms of `frames`. */
export function measureLoudness(frames: Float32Array): number {
  const weighted = new Float64Array(frames.length);
  let windowEnergy = 0;
  let maxEnergy = 0;
  for (let index = 2; index < frames.length; index++) {
    const feedforward =
      SHELF.b0 * frames[index] + SHELF.b1 * frames[index - 1] + SHELF.b2 * frames[index - 2];
    weighted[index] = feedforward - SHELF.a1 * weighted[index - 1] - SHELF.a2 * weighted[index - 2];
    windowEnergy += weighted[index] ** 2;
    if (index >= LOUDNESS_WINDOW_FRAMES) windowEnergy -= weighted[index - LOUDNESS_WINDOW_FRAMES] ** 2;
    maxEnergy = Math.max(maxEnergy, windowEnergy);
  }
  return Math.sqrt(maxEnergy / LOUDNESS_WINDOW_FRAMES);
}

/** The Goertzel algorithm. */
function measurePower(frames: Float32Array, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  let last = 0;
  let beforeLast = 0;
  for (let index = 0; index < frames.length; index++) {
    const current = frames[index] + coefficient * last - beforeLast;
    beforeLast = last;
    last = current;
  }
  return last * last + beforeLast * beforeLast - coefficient * last * beforeLast;
}

/**
 * Returns the deviation from `key` of the first second of `frames`, within about 80 cents. It is
 * the spectral centroid around the harmonics, which averages out vibrato.
 */
function measureTuningCents(frames: Float32Array, key: number, maxHarmonicHz: number): number {
  const windowed = frames
    .subarray(0, PITCH_WINDOW_FRAMES)
    .map((value, index) => value * Math.sin((Math.PI * index) / PITCH_WINDOW_FRAMES) ** 2);
  const fundamentalHz = getKeyFrequencyHz(key);
  const harmonicCount = Math.max(1, Math.min(MAX_HARMONIC_COUNT, maxHarmonicHz / fundamentalHz));
  let totalPower = 0;
  let weightedRatio = 0;
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const centerHz = harmonic * fundamentalHz;
    const searchHz = Math.max(MIN_PITCH_SEARCH_HZ, Math.round(centerHz * PITCH_SEARCH_RATIO));
    for (let offsetHz = -searchHz; offsetHz <= searchHz; offsetHz++) {
      const power = measurePower(windowed, centerHz + offsetHz);
      totalPower += power;
      weightedRatio += power * (1 + offsetHz / centerHz);
    }
  }
  return 1200 * Math.log2(weightedRatio / totalPower);
}

/** A player's pitch drifts. Short notes sound the start of a zone and long ones its loop, so both count. */
export function measureZoneTuningCents(frames: Float32Array, key: number, isLooped: boolean): number {
  const sections = [frames.subarray(ATTACK_FRAMES), frames.subarray(-PITCH_WINDOW_FRAMES)];
  if (!isLooped) return Math.round(measureTuningCents(sections[0], key, MAX_STRUCK_HARMONIC_HZ));
  const [startCents, loopCents] = sections.map((section) =>
    measureTuningCents(section, key, MAX_SUSTAINED_HARMONIC_HZ),
  );
  return Math.round((startCents + loopCents) / 2);
}
