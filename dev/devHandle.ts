import { useEffect } from 'react';

import { useServices, useStores, type AppContextValue } from '@/src/hooks/useAppContext';

import { devSettings } from './devSettings';

export interface DevHandle extends AppContextValue {
  readonly devSettings: typeof devSettings;
}

declare global {
  var stavelet: DevHandle;
}

/** Exposes the running app as `globalThis.stavelet`, for the debugger console and browser tests. */
export function useDevHandle(): void {
  const services = useServices();
  const stores = useStores();
  useEffect(() => {
    Object.assign(globalThis, { stavelet: { services, stores, devSettings } satisfies DevHandle });
  }, [services, stores]);
}
