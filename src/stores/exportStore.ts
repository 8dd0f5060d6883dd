import { createStore } from 'zustand';

export function createExportStore(_dependencies: object) {
  return createStore(() => ({}));
}
