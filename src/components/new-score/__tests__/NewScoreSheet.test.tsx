import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getOpeningTempoBpm } from '@/src/score/tempo';
import { pressControl, typeText } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';

let app: TestApp;

const getSummaries = () => app.stores.library.getState().summaries;

async function submitForm() {
  await pressControl('button', 'Create');
  await waitFor(() => expect(getSummaries()).toHaveLength(1));
  return app.stores.library.getState().readScore(getSummaries()[0].id);
}

beforeEach(async () => {
  app = await createTestApp();
  app.stores.settings.getState().updateSettings({ defaultTempo: 72 });
  await renderApp('/new-score', app);
});

it('needs only a title, and takes the tempo from Settings', async () => {
  await typeText('Title', ' Étude ');

  const score = await submitForm();

  expect([score.title, getOpeningTempoBpm(score)]).toEqual(['Étude', 72]);
});

it('replaces itself with the Editor', async () => {
  await typeText('Title', 'Test');
  const score = await submitForm();
  expect(screen).toHavePathname(`/score/${score.id}`);

  await act(async () => router.back());

  expect(screen).toHavePathname('/');
});

it('creates the score with the chosen instrument, key, time signature and pickup', async () => {
  await typeText('Title', 'Test');
  await pressControl('button', 'Change Piano');
  await pressControl('button', 'Flute');
  await pressControl('button', 'Key: C major');
  await pressControl('radio', 'Minor');
  await pressControl('radio', 'E minor');
  await pressControl('button', 'Time signature: 4/4');
  await pressControl('radio', '6/8');
  await pressControl('button', 'Pickup: None');
  await pressControl('menuitem', 'Eighth note');

  const { parts, measures } = await submitForm();

  expect(parts.map((part) => part.instrument)).toEqual(['flute']);
  expect(measures[0]).toMatchObject({
    key: { fifths: 1, mode: 'minor' },
    timeSignature: { numerator: 6, denominator: 8 },
    irregularLength: { numerator: 1, denominator: 8 },
  });
});

it('shows each error and creates nothing', async () => {
  await pressControl('button', 'Remove Piano');
  await typeText('Tempo (BPM)', '301');

  await pressControl('button', 'Create');

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one instrument')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 20 to 300')).toBeOnTheScreen();
  expect(getSummaries()).toEqual([]);
});

it('creates one score for a double tap', async () => {
  await typeText('Title', 'Test');
  const createButton = screen.getByRole('button', { name: 'Create' });

  await act(async () => {
    fireEvent.press(createButton);
    fireEvent.press(createButton);
  });

  await waitFor(() => expect(screen).toHaveSegments(['score', '[scoreId]']));
  expect(getSummaries()).toHaveLength(1);
});

it('keeps the form when the score cannot be stored', async () => {
  const addScore = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  act(() => app.stores.library.setState({ addScore }));
  await typeText('Title', 'Test');

  await pressControl('button', 'Create');

  expect(await screen.findByRole('alert', { name: /Storage full/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Test');
});

it('asks before Cancel discards typed text', async () => {
  await typeText('Title', 'Test');

  await pressControl('button', 'Cancel');
  expect(screen).toHavePathname('/new-score');
  await pressControl('button', 'Discard');
  await act(async () => router.navigate('/new-score'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('keeps typed text after the system closes the sheet', async () => {
  await typeText('Title', 'Test');

  await act(async () => router.back());
  await act(async () => router.navigate('/new-score'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Test');
});

it('starts empty after a score was created', async () => {
  await typeText('Title', 'Test');
  await submitForm();

  await act(async () => router.navigate('/new-score'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('stops an instrument preview when the picker closes', async () => {
  await pressControl('button', 'Add instrument');
  await pressControl('button', 'Hear Oboe');
  expect(app.stores.playback.getState().previewedInstrument).toBe('oboe');

  await pressControl('button', 'Oboe');

  expect(app.stores.playback.getState().previewedInstrument).toBeNull();
});
