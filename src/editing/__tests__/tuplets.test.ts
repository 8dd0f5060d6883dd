import { editMusic, parseDuration } from '@/testing/editing/testEditor';

import { deleteSelection } from '../commands/deletion';
import { toggleDynamic } from '../commands/directions';
import { toggleSlur, toggleTie } from '../commands/ties';
import { nestTuplet, toggleTuplet } from '../commands/tuplets';

const TRIPLET = { actual: 3, normal: 2 };
const EIGHTH = parseDuration('8');
const TWO_FOUR = { timeSignature: { numerator: 2, denominator: 4 } };
const SIX_EIGHT = { timeSignature: { numerator: 6, denominator: 8 } };

it('makes the note just entered the first of a triplet', () => {
  const editor = editMusic('', TWO_FOUR)
    .enter('C4/8')
    .run(toggleTuplet, TRIPLET, EIGHTH)
    .enter('D4/8 E4/8 F4/4');
  expect(editor.getMusic()).toBe('C4/8t D4/8t E4/8t F4/4');
});

it('starts an empty triplet on a rest', () => {
  expect(editMusic('', TWO_FOUR).run(toggleTuplet, TRIPLET, EIGHTH).getMusic()).toBe('r/8t r/8t r/8t r/4');
});

it('starts after the note just entered when another duration was chosen', () => {
  const editor = editMusic('', TWO_FOUR).enter('C4/4').run(toggleTuplet, TRIPLET, EIGHTH).enter('D4/8');
  expect(editor.getMusic()).toBe('C4/4 D4/8t r/8t r/8t');
});

it('starts a second triplet after a finished one', () => {
  const editor = editMusic('', TWO_FOUR).run(toggleTuplet, TRIPLET, EIGHTH).enter('C4/8 D4/8 E4/8');
  expect(editor.run(toggleTuplet, TRIPLET, EIGHTH).getMusic()).toBe('C4/8t D4/8t E4/8t r/8t r/8t r/8t');
});

it('ties the note just entered into the next triplet', () => {
  const editor = editMusic('', TWO_FOUR).enter('C4/4').run(toggleTie).run(toggleTuplet, TRIPLET, EIGHTH);
  expect(editor.enter('C4/8').getMusic()).toBe('C4~/4 C4/8t r/8t r/8t');
});

it('moves the following notes into the triplet', () => {
  expect(editMusic('C4/8 D4 E4 F4', TWO_FOUR).run(toggleTuplet, TRIPLET, EIGHTH).getMusic()).toBe(
    'C4/8t D4/8t E4/8t r/8 F4/8',
  );
});

it('moves a slur with the notes', () => {
  const editor = editMusic('C4/8 D4 E4')
    .extendTo(0, '1/4')
    .run(toggleSlur)
    .run(toggleTuplet, TRIPLET, EIGHTH);
  expect(editor.listSpannerEnds()).toEqual(['slur start 0:0/1', 'slur end 0:1/6']);
});

it('restores the plain notes on a second tap', () => {
  const editor = editMusic('C4/8 D4 E4 F4', TWO_FOUR)
    .run(toggleTuplet, TRIPLET, EIGHTH)
    .run(toggleTuplet, TRIPLET, EIGHTH);
  expect(editor.getMusic()).toBe('C4/8 D4/8 E4/8 F4/8');
});

it('shortens the notes of a removed tuplet when they do not fit', () => {
  const editor = editMusic('3:2[ C4/8 D4 E4 ] F4/4', TWO_FOUR).run(toggleTuplet, TRIPLET, EIGHTH);
  expect(editor.getMusic()).toBe('C4/16 D4/16 E4/16 r/16 F4/4');
});

it('changes the ratio of a tuplet within its time', () => {
  const editor = editMusic('3:2[ C4/8 D4 E4 ] F4/4', TWO_FOUR).run(
    toggleTuplet,
    { actual: 5, normal: 4 },
    EIGHTH,
  );
  expect(editor.getMusic()).toBe('C4/16t D4/16t E4/16t r/16t r/16t F4/4');
});

it('spreads a duplet over a dotted beat', () => {
  const editor = editMusic('', SIX_EIGHT);
  expect(editor.run(toggleTuplet, { actual: 2, normal: 3 }, EIGHTH).enter('C4/8 D4/8').getMusic()).toBe(
    'C4/8t D4/8t r/4.',
  );
});

