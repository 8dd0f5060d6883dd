import { createContext, use } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Stores } from '@/src/stores/createStores';
import type { Services } from '@/src/types/services';

export interface AppContextValue {
  readonly services: Services;
  readonly stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext is null: the component is rendered outside AppProviders');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Returns the stores without subscribing to them, for event handlers and effects. */
export function useStores(): Stores {
  return useAppContext().stores;
}

/** Subscribes to one value of a store: `useStoreValue('editor', (state) => state.score)`. */
export function useStoreValue<Name extends keyof Stores, Value>(
  name: Name,
  selectValue: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  const store = useStores()[name] as unknown as StoreApi<ExtractState<Stores[Name]>>;
  return useStore<typeof store, Value>(store, selectValue);
}
