import { z } from 'zod';
import { createStore } from 'zustand';

import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/score/limits';
import { readStoredValue, writeStoredValue } from '@/src/storage/storedValue';
import type { Services } from '@/src/types/services';

const MIN_SNAPSHOT_INTERVAL_MIN = 1;
const MAX_SNAPSHOT_INTERVAL_MIN = 60;

const STORAGE_KEY = 'settings';

/** A missing or invalid field takes its default, and the other fields are kept. */
const settingsSchema = z.object({
  snapshotIntervalMin: z.int().min(MIN_SNAPSHOT_INTERVAL_MIN).max(MAX_SNAPSHOT_INTERVAL_MIN).catch(10),
  defaultTempo: z.int().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM).catch(100),
  adConsent: z.boolean().catch(false),
  pageSize: z.enum(['a4', 'letter']).catch('a4'),
  isNightScore: z.boolean().catch(false),
  isEntryHintDismissed: z.boolean().catch(false),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export interface SettingsState extends Settings {
  readonly isLoaded: boolean;
  /** The latest change applies, but is not stored. */
  readonly hasSaveFailed: boolean;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

interface SettingsDependencies {
  readonly services: Pick<Services, 'settingsStorage'>;
}

export function createSettingsStore({ services: { settingsStorage } }: SettingsDependencies) {
  let sessionChanges: Partial<Settings> = {};

  const store = createStore<SettingsState>((set) => ({
    ...settingsSchema.parse({}),
    isLoaded: false,
    hasSaveFailed: false,
    updateSettings(changes) {
      sessionChanges = { ...sessionChanges, ...changes };
      set(changes);
      void saveSettings();
    },
  }));

  async function loadSettings(): Promise<void> {
    const storedSettings = await readStoredValue(settingsStorage, STORAGE_KEY, settingsSchema);
    store.setState({ ...storedSettings, ...sessionChanges, isLoaded: true });
  }

  async function saveSettings(): Promise<void> {
    await initialLoad;
    const isSaved = await writeStoredValue(
      settingsStorage,
      STORAGE_KEY,
      settingsSchema.parse(store.getState()),
    );
    store.setState({ hasSaveFailed: !isSaved });
  }

  const initialLoad = loadSettings();
  return store;
}
