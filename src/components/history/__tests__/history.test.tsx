import { screen } from 'expo-router/testing-library';

import { pressControl, typeText } from '@/testing/screenActions';
import { createTestApp, renderApp } from '@/testing/renderApp';
import { buildMelody, failStatements, writeMeasure } from '@/testing/storage/createTestStorage';

const original = buildMelody();
const edited = writeMeasure(original, 1, 'G5/1');
const HISTORY_URL = `/score/${original.id}/history`;

/** Returns an app whose score has one version, and an edit after it. */
async function createEditedApp() {
  const app = await createTestApp();
  await app.stores.library.getState().addScore(original);
  const result = await app.stores.saving.getState().openScore(original.id, jest.fn());
  if (result.status !== 'found') throw new Error(`openScore returned status ${result.status}`);
  result.session.save(edited);
  await app.stores.saving.getState().flush();
  return { ...app, session: result.session };
}

async function submitName(name: string): Promise<void> {
  await typeText('Name', name);
  await pressControl('button', 'Save');
}

describe('the list', () => {
  it('explains when there is only one version', async () => {
    await renderApp(HISTORY_URL, await createEditedApp());

    expect(await screen.findByText(/only version so far.*every 10 minutes/)).toBeOnTheScreen();
  });

  it('shows the size of each version and marks the current one', async () => {
    const app = await createEditedApp();
    await app.session.close();

    await renderApp(HISTORY_URL, app);

    expect(await screen.findByRole('button', { name: /^End of editing.*current$/ })).toBeOnTheScreen();
    expect(screen.getAllByText('1 KB')).toHaveLength(2);
  });

  it('names a version', async () => {
    await renderApp(HISTORY_URL, await createEditedApp());
    await pressControl('button', /^Name version: Created/);

    await submitName('Sketch');

    expect(await screen.findByRole('button', { name: /^Sketch/ })).toBeOnTheScreen();
  });

  it('saves the edits as a named version', async () => {
    await renderApp(HISTORY_URL, await createEditedApp());
    await pressControl('button', 'Save a version now');

    await submitName('Draft');

    expect(await screen.findByRole('button', { name: /^Draft.*current$/ })).toBeOnTheScreen();
  });

  it('reports an unknown score', async () => {
    await renderApp('/score/unknown/history');

    expect(await screen.findByText('Score not found')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  async function restoreFirstVersion(): Promise<void> {
    await pressControl('button', /^Created/);
    await pressControl('button', 'Restore');
    await pressControl('button', 'Restore version');
  }

  it('counts the measures that differ from the current score', async () => {
    await renderApp(HISTORY_URL, await createEditedApp());

    await pressControl('button', /^Created/);

    expect(await screen.findByText('1 marked measure differs from the current score.')).toBeOnTheScreen();
  });

  it('does not offer to restore the current version', async () => {
    const app = await createEditedApp();
    await app.session.close();
    await renderApp(HISTORY_URL, app);

    await pressControl('button', /^End of editing/);

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('restores after confirmation and returns to the list', async () => {
    const { stores } = await renderApp(HISTORY_URL, await createEditedApp());

    await restoreFirstVersion();

    expect(await screen.findByRole('button', { name: /^Restored.*current$/ })).toBeOnTheScreen();
    expect(await stores.library.getState().readScore(original.id)).toEqual(original);
  });

  it('reports a restore that fails', async () => {
    const { services, stores } = await renderApp(HISTORY_URL, await createEditedApp());
    failStatements(services.database, /INTO versions/);

    await restoreFirstVersion();

    expect(await screen.findByText('Nothing was changed')).toBeOnTheScreen();
    expect(await stores.library.getState().readScore(original.id)).toEqual(edited);
  });

  it('reports a damaged version', async () => {
    const { services } = await renderApp(HISTORY_URL, await createEditedApp());
    await services.database.execute('UPDATE versions SET snapshot = substr(snapshot, 1, 50)');

    await pressControl('button', /^Created/);

    expect(await screen.findByText('This version could not be read')).toBeOnTheScreen();
  });
});
