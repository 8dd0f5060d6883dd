import { DRUM_KIT } from '@/src/score/drums';
import { GUITAR_TUNINGS } from '@/src/score/fretboard';
import { formatPitch, parsePitch } from '@/src/score/pitch';
import { getStaffNotation } from '@/src/score/transposition';
import type { Score } from '@/src/score/types';
import {
  createBackup,
  createDirection,
  createDocument,
  createNote,
  formatVoices,
  getFirstPartStaff,
  getFirstVoiceEvents,
  importFile,
  type PartXml,
} from '@/testing/formats/musicXmlText';

const TREBLE_CLEF = '<clef><sign>G</sign></clef>';
const OCTAVE_CLEF = '<clef><sign>G</sign><clef-octave-change>-1</clef-octave-change></clef>';
const OCTAVE_DOWN = '<transpose><chromatic>0</chromatic><octave-change>-1</octave-change></transpose>';
const IN_B_FLAT = '<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>';

const createKey = (fifths: number) => `<key><fifths>${fifths}</fifths></key>`;
const createPart = (name: string, attributes: string, content: string): PartXml => ({
  header: `<part-name>${name}</part-name>`,
  measures: [`<attributes>${attributes}</attributes>${content}`],
});
const importParts = (...parts: PartXml[]) => importFile(createDocument(parts));
const getFirstNote = (score: Score) => getFirstVoiceEvents(score)[0].notes[0];

describe('a transposing part', () => {
  const importClarinet = (...writtenFifths: number[]) =>
    importParts({
      header: '<part-name>Clarinet</part-name>',
      measures: writtenFifths.map(
        (fifths) => `<attributes>${createKey(fifths)}${IN_B_FLAT}</attributes>${createNote('D5', 4)}`,
      ),
    }).score;

  it('is stored at concert pitch', () => {
    expect(formatPitch(getFirstNote(importClarinet(2)).pitch)).toBe('C5');
  });

  it('gives the concert key at every key change', () => {
    expect(importClarinet(2, -1).measures.map(({ key }) => key.fifths)).toEqual([0, -3]);
  });

  it.each([
    ['an enharmonic key', 5, -5],
    ['no key', -3, 0],
  ])('keeps %s beside a part at concert pitch', (_name, concertFifths, writtenFifths) => {
    const flute = createPart('Flute', createKey(concertFifths), '');
    const { score } = importParts(flute, createPart('Clarinet', createKey(writtenFifths) + IN_B_FLAT, ''));

    expect(getStaffNotation(score.measures[0], score.parts[1], 0, false).keyFifths).toBe(writtenFifths);
  });
});

describe.each(['Tenor', 'Guitar'])('a part for %s', (name) => {
  it.each([
    ['an octave clef', OCTAVE_CLEF, 'C3'],
    ['an octave transposition', TREBLE_CLEF + OCTAVE_DOWN, 'C4'],
    ['both', OCTAVE_CLEF + OCTAVE_DOWN, 'C4'],
  ])('sounds in the right octave with %s', (_name, attributes, filePitch) => {
    const { score } = importParts(createPart(name, attributes, createNote(filePitch, 4)));

    expect(formatPitch(getFirstNote(score).pitch)).toBe('C3');
  });
});

describe('TAB', () => {
  const strings = ['D2', 'A2', 'D3', 'G3', 'B3', 'E4'].map(
    ([step, octave], index) =>
      `<staff-tuning line="${index + 1}"><tuning-step>${step}</tuning-step><tuning-octave>${octave}</tuning-octave></staff-tuning>`,
  );
  const createTabStaff = (number: number) =>
    `<clef number="${number}"><sign>TAB</sign></clef><staff-details number="${number}">${strings.join('')}<capo>2</capo></staff-details>`;
  const createTabNote = (staff: number) =>
    createNote(
      'D3',
      4,
      `<staff>${staff}</staff><notations><technical><string>6</string><fret>10</fret></technical></notations>`,
    );
  const tabPart = createPart('Guitar', createTabStaff(1), createTabNote(1));
  const twoStaffAttributes = `<staves>2</staves>${OCTAVE_CLEF}${createTabStaff(2)}`;

  describe.each([
    [
      'under the notation',
      [createPart('Guitar', twoStaffAttributes, createNote('D3', 4) + createBackup(4) + createTabNote(2))],
    ],
    ['as a second part', [createPart('Guitar', OCTAVE_CLEF, createNote('D3', 4)), tabPart]],
    ['by itself', [tabPart]],
  ])('%s', (_name, parts) => {
    const { score } = importParts(...parts);

    it('becomes one linked part', () => {
      expect(score.parts).toMatchObject([{ staffType: 'tabLinked', staffCount: 1 }]);
    });

    it('doubles no note', () => {
      expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 D3/1']);
    });

    it('keeps the tuning and capo', () => {
      expect(score.parts[0].fretboard).toEqual({ tuning: GUITAR_TUNINGS.dropD.tuning, capo: 2 });
    });

    it('keeps the string and fret', () => {
      expect(getFirstNote(score)).toMatchObject({ string: 6, fret: 10 });
    });
  });

  it('keeps lyrics that only the TAB part has', () => {
    const sungNote = createTabNote(1).replace('</note>', '<lyric><text>la</text></lyric></note>');

    const { score } = importParts(
      createPart('Guitar', OCTAVE_CLEF, createNote('D3', 4)),
      createPart('Guitar', createTabStaff(1), sungNote),
    );

    expect(getFirstVoiceEvents(score)[0].lyrics).toMatchObject([{ text: 'la' }]);
  });

  it('keeps the directions of both the notation part and the TAB part', () => {
    const { score } = importParts(
      createPart('Guitar', OCTAVE_CLEF, createDirection('<dynamics><p/></dynamics>') + createNote('D3', 4)),
      createPart('Guitar', createTabStaff(1), createDirection('<words>let ring</words>') + createTabNote(1)),
    );

    expect(getFirstPartStaff(score).directions).toMatchObject([{ value: 'p' }, { text: 'let ring' }]);
  });

  it('keeps the voice numbers of the notation', () => {
    const voices =
      createNote('D3', 4, '<voice>1</voice>') + createBackup(4) + createNote('A3', 4, '<voice>3</voice>');

    const { score } = importParts(createPart('Guitar', twoStaffAttributes, voices));

    expect(getFirstPartStaff(score).voices.map(({ number }) => number)).toEqual([1, 3]);
  });

  it('keeps a TAB part that plays other notes', () => {
    expect(
      importParts(createPart('Flute', TREBLE_CLEF, createNote('A4', 4)), tabPart).score.parts,
    ).toHaveLength(2);
  });
});

