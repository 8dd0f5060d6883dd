import { formatChordSymbol, parseChordSymbol, transposeChordSymbol } from '../chordSymbol';

it.each(['Bbm7/F', 'C#dim', 'G7sus4', 'N.C.', 'C6/9', 'Am7b5', 'Ebmaj7(#11)'])(
  'reads and writes %s',
  (text) => {
    expect(formatChordSymbol(parseChordSymbol(text)!)).toBe(text);
  },
);

it.each(['', 'H7', 'Chorus', 'C/X'])('rejects "%s"', (text) => {
  expect(parseChordSymbol(text)).toBeUndefined();
});

it('transposes root and bass', () => {
  const symbol = transposeChordSymbol(parseChordSymbol('Bbm7/F')!, { diatonic: 1, chromatic: 2 });

  expect(formatChordSymbol(symbol)).toBe('Cm7/G');
});
