import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/src/components/AppProviders';
import { createStores, type Stores } from '@/src/stores/createStores';

import { createTestServices, type TestServices } from './createTestServices';

export interface TestApp {
  readonly services: TestServices;
  readonly stores: Stores;
}

export async function createTestApp(services?: TestServices): Promise<TestApp> {
  jest.useRealTimers();
  const appServices = services ?? (await createTestServices());
  return { services: appServices, stores: createStores(appServices) };
}

/** Renders the real routes at `initialUrl`. Jest's fake timers are on afterwards. */
export async function renderApp(initialUrl = '/', app?: TestApp): Promise<TestApp> {
  const context = app ?? (await createTestApp());
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders context={context}>{children}</AppProviders>,
  });
  // Lets the effects that read the database settle.
  await act(async () => {});
  return context;
}
