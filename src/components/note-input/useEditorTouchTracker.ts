import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { NoteInput } from '@/src/editing/noteInput';
import { useStores } from '@/src/hooks/useAppContext';
import { getFrettedKey } from '@/src/score/fretboard';
import { getPart } from '@/src/score/parts';
import type { Part } from '@/src/score/types';
import type { Stores } from '@/src/stores/createStores';
import { getEditState, type EditorState } from '@/src/stores/editor/editorState';

import { getSelectedInputs, getWrittenShift } from './selectedInputs';
import { createTouchTracker, getInputId, type TouchTracker } from './touchTracker';

/** Returns the semitones by which the keyboard's keys lie above the pitches that they sound. */
export function getKeyShift(state: EditorState): number {
  const editState = getEditState(state);
  return editState && state.isWrittenInput ? getWrittenShift(editState) : 0;
}

function getInputSoundingKey(input: NoteInput, { fretboard }: Part, keyShift: number): number | undefined {
  if (input.kind === 'drum') return input.drumKey;
  return input.kind === 'key' ? input.midiKey - keyShift : fretboard && getFrettedKey(fretboard, input);
}

function createEditorTouchTracker({ editor, playback }: Stores): TouchTracker {
  return createTouchTracker({
    onSound(input) {
      const state = editor.getState();
      if (!state.score || !state.selection) return;
      const part = getPart(state.score, state.selection.address.partId);
      const key = getInputSoundingKey(input, part, getKeyShift(state));
      if (key !== undefined) void playback.getState().auditionNotes(part.instrument, [key]);
      void impactAsync(ImpactFeedbackStyle.Light);
    },
    onEnter(inputs) {
      const state = editor.getState();
      const isWritten = getKeyShift(state) !== 0;
      state.enterNotes(inputs.map((input) => (input.kind === 'key' ? { ...input, isWritten } : input)));
    },
  });
}

/** Returns a tracker that enters notes in the open score and highlights its selected notes. */
export function useEditorTouchTracker(): TouchTracker {
  const stores = useStores();
  const [tracker] = useState(() => createEditorTouchTracker(stores));
  useEffect(() => {
    const highlightSelection = (state: EditorState) => {
      const editState = getEditState(state);
      const selectedIds = editState ? getSelectedInputs(editState, getKeyShift(state)).map(getInputId) : [];
      if (!shallow(selectedIds, tracker.getState().selectedIds)) tracker.setState({ selectedIds });
    };
    highlightSelection(stores.editor.getState());
    return stores.editor.subscribe(highlightSelection);
  }, [stores, tracker]);
  return tracker;
}
