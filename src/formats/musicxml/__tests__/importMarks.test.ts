import { formatChordSymbol } from '@/src/score/chordSymbol';
import { createFraction } from '@/src/score/fraction';
import { getOpeningTempoBpm } from '@/src/score/tempo';
import {
  createBackup,
  createDirection,
  createDocument,
  createNote,
  formatVoices,
  getFirstPartStaff,
  getFirstVoiceEvents,
  importFile,
  importMeasures,
} from '@/testing/formats/musicXmlText';

const TIE = '<tie type="start"/>';
const WHOLE_NOTE = createNote('C4', 4);
const createSlurEnd = (type: string, voice = 1) =>
  `<voice>${voice}</voice><notations><slur type="${type}"/></notations>`;
const importLyrics = (lyrics: string) =>
  getFirstVoiceEvents(importMeasures(createNote('C4', 4, lyrics)).score)[0].lyrics;

describe('lyrics', () => {
  it('gives verses that are numbered with strings their own lines', () => {
    const lyrics = importLyrics(
      '<lyric number="part1verse2"><text>b</text></lyric><lyric number="part1verse1"><text>a</text></lyric>',
    );

    expect(lyrics).toMatchObject([
      { verse: 1, text: 'a' },
      { verse: 2, text: 'b' },
    ]);
  });

  it.each([
    ['1.', '1.'],
    ['caf&#233;', 'café'],
    ['&amp;lt;', '&lt;'],
    ['<![CDATA[<la>]]>', '<la>'],
    ['<![CDATA[</lyric> </note> &lt;]]>', '</lyric> </note> &lt;'],
  ])('reads %s as %s', (xmlText, expectedText) => {
    expect(importLyrics(`<lyric><text>${xmlText}</text></lyric>`)?.[0].text).toBe(expectedText);
  });

  it('joins elided syllables', () => {
    expect(importLyrics('<lyric><text>e</text><elision/><text>il</text></lyric>')?.[0].text).toBe('e‿il');
  });
});

describe('ties', () => {
  it('keeps a tie from F sharp to G flat', () => {
    const { score } = importMeasures(createNote('F#4', 4, TIE), createNote('Gb4', 4));

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 F#4~/1']);
  });

  it('keeps a tie on one note of a chord', () => {
    const { score } = importMeasures(
      createNote('C4', 4) + createNote('+E4', 4, TIE),
      createNote('C4', 4) + createNote('+E4', 4),
    );

    expect(formatVoices(getFirstPartStaff(score))).toEqual(['1: 0/1 C4+E4~/1']);
  });

  it('reports a tie that reaches no note', () => {
    expect(importMeasures(createNote('C4', 4, TIE)).report.changed).toEqual([
      '1 tie without a second note, drawn short',
    ]);
  });
});

describe('slurs', () => {
  it('pairs a stop that the file lists before its start', () => {
    const upperVoice = createNote('C5', 2, '<voice>1</voice>') + createNote('D5', 2, createSlurEnd('stop'));

    const { score } = importMeasures(
      upperVoice + createBackup(4) + createNote('C4', 4, createSlurEnd('start', 2)),
    );

    expect(getFirstPartStaff(score).spannerMarkers).toMatchObject([
      { edge: 'start', voiceNumber: 2 },
      { edge: 'end', voiceNumber: 1, offset: createFraction(1, 2) },
    ]);
  });

  it('reports a slur that never ends', () => {
    const { report } = importMeasures(createNote('C4', 4, createSlurEnd('start')));

    expect(report.dropped).toEqual(['1 slur without a note at both ends']);
  });
});

describe('accidentals', () => {
  it('keeps one that only repeats the key as a courtesy', () => {
    const { score } = importMeasures(createNote('C4', 4, '<accidental>natural</accidental>'));

    expect(getFirstVoiceEvents(score)[0].notes[0].courtesyAccidental).toBe('plain');
  });

  it('leaves one that cancels an earlier accidental to the engraver', () => {
    const { score } = importMeasures(
      createNote('C#4', 2) + createNote('C4', 2, '<accidental>natural</accidental>'),
    );

    expect(getFirstVoiceEvents(score)[1].notes[0].courtesyAccidental).toBeUndefined();
  });
});

