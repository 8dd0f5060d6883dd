import { getDurationLength } from '../duration';
import { createFraction, ZERO } from '../fraction';
import { createRests } from '../rhythm';
import { formatEvent } from '../voiceText';

describe('getDurationLength', () => {
  it('applies dots and the tuplet ratio', () => {
    const length = getDurationLength({ base: 'quarter', dots: 2, tuplet: { actual: 3, normal: 2 } });

    expect(length).toEqual(createFraction(7, 24));
  });
});

describe('createRests', () => {
  it.each([
    [4, 4, 2, 'r/4 r/2'],
    [4, 4, 1, 'r/8 r/4 r/2'],
    [3, 4, 2, 'r/4 r/4'],
    [6, 8, 1, 'r/8 r/8 r/4.'],
    [12, 8, 3, 'r/4. r/2.'],
  ])('fills %i/%i after %i eighths with %s', (numerator, denominator, eighthCount, expectedText) => {
    const rests = createRests(
      createFraction(eighthCount, 8),
      createFraction(numerator, denominator),
      { numerator, denominator },
      ZERO,
    );

    expect(rests.map(formatEvent).join(' ')).toBe(expectedText);
  });

  it('counts a pickup from its end', () => {
    const rests = createRests(
      ZERO,
      createFraction(3, 8),
      { numerator: 4, denominator: 4 },
      createFraction(5, 8),
    );

    expect(rests.map(formatEvent)).toEqual(['r/8', 'r/4']);
  });
});
