import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { createScoreSource } from '@/testing/files/transferFixtures';
import { createDuet } from '@/testing/files/transferScores';
import { pressControl } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';

const score = createDuet('Air');
let app: TestApp;
let isPaused: boolean;
let resumeJob: () => void;

/** Holds a job in the middle of its work until the test has cancelled it. */
function pauseJob(): Promise<void> {
  isPaused = true;
  return new Promise((resolve) => (resumeJob = resolve));
}

async function startExport(formatLabel: string, destinationLabel = 'Share'): Promise<void> {
  await renderApp(`/score/${score.id}/export`, app);
  await pressControl('radio', formatLabel);
  await pressControl('button', destinationLabel);
}

function expectNoExport(): void {
  expect(app.services.fileDestinations.shareFile).not.toHaveBeenCalled();
  expect(app.services.temporaryFiles.listUris()).toEqual([]);
  expect(app.stores.exporting.getState().job).toBeNull();
}

beforeEach(async () => {
  isPaused = false;
  app = await createTestApp();
  await app.stores.library.getState().addScore(score);
});

describe.each([
  ['Cancel', () => pressControl('button', 'Cancel')],
  ['Close', () => pressControl('button', 'Close')],
  ['a swipe that dismisses the sheet', () => act(async () => router.back())],
])('%s', (_name, cancelJob) => {
  async function cancelPausedJob(): Promise<void> {
    await waitFor(() => expect(isPaused).toBe(true));
    await cancelJob();
    await act(async () => resumeJob());
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  it('cancels an import', async () => {
    const source = createScoreSource(createDuet('Aria'));
    const readBytes = () => pauseJob().then(source.readBytes);
    app.services.sourceFiles.pickFile.mockResolvedValue({ ...source, readBytes });
    await renderApp('/import', app);
    await pressControl('button', 'Choose a file');

    await cancelPausedJob();

    expect(app.stores.library.getState().summaries.map(({ title }) => title)).toEqual(['Air']);
  });

  it('cancels a PDF export', async () => {
    const { temporaryFiles } = app.services;
    const { createPdf } = temporaryFiles;
    temporaryFiles.createPdf = (name, source) => pauseJob().then(() => createPdf(name, source));
    await startExport('PDF');

    await cancelPausedJob();

    expectNoExport();
  });

  it('cancels a PNG export while a page waits to be captured', async () => {
    await renderApp(`/score/${score.id}/export`, app);
    await pressControl('radio', 'All');
    await pressControl('radio', 'PNG');
    await pressControl('button', 'Share');
    await screen.findByTestId('page-capture', { includeHiddenElements: true });

    await cancelJob();

    expectNoExport();
  });

  it('cancels an audio export', async () => {
    app.services.audioExporter.renderAudio.mockImplementation(pauseJob);
    await startExport('MP3');

    await cancelPausedJob();

    expectNoExport();
  });

  it('cancels a Drive upload before it asks to sign in', async () => {
    const signIn = jest.spyOn(app.services.googleAuthorization, 'signIn');
    app.services.connectivity.isOnline.mockImplementation(() => pauseJob().then(() => true));
    await startExport('Score file', 'Drive');

    await cancelPausedJob();

    expect(signIn).not.toHaveBeenCalled();
    expect(app.stores.drive.getState().transfer).toBeNull();
  });
});
