// Short scores that together hold every kind of notation in the model.
import { buildScore } from '@/src/score/buildScore';
import { CLEFS } from '@/src/score/clef';
import { parseChordSymbol, NO_CHORD } from '@/src/score/chordSymbol';
import { ARTICULATIONS, ORNAMENTS } from '@/src/score/enums';
import { createFraction, ZERO } from '@/src/score/fraction';
import type { Score } from '@/src/score/types';

import {
  addDirection,
  addLyrics,
  addSpanner,
  decorate,
  parseGraceNotes,
  setEvent,
  setMeasure,
  setNotes,
  setStaff,
} from './decorate';

function createPianoFixture(): Score {
  const upper = [
    'C#4+D4+F#4+Ab4+C#5/4. Bb4+C5/8 E5/16. F5/32 G5/16 A5 r/8 Db5+Eb5+F5+Gb5',
    'E5/4 D5/4. C5/8 r/4 & D5/4 D5/4 r/8 G5 F#4/4',
    'C5~+E5~+G5~/2. C5+E5+G5/4 & r/2 A4/2',
    'G3/16 C4 E4 G4 C5 G4 E4 G3 E3+G3+E4/4 C7/8 E7',
    '3:2[ C5/8 D5 E5 ] 3:2[ F4/4 r/8 ] 5:4[ G5/16 F5 E5 D5 C5 ] B4~/4',
    'B4/2 D5/2',
  ];
  const lower = ['C2+G2+C3/1', 'C3/2 G2/2', 'C3/4 E3 G4 B4', 'C2/2 r/2', 'C3/2 G3/2', 'C2+C3/1'];
  const lowStaff = { displayStaffIndex: 1 };
  return decorate(
    buildScore([{ instrument: 'piano', staves: [upper.join('|'), lower.join('|')] }], { title: 'Piano' }),
    setEvent([0, 0, 1], { arpeggio: 'up' }),
    setEvent([1, 0, 1], { tremolo: { kind: 'start', strokeCount: 2 } }),
    setEvent([1, 1, 1], { tremolo: { kind: 'stop', strokeCount: 2 } }),
    setEvent([4, 0, 1], { tremolo: { kind: 'single', strokeCount: 3 } }),
    setEvent([5, 0, 1], { tremolo: { kind: 'single', strokeCount: 3 }, hasFermata: true, arpeggio: 'down' }),
    setEvent([5, 1], {
      graceNotes: parseGraceNotes('F#5/16 E5'),
      ornaments: ['trill'],
      trailingGraceNotes: parseGraceNotes('C#5/16 D5'),
    }),
    setStaff(2, { clefChanges: [{ offset: createFraction(1, 2), clef: CLEFS.treble }] }, 1),
    setNotes([0, 1], { fingering: '2' }),
    setNotes([2, 1], { courtesyAccidental: 'parenthesized' }, 0),
    setNotes([3, 0], lowStaff),
    setNotes([3, 7], lowStaff),
    setNotes([3, 8], lowStaff, 0),
    setNotes([3, 8], lowStaff, 1),
    addSpanner('slur', [0, 2], [0, 5]),
    addSpanner('slur', [3, 0], [3, 7]),
    addSpanner('slur', [4, 0], [5, 1]),
    addSpanner('8va', [3, 9], [4, 0]),
    addSpanner('pedal', [0, 0, 1], [1, 1, 1]),
    addSpanner('pedal', [1, 1, 1], [4, 1, 1]),
    addSpanner('crescendo', [0, 0], [1, 1]),
    addSpanner('diminuendo', [2, 0], [5, 0]),
    addDirection([0, 0], { kind: 'dynamic', value: 'pp' }),
    addDirection([1, 1], { kind: 'dynamic', value: 'più f' }),
    addDirection([5, 0], { kind: 'text', text: 'morendo', placement: 'below', isItalic: true }),
  );
}

