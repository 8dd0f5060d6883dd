/**
 * Entry N upgrades schema version N to N + 1. A released entry never changes: append a new one. The
 * schema version also covers the JSON in the rows, so a change to the score model needs an entry too.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE scores (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    composer TEXT NOT NULL,
    instrument_summary TEXT NOT NULL,
    signature_summary TEXT NOT NULL,
    search_text TEXT NOT NULL,
    measure_count INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    current_version_id TEXT,
    has_unversioned_edits INTEGER NOT NULL
  );
  CREATE TABLE score_headers (
    score_id TEXT PRIMARY KEY NOT NULL REFERENCES scores ON DELETE CASCADE,
    content TEXT NOT NULL
  );
  CREATE TABLE measure_orders (
    score_id TEXT PRIMARY KEY NOT NULL REFERENCES scores ON DELETE CASCADE,
    content TEXT NOT NULL
  );
  CREATE TABLE thumbnails (
    score_id TEXT PRIMARY KEY NOT NULL REFERENCES scores ON DELETE CASCADE,
    content TEXT NOT NULL
  );
  CREATE TABLE measures (
    score_id TEXT NOT NULL REFERENCES scores ON DELETE CASCADE,
    id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (score_id, id)
  );
  CREATE TABLE versions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    score_id TEXT NOT NULL REFERENCES scores ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    kind TEXT NOT NULL,
    label TEXT,
    size_bytes INTEGER NOT NULL,
    snapshot BLOB NOT NULL
  );
  CREATE INDEX versions_by_score ON versions (score_id, sequence);`,
];
