import { deleteSelection } from '@/src/editing/commands/deletion';
import { getSelectedMeasures } from '@/src/editing/selection';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';

import { ControlCell, ControlRow } from './ControlGrid';
import { PaletteCell, type PanelProps } from './ToolRow';

export interface RangeRowProps extends PanelProps {
  onTranspose: () => void;
  onDeselect: () => void;
}

/** Replaces the tool row while a range is selected. */
export function RangeRow({ onTranspose, onDeselect, ...panelProps }: RangeRowProps) {
  const { editor, playback } = useStores();
  const { copy, cut, paste, runCommand } = editor.getState();
  const selection = useStoreValue('editor', (state) => state.selection);
  const hasClipboard = useStoreValue('editor', (state) => state.clipboard !== null);
  const loopRange = useStoreValue('playback', (state) => state.loopRange);
  if (!selection) return null;
  const { firstMeasureIndex, lastMeasureIndex } = getSelectedMeasures(selection);
  const isLooped =
    loopRange?.firstMeasureIndex === firstMeasureIndex && loopRange.lastMeasureIndex === lastMeasureIndex;
  return (
    <ControlRow label="Selection">
      <ControlCell label="Deselect" caption="Done" icon="check" onPress={onDeselect} />
      <ControlCell label="Copy" caption="Copy" icon="copy" onPress={copy} />
      <ControlCell label="Cut" caption="Cut" icon="cut" onPress={cut} />
      <ControlCell label="Paste" caption="Paste" icon="paste" isDisabled={!hasClipboard} onPress={paste} />
      <ControlCell label="Transpose selection" caption="Transpose" icon="transpose" onPress={onTranspose} />
      <ControlCell
        label="Loop selection"
        caption="Loop"
        icon="loop"
        isSelected={isLooped}
        onPress={() =>
          playback
            .getState()
            .setPracticeSettings({ loopRange: isLooped ? null : { firstMeasureIndex, lastMeasureIndex } })
        }
      />
      <ControlCell
        label="Delete"
        caption="Delete"
        icon="delete"
        onPress={() => runCommand(deleteSelection)}
      />
      <PaletteCell {...panelProps} />
    </ControlRow>
  );
}
