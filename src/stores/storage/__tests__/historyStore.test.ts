import type { Score } from '@/src/score/types';
import { MAX_VERSION_COUNT } from '@/src/storage/versionRows';
import {
  buildMelody,
  createTestStorage,
  openTestScore,
  SNAPSHOT_INTERVAL_MIN,
  writeMeasure,
  type TestStorage,
} from '@/testing/storage/createTestStorage';

const MINUTE_MS = 60_000;
const INTERVAL_MS = SNAPSHOT_INTERVAL_MIN * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function listKinds({ history }: TestStorage, score: Score): Promise<string[]> {
  return (await history.listVersions(score.id)).map((version) => version.kind);
}

async function readVersions({ history }: TestStorage, score: Score): Promise<Score[]> {
  const versions = await history.listVersions(score.id);
  return Promise.all(versions.map((version) => history.readVersion(score.id, version.id)));
}

async function switchApps(storage: TestStorage): Promise<void> {
  storage.appLifecycle.enterBackground();
  await jest.advanceTimersByTimeAsync(1000);
}

describe('snapshots', () => {
  it('start with the score as it was created', async () => {
    const { storage, score } = await openTestScore();

    expect(await readVersions(storage, score)).toEqual([score]);
  });

  it('are written once an interval while there are edits', async () => {
    const { storage, score, session } = await openTestScore();

    for (let minute = 0; minute < 2 * SNAPSHOT_INTERVAL_MIN; minute++) {
      session.save({ ...score, composer: `Minute ${minute}` });
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    }

    const composers = (await readVersions(storage, score)).map(({ composer }) => composer);
    expect(composers).toEqual(['Minute 19', 'Minute 9', '']);
  });

  it('are not written without edits', async () => {
    const { storage, score, session } = await openTestScore();

    await jest.advanceTimersByTimeAsync(3 * INTERVAL_MS);
    await switchApps(storage);
    await session.close();

    expect(await listKinds(storage, score)).toEqual(['created']);
  });

  it('include the pending edit on close', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 1, 'G5/1');

    session.save(edited);
    await session.close();

    expect(await readVersions(storage, score)).toEqual([edited, score]);
  });

  it('hold the state at closing when the score is edited again before they are written', async () => {
    const { storage, score, session } = await openTestScore();
    const next = await storage.openSession(score.id);
    const edited = writeMeasure(score, 1, 'G5/1');
    session.save(edited);

    const closing = session.close();
    next.session.save(writeMeasure(edited, 2, 'A5/1'));
    await closing;

    expect(await readVersions(storage, score)).toEqual([edited, score]);
  });

  it('are never identical to the latest', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 1, 'G5/1');
    session.save(edited);
    await storage.saving.flush();

    session.save(writeMeasure(edited, 1, 'C5/4 D5 E5 F5'));
    await session.close();

    expect(await listKinds(storage, score)).toEqual(['created']);
  });

  it('are limited to the last 50', async () => {
    const { storage, score, session } = await openTestScore();

    for (let editNumber = 1; editNumber <= 55; editNumber++) {
      session.save({ ...score, composer: String(editNumber) });
      await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    }

    const versions = await readVersions(storage, score);
    expect(versions).toHaveLength(MAX_VERSION_COUNT);
    expect([versions[0].composer, versions.at(-1)?.composer]).toEqual(['55', '6']);
  });

  it('stay in order when the clock is set back', async () => {
    const { storage, score, session } = await openTestScore();
    jest.setSystemTime(Date.now() - 100 * INTERVAL_MS);

    session.save(writeMeasure(score, 1, 'G5/1'));
    await session.close();

    expect(await listKinds(storage, score)).toEqual(['closed', 'created']);
  });

  it('include the state of a killed app once the score opens again', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 1, 'G5/1');
    session.save(edited);
    await storage.saving.flush();

    const restarted = await createTestStorage(storage.database);
    await restarted.openSession(score.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(await readVersions(restarted, score)).toEqual([edited, score]);
  });
});

describe('going to the background', () => {
  it('keeps one version for many brief app switches', async () => {
    const { storage, score, session } = await openTestScore();

    for (let switchNumber = 1; switchNumber <= 60; switchNumber++) {
      session.save({ ...score, composer: String(switchNumber) });
      await switchApps(storage);
    }

    expect(await readVersions(storage, score)).toEqual([{ ...score, composer: '60' }, score]);
  });

  it('keeps the version from before a long absence', async () => {
    const { storage, score, session } = await openTestScore();
    session.save({ ...score, composer: 'Before' });
    await switchApps(storage);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);

    session.save({ ...score, composer: 'After' });
    await switchApps(storage);

    expect((await readVersions(storage, score)).map(({ composer }) => composer)).toEqual([
      'After',
      'Before',
      '',
    ]);
  });

  it('keeps a version that was named', async () => {
    const { storage, score, session } = await openTestScore();
    session.save({ ...score, composer: 'Before' });
    await switchApps(storage);
    const [version] = await storage.history.listVersions(score.id);
    await storage.history.labelVersion(score.id, version.id, 'Draft');

    session.save({ ...score, composer: 'After' });
    await switchApps(storage);

    expect(await storage.history.listVersions(score.id)).toMatchObject([{}, { label: 'Draft' }, {}]);
  });
});

