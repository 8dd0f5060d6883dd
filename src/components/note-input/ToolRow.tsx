import { deleteSelection } from '@/src/editing/commands/deletion';
import { selectNext, selectPrevious } from '@/src/editing/commands/navigation';
import { isTieActive, toggleTie } from '@/src/editing/commands/ties';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useEditValue } from '@/src/hooks/useEditValue';

import { ControlCell, ControlRow } from './ControlGrid';

export type PanelName = 'voice' | 'pitch' | 'palette';

export interface PanelProps {
  openPanel: PanelName | null;
  onTogglePanel: (panel: PanelName) => void;
}

export function PaletteCell({ openPanel, onTogglePanel }: PanelProps) {
  return (
    <ControlCell
      label="Palette"
      hint="Lyrics, chord symbols, dynamics, repeats and other marks"
      caption="Palette"
      icon="palette"
      isSelected={openPanel === 'palette'}
      onPress={() => onTogglePanel('palette')}
    />
  );
}

export function ToolRow({ openPanel, onTogglePanel }: PanelProps) {
  const { runCommand, setChordMode } = useStores().editor.getState();
  const isChordMode = useStoreValue('editor', (state) => state.isChordMode);
  const voiceNumber = useEditValue(({ selection }) => selection.address.voiceNumber);
  const isTied = useEditValue(({ score, selection }) => isTieActive(score, selection));
  return (
    <ControlRow label="Tools">
      <ControlCell
        label="Voice"
        hint={`Voice ${voiceNumber} is chosen. Opens the voices and staves`}
        caption="Voice"
        text={String(voiceNumber)}
        isSelected={openPanel === 'voice'}
        onPress={() => onTogglePanel('voice')}
      />
      <ControlCell
        role="switch"
        label="Chord"
        hint="Each key adds to the selected note"
        caption="Chord"
        icon="chord"
        isSelected={isChordMode}
        onPress={() => setChordMode(!isChordMode)}
      />
      <ControlCell
        label="Tie"
        caption="Tie"
        glyphs={['textTie']}
        isSelected={isTied}
        onPress={() => runCommand(toggleTie)}
      />
      <ControlCell
        label="Pitch"
        hint="Moves or respells the selected note"
        caption="Pitch"
        glyphs={['accidentalSharp', 'accidentalFlat']}
        staffSpace={6}
        isSelected={openPanel === 'pitch'}
        onPress={() => onTogglePanel('pitch')}
      />
      <ControlCell
        label="Previous note"
        caption="Back"
        icon="chevronLeft"
        onPress={() => runCommand(selectPrevious)}
      />
      <ControlCell
        label="Next note"
        caption="Next"
        icon="chevronRight"
        onPress={() => runCommand(selectNext)}
      />
      <ControlCell
        label="Delete"
        caption="Delete"
        icon="backspace"
        onPress={() => runCommand(deleteSelection)}
      />
      <PaletteCell openPanel={openPanel} onTogglePanel={onTogglePanel} />
    </ControlRow>
  );
}
