import { StyleSheet, View } from 'react-native';

import { CONTROL_ROW_HEIGHT } from '@/src/components/note-input/ControlGrid';
import { DurationRow } from '@/src/components/note-input/DurationRow';
import { RangeRow } from '@/src/components/note-input/RangeRow';
import { ToolRow, type PanelName } from '@/src/components/note-input/ToolRow';
import { VoiceRow } from '@/src/components/note-input/VoiceRow';
import { useStoreValue } from '@/src/hooks/useAppContext';
import { colors, sizes } from '@/src/theme';

export interface ControlRowsProps {
  /** Puts the durations and the tools side by side. */
  isSingleRow: boolean;
  openPanel: PanelName | null;
  onSetPanel: (panel: PanelName | null) => void;
  onTranspose: () => void;
  onDeselect: () => void;
}

export function ControlRows({
  isSingleRow,
  openPanel,
  onSetPanel,
  onTranspose,
  onDeselect,
}: ControlRowsProps) {
  const isRangeSelected = useStoreValue('editor', (state) => state.selection?.kind === 'range');
  const panelProps = {
    openPanel,
    onTogglePanel: (panel: PanelName) => onSetPanel(panel === openPanel ? null : panel),
  };
  return (
    <View style={[styles.rows, isSingleRow && styles.singleRow]}>
      {openPanel === 'voice' ? <VoiceRow onVoiceChosen={() => onSetPanel(null)} /> : <DurationRow />}
      {isRangeSelected ? (
        <RangeRow {...panelProps} onTranspose={onTranspose} onDeselect={onDeselect} />
      ) : (
        <ToolRow {...panelProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { height: 2 * CONTROL_ROW_HEIGHT, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
  singleRow: { height: CONTROL_ROW_HEIGHT, flexDirection: 'row' },
});
