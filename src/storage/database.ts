import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/src/types/storageServices';

import { MIGRATIONS } from './migrations';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

async function runInTransaction<Result>(connection: SqlConnection, operation: Operation<Result>) {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await operation(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA foreign_keys = ON');
  const [{ user_version: version }] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new RangeError(`schema version ${version} is newer than the supported ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;
  // Deleting a score then returns its space to the device. Only an empty database accepts the setting.
  if (version === 0) await connection.execute('PRAGMA auto_vacuum = FULL');
  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execute(migration);
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Runs one operation at a time on a migrated connection, so none sees or joins another's transaction. */
export class Database {
  private readonly mutex = new Mutex();
  private isMigrated = false;

  constructor(private readonly connection: SqlConnection) {}

  read<Result>(operation: Operation<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (!this.isMigrated) await migrateSchema(this.connection);
      this.isMigrated = true;
      return operation(this.connection);
    });
  }

  /** Commits all of `operation` or none of it. */
  write<Result>(operation: Operation<Result>): Promise<Result> {
    return this.read((connection) => runInTransaction(connection, operation));
  }
}
