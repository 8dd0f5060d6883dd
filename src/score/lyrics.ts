import type { Lyric } from './types';

/** Returns whether a hyphen joins `lyric` to the next syllable. */
export function hasHyphen(lyric: Lyric | undefined): boolean {
  return lyric?.syllabic === 'begin' || lyric?.syllabic === 'middle';
}