describe('a named version', () => {
  it('holds the pending edits', async () => {
    const { storage, score, session } = await openTestScore();
    const edited = writeMeasure(score, 1, 'G5/1');
    session.save(edited);

    await storage.history.saveNamedVersion(score.id, 'Draft');

    expect(await readVersions(storage, score)).toEqual([edited, score]);
    expect(await storage.readStoredScore(score.id)).toEqual(edited);
  });

  it('is the latest version when nothing has changed', async () => {
    const { storage, score } = await openTestScore();

    await storage.history.saveNamedVersion(score.id, 'Draft');

    expect(await storage.history.listVersions(score.id)).toMatchObject([{ kind: 'created', label: 'Draft' }]);
  });
});

describe('restoring', () => {
  it('keeps the current state, then adds the restored one', async () => {
    const { storage, score, session } = await openTestScore();
    const middle = writeMeasure(score, 1, 'G5/1');
    const latest = writeMeasure(middle, 2, 'A5/1');
    session.save(middle);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    session.save(latest);
    const [middleVersion] = await storage.history.listVersions(score.id);

    await storage.history.restoreVersion(score.id, middleVersion.id);

    expect(await readVersions(storage, score)).toEqual([middle, latest, middle, score]);
    expect(await storage.readStoredScore(score.id)).toEqual(middle);
  });

  it('lets the open session continue from the restored score', async () => {
    const { storage, score, session, onReplace } = await openTestScore();
    const [firstVersion] = await storage.history.listVersions(score.id);
    session.save({ ...score, measures: score.measures.slice(2) });
    await storage.saving.flush();

    await storage.history.restoreVersion(score.id, firstVersion.id);
    session.save(writeMeasure(onReplace.mock.calls[0][0] as Score, 0, 'G5/1'));
    await storage.saving.flush();

    expect(await storage.readStoredScore(score.id)).toEqual(writeMeasure(score, 0, 'G5/1'));
  });

  it('keeps an edit that arrives during its transaction as a version', async () => {
    const { storage, score, session } = await openTestScore();
    const [created] = await storage.history.listVersions(score.id);
    const edited = writeMeasure(score, 0, 'G5/1');
    storage.database.onStatement = (sql) => {
      if (sql === 'COMMIT') session.save(edited);
    };

    await storage.history.restoreVersion(score.id, created.id);

    expect(await readVersions(storage, score)).toEqual([score, edited, score]);
  });

  it('accepts a version of a score that breaks an invariant', async () => {
    const { storage, score } = await openTestScore(writeMeasure(buildMelody(), 0, 'G5~/1'));

    expect(await readVersions(storage, score)).toEqual([score]);
  });

  it('works on the oldest of 50 versions', async () => {
    const { storage, score, session } = await openTestScore();
    for (let editNumber = 1; editNumber < MAX_VERSION_COUNT; editNumber++) {
      session.save({ ...score, composer: String(editNumber) });
      await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    }
    const versions = await storage.history.listVersions(score.id);

    await storage.history.restoreVersion(score.id, versions[MAX_VERSION_COUNT - 1].id);

    expect(await storage.readStoredScore(score.id)).toEqual(score);
  });

  it('refuses a version of another score', async () => {
    const { storage, score } = await openTestScore();
    const other = buildMelody('Other');
    await storage.library.addScore(other);
    const [otherVersion] = await storage.history.listVersions(other.id);

    await expect(storage.history.restoreVersion(score.id, otherVersion.id)).rejects.toThrow('not a version');
  });

  it('recovers a damaged score from its latest readable version', async () => {
    const { storage, score, session } = await openTestScore();
    const readable = writeMeasure(score, 1, 'G5/1');
    session.save(readable);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    session.save(writeMeasure(score, 2, 'A5/1'));
    await session.close();
    await storage.database.execute(`
      UPDATE measures SET content = 'damaged';
      UPDATE versions SET snapshot = substr(snapshot, 1, 100) WHERE kind = 'closed'`);

    const version = await storage.history.findLatestReadableVersion(score.id);
    await storage.history.restoreVersion(score.id, version?.id ?? '');

    expect(await storage.readStoredScore(score.id)).toEqual(readable);
  });
});
