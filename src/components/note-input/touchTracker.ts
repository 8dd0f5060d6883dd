import { createStore } from 'zustand';

import type { NoteInput } from '@/src/editing/noteInput';

export function getInputId(input: NoteInput): string {
  if (input.kind === 'key') return `key ${input.midiKey}`;
  return input.kind === 'drum' ? `drum ${input.drumKey}` : `fret ${input.string} ${input.fret}`;
}

export interface TouchTrackerCallbacks {
  onSound(input: NoteInput): void;
  onEnter(inputs: readonly NoteInput[]): void;
}

export interface TouchTrackerState {
  /** The inputs under a finger that have not been entered yet, by pointer id. */
  readonly heldInputs: ReadonlyMap<number, NoteInput>;
  /** The ids of the inputs that play the selected notes. */
  readonly selectedIds: readonly string[];
  pressInput(pointerId: number, input: NoteInput): void;
  releasePointer(pointerId: number): void;
  /** Drops the held inputs, as when the touch becomes a scroll. */
  cancelPointers(): void;
  /** Sounds and enters `input` without a touch, for a screen reader. */
  activateInput(input: NoteInput): void;
}

export type TouchTracker = ReturnType<typeof createTouchTracker>;

/**
 * Turns the touches on an input surface into notes. An input sounds when a finger lands on it, and
 * all held inputs are entered as one chord when the first of their fingers lifts. Each key subscribes
 * to its own highlight, so a press renders that key and not its surface.
 */
export function createTouchTracker({ onSound, onEnter }: TouchTrackerCallbacks) {
  return createStore<TouchTrackerState>((set, get) => ({
    heldInputs: new Map(),
    selectedIds: [],
    pressInput(pointerId, input) {
      onSound(input);
      set({ heldInputs: new Map(get().heldInputs).set(pointerId, input) });
    },
    releasePointer(pointerId) {
      const { heldInputs } = get();
      if (!heldInputs.has(pointerId)) return;
      set({ heldInputs: new Map() });
      onEnter([...heldInputs.values()]);
    },
    cancelPointers: () => set({ heldInputs: new Map() }),
    activateInput(input) {
      onSound(input);
      onEnter([input]);
    },
  }));
}

export function isInputHighlighted(state: TouchTrackerState, inputId: string): boolean {
  if (state.heldInputs.size === 0) return state.selectedIds.includes(inputId);
  return [...state.heldInputs.values()].some((input) => getInputId(input) === inputId);
}
