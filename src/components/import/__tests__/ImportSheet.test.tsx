import { router, type Href } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { strToU8 } from 'fflate';

import { redirectSystemPath } from '@/app/+native-intent';
import type { SourceFile } from '@/src/types/filesServices';
import { createSourceFile } from '@/testing/files';
import { createScoreSource } from '@/testing/files/transferFixtures';
import { createDuet, MUSICXML_WITH_LOSSES } from '@/testing/files/transferScores';
import { pressControl } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';

const CONTENT_URI = 'content://documents/document/primary%3AMusic%2FAir%20100%25.stavelet';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function chooseFile(source: SourceFile): Promise<void> {
  app.services.sourceFiles.pickFile.mockResolvedValue(source);
  await renderApp('/import', app);
  await pressControl('button', 'Choose a file');
}

it('shows the import report', async () => {
  await chooseFile(createSourceFile('Blues.musicxml', strToU8(MUSICXML_WITH_LOSSES)));

  expect(await screen.findByText(/figured bass/)).toBeOnTheScreen();
  expect(screen.getByText(/Alto Saxophone plays as/)).toBeOnTheScreen();
});

it('opens the imported score above the Library', async () => {
  const score = createDuet();
  await chooseFile(createScoreSource(score));

  await pressControl('button', 'Open score');
  expect(screen).toHavePathname(`/score/${score.id}`);

  await act(async () => router.back());
  expect(screen).toHavePathname('/');
});

it('keeps one scroll view mounted from page to page', async () => {
  await chooseFile(createScoreSource(createDuet()));
  await screen.findByRole('button', { name: 'Open score' });
  const scrollView = screen.getByTestId('sheet-content');

  await pressControl('button', 'Back');

  expect(screen.getByTestId('sheet-content') === scrollView).toBe(true);
});

it('shows why a file could not be read', async () => {
  await chooseFile(createSourceFile('notes.txt', strToU8('Shopping list')));

  expect(await screen.findByRole('heading', { name: 'This file could not be read' })).toBeOnTheScreen();
  expect(screen.getByText('It is not a MusicXML file or a Stavelet score.')).toBeOnTheScreen();
});

it('returns to the sources when an import is cancelled', async () => {
  await chooseFile({ name: 'Slow.mxl', byteCount: 1, readBytes: () => new Promise(() => {}) });

  await pressControl('button', 'Cancel');

  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

it('imports the file of an "Open with" request, with its URI unchanged', async () => {
  app.services.sourceFiles.openFile.mockReturnValue(createScoreSource(createDuet()));

  await renderApp(redirectSystemPath({ path: CONTENT_URI }), app);

  expect(await screen.findByRole('button', { name: 'Open score' })).toBeOnTheScreen();
  expect(app.services.sourceFiles.openFile.mock.calls).toEqual([[CONTENT_URI]]);
});

it('imports the same file again while the sheet is open', async () => {
  app.services.sourceFiles.openFile.mockReturnValue(createScoreSource(createDuet()));
  await renderApp(redirectSystemPath({ path: CONTENT_URI }), app);
  await screen.findByRole('button', { name: 'Open score' });

  await act(async () => router.navigate(redirectSystemPath({ path: CONTENT_URI }) as Href));

  expect(await screen.findByRole('heading', { name: 'You already have this score' })).toBeOnTheScreen();
});

it('leaves other links alone', () => {
  expect(redirectSystemPath({ path: 'stavelet://settings' })).toBe('stavelet://settings');
});

it('ignores a link whose parameter is not a file', async () => {
  await renderApp('/import?file=zz&requestId=1', app);

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  expect(app.services.sourceFiles.openFile).not.toHaveBeenCalled();
});

it('says so when Drive is not set up', async () => {
  app.services.driveSettings.driveFailure = 'notConfigured';

  await renderApp('/import', app);

  expect(await screen.findByRole('heading', { name: 'Drive is not set up' })).toBeOnTheScreen();
});

it('says so when sign-in is denied', async () => {
  app.services.driveSettings.driveFailure = 'denySignIn';
  await renderApp('/import', app);

  await pressControl('button', 'Sign in with Google');

  expect(await screen.findByRole('heading', { name: 'Sign-in was cancelled' })).toBeOnTheScreen();
});
