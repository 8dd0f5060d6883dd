import type { EditState } from '@/src/editing/command';
import { getEditState } from '@/src/stores/editor/editorState';

import { useStoreValue } from './useAppContext';

/** Subscribes to a value of the open score and its selection. It is `undefined` while no score is open. */
export function useEditValue<Value>(selectValue: (state: EditState) => Value): Value | undefined {
  return useStoreValue('editor', (state) => {
    const editState = getEditState(state);
    return editState ? selectValue(editState) : undefined;
  });
}
