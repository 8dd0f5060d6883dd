import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { Autosave } from '@/src/storage/autosave';
import { ScoreRepository } from '@/src/storage/scoreRepository';
import type { StorageServices } from '@/src/types/storageServices';

import { createHistoryStore } from './storage/historyStore';
import { createLibraryStore } from './storage/libraryStore';
import { createSavingStore } from './storage/savingStore';

export interface StorageDependencies {
  readonly services: StorageServices;
  readonly settings: { getState(): { readonly snapshotIntervalMin: number } };
}

export function createStorageStores({ services, settings }: StorageDependencies) {
  const repository = new ScoreRepository(services.database);
  const autosave: Autosave = new Autosave({
    repository,
    timers: services.timers,
    getSnapshotIntervalMs: () => minutesToMilliseconds(settings.getState().snapshotIntervalMin),
    onStatusChange: (status) => saving.setState({ status }),
  });
  const saving = createSavingStore(autosave);
  services.appLifecycle.addBackgroundListener(() => void autosave.enterBackground());
  return {
    library: createLibraryStore(repository, autosave),
    saving,
    history: createHistoryStore(repository, autosave),
  };
}
