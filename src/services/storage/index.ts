import { AppState } from 'react-native';

import type { StorageServices } from '@/src/types/storageServices';

import { createSqliteConnection } from './sqliteConnection';

const DATABASE_FILE_NAME = 'stavelet.db';

export function createDeviceStorageServices(): StorageServices {
  return {
    database: createSqliteConnection(DATABASE_FILE_NAME),
    appLifecycle: {
      addBackgroundListener(listener) {
        // An iOS app that is closed from the app switcher reports only `inactive`.
        AppState.addEventListener('change', (state) => {
          if (state !== 'active') listener();
        });
      },
    },
    timers: {
      startTimeout(callback, delayMs) {
        const timeoutId = setTimeout(callback, delayMs);
        return () => clearTimeout(timeoutId);
      },
    },
  };
}
