import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { strFromU8, strToU8, Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate';
import { completeTask } from '@/src/score/task';
import { arbitraryScore } from '@/testing/arbitraryScore';
import { createDocument, createNote, importFile, renumberIds } from '@/testing/formats/musicXmlText';
import { concatenateChunks } from '../byteChunks';
import { importScore } from '../importScore';
import { MAX_CONTENT_BYTES } from '../limits';
import { exportMusicXml } from '../musicxml/export/exportMusicXml';
import { encodeScoreFile } from '../native/scoreFile';
import { UnreadableFileError } from '../unreadableFileError';

const HEADER = '<movement-title>Für Élise</movement-title>';
const MEASURES = [createNote('E5', 4, '<lyric><text>Größe</text></lyric>'), createNote('D#5', 4)];
const DOCUMENT = createDocument([{ measures: MEASURES }], HEADER);
const INDENTED_DOCUMENT = DOCUMENT.replaceAll('><', '>\n\t<');
const CONTAINER = '<container><rootfiles><rootfile full-path="music/score.xml"/></rootfiles></container>';
const ARCHIVE = createArchive(strToU8(DOCUMENT));
const RESOURCE_FORK = Uint8Array.of(0, 5, 22, 7);
const ZIP_DIRECTORY_SIZE_OFFSET = 24;

function createArchive(document: Uint8Array): Uint8Array {
  return zipSync({
    'META-INF/container.xml': strToU8(CONTAINER),
    'other.xml': strToU8('<other/>'),
    'music/score.xml': document,
  });
}

/** A streaming writer states each size after its entry, not before it. */
function createStreamedArchive(entry: ZipPassThrough | ZipDeflate): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));

  zip.add(entry);
  entry.push(strToU8(DOCUMENT), true);
  zip.end();
  return concatenateChunks(chunks);
}

function encodeUtf16(): Buffer {
  return Buffer.from(`\uFEFF${DOCUMENT.replace('UTF-8', 'UTF-16')}`, 'utf16le');
}

function createTimewiseDocument(): string {
  const measures = MEASURES.map((text) => `<measure><part id="P0">${text}</part></measure>`).join('');
  return `<score-timewise>${HEADER}<part-list><score-part id="P0"/></part-list>${measures}</score-timewise>`;
}

function createArchiveWithStatedSize(size: number): Uint8Array {
  const bytes = Buffer.from(zipSync({ 'score.xml': strToU8(DOCUMENT) }, { level: 0 }));
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + ZIP_DIRECTORY_SIZE_OFFSET);
  return bytes;
}

