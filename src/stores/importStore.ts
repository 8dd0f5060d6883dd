import { createStore } from 'zustand';

export function createImportStore(_dependencies: object) {
  return createStore(() => ({}));
}
