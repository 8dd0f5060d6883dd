import { screen } from 'expo-router/testing-library';

import { PlanCard } from '@/src/components/plan/PlanCard';
import { pressControl } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';

jest.mock('@/src/components/plan/PlanCard');

const RENDER_ERROR = new Error('render failure');

let app: TestApp;
let flush: jest.SpyInstance;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(PlanCard).mockImplementation(() => {
    throw RENDER_ERROR;
  });
  app = await createTestApp();
  flush = jest.spyOn(app.stores.saving.getState(), 'flush');
  await renderApp('/plan', app);
});

it('saves pending edits when a screen throws', () => {
  expect(flush).toHaveBeenCalled();
});

it('reports the error once', () => {
  expect(app.services.crashReporter.reportError.mock.calls).toEqual([[RENDER_ERROR]]);
});

it('returns to the app on Try again', async () => {
  jest.mocked(PlanCard).mockImplementation(() => <></>);

  await pressControl('button', 'Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});