describe('the same music', () => {
  it.each<[string, string | Uint8Array]>([
    ['with a UTF-8 byte order mark', `\uFEFF${DOCUMENT}`],
    ['in UTF-16 LE', encodeUtf16()],
    ['in UTF-16 BE', encodeUtf16().swap16()],
    ['in UTF-16 without a byte order mark', encodeUtf16().subarray(2)],
    ['in Latin-1', Buffer.from(DOCUMENT.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['in UTF-8 that is declared as UTF-16', DOCUMENT.replace('UTF-8', 'UTF-16')],
    ['with decomposed accents', DOCUMENT.normalize('NFD')],
    ['with a no-break space', DOCUMENT.replace('Für ', 'Für\u00A0')],
    ['indented', INDENTED_DOCUMENT],
    ['with CRLF line endings', INDENTED_DOCUMENT.replaceAll('\n', '\r\n')],
    ['with CR line endings', INDENTED_DOCUMENT.replaceAll('\n', '\r')],
    ['with comments that hold tags', DOCUMENT.replaceAll('><', '><!-- </measure></note> --><')],
    ['with a comment that names another root', DOCUMENT.replace('?>', '?><!-- from <score-timewise> -->')],
    ['with processing instructions that hold tags', DOCUMENT.replaceAll('><', '><?app <measure> <!-- ?><')],
    ['with single-quoted attributes', DOCUMENT.replaceAll('"', "'")],
    [
      'with ">" in attribute values',
      DOCUMENT.replace(/<(measure|note|lyric)\b/g, '<$1 id="a/>b"').replace(
        '<pitch>',
        '<stem id="a>b"/><pitch>',
      ),
    ],
    ['with a default namespace', DOCUMENT.replace('<score-partwise', '$& xmlns="urn:example"')],
    [
      'with entities of its own',
      DOCUMENT.replace('?>', '?><!DOCTYPE score-partwise [<!ENTITY word "Größe">]>').replace(
        '>Größe<',
        '>&word;<',
      ),
    ],
    ['with padding around it', `\n ${DOCUMENT}\0\0`],
    ['as a timewise score', createTimewiseDocument()],
    ['compressed', ARCHIVE],
    ['compressed in UTF-16', createArchive(encodeUtf16())],
    ['zipped as a stream without a container', createStreamedArchive(new ZipDeflate('score.musicxml'))],
    ['stored as a stream', createStreamedArchive(new ZipPassThrough('score.musicxml'))],
    [
      'zipped after its metadata',
      zipSync({
        '__MACOSX/._a.xml': RESOURCE_FORK,
        '._a.xml': RESOURCE_FORK,
        'META-INF\\container.xml': strToU8(CONTAINER),
        'a.xml': strToU8(DOCUMENT),
      }),
    ],
    [
      'zipped before its container',
      zipSync({
        'other.xml': strToU8('<other/>'),
        'music/score.xml': strToU8(DOCUMENT),
        'META-INF/container.xml': strToU8(`\uFEFF${CONTAINER}`),
      }),
    ],
  ])('gives the same score %s', (_name, content) => {
    expect(renumberIds(importFile(content).score)).toEqual(renumberIds(importFile(DOCUMENT).score));
  });
});

it('pads a part that has fewer measures, or empty ones', () => {
  const document = createDocument([{ measures: [''] }, { measures: MEASURES }]).replace(
    '"1"></measure>',
    '"1"/>',
  );

  const { parts, measures } = importFile(document).score;

  expect(measures.map((measure) => measure.parts[parts[0].id].staves[0].voices)).toEqual([[], []]);
});

describe('the report', () => {
  it('counts letters that are not in the declared encoding', () => {
    expect(importFile(Buffer.from(DOCUMENT, 'latin1')).report.changed).toEqual([
      '4 letters saved in the wrong text encoding, shown as \uFFFD',
    ]);
  });

  it('counts the other scores of an archive', () => {
    const archive = zipSync({ 'a.xml': strToU8(DOCUMENT), 'b.xml': strToU8(DOCUMENT) });

    expect(importFile(archive).report.dropped).toEqual(['1 other score in the ZIP archive']);
  });
});

describe('the format', () => {
  it('is MusicXML whatever the file name', () => {
    expect(importFile(ARCHIVE, 'Song.stavelet').format).toBe('musicxml');
  });

  it('is a score file whatever the file name', () => {
    expect(importFile(completeTask(encodeScoreFile(importFile(DOCUMENT).score)), 'Song.xml').format).toBe(
      'stavelet',
    );
  });
});

describe('an unreadable file', () => {
  it.each<[string, string | Uint8Array, RegExp]>([
    ['is empty', '', /empty/],
    ['is a PDF', '%PDF-1.7', /not a MusicXML file/],
    ['is other XML', '<html><body/></html>', /not a MusicXML file/],
    ['is another archive', zipSync({ 'photo.jpg': new Uint8Array(9) }), /not a MusicXML file/],
    ['is other compressed text', gzipSync(strToU8('{}')), /not a MusicXML file/],
    ['is an archive of compressed scores', zipSync({ 'Song.mxl': ARCHIVE }), /Unzip it/],
    ['is truncated XML', DOCUMENT.slice(0, -40), /damaged or incomplete/],
    ['is a truncated archive', ARCHIVE.subarray(0, -40), /damaged or incomplete/],
    ['has a mismatched tag', DOCUMENT.replace('</step>', '</stop>'), /damaged or incomplete/],
    ['has no measures', createDocument([{ measures: [] }]), /no measures/],
    ['has 129 parts', createDocument(Array(129).fill({ measures: [''] })), /too many parts.*128/],
    [
      'has 10,001 measures',
      createDocument([{ measures: Array(10_001).fill('') }]),
      /too many measures.*10,000/,
    ],
    ['states a size over 100 MB', createArchiveWithStatedSize(MAX_CONTENT_BYTES + 1), /too large.*100 MB/],
  ])('names the cause when it %s', (_name, content, expectedMessage) => {
    expect(() => importFile(content)).toThrow(expectedMessage);
  });

  it('is refused while it inflates past 100 MB', () => {
    expect(() => importFile(gzipSync(Buffer.alloc(MAX_CONTENT_BYTES + 1)))).toThrow(/too large/);
  });
});

describe('random damage', () => {
  const documents = fc
    .sample(arbitraryScore, 8)
    .map((score) => strFromU8(completeTask(exportMusicXml(score, null))));

  /** Returns the imported score, or `undefined` when the import gives the error that the user sees. */
  function tryImport(content: string | Uint8Array) {
    try {
      return importFile(content).score;
    } catch (error) {
      if (error instanceof UnreadableFileError) return undefined;
      throw error;
    }
  }

  function replaceMatch(text: string, pattern: RegExp, matchIndex: number, replacement: string): string {
    const matches = [...text.matchAll(pattern)];
    const { index, 0: match } = matches[matchIndex % matches.length];
    return text.slice(0, index) + replacement + text.slice(index + match.length);
  }

  it.each([
    [
      'values',
      /(?<=>)[^<>\s]+(?=<)|(?<==")[^"]*/g,
      ['', '0', '-1', '3', '7', '0.3', '99999', '1e30', 'x', 'start', 'stop'],
    ],
    [
      'lines',
      /^.*$/gm,
      ['', '<chord/>', '<grace/>', '<dot/>', '<rest/>', '<', '<backup><duration>1</duration></backup>'],
    ],
  ])('to the %s of MusicXML gives a valid score or the clear error', (_name, pattern, replacements) => {
    const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...replacements)), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.property(fc.constantFrom(...documents), edits, (document, edits) => {
      const damaged = edits.reduce(
        (text, [index, replacement]) => replaceMatch(text, pattern, index, replacement),
        document,
      );

      expect(() => tryImport(damaged)).not.toThrow();
    });

    fc.assert(property, { numRuns: 80 });
  });

  it.each([
    ['an archive', ARCHIVE],
    ['a score file', completeTask(encodeScoreFile(importFile(DOCUMENT).score))],
  ])('to a byte of %s never gives other music', (_name, bytes) => {
    const original = renumberIds(importFile(bytes).score);
    const property = fc.property(fc.nat(bytes.length - 1), fc.nat(7), (index, bit) => {
      const score = tryImport(bytes.map((byte, other) => (other === index ? byte ^ (1 << bit) : byte)));

      expect(score ? renumberIds(score) : original).toEqual(original);
    });

    fc.assert(property, { numRuns: 200 });
  });
});

it('reports progress that only rises, in steps of a few measures', () => {
  const progress = [
    ...importScore(strToU8(createDocument([{ measures: Array(400).fill(MEASURES[0]) }])), 'Long.xml'),
  ];

  const steps = progress.map((value, index) => value - (progress[index - 1] ?? 0));

  expect(steps.filter((step) => step < -1e-9 || step > 0.3)).toEqual([]);
});
