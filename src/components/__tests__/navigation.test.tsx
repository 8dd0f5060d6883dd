import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@/testing/renderApp';

it('starts in the Library', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

it('leads from an unknown link to the Library', async () => {
  await renderApp('/no-such-screen');

  fireEvent.press(await screen.findByRole('button', { name: 'Go to Library' }));

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
