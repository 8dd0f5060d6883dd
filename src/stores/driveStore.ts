import { createStore } from 'zustand';

export function createDriveStore(_dependencies: object) {
  return createStore(() => ({}));
}
