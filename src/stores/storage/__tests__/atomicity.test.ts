import { createId } from '@/src/score/id';
import type { Score } from '@/src/score/types';
import {
  buildMelody,
  createTestStorage,
  openTestScore,
  recordStatements,
  writeMeasure,
} from '@/testing/storage/createTestStorage';
import type { TestConnection } from '@/testing/storage/sqlJsConnection';

/** Random ids and sequence numbers differ between runs, so the content is read without them. */
const CONTENT_QUERIES = [
  `SELECT id, title, measure_count, has_unversioned_edits,
     (SELECT snapshot FROM versions WHERE id = current_version_id) AS snapshot FROM scores ORDER BY id`,
  'SELECT * FROM score_headers ORDER BY score_id',
  'SELECT * FROM measure_orders ORDER BY score_id',
  'SELECT * FROM thumbnails ORDER BY score_id',
  'SELECT * FROM measures ORDER BY score_id, id',
  'SELECT score_id, kind, label, snapshot FROM versions ORDER BY sequence',
  'PRAGMA integrity_check',
  'PRAGMA foreign_key_check',
];

function readContent(database: TestConnection): Promise<unknown[]> {
  return Promise.all(CONTENT_QUERIES.map((sql) => database.query(sql)));
}

const original = buildMelody();
const imported = buildMelody('Imported', 2);
const appendedMeasure = { ...original.measures[0], id: createId() };

/** Touches every table of the music: it changes, removes and adds a measure, and changes the header. */
function editEverything(score: Score): Score {
  const { measures } = writeMeasure(score, 1, 'G5/1');
  return { ...score, title: 'Edited', measures: [...measures.slice(1), appendedMeasure] };
}

/** A score with an open session and a stored edit that no version holds. */
async function createScenario() {
  const { storage, score, session } = await openTestScore(original);
  const [firstVersion] = await storage.history.listVersions(score.id);
  const current = writeMeasure(score, 3, 'A5/1');
  session.save(current);
  await storage.saving.flush();
  return { ...storage, session, current, firstVersion };
}

type Operation = (scenario: Awaited<ReturnType<typeof createScenario>>) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  'an edit': ({ session, saving, current }) => {
    session.save(editEverything(current));
    return saving.flush();
  },
  'a snapshot': ({ session, saving }) => session.close().then(saving.flush),
  'a restore': ({ history, firstVersion }) => history.restoreVersion(original.id, firstVersion.id),
  'an import': ({ library }) => library.addScore(imported, 'imported'),
  'a replacing import': ({ library }) => library.replaceScore({ ...imported, id: original.id }),
  'a rename': ({ library }) => library.renameScore(original.id, 'Air'),
  'a delete': ({ library }) => library.deleteScore(original.id),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function failStatementAt(database: TestConnection, failingIndex: number): void {
  let index = 0;
  database.onStatement = () => {
    if (index++ === failingIndex) throw new Error('disk I/O error');
  };
}

it.each(Object.entries(OPERATIONS))(
  'leaves the old state when any one statement of %s fails, and reaches the new state on retry',
  async (_name, runOperation) => {
    const reference = await createScenario();
    const oldContent = await readContent(reference.database);
    const statements = recordStatements(reference.database);
    await runOperation(reference);
    const statementCount = statements.length;
    const newContent = await readContent(reference.database);
    expect(newContent).not.toEqual(oldContent);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      const scenario = await createScenario();
      failStatementAt(scenario.database, failingIndex);

      await runOperation(scenario).catch(() => {});
      expect(await readContent(scenario.database)).toEqual(oldContent);

      await runOperation(scenario);
      await scenario.saving.retrySaving();
      expect(await readContent(scenario.database)).toEqual(newContent);
    }
  },
);

it('creates the schema on a later try when any one statement of the first fails', async () => {
  const reference = await createTestStorage();
  const statements = recordStatements(reference.database);
  await reference.library.hasScore(original.id);

  for (let failingIndex = 0; failingIndex < statements.length; failingIndex++) {
    const storage = await createTestStorage();
    failStatementAt(storage.database, failingIndex);

    await expect(storage.library.hasScore(original.id)).rejects.toThrow('disk I/O error');
    await storage.library.addScore(original);

    expect(await storage.readStoredScore(original.id)).toEqual(original);
  }
});
