export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. A failed call rejects with an error whose message includes SQLite's own. */
export interface SqlConnection {
  /** Runs statements that have no parameters and return no rows. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  query<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface AppLifecycle {
  /** Calls `listener` whenever the app leaves the foreground, after which the system may end it. */
  addBackgroundListener(listener: () => void): void;
}

export interface Timers {
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  startTimeout(callback: () => void, delayMs: number): () => void;
}

export interface StorageServices {
  readonly database: SqlConnection;
  readonly appLifecycle: AppLifecycle;
  readonly timers: Timers;
}
