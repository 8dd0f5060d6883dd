import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/src/components/AppProviders';
import { PalettePanel } from '@/src/components/palette/PalettePanel';
import { TextEntryBar } from '@/src/components/palette/TextEntryBar';
import { buildScore } from '@/src/score/buildScore';
import type { InstrumentId } from '@/src/score/types';

import { openTestEditor } from './openTestEditor';

const PHONE_BOX = { x: 0, y: 0, width: 390, height: 190 };

/** On Android a newly mounted icon loads its font and then renders again. */
function waitForIcons(): Promise<void> {
  return act(async () => {});
}

export async function resizePalette(size: { width: number; height: number }): Promise<void> {
  fireEvent(screen.getByTestId('palette'), 'layout', { nativeEvent: { layout: { ...PHONE_BOX, ...size } } });
  await waitForIcons();
}

/** Renders the Palette and the text entry bar over an open score of one part. */
export async function renderPalette(music: string, instrument: InstrumentId = 'flute') {
  const context = await openTestEditor(buildScore([{ instrument, staves: [music] }]));
  render(
    <AppProviders context={context}>
      <PalettePanel />
      <TextEntryBar />
    </AppProviders>,
  );
  await resizePalette(PHONE_BOX);
  return context;
}

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForIcons();
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await waitForIcons();
}

export async function pressPaletteItem(categoryName: string, itemName: string): Promise<void> {
  await pressTab(categoryName);
  await pressButton(itemName);
}
