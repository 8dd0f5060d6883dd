import { createDeviceStorageServices } from '@/src/services/storage';
import type { SqlValue, StorageServices } from '@/src/types/storageServices';

import { devSettings } from '../devSettings';

const GROWING_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE)\b/;

/** The device's SQLite, which refuses to store data while `devSettings.isDiskFull` is on. */
export function createDevStorageServices(): StorageServices {
  const services = createDeviceStorageServices();
  return {
    ...services,
    database: {
      execute: services.database.execute,
      async query<Row>(sql: string, parameters?: readonly SqlValue[]) {
        if (devSettings.getState().isDiskFull && GROWING_STATEMENT_PATTERN.test(sql)) {
          throw new Error('database or disk is full');
        }
        return services.database.query<Row>(sql, parameters);
      },
    },
  };
}
