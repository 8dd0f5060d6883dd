import type { StorageServices } from '@/src/types/storageServices';

import { createSqlJsConnection, type TestConnection } from './sqlJsConnection';

/** Pass the `database` of earlier services to simulate a restart of the app. */
export async function createTestStorageServices(database?: TestConnection) {
  const backgroundListeners: (() => void)[] = [];
  const appLifecycle = {
    addBackgroundListener: (listener: () => void) => void backgroundListeners.push(listener),
    enterBackground: () => backgroundListeners.forEach((listener) => listener()),
  };
  return {
    database: database ?? (await createSqlJsConnection()),
    appLifecycle,
    timers: {
      startTimeout(callback: () => void, delayMs: number) {
        // A score that a test leaves open must not keep Jest's process alive.
        const timeout = (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref();
        return () => clearTimeout(timeout);
      },
    },
  } satisfies StorageServices;
}