it('cuts a long note at the end of the tuplet', () => {
  expect(editMusic('3:2[ C4/8 D4 E4 ] F4/4', TWO_FOUR).tap(0, '1/12').enter('G4/2').getMusic()).toBe(
    'C4/8t G4/4t F4/4',
  );
});

it('fills the tuplet after a shorter note', () => {
  expect(editMusic('3:2[ C4/4 D4 E4 ]', TWO_FOUR).enter('G4/8').getMusic()).toBe('G4/8t r/8t D4/4t E4/4t');
});

it('removes a tuplet that a note before it overlaps', () => {
  expect(editMusic('C4/4 3:2[ D4/8 E4 F4 ]', TWO_FOUR).enter('G4/4.').getMusic()).toBe('G4/4. r/8');
});

it('removes an empty tuplet on Delete', () => {
  expect(editMusic('3:2[ r/8 r r ] C4/4', TWO_FOUR).run(deleteSelection).getMusic()).toBe('r/4 C4/4');
});

it('divides a note whose own value would take the tuplet past the barline', () => {
  const editor = editMusic('C4/4 D4', TWO_FOUR).tap(0, '1/4').run(toggleTuplet, TRIPLET, EIGHTH);
  expect(editor.getMusic()).toBe('C4/4 D4/8t r/8t r/8t');
});

it.each([
  [2, 3, 'C4/8t r/8t D4/4.'],
  [4, 3, 'C4/8t r/8t r/8t r/8t D4/4.'],
  [5, 4, 'C4/16.t r/16.t r/16.t r/16.t r/16.t D4/4.'],
])('divides a dotted beat by %d:%d', (actual, normal, expected) => {
  const editor = editMusic('C4/4. D4', SIX_EIGHT).run(toggleTuplet, { actual, normal }, EIGHTH);
  expect(editor.getMusic()).toBe(expected);
});

it('keeps a dotted rhythm inside a triplet', () => {
  const editor = editMusic('C4/8. D4/16 E4/8', TWO_FOUR).run(toggleTuplet, TRIPLET, EIGHTH);
  expect(editor.getMusic()).toBe('C4/8.t D4/16t E4/8t r/4');
});

it('shortens a following note that is too long for the triplet', () => {
  const editor = editMusic('C4/8 D4/4.', TWO_FOUR).run(toggleTuplet, TRIPLET, EIGHTH);
  expect(editor.getMusic()).toBe('C4/8t D4/4t r/4');
});

it('moves a dynamic with its note', () => {
  const editor = editMusic('C4/8 D4 E4').tap(0, '1/4').run(toggleDynamic, 'f');
  expect(editor.tap(0).run(toggleTuplet, TRIPLET, EIGHTH).getStaff(0).directions).toMatchObject([
    { offset: { numerator: 1, denominator: 6 } },
  ]);
});

it('refuses a tuplet that would cross the barline', () => {
  expect(() => editMusic('C4/4 D4', TWO_FOUR).run(toggleTuplet, { actual: 2, normal: 3 }, EIGHTH)).toThrow(
    'does not fit',
  );
});

describe('nested tuplets', () => {
  const nestInMiddleNote = () =>
    editMusic('3:2[ C4/4 D4 E4 ]', TWO_FOUR).tap(0, '1/6').run(nestTuplet, TRIPLET);

  it('divide the selected note of a tuplet', () => {
    expect(nestInMiddleNote().enter('D4/8 F4/8 G4/8').getMusic()).toBe('C4/4t D4/8t F4/8t G4/8t E4/4t');
  });

  it('multiply the ratios', () => {
    expect(nestInMiddleNote().getEvent(0, '1/6')?.duration.tuplet).toEqual({ actual: 9, normal: 4 });
  });

  it('take any ratio from a range inside a tuplet', () => {
    const editor = editMusic('3:2[ C4/4 D4 E4 ]', TWO_FOUR).extendTo(0);
    expect(editor.run(toggleTuplet, { actual: 5, normal: 4 }, EIGHTH).getMusic()).toBe(
      'C4/16t r/16t r/16t r/16t r/16t D4/4t E4/4t',
    );
  });

  it('are removed before the tuplet around them', () => {
    expect(nestInMiddleNote().run(toggleTuplet, TRIPLET, EIGHTH).getMusic()).toBe('C4/4t D4/8t r/8t E4/4t');
  });

  it('stop at three levels', () => {
    expect(() => nestInMiddleNote().run(nestTuplet, TRIPLET).run(nestTuplet, TRIPLET)).toThrow('3 deep');
  });
});
