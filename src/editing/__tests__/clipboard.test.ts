import { buildScore } from '@/src/score/buildScore';
import { editMusic, TestEditor } from '@/testing/editing/testEditor';

import { getChordText, typeChordSymbols } from '../commands/chordSymbols';
import { copySelection, paste } from '../commands/clipboard';
import { toggleDynamic } from '../commands/directions';
import { toggleSlur } from '../commands/ties';

function copyFrom(editor: TestEditor) {
  return copySelection(editor.score, editor.selection);
}

it('appends the measures that a paste needs', () => {
  const editor = editMusic('C4/4 D4/2 r/4').extendTo(0, '1/4');
  const clipboard = copyFrom(editor);
  expect(editor.tap(0, '3/4').run(paste, clipboard).getMusic()).toBe('C4/4 D4/2 C4/4 | D4/2 r/2');
});

it('splits a pasted note at the barline', () => {
  const editor = editMusic('C4/2 r/4 r|');
  const clipboard = copyFrom(editor);
  expect(editor.tap(0, '3/4').run(paste, clipboard).getMusic()).toBe('C4/2 r/4 C4~/4 | C4/4 r/4 r/2');
});

it('pastes into a transposing part at concert pitch', () => {
  const editor = new TestEditor(
    buildScore([
      { instrument: 'flute', staves: ['C5/1'] },
      { instrument: 'hornF', staves: [''] },
    ]),
  );
  const clipboard = copyFrom(editor);
  expect(editor.tap(0, '0/1', { partIndex: 1 }).run(paste, clipboard).getMusic({ partIndex: 1 })).toBe(
    'C5/1',
  );
});

it('pastes a single voice into the voice of the cursor', () => {
  const editor = editMusic('C4/1|G4/1');
  const clipboard = copyFrom(editor);
  editor.tap(1, '0/1', { voiceNumber: 2 }).run(paste, clipboard);
  expect([editor.getMusic(), editor.getMusic({ voiceNumber: 2 })]).toEqual(['C4/1 | G4/1', 'r/1 | C4/1']);
});

it('pastes silence over notes', () => {
  const editor = editMusic('|C4/1').extendTo(0);
  const clipboard = copyFrom(editor);
  expect(editor.tap(1).run(paste, clipboard).getMusic()).toBe('r/1 | r/1');
});

it('copies a slur as a separate slur', () => {
  const editor = editMusic('C4/2 D4|').run(toggleSlur).extendTo(0, '1/2');
  const clipboard = copyFrom(editor);
  expect(editor.tap(1).run(paste, clipboard).listSpannerEnds()).toEqual([
    'slur start 0:0/1',
    'slur end 0:1/2',
    'slur start 1:0/1',
    'slur end 1:1/2',
  ]);
});

it('replaces the dynamics of the target', () => {
  const editor = editMusic('C4/1|D4/1').tap(1).run(toggleDynamic, 'f').tap(0).run(toggleDynamic, 'p');
  const clipboard = copyFrom(editor);
  expect(editor.tap(1).run(paste, clipboard).getStaff(1).directions).toMatchObject([{ value: 'p' }]);
});

it('keeps the chord symbols over a pasted melody that has none', () => {
  const editor = editMusic('C4/1|D4/1');
  const clipboard = copyFrom(editor);
  const start = editor.tap(1).selection.address;
  editor.run(typeChordSymbols, { start, text: 'G7', previousText: '', isConcertPitch: true });
  expect(getChordText(editor.run(paste, clipboard).score, start, true)).toBe('G7');
});

it('reports staves that do not fit', () => {
  const editor = editMusic('C4/1', {}, 'piano').extendTo(0, '0/1', { staffIndex: 1 });
  const clipboard = copyFrom(editor);
  expect(editor.tap(0, '0/1', { staffIndex: 1 }).run(paste, clipboard).message).toBe(
    'Only 1 of 2 staves fit here',
  );
});

it('copies a note that another voice has a tuplet against', () => {
  const editor = editMusic('C5/4 & 3:2[ C4/4 D4 E4 ]|');
  const clipboard = copyFrom(editor);
  expect(editor.tap(1).run(paste, clipboard).getMusic()).toBe('C5/4 r/4 r/2 | C5/4 r/4 r/2');
});

it('pastes rests from a pitched part into drums', () => {
  const clipboard = copyFrom(editMusic('r/2'));
  expect(editMusic('kick/2', {}, 'drums').run(paste, clipboard).getMusic()).toBe('r/2 r/2');
});

it('refuses to copy a part of a tuplet', () => {
  expect(() => copyFrom(editMusic('3:2[ C4/2 D4 E4 ]').extendTo(0, '1/3'))).toThrow('whole tuplet');
});

it('refuses to paste a tuplet across a barline', () => {
  const editor = editMusic('3:2[ C4/4 D4 E4 ] r/4 r').extendTo(0, '1/3');
  const clipboard = copyFrom(editor);
  expect(() => editor.tap(0, '3/4').run(paste, clipboard)).toThrow('cross a barline');
});

it('refuses to paste pitched notes into drums', () => {
  expect(() => editMusic('', {}, 'drums').run(paste, copyFrom(editMusic('C4/1')))).toThrow(
    'Drums and pitched',
  );
});
