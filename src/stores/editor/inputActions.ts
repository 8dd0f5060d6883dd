import type { EditState } from '@/src/editing/command';
import { changeDuration } from '@/src/editing/commands/duration';
import { addChordNotes, enterNotes, enterRest, toggleChordNote } from '@/src/editing/commands/entry';
import { selectVoice } from '@/src/editing/commands/navigation';
import type { NoteInput } from '@/src/editing/noteInput';
import { findSelectedNote, getSelectedGraceIndex } from '@/src/editing/selectedEvents';
import { MAX_DOT_COUNT } from '@/src/score/limits';
import type { Duration, Score } from '@/src/score/types';

import { getEditState, type EditorSlice, type InputActions, type UndoStep } from './editorState';

export const createInputActions: EditorSlice<InputActions> = (set, get) => {
  /** Keyed by the score that each change produced. */
  const durationChanges = new WeakMap<Score, UndoStep>();

  function applyPitchSwitch(inputs: readonly NoteInput[]): NoteInput[] {
    return inputs.map((input) =>
      input.kind === 'key' ? { isWritten: get().isWrittenInput, ...input } : input,
    );
  }

  /**
   * Successive durations for one note all apply to the score before the first, so a longer value that is
   * only tried, or passed on the way through the dots, overwrites nothing for good.
   */
  function changeSelectedDuration(state: EditState, duration: Duration): void {
    const previous = durationChanges.get(state.score);
    const before = previous?.after.selection === state.selection ? previous.before : state;
    if (!get().runCommand(() => changeDuration(before.score, before.selection, duration))) return;
    const after = getEditState(get());
    if (after) durationChanges.set(after.score, { before, after });
    // A barline can split the note, and its first piece is then shorter than the chosen value.
    if (state.selection.kind === 'cursor') set({ duration });
  }

  function setDuration(duration: Duration): void {
    const state = getEditState(get());
    if (!state) return;
    const { score, selection } = state;
    const isOnTappedNote = selection.kind === 'cursor' && findSelectedNote(score, selection) !== undefined;
    if (isOnTappedNote || getSelectedGraceIndex(selection) !== undefined)
      changeSelectedDuration(state, duration);
    else set({ duration });
  }

  return {
    enterNotes(inputs) {
      const { duration, isChordMode, runCommand } = get();
      const notes = applyPitchSwitch(inputs);
      if (!isChordMode) runCommand(enterNotes, notes, duration);
      else if (notes.length === 1) runCommand(toggleChordNote, notes[0], duration);
      else runCommand(addChordNotes, notes, duration);
    },

    enterRest() {
      get().runCommand(enterRest, get().duration);
    },

    chooseDuration: (base) => setDuration({ base, dots: 0 }),

    cycleDots() {
      const { base, dots } = get().duration;
      setDuration({ base, dots: (dots + 1) % (MAX_DOT_COUNT + 1) });
    },

    setVoice(voiceNumber) {
      get().runCommand(selectVoice, voiceNumber);
    },

    setChordMode: (isChordMode) => set({ isChordMode }),

    setWrittenInput: (isWrittenInput) => set({ isWrittenInput }),
  };
};
