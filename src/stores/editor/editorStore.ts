import { createStore } from 'zustand';

import { createCursor, createStartCursor } from '@/src/editing/selection';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { EditingSession } from '@/src/storage/workingCopy';

import type { PlaybackStore } from '../playbackStore';
import type { SavingStore } from '../storage/savingStore';
import { createClipboardActions } from './clipboardActions';
import { createCommandActions, resolveEditState } from './commandActions';
import { CLOSED_EDITOR, type EditorState } from './editorState';
import { createInputActions } from './inputActions';
import { createTextEntryActions } from './textEntryActions';

export interface EditorDependencies {
  readonly saving: SavingStore;
  readonly playback: PlaybackStore;
}

export type EditorStore = ReturnType<typeof createEditorStore>;

/** Holds the open score. `src/editing/selection.ts` describes the entry model that its actions follow. */
export function createEditorStore({ saving, playback }: EditorDependencies) {
  let session: EditingSession | null = null;
  /** Changes on every open and close, so that a score that arrives late is closed again. */
  let generation = 0;

  const store = createStore<EditorState>((set, get) => ({
    ...CLOSED_EDITOR,
    clipboard: null,
    paletteCategoryId: 'dynamics',
    setPaletteCategory: (paletteCategoryId) => set({ paletteCategoryId }),
    ...createCommandActions(set, get),
    ...createInputActions(set, get),
    ...createClipboardActions(set, get),
    ...createTextEntryActions(set, get),

    async openScore(scoreId) {
      void get().closeScore();
      const openGeneration = generation;
      set({ status: 'opening', scoreId });
      const result = await saving.getState().openScore(scoreId, (score) => {
        if (generation !== openGeneration) return;
        if (score) get().replaceScore(score);
        else set({ ...CLOSED_EDITOR, status: 'notFound', scoreId });
      });
      if (generation !== openGeneration) {
        if (result.status === 'found') await result.session.close();
      } else if (result.status === 'found') {
        const { score } = result;
        session = result.session;
        const selection = createStartCursor(score, FULL_SCORE_VIEW);
        set({ status: 'ready', ...resolveEditState(get(), { score, selection }) });
      } else {
        set({ status: result.status });
      }
    },

    async closeScore(scoreId) {
      if (scoreId !== undefined && scoreId !== get().scoreId) return;
      const closedSession = session;
      generation++;
      session = null;
      get().endGesture();
      set(CLOSED_EDITOR);
      await closedSession?.close();
    },

    replaceScore(score) {
      const { selection, endGesture } = get();
      if (!selection) return;
      endGesture();
      const resolved = resolveEditState(get(), { score, selection: createCursor(selection.address) });
      set({ ...resolved, undoSteps: [], redoSteps: [], textEntry: null, textEntryError: null });
    },
  }));

  store.subscribe(({ score }, previous) => {
    if (score === previous.score) return;
    if (score) session?.save(score);
    playback.getState().setScore(score);
  });

  return store;
}
