import { createStore } from 'zustand';

export function createEditorStore(_dependencies: object) {
  return createStore(() => ({}));
}
