import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/src/components/AppProviders';
import { buildMelody } from '@/testing/audio/scoreEdits';
import { createTestApp } from '@/testing/renderApp';

import { PlaybackBar } from '../PlaybackBar';

const score = buildMelody('C5/1 | D5/1 | E5/1');
const SELECTED_RANGE = { firstMeasureIndex: 1, lastMeasureIndex: 2 };

async function renderBar() {
  const app = await createTestApp();
  const { playback } = app.stores;
  jest.useFakeTimers();
  render(
    <AppProviders context={app}>
      <PlaybackBar
        onPlay={() => void playback.getState().play(score)}
        getLoopRange={() => SELECTED_RANGE}
        onOpenMixer={() => {}}
      />
    </AppProviders>,
  );
  return { playback, services: app.services };
}

async function press(role: 'button' | 'switch', name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

it('starts playback', async () => {
  const { playback } = await renderBar();
  await press('button', 'Play');

  expect(playback.getState().status).toBe('playing');
});

it('stops playback', async () => {
  const { playback } = await renderBar();
  await press('button', 'Play');
  await press('button', 'Stop');

  expect(playback.getState().status).toBe('stopped');
});

it('shows that sounds are loading', async () => {
  const { services } = await renderBar();
  services.samplePlayer.loadOnly.mockReturnValue(new Promise(() => {}));
  await press('button', 'Play');

  expect(screen.getByRole('button', { name: 'Loading sounds' })).toBeOnTheScreen();
});

it('shows an error when the audio session cannot resume', async () => {
  const { services } = await renderBar();
  services.samplePlayer.resume.mockRejectedValue(new Error('session is busy'));
  await press('button', 'Play');

  expect(screen.getByText(/The sound could not start/)).toBeOnTheScreen();
});

it('loops the selected measures', async () => {
  const { playback } = await renderBar();
  await press('switch', 'Loop');

  expect(playback.getState().loopRange).toEqual(SELECTED_RANGE);
});
