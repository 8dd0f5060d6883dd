import { fireEvent, screen } from 'expo-router/testing-library';
import { PixelRatio } from 'react-native';
import Svg from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';

import { PAPER_SIZES } from '@/src/engraving/pages/paper';
import { buildScore } from '@/src/score/buildScore';
import { createDuet } from '@/testing/files/transferScores';
import { pressControl } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';

const POINTS_PER_INCH = 72;

const score = createDuet();
let app: TestApp;

async function openSheet(): Promise<void> {
  await renderApp(`/score/${score.id}/export`, app);
  await screen.findByText('1 page');
}

async function getSharedName(): Promise<string | undefined> {
  await screen.findByRole('heading', { name: 'Your file is ready' });
  return app.services.fileDestinations.shareFile.mock.lastCall?.[0].name;
}

beforeEach(async () => {
  app = await createTestApp();
  await app.stores.library.getState().addScore(score);
});

it('counts the pages of all parts', async () => {
  await openSheet();

  await pressControl('radio', 'All');

  expect(await screen.findByText('2 parts · 2 pages')).toBeOnTheScreen();
});

it('shares the chosen part', async () => {
  await openSheet();
  await pressControl('radio', 'Part');
  await pressControl('button', 'Part: Flute');
  await pressControl('menuitem', 'Cello');

  await pressControl('button', 'Share');

  expect(await getSharedName()).toBe('Air - Cello.pdf');
});

it('starts from the part that the Editor shows', async () => {
  await app.stores.editor.getState().openScore(score.id);
  app.stores.editor.getState().setView({ partId: score.parts[1].id });

  await openSheet();

  expect(screen.getByRole('button', { name: 'Part: Cello' })).toBeOnTheScreen();
});

it('exports the whole score in a format that has no parts', async () => {
  await openSheet();
  await pressControl('radio', 'Part');
  await pressControl('radio', 'WAV');

  await pressControl('button', 'Share');

  expect(await getSharedName()).toBe('Air.wav');
});

it('prints on the chosen page size', async () => {
  const createPdf = jest.spyOn(app.services.temporaryFiles, 'createPdf');
  await openSheet();
  await pressControl('radio', 'Letter');

  await pressControl('button', 'Print');

  await screen.findByRole('heading', { name: 'Your file is ready' });
  expect(createPdf.mock.lastCall?.[1]).toMatchObject({ widthPoints: 612, heightPoints: 792 });
  expect(app.services.fileDestinations.printFile).toHaveBeenCalled();
});

it('captures a PNG at 200 dpi or more', async () => {
  jest.mocked(captureRef).mockResolvedValue('AQID');
  await openSheet();
  await pressControl('radio', 'PNG');
  await pressControl('button', 'Share');

  const view = await screen.findByTestId('page-capture', { includeHiddenElements: true });
  const widthPixels = view.findByType(Svg).props.width * PixelRatio.get();
  fireEvent(view, 'layout');

  expect(widthPixels / (PAPER_SIZES.a4.width / POINTS_PER_INCH)).toBeGreaterThanOrEqual(200);
  expect(await getSharedName()).toBe('Air.png');
});

it('keeps the choices after a cancelled export', async () => {
  await openSheet();
  await pressControl('radio', 'PNG');
  await pressControl('button', 'Share');

  await pressControl('button', 'Cancel');

  expect(screen.getByRole('radio', { name: 'PNG' })).toBeChecked();
});

it('keeps one scroll view mounted from page to page', async () => {
  await openSheet();
  const scrollView = screen.getByTestId('sheet-content');

  await pressControl('button', 'Preview pages');
  await pressControl('button', 'Back');
  await pressControl('button', 'Share');
  await getSharedName();

  expect(screen.getByTestId('sheet-content') === scrollView).toBe(true);
});

it('names the parts that an audio export keeps', async () => {
  const [flute, cello] = score.parts;
  await app.stores.library.getState().replaceScore({ ...score, parts: [{ ...flute, isMuted: true }, cello] });
  await openSheet();

  await pressControl('radio', 'MP3');

  expect(screen.getByText('Mute and solo leave only: Cello')).toBeOnTheScreen();
});

it('names the parts that an audio export leaves out, when they are fewer', async () => {
  const trio = buildScore([
    { instrument: 'flute', staves: ['C5/1'] },
    { instrument: 'oboe', staves: ['C5/1'] },
    { instrument: 'cello', staves: ['C3/1'] },
  ]);
  const parts = trio.parts.map((part) => ({ ...part, isMuted: part.instrument === 'oboe' }));
  await app.stores.library.getState().replaceScore({ ...trio, id: score.id, parts });
  await openSheet();

  await pressControl('radio', 'MP3');

  expect(screen.getByText('Mute and solo leave out: Oboe')).toBeOnTheScreen();
});

it('plays and stops finished audio', async () => {
  await openSheet();
  await pressControl('radio', 'MP3');

  await pressControl('button', 'Listen');
  await pressControl('button', 'Stop audio');

  expect(app.services.audioFilePlayer.playFile).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Play audio' })).toBeOnTheScreen();
});

it('offers a retry after a failure', async () => {
  app.services.audioExporter.renderAudio.mockRejectedValueOnce(new Error('ENOSPC'));
  await openSheet();
  await pressControl('radio', 'M4A');
  await pressControl('button', 'Share');

  await pressControl('button', 'Try again');

  expect(await getSharedName()).toBe('Air.m4a');
});

it('says so when the score does not exist', async () => {
  await renderApp('/score/missing/export', app);

  expect(await screen.findByRole('heading', { name: 'This score could not be opened' })).toBeOnTheScreen();
});
