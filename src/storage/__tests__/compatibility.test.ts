// The fixtures were written by schema version 1. They must open in every later release, unchanged.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Score } from '@/src/score/types';
import { createTestStorage } from '@/testing/storage/createTestStorage';
import { createSqlJsConnection } from '@/testing/storage/sqlJsConnection';

import { MIGRATIONS } from '../migrations';
import { decodeSnapshot } from '../snapshots';

function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));
}

const expectedRecords: { score: Score; versions: Score[] }[] = JSON.parse(
  new TextDecoder().decode(readFixture('version1.expected.json')),
);

async function openFixtureDatabase() {
  return createTestStorage(await createSqlJsConnection(readFixture('version1.db')));
}

describe('a version-1 database', () => {
  it('lists every score', async () => {
    const storage = await openFixtureDatabase();

    await storage.library.loadSummaries();

    const ids = storage.getSummaries().map(({ id }) => id);
    expect(ids.sort()).toEqual(expectedRecords.map(({ score }) => score.id).sort());
  });

  it.each(expectedRecords)('opens $score.id and its versions whole', async ({ score, versions }) => {
    const { library, history } = await openFixtureDatabase();

    const versionRows = await history.listVersions(score.id);

    expect(await library.readScore(score.id)).toEqual(score);
    expect(await Promise.all(versionRows.map(({ id }) => history.readVersion(score.id, id)))).toEqual(
      versions,
    );
  });
});

it('opens a version-1 score file whole', async () => {
  const expected = expectedRecords.find(({ score }) => score.id === 'fixture-score-5')?.score;

  expect(await decodeSnapshot(readFixture('version1.stavelet'))).toEqual(expected);
});

it('refuses a database from a newer release', async () => {
  const { database, library } = await openFixtureDatabase();
  await database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(library.deleteScore(expectedRecords[0].score.id)).rejects.toThrow('newer');
});
