import { formatKey, getKeyAlter, spellInKey } from '../key';
import { formatPitch, getMidiKey, parsePitch, spellOnStep, getDiatonicIndex } from '../pitch';

describe('getMidiKey', () => {
  it.each([
    ['C4', 60],
    ['Cb4', 59],
    ['B#3', 60],
    ['A0', 21],
  ])('maps %s to %i', (text, expectedKey) => {
    expect(getMidiKey(parsePitch(text))).toBe(expectedKey);
  });
});

describe('spellOnStep', () => {
  it('moves to the next step instead of writing a triple sharp', () => {
    expect(formatPitch(spellOnStep(68, getDiatonicIndex(parsePitch('F4'))))).toBe('G#4');
  });
});

describe('spellInKey', () => {
  it.each([
    [70, 0, 'major', 'Bb4'],
    [66, 0, 'major', 'F#4'],
    [68, 0, 'minor', 'G#4'],
    [61, -1, 'minor', 'C#4'],
    [68, -3, 'major', 'Ab4'],
    [65, 6, 'major', 'E#4'],
    [59, -6, 'major', 'Cb4'],
    [67, 5, 'minor', 'F##4'],
  ] as const)('spells key %i with %i fifths in %s as %s', (midiKey, fifths, mode, expectedName) => {
    expect(formatPitch(spellInKey(midiKey, { fifths, mode }))).toBe(expectedName);
  });
});

describe('getKeyAlter', () => {
  it.each([
    [2, 'C', 1],
    [2, 'G', 0],
    [-2, 'E', -1],
    [-2, 'A', 0],
    [-7, 'F', -1],
  ] as const)('gives %i fifths on step %s the alteration %i', (fifths, step, expectedAlter) => {
    expect(getKeyAlter(fifths, step)).toBe(expectedAlter);
  });
});

describe('formatKey', () => {
  it('names the relative minor', () => {
    expect(formatKey({ fifths: 3, mode: 'minor' })).toBe('F♯ minor');
  });
});
