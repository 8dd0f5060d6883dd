import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/src/types/planServices';

/** Returns the JSON value at `key`, or `undefined` when it is absent, unreadable or fails `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? 'null'));
  } catch {
    return undefined;
  }
}

/** Writes `value` as JSON and returns whether the write succeeded. */
export async function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<boolean> {
  try {
    await storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