describe('directions', () => {
  const metronome = '<metronome><beat-unit>quarter</beat-unit><per-minute>c. 60</per-minute></metronome>';

  it('keeps one tempo mark when every part repeats it', () => {
    const part = { measures: [createDirection(metronome) + WHOLE_NOTE] };

    expect(importFile(createDocument([part, part])).score.measures[0].directions).toHaveLength(1);
  });

  it('plays at the playback tempo when it differs from the printed one', () => {
    const { score } = importMeasures(createDirection(metronome, '<sound tempo="72"/>') + WHOLE_NOTE);

    expect(getOpeningTempoBpm(score)).toBe(72);
  });

  it.each([
    ['dominant', '', [[9, -1]], 'G7b9'],
    ['major', '', [[5, -1]], 'G(b5)'],
    ['minor-seventh', 'text="-7"', [], 'G-7'],
    ['minor-seventh', 'text="7" use-symbols="yes"', [], 'Gm7'],
    ['half-diminished', 'text="7" use-symbols="yes"', [], 'Gm7b5'],
    [
      'suspended-fourth',
      '',
      [
        [7, 0],
        [9, 0],
      ],
      'G9sus4',
    ],
    ['suspended-fourth', 'text="7sus4"', [[7, -1]], 'G7sus4'],
  ])('reads the chord kind %s %s with degrees %j as %s', (kind, attributes, degrees, expectedText) => {
    const degreeTexts = degrees.map(
      ([value, alter]) =>
        `<degree><degree-value>${value}</degree-value><degree-alter>${alter}</degree-alter><degree-type>add</degree-type></degree>`,
    );
    const harmony = `<harmony><root><root-step>G</root-step></root><kind ${attributes}>${kind}</kind>${degreeTexts.join('')}</harmony>`;

    const [direction] = getFirstPartStaff(importMeasures(harmony + WHOLE_NOTE).score).directions ?? [];

    expect(direction.kind === 'chordSymbol' && formatChordSymbol(direction.symbol)).toBe(expectedText);
  });

  it('applies an ending to every measure up to its repeat sign', () => {
    const start = '<barline location="left"><ending number="1, 2" type="start"/></barline>';

    const { score } = importMeasures(
      start + WHOLE_NOTE,
      `${WHOLE_NOTE}<barline><repeat direction="backward"/></barline>`,
      WHOLE_NOTE,
    );

    expect(score.measures.map(({ voltaPasses }) => voltaPasses)).toEqual([[1, 2], [1, 2], undefined]);
  });
});

describe('the report', () => {
  it('counts every occurrence of what is dropped', () => {
    const diagram = '<harmony><root><root-step>C</root-step></root><kind>major</kind><frame/></harmony>';

    expect(importMeasures(diagram.repeat(12)).report.dropped).toEqual(['12 chord diagrams']);
  });

  it('names what is changed', () => {
    const { report } = importMeasures(WHOLE_NOTE.replace('<alter>0', '<alter>0.5'));

    expect(report.changed).toEqual(['1 microtone, rounded to a semitone']);
  });

  it('does not list layout hints', () => {
    const { report } = importMeasures(
      `<print new-page="yes"/>${createNote('C4', 4, '<stem default-y="3">up</stem>')}`,
    );

    expect(report).toEqual({ dropped: [], changed: [], substitutions: [] });
  });
});

describe('the title', () => {
  it('falls back to the file name without its extension', () => {
    expect(importFile(createDocument([{ measures: [''] }]), 'No. 5.xml').score.title).toBe('No. 5');
  });

  it('names the movement and the work', () => {
    const header = '<work><work-title>Suite</work-title></work><movement-title>Gigue</movement-title>';

    expect(importFile(createDocument([{ measures: [''] }], header)).score.title).toBe('Gigue – Suite');
  });

  it('is shortened to the limit', () => {
    const header = `<movement-title>${'a'.repeat(200)}</movement-title>`;

    expect(importFile(createDocument([{ measures: [''] }], header)).score.title).toBe(`${'a'.repeat(119)}…`);
  });
});
