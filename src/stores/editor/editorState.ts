import type { Command, EditState } from '@/src/editing/command';
import type { Clipboard } from '@/src/editing/commands/clipboard';
import type { NoteInput } from '@/src/editing/noteInput';
import type { Selection } from '@/src/editing/selection';
import type { TextEntry, TextEntryMove, TextFields, TextTarget } from '@/src/editing/textEntry';
import { QUARTER } from '@/src/score/duration';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { Duration, DurationBase, Score, ScoreViewOptions } from '@/src/score/types';

export interface UndoStep {
  readonly before: EditState;
  readonly after: EditState;
}

export type PaletteCategoryId =
  | 'text'
  | 'dynamics'
  | 'marks'
  | 'lines'
  | 'tuplets'
  | 'repeats'
  | 'measures'
  | 'key'
  | 'time'
  | 'clef'
  | 'chords'
  | 'remove';

export interface EditorData {
  readonly status: 'closed' | 'opening' | 'ready' | 'notFound' | 'unreadable';
  /** The score that `status` describes. */
  readonly scoreId: string | null;
  /** Present while `status` is `ready`, as is `selection`. */
  readonly score: Score | null;
  /** Always exists in `score` and is visible in `view`. Its address holds the input voice. */
  readonly selection: Selection | null;
  readonly view: ScoreViewOptions;
  readonly undoSteps: readonly UndoStep[];
  readonly redoSteps: readonly UndoStep[];
  /** The duration of the next note. Selecting a note sets it to that note's. */
  readonly duration: Duration;
  readonly isChordMode: boolean;
  /** Whether the keyboard enters the written pitch of a transposing part, not the sounding one. */
  readonly isWrittenInput: boolean;
  /** Outlasts the open score, so that music can be pasted into another. */
  readonly clipboard: Clipboard | null;
  /** The Palette reopens where it was left. */
  readonly paletteCategoryId: PaletteCategoryId;
  /** Present while the text entry bar replaces the controls. */
  readonly textEntry: TextEntry | null;
  /** Why the text entry could not be finished. */
  readonly textEntryError: string | null;
  /** A new object for each message, also when the text repeats. */
  readonly message: { readonly text: string } | null;
}

export interface DocumentActions {
  openScore(scoreId: string): Promise<void>;
  /** Saves, stops playback and clears the undo steps. With `scoreId`, only if that score is the open one. */
  closeScore(scoreId?: string): Promise<void>;
  /** Shows a restored version of the open score and clears the undo steps. The saving store calls it. */
  replaceScore(score: Score): void;
}

export interface CommandActions {
  /** Runs `command` as one undo step and shows its message. Returns false when it refuses. */
  runCommand<Arguments extends unknown[]>(
    command: Command<Arguments>,
    ...commandArguments: Arguments
  ): boolean;
  /** Like `runCommand`, but calls with one `gestureId` share an undo step until `endGesture` or another edit. */
  runGestureCommand<Arguments extends unknown[]>(
    gestureId: string,
    command: Command<Arguments>,
    ...commandArguments: Arguments
  ): boolean;
  endGesture(): void;
  undo(): void;
  redo(): void;
  select(selection: Selection): void;
  setView(changes: Partial<ScoreViewOptions>): void;
  showMessage(text: string): void;
  dismissMessage(): void;
}

export interface InputActions {
  /** One tap, or several fingers that land together, on keys, frets or pads. Follows the Chord switch. */
  enterNotes(inputs: readonly NoteInput[]): void;
  enterRest(): void;
  /** Sets the duration without dots. On a tapped note it also changes that note. */
  chooseDuration(base: DurationBase): void;
  /** Steps through no dot, one and two. On a tapped note it also changes that note. */
  cycleDots(): void;
  setVoice(voiceNumber: number): void;
  setChordMode(isChordMode: boolean): void;
  setWrittenInput(isWrittenInput: boolean): void;
}

export interface ClipboardActions {
  copy(): void;
  cut(): void;
  paste(): void;
}

export interface TextEntryActions {
  startTextEntry(target: TextTarget): void;
  /** Writes the changed fields into the score. One stretch of typing is one undo step. */
  changeTextEntry(changes: Partial<TextFields>): void;
  moveTextEntry(move: TextEntryMove): void;
  /** Closes the bar, or sets `textEntryError` when the score could not take the text. */
  finishTextEntry(): void;
}

export type EditorState = EditorData &
  DocumentActions &
  CommandActions &
  InputActions &
  ClipboardActions &
  TextEntryActions & { setPaletteCategory(categoryId: PaletteCategoryId): void };

export const CLOSED_EDITOR: Omit<EditorData, 'clipboard' | 'paletteCategoryId'> = {
  status: 'closed',
  scoreId: null,
  score: null,
  selection: null,
  view: FULL_SCORE_VIEW,
  undoSteps: [],
  redoSteps: [],
  duration: QUARTER,
  isChordMode: false,
  isWrittenInput: false,
  textEntry: null,
  textEntryError: null,
  message: null,
};

export type EditorSlice<Actions> = (
  set: (changes: Partial<EditorData>) => void,
  get: () => EditorState,
) => Actions;

export function getEditState({ score, selection }: EditorData): EditState | null {
  return score && selection ? { score, selection } : null;
}
