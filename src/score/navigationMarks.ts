import type { NavigationMark } from './types';

export const NAVIGATION_NAMES: Readonly<Record<NavigationMark, string>> = {
  segno: 'Segno',
  coda: 'Coda',
  fine: 'Fine',
  toCoda: 'To Coda',
  daCapo: 'D.C.',
  daCapoAlFine: 'D.C. al Fine',
  daCapoAlCoda: 'D.C. al Coda',
  dalSegno: 'D.S.',
  dalSegnoAlFine: 'D.S. al Fine',
  dalSegnoAlCoda: 'D.S. al Coda',
};

/** A sign stands at the start of its measure. Every other mark is text at the end of it. */
export function isNavigationSign(mark: NavigationMark): mark is 'segno' | 'coda' {
  return mark === 'segno' || mark === 'coda';
}

export function isJumpMark(mark: NavigationMark): boolean {
  return mark.startsWith('daCapo') || mark.startsWith('dalSegno');
}