describe('drums', () => {
  const createHit = (position: string, children: string) => {
    const { step, octave } = parsePitch(position);
    return `<note><unpitched><display-step>${step}</display-step><display-octave>${octave}</display-octave></unpitched><duration>1</duration>${children}</note>`;
  };
  const importDrumKeys = (header: string, hits: string) =>
    getFirstVoiceEvents(importParts({ header, measures: [hits] }).score).map(({ notes }) => notes[0].drumKey);

  it('tells open from closed hi-hat by the 1-based MIDI key of the instrument', () => {
    const header = [43, 47].map(
      (key) => `<midi-instrument id="I${key}"><midi-unpitched>${key}</midi-unpitched></midi-instrument>`,
    );
    const hits = createHit('G5', '<instrument id="I43"/>') + createHit('G5', '<instrument id="I47"/>');

    expect(importDrumKeys(header.join(''), hits)).toEqual([
      DRUM_KIT.closedHiHat.note.drumKey,
      DRUM_KIT.openHiHat.note.drumKey,
    ]);
  });

  it.each([
    ['kick', 'F4', ''],
    ['snare', 'C5', ''],
    ['closedHiHat', 'G5', '<notehead>x</notehead>'],
    ['openHiHat', 'G5', '<notehead>x</notehead><notations><technical><open/></technical></notations>'],
    ['crash', 'A5', '<notehead>x</notehead>'],
  ] as const)('finds the %s by position and notehead', (drum, position, children) => {
    expect(importDrumKeys('<part-name>Drums</part-name>', createHit(position, children))).toEqual([
      DRUM_KIT[drum].note.drumKey,
    ]);
  });

  it('finds a single drum by the name of its part', () => {
    expect(importDrumKeys('<part-name>Tambourine</part-name>', createHit('E4', ''))).toEqual([
      DRUM_KIT.tambourine.note.drumKey,
    ]);
  });
});

describe('the sound of a part', () => {
  it.each([
    ['Violoncello', 'cello'],
    ['Violino II', 'violin'],
    ['Corni in Es', 'hornF'],
    ['English Horn', 'oboe'],
    ['Harpsichord', 'harpsichord'],
    ['Contrabasso', 'doubleBass'],
    ['String Bass', 'doubleBass'],
    ['Soprano', 'voice'],
  ])('follows from the name %s', (name, instrument) => {
    expect(importParts(createPart(name, '', '')).score.parts[0].instrument).toBe(instrument);
  });

  it('follows from the 1-based MIDI program when the name tells nothing', () => {
    const header =
      '<part-name>Solo</part-name><midi-instrument id="I"><midi-program>74</midi-program></midi-instrument>';

    expect(importParts({ header, measures: [''] }).score.parts[0].instrument).toBe('flute');
  });

  it('is reported when it is a substitute', () => {
    expect(importParts(createPart('Alto Sax', '', '')).report.substitutions).toEqual([
      'Alto Sax plays as Clarinet in B♭',
    ]);
  });
});

describe('a part without an abbreviation', () => {
  it.each([
    ['Violino II', 'Vln. II'],
    ['1st Violin', 'Vln. 1'],
    ['Bass Clarinet in B♭', 'B. Cl.'],
    ['Horns in F 3, 4', 'Hn. 3, 4'],
    ['Contrabassoon', 'C. Bsn.'],
    ['Soprano', 'Sop.'],
    ['Alto 2', 'Alto 2'],
    ['Alto Sax', 'A. Sax'],
    ['Tenor Saxophone (Solo)', 'T. Sax.'],
    ['Tuba', 'Tuba'],
    ['1', '1'],
  ])('shortens %s to %s', (name, expectedShortName) => {
    expect(importParts(createPart(name, '', '')).score.parts[0].shortName).toBe(expectedShortName);
  });
});
