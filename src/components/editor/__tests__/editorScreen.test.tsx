import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { deleteMeasures } from '@/src/editing/commands/measures';
import { removePart } from '@/src/editing/commands/parts';
import * as geometry from '@/src/engraving/geometry';
import { buildScore } from '@/src/score/buildScore';
import { getOpeningTempoBpm } from '@/src/score/tempo';
import { STORAGE_FULL_MESSAGE } from '@/src/storage/errors';
import { DOUBLE_TAP_INTERVAL_MS } from '@/src/theme';
import { activateInputs, getOpenScore, readMusic, renderEditor } from '@/testing/editor/editorActions';
import { pressControl, typeText } from '@/testing/screenActions';
import { renderApp } from '@/testing/renderApp';

const HINT = /Choose a note length/;

const buildFluteScore = (music = '|') => buildScore([{ instrument: 'flute', staves: [music] }]);
const buildDuet = () =>
  buildScore([
    { instrument: 'clarinetBb', staves: ['C5/1 | D5/1'] },
    { instrument: 'cello', staves: ['C3/1 | G2/1'] },
  ]);
const getScoreView = () => screen.getByRole('adjustable', { name: 'Score' });

async function chooseFromMenu(name: string): Promise<void> {
  await pressControl('button', 'Score menu');
  await pressControl('menuitem', name);
}

afterEach(() => jest.restoreAllMocks());

it('navigates from a missing score to the Library', async () => {
  await renderApp('/score/missing');
  expect(await screen.findByRole('heading', { name: 'Score not found' })).toBeOnTheScreen();

  await pressControl('button', 'Go to Library');

  expect(screen).toHavePathname('/');
});

it('closes the score on leaving', async () => {
  const { stores } = await renderEditor(buildFluteScore());

  await pressControl('button', 'Close score');

  expect(stores.editor.getState().status).toBe('closed');
});

it('says that edits are not saved while storage is full', async () => {
  const { stores } = await renderEditor(buildFluteScore());

  act(() => stores.saving.setState({ status: 'storageFull' }));

  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it('shows the message of a refused edit', async () => {
  await renderEditor(buildFluteScore());

  await pressControl('button', 'Tie');

  expect(screen.getByText('Select a note first')).toBeOnTheScreen();
});

it('blocks touches after a menu closes, until a double tap is over', async () => {
  await renderEditor(buildFluteScore());
  await chooseFromMenu('Select all');
  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();

  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));

  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});

