import { createFraction, ZERO } from '@/src/score/fraction';
import { formatPitch } from '@/src/score/pitch';
import {
  createBackup,
  createDocument,
  createNote,
  formatVoices,
  getFirstPartStaff,
  getFirstVoiceEvents,
  importFile,
  importMeasures,
} from '@/testing/formats/musicXmlText';

const TWO_STAVES = '<attributes><staves>2</staves></attributes>';
const createDivisions = (divisions: number) => `<attributes><divisions>${divisions}</divisions></attributes>`;
const createOwner = (voice: number, staff = 1) => `<voice>${voice}</voice><staff>${staff}</staff>`;
const createTupletValue = (type: string, actual: number, normal: number, tuplets = '') =>
  `<type>${type}</type><time-modification><actual-notes>${actual}</actual-notes><normal-notes>${normal}</normal-notes></time-modification><notations>${tuplets}</notations>`;

describe('voices', () => {
  it('renumbers voices 5 and 6 as the first two of the second staff', () => {
    const notes = [
      createNote('C5', 4, createOwner(1)),
      createNote('E3', 4, createOwner(5, 2)),
      createNote('C3', 4, createOwner(6, 2)),
    ];

    const { score } = importMeasures(TWO_STAVES + notes.join(createBackup(4)));

    expect(formatVoices(getFirstPartStaff(score, 0, 1))).toEqual(['1: 0/1 E3/1', '2: 0/1 C3/1']);
  });

  it('separates staves that both use voice 1', () => {
    const notes = [createNote('C5', 4, createOwner(1)), createNote('C3', 4, createOwner(1, 2))];

    const { score } = importMeasures(TWO_STAVES + notes.join(createBackup(4)));

    expect(formatVoices(getFirstPartStaff(score, 0, 1))).toEqual(['1: 0/1 C3/1']);
  });

  it('keeps a note that crosses to the other staff in its voice', () => {
    const { score } = importMeasures(
      TWO_STAVES + createNote('C5', 2, createOwner(1)) + createNote('C3', 2, createOwner(1, 2)),
    );

    expect(getFirstVoiceEvents(score)[1].notes[0].displayStaffIndex).toBe(1);
  });

  it('joins a fifth voice to a chord of the same length', () => {
    const notes = ['C5', 'A4', 'F4', 'D4', 'B3'].map((pitch, index) =>
      createNote(pitch, 4, createOwner(index + 1)),
    );

    const { score } = importMeasures(notes.join(createBackup(4)));

    expect(formatVoices(getFirstPartStaff(score))[0]).toBe('1: 0/1 B3+C5/1');
  });

  it('reports the notes of a fifth voice that fit nowhere', () => {
    const notes = ['C5', 'A4', 'F4', 'D4'].map((pitch, index) =>
      createNote(pitch, 4, createOwner(index + 1)),
    );

    const { report } = importMeasures([...notes, createNote('B3', 1, createOwner(5))].join(createBackup(4)));

    expect(report.dropped).toEqual(['1 note beyond four voices on a staff']);
  });

  it('gives a chord note with a length of its own another voice', () => {
    const { score } = importMeasures(createNote('C4', 4) + createNote('+E4', 2));

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 C4/1', '2: 0/1 E4/2']);
  });
});

describe('positions', () => {
  it('leaves a gap for a forward', () => {
    const { score } = importMeasures(`<forward><duration>3</duration></forward>${createNote('C4', 1)}`);

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 3/4 C4/4']);
  });

  it('starts a voice where a partial backup leads', () => {
    const { score } = importMeasures(
      createNote('C5', 4, createOwner(1)) + createBackup(2) + createNote('C4', 2, createOwner(2)),
    );

    expect(formatVoices(getFirstPartStaff(score))[1]).toBe('2: 1/2 C4/2');
  });

  it('stops an oversized backup at the barline', () => {
    const { score } = importMeasures(createNote('C5', 4) + createBackup(384) + createNote('C4', 4));

    expect(formatVoices(getFirstPartStaff(score))[1]).toBe('2: 0/1 C4/1');
  });

  it('follows a change of divisions inside a measure', () => {
    const { score } = importMeasures(
      createDivisions(1) + createNote('C4', 2) + createDivisions(8) + createNote('D4', 16),
    );

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 C4/2, 1/2 D4/2']);
  });

  it('infers absent divisions from a note value', () => {
    const { score } = importMeasures(createNote('C4', 960, '<type>half</type>') + createNote('D4', 960));

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 C4/2, 1/2 D4/2']);
  });

  it('applies divisions that follow the first notes', () => {
    const { score } = importMeasures(createNote('C4', 256) + createDivisions(64));

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 C4/1']);
  });
});

