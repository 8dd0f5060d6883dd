import { GUITAR_TUNINGS } from '@/src/score/fretboard';

import { describePartOptions, formatTuning } from '../partDescription';

it.each([
  ['clarinetA', 'Sounds a minor third lower'],
  ['viola', 'Alto clef'],
  ['piano', 'Grand staff'],
  ['guitar', 'Standard tuning · no capo'],
] as const)('describes %s as "%s"', (instrument, expectedDetail) => {
  expect(describePartOptions({ instrument }).detail).toBe(expectedDetail);
});

it.each([
  ['openD', 'D A D F♯ A D'],
  ['halfStepDown', 'E♭ A♭ D♭ G♭ B♭ E♭'],
] as const)('spells the tuning %s as %s', (tuningId, expectedText) => {
  expect(formatTuning(GUITAR_TUNINGS[tuningId].tuning)).toBe(expectedText);
});
