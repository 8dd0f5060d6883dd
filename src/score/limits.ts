export const MAX_TITLE_LENGTH = 120;
export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 300;
export const MAX_PART_COUNT = 128;
export const MAX_MEASURE_COUNT = 10_000;
/** An imported organ part has a third staff, and some piano music a fourth. */
export const MAX_STAFF_COUNT = 4;
export const MAX_VOICE_COUNT = 4;
export const MAX_DOT_COUNT = 2;
export const MAX_ALTER = 2;
export const MAX_KEY_FIFTHS = 7;
export const MAX_FRET = 24;
export const MAX_TIME_NUMERATOR = 32;
export const TIME_DENOMINATORS: readonly number[] = [1, 2, 4, 8, 16, 32];
/** The most passes through a repeated section that a file can hold and playback takes. */
export const MAX_PASS_COUNT = 100;