describe('measure lengths', () => {
  it.each([
    ['an overfull', 6, createFraction(3, 2)],
    ['a short', 3, createFraction(3, 4)],
  ])('keeps the length of %s measure', (_name, duration, expectedLength) => {
    const { score } = importMeasures(createNote('C4', 4), createNote('C4', duration));

    expect(score.measures[1].irregularLength).toEqual(expectedLength);
  });

  it('shortens a measure rest to the length of the pickup', () => {
    const measureRest = '<note><rest measure="yes"/><duration>4</duration></note>';

    const { score } = importFile(
      createDocument([{ measures: [measureRest] }, { measures: [createNote('C4', 1)] }]),
    );

    expect(score.measures[0].irregularLength).toEqual(createFraction(1, 4));
  });

  it('ignores the surplus rests of a silent part', () => {
    const parts = [{ measures: [createNote('C4', 4)] }, { measures: [createNote('r', 4).repeat(2)] }];

    expect(importFile(createDocument(parts)).score.measures[0].irregularLength).toBeUndefined();
  });
});

describe('note values', () => {
  it('ties notes for a length that no single value has', () => {
    const { score } = importMeasures(createNote('C4', 5));

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 C4~/1, 1/1 C4/4']);
  });

  it('puts triplets without a bracket in a hidden tuplet', () => {
    const { score } = importMeasures(createDivisions(3) + createNote('C4', 1).repeat(3));

    expect(getFirstPartStaff(score).voices[0].tuplets).toEqual([
      { actual: 3, normal: 2, offset: ZERO, length: createFraction(1, 4), isHidden: true },
    ]);
  });

  it('restores the exact timing of rounded tuplet durations', () => {
    const septuplet = createNote('C4', 69, createTupletValue('16th', 7, 4)).repeat(7);

    const { score } = importMeasures(createDivisions(480) + septuplet + createNote('D4', 480));

    expect(getFirstVoiceEvents(score)[7].offset).toEqual(createFraction(1, 4));
  });

  it('finds the ratio of a tuplet inside another', () => {
    const inner = (tuplets: string) => createNote('C4', 2, createTupletValue('eighth', 9, 4, tuplets));
    const notes = [
      createNote('C4', 6, createTupletValue('quarter', 3, 2, '<tuplet type="start"/>')),
      inner('<tuplet type="start" number="2"/>') + inner('') + inner('<tuplet type="stop" number="2"/>'),
      createNote('C4', 6, createTupletValue('quarter', 3, 2, '<tuplet type="stop"/>')),
    ];

    const { score } = importMeasures(createDivisions(9) + notes.join(''));

    expect(getFirstPartStaff(score).voices[0].tuplets).toEqual([
      { actual: 3, normal: 2, offset: ZERO, length: createFraction(1, 2) },
      { actual: 3, normal: 2, offset: createFraction(1, 6), length: createFraction(1, 6) },
    ]);
  });
});

describe('grace notes', () => {
  it.each([
    ['before a note', createNote('D4', 0) + createNote('C4', 4), 'graceNotes'],
    ['at the end of a measure', createNote('C4', 4) + createNote('D4', 0), 'trailingGraceNotes'],
    ['alone in a measure', createNote('D4', 0), 'graceNotes'],
  ] as const)('keeps a grace note %s', (_name, measure, field) => {
    const [event] = getFirstVoiceEvents(importMeasures(measure).score);

    expect(event[field]?.map(({ notes }) => formatPitch(notes[0].pitch))).toEqual(['D4']);
  });
});
