import { createStore } from 'zustand';

export function createPlaybackStore(_dependencies: object) {
  return createStore(() => ({}));
}
