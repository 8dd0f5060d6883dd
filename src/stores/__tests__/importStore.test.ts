import { strToU8 } from 'fflate';

import { MAX_CONTENT_BYTES } from '@/src/formats/limits';
import { STORAGE_FULL_MESSAGE } from '@/src/storage/errors';
import { createSourceFile } from '@/testing/files';
import { createAppInstance, createScoreSource } from '@/testing/files/transferFixtures';
import { createDuet, MUSICXML_WITH_LOSSES } from '@/testing/files/transferScores';

let app: Awaited<ReturnType<typeof createAppInstance>>;
const getImporting = () => app.importing.getState();
const getTitles = () => app.library.getState().summaries.map((summary) => summary.title);

beforeEach(async () => {
  app = await createAppInstance();
});

it('adds a picked score file unchanged', async () => {
  const score = createDuet();
  app.services.sourceFiles.pickFile.mockResolvedValue(createScoreSource(score));

  await getImporting().pickFile();

  expect(await app.library.getState().readScore(score.id)).toEqual(score);
});

it('reports what a MusicXML file loses', async () => {
  await getImporting().importFile(createSourceFile('blues.txt', strToU8(MUSICXML_WITH_LOSSES)));

  expect(getImporting().step).toMatchObject({
    score: { title: 'Blues', report: { dropped: [expect.stringContaining('figured bass')] } },
  });
});

it('opens one picker on a double tap', async () => {
  await Promise.all([getImporting().pickFile(), getImporting().pickFile()]);

  expect(app.services.sourceFiles.pickFile).toHaveBeenCalledTimes(1);
  expect(getImporting().step.status).toBe('idle');
});

it('gives the cause of an unreadable file and leaves the Library unchanged', async () => {
  await getImporting().importFile(createSourceFile('empty.xml', new Uint8Array()));

  expect(getImporting().step).toEqual({ status: 'unreadable', message: 'It is empty.' });
  expect(getTitles()).toEqual([]);
});

it('refuses an oversized file without reading it', async () => {
  const source = { ...createSourceFile('film.mp4', new Uint8Array()), byteCount: MAX_CONTENT_BYTES + 1 };

  await getImporting().importFile(source);

  expect(getImporting().step).toMatchObject({ message: expect.stringContaining('too large') });
  expect(source.readBytes).not.toHaveBeenCalled();
});

it("releases the system's copy of a file that fails to open", async () => {
  const source = createScoreSource(createDuet());
  source.readBytes.mockRejectedValue(new Error('permission denied'));

  await getImporting().importFile(source);

  expect(getImporting().step.status).toBe('unreadable');
  expect(source.release).toHaveBeenCalled();
});

it('imports a file whose copy cannot be deleted', async () => {
  const source = createScoreSource(createDuet());
  source.release.mockImplementation(() => {
    throw new Error('permission denied');
  });

  await getImporting().importFile(source);

  expect(getTitles()).toEqual(['Air']);
});

it('stores nothing when it is cancelled while reading', async () => {
  const source = createScoreSource(createDuet());
  const readBytes = () => {
    getImporting().reset();
    return source.readBytes();
  };

  await getImporting().importFile({ ...source, readBytes });

  expect([getImporting().step.status, getTitles()]).toEqual(['idle', []]);
});

it('stores the score on retry after a full disk', async () => {
  const addScore = jest.fn(app.library.getState().addScore);
  app.library.setState({ addScore: addScore.mockRejectedValueOnce(new Error('database or disk is full')) });
  await getImporting().importFile(createScoreSource(createDuet()));
  expect(getImporting().step).toEqual({ status: 'unsaved', message: STORAGE_FULL_MESSAGE });

  await getImporting().retrySaving();

  expect(getTitles()).toEqual(['Air']);
});

describe('a score that is already in the Library', () => {
  const score = createDuet();

  beforeEach(async () => {
    await app.library.getState().addScore(score);
    await getImporting().importFile(createScoreSource({ ...score, title: 'Aria' }));
  });

  it('asks before changing anything', () => {
    expect([getImporting().step, getTitles()]).toEqual([{ status: 'duplicate', title: 'Air' }, ['Air']]);
  });

  it('adds one copy on a double tap of Keep both', async () => {
    await Promise.all([
      getImporting().resolveDuplicate('keepBoth'),
      getImporting().resolveDuplicate('keepBoth'),
    ]);

    expect(getTitles()).toEqual(['Aria copy', 'Air']);
  });

  it('replaces it', async () => {
    await getImporting().resolveDuplicate('replace');

    expect(getTitles()).toEqual(['Aria']);
  });
});
