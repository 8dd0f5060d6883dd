import { selectAdjacentStaff } from '@/src/editing/commands/navigation';
import { useStores } from '@/src/hooks/useAppContext';
import { useEditValue } from '@/src/hooks/useEditValue';
import { MAX_VOICE_COUNT } from '@/src/score/limits';

import { ControlCell, ControlRow } from './ControlGrid';

const VOICE_NUMBERS = Array.from({ length: MAX_VOICE_COUNT }, (_, index) => index + 1);

export interface VoiceRowProps {
  onVoiceChosen: () => void;
}

/** Chooses the voice and the staff that take the next note. */
export function VoiceRow({ onVoiceChosen }: VoiceRowProps) {
  const { editor } = useStores();
  const currentNumber = useEditValue(({ selection }) => selection.address.voiceNumber);
  const chooseVoice = (voiceNumber: number) => {
    editor.getState().setVoice(voiceNumber);
    onVoiceChosen();
  };
  const moveToStaff = (direction: 1 | -1) => {
    const { runCommand, view } = editor.getState();
    runCommand(selectAdjacentStaff, direction, view.partId);
  };
  return (
    <ControlRow label="Voices and staves">
      {VOICE_NUMBERS.map((voiceNumber) => (
        <ControlCell
          key={voiceNumber}
          role="radio"
          label={`Voice ${voiceNumber}`}
          caption="Voice"
          text={String(voiceNumber)}
          isSelected={voiceNumber === currentNumber}
          onPress={() => chooseVoice(voiceNumber)}
        />
      ))}
      <ControlCell label="Staff above" caption="Staff above" icon="arrowUp" onPress={() => moveToStaff(-1)} />
      <ControlCell
        label="Staff below"
        caption="Staff below"
        icon="arrowDown"
        onPress={() => moveToStaff(1)}
      />
    </ControlRow>
  );
}
