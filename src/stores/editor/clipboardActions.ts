import { catchRefusal } from '@/src/editing/command';
import { copySelection, paste } from '@/src/editing/commands/clipboard';
import { deleteCopiedMusic } from '@/src/editing/commands/deletion';

import { getEditState, type ClipboardActions, type EditorSlice } from './editorState';

export const createClipboardActions: EditorSlice<ClipboardActions> = (set, get) => {
  function fillClipboard(): boolean {
    const state = getEditState(get());
    if (!state) return false;
    const result = catchRefusal(() => copySelection(state.score, state.selection));
    if ('refusal' in result) get().showMessage(result.refusal);
    else set({ clipboard: result });
    return !('refusal' in result);
  }

  return {
    copy() {
      if (fillClipboard()) get().showMessage('Copied');
    },

    cut() {
      if (fillClipboard()) get().runCommand(deleteCopiedMusic);
    },

    paste() {
      const { clipboard, view, runCommand, showMessage } = get();
      if (clipboard) runCommand(paste, clipboard, view.partId);
      else showMessage('Copy some music first');
    },
  };
};
