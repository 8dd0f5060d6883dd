import { MAX_MEASURE_COUNT, MAX_PART_COUNT } from '@/src/score/limits';
import { UnreadableFileError } from './unreadableFileError';

const MAX_CONTENT_MEGABYTES = 100;
/** The largest MusicXML document or score file, after decompression. */
export const MAX_CONTENT_BYTES = MAX_CONTENT_MEGABYTES * 1024 * 1024;

// Bounds on values that the score model leaves open. They keep an imported score drawable and playable.
export const MIN_OCTAVE = -6;
export const MAX_OCTAVE = 14;
export const MAX_INTERVAL_SEMITONES = 48;
export const MAX_MIDI_KEY = 127;
export const MAX_STRING_COUNT = 14;
export const MAX_STROKE_COUNT = 8;
export const MAX_VERSE_NUMBER = 100;

export function checkContentSize(byteCount: number): void {
  if (byteCount <= MAX_CONTENT_BYTES) return;
  throw new UnreadableFileError(`It is too large. The limit is ${MAX_CONTENT_MEGABYTES} MB, uncompressed.`);
}

export function checkPartCount(partCount: number): void {
  if (partCount <= MAX_PART_COUNT) return;
  throw new UnreadableFileError(`It has too many parts. The limit is ${MAX_PART_COUNT}.`);
}

export function checkMeasureCount(measureCount: number): void {
  if (measureCount <= MAX_MEASURE_COUNT) return;
  const limit = MAX_MEASURE_COUNT.toLocaleString('en-US');
  throw new UnreadableFileError(`It has too many measures. The limit is ${limit}.`);
}
