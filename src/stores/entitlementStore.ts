import { createStore } from 'zustand';

export function createEntitlementStore(_dependencies: object) {
  return createStore(() => ({}));
}
