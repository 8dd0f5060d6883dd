import type { Mark } from '@/src/editing/markTypes';
import { buildScore } from '@/src/score/buildScore';
import { CLEFS } from '@/src/score/clef';
import { createFraction, ZERO } from '@/src/score/fraction';
import type { TempoDirection } from '@/src/score/types';
import {
  addDirection,
  addLyrics,
  addSpanner,
  decorate,
  setMeasure,
  setNotes,
  setStaff,
} from '@/testing/engraving/decorate';
import {
  buildMelody,
  engraveOneSystem,
  engraveSystems,
  listGlyphNames,
  listShapes,
} from '@/testing/engraving/engrave';

import { getShapeBounds } from '../drawing';
import type { EngravedSystem, Shape } from '../types';

const BREAK_AFTER_FIRST_MEASURE = setMeasure(0, { hasSystemBreak: true });

function listMarks({ shapes }: EngravedSystem, kind: Mark['kind']): Shape[] {
  return shapes.filter(({ mark }) => mark?.mark.kind === kind);
}

function createMetronome(beatIndex: number): TempoDirection {
  const metronome = { beatUnit: { base: 'quarter', dots: 0 }, bpm: 60 } as const;
  return { kind: 'tempo', offset: createFraction(beatIndex, 4), metronome };
}

describe('curves', () => {
  it('arches a slur over a high note between its ends', () => {
    const system = engraveOneSystem(
      decorate(buildMelody('C5/4 C6 C5 r'), addSpanner('slur', [0, 0], [0, 2])),
    );

    const highNote = getShapeBounds(listShapes(system, 'notehead')[1]);
    const [slur] = listShapes(system, 'curve');
    const pointsOverNote =
      slur.figure.centerline?.filter(({ x }) => slur.x + x > highNote.left && slur.x + x < highNote.right) ??
      [];
    expect(pointsOverNote.length).toBeGreaterThan(0);
    expect(Math.max(...pointsOverNote.map(({ y }) => slur.y + y))).toBeLessThan(highNote.top);
  });

  it('puts a slur below notes whose stems point up', () => {
    const system = engraveOneSystem(decorate(buildMelody('F4/2 G4'), addSpanner('slur', [0, 0], [0, 1])));

    expect(listShapes(system, 'curve')[0].y).toBeGreaterThan(listShapes(system, 'notehead')[0].y);
  });

  it('continues a slur through every system that it spans', () => {
    const score = decorate(
      buildMelody('C5/1 | D5/1 | E5/1'),
      BREAK_AFTER_FIRST_MEASURE,
      setMeasure(1, { hasSystemBreak: true }),
      addSpanner('slur', [0, 0], [2, 0]),
    );

    expect(engraveSystems(score).map((system) => listShapes(system, 'curve').length)).toEqual([1, 1, 1]);
  });

  it('draws both halves of a tie across a system break', () => {
    const score = decorate(buildMelody('C5~/1 | C5/1'), BREAK_AFTER_FIRST_MEASURE);

    expect(engraveSystems(score).map((system) => listShapes(system, 'curve').length)).toEqual([1, 1]);
  });

  it('ends an open tie before the next note', () => {
    const system = engraveOneSystem(
      decorate(buildMelody('G4/32 A4'), setNotes([0, 0], { hasOpenTie: true })),
    );

    const [first, second] = listShapes(system, 'notehead').map(getShapeBounds);
    const [tie] = listShapes(system, 'curve').map(getShapeBounds);
    expect(tie.left).toBeGreaterThan(first.right);
    expect(tie.right).toBeLessThan(second.left);
  });

  it('ties only the tied notes of a chord', () => {
    expect(listShapes(engraveOneSystem('C5~+E5+G5~/2 C5+E5+G5'), 'curve')).toHaveLength(2);
  });
});

describe('tuplets', () => {
  it.each([
    ['3:2[ C5/8 D5 E5 ]', 0],
    ['3:2[ C5/4 D5 E5 ]', 1],
    ['C5/8 3:2[ C5/16 D5 E5 ]', 1],
  ])('gives "%s" %i brackets', (text, bracketCount) => {
    expect(listShapes(engraveOneSystem(text), 'tupletBracket')).toHaveLength(bracketCount);
  });
});

