import { CLEFS } from '@/src/score/clef';
import { createFraction } from '@/src/score/fraction';
import { hasPickup } from '@/src/score/measure';
import { getOpeningTempoBpm } from '@/src/score/tempo';
import { editMusic, getAddress, type TestEditor } from '@/testing/editing/testEditor';

import { toggleClef } from '../commands/clefs';
import { setMeasureLength, togglePickup } from '../commands/measureLength';
import {
  createNavigationMark,
  REPEAT_END_MARK,
  toggleMeasureMark,
  toggleVolta,
} from '../commands/measureMarks';
import { appendMeasures, deleteMeasures, insertMeasures } from '../commands/measures';
import { toggleKey } from '../commands/signatures';
import { setTempo } from '../commands/tempo';
import { toggleSlur } from '../commands/ties';

const QUARTER_LENGTH = createFraction(1, 4);
const D_MAJOR = { fifths: 2, mode: 'major' } as const;
const F_MAJOR = { fifths: -1, mode: 'major' } as const;

function listKeyFifths({ score }: TestEditor): number[] {
  return score.measures.map((measure) => measure.key.fifths);
}

function listClefSigns(editor: TestEditor): string {
  return editor.score.measures.map((_, index) => editor.getStaff(index).clef.sign).join('');
}

describe('inserting and deleting', () => {
  it('breaks a tie that an inserted measure divides', () => {
    expect(editMusic('C4~/1|C4/1').run(insertMeasures, 'after').getMusic()).toBe('C4/1 | r/1 | C4/1');
  });

  it('keeps the opening tempo in a measure inserted first', () => {
    const { score } = editMusic('C4/1', { tempoBpm: 72 }).run(insertMeasures, 'before');
    expect([getOpeningTempoBpm(score), score.measures[1].directions]).toEqual([72, undefined]);
  });

  it('continues a volta through a measure inserted in it', () => {
    const { score } = editMusic('|').extendTo(1).run(toggleVolta, [1]).tap(0).run(insertMeasures, 'after');
    expect(score.measures.map((measure) => measure.voltaPasses)).toEqual([[1], [1], [1]]);
  });

  it('appends measures in the last key', () => {
    expect(listKeyFifths(editMusic('|').tap(1).run(toggleKey, D_MAJOR).run(appendMeasures, 2))).toEqual([
      0, 2, 2, 2,
    ]);
  });

  it('keeps the opening tempo when the first measure is deleted', () => {
    expect(getOpeningTempoBpm(editMusic('|', { tempoBpm: 72 }).run(deleteMeasures).score)).toBe(72);
  });

  it('prefers the tempo of the new first measure', () => {
    const editor = editMusic('|', { tempoBpm: 72 });
    editor.run(setTempo, getAddress(editor.score, 1), { text: '', bpm: 90 }).run(deleteMeasures);
    expect(getOpeningTempoBpm(editor.score)).toBe(90);
  });

  it('moves a tempo change from a deleted measure to the next', () => {
    const editor = editMusic('||').tap(1);
    editor.run(setTempo, editor.selection.address, { text: '', bpm: 90 }).run(deleteMeasures);
    expect(editor.score.measures[1].directions).toMatchObject([{ metronome: { bpm: 90 } }]);
  });

  it('leaves one empty measure when every measure is deleted', () => {
    expect(editMusic('C4/1|D4/1').extendTo(1).run(deleteMeasures).getMusic()).toBe('r/1');
  });

  it('keeps the opening tempo when every measure is deleted', () => {
    expect(getOpeningTempoBpm(editMusic('C4/1', { tempoBpm: 72 }).run(deleteMeasures).score)).toBe(72);
  });

  it('refuses to delete the only measure when it is empty', () => {
    expect(() => editMusic('').run(deleteMeasures)).toThrow('at least one measure');
  });
});

describe('measure length', () => {
  it('puts a pickup before a full first measure', () => {
    expect(editMusic('C4/1').run(togglePickup, QUARTER_LENGTH).enter('G3/4').getMusic()).toBe('G3/4 | C4/1');
  });

  it('turns a first measure with one last beat into the pickup', () => {
    expect(editMusic('r/2. G3/4|C4/1').run(togglePickup, QUARTER_LENGTH).getMusic()).toBe('G3/4 | C4/1');
  });

  it('pads a removed pickup at its start', () => {
    const editor = editMusic('G3/4|C4/1', { pickupLength: QUARTER_LENGTH }).run(togglePickup, QUARTER_LENGTH);
    expect(editor.getMusic()).toBe('r/2 r/4 G3/4 | C4/1');
  });

  it('drops an empty pickup', () => {
    const { score } = editMusic('|C4/1', { pickupLength: QUARTER_LENGTH }).run(togglePickup, QUARTER_LENGTH);
    expect([hasPickup(score), score.measures.length]).toEqual([false, 1]);
  });

  it('lengthens one measure', () => {
    expect(editMusic('C4/1|C4/1').tap(1).run(setMeasureLength, createFraction(5, 4)).getMusic()).toBe(
      'C4/1 | C4/1 r/4',
    );
  });

  it('refuses to cut off a note', () => {
    expect(() => editMusic('C4/1').run(setMeasureLength, QUARTER_LENGTH)).toThrow('do not fit');
  });
});

describe('key and clef changes', () => {
  it('holds a key up to the next key change', () => {
    expect(
      listKeyFifths(editMusic('|||').tap(3).run(toggleKey, F_MAJOR).tap(1).run(toggleKey, D_MAJOR)),
    ).toEqual([0, 2, 2, -1]);
  });

  it('removes a key change on a second tap', () => {
    expect(listKeyFifths(editMusic('||').tap(1).run(toggleKey, D_MAJOR).run(toggleKey, D_MAJOR))).toEqual([
      0, 0, 0,
    ]);
  });

  it('holds a clef up to the next clef change', () => {
    expect(
      listClefSigns(editMusic('|||').tap(3).run(toggleClef, CLEFS.alto).tap(1).run(toggleClef, CLEFS.bass)),
    ).toBe('GFFC');
  });

  it('changes the clef in mid-measure', () => {
    const editor = editMusic('C4/2 C3|').tap(0, '1/2').run(toggleClef, CLEFS.bass);
    expect([editor.getStaff(0).clefChanges?.length, listClefSigns(editor)]).toEqual([1, 'GF']);
  });

  it('removes a mid-measure clef on a second tap', () => {
    const editor = editMusic('C4/2 C3|').tap(0, '1/2');
    const { score } = editor;
    expect(editor.run(toggleClef, CLEFS.bass).run(toggleClef, CLEFS.bass).score).toEqual(score);
  });
});

describe('repeats', () => {
  it('ends a repeat in the last measure of a range', () => {
    const { score } = editMusic('|').extendTo(1).run(toggleMeasureMark, REPEAT_END_MARK);
    expect(score.measures.map((measure) => measure.repeatCount)).toEqual([undefined, 2]);
  });

  it('replaces one jump with another', () => {
    const editor = editMusic('');
    for (const mark of ['segno', 'daCapo', 'dalSegnoAlFine'] as const)
      editor.run(toggleMeasureMark, createNavigationMark(mark));
    expect(editor.score.measures[0].navigationMarks).toEqual(['segno', 'dalSegnoAlFine']);
  });
});

it('removes a slur that a deleted measure leaves on one note', () => {
  expect(editMusic('C4/1|D4/1').run(toggleSlur).run(deleteMeasures).listSpannerEnds()).toEqual([]);
});
