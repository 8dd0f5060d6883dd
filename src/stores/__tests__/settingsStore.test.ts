import { createTestPlanServices } from '@/testing/plan';

import { createSettingsStore } from '../settingsStore';

let services: ReturnType<typeof createTestPlanServices>;

async function launchStore() {
  const store = createSettingsStore({ services });
  await jest.runAllTimersAsync();
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestPlanServices();
});

it('starts with a 10-minute snapshot interval and no ad consent', async () => {
  const store = await launchStore();

  expect(store.getState()).toMatchObject({ snapshotIntervalMin: 10, adConsent: false });
});

it('keeps a change across a restart', async () => {
  (await launchStore()).getState().updateSettings({ defaultTempo: 72, pageSize: 'letter' });
  await jest.runAllTimersAsync();

  expect((await launchStore()).getState()).toMatchObject({ defaultTempo: 72, pageSize: 'letter' });
});

it('replaces only the invalid stored fields with defaults', async () => {
  const storedSettings = { defaultTempo: 9000, snapshotIntervalMin: 0, adConsent: 'yes', isNightScore: true };
  services.settingsStorage.items.set('settings', JSON.stringify(storedSettings));

  expect((await launchStore()).getState()).toMatchObject({
    defaultTempo: 100,
    snapshotIntervalMin: 10,
    adConsent: false,
    isNightScore: true,
  });
});

it.each(['{"defaultTempo":', '[]', 'null'])('uses the defaults when the stored text is %s', async (text) => {
  services.settingsStorage.items.set('settings', text);

  expect((await launchStore()).getState()).toMatchObject({ isLoaded: true, defaultTempo: 100 });
});

it('merges a change made during loading with the stored settings', async () => {
  services.settingsStorage.items.set('settings', JSON.stringify({ defaultTempo: 72, isNightScore: false }));

  createSettingsStore({ services }).getState().updateSettings({ isNightScore: true });
  await jest.runAllTimersAsync();

  expect((await launchStore()).getState()).toMatchObject({ defaultTempo: 72, isNightScore: true });
});
