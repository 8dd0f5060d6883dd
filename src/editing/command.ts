import type { Score } from '@/src/score/types';
import type { Selection } from './selection';

export interface EditState {
  readonly score: Score;
  readonly selection: Selection;
}

export interface Edit extends EditState {
  /** Tells the user of an effect that they may not expect. */
  readonly message?: string;
}

/** A pure edit. It returns the same `score` object when it changes nothing, and refuses by throwing `EditRefusal`. */
export type Command<Arguments extends unknown[] = []> = (
  score: Score,
  selection: Selection,
  ...commandArguments: Arguments
) => Edit;

export interface Refusal {
  readonly refusal: string;
}

/** An edit that cannot be made. `message` is shown to the user. */
export class EditRefusal extends Error {}

export function catchRefusal<Result>(compute: () => Result): Result | Refusal {
  try {
    return compute();
  } catch (error) {
    if (error instanceof EditRefusal) return { refusal: error.message };
    throw error;
  }
}

/** Runs `command` on `state` and returns its edit or its refusal. */
export function applyCommand<Arguments extends unknown[]>(
  state: EditState,
  command: Command<Arguments>,
  ...commandArguments: Arguments
): Edit | Refusal {
  return catchRefusal(() => command(state.score, state.selection, ...commandArguments));
}
