import { DRUM_KIT } from '@/src/score/drums';
import { MAX_MEASURE_COUNT } from '@/src/score/limits';
import { createKeyInput, editMusic, parseDuration } from '@/testing/editing/testEditor';

import { deleteSelection } from '../commands/deletion';
import { enterNotes, enterRest, toggleChordNote } from '../commands/entry';
import { selectNext, selectPrevious, selectVoice } from '../commands/navigation';
import { createArticulationMark, toggleEventMark } from '../commands/noteMarks';
import { setCapo } from '../commands/parts';
import { toggleTie } from '../commands/ties';

const QUARTER = parseDuration('4');
const THREE_FOUR = { timeSignature: { numerator: 3, denominator: 4 } };

describe('note entry', () => {
  it('advances after each note', () => {
    expect(editMusic('').enter('C4/4 D4/8').getMusic()).toBe('C4/4 D4/8 r/8 r/2');
  });

  it('splits a note that overfills its measure into tied notes', () => {
    expect(editMusic('|', THREE_FOUR).enter('C4/2 D4/2').getMusic()).toBe('C4/2 D4~/4 | D4/4 r/4 r/4');
  });

  it('ends the first piece of a split note on a beat', () => {
    expect(editMusic('|').enter('C4/4. D4/1').getMusic()).toBe('C4/4. D4~/8 D4~/2 | D4/4. r/8 r/2');
  });

  it('appends a measure only when a note needs it', () => {
    expect(editMusic('').enter('C4/1 D4/1').getMusic()).toBe('C4/1 | D4/1');
  });

  it('refuses a note past the measure limit', () => {
    const editor = editMusic('|'.repeat(MAX_MEASURE_COUNT - 1))
      .tap(MAX_MEASURE_COUNT - 1)
      .enter('C4/1');
    expect(() => editor.enter('D4/4')).toThrow('up to 10,000 measures');
  });

  it('overwrites the notes that a longer note covers', () => {
    expect(editMusic('C4/4 D4 E4 F4').tap(0, '1/4').enter('G4/4.').getMusic()).toBe('C4/4 G4/4. r/8 F4/4');
  });

  it('removes a tie whose second note is replaced', () => {
    expect(editMusic('C4~/1|C4/1').tap(1).enter('D4/1').getMusic()).toBe('C4/1 | D4/1');
  });

  it('corrects the notes that a tapped note is tied to', () => {
    expect(editMusic('C4~/1|C4~/2 C4').enter('D4/1').getMusic()).toBe('D4~/1 | D4~/2 D4/2');
  });

  it('corrects a tied note of a chord alone', () => {
    const editor = editMusic('C4~+E4~/1|C4+E4/1').tap(0, '0/1', { noteIndex: 1 }).enter('F4/1');
    expect(editor.getMusic()).toBe('C4~+F4~/1 | C4+F4/1');
  });

  it('keeps the marks of a replaced note', () => {
    const editor = editMusic('C4/4').run(toggleEventMark, createArticulationMark('accent')).enter('D4/4');
    expect(editor.getEvent(0)?.articulations).toEqual(['accent']);
  });

  it('replaces only the selected note of a chord', () => {
    expect(editMusic('C4+E4+G4/1').tap(0, '0/1', { noteIndex: 1 }).enter('F4/1').getMusic()).toBe(
      'C4+F4+G4/1',
    );
  });

  it.each([
    [2, 'F#4/1'],
    [-4, 'Gb4/1'],
  ])('spells a black key for the key of %d fifths', (fifths, expected) => {
    expect(
      editMusic('', { key: { fifths, mode: 'major' } })
        .enter('F#4/1')
        .getMusic(),
    ).toBe(expected);
  });

  it('stores the concert pitch of a written key', () => {
    const editor = editMusic('', {}, 'hornF').run(
      enterNotes,
      [{ kind: 'key', midiKey: 67, isWritten: true }],
      parseDuration('1'),
    );
    expect(editor.getMusic()).toBe('C4/1');
  });

  it('stores an entered rest', () => {
    expect(editMusic('').run(enterRest, parseDuration('8')).enter('C4/8').getMusic()).toBe(
      'r/8 C4/8 r/4 r/2',
    );
  });

  it('writes a second voice from the start of the measure', () => {
    const editor = editMusic('').enter('G4/2 A4/2').run(selectVoice, 2).enter('C4/1');
    expect([editor.getMusic(), editor.getMusic({ voiceNumber: 2 })]).toEqual(['G4/2 A4/2', 'C4/1']);
  });

  it('keeps the identity of every other measure and staff', () => {
    const editor = editMusic('C4/1|D4/1|E4/1', {}, 'piano');
    const { measures } = editor.score;
    const lowerStaff = editor.getStaff(1, { staffIndex: 1 });
    editor.tap(1).enter('F4/1');
    expect(editor.score.measures.map((measure, index) => measure === measures[index])).toEqual([
      true,
      false,
      true,
    ]);
    expect(editor.getStaff(1, { staffIndex: 1 })).toBe(lowerStaff);
  });

  it('reads no distant measure', () => {
    const { score, selection } = editMusic('C4/1|'.repeat(200)).tap(100);
    const readIndexes = new Set<number>();
    const measures = score.measures.map(
      (measure, index) =>
        new Proxy(measure, {
          get(target, key) {
            readIndexes.add(index);
            return Reflect.get(target, key);
          },
        }),
    );
    enterNotes({ ...score, measures }, selection, [createKeyInput('D4')], QUARTER);
    expect([...readIndexes].sort()).toEqual([100, 99]);
  });
});

