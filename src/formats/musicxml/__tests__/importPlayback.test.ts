import type { Score } from '@/src/score/types';
import {
  createDirection,
  createDocument,
  createNote,
  getFirstPartStaff,
  importFile,
  importMeasures,
} from '@/testing/formats/musicXmlText';

const WHOLE_NOTE = createNote('C4', 4);
const FORWARD_REPEAT = '<repeat direction="forward"/>';

const createWords = (text: string, children = '') => createDirection(`<words>${text}</words>`, children);
const listRepeatStarts = ({ measures }: Score) => measures.map((measure) => measure.hasRepeatStart === true);

describe('navigation', () => {
  const importMarks = (content: string) =>
    importMeasures(content + WHOLE_NOTE).score.measures[0].navigationMarks;

  it.each([
    ['D.S. al Coda', 'dalSegnoAlCoda'],
    ['D. C. al Fine.', 'daCapoAlFine'],
    ['Menuetto D.C.', 'daCapo'],
    ['M.D.C.', 'daCapo'],
    ['Menuetto da capo senza Ritornello.', 'daCapo'],
    ['D.S. \uE047 al Coda (with repeats)', 'dalSegnoAlCoda'],
    ['To Coda \uE048', 'toCoda'],
    ['[ FINE ]', 'fine'],
    ['Segno', 'segno'],
    ['\uE048', 'coda'],
  ])('reads the words "%s" as %s', (text, expectedMark) => {
    expect(importMarks(createWords(text))).toEqual([expectedMark]);
  });

  it.each(['voice tacet on D.S.', 'D.C. only', 'rit. al fine', 'Capo 4'])('takes no jump at "%s"', (text) => {
    expect(importMarks(createWords(text))).toBeUndefined();
  });

  it.each([
    ['dacapo="yes"', 'daCapo'],
    ['dalsegno="s"', 'dalSegno'],
    ['tocoda="c"', 'toCoda'],
    ['fine="yes"', 'fine'],
    ['segno="s"', 'segno'],
    ['coda="c"', 'coda'],
  ])('reads <sound %s/> as %s', (attribute, expectedMark) => {
    expect(importMarks(`<sound ${attribute}/>`)).toEqual([expectedMark]);
  });

  it('reads a segno from the attribute of a barline', () => {
    expect(importMarks('<barline location="left" segno="s"/>')).toEqual(['segno']);
  });

  it('reports words that a standard instruction replaces', () => {
    const { report } = importMeasures(WHOLE_NOTE + createWords('Menuetto D.C.'));

    expect(report.changed).toEqual(['1 instruction such as D.C. or Fine, shortened to the standard wording']);
  });
});

describe('a repeat', () => {
  it.each([
    ['a right barline', [`${WHOLE_NOTE}<barline location="right">${FORWARD_REPEAT}</barline>`, WHOLE_NOTE]],
    ['a barline without a location', [WHOLE_NOTE, `<barline>${FORWARD_REPEAT}</barline>${WHOLE_NOTE}`]],
    ['a <sound>', [WHOLE_NOTE, `<sound forward-repeat="yes"/>${WHOLE_NOTE}`]],
  ])('starts after %s', (_name, measures) => {
    expect(listRepeatStarts(importMeasures(...measures).score)).toEqual([false, true]);
  });

  it.each([
    ['1-3', '', [1, 2, 3]],
    ['1', '1.-3.', [1, 2, 3]],
    ['1, 2', 'To verse 3', [1, 2]],
    ['', '2nd time', [2]],
  ])('plays the ending with number "%s" and text "%s" on passes %j', (number, text, expectedPasses) => {
    const ending = `<barline location="left"><ending number="${number}" type="start">${text}</ending></barline>`;

    expect(importMeasures(ending + WHOLE_NOTE).score.measures[0].voltaPasses).toEqual(expectedPasses);
  });
});

describe('a metronome mark that is typed as text', () => {
  it.each([
    ['♩ = 96', 'quarter', 0, undefined],
    ['e=96', 'eighth', 0, undefined],
    ['Allegro (q. = c. 96)', 'quarter', 1, 'Allegro'],
    ['Swing \uECA3 = 96-100', 'half', 0, 'Swing'],
  ])('is read from "%s"', (typedText, base, dots, text) => {
    const [tempo] = importMeasures(createWords(typedText) + WHOLE_NOTE).score.measures[0].directions ?? [];

    expect(tempo).toMatchObject({ ...(text && { text }), metronome: { beatUnit: { base, dots }, bpm: 96 } });
  });

  it('is not read from a tuning note', () => {
    const { score } = importMeasures(createWords('A = 440') + WHOLE_NOTE);

    expect(getFirstPartStaff(score).directions).toMatchObject([{ kind: 'text', text: 'A = 440' }]);
  });
});

describe('the report of audible losses', () => {
  it.each([
    ['<sound dynamics="40"/>', '1 loudness setting without a dynamic mark'],
    [WHOLE_NOTE.replace('<note>', '<note dynamics="0">'), '1 loudness setting without a dynamic mark'],
    ['<sound damper-pedal="yes"/>', '1 pedal change without a pedal mark'],
    [WHOLE_NOTE.replace('<note>', '<note pizzicato="yes">'), '1 change to a pizzicato sound'],
    [
      WHOLE_NOTE.replace('<note>', '<note time-only="2">'),
      '1 note or mark for one time through a repeat, played every time',
    ],
    [
      '<barline><repeat direction="backward" after-jump="yes"/></barline>',
      '1 repeat marked to play again after D.C. or D.S., skipped there',
    ],
  ])('lists %s', (content, expectedEntry) => {
    const { dropped, changed } = importMeasures(content).report;

    expect([...dropped, ...changed]).toEqual([expectedEntry]);
  });

  it('does not list the loudness of a dynamic mark', () => {
    const { report } = importMeasures(createDirection('<dynamics><p/></dynamics>', '<sound dynamics="54"/>'));

    expect(report.dropped).toEqual([]);
  });

  it('lists notes that name a second instrument', () => {
    const header = [74, 73].map(
      (program) =>
        `<midi-instrument id="I${program}"><midi-program>${program}</midi-program></midi-instrument>`,
    );
    const measures = [WHOLE_NOTE, createNote('C5', 4, '<instrument id="I73"/>')];

    const { report } = importFile(createDocument([{ header: header.join(''), measures }]));

    expect(report.dropped).toEqual(['1 change of instrument sound']);
  });
});
