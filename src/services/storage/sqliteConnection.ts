import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/src/types/storageServices';

/** Returns a connection that opens the file on first use, and again after a failure to open it. */
export function createSqliteConnection(fileName: string): SqlConnection {
  let database: SQLiteDatabase | undefined;
  const getDatabase = async () => (database ??= await openDatabaseAsync(fileName));
  return {
    execute: async (script) => (await getDatabase()).execAsync(script),
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = await (await getDatabase()).prepareAsync(sql);
      try {
        return await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, and that error would hide the cause.
        await statement.finalizeAsync().catch(() => {});
      }
    },
  };
}
