import { buildScore } from '@/src/score/buildScore';
import { editMusic, parseDuration, TestEditor } from '@/testing/editing/testEditor';

import { getChordText, typeChordSymbols } from '../commands/chordSymbols';
import { enterNotes } from '../commands/entry';
import { addInterval, movePitch, moveToString, respellNotes, setAccidental } from '../commands/pitch';
import { transposeScore, transposeSelection } from '../commands/transpose';

const G_MAJOR = { key: { fifths: 1, mode: 'major' } } as const;
const MAJOR_SECOND = { diatonic: 1, chromatic: 2 };

function enterFret(string: number, fret: number): TestEditor {
  return editMusic('', {}, 'guitar').run(enterNotes, [{ kind: 'fret', string, fret }], parseDuration('1'));
}

describe('pitch changes', () => {
  it.each([
    ['step', 'F#4/1'],
    ['semitone', 'F4/1'],
    ['octave', 'E5/1'],
  ] as const)('moves up one %s in G major', (unit, expected) => {
    expect(editMusic('E4/1', G_MAJOR).run(movePitch, unit, 1).getMusic()).toBe(expected);
  });

  it('moves a whole chain of tied notes', () => {
    expect(editMusic('C4~/1|C4~/1|C4/1').tap(1).run(movePitch, 'step', 1).getMusic()).toBe(
      'D4~/1 | D4~/1 | D4/1',
    );
  });

  it('moves the notes that are tied to a range', () => {
    const editor = editMusic('C4~/1|C4/2 E4~|E4/1').tap(1).extendTo(1, '1/2').run(movePitch, 'octave', 1);
    expect(editor.getMusic()).toBe('C5~/1 | C5/2 E5~/2 | E5/1');
  });

  it('keeps a chord note selected when it passes another', () => {
    const editor = editMusic('C4+E4/1')
      .tap(0, '0/1', { noteIndex: 0 })
      .run(movePitch, 'octave', 1)
      .run(movePitch, 'step', 1);
    expect(editor.getMusic()).toBe('E4+D5/1');
  });

  it('refuses a pitch above the MIDI range', () => {
    expect(() => editMusic('C9/1').run(movePitch, 'octave', 1)).toThrow('too high');
  });

  it('sets an accidental on the written note', () => {
    expect(editMusic('Bb4/1', {}, 'clarinetBb').run(setAccidental, 1, false).getMusic()).toBe('B4/1');
  });

  it.each([
    ['F#4', 'Gb4'],
    ['Gb4', 'F#4'],
    ['E4', 'Fb4'],
    ['C4', 'B#3'],
  ])('respells %s as %s', (pitch, expected) => {
    expect(editMusic(`${pitch}/1`).run(respellNotes, false).getMusic()).toBe(`${expected}/1`);
  });

  it('adds a third of the key above each note of a range', () => {
    expect(editMusic('C4/2 D4', G_MAJOR).extendTo(0, '1/2').run(addInterval, 2).getMusic()).toBe(
      'C4+E4/2 D4+F#4/2',
    );
  });

  it('adds a third to every tied piece of a note', () => {
    expect(editMusic('C4~/1|C4/1').run(addInterval, 2).getMusic()).toBe('C4~+E4~/1 | C4+E4/1');
  });

  it('keeps the chosen string when the pitch changes', () => {
    expect(enterFret(5, 5).run(movePitch, 'semitone', 1).getEvent(0)?.notes[0]).toMatchObject({
      string: 5,
      fret: 6,
    });
  });

  it('drops the chosen string when it cannot play the new pitch', () => {
    expect(enterFret(5, 0).run(movePitch, 'semitone', -1).getEvent(0)?.notes[0].string).toBeUndefined();
  });

  it('moves a note to a lower string at the same pitch', () => {
    expect(enterFret(4, 0).run(moveToString, 1).getEvent(0)?.notes[0]).toMatchObject({ string: 5, fret: 5 });
  });
});

describe('transposition', () => {
  it('transposes only the range', () => {
    expect(
      editMusic('C4/2 E4|G4/1').extendTo(0, '1/2').run(transposeSelection, MAJOR_SECOND).getMusic(),
    ).toBe('D4/2 F#4/2 | G4/1');
  });

  it('transposes a note that is tied through the range once', () => {
    const editor = editMusic('C4~/1|C4~/1|C4/1').tap(1).extendTo(1).run(transposeSelection, MAJOR_SECOND);
    expect(editor.getMusic()).toBe('D4~/1 | D4~/1 | D4/1');
  });

  it('transposes the key with the whole score', () => {
    expect(editMusic('G4/1', G_MAJOR).run(transposeScore, MAJOR_SECOND).score.measures[0].key.fifths).toBe(3);
  });

  it('respells a key past seven sharps together with its notes', () => {
    const editor = editMusic('F#4/1', { key: { fifths: 6, mode: 'major' } }).run(
      transposeScore,
      MAJOR_SECOND,
    );
    expect([editor.score.measures[0].key.fifths, editor.getMusic()]).toEqual([-4, 'Ab4/1']);
  });

  it('transposes chord symbols', () => {
    const editor = editMusic('');
    const start = editor.selection.address;
    editor.run(typeChordSymbols, { start, text: 'Bbm7/F', previousText: '', isConcertPitch: true });
    expect(getChordText(editor.run(transposeScore, MAJOR_SECOND).score, start, true)).toBe('Cm7/G');
  });

  it('leaves drums alone', () => {
    const editor = new TestEditor(buildScore([{ instrument: 'drums', staves: ['kick/1'] }]));
    const staff = editor.getStaff(0);
    expect(editor.run(transposeScore, MAJOR_SECOND).getStaff(0)).toBe(staff);
  });
});
