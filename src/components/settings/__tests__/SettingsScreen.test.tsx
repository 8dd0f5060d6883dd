import { screen } from 'expo-router/testing-library';

import { pressControl, typeText } from '@/testing/screenActions';
import { renderApp, type TestApp } from '@/testing/renderApp';

let app: TestApp;

const readStoredSettings = () => JSON.parse(app.services.settingsStorage.items.get('settings') ?? '{}');

beforeEach(async () => {
  app = await renderApp('/settings');
});

it.each([
  ['switch', 'Night score', { isNightScore: true }],
  ['switch', 'Personalized ads', { adConsent: true }],
  ['radio', 'Letter', { pageSize: 'letter' }],
])('stores a press on the %s "%s"', async (role, name, expectedSettings) => {
  await pressControl(role, name);

  expect(readStoredSettings()).toMatchObject(expectedSettings);
});

it('stores the snapshot interval', async () => {
  await pressControl('button', 'Snapshot interval: 10 min');
  await pressControl('menuitem', 'Every 5 minutes');

  expect(readStoredSettings().snapshotIntervalMin).toBe(5);
});

it('stores the default tempo', async () => {
  await pressControl('button', 'Default tempo: 100 BPM');
  await typeText('Beats per minute', '84');
  await pressControl('button', 'Save');

  expect(readStoredSettings().defaultTempo).toBe(84);
});

it('offers to retry a failed save', async () => {
  app.services.settingsStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await pressControl('switch', 'Night score');

  await pressControl('button', 'Retry');

  expect(readStoredSettings().isNightScore).toBe(true);
});

it('shows the text of a licence', async () => {
  await pressControl('button', 'Open-source licences');
  await pressControl('button', 'Bravura');

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
