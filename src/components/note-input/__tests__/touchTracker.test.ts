import type { NoteInput } from '@/src/editing/noteInput';

import { createTouchTracker, getInputId, isInputHighlighted } from '../touchTracker';

const C4: NoteInput = { kind: 'key', midiKey: 60 };
const E4: NoteInput = { kind: 'key', midiKey: 64 };

function setUpTracker() {
  const callbacks = { onSound: jest.fn(), onEnter: jest.fn() };
  const tracker = createTouchTracker(callbacks);
  return { tracker, ...tracker.getState(), ...callbacks };
}

it('sounds an input when a finger lands, before it is entered', () => {
  const { pressInput, onSound, onEnter } = setUpTracker();

  pressInput(0, C4);

  expect(onSound.mock.calls).toEqual([[C4]]);
  expect(onEnter).not.toHaveBeenCalled();
});

it('enters fingers that are down together as one chord', () => {
  const { pressInput, releasePointer, onEnter } = setUpTracker();

  pressInput(0, C4);
  pressInput(1, E4);
  releasePointer(1);
  releasePointer(0);

  expect(onEnter.mock.calls).toEqual([[[C4, E4]]]);
});

it('enters consecutive taps as separate notes', () => {
  const { pressInput, releasePointer, onEnter } = setUpTracker();

  pressInput(0, C4);
  releasePointer(0);
  pressInput(0, E4);
  releasePointer(0);

  expect(onEnter.mock.calls).toEqual([[[C4]], [[E4]]]);
});

it('enters nothing when the touch becomes a scroll', () => {
  const { pressInput, cancelPointers, releasePointer, onEnter } = setUpTracker();

  pressInput(0, C4);
  cancelPointers();
  releasePointer(0);

  expect(onEnter).not.toHaveBeenCalled();
});

it('highlights the held input instead of the selected one', () => {
  const { tracker, pressInput } = setUpTracker();
  tracker.setState({ selectedIds: [getInputId(C4)] });

  pressInput(0, E4);

  expect([C4, E4].map((input) => isInputHighlighted(tracker.getState(), getInputId(input)))).toEqual([
    false,
    true,
  ]);
});
