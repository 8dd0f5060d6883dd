import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectMeasure } from '@/src/editing/commands/navigation';
import { findInvariantViolations } from '@/src/score/invariants';
import {
  pressButton,
  pressPaletteItem,
  pressTab,
  renderPalette,
  resizePalette,
} from '@/testing/editing/renderPalette';

import { PALETTE_CATEGORIES } from '../paletteCategories';

const MELODY = 'C5/4 C5 D5 E5|C5/8 C5 r/4 r/2|';
/** Text marks open the keyboard, and have their own tests. */
const TOGGLED_CATEGORIES = PALETTE_CATEGORIES.filter(({ id }) => id !== 'text' && id !== 'remove');

it('gives every item a unique name', () => {
  const labels = PALETTE_CATEGORIES.flatMap(({ items }) => items.map((item) => item.label));
  expect(new Set(labels).size).toBe(labels.length);
});

it.each(TOGGLED_CATEGORIES)(
  'selects each mark of $name on one tap and clears it on the next',
  async ({ name, items }) => {
    const { editor, getEditState } = await renderPalette(MELODY);
    await pressTab(name);
    for (const { label } of items.filter((item) => item.isActive)) {
      act(() => void editor.runCommand(selectMeasure, 2));
      const getTile = () => screen.getByLabelText(label);
      const { disabled, selected } = getTile().props.accessibilityState;
      if (disabled || selected) continue;
      fireEvent.press(getTile());
      expect([label, getTile().props.accessibilityState.selected]).toEqual([label, true]);
      fireEvent.press(getTile());
      expect([label, getTile().props.accessibilityState.selected]).toEqual([label, false]);
      expect(findInvariantViolations(getEditState().score)).toEqual([]);
    }
  },
);

it('makes a mark one undo step', async () => {
  const { editor, getEditState } = await renderPalette(MELODY);
  const { score } = getEditState();
  await pressPaletteItem('Time', '3/4 time');
  act(editor.undo);
  expect(getEditState().score).toBe(score);
});

it('says why a mark cannot be added', async () => {
  const { getState } = await renderPalette('');
  await pressPaletteItem('Marks', 'Staccato');
  expect(getState().message?.text).toBe('Select a note first');
});

it('applies a custom tuplet', async () => {
  const { getMusic } = await renderPalette('');
  await pressPaletteItem('Tuplets', 'Increase tuplet notes');
  await pressButton('Apply 5:3 tuplet');
  expect(getMusic()).toBe('r/4t r/4t r/4t r/4t r/4t r/4');
});

it('applies a custom time signature', async () => {
  const { getEditState } = await renderPalette('');
  await pressPaletteItem('Time', 'Increase beat unit');
  await pressButton('Apply 5/16 time');
  expect(getEditState().score.measures[0].timeSignature).toEqual({ numerator: 5, denominator: 16 });
});

it('raises the count of a repeat', async () => {
  const { getEditState } = await renderPalette('');
  await pressPaletteItem('Repeats', 'End repeat');
  await pressButton('Increase times to play');
  expect(getEditState().score.measures[0].repeatCount).toBe(3);
});

it('adds a pass to an ending', async () => {
  const { getEditState } = await renderPalette('');
  await pressPaletteItem('Repeats', 'Ending 3');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Ending plays on pass 1' }));
  expect(getEditState().score.measures[0].voltaPasses).toEqual([1, 3]);
});

it('shortens one measure', async () => {
  const { getEditState } = await renderPalette('');
  await pressPaletteItem('Measures', 'Decrease measure length');
  expect(getEditState().score.measures[0].irregularLength).toEqual({ numerator: 7, denominator: 8 });
});

it('removes a mark from the list of those at the selection', async () => {
  const { getEditState } = await renderPalette(MELODY);
  const { score } = getEditState();
  await pressPaletteItem('Dynamics', 'Forte');
  await pressPaletteItem('Remove', 'Remove Dynamic f');
  expect(getEditState().score).toEqual(score);
});

it('offers drums only their own clef', async () => {
  await renderPalette('', 'drums');
  await pressTab('Clef');
  expect(screen.getByRole('button', { name: 'Bass clef' })).toBeDisabled();
});

it('lists every category without tabs in a tall box', async () => {
  await renderPalette('');
  await resizePalette({ width: 360, height: 900 });
  expect(screen.queryByRole('tab')).toBeNull();
  expect(screen.getAllByRole('heading')).toHaveLength(PALETTE_CATEGORIES.length);
});
