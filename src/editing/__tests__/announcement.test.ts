import { createFraction } from '@/src/score/fraction';
import { editMusic, type TestEditor } from '@/testing/editing/testEditor';

import { describeSelection } from '../announcement';

it.each<[string, TestEditor]>([
  ['Flute, measure 3, beat 2, F sharp 5, quarter note', editMusic('||r/4 F#5').tap(2, '1/4')],
  ['Flute, measure 1, beat 1, empty measure', editMusic('')],
  ['Flute, measure 1, beat 2 and 1/2, eighth rest', editMusic('C4/4.').tap(0, '3/8')],
  ['Flute, pickup, beat 4, G 4, quarter note', editMusic('G4/4|', { pickupLength: createFraction(1, 4) })],
  [
    'Piano, upper staff, measure 1, beat 1, C 4 and E 4, dotted half note',
    editMusic('C4+E4/2.', {}, 'piano'),
  ],
  ['Clarinet in A, measure 1, beat 1, E flat 5, whole note', editMusic('C5/1', {}, 'clarinetA')],
  ['Guitar, measure 1, beat 1, C 3, whole note', editMusic('C3/1', {}, 'guitar')],
  ['Drums, measure 1, beat 1, Snare, triplet eighth note', editMusic('3:2[ snare/8 r r ]', {}, 'drums')],
  ['Flute, selected from measure 1, beat 1 to measure 2', editMusic('|').extendTo(1)],
])('announces "%s"', (expected, { score, selection }) => {
  expect(describeSelection(score, selection, false)).toBe(expected);
});
