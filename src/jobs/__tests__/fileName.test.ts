import fc from 'fast-check';

import { createFileName, getUnusedFileName } from '../fileName';

it.each([
  ['Für Elise', 'Für Elise.pdf'],
  ['<b>A & B</b> / "C"', '_b_A & B_b_ _ _C_.pdf'],
  ['../../secret', '_.._secret.pdf'],
  ['.hidden', '_hidden.pdf'],
  ['???', '_.pdf'],
  ['CON', 'CON_.pdf'],
])('names the file of the title %s %s', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

it('keeps the part name after a long title', () => {
  expect(createFileName('楽'.repeat(120), 'pdf', 'Flute 1/2')).toMatch(/楽 - Flute 1_2\.pdf$/);
});

it('gives any title a visible name of at most 255 bytes without reserved characters', () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (title, partName) => {
      const name = createFileName(title, 'musicxml', partName);

      expect(name).toMatch(/^(?![. ])[^<>:"/\\|?*\p{Control}]+\.musicxml$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});

it('numbers a name until it is unused', () => {
  expect(getUnusedFileName('Air.pdf', ['air.pdf', 'Air (2).pdf'])).toBe('Air (3).pdf');
});