describe('directions', () => {
  const piano = { kind: 'dynamic', value: 'p' } as const;

  it('moves a dynamic below a low note', () => {
    const system = engraveOneSystem(decorate(buildMelody('F3/1'), addDirection([0, 0], piano)));

    const [dynamic] = listMarks(system, 'staffDirection');
    expect(getShapeBounds(dynamic).top).toBeGreaterThan(
      getShapeBounds(listShapes(system, 'notehead')[0]).bottom,
    );
  });

  it('puts the dynamics of a staff with lyrics above it', () => {
    const system = engraveOneSystem(
      decorate(buildMelody('G4/1'), addLyrics(0, 'la'), addDirection([0, 0], piano)),
    );

    expect(listMarks(system, 'staffDirection')[0].y).toBeLessThan(system.staves[0].top);
  });

  describe('a hairpin that starts at a dynamic', () => {
    const score = decorate(
      buildMelody('G4/2 F3'),
      addDirection([0, 0], piano),
      addSpanner('crescendo', [0, 0], [0, 1]),
    );

    const [dynamic, hairpin] = engraveOneSystem(score).shapes.filter(
      ({ mark }) => mark && mark.mark.kind !== 'systemDirection',
    );

    it('shares its baseline', () => {
      expect(hairpin.y).toBe(dynamic.y);
    });

    it('starts after it', () => {
      expect(hairpin.x).toBeGreaterThan(getShapeBounds(dynamic).right);
    });
  });

  it('moves a dynamic above the staves when a beam fills the gap between them', () => {
    const score = decorate(
      buildScore([{ instrument: 'piano', staves: ['E3/8 G4 G4 G4', ''] }]),
      setNotes([0, 0], { displayStaffIndex: 1 }),
      addDirection([0, 1], piano),
    );

    const system = engraveOneSystem(score);

    expect(listMarks(system, 'staffDirection')[0].y).toBeLessThan(system.staves[0].top);
  });

  it('sets the text "N.C." on the baseline of the chord symbols', () => {
    const score = decorate(
      buildMelody('G4/2 C6'),
      addDirection([0, 0], { kind: 'text', text: 'N.C.', placement: 'above' }),
      addDirection([0, 1], { kind: 'chordSymbol', symbol: { root: { step: 'C', alter: 0 }, suffix: '' } }),
    );

    const [noChord, chord] = listMarks(engraveOneSystem(score), 'staffDirection');

    expect(noChord.y).toBe(chord.y);
  });

  it('sets a later metronome mark on the line of the tempo text', () => {
    const directions = [
      { kind: 'tempo', offset: ZERO, text: 'Adagio ma non troppo' } as const,
      createMetronome(1),
    ];

    const system = engraveOneSystem(
      decorate(buildMelody('G4/4 G4 G4 G4 | G4/1 | G4/1'), setMeasure(0, { directions })),
    );

    const [text, metronome] = listMarks(system, 'systemDirection');
    expect(metronome.y).toBe(text.y);
  });

  it('draws a metronome mark that a measure repeats once', () => {
    const directions = [createMetronome(1), createMetronome(2)];

    const system = engraveOneSystem(decorate(buildMelody('G4/1'), setMeasure(0, { directions })));

    expect(listMarks(system, 'systemDirection')).toHaveLength(1);
  });

  it('widens the gap between staves for what lies in it', () => {
    const getGap = (upperText: string) => {
      const { staves } = engraveOneSystem(buildScore([{ instrument: 'piano', staves: [upperText, 'G4/1'] }]));
      return staves[1].top - staves[0].bottom;
    };

    expect(getGap('C3/1')).toBeGreaterThan(getGap('C5/1'));
  });
});

describe('lyrics', () => {
  it('sets a verse on one baseline', () => {
    const system = engraveOneSystem(decorate(buildMelody('G5/2 G3'), addLyrics(0, 'high low')));

    expect(new Set(listShapes(system, 'lyric').map(({ y }) => y)).size).toBe(1);
  });

  it('moves notes apart for long syllables', () => {
    const score = decorate(buildMelody('G4/16 G4'), addLyrics(0, 'strengths throughout'));

    const [first, second] = listShapes(engraveOneSystem(score), 'lyric').map(getShapeBounds);

    expect(second.left).toBeGreaterThan(first.right);
  });

  it('ends an extender at the last note before a rest', () => {
    const system = engraveOneSystem(decorate(buildMelody('G4/4 A4 r B4'), addLyrics(0, 'o_')));

    const { right } = getShapeBounds(listShapes(system, 'lyricLine')[0]);
    expect(right).toBeCloseTo(getShapeBounds(listShapes(system, 'notehead')[1]).right, 1);
  });

  it('runs an extender past a syllable of another verse', () => {
    const score = decorate(buildMelody('G4/2 A4'), addLyrics(0, 'la la'), addLyrics(0, 'o_', 2));

    expect(listShapes(engraveOneSystem(score), 'lyricLine')).toHaveLength(1);
  });

  it('continues an extender in the next system', () => {
    const score = decorate(buildMelody('G4/1 | A4/2 B4'), BREAK_AFTER_FIRST_MEASURE, addLyrics(0, 'o_'));

    expect(listShapes(engraveSystems(score)[1], 'lyricLine')).toHaveLength(1);
  });

  it('leaves only scripts that the bundled font lacks to the system font', () => {
    const { textRuns } = engraveOneSystem(
      decorate(buildMelody('G4/4 G4 G4'), addLyrics(0, 'été песня さくら')),
    );

    expect(textRuns.map(({ text }) => text)).toEqual(['さくら']);
  });
});

describe('signatures', () => {
  const listSignatures = (system: EngravedSystem) => listGlyphNames(listShapes(system, 'signature'));

  it('cancels the accidentals that a new key drops', () => {
    const score = decorate(
      buildMelody('|', { key: { fifths: 2, mode: 'major' } }),
      setMeasure(1, { key: { fifths: 1, mode: 'major' } }),
    );

    expect(listSignatures(engraveOneSystem(score)).slice(-2)).toEqual([
      'accidentalNatural',
      'accidentalSharp',
    ]);
  });

  it('announces a new time signature at the end of the system before it', () => {
    const score = decorate(
      buildMelody('|'),
      BREAK_AFTER_FIRST_MEASURE,
      setMeasure(1, { timeSignature: { numerator: 6, denominator: 8 } }),
    );

    expect(engraveSystems(score).map((system) => listSignatures(system).slice(-2))).toEqual([
      ['timeSig6', 'timeSig8'],
      ['timeSig6', 'timeSig8'],
    ]);
  });

  it('puts the clef of a measure before its barline', () => {
    const system = engraveOneSystem(decorate(buildMelody('|'), setStaff(1, { clef: CLEFS.bass })));

    expect(getShapeBounds(listShapes(system, 'signature')[2]).right).toBeLessThan(system.measures[1].left);
  });

  it('brackets each family and braces a grand staff', () => {
    const instruments = ['flute', 'oboe', 'piano', 'violin', 'cello'] as const;

    const system = engraveOneSystem(
      buildScore(instruments.map((instrument) => ({ instrument, staves: [''] }))),
    );

    expect(listShapes(system, 'bracket')).toHaveLength(3);
  });
});
