import { createThumbnail } from '@/src/engraving/thumbnail';
import { MAX_TITLE_LENGTH } from '@/src/score/limits';
import { searchSummaries } from '@/src/storage/scoreSummary';
import {
  buildMelody,
  createTestStorage,
  openTestScore,
  recordStatements,
  writeMeasure,
  type TestStorage,
} from '@/testing/storage/createTestStorage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getTitles(storage: TestStorage): string[] {
  return storage.getSummaries().map((summary) => summary.title);
}

it('lists the last edited score first', async () => {
  const { storage, score, session } = await openTestScore(buildMelody('First'));
  jest.advanceTimersByTime(1000);
  await storage.library.addScore(buildMelody('Second'));
  expect(getTitles(storage)).toEqual(['Second', 'First']);

  session.save(writeMeasure(score, 0, 'G5/1'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(getTitles(storage)).toEqual(['First', 'Second']);

  await storage.library.loadSummaries();
  expect(getTitles(storage)).toEqual(['First', 'Second']);
});

it('does not count opening and closing as an edit', async () => {
  const { storage, session } = await openTestScore();
  const summaries = storage.getSummaries();
  jest.advanceTimersByTime(1000);

  await session.close();
  await storage.library.loadSummaries();

  expect(storage.getSummaries()).toEqual(summaries);
});

it('lists and searches 2,000 scores without reading any music', async () => {
  const storage = await createTestStorage();
  const melody = buildMelody('Study', 1);
  for (let number = 1; number <= 2000; number++) {
    await storage.library.addScore({ ...melody, id: `score-${number}`, title: `Étude ${number}` });
  }
  const statements = recordStatements(storage.database);

  await storage.library.loadSummaries();

  expect(storage.getSummaries()).toHaveLength(2000);
  expect(searchSummaries(storage.getSummaries(), 'etude 1999')).toMatchObject([{ id: 'score-1999' }]);
  expect(statements).toEqual([expect.stringMatching(/FROM scores ORDER BY/)]);
});

it('lists a damaged score beside the others', async () => {
  const storage = await createTestStorage();
  await storage.library.addScore(buildMelody('Damaged'));
  await storage.database.execute(`UPDATE measures SET content = ''; UPDATE score_headers SET content = ''`);
  await storage.library.addScore(buildMelody('Whole'));

  await storage.library.loadSummaries();

  expect(getTitles(storage)).toEqual(['Whole', 'Damaged']);
});

it('stores a title that looks like SQL as text', async () => {
  const title = `'); DROP TABLE scores; -- ?1 𝄞`;
  const { storage, score } = await openTestScore(buildMelody(title));

  expect(getTitles(storage)).toEqual([title]);
  expect((await storage.readStoredScore(score.id)).title).toBe(title);
});

it('refuses to add a score over one with the same id', async () => {
  const { storage, score } = await openTestScore();

  await expect(storage.library.addScore({ ...buildMelody('Other'), id: score.id })).rejects.toThrow(
    'already',
  );
  expect(await storage.readStoredScore(score.id)).toEqual(score);
});

it('keeps the state that an import replaces as a version', async () => {
  const { storage, score, session } = await openTestScore();
  const edited = writeMeasure(score, 1, 'G5/1');
  session.save(edited);

  await storage.library.replaceScore({ ...buildMelody('Imported'), id: score.id });

  const versions = await storage.history.listVersions(score.id);
  expect(versions.map(({ kind }) => kind)).toEqual(['imported', 'beforeImport', 'created']);
  expect(await storage.history.readVersion(score.id, versions[1].id)).toEqual(edited);
});

it('renames a score that is not open', async () => {
  const { storage, score, session } = await openTestScore();
  await session.close();

  await storage.library.renameScore(score.id, 'Air');

  expect(getTitles(storage)).toEqual(['Air']);
  expect(await storage.readStoredScore(score.id)).toEqual({ ...score, title: 'Air' });
});

describe('the thumbnail', () => {
  it('is stored with a new score', async () => {
    const { storage, score } = await openTestScore();

    expect(await storage.library.findThumbnail(score.id)).toEqual(createThumbnail(score));
  });

  it('shows the edits once the score is closed', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 0, 'G5/1');

    session.save(edited);
    await session.close();

    expect(await storage.library.findThumbnail(score.id)).toEqual(createThumbnail(edited));
  });
});

describe('a duplicate', () => {
  it('does not change with its original', async () => {
    const { storage, score, session } = await openTestScore();
    const copyId = await storage.library.duplicateScore(score.id);

    session.save(writeMeasure(score, 1, 'G5/1'));
    await storage.saving.flush();

    expect(await storage.readStoredScore(copyId)).toEqual({ ...score, id: copyId, title: 'Melody copy' });
  });

  it('gets a title that no score has', async () => {
    const { storage, score } = await openTestScore();

    await storage.library.duplicateScore(await storage.library.duplicateScore(score.id));

    expect(getTitles(storage)).toEqual(['Melody copy 2', 'Melody copy', 'Melody']);
  });

  it('shortens the longest title between whole characters', async () => {
    const { storage, score } = await openTestScore(buildMelody('𝄞'.repeat(MAX_TITLE_LENGTH / 2)));

    await storage.library.duplicateScore(score.id);

    expect(getTitles(storage)[0]).toBe(`${'𝄞'.repeat(57)} copy`);
  });
});

it('deletes every row of a score and no row of another', async () => {
  const { storage, score } = await openTestScore();
  const copyId = await storage.library.duplicateScore(score.id);

  await storage.library.deleteScore(score.id);

  expect(getTitles(storage)).toEqual(['Melody copy']);
  for (const table of ['measures', 'measure_orders', 'score_headers', 'thumbnails', 'versions']) {
    expect(await storage.database.query(`SELECT DISTINCT score_id FROM ${table}`)).toEqual([
      { score_id: copyId },
    ]);
  }
});
