import { createStore } from 'zustand';

export function createStorageStores(_dependencies: object) {
  return {
    library: createStore(() => ({})),
    saving: createStore(() => ({})),
    history: createStore(() => ({})),
  };
}
