export type StorageFailure = 'storageFull' | 'failed';

/** The stored rows of a score do not form a score. */
export class DamagedScoreError extends Error {
  override readonly name = 'DamagedScoreError';
}

/** For `catch`: turns a `DamagedScoreError` into null and rethrows any other error. */
export function ignoreDamage(error: unknown): null {
  if (error instanceof DamagedScoreError) return null;
  throw error;
}

export class MissingRecordError extends Error {
  override readonly name = 'MissingRecordError';
}

/** SQLite's text for SQLITE_FULL. expo-sqlite exposes the result code only inside the message. */
const DISK_FULL_TEXT = 'database or disk is full';

export function classifyStorageFailure(error: unknown): StorageFailure {
  return String(error).includes(DISK_FULL_TEXT) ? 'storageFull' : 'failed';
}

export const STORAGE_FULL_MESSAGE = 'Storage full — free space to keep saving';

/** Returns what to tell the user when a Library or History action rejects with `error`. */
export function describeStorageFailure(error: unknown): string {
  if (error instanceof DamagedScoreError) return 'This score is damaged. Open it to recover a version.';
  return classifyStorageFailure(error) === 'storageFull'
    ? STORAGE_FULL_MESSAGE
    : 'The change could not be saved. Try again.';
}
