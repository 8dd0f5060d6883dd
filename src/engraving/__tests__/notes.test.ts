import { buildScore } from '@/src/score/buildScore';
import { CLEFS } from '@/src/score/clef';
import { createFraction } from '@/src/score/fraction';
import { findCollisions } from '@/testing/engraving/collisions';
import {
  addSpanner,
  decorate,
  parseGraceNotes,
  setEvent,
  setNotes,
  setStaff,
} from '@/testing/engraving/decorate';
import {
  buildMelody,
  engraveOneSystem,
  engraveSystems,
  listGlyphNames,
  listNotePositions,
  listShapes,
} from '@/testing/engraving/engrave';

import { getShapeBounds } from '../drawing';
import type { EngravedSystem } from '../types';

function listStemDirections(system: EngravedSystem): string[] {
  const heads = listShapes(system, 'notehead');
  return listShapes(system, 'stem').map((stem) => {
    const head = heads.find(({ event }) => event === stem.event);
    return stem.x > (head?.x ?? NaN) + 0.5 ? 'up' : 'down';
  });
}

function listAccidentals(system: EngravedSystem): string[] {
  return listGlyphNames(listShapes(system, 'accidental'));
}

describe('pitch', () => {
  it('derives staff positions from the clef', () => {
    expect(listNotePositions(engraveOneSystem('C4/4 E4 B4 F5'))).toEqual([-2, 0, 4, 8]);
  });

  it('follows a clef change inside a measure', () => {
    const clefChanges = [{ offset: createFraction(1, 2), clef: CLEFS.bass }];

    const system = engraveOneSystem(decorate(buildMelody('C4/2 C4'), setStaff(0, { clefChanges })));

    expect(listNotePositions(system)).toEqual([-2, 10]);
  });

  it.each([
    [false, 7],
    [true, 5],
  ])(
    'with isConcertPitch %s, puts concert C5 of a clarinet in A at position %i',
    (isConcertPitch, position) => {
      const score = buildScore([{ instrument: 'clarinetA', staves: ['C5/1'] }]);

      const [system] = engraveSystems(score, 60, { partId: null, isConcertPitch });

      expect(listNotePositions(system)).toEqual([position]);
    },
  );

  it('writes notes under an 8va line an octave lower, across a barline', () => {
    const score = decorate(buildMelody('C6/2 C6 | C6/2 C6'), addSpanner('8va', [0, 1], [1, 1]));

    expect(listNotePositions(engraveOneSystem(score))).toEqual([12, 5, 5, 12]);
  });

  it('draws a ledger line for each line beyond the staff', () => {
    expect(listShapes(engraveOneSystem('A3/2 E6'), 'ledgerLine')).toHaveLength(5);
  });
});

describe('accidentals', () => {
  it('holds an accidental until the barline', () => {
    expect(listAccidentals(engraveOneSystem('F#4/2 F#4 | F#4/1'))).toEqual([
      'accidentalSharp',
      'accidentalSharp',
    ]);
  });

  it('cancels the key with a natural', () => {
    const system = engraveOneSystem('F#4/2 F4', { key: { fifths: 1, mode: 'major' } });

    expect(listAccidentals(system)).toEqual(['accidentalNatural']);
  });

  it('shares accidentals between the voices of a staff', () => {
    expect(listAccidentals(engraveOneSystem('r/2 F4 & F#4/2 r'))).toEqual([
      'accidentalSharp',
      'accidentalNatural',
    ]);
  });

  it('omits the accidental of a tied note and restates it on the next', () => {
    const accidentals = listShapes(engraveOneSystem('F#4~/1 | F#4/2 F#4'), 'accidental');

    expect(accidentals.map(({ event }) => event?.offset.numerator)).toEqual([0, 1]);
  });

  it('stacks the accidentals of a cluster without overlap', () => {
    expect(findCollisions(engraveOneSystem('C#4+D#4+Eb4+F#4+Gb4+Ab4/1').shapes)).toEqual([]);
  });
});

