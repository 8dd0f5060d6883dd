import { CLEFS } from '@/src/score/clef';
import { createFraction } from '@/src/score/fraction';
import { editMusic } from '@/testing/editing/testEditor';

import { toggleClef } from '../commands/clefs';
import { toggleDynamic } from '../commands/directions';
import { setMeasureLength } from '../commands/measureLength';
import { REPEAT_END_MARK, toggleMeasureMark } from '../commands/measureMarks';
import { createArticulationMark, toggleEventMark } from '../commands/noteMarks';
import { setTimeSignature, toggleKey, toggleTimeSignature } from '../commands/signatures';
import { toggleSlur } from '../commands/ties';

const THREE_FOUR = { numerator: 3, denominator: 4 };
const FOUR_FOUR = { numerator: 4, denominator: 4 };

it('ties notes across the new barlines and pads the end', () => {
  expect(editMusic('C4/2 D4|E4/1').run(setTimeSignature, THREE_FOUR).getMusic()).toBe(
    'C4/2 D4~/4 | D4/4 E4~/2 | E4/2 r/4',
  );
});

it('restores the music when the change is reversed', () => {
  const editor = editMusic('C4/2 D4|E4/1|')
    .run(setTimeSignature, THREE_FOUR)
    .run(setTimeSignature, FOUR_FOUR);
  expect(editor.getMusic()).toBe('C4/2 D4/2 | E4/1 | r/1');
});

it('keeps the number of measures of an empty score', () => {
  expect(editMusic('|||').run(setTimeSignature, THREE_FOUR).score.measures).toHaveLength(4);
});

it('stops at the next time change', () => {
  const editor = editMusic('C4/1|D4/1|E4/2').tap(2).run(setTimeSignature, { numerator: 2, denominator: 4 });
  expect(editor.tap(1).run(setTimeSignature, THREE_FOUR).getMusic()).toBe(
    'C4/1 | D4~/2. | D4/4 r/4 r/4 | E4/2',
  );
});

it('removes a time change on a second tap', () => {
  const editor = editMusic('C4/1|D4/1')
    .tap(1)
    .run(toggleTimeSignature, THREE_FOUR)
    .run(toggleTimeSignature, THREE_FOUR);
  expect(editor.getMusic()).toBe('C4/1 | D4/1');
});

it('re-bars the section before a repeat sign alone', () => {
  const editor = editMusic('C4/1|D4/2.')
    .run(toggleMeasureMark, REPEAT_END_MARK)
    .run(setTimeSignature, THREE_FOUR);
  expect(editor.getMusic()).toBe('C4~/2. | C4/4 r/4 r/4 | D4/2.');
  expect(editor.score.measures.map((measure) => measure.repeatCount)).toEqual([undefined, 2, undefined]);
});

it('keeps a key change before the same note', () => {
  const editor = editMusic('C4/1|D4/2.')
    .tap(1)
    .run(toggleKey, { fifths: 2, mode: 'major' })
    .tap(0)
    .run(setTimeSignature, THREE_FOUR);
  expect(editor.score.measures.map((measure) => measure.key.fifths)).toEqual([0, 0, 2]);
});

it('draws a slur for a tie that padding interrupts', () => {
  const editor = editMusic('C4~/1|C4/2.')
    .run(toggleMeasureMark, REPEAT_END_MARK)
    .run(setTimeSignature, THREE_FOUR);
  expect(editor.listSpannerEnds()).toEqual(['slur start 1:0/1', 'slur end 2:0/1']);
});

it('keeps a pickup', () => {
  const editor = editMusic('G3/4|C4/2. D4/4', { pickupLength: createFraction(1, 4) }).run(
    setTimeSignature,
    THREE_FOUR,
  );
  expect(editor.getMusic()).toBe('G3/4 | C4/2. | D4/4 r/4 r/4');
});

it('changes a pickup together with the first full measure', () => {
  const editor = editMusic('G3/4|C4/2.', { pickupLength: createFraction(1, 4) }).tap(1);
  expect(editor.run(setTimeSignature, THREE_FOUR).score.measures[0].timeSignature).toEqual(THREE_FOUR);
});

it('keeps the short measure that completes a pickup', () => {
  const editor = editMusic('G3/4|C4/2 D4/4', { pickupLength: createFraction(1, 4) })
    .tap(1)
    .run(setMeasureLength, createFraction(3, 4));
  expect(editor.tap(0).run(setTimeSignature, { numerator: 2, denominator: 4 }).getMusic()).toBe(
    'G3/4 | C4/2 | D4/4',
  );
});

it('moves a dynamic with its note', () => {
  const editor = editMusic('C4/1|D4/2')
    .tap(1)
    .run(toggleDynamic, 'f')
    .tap(0)
    .run(setTimeSignature, THREE_FOUR);
  expect(editor.getStaff(1).directions).toEqual([
    { kind: 'dynamic', value: 'f', offset: createFraction(1, 4) },
  ]);
});

it('moves a clef change with its note', () => {
  const editor = editMusic('C4/1|D3/2')
    .tap(1)
    .run(toggleClef, CLEFS.bass)
    .tap(0)
    .run(setTimeSignature, THREE_FOUR);
  expect(editor.getStaff(1).clefChanges).toEqual([{ offset: createFraction(1, 4), clef: CLEFS.bass }]);
});

it('moves a slur with its notes', () => {
  const editor = editMusic('C4/1|D4/2').run(toggleSlur).run(setTimeSignature, THREE_FOUR);
  expect(editor.listSpannerEnds()).toEqual(['slur start 0:0/1', 'slur end 1:1/4']);
});

it('keeps an articulation on the first piece of a split note only', () => {
  const editor = editMusic('C4/1')
    .run(toggleEventMark, createArticulationMark('accent'))
    .run(setTimeSignature, THREE_FOUR);
  expect([editor.getEvent(0)?.articulations, editor.getEvent(1)?.articulations]).toEqual([
    ['accent'],
    undefined,
  ]);
});

it('refuses to split a tuplet', () => {
  expect(() => editMusic('C4/2 3:2[ D4/4 E4 F4 ]').run(setTimeSignature, THREE_FOUR)).toThrow(
    'cross a barline',
  );
});
