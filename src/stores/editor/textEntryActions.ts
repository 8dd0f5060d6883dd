import { catchRefusal } from '@/src/editing/command';
import { suggestRehearsalMark } from '@/src/editing/commands/directions';
import { createCursor } from '@/src/editing/selection';
import {
  createOpeningTextEntry,
  findTextEntryError,
  moveTextSelection,
  revertSmartPunctuation,
  writeTextEntry,
} from '@/src/editing/textEntry';
import { comparePositions } from '@/src/score/measure';

import { showState, TYPING_GESTURE_ID } from './commandActions';
import { getEditState, type EditorSlice, type TextEntryActions } from './editorState';

export const createTextEntryActions: EditorSlice<TextEntryActions> = (set, get) => {
  /** Shows what the score could not take, and returns whether it took everything. */
  function validateTextEntry(): boolean {
    const { textEntry } = get();
    const error = textEntry && findTextEntryError(textEntry);
    set({ textEntryError: error ?? null });
    return !error;
  }

  return {
    startTextEntry(target) {
      const state = getEditState(get());
      if (!state) return;
      const { score, selection } = state;
      const entry = catchRefusal(() =>
        createOpeningTextEntry(score, selection, target, get().view.isConcertPitch),
      );
      if ('refusal' in entry) return get().showMessage(entry.refusal);
      const isSelectionKept =
        selection.kind === 'entry' && comparePositions(selection.address, entry.start) === 0;
      get().endGesture();
      const data = { ...get(), textEntry: entry };
      const shown = showState(data, {
        score,
        selection: isSelectionKept ? selection : createCursor(entry.start),
      });
      set({ ...shown, textEntry: entry, textEntryError: null });
      if (target.kind === 'rehearsal' && entry.text === '') {
        get().changeTextEntry({ text: suggestRehearsalMark(score, entry.start) });
      }
    },

    changeTextEntry(changes) {
      const { textEntry: previous, view, runGestureCommand } = get();
      if (!previous) return;
      const text = revertSmartPunctuation(previous, changes.text ?? previous.text);
      const textEntry = { ...previous, ...changes, text };
      if (
        !runGestureCommand(TYPING_GESTURE_ID, writeTextEntry, textEntry, previous.text, view.isConcertPitch)
      )
        return;
      set({ textEntry, textEntryError: null });
      // Only a finished word can be wrong.
      if (textEntry.text.endsWith(' ')) validateTextEntry();
    },

    moveTextEntry(move) {
      const { textEntry, select } = get();
      const state = getEditState(get());
      if (!state || !textEntry || !validateTextEntry()) return;
      select(moveTextSelection(state.score, state.selection, textEntry.target, move));
    },

    finishTextEntry() {
      // A second attempt leaves without the text that the error named, so the bar is never a dead end.
      const wasErrorShown = get().textEntryError !== null;
      if (!wasErrorShown && !validateTextEntry()) return;
      get().endGesture();
      set({ textEntry: null, textEntryError: null });
      const { selection, select } = get();
      if (selection) select(selection);
    },
  };
};