describe('stems and beams', () => {
  it('points stems down from the middle line upwards', () => {
    expect(listStemDirections(engraveOneSystem('A4/2 B4'))).toEqual(['up', 'down']);
  });

  it('points the stems of two voices apart', () => {
    expect(listStemDirections(engraveOneSystem('E5/2 r & r/2 E4'))).toEqual(['up', 'down']);
  });

  it.each([
    [4, 4, 8, 2],
    [3, 4, 6, 1],
    [6, 8, 6, 2],
    [9, 8, 9, 3],
    [5, 8, 5, 2],
    [7, 8, 7, 3],
  ])('in %i/%i, joins %i eighths with %i beams', (numerator, denominator, noteCount, beamCount) => {
    const system = engraveOneSystem('G4/8 '.repeat(noteCount), { timeSignature: { numerator, denominator } });

    expect(listShapes(system, 'beam')).toHaveLength(beamCount);
  });

  it.each([
    ['G4/8 r/16 G4', 0],
    ['G4/16 r/8 G4/16', 0],
    ['3:2[ G4/8 r G4 ]', 2],
    ['r/8 G4/16 r G4/8', 2],
  ])('gives "%s", which has a rest between notes, %i flags', (text, flagCount) => {
    expect(listShapes(engraveOneSystem(text), 'flag')).toHaveLength(flagCount);
  });

  it('keeps a beam clear of the rest that it spans', () => {
    const system = engraveOneSystem('C4/8 r/16 C4');

    const [beam] = listShapes(system, 'beam').map(getShapeBounds);
    expect(beam.bottom).toBeLessThan(getShapeBounds(listShapes(system, 'rest')[0]).top);
  });

  it('points up the stems of a second voice that lies wholly above the first', () => {
    expect(listStemDirections(engraveOneSystem('C5/1 & E5/2 D5'))).toEqual(['up', 'up']);
  });

  it('points the partial beam of a dotted rhythm at the dotted note', () => {
    const [primary, partial] = listShapes(engraveOneSystem('G4/8. G4/16'), 'beam').map(getShapeBounds);

    expect(partial.right).toBeCloseTo(primary.right);
  });

  it('levels a beam whose inner note lies nearest to it', () => {
    const [{ figure }] = listShapes(engraveOneSystem('C4/8 A4 D4 E4'), 'beam');

    expect(figure.bottom - figure.top).toBe(0.5);
  });

  it('keeps a beam clear of a chord that lies on both staves', () => {
    const score = buildScore([{ instrument: 'piano', staves: ['E3/8 G3+E4', ''] }]);
    const onLowerStaff = { displayStaffIndex: 1 };

    const system = engraveOneSystem(
      decorate(score, setNotes([0, 0], onLowerStaff), setNotes([0, 1], onLowerStaff, 0)),
    );

    const headTops = listShapes(system, 'notehead').map((head) => getShapeBounds(head).top);
    expect(getShapeBounds(listShapes(system, 'beam')[0]).bottom).toBeLessThan(Math.min(...headTops));
  });

  it('puts the beam of a group on two staves between them', () => {
    const score = buildScore([{ instrument: 'piano', staves: ['E3/8 G4 G4 G4', ''] }]);

    const system = engraveOneSystem(decorate(score, setNotes([0, 0], { displayStaffIndex: 1 })));

    const { top, bottom } = getShapeBounds(listShapes(system, 'beam')[0]);
    expect(top).toBeGreaterThan(system.staves[0].bottom);
    expect(bottom).toBeLessThan(system.staves[1].top);
  });
});

