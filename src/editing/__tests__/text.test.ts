import { formatChordSymbol } from '@/src/score/chordSymbol';
import { formatFraction } from '@/src/score/fraction';
import { editMusic, getAddress, type TestEditor } from '@/testing/editing/testEditor';

import { setRehearsalMark, suggestRehearsalMark } from '../commands/directions';
import { findTempo, setTempo } from '../commands/tempo';
import { createOpeningTextEntry, findTextEntryError, writeTextEntry, type TextTarget } from '../textEntry';

const VERSE_1: TextTarget = { kind: 'lyric', verse: 1 };
const CHORDS: TextTarget = { kind: 'chordSymbol' };
const SIX_NOTES = 'C4/4 D4 E4 F4|G4/2 A4';

/** Opens the text entry and gives its field each of `texts` in turn. */
function changeText(editor: TestEditor, target: TextTarget, texts: readonly string[]): TestEditor {
  let entry = createOpeningTextEntry(editor.score, editor.selection, target, false);
  for (const text of texts) {
    editor.run(writeTextEntry, { ...entry, text }, entry.text, false);
    entry = { ...entry, text };
  }
  return editor;
}

function typeText(editor: TestEditor, target: TextTarget, text: string): TestEditor {
  return changeText(
    editor,
    target,
    [...text].map((_, index) => text.slice(0, index + 1)),
  );
}

function formatLyrics(editor: TestEditor, verse = 1): string {
  const events = editor.score.measures.flatMap((_, index) => editor.getStaff(index).voices[0]?.events ?? []);
  return events
    .map((event) => event.lyrics?.find((lyric) => lyric.verse === verse))
    .map((lyric) => (lyric ? `${lyric.text}:${lyric.syllabic}${lyric.hasExtender ? '_' : ''}` : '.'))
    .join(' ');
}

function listChords(editor: TestEditor): string[] {
  return editor.score.measures.flatMap((_, index) =>
    (editor.getStaff(index).directions ?? []).map((direction) =>
      direction.kind === 'chordSymbol'
        ? `${formatChordSymbol(direction.symbol)} ${index}:${formatFraction(direction.offset)}`
        : '',
    ),
  );
}

describe('lyrics', () => {
  it.each([
    ['A-maz-ing grace', 'A:begin maz:middle ing:end grace:single . .'],
    ['love_ me', 'love:single_ . me:single . . .'],
    ['love__me', 'love:single_ . . me:single . .'],
    ['A--men', 'A:begin . men:end . . .'],
    ['A - men', 'A:begin men:end . . . .'],
    ['la  la', 'la:single . la:single . . .'],
  ])('spreads "%s" over the notes', (text, expected) => {
    expect(formatLyrics(typeText(editMusic(SIX_NOTES), VERSE_1, text))).toBe(expected);
  });

  it('takes a pasted line in one change', () => {
    expect(formatLyrics(changeText(editMusic('C4/2 D4'), VERSE_1, ['Hel-lo']))).toBe('Hel:begin lo:end');
  });

  it('removes a syllable that backspace erases', () => {
    expect(formatLyrics(changeText(editMusic('C4/2 D4'), VERSE_1, ['Hel-lo', 'Hel']))).toBe('Hel:single .');
  });

  it.each(['a b\r\nc', 'a b \n\n  c'])('takes the line break of the pasted text %j as one space', (text) => {
    expect(formatLyrics(changeText(editMusic('C4/4 D4 E4 F4'), VERSE_1, [text]))).toBe(
      'a:single b:single c:single .',
    );
  });

  it('splits a pasted word at a typographic hyphen', () => {
    expect(formatLyrics(changeText(editMusic('C4/2 D4'), VERSE_1, ['A\u2011men']))).toBe('A:begin men:end');
  });

  it('gives a note its syllable back when backspace leaves it', () => {
    const editor = typeText(editMusic('C4/4 D4 E4'), VERSE_1, 'the morn-ing').tap(0);
    expect(formatLyrics(changeText(editor, VERSE_1, ['a', 'a x', 'a ']))).toBe('a:single morn:begin ing:end');
  });

  it('skips rests and tied notes', () => {
    expect(formatLyrics(typeText(editMusic('C4~/4 C4 r D4'), VERSE_1, 'a b'))).toBe('a:single . . b:single');
  });

  it('keeps verses apart', () => {
    const editor = typeText(
      typeText(editMusic('C4/2 D4'), VERSE_1, 'a b'),
      { kind: 'lyric', verse: 2 },
      'c d',
    );
    expect([formatLyrics(editor, 1), formatLyrics(editor, 2)]).toEqual([
      'a:single b:single',
      'c:single d:single',
    ]);
  });

  it('starts at the first note of a melody that was just entered', () => {
    expect(formatLyrics(typeText(editMusic('').enter('C4/2 D4/2'), VERSE_1, 'a'))).toBe('a:single .');
  });

  it('makes the next syllable a word when the hyphen before it is removed', () => {
    const editor = typeText(editMusic('C4/2 D4'), VERSE_1, 'to-day').tap(0);
    expect(formatLyrics(changeText(editor, VERSE_1, ['to']))).toBe('to:single day:single');
  });

  it('reports syllables past the last note', () => {
    expect(typeText(editMusic('C4/1'), VERSE_1, 'a b').message).toMatch('no more notes');
  });

  it('refuses a voice without notes', () => {
    expect(() => typeText(editMusic(''), VERSE_1, 'a')).toThrow('Enter some notes first');
  });
});

