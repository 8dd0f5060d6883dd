import type { Command, EditState } from '@/src/editing/command';
import type { Selection } from '@/src/editing/selection';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import type { Score } from '@/src/score/types';
import type { EditorState } from '@/src/stores/editor/editorState';
import type { IconName } from '@/src/theme/icons';

export type PaletteIcon =
  | { readonly glyph: MusicGlyphName; readonly staffSpace?: number }
  | { readonly symbol: IconName }
  | { readonly text: string; readonly isItalic?: boolean }
  | { readonly timeSignature: readonly [numerator: number, denominator: number] };

export interface PaletteItem {
  /** The accessible name, unique in the Palette. */
  readonly label: string;
  /** The text under the icon. Defaults to `label`; `null` when the icon is its own name. */
  readonly caption?: string | null;
  readonly icon: PaletteIcon;
  readonly hint?: string;
  /** Absent for an action, which has no state. */
  readonly isActive?: (state: EditState, editor: EditorState) => boolean;
  readonly isEnabled?: (state: EditState) => boolean;
  readonly apply: (editor: EditorState) => void;
}

type Behavior = Pick<PaletteItem, 'isActive' | 'apply' | 'hint'>;

export function createAction<Arguments extends unknown[]>(
  command: Command<Arguments>,
  ...commandArguments: Arguments
): Behavior {
  return { apply: (editor) => editor.runCommand(command, ...commandArguments) };
}

/** A mark that shows as selected while `isActive` holds, and that `toggle` then removes. */
export function createToggle<Arguments extends unknown[]>(
  isActive: (score: Score, selection: Selection, ...commandArguments: Arguments) => boolean,
  toggle: Command<Arguments>,
  ...commandArguments: Arguments
): Behavior {
  return {
    ...createAction(toggle, ...commandArguments),
    isActive: ({ score, selection }) => isActive(score, selection, ...commandArguments),
    hint: 'Adds it at the selection, or removes it',
  };
}
