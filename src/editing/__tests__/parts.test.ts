import { GUITAR_TUNINGS } from '@/src/score/fretboard';
import { getOpeningTempoBpm } from '@/src/score/tempo';
import { editMusic, parseDuration, type TestEditor } from '@/testing/editing/testEditor';

import { setScoreDetails } from '../commands/details';
import { enterNotes } from '../commands/entry';
import {
  addPart,
  movePart,
  removePart,
  renamePart,
  setLinkedTab,
  setPartSolo,
  setTuning,
} from '../commands/parts';

function editFluteAndCello(): TestEditor {
  return editMusic('C5/1').run(addPart, { instrument: 'cello' });
}

function listNames({ score }: TestEditor): string[] {
  return score.parts.map((part) => part.name);
}

it('numbers a second part of the same instrument', () => {
  expect(listNames(editMusic('').run(addPart, { instrument: 'flute' }))).toEqual(['Flute', 'Flute 2']);
});

it('moves the cursor off a removed part', () => {
  const editor = editFluteAndCello();
  const [flute, cello] = editor.score.parts;
  expect(editor.run(removePart, flute.id).selection.address.partId).toBe(cello.id);
});

it('refuses to remove the last part', () => {
  const editor = editMusic('');
  expect(() => editor.run(removePart, editor.score.parts[0].id)).toThrow('at least one instrument');
});

it('reorders parts without touching a measure', () => {
  const editor = editFluteAndCello();
  const { parts, measures } = editor.score;
  expect(listNames(editor.run(movePart, parts[1].id, 0))).toEqual(['Cello', 'Flute']);
  expect(editor.score.measures).toBe(measures);
});

it('refuses an empty part name', () => {
  const editor = editMusic('');
  expect(() => editor.run(renamePart, editor.score.parts[0].id, '  ')).toThrow('Enter a name');
});

it('keeps one part solo at a time', () => {
  const editor = editFluteAndCello();
  for (const { id } of editor.score.parts) editor.run(setPartSolo, id, true);
  expect(editor.score.parts.map((part) => part.isSolo)).toEqual([false, true]);
});

it('links TAB to a guitar', () => {
  const editor = editMusic('', {}, 'guitar');
  expect(editor.run(setLinkedTab, editor.score.parts[0].id, true).score.parts[0].staffType).toBe('tabLinked');
});

it('keeps pitch and string through a change of tuning', () => {
  const editor = editMusic('', {}, 'guitar').run(
    enterNotes,
    [{ kind: 'fret', string: 6, fret: 0 }],
    parseDuration('1'),
  );
  editor.run(setTuning, editor.score.parts[0].id, GUITAR_TUNINGS.dropD.tuning);
  expect(editor.getEvent(0)?.notes).toEqual([
    { pitch: { step: 'E', alter: 0, octave: 2 }, string: 6, fret: 2 },
  ]);
});

it('sets the title, composer and tempo together', () => {
  const { score } = editMusic('').run(setScoreDetails, { title: ' Air ', composer: 'Bach', tempoBpm: 54 });
  expect([score.title, score.composer, getOpeningTempoBpm(score)]).toEqual(['Air', 'Bach', 54]);
});

it.each([{ title: '' }, { title: 'x'.repeat(121) }, { tempoBpm: 19 }, { tempoBpm: 301 }])(
  'refuses the details %j',
  (details) => {
    expect(() => editMusic('').run(setScoreDetails, details)).toThrow(/title|tempo/);
  },
);