describe('chord symbols', () => {
  it('moves one beat for each space, also under a long note', () => {
    expect(listChords(typeText(editMusic('C4/1|'), CHORDS, 'Bbm7/F  G7sus4  N.C.'))).toEqual([
      'Bbm7/F 0:0/1',
      'G7sus4 0:1/2',
      'N.C. 1:0/1',
    ]);
  });

  it('stores the concert pitch of a symbol typed in a transposing part', () => {
    expect(listChords(typeText(editMusic('', {}, 'trumpetBb'), CHORDS, 'C#dim'))).toEqual(['Bdim 0:0/1']);
  });

  it('removes a symbol whose text is erased', () => {
    expect(listChords(changeText(typeText(editMusic(''), CHORDS, 'C'), CHORDS, ['']))).toEqual([]);
  });

  it('gives a beat its symbol back when backspace leaves it', () => {
    const editor = typeText(editMusic(''), CHORDS, 'C G').tap(0);
    expect(listChords(changeText(editor, CHORDS, ['C F', 'C ']))).toEqual(['C 0:0/1', 'G 0:1/4']);
  });

  it('names a word that is not a chord', () => {
    const { score, selection } = editMusic('');
    expect(
      findTextEntryError({ ...createOpeningTextEntry(score, selection, CHORDS, false), text: 'C H7' }),
    ).toMatch('“H7”');
  });
});

describe('tempo and rehearsal marks', () => {
  it('keeps the beat unit of a metronome mark whose number is retyped', () => {
    const editor = editMusic('');
    const start = getAddress(editor.score, 0);
    const beatUnit = { base: 'half', dots: 0 } as const;
    editor.run(setTempo, start, { text: '', bpm: 60, beatUnit });
    const entry = createOpeningTextEntry(editor.score, editor.selection, { kind: 'tempo' }, false);
    for (const bpmText of ['', '7', '72']) editor.run(writeTextEntry, { ...entry, bpmText }, '', false);
    expect(findTempo(editor.score, start)?.metronome).toEqual({ beatUnit, bpm: 72 });
  });

  it.each([
    ['A', 'B'],
    ['Z', 'AA'],
    ['9', '10'],
    ['Intro', 'A'],
  ])('suggests the rehearsal mark after %s as %s', (text, expected) => {
    const editor = editMusic('||');
    editor.run(setRehearsalMark, getAddress(editor.score, 0), text);
    expect(suggestRehearsalMark(editor.score, getAddress(editor.score, 2))).toBe(expected);
  });
});
