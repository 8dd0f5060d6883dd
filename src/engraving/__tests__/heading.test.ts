import { createPart } from '@/src/score/createScore';
import { GUITAR_TUNINGS } from '@/src/score/fretboard';

import { listTuningNotes } from '../pages/heading';

const guitar = createPart({ instrument: 'guitar', hasLinkedTab: true });
const dropDGuitar = { ...guitar, fretboard: { tuning: GUITAR_TUNINGS.dropD.tuning, capo: 2 } };

it('has no note for standard tuning without a capo', () => {
  expect(listTuningNotes([guitar])).toEqual([]);
});

it('gives the open strings and the capo', () => {
  expect(listTuningNotes([dropDGuitar])).toEqual(['Tuning D A D G B E, Capo 2']);
});

it('names the part in an ensemble', () => {
  expect(listTuningNotes([createPart({ instrument: 'voice' }), dropDGuitar])).toEqual([
    expect.stringMatching(/^Guitar: /),
  ]);
});
