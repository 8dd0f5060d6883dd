import { INSTRUMENTS } from '@/src/score/instruments';

import { findKeyAt, getCenteredOffset, layOutKeyboard } from '../keyboardLayout';

const OCTAVE_FROM_C4 = { lowestKey: 60, highestKey: 72 };

it.each(Object.entries(INSTRUMENTS))('has a key for every pitch of %s', (_id, { range }) => {
  const expectedKeys = Array.from(
    { length: range.highestKey - range.lowestKey + 1 },
    (_, index) => range.lowestKey + index,
  );

  const { keys } = layOutKeyboard(range, 390);

  expect(keys.map((key) => key.midiKey)).toEqual(expect.arrayContaining(expectedKeys));
});

it('widens the keys of a short range to fill the view', () => {
  expect(layOutKeyboard(OCTAVE_FROM_C4, 800).whiteKeyWidth).toBe(100);
});

it('finds a black key over the white keys beside it', () => {
  expect(findKeyAt(layOutKeyboard(OCTAVE_FROM_C4, 800), 95, 0.3)?.midiKey).toBe(61);
});

it('finds the white key below the end of a black key', () => {
  expect(findKeyAt(layOutKeyboard(OCTAVE_FROM_C4, 800), 95, 0.8)?.midiKey).toBe(60);
});

it('does not scroll past the last key', () => {
  const layout = layOutKeyboard(INSTRUMENTS.piano.range, 390);

  expect(getCenteredOffset(layout, 127, 390)).toBeCloseTo(layout.width - 390);
});
