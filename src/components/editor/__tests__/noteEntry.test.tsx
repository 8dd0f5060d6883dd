import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { buildScore, type PartText } from '@/src/score/buildScore';
import { activateInputs, performAction, readMusic, renderEditor } from '@/testing/editor/editorActions';
import { pressControl } from '@/testing/screenActions';

const renderPart = (part: PartText) => renderEditor(buildScore([part]));

it('enters and corrects a melody with accessibility queries alone', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const app = await renderPart({ instrument: 'flute', staves: ['|'] });

  await activateInputs('D 5', 'F 5');
  await pressControl('radio', 'Half note');
  await activateInputs('A 5');
  await performAction('adjustable', 'Score', 'decrement');
  await pressControl('button', 'Previous note');
  await pressControl('button', 'Pitch');
  await pressControl('button', 'Sharp');

  expect(announce).toHaveBeenLastCalledWith('Flute, measure 1, beat 2, F sharp 5, quarter note');
  expect(readMusic(app)).toBe('D5/4 F#5/4 A5/2');
});

it('enters a dotted note and a rest', async () => {
  const app = await renderPart({ instrument: 'flute', staves: ['|'] });

  await pressControl('button', 'Dot');
  await activateInputs('C 5');
  await pressControl('radio', 'Eighth note');
  await pressControl('button', 'Rest');

  expect(readMusic(app)).toBe('C5/4. r/8');
});

it('builds a chord with the Chord switch', async () => {
  const app = await renderPart({ instrument: 'piano', staves: ['|'] });

  await pressControl('switch', 'Chord');
  await activateInputs('C 4', 'E 4', 'G 4');

  expect(readMusic(app)).toBe('C4+E4+G4/4');
});

it('writes in voice 2 of the lower staff', async () => {
  const app = await renderPart({ instrument: 'piano', staves: ['|'] });

  await pressControl('button', 'Voice');
  await pressControl('button', 'Staff below');
  await pressControl('radio', 'Voice 2');
  await activateInputs('C 3');

  expect(readMusic(app, { staffIndex: 1, voiceNumber: 2 })).toBe('C3/4');
});

it('sounds and stores a written key at concert pitch', async () => {
  const app = await renderPart({ instrument: 'hornF', staves: ['|'] });

  await pressControl('radio', 'Written');
  await activateInputs('G 4');

  expect(app.services.samplePlayer.getNoteOns().map(({ key }) => key)).toEqual([60]);
  expect(readMusic(app)).toBe('C4/4');
});

it('highlights the fret of a note that the keyboard entered', async () => {
  await renderPart({ instrument: 'guitar', hasLinkedTab: true, staves: ['|'] });

  await pressControl('button', 'Use keyboard');
  await activateInputs('C 3');
  await pressControl('button', 'Use fretboard');

  expect(screen.getByRole('button', { name: 'String 5, fret 3' })).toBeSelected();
});

it('shows the drum pads when the cursor reaches a drum part', async () => {
  const app = await renderEditor(
    buildScore([
      { instrument: 'flute', staves: [''] },
      { instrument: 'drums', staves: [''] },
    ]),
  );

  await pressControl('button', 'Voice');
  await pressControl('button', 'Staff below');
  await activateInputs('Snare');

  expect(readMusic(app, { partIndex: 1 })).toBe('Snare/4');
});

describe('a key press', () => {
  /** Enters a second note, and returns the `elements` that rendered for it: a render gives an element new props. */
  async function findRenderedElements(listElements: () => ReturnType<typeof screen.getAllByRole>) {
    await renderPart({ instrument: 'flute', staves: [Array(24).fill('C5/4 D5 E5 F5').join('|')] });
    await activateInputs('G 5');
    const elements = listElements();
    const previousProps = elements.map((element) => element.props);
    await activateInputs('A 5');
    return {
      elements,
      rendered: elements.filter((element, index) => element.props !== previousProps[index]),
    };
  }

  it('renders only the keys whose highlight changes', async () => {
    const { rendered } = await findRenderedElements(() => [
      screen.getByLabelText('Piano keyboard'),
      ...screen.getAllByRole('button', { name: /^[A-G]( sharp)? \d$/ }),
    ]);

    expect(
      rendered.map((element) => element.props['aria-label'] ?? element.props.accessibilityLabel),
    ).toEqual(['G 5', 'A 5']);
  });

  it('renders only the system that it changes', async () => {
    const { elements, rendered } = await findRenderedElements(() => screen.getAllByTestId(/^system-\d+$/));

    expect(elements.length).toBeGreaterThan(3);
    expect(rendered.map((element) => element.props.testID)).toEqual(['system-0']);
  });
});
