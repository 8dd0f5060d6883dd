import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildScore } from '@/src/score/buildScore';
import { GUITAR_TUNINGS } from '@/src/score/fretboard';
import type { InstrumentId } from '@/src/score/types';
import { pressControl, typeText } from '@/testing/screenActions';
import { createTestApp, renderApp, type TestApp } from '@/testing/renderApp';

let app: TestApp;

const getParts = () => app.stores.editor.getState().score?.parts ?? [];
const getPartNames = () => getParts().map((part) => part.name);

async function openSheet(instruments: InstrumentId[]): Promise<void> {
  const score = buildScore(instruments.map((instrument) => ({ instrument, staves: ['C4/1'] })));
  app = await createTestApp();
  await app.stores.library.getState().addScore(score);
  await app.stores.editor.getState().openScore(score.id);
  await renderApp(`/score/${score.id}/instruments`, app);
}

it('adds an instrument', async () => {
  await openSheet(['flute']);

  await pressControl('button', 'Add instrument');
  await pressControl('button', 'Cello');

  expect(getPartNames()).toEqual(['Flute', 'Cello']);
});

it('removes a part only after confirmation', async () => {
  await openSheet(['flute', 'oboe']);
  await pressControl('button', 'Options for Flute');

  await pressControl('menuitem', 'Remove');
  expect(getPartNames()).toEqual(['Flute', 'Oboe']);
  await pressControl('button', 'Remove');

  expect(getPartNames()).toEqual(['Oboe']);
});

it('does not offer to remove the last part', async () => {
  await openSheet(['flute']);

  await pressControl('button', 'Options for Flute');

  expect(await screen.findByRole('menuitem', { name: 'Remove' })).toBeDisabled();
});

it('reorders without dragging', async () => {
  await openSheet(['flute', 'oboe']);

  await pressControl('button', 'Options for Oboe');
  await pressControl('menuitem', 'Move up');

  expect(getPartNames()).toEqual(['Oboe', 'Flute']);
});

it('renames a part', async () => {
  await openSheet(['flute']);
  await pressControl('button', 'Options for Flute');
  await pressControl('menuitem', 'Rename');

  await typeText('Name', 'Descant');
  await pressControl('button', 'Save');

  expect(getPartNames()).toEqual(['Descant']);
});

it('mutes a part', async () => {
  await openSheet(['flute', 'oboe']);

  await pressControl('switch', 'Mute Oboe');

  expect(getParts().map((part) => part.isMuted)).toEqual([false, true]);
});

it('shows one solo at a time', async () => {
  await openSheet(['flute', 'oboe']);

  await pressControl('switch', 'Solo Flute');
  await pressControl('switch', 'Solo Oboe');

  expect(screen.getByRole('switch', { name: 'Solo Flute' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Solo Oboe' })).toBeChecked();
});

it('makes one undo step of a volume drag', async () => {
  await openSheet(['flute']);
  const slider = screen.getByLabelText('Flute volume');

  fireEvent(slider, 'valueChange', 60);
  fireEvent(slider, 'valueChange', 35);
  expect(getParts()[0].volume).toBe(0.35);
  act(() => app.stores.editor.getState().undo());

  expect(getParts()[0].volume).toBe(0.8);
});

it('sets the linked TAB, tuning and capo of a guitar', async () => {
  await openSheet(['guitar']);

  await pressControl('switch', 'Linked TAB');
  await pressControl('button', 'Tuning: Standard');
  await pressControl('menuitem', 'Drop D');
  await pressControl('button', 'Increase capo');

  expect(getParts()[0]).toMatchObject({
    staffType: 'tabLinked',
    fretboard: { tuning: GUITAR_TUNINGS.dropD.tuning, capo: 1 },
  });
});

it('leads to the Editor from a link to a score that is not open', async () => {
  await renderApp('/score/some-id/instruments');

  await pressControl('button', 'Open score');

  expect(screen).toHavePathname('/score/some-id');
});
