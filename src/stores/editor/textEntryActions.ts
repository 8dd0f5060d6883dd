import { catchRefusal, type EditState } from '@/src/editing/command';
import { suggestRehearsalMark } from '@/src/editing/commands/directions';
import { findSelectedNote } from '@/src/editing/selectedEvents';
import {
  areAddressesEqual,
  createCursor,
  type EntrySelection,
  type Selection,
} from '@/src/editing/selection';
import {
  createOpeningTextEntry,
  findTextEntryError,
  moveTextSelection,
  revertSmartPunctuation,
  writeTextEntry,
} from '@/src/editing/textEntry';
import { comparePositions } from '@/src/score/measure';

import { resolveEditState, TYPING_GESTURE_ID } from './commandActions';
import { getEditState, type EditorSlice, type TextEntryActions } from './editorState';

export const createTextEntryActions: EditorSlice<TextEntryActions> = (set, get) => {
  /** The note entry that the bar interrupted. */
  let interruptedEntry: EntrySelection | null = null;

  /** Typing that ends on the note just entered resumes entry after it, so the next key does not replace that note. */
  function getResumedSelection({ score, selection }: EditState): Selection {
    const address = findSelectedNote(score, selection)?.address;
    if (!interruptedEntry || !address) return selection;
    return areAddressesEqual(address, interruptedEntry.address) ? interruptedEntry : selection;
  }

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
      if (!get().textEntry) interruptedEntry = selection.kind === 'entry' ? selection : null;
      const isSelectionKept =
        selection.kind === 'entry' && comparePositions(selection.address, entry.start) === 0;
      get().endGesture();
      const data = { ...get(), textEntry: entry };
      const resolved = resolveEditState(data, {
        score,
        selection: isSelectionKept ? selection : createCursor(entry.start),
      });
      set({ ...resolved, textEntry: entry, textEntryError: null });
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
      // A second attempt leaves without the text that the error named, so the bar can always be closed.
      const wasErrorShown = get().textEntryError !== null;
      if (!wasErrorShown && !validateTextEntry()) return;
      get().endGesture();
      set({ textEntry: null, textEntryError: null });
      const state = getEditState(get());
      if (state) get().select(getResumedSelection(state));
    },
  };
};
