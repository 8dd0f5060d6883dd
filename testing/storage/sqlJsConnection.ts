import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/src/types/storageServices';

export interface TestConnection extends SqlConnection {
  /** Called before every statement. A test replaces it to record statements or to fail one. */
  onStatement: (sql: string) => void;
}

/** Returns real SQLite in memory, empty or with the content of a database file. */
export async function createSqlJsConnection(fileBytes?: Uint8Array): Promise<TestConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  const connection: TestConnection = {
    onStatement: () => {},
    async execute(script) {
      connection.onStatement(script);
      database.exec(script);
    },
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      connection.onStatement(sql);
      const statement = database.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
  return connection;
}