function createSongFixture(): Score {
  const staff = 'G4/4 A4 B4 C5 | D5/8 C5 B4 A4 G4/2 | E4/4 F#4 G4~/2 | G4/2 D4/4 r | G4/4 A4 B4 C5 | G4/1';
  const addChord = (measureIndex: number, eventIndex: number, text: string) =>
    addDirection([measureIndex, eventIndex], {
      kind: 'chordSymbol',
      symbol: parseChordSymbol(text) ?? NO_CHORD,
    });
  return decorate(
    buildScore([{ instrument: 'voice', staves: [staff] }], {
      title: 'Song',
      key: { fifths: 1, mode: 'major' },
    }),
    addLyrics(0, 'Through thoughts- filled streams'),
    addLyrics(0, 'Ό- μορ- φη песня', 2),
    addLyrics(1, 'flow_ . . . a-'),
    addLyrics(2, '. . way_'),
    addLyrics(4, 'さくら 사랑 שלום nhiệm'),
    ...['G', 'Bbm7b5/F', 'F#dim', 'CΔ7'].map((text, index) => addChord(0, index, text)),
    addChord(2, 0, 'N.C.'),
    addDirection([0, 0], { kind: 'dynamic', value: 'mf' }),
    setMeasure(1, {
      hasRepeatStart: true,
      navigationMarks: ['segno'],
      directions: [
        { kind: 'rehearsal', offset: ZERO, text: 'A' },
        { kind: 'tempo', offset: ZERO, text: 'Più mosso' },
      ],
    }),
    setMeasure(2, { voltaPasses: [1, 2], repeatCount: 3 }),
    setMeasure(3, { voltaPasses: [3], navigationMarks: ['toCoda'], barline: 'dashed' }),
    setMeasure(4, { navigationMarks: ['dalSegnoAlCoda'], barline: 'double' }),
    setMeasure(5, {
      navigationMarks: ['coda', 'fine'],
      key: { fifths: -3, mode: 'major' },
      timeSignature: { numerator: 2, denominator: 2, symbol: 'cut' },
    }),
  );
}

function createViolinFixture(): Score {
  const marks = [
    ...ARTICULATIONS.map((mark) => ({ articulations: [mark] })),
    ...ORNAMENTS.map((mark) => ({ ornaments: [mark] })),
  ];
  const staff = `${'G4/4 D5 A3 A5 |'.repeat(5)} F5/32 G5 A5 B5 C6 B5 A5 G5 F4/64 r r/32 r/16 E4/8 r/2 | A4/4 E5 r/2`;
  return decorate(
    buildScore([{ instrument: 'violin', staves: [staff] }], { title: 'Violin' }),
    ...marks.map((fields, index) => setEvent([Math.floor(index / 4), index % 4], fields)),
    setEvent([6, 0], { graceNotes: [{ ...parseGraceNotes('B4/8')[0], isSlashed: true }] }),
    setEvent([6, 1], { graceNotes: parseGraceNotes('D#5/8'), isCue: true }),
    addSpanner('slur', [6, 0], [6, 0], 0),
    addSpanner('slur', [6, 1], [6, 1], 0),
    addSpanner('slur', [0, 0], [0, 3]),
  );
}

function createBandFixture(): Score {
  return buildScore(
    [
      { instrument: 'clarinetBb', staves: ['C5/2 D5/4. E5/8 | C5/1'] },
      { instrument: 'bassoon', staves: ['C3/1 |'] },
      { instrument: 'guitar', hasLinkedTab: true, staves: ['E2+B2+E3/4 C3/8 D5/16 E5 G3~/2 | G3/4 C2 r/2'] },
      {
        instrument: 'drums',
        staves: [
          'crash/8 closedHiHat snare+closedHiHat openHiHat rideBell cowbell sideStick/4 & kick/4 r kick/8 kick pedalHiHat/4 | ride/1',
        ],
      },
    ],
    { title: 'Band', key: { fifths: 4, mode: 'major' } },
  );
}

export const ENGRAVING_FIXTURES = {
  piano: createPianoFixture(),
  song: createSongFixture(),
  violin: createViolinFixture(),
  band: createBandFixture(),
};
