import { buildScore } from '@/src/score/buildScore';
import type { InstrumentId } from '@/src/score/types';

import { arrangeStaves } from '../staffRows';

it.each<[string, InstrumentId[], string[]]>([
  ['a wind quintet', ['flute', 'oboe', 'clarinetBb', 'hornF', 'bassoon'], ['0-4']],
  ['a brass quintet', ['trumpetBb', 'trumpetBb', 'hornF', 'trombone', 'tuba'], ['0-4']],
  ['an orchestra', ['flute', 'oboe', 'hornF', 'tuba', 'violin', 'doubleBass'], ['0-1', '2-3', '4-5']],
  ['strings below imported timpani', ['doubleBass', 'violin', 'doubleBass'], ['1-2']],
])('brackets %s', (_, instruments, expectedRows) => {
  const { parts } = buildScore(instruments.map((instrument) => ({ instrument, staves: [''] })));

  const { brackets } = arrangeStaves(parts);

  expect(brackets.map(({ firstRow, lastRow }) => `${firstRow}-${lastRow}`)).toEqual(expectedRows);
});