describe('chords', () => {
  it('adds a note to the one just entered', () => {
    const editor = editMusic('').enter('E4/1').run(toggleChordNote, createKeyInput('C4'), QUARTER);
    expect(editor.getMusic()).toBe('C4+E4/1');
  });

  it('takes out a note that the chord has', () => {
    const editor = editMusic('').enter('C4+E4/1').run(toggleChordNote, createKeyInput('C4'), QUARTER);
    expect(editor.getMusic()).toBe('E4/1');
  });

  it('adds the note to both pieces of a split note', () => {
    const editor = editMusic('', THREE_FOUR)
      .enter('C4/1')
      .run(toggleChordNote, createKeyInput('E4'), QUARTER);
    expect(editor.getMusic()).toBe('C4~+E4~/2. | C4+E4/4 r/4 r/4');
  });

  it('adds the note to every tied piece of a tapped note', () => {
    expect(editMusic('C4~/1|C4/1').run(toggleChordNote, createKeyInput('E4'), QUARTER).getMusic()).toBe(
      'C4~+E4~/1 | C4+E4/1',
    );
  });

  it('takes the note out of every tied piece of a tapped chord', () => {
    const editor = editMusic('C4~+E4~/1|C4+E4/1').run(toggleChordNote, createKeyInput('E4'), QUARTER);
    expect(editor.getMusic()).toBe('C4~/1 | C4/1');
  });

  it('starts the next chord after Next, also at the end of the score', () => {
    const editor = editMusic('')
      .enter('C4/1')
      .run(selectNext)
      .run(toggleChordNote, createKeyInput('E4'), parseDuration('1'));
    expect(editor.getMusic()).toBe('C4/1 | E4/1');
  });

  it('finishes a pending tie before it adds to a chord', () => {
    const editor = editMusic('').enter('C4+E4/2').run(toggleTie);
    for (const pitch of ['C4', 'E4']) editor.run(toggleChordNote, createKeyInput(pitch), parseDuration('2'));
    expect(editor.getMusic()).toBe('C4~+E4~/2 C4+E4/2');
  });

  it('puts several drums on one stem', () => {
    const drums = [DRUM_KIT.closedHiHat, DRUM_KIT.kick].map(({ note }) => ({
      kind: 'drum' as const,
      drumKey: note.drumKey,
    }));
    const editor = editMusic('', {}, 'drums').run(enterNotes, drums, QUARTER);
    expect(editor.getEvent(0)?.notes).toEqual([DRUM_KIT.kick.note, DRUM_KIT.closedHiHat.note]);
  });
});

describe('fret entry', () => {
  const FRET_3_STRING_5 = { kind: 'fret', string: 5, fret: 3 } as const;

  it('enters C3 for fret 3 on string 5', () => {
    const editor = editMusic('', {}, 'guitar').run(enterNotes, [FRET_3_STRING_5], QUARTER);
    expect(editor.getEvent(0)?.notes).toEqual([
      { pitch: { step: 'C', alter: 0, octave: 3 }, string: 5, fret: 3 },
    ]);
  });

  it('counts frets from the capo', () => {
    const editor = editMusic('', {}, 'guitar');
    editor.run(setCapo, editor.score.parts[0].id, 2).run(enterNotes, [FRET_3_STRING_5], parseDuration('1'));
    expect(editor.getMusic()).toBe('D3/1');
  });

  it('replaces the chord note on the same string', () => {
    const editor = editMusic('B2+G3/1', {}, 'guitar').run(toggleChordNote, FRET_3_STRING_5, QUARTER);
    expect(editor.getMusic()).toBe('C3+G3/1');
  });
});

describe('delete', () => {
  it('works as backspace after entry', () => {
    const editor = editMusic('')
      .enter('C4/4 D4/4 E4/4')
      .run(deleteSelection)
      .run(deleteSelection)
      .enter('G4/2.');
    expect(editor.getMusic()).toBe('C4/4 G4/2.');
  });

  it('removes every piece of the split note just entered', () => {
    expect(editMusic('|').enter('C4/2. D4/2').run(deleteSelection).getMusic()).toBe('C4/2. r/4 | r/1');
  });

  it('leaves a rest in place of a tapped note', () => {
    expect(editMusic('C4/4 D4 E4/2').tap(0, '1/4').run(deleteSelection).getMusic()).toBe('C4/4 r/4 E4/2');
  });

  it('removes one selected note of a chord', () => {
    expect(editMusic('C4+E4/1').tap(0, '0/1', { noteIndex: 0 }).run(deleteSelection).getMusic()).toBe('E4/1');
  });

  it('clears a range across a barline', () => {
    expect(editMusic('C4/2 D4|E4/2 F4').tap(0, '1/2').extendTo(1).run(deleteSelection).getMusic()).toBe(
      'C4/2 r/2 | r/2 F4/2',
    );
  });

  it('keeps a tuplet of which a range covers a part', () => {
    const editor = editMusic('3:2[ C4/2 D4 E4 ]').extendTo(0, '1/3').run(deleteSelection);
    expect(editor.getMusic()).toBe('r/2t r/2t E4/2t');
  });
});

describe('previous and next', () => {
  it('selects the note just entered on Back', () => {
    expect(editMusic('').enter('C4/2 D4/2').run(selectPrevious).enter('E4/2').getMusic()).toBe('C4/2 E4/2');
  });

  it('stops on a padding rest', () => {
    expect(editMusic('C4/2').run(selectNext).enter('D4/2').getMusic()).toBe('C4/2 D4/2');
  });

  it('crosses a barline backwards', () => {
    expect(editMusic('C4/2 D4|E4/1').tap(1).run(selectPrevious).enter('G4/2').getMusic()).toBe(
      'C4/2 G4/2 | E4/1',
    );
  });

  it('stays on the last note of the score', () => {
    const editor = editMusic('C4/1');
    const { selection } = editor;
    expect(editor.run(selectNext).selection).toEqual(selection);
  });
});
