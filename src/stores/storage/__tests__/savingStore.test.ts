import fc from 'fast-check';

import { createId } from '@/src/score/id';
import type { Score } from '@/src/score/types';
import { RETRY_DELAY_MS } from '@/src/storage/autosave';
import {
  buildMelody,
  createTestStorage,
  failStatements,
  openTestScore,
  recordStatements,
  writeMeasure,
  type TestStorage,
} from '@/testing/storage/createTestStorage';

const MAX_SAVE_DELAY_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('opening', () => {
  it('returns the score that was added', async () => {
    const melody = buildMelody();

    const { score } = await openTestScore(melody);

    expect(score).toEqual(melody);
  });

  it('reports an unknown id as not found', async () => {
    const { saving } = await createTestStorage();

    expect(await saving.openScore('unknown', jest.fn())).toEqual({ status: 'notFound' });
  });

  it.each([
    ['a measure that is not JSON', `UPDATE measures SET content = '{"id' WHERE rowid = 2`],
    ['a measure without parts', `UPDATE measures SET content = json_remove(content, '$.parts')`],
    ['a missing measure', 'DELETE FROM measures WHERE rowid = 2'],
    ['an empty measure order', `UPDATE measure_orders SET content = '[]'`],
    ['a missing header', 'DELETE FROM score_headers'],
  ])('reports a score with %s as unreadable', async (_description, damageSql) => {
    const { library, saving, database } = await createTestStorage();
    const score = buildMelody();
    await library.addScore(score);
    await database.execute(damageSql);

    expect(await saving.openScore(score.id, jest.fn())).toEqual({ status: 'unreadable' });
  });

  it('reads a long score in batches of measures', async () => {
    const { library, database } = await createTestStorage();
    const score = buildMelody('Long', 600);
    await library.addScore(score);
    const statements = recordStatements(database);

    expect(await library.readScore(score.id)).toEqual(score);
    expect(statements.filter((sql) => sql.includes('FROM measures'))).toHaveLength(3);
  });
});

describe('editing', () => {
  it('stores an edit within a second', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 1, 'G5/1');

    session.save(edited);
    await jest.advanceTimersByTimeAsync(MAX_SAVE_DELAY_MS);

    expect(await storage.readStoredScore(score.id)).toEqual(edited);
  });

  it('does not let continuous editing postpone the write', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 0, 'G5/1');

    for (let elapsedMs = 0; elapsedMs < MAX_SAVE_DELAY_MS; elapsedMs += 50) {
      session.save(writeMeasure(edited, 1, 'A5/1'));
      await jest.advanceTimersByTimeAsync(50);
    }

    expect((await storage.readStoredScore(score.id)).measures[0]).toEqual(edited.measures[0]);
  });

  it('stores an edit without any timer when the app goes to the background', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 1, 'G5/1');

    session.save(edited);
    storage.appLifecycle.enterBackground();
    await jest.advanceTimersByTimeAsync(0);

    expect(await storage.readStoredScore(score.id)).toEqual(edited);
  });

  it('reports saving until the edit is stored', async () => {
    const { storage, score, session } = await openTestScore();

    session.save(writeMeasure(score, 1, 'G5/1'));
    expect(storage.getSaveStatus()).toBe('saving');

    await storage.saving.flush();
    expect(storage.getSaveStatus()).toBe('saved');
  });

  it('runs the same statements for an edit whatever the length of the score', async () => {
    async function recordEdit(measureCount: number): Promise<string[]> {
      const { storage, score, session } = await openTestScore(buildMelody('Melody', measureCount));
      const statements = recordStatements(storage.database);
      session.save(writeMeasure(score, 1, 'G5/1'));
      await storage.saving.flush();
      return statements;
    }

    const statements = await recordEdit(500);

    expect(statements).toEqual(await recordEdit(5));
    expect(statements.join()).not.toMatch(/measure_orders|score_headers/);
  });

  it('stores an edit that arrives during a write', async () => {
    const { storage, score, session } = await openTestScore();
    const laterEdit = writeMeasure(score, 2, 'A5/1');
    storage.database.onStatement = (sql) => sql === 'COMMIT' && session.save(laterEdit);

    session.save(writeMeasure(score, 1, 'G5/1'));
    await jest.advanceTimersByTimeAsync(MAX_SAVE_DELAY_MS);

    expect(await storage.readStoredScore(score.id)).toEqual(laterEdit);
  });

  it('stores exactly the latest score after any series of edits, undos and writes', async () => {
    const edits: ((score: Score, index: number) => Score)[] = [
      (score, index) => writeMeasure(score, index, 'G5/1'),
      (score, index) => ({
        ...score,
        measures: [...score.measures, { ...score.measures[index], id: createId() }],
      }),
      (score, index) => ({
        ...score,
        measures: [{ ...score.measures[index], id: createId() }, ...score.measures],
      }),
      (score, index) => ({
        ...score,
        measures: score.measures.filter((_, other) => other === 0 || other !== index),
      }),
      (score) => ({ ...score, measures: [...score.measures].reverse() }),
      (score, index) => ({ ...score, composer: `Composer ${index}` }),
      (score) => ({ ...score, parts: [{ ...score.parts[0], isMuted: !score.parts[0].isMuted }] }),
    ];
    const step = fc.record({
      edit: fc.constantFrom(...edits),
      baseAge: fc.nat(2),
      index: fc.nat(20),
      isFlushed: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
        const { storage, score, session } = await openTestScore();
        const scores = [score];
        for (const { edit, baseAge, index, isFlushed } of steps) {
          const base = scores[baseAge % scores.length];
          scores.unshift(edit(base, index % base.measures.length));
          session.save(scores[0]);
          if (isFlushed) await storage.saving.flush();
        }
        await storage.saving.flush();

        expect(await storage.readStoredScore(score.id)).toEqual(scores[0]);
        expect(await storage.database.query('SELECT id FROM measures')).toHaveLength(
          scores[0].measures.length,
        );
      }),
      { numRuns: 40 },
    );
  });
});

