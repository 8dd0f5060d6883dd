import fc from 'fast-check';

import { NAVIGATION_MARKS } from '@/src/score/enums';
import type { Measure } from '@/src/score/types';
import { buildMelody } from '@/testing/audio/scoreEdits';

import { getPlayOrder, remapRange } from '../playOrder';

type Marks = Partial<Measure>;

const START: Marks = { hasRepeatStart: true };
const END: Marks = { repeatCount: 2 };
const THREE_FOUR: Marks = { timeSignature: { numerator: 3, denominator: 4 } };
const volta = (...voltaPasses: number[]): Marks => ({ voltaPasses });
const mark = (...navigationMarks: NonNullable<Measure['navigationMarks']>): Marks => ({ navigationMarks });

function createMeasures(marks: readonly Marks[]): Measure[] {
  const [template] = buildMelody('').measures;
  return marks.map((changes, index) => ({ ...template, id: String(index), ...changes }));
}

describe('getPlayOrder', () => {
  it.each<[string, Marks[], string]>([
    ['a repeat', [{}, START, END, {}], '0 1 2 1 2 3'],
    ['a repeat count', [{ ...START, repeatCount: 3 }, {}], '0 0 0 1'],
    ['a missing start repeat', [{}, END, {}], '0 1 0 1 2'],
    ['sections in a row', [START, END, START, END], '0 1 0 1 2 3 2 3'],
    ['a second section without a start repeat', [END, {}, END], '0 0 1 2 1 2'],
    ['two endings', [{}, { ...volta(1), ...END }, volta(2), {}], '0 1 0 2 3'],
    ['an ending for two passes', [{}, { ...volta(1, 2), ...END }, volta(3)], '0 1 0 1 0 2'],
    ['three endings', [{}, { ...volta(1), ...END }, { ...volta(2), ...END }, volta(3)], '0 1 0 2 0 3'],
    ['a first ending without a second', [{}, { ...volta(1), ...END }, {}], '0 1 0 2'],
    ['a bracket that stops before its repeat sign', [{}, volta(1), END, volta(2)], '0 1 2 0 3'],
    [
      'endings in two sections',
      [{}, { ...volta(1), ...END }, volta(2), START, { ...volta(1), ...END }, volta(2)],
      '0 1 0 2 3 4 3 5',
    ],
    [
      'a second ending that opens a section',
      [{}, { ...volta(1), ...END }, { ...volta(2), ...START }, END],
      '0 1 0 2 3 2 3',
    ],
    ['endings without a repeat sign', [{}, volta(1), volta(2), {}], '0 1 0 2 3'],
    ['a second ending without a first', [{}, volta(2), {}], '0 1 2'],
    ['a third ending without a second', [{}, { ...volta(1), ...END }, volta(3)], '0 1 0 2'],
    ['a first-time bracket inside a section', [START, volta(1), {}, END], '0 1 2 3 0 2 3'],
    ['D.C. in a first ending', [{}, { ...volta(1), ...mark('daCapo') }, volta(2)], '0 1 0 2'],
    [
      'D.S. al Coda into a repeated section',
      [START, mark('segno', 'toCoda'), END, mark('dalSegnoAlCoda'), mark('coda')],
      '0 1 2 0 1 2 3 1 4',
    ],
    ['D.C.', [{}, mark('daCapo'), {}], '0 1 0 1 2'],
    ['D.C. al Fine', [mark('fine'), mark('daCapoAlFine'), {}], '0 1 0'],
    ['D.S. al Fine', [{}, mark('segno'), mark('fine'), mark('dalSegnoAlFine')], '0 1 2 3 1 2'],
    ['D.S. al Coda', [{}, mark('segno', 'toCoda'), mark('dalSegnoAlCoda'), mark('coda'), {}], '0 1 2 1 3 4'],
    [
      'a repeat in the coda',
      [mark('toCoda'), mark('daCapoAlCoda'), { ...mark('coda'), ...END }],
      '0 1 0 2 2',
    ],
    [
      'a minuet and trio, without repeats after D.C.',
      [END, { ...END, ...mark('fine') }, { ...START, ...END, ...mark('daCapoAlFine') }],
      '0 0 1 1 2 2 0 1',
    ],
    [
      'the last ending after D.C.',
      [{}, { ...volta(1), ...END }, { ...volta(2), ...mark('fine') }, mark('daCapoAlFine')],
      '0 1 0 2 3 0 2',
    ],
    [
      'D.C. within one of several movements',
      [{ barline: 'final' }, mark('fine'), { ...mark('daCapoAlFine'), barline: 'final' }, {}],
      '0 1 2 1 3',
    ],
    [
      'D.C. in a movement that only its meter sets apart',
      [END, { ...THREE_FOUR, ...mark('fine') }, { ...THREE_FOUR, ...mark('daCapo') }, {}],
      '0 0 1 2 1 3',
    ],
    ['D.S. without a segno', [{}, mark('dalSegno')], '0 1 0 1'],
  ])('plays %s', (_name, marks, expected) => {
    expect(getPlayOrder(createMeasures(marks)).join(' ')).toBe(expected);
  });

  it('ends for any combination of marks', () => {
    const marks = fc.record(
      {
        hasRepeatStart: fc.constant(true as const),
        repeatCount: fc.integer({ min: 2, max: 4 }),
        voltaPasses: fc.subarray([1, 2, 3], { minLength: 1 }),
        navigationMarks: fc.subarray([...NAVIGATION_MARKS], { minLength: 1, maxLength: 2 }),
      },
      { requiredKeys: [] },
    );
    const property = fc.property(fc.array(marks, { minLength: 1, maxLength: 10 }), (list) => {
      const order = getPlayOrder(createMeasures(list));

      expect(order.length).toBeLessThan(500);
      expect(order.every((index) => index >= 0 && index < list.length)).toBe(true);
    });

    fc.assert(property, { numRuns: 2000 });
  });
});

describe('remapRange', () => {
  const measures = createMeasures([{}, {}, {}, {}]);
  const range = { firstMeasureIndex: 1, lastMeasureIndex: 2 };

  it('follows its measures when an earlier one is deleted', () => {
    expect(remapRange(range, measures, measures.slice(1))).toEqual({
      firstMeasureIndex: 0,
      lastMeasureIndex: 1,
    });
  });

  it('shrinks to the measures that remain', () => {
    expect(remapRange(range, measures, measures.slice(0, 2))).toEqual({
      firstMeasureIndex: 1,
      lastMeasureIndex: 1,
    });
  });

  it('is null when all of its measures are deleted', () => {
    expect(remapRange(range, measures, measures.slice(0, 1))).toBeNull();
  });
});
