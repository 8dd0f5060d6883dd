import { assignFretPositions, STANDARD_FRETBOARD } from '../fretboard';
import { parsePitch } from '../pitch';

const createNotes = (text: string) => text.split(' ').map((name) => ({ pitch: parsePitch(name) }));

it('chooses the lowest fret', () => {
  expect(assignFretPositions(STANDARD_FRETBOARD, createNotes('C3'))).toEqual([{ string: 5, fret: 3 }]);
});

it('gives the notes of a chord distinct strings', () => {
  expect(assignFretPositions(STANDARD_FRETBOARD, createNotes('G2 A2'))).toEqual([
    { string: 6, fret: 3 },
    { string: 5, fret: 0 },
  ]);
});

it('keeps a chosen string and moves the other note', () => {
  const notes = [{ pitch: parsePitch('B2') }, { pitch: parsePitch('D3'), string: 5, fret: 5 }];

  expect(assignFretPositions(STANDARD_FRETBOARD, notes)).toEqual([
    { string: 6, fret: 7 },
    { string: 5, fret: 5 },
  ]);
});

it('counts frets from the capo', () => {
  expect(assignFretPositions({ ...STANDARD_FRETBOARD, capo: 2 }, createNotes('C3'))).toEqual([
    { string: 5, fret: 1 },
  ]);
});

it.each(['Eb2', 'F6'])('finds no position for %s', (name) => {
  expect(assignFretPositions(STANDARD_FRETBOARD, createNotes(name))).toEqual([undefined]);
});