describe('sessions', () => {
  it('ignores a score passed to a closed session', async () => {
    const { storage, score, session } = await openTestScore();
    await session.close();

    session.save(writeMeasure(score, 1, 'G5/1'));
    await storage.saving.flush();

    expect(await storage.library.readScore(score.id)).toEqual(score);
  });

  it('hands an edit to another session of the same score', async () => {
    const { storage, score, onReplace } = await openTestScore();
    const second = await storage.openSession(score.id);
    const edited = writeMeasure(score, 1, 'G5/1');

    second.session.save(edited);

    expect(onReplace.mock.calls).toEqual([[edited]]);
  });

  it('keeps saving for a session that opens while the previous one closes', async () => {
    const { storage, score, session } = await openTestScore();
    session.save(writeMeasure(score, 1, 'G5/1'));

    const [, reopened] = await Promise.all([session.close(), storage.openSession(score.id)]);
    const edited = writeMeasure(reopened.score, 2, 'A5/1');
    reopened.session.save(edited);
    await storage.saving.flush();

    expect(await storage.readStoredScore(score.id)).toEqual(
      writeMeasure(writeMeasure(score, 1, 'G5/1'), 2, 'A5/1'),
    );
  });

  it('hands a rename to the open session without dropping its pending edit', async () => {
    const { storage, score, session, onReplace } = await openTestScore();
    const edited = writeMeasure(score, 1, 'G5/1');
    session.save(edited);

    await storage.library.renameScore(score.id, 'Air');
    await storage.saving.flush();

    expect(onReplace).toHaveBeenCalledWith({ ...edited, title: 'Air' });
    expect(await storage.readStoredScore(score.id)).toEqual({ ...edited, title: 'Air' });
  });

  it('does not write a pending edit over a replacing import', async () => {
    const { storage, score, session, onReplace } = await openTestScore();
    const imported = { ...buildMelody('Imported', 2), id: score.id };
    session.save(writeMeasure(score, 1, 'G5/1'));

    await storage.library.replaceScore(imported);
    await session.close();

    expect(onReplace).toHaveBeenCalledWith(imported);
    expect(await storage.readStoredScore(score.id)).toEqual(imported);
  });

  it('does not bring a deleted score back', async () => {
    const { storage, score, session, onReplace } = await openTestScore();
    session.save(writeMeasure(score, 1, 'G5/1'));

    await storage.library.deleteScore(score.id);
    session.save(writeMeasure(score, 2, 'A5/1'));
    await session.close();
    await jest.runAllTimersAsync();

    expect(onReplace).toHaveBeenCalledWith(null);
    expect(await storage.library.hasScore(score.id)).toBe(false);
  });
});

describe('a full disk', () => {
  /** SQLite raises its real disk-full error once the file may not grow. */
  async function fillDisk({ database }: TestStorage): Promise<() => Promise<void>> {
    await database.execute('PRAGMA max_page_count = 1');
    return () => database.execute('PRAGMA max_page_count = 1000000');
  }

  function appendMeasures(score: Score): Score {
    const added = Array.from({ length: 50 }, () => ({ ...score.measures[0], id: createId() }));
    return { ...score, measures: [...score.measures, ...added] };
  }

  it('is reported, and leaves the stored score whole', async () => {
    const { storage, score, session } = await openTestScore();
    await fillDisk(storage);

    session.save(appendMeasures(score));

    expect(await storage.saving.flush()).toBe(false);
    expect(storage.getSaveStatus()).toBe('storageFull');
    expect(await storage.readStoredScore(score.id)).toEqual(score);
  });

  it('keeps the edits in memory after the session closes', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = appendMeasures(score);
    await fillDisk(storage);

    session.save(edited);
    await session.close();

    expect((await storage.openSession(score.id)).score).toBe(edited);
  });

  it('is retried until the edits and the closing version are stored', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = appendMeasures(score);
    const freeDisk = await fillDisk(storage);
    session.save(edited);
    await session.close();
    await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);

    await freeDisk();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(storage.getSaveStatus()).toBe('saved');
    expect(await storage.readStoredScore(score.id)).toEqual(edited);
    expect(await storage.history.listVersions(score.id)).toMatchObject([
      { kind: 'closed' },
      { kind: 'created' },
    ]);
  });
});

it.each([
  ['an edit', /INTO measures/],
  ['a version', /INTO versions/],
])('reports and retries any other failure to write %s', async (_description, pattern) => {
  const { storage, score, session } = await openTestScore();
  const endFailures = failStatements(storage.database, pattern);
  session.save(writeMeasure(score, 1, 'G5/1'));

  await session.close();
  expect(storage.getSaveStatus()).toBe('failed');

  endFailures();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(storage.getSaveStatus()).toBe('saved');
  expect(await storage.history.listVersions(score.id)).toHaveLength(2);
});
