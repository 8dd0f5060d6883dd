import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressControl } from '@/testing/screenActions';
import { renderApp } from '@/testing/renderApp';

it('opens a topic from its card', async () => {
  await renderApp('/learn');

  await pressControl('button', 'Repeats and endings');

  expect(await screen.findByText('Twice Around')).toBeOnTheScreen();
});

it('plays the example', async () => {
  const { stores } = await renderApp('/learn/first-melody');

  await pressControl('button', 'Play example');

  expect(stores.playback.getState().previewedScore?.title).toBe('Ode to Joy');
});

it('opens the example as a new score', async () => {
  const { stores } = await renderApp('/learn/first-melody');

  await pressControl('button', 'Open as a new score');

  await waitFor(() => expect(screen).toHaveSegments(['score', '[scoreId]']));
  expect(stores.library.getState().summaries.map((summary) => summary.title)).toEqual(['Ode to Joy']);
});

it('ignores a second tap that lands after the score is stored', async () => {
  const { stores } = await renderApp('/learn/first-melody');
  const openButton = await screen.findByRole('button', { name: 'Open as a new score' });
  await act(async () => fireEvent.press(openButton));
  await waitFor(() => expect(screen).toHaveSegments(['score', '[scoreId]']));

  await act(async () => fireEvent.press(openButton));

  expect(stores.library.getState().summaries).toHaveLength(1);
});

it('shows the topic list for an unknown topic', async () => {
  await renderApp('/learn/no-such-topic');

  await waitFor(() => expect(screen).toHavePathname('/learn'));
});
