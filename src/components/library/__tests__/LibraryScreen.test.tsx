import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import type { Score } from '@/src/score/types';
import { pressControl, typeText } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';
import { buildMelody, failStatements, writeMeasure } from '@/testing/storage/createTestStorage';

const DISK_FULL_ERROR = 'database or disk is full';
const STORAGE_FULL_TEXT = 'Storage full — free space to keep saving';

async function renderLibrary(...scores: Score[]): Promise<TestApp> {
  const app = await createTestApp();
  for (const score of scores) await app.stores.library.getState().addScore(score);
  return renderApp('/', app);
}

async function chooseAction(title: string, action: string): Promise<void> {
  await pressControl('button', `Actions for ${title}`);
  await pressControl('menuitem', action);
}

async function submitTitle(title: string): Promise<void> {
  await typeText('Title', title);
  await pressControl('button', 'Rename');
}

it('leads from the empty state to New Score', async () => {
  await renderLibrary();
  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();

  await pressControl('button', 'Create');

  expect(screen).toHavePathname('/new-score');
});

it('shows the instruments, signatures and edit time of a score', async () => {
  await renderLibrary(buildMelody('Air'));

  expect(await screen.findByText('Flute')).toBeOnTheScreen();
  expect(screen.getByText('C major · 4/4 · Just now')).toBeOnTheScreen();
});

it('opens the score of a card', async () => {
  const score = buildMelody('Air');
  await renderLibrary(score);

  await pressControl('button', 'Air');

  await waitFor(() => expect(screen).toHavePathname(`/score/${score.id}`));
});

it('shows only the scores that match the search', async () => {
  await renderLibrary(buildMelody('Air'), buildMelody('Étude'));

  fireEvent.changeText(await screen.findByLabelText('Search scores'), 'etu');

  expect(screen.getByText('Étude')).toBeOnTheScreen();
  expect(screen.queryByText('Air')).not.toBeOnTheScreen();
});

it('offers all scores when none matches', async () => {
  await renderLibrary(buildMelody('Air'));
  fireEvent.changeText(await screen.findByLabelText('Search scores'), 'tuba');

  await pressControl('button', 'Show all scores');

  expect(screen.getByText('Air')).toBeOnTheScreen();
});

it('renders only the first cards of a long list', async () => {
  await renderLibrary(...Array.from({ length: 100 }, () => buildMelody('Air', 1)));

  expect((await screen.findAllByText('Air')).length).toBeLessThan(30);
});

it('renames a score', async () => {
  await renderLibrary(buildMelody('Air'));
  await chooseAction('Air', 'Rename');

  await submitTitle('  Aria ');

  expect(await screen.findByRole('button', { name: 'Aria' })).toBeOnTheScreen();
});

it('refuses an empty title', async () => {
  await renderLibrary(buildMelody('Air'));
  await chooseAction('Air', 'Rename');

  await submitTitle(' ');

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
});

it('keeps the typed title for another try when renaming fails', async () => {
  const { services } = await renderLibrary(buildMelody('Air'));
  const endFailures = failStatements(services.database, /INSERT/, DISK_FULL_ERROR);
  await chooseAction('Air', 'Rename');
  await submitTitle('Aria');
  expect(await screen.findByText(STORAGE_FULL_TEXT)).toBeOnTheScreen();

  endFailures();
  await pressControl('button', 'Close');
  await pressControl('button', 'Rename');

  expect(await screen.findByRole('button', { name: 'Aria' })).toBeOnTheScreen();
});

it('duplicates a score', async () => {
  await renderLibrary(buildMelody('Air'));

  await chooseAction('Air', 'Duplicate');

  expect(await screen.findByRole('button', { name: 'Air copy' })).toBeOnTheScreen();
});

it('deletes a score after confirmation', async () => {
  await renderLibrary(buildMelody('Air'));
  await chooseAction('Air', 'Delete');

  fireEvent.press(await screen.findByRole('button', { name: 'Delete', disabled: false }));

  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
});

it("does not take the second tap on the menu's Delete as the confirmation", async () => {
  await renderLibrary(buildMelody('Air'));

  await chooseAction('Air', 'Delete');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('keeps a score whose deletion is cancelled', async () => {
  const score = buildMelody('Air');
  const { stores } = await renderLibrary(score);
  await chooseAction('Air', 'Delete');

  await pressControl('button', 'Cancel');

  expect(await stores.library.getState().hasScore(score.id)).toBe(true);
});

it('loads the scores on a second try', async () => {
  const app = await createTestApp();
  const endFailures = failStatements(app.services.database, /SELECT/);
  await renderApp('/', app);

  endFailures();
  await pressControl('button', 'Try again');

  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
});

it('recovers a damaged score from its card', async () => {
  const score = buildMelody('Air');
  const { services, stores } = await renderLibrary(score);
  await services.database.execute('DELETE FROM measures');
  await act(() => stores.saving.getState().openScore(score.id, jest.fn()));

  await pressControl('button', 'Air');
  await pressControl('button', 'Recover this version');

  expect(await screen.findByText('Flute')).toBeOnTheScreen();
  expect(await stores.library.getState().readScore(score.id)).toEqual(score);
});

it("shows SQLite's disk-full error until the edits of a closed score are stored", async () => {
  const score = buildMelody('Air');
  const { services, stores } = await renderLibrary(score);
  await services.database.execute('PRAGMA max_page_count = 1');

  await act(async () => {
    const result = await stores.saving.getState().openScore(score.id, jest.fn());
    if (result.status !== 'found') throw new Error(`openScore returned status ${result.status}`);
    result.session.save(writeMeasure(result.score, 0, `C5/64${' D5'.repeat(63)}`));
    await result.session.close();
  });
  expect(screen.getByText(STORAGE_FULL_TEXT)).toBeOnTheScreen();

  await services.database.execute('PRAGMA max_page_count = 1000000');
  await pressControl('button', 'Try saving now');
  await waitFor(() => expect(screen.queryByText(STORAGE_FULL_TEXT)).not.toBeOnTheScreen());
});
