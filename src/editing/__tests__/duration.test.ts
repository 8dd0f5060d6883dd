import { editMusic, parseDuration } from '@/testing/editing/testEditor';

import { changeDuration } from '../commands/duration';
import { toggleSlur } from '../commands/ties';

const DOTTED_QUARTER = parseDuration('4.');
const HALF = parseDuration('2');

it('leaves a rest after a shortened note', () => {
  expect(editMusic('C4/2 D4').run(changeDuration, parseDuration('4')).getMusic()).toBe('C4/4 r/4 D4/2');
});

it('ties a lengthened note across the barline', () => {
  const editor = editMusic('C4/2. D4/4|').tap(0, '3/4').run(changeDuration, HALF);
  expect(editor.getMusic()).toBe('C4/2. D4~/4 | D4/4 r/4 r/2');
});

it('shortens the next note to make a dotted rhythm', () => {
  expect(editMusic('C4/4 D4 E4/2').run(changeDuration, DOTTED_QUARTER).getMusic()).toBe('C4/4. D4/8 E4/2');
});

it('shortens a note after the barline', () => {
  const editor = editMusic('C4/2. D4/4|E4/1').tap(0, '3/4').run(changeDuration, HALF);
  expect(editor.getMusic()).toBe('C4/2. D4~/4 | D4/4 E4/2.');
});

it('shortens the next note of a tuplet', () => {
  expect(editMusic('3:2[ C4/4 D4 E4 ]').run(changeDuration, DOTTED_QUARTER).getMusic()).toBe(
    'C4/4.t D4/8t E4/4t r/2',
  );
});

it('keeps the slur of a shortened note', () => {
  const editor = editMusic('C4/4 D4').run(toggleSlur).run(changeDuration, DOTTED_QUARTER);
  expect(editor.listSpannerEnds()).toEqual(['slur start 0:0/1', 'slur end 0:3/8']);
});
