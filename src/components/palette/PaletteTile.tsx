import { Tile } from '@/src/components/controls/Tile';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { getEditState } from '@/src/stores/editor/editorState';
import { sizes } from '@/src/theme';

import { PaletteIconView } from './PaletteIconView';
import type { PaletteItem } from './paletteItem';

export interface PaletteTileProps {
  item: PaletteItem;
  width: number;
  height: number;
}

/** Subscribes to its own state only, so an edit re-renders just the tiles that it changes. */
export function PaletteTile({ item, width, height }: PaletteTileProps) {
  const { editor } = useStores();
  const isSelected = useStoreValue('editor', (state) => {
    const editState = getEditState(state);
    return editState ? item.isActive?.(editState, state) : undefined;
  });
  const isEnabled = useStoreValue('editor', (state) => {
    const editState = getEditState(state);
    return editState !== null && (item.isEnabled?.(editState) ?? true);
  });
  return (
    <Tile
      label={item.label}
      hint={item.hint}
      caption={item.caption === null ? undefined : (item.caption ?? item.label)}
      isSelected={isSelected}
      isDisabled={!isEnabled}
      renderIcon={(color) => <PaletteIconView icon={item.icon} color={color} />}
      onPress={() => item.apply(editor.getState())}
      style={{ width, minHeight: height, gap: height > sizes.button ? 2 : 0, paddingHorizontal: 0 }}
    />
  );
}
