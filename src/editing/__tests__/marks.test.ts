import type { ScoreEvent } from '@/src/score/types';
import { updateEvent } from '@/src/score/update';
import { editMusic } from '@/testing/editing/testEditor';

import { deleteSelection } from '../commands/deletion';
import { toggleDynamic } from '../commands/directions';
import { addGraceNote } from '../commands/graceNotes';
import { createArticulationMark, toggleEventMark, toggleFermata } from '../commands/noteMarks';
import { removeMark } from '../commands/removeMark';
import { listMarks } from '../marks';

const STACCATO = createArticulationMark('staccato');

it('marks the note just entered and goes on entering after it', () => {
  const editor = editMusic('').enter('C4/2').run(toggleEventMark, STACCATO).enter('D4/2');
  expect([editor.getEvent(0)?.articulations, editor.getMusic()]).toEqual([['staccato'], 'C4/2 D4/2']);
});

it('completes a mark that only some notes of a range have', () => {
  const editor = editMusic('C4/2 D4')
    .run(toggleEventMark, STACCATO)
    .extendTo(0, '1/2')
    .run(toggleEventMark, STACCATO);
  expect(editor.getStaff(0).voices[0].events.map((event) => event.articulations)).toEqual([
    ['staccato'],
    ['staccato'],
  ]);
});

it('refuses an articulation on a rest', () => {
  expect(() => editMusic('').run(toggleEventMark, STACCATO)).toThrow('Select a note first');
});

it('puts a fermata on an empty measure', () => {
  expect(editMusic('').run(toggleFermata).getEvent(0)).toMatchObject({
    isMeasureRest: true,
    hasFermata: true,
  });
});

it('replaces one dynamic with another', () => {
  expect(
    editMusic('C4/1').run(toggleDynamic, 'p').run(toggleDynamic, 'f').getStaff(0).directions,
  ).toMatchObject([{ value: 'f' }]);
});

it('gives a grand staff one dynamic', () => {
  const editor = editMusic('C4/1', {}, 'piano').extendTo(0, '0/1', { staffIndex: 1 }).run(toggleDynamic, 'p');
  expect(editor.getStaff(0, { staffIndex: 1 }).directions).toBeUndefined();
});

it('sets the pitch of a new grace note with the next key, then goes on after the main note', () => {
  const editor = editMusic('').enter('C4/2').run(addGraceNote, true).enter('B3/2 E4/2');
  expect([editor.getEvent(0)?.graceNotes?.[0].notes[0].pitch.step, editor.getMusic()]).toEqual([
    'B',
    'C4/2 E4/2',
  ]);
});

it('deletes a selected mark and keeps its note', () => {
  const editor = editMusic('C4/1');
  const { score, selection } = editor;
  editor.run(toggleDynamic, 'p');
  editor.selection = {
    kind: 'mark',
    address: selection.address,
    mark: listMarks(editor.score, selection.address)[0],
  };
  expect(editor.run(deleteSelection).score).toEqual(score);
});

it.each<[string, (event: ScoreEvent) => Partial<ScoreEvent>]>([
  ['a hidden note', () => ({ isHidden: true })],
  ['a cue note', () => ({ isCue: true })],
  ['an inverted turn', () => ({ ornaments: ['invertedTurn'] })],
  ['a downward arpeggio', () => ({ arpeggio: 'down' })],
  ['a trailing grace note', ({ duration, notes }) => ({ trailingGraceNotes: [{ duration, notes }] })],
  ['a courtesy accidental', ({ notes }) => ({ notes: [{ ...notes[0], courtesyAccidental: 'plain' }] })],
  ['a diamond notehead', ({ notes }) => ({ notes: [{ ...notes[0], notehead: 'diamond' }] })],
  ['an open tie', ({ notes }) => ({ notes: [{ ...notes[0], hasOpenTie: true }] })],
  ['a cross-staff note', ({ notes }) => ({ notes: [{ ...notes[0], displayStaffIndex: 1 }] })],
])('lists and removes the imported mark of %s', (_name, createFields) => {
  const editor = editMusic('C4/1', {}, 'piano');
  const { score, selection } = editor;
  editor.score = updateEvent(score, selection.address, (event) => ({ ...event, ...createFields(event) }));
  const [mark] = listMarks(editor.score, selection.address);
  expect(editor.run(removeMark, mark).score).toEqual(score);
});
