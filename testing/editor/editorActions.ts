import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { Score } from '@/src/score/types';

import { formatMusic, type VoiceIndexes } from '../formatMusic';
import { createTestApp, renderApp, type TestApp } from '../renderApp';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Stores `score` and renders its Editor in a phone's window. */
export async function renderEditor(score: Score, existingApp?: TestApp): Promise<TestApp> {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  const app = existingApp ?? (await createTestApp());
  await app.stores.library.getState().addScore(score);
  await renderApp(`/score/${score.id}`, app);
  await screen.findByRole('adjustable', { name: 'Score' });
  return app;
}

export function getOpenScore({ stores }: TestApp): Score {
  const { score, status } = stores.editor.getState();
  if (!score) throw new Error(`no score is open: status is "${status}"`);
  return score;
}

export function readMusic(app: TestApp, indexes?: VoiceIndexes): string {
  return formatMusic(getOpenScore(app), indexes);
}

/** Performs a screen reader's action on the element with that role and name. */
export async function performAction(role: string, name: string, actionName: string): Promise<void> {
  const element = screen.getByRole(role, { name });
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Activates keys, frets or pads in turn, by names such as "F sharp 5" or "Snare". */
export async function activateInputs(...names: string[]): Promise<void> {
  for (const name of names) await performAction('button', name, 'activate');
}
