import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { LEARN_TOPICS } from '@/src/data/learn/topics';
import { createScoreSource } from '@/testing/files/transferFixtures';
import { createDuet } from '@/testing/files/transferScores';
import { pressControl } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';

const score = createDuet('Air');
const SCORE_PATH = `/score/${score.id}`;
let app: TestApp;

/** Both taps arrive before the screen renders again. */
async function pressTwice(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

const goBack = () => act(async () => router.back());
const listTitles = () => app.stores.library.getState().summaries.map((summary) => summary.title);

beforeEach(async () => {
  app = await createTestApp();
  await app.stores.library.getState().addScore(score);
});

describe('navigation', () => {
  it.each([
    ['New score', '/'],
    ['Import', '/'],
    ['Air', '/'],
    [LEARN_TOPICS[0].title, '/learn'],
    ['Plan: Free', '/settings'],
    ['Open-source licences', '/settings'],
    [/^Created/, `${SCORE_PATH}/history`],
  ])('opens one screen for %s', async (name, path) => {
    await renderApp(path, app);

    await pressTwice('button', name);
    await goBack();

    expect(screen).toHavePathname(path);
  });

  it('opens one Version History', async () => {
    await renderApp('/', app);
    await pressControl('button', 'Actions for Air');

    await pressTwice('menuitem', 'Version history');
    await goBack();

    expect(screen).toHavePathname('/');
  });

  it('opens one Editor for an imported score', async () => {
    app.services.sourceFiles.pickFile.mockResolvedValue(createScoreSource(createDuet('Aria')));
    await renderApp('/import', app);
    await pressControl('button', 'Choose a file');

    await pressTwice('button', 'Open score');
    await goBack();

    expect(screen).toHavePathname('/');
  });

  it.each(['export', 'history', 'instruments'])('closes only the %s sheet for Done', async (sheetName) => {
    await renderApp(SCORE_PATH, app);
    await act(async () => router.navigate(`/score/${score.id}/${sheetName as 'export'}`));

    await pressTwice('button', 'Done');

    expect(screen).toHavePathname(SCORE_PATH);
  });
});

describe('actions', () => {
  it('duplicates once', async () => {
    await renderApp('/', app);
    await pressControl('button', 'Actions for Air');

    await pressTwice('menuitem', 'Duplicate');

    await screen.findByRole('button', { name: 'Air copy' });
    expect(listTitles()).toEqual(['Air copy', 'Air']);
  });

  it('restores once', async () => {
    await app.stores.library.getState().replaceScore({ ...score, title: 'Aria' });
    await renderApp(`${SCORE_PATH}/history`, app);
    await pressControl('button', /^Created/);
    await pressControl('button', 'Restore');

    await pressTwice('button', 'Restore version');

    expect(await screen.findAllByRole('button', { name: /^Restored/ })).toHaveLength(1);
  });

  it('adds one instrument', async () => {
    await renderApp(SCORE_PATH, app);
    await act(async () => router.navigate(`/score/${score.id}/instruments`));
    await pressControl('button', 'Add instrument');

    await pressTwice('button', 'Harp');

    expect(app.stores.editor.getState().score?.parts).toHaveLength(score.parts.length + 1);
  });

  it.each([
    ['Share', 'shareFile'],
    ['Print', 'printFile'],
    ['Save', 'saveFile'],
  ] as const)('exports once for %s', async (name, method) => {
    await renderApp(`${SCORE_PATH}/export`, app);

    await pressTwice('button', name);

    await screen.findByRole('heading', { name: 'Your file is ready' });
    expect(app.services.fileDestinations[method]).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Buy ad-free plan', 'buyPlan'],
    ['Restore purchases', 'restorePurchases'],
  ] as const)('asks the store once for %s', async (name, method) => {
    const request = jest.spyOn(app.services.billing, method);
    await renderApp('/plan', app);

    await pressTwice('button', name);

    expect(request).toHaveBeenCalledTimes(1);
  });
});
