import { createStore } from 'zustand';

export interface Settings {
  readonly snapshotIntervalMin: number;
  readonly defaultTempo: number;
  readonly adConsent: boolean;
  readonly pageSize: 'a4' | 'letter';
  readonly isNightScore: boolean;
  readonly isEntryHintDismissed: boolean;
}

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(_dependencies: object) {
  return createStore<SettingsState>((set) => ({
    snapshotIntervalMin: 10,
    defaultTempo: 100,
    adConsent: false,
    pageSize: 'a4',
    isNightScore: false,
    isEntryHintDismissed: false,
    updateSettings: (changes) => set(changes),
  }));
}