describe('the entry hint', () => {
  it('stores its dismissal in the settings', async () => {
    const { stores } = await renderEditor(buildFluteScore());

    await pressControl('button', 'Dismiss hint');

    expect(screen.queryByText(HINT)).toBeNull();
    expect(stores.settings.getState().isEntryHintDismissed).toBe(true);
  });

  it('does not return when the first note is undone', async () => {
    await renderEditor(buildFluteScore());
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await activateInputs('C 5');
    await pressControl('button', 'Undo');

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('is absent from a score with music', async () => {
    await renderEditor(buildFluteScore('C5/1'));

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('the menus', () => {
  it('show a transposing part at concert pitch', async () => {
    await renderEditor(buildDuet());
    expect(getScoreView()).toHaveAccessibilityValue({ text: /D 5/ });

    await pressControl('button', 'Change view');
    await pressControl('switch', 'Concert pitch');

    expect(screen.getByRole('adjustable', { name: 'Score', hidden: true })).toHaveAccessibilityValue({
      text: /C 5/,
    });
  });

  it('change the title and tempo', async () => {
    const app = await renderEditor(buildFluteScore());
    await chooseFromMenu('Title, composer and tempo');

    await typeText('Title', 'Air');
    await typeText('Tempo (BPM)', '66');
    await pressControl('button', 'Save');

    expect([getOpenScore(app).title, getOpeningTempoBpm(getOpenScore(app))]).toEqual(['Air', 66]);
  });

  it('refuse a measure past the end', async () => {
    await renderEditor(buildFluteScore());
    await chooseFromMenu('Go to measure');

    await typeText('Measure number', '9');
    await pressControl('button', 'Go');

    expect(screen.getByText('Enter a whole number from 1 to 2')).toBeOnTheScreen();
  });

  it('transpose the score with its key', async () => {
    const app = await renderEditor(buildFluteScore('C5/2 E5'));
    await chooseFromMenu('Transpose score');
    expect(screen.getByText('C major becomes D major.')).toBeOnTheScreen();

    await pressControl('button', 'Transpose');

    expect(readMusic(app)).toBe('D5/2 F#5/2');
  });

  it('select measures to loop without a drag', async () => {
    const { stores } = await renderEditor(buildFluteScore('C5/1 | D5/1 | E5/1 | F5/1'));
    await chooseFromMenu('Select measures');
    await typeText('First measure', '2');
    await typeText('Last measure', '3');
    await pressControl('button', 'Select');

    await pressControl('switch', 'Loop');

    expect(stores.playback.getState().loopRange).toEqual({ firstMeasureIndex: 1, lastMeasureIndex: 2 });
  });

  it('select measures whose numbers are typed in descending order', async () => {
    const app = await renderEditor(buildFluteScore('C5/1 | D5/1 | E5/1 | F5/1'));
    await chooseFromMenu('Select measures');
    await typeText('First measure', '4');
    await typeText('Last measure', '2');

    await pressControl('button', 'Select');

    expect(app.stores.editor.getState().selection).toMatchObject({
      address: { measureIndex: 1 },
      end: { measureIndex: 3 },
    });
  });

  it('turn on the count-in', async () => {
    const { stores } = await renderEditor(buildFluteScore());
    await chooseFromMenu('Practice');

    await pressControl('switch', /Count-in/);

    expect(stores.playback.getState().isCountInOn).toBe(true);
  });

  it('hide the controls for reading', async () => {
    await renderEditor(buildFluteScore());

    await chooseFromMenu('Hide controls for reading');

    expect(screen.queryByRole('button', { name: 'C 5' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});

it('moves the cursor to a remaining part when its part is removed', async () => {
  const score = buildDuet();
  const { stores } = await renderEditor(score);
  act(() => stores.editor.getState().setView({ partId: score.parts[0].id }));

  act(() => void stores.editor.getState().runCommand(removePart, score.parts[0].id));

  expect(getScoreView()).toHaveAccessibilityValue({ text: /^Cello, measure 1/ });
});

it('enters a note after the measure under the cursor, loop and playhead is deleted', async () => {
  const app = await renderEditor(buildFluteScore('C5/1 | D5/1'));
  await pressControl('button', 'Next note');
  act(() =>
    app.stores.playback
      .getState()
      .setPracticeSettings({ loopRange: { firstMeasureIndex: 1, lastMeasureIndex: 1 } }),
  );
  await pressControl('button', 'Play');
  act(() => jest.advanceTimersByTime(500));

  act(() => void app.stores.editor.getState().runCommand(deleteMeasures));
  act(() => jest.advanceTimersByTime(500));
  await activateInputs('E 5');

  expect(readMusic(app)).toBe('E5/1');
});

it('keeps the controls and recovers when drawing fails', async () => {
  await renderEditor(buildFluteScore());
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const drawEvent = jest.spyOn(geometry, 'drawEvent').mockImplementation(() => {
    throw new Error('planted failure');
  });
  await activateInputs('C 5');
  expect(screen.getByRole('heading', { name: 'The score could not be drawn' })).toBeOnTheScreen();

  drawEvent.mockRestore();
  await pressControl('button', 'Undo');

  expect(getScoreView()).toBeOnTheScreen();
});

it("closes the Palette, not the score, on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderEditor(buildFluteScore());
  await pressControl('button', 'Palette');
  const handleBack = addListener.mock.calls.at(-1)?.[1] as () => boolean;

  act(() => void handleBack());

  expect(screen.getByRole('button', { name: 'Palette' })).not.toBeSelected();
});
