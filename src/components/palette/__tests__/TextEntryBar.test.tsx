import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectMeasure } from '@/src/editing/commands/navigation';
import type { Score } from '@/src/score/types';
import { pressButton, pressPaletteItem, renderPalette } from '@/testing/editing/renderPalette';

const MELODY = 'C5/2 D5|E5/1';

function getField(label: string) {
  const [field] = screen.getAllByLabelText(label).filter((element) => 'value' in element.props);
  return field;
}

function typeText(label: string, text: string): void {
  for (const character of text)
    fireEvent.changeText(getField(label), getField(label).props.value + character);
}

function listStaves(score: Score) {
  return score.measures.map((measure) => measure.parts[score.parts[0].id].staves[0]);
}

function listSyllables(score: Score): string[] {
  const events = listStaves(score).flatMap((staff) => staff.voices[0].events);
  return events.map((event) => (event.lyrics ?? []).map((lyric) => lyric.text).join('/'));
}

it('types lyrics straight through', async () => {
  const { getEditState } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Lyrics');
  typeText('Lyrics', 'Hel-lo you');
  expect(listSyllables(getEditState().score)).toEqual(['Hel', 'lo', 'you']);
});

it('types a hyphen from the bar', async () => {
  const { getEditState } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Lyrics');
  typeText('Lyrics', 'Hel');
  await pressButton('Hyphen');
  typeText('Lyrics', 'lo');
  expect(listSyllables(getEditState().score)).toEqual(['Hel', 'lo', '']);
});

it('starts the next verse where the last one began', async () => {
  const { getEditState } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Lyrics');
  typeText('Lyrics', 'a b');
  fireEvent.press(screen.getByRole('radio', { name: 'Verse 2' }));
  typeText('Lyrics', 'c');
  expect(listSyllables(getEditState().score)).toEqual(['a/c', 'b', '']);
});

it('shows the syllable of a note that is tapped while typing', async () => {
  const { editor } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Lyrics');
  typeText('Lyrics', 'one two three');
  act(() => void editor.runCommand(selectMeasure, 1));
  expect(getField('Lyrics')).toHaveDisplayValue('one');
});

it('undoes a typed line in one step and empties the field', async () => {
  const { editor, getEditState } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Lyrics');
  typeText('Lyrics', 'one two');
  act(editor.undo);
  expect([listSyllables(getEditState().score), getField('Lyrics').props.value]).toEqual([['', '', ''], '']);
});

it('moves a chord symbol on by a measure', async () => {
  const { getEditState } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Chord symbol');
  typeText('Chord symbols', 'C');
  await pressButton('Next measure');
  typeText('Chord symbols', 'G7');
  expect(listStaves(getEditState().score)[1].directions).toMatchObject([
    { symbol: { root: { step: 'G' }, suffix: '7' } },
  ]);
});

it('stays open with an error for text that is not a chord', async () => {
  await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Chord symbol');
  typeText('Chord symbols', 'H7');
  await pressButton('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/“H7” is not a chord/);
});

it('sets the words and the number of a tempo', async () => {
  const { getEditState } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Tempo');
  await pressButton('Type Andante');
  fireEvent.changeText(getField('Beats per minute'), '76');
  expect(getEditState().score.measures[0].directions).toMatchObject([
    { text: 'Andante', metronome: { bpm: 76 } },
  ]);
});

it('adds the next rehearsal letter without typing', async () => {
  const { getEditState } = await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Rehearsal');
  expect(getEditState().score.measures[0].directions).toContainEqual(
    expect.objectContaining({ kind: 'rehearsal', text: 'A' }),
  );
});

it('closes on Done and shows the text as present', async () => {
  await renderPalette(MELODY);
  await pressPaletteItem('Text', 'Text below');
  typeText('Text below', 'V7');
  await pressButton('Done');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Text below' })).toBeSelected();
});
