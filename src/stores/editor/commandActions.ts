import { applyCommand, catchRefusal, type Command, type EditState } from '@/src/editing/command';
import { areNoteValuesEqual } from '@/src/editing/notes';
import { findSelectedNote } from '@/src/editing/selectedEvents';
import { createTextEntry } from '@/src/editing/textEntry';
import { getValidSelection } from '@/src/editing/validSelection';
import type { Duration } from '@/src/score/types';

import { getEditState, type CommandActions, type EditorData, type EditorSlice } from './editorState';

export const MAX_UNDO_STEP_COUNT = 200;

/** The gesture of typing, during which the text entry keeps its text. */
export const TYPING_GESTURE_ID = 'typing';

/** A cursor on a note shows that note's duration in the toolbar, so that a key replaces only its pitch. */
function getShownDuration(data: EditorData, { score, selection }: EditState): Duration {
  const event = selection.kind === 'cursor' ? findSelectedNote(score, selection)?.event : undefined;
  if (!event || data.textEntry) return data.duration;
  const { base, dots } = event.duration;
  return areNoteValuesEqual(event.duration, data.duration) ? data.duration : { base, dots };
}

/** Returns the fields that show `state`, with a view and a selection that exist in its score. */
export function resolveEditState(data: EditorData, { score, selection }: EditState) {
  const isViewValid = data.view.partId === null || score.parts.some((part) => part.id === data.view.partId);
  const view = isViewValid ? data.view : { ...data.view, partId: null };
  const state = { score, selection: getValidSelection(score, view, selection) };
  return { ...state, view, duration: getShownDuration(data, state) };
}

/** Like `resolveEditState`, and starts an active text entry afresh at the new selection. */
function resolveWithTextEntry(data: EditorData, state: EditState): Partial<EditorData> {
  const resolved = resolveEditState(data, state);
  const target = data.textEntry?.target;
  const entry =
    target &&
    catchRefusal(() =>
      createTextEntry(resolved.score, resolved.selection, target, resolved.view.isConcertPitch),
    );
  return { ...resolved, textEntry: entry && 'target' in entry ? entry : null, textEntryError: null };
}

export const createCommandActions: EditorSlice<CommandActions> = (set, get) => {
  /** The gesture that made the newest undo step, while it can still extend that step. */
  let openGestureId: string | null = null;

  function runCommand<Arguments extends unknown[]>(
    gestureId: string | null,
    command: Command<Arguments>,
    commandArguments: Arguments,
  ): boolean {
    const data = get();
    const before = getEditState(data);
    if (!before) return false;
    const result = applyCommand(before, command, ...commandArguments);
    if ('refusal' in result) {
      data.showMessage(result.refusal);
      return false;
    }
    const after = { score: result.score, selection: result.selection };
    const resolved =
      gestureId === TYPING_GESTURE_ID ? resolveEditState(data, after) : resolveWithTextEntry(data, after);
    const message = result.message === undefined ? data.message : { text: result.message };
    if (gestureId !== openGestureId) openGestureId = null;
    if (after.score === before.score) {
      set({ ...resolved, message });
      return true;
    }
    const extendedStep = openGestureId === null ? undefined : data.undoSteps.at(-1);
    const keptSteps = extendedStep
      ? data.undoSteps.slice(0, -1)
      : data.undoSteps.slice(1 - MAX_UNDO_STEP_COUNT);
    const undoSteps = [...keptSteps, { before: extendedStep?.before ?? before, after }];
    openGestureId = gestureId;
    set({ ...resolved, message, undoSteps, redoSteps: [] });
    return true;
  }

  return {
    runCommand: (command, ...commandArguments) => runCommand(null, command, commandArguments),

    runGestureCommand: (gestureId, command, ...commandArguments) =>
      runCommand(gestureId, command, commandArguments),

    endGesture() {
      openGestureId = null;
    },

    undo() {
      const data = get();
      const step = data.undoSteps.at(-1);
      if (!step) return;
      openGestureId = null;
      const steps = { undoSteps: data.undoSteps.slice(0, -1), redoSteps: [...data.redoSteps, step] };
      set({ ...resolveWithTextEntry(data, step.before), ...steps, message: null });
    },

    redo() {
      const data = get();
      const step = data.redoSteps.at(-1);
      if (!step) return;
      openGestureId = null;
      const steps = { undoSteps: [...data.undoSteps, step], redoSteps: data.redoSteps.slice(0, -1) };
      set({ ...resolveWithTextEntry(data, step.after), ...steps, message: null });
    },

    select(selection) {
      runCommand(null, (score) => ({ score, selection }), []);
    },

    setView(changes) {
      const data = get();
      const state = getEditState(data);
      if (state) set(resolveWithTextEntry({ ...data, view: { ...data.view, ...changes } }, state));
    },

    showMessage: (text) => set({ message: { text } }),

    dismissMessage: () => set({ message: null }),
  };
};