describe('chords and voices', () => {
  it('puts the heads of a second on both sides of the stem', () => {
    const [left, right] = listShapes(engraveOneSystem('F4+G4/2'), 'notehead');

    expect(right.x - left.x).toBeGreaterThan(1);
  });

  it('shares the head of a unison between two voices', () => {
    const [first, second] = listShapes(engraveOneSystem('G4/2 & G4/2'), 'notehead');

    expect(first.x).toBe(second.x);
  });

  it.each([
    'G4/2 & G4/4',
    'A4/4 & G4/4',
    'G4/4. & G4/4',
    'r/4 & D5/4',
    'F4/4 & r/4',
    'G4/4 & A4/4 & B4/4 & G4/2',
  ])('sets the voices "%s" without a collision', (text) => {
    expect(findCollisions(engraveOneSystem(text).shapes)).toEqual([]);
  });

  it('puts the dot of a note on a line in the space above', () => {
    const system = engraveOneSystem('G4/2.');

    expect(listShapes(system, 'notehead')[0].y - listShapes(system, 'dot')[0].y).toBeCloseTo(0.5);
  });

  it('joins the simultaneous arpeggios of two staves', () => {
    const score = decorate(
      buildScore([{ instrument: 'piano', staves: ['C#5+E5/1', 'C3+G3/1'] }]),
      setEvent([0, 0, 0], { arpeggio: 'plain' }),
      setEvent([0, 0, 1], { arpeggio: 'plain' }),
    );

    expect(listShapes(engraveOneSystem(score), 'articulation')).toHaveLength(1);
  });

  it('fills the gaps of the first voice with rests', () => {
    expect(listGlyphNames(listShapes(engraveOneSystem('C5/4'), 'rest'))).toEqual(['restQuarter', 'restHalf']);
  });

  it('leaves the gaps of other voices blank', () => {
    expect(listShapes(engraveOneSystem('C5/1 & E4/4'), 'rest')).toEqual([]);
  });

  it('does not draw a hidden event', () => {
    const system = engraveOneSystem(decorate(buildMelody('C5/2 D5'), setEvent([0, 0], { isHidden: true })));

    expect(listNotePositions(system)).toEqual([6]);
  });

  it('sets grace notes before and after their event', () => {
    const graces = { graceNotes: parseGraceNotes('A4/8'), trailingGraceNotes: parseGraceNotes('D5/8') };

    const system = engraveOneSystem(decorate(buildMelody('G4/2 E5'), setEvent([0, 0], graces)));

    expect(listNotePositions(system)).toEqual([3, 2, 6, 7]);
  });
});

describe('spacing', () => {
  it('gives a note twice as long one and a half times the space', () => {
    const [half, quarter, next] = listShapes(engraveOneSystem('G4/2 G4/4 G4'), 'notehead');

    expect((quarter.x - half.x) / (next.x - quarter.x)).toBeCloseTo(1.5);
  });

  it('aligns simultaneous notes of different staves', () => {
    const score = buildScore([{ instrument: 'piano', staves: ['3:2[ C5/4 C5 C5 ] C#5/2', 'C3/2 C3'] }]);

    const [upper, lower] = listShapes(engraveOneSystem(score), 'notehead').slice(-2);

    expect(upper.x).toBe(lower.x);
  });
});

describe('linked TAB', () => {
  const buildGuitar = (text: string) =>
    buildScore([{ instrument: 'guitar', hasLinkedTab: true, staves: [text] }]);

  it('centres the fret of C3 on the fifth string', () => {
    const system = engraveOneSystem(buildGuitar('C3/1'));

    const { top, bottom } = getShapeBounds(listShapes(system, 'fret')[0]);
    expect((top + bottom) / 2).toBeCloseTo(system.staves[1].top + 4 * 1.5);
  });

  it('breaks the string behind a fret number', () => {
    expect(listShapes(engraveOneSystem(buildGuitar('C3/1')), 'staffLine')).toHaveLength(5 + 6 + 1);
  });

  it('shows one fret on a string that a chord names twice', () => {
    const score = decorate(
      buildGuitar('E2+A2/1'),
      setNotes([0, 0], { string: 6, fret: 0 }, 0),
      setNotes([0, 0], { string: 6, fret: 5 }, 1),
    );

    expect(listShapes(engraveOneSystem(score), 'fret')).toHaveLength(1);
  });

  it('draws an unplayable note and a sign in the warning colour', () => {
    const { shapes } = engraveOneSystem(buildGuitar('C2/2 E2'));

    expect(shapes.filter((shape) => shape.isWarning).map(({ kind }) => kind)).toEqual([
      'notehead',
      'warning',
    ]);
  });
});
