import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/controls/Chip';
import type { EditState } from '@/src/editing/command';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useEditValue } from '@/src/hooks/useEditValue';
import { INSTRUMENTS } from '@/src/score/instruments';
import { getStaff } from '@/src/score/measure';
import { getPart } from '@/src/score/parts';
import { SEMITONES_PER_OCTAVE } from '@/src/score/pitch';
import type { Clef, Part } from '@/src/score/types';
import { spacing } from '@/src/theme';

import { DrumPads } from './DrumPads';
import { FretboardSurface } from './FretboardSurface';
import type { KeyRange } from './keyboardLayout';
import { PianoKeyboard } from './PianoKeyboard';
import { getWrittenShift } from './selectedInputs';
import { getKeyShift, useEditorTouchTracker } from './useEditorTouchTracker';

/** G4, D3 and C4: on a phone, the first view under a treble clef runs from middle C to D5. */
const CENTER_KEYS: Record<Clef['sign'], number> = { G: 67, F: 50, C: 60, percussion: 60 };

export interface InputSurfaceProps {
  width: number;
  height: number;
}

/** Follows the clef that the staff opens with, so that the keyboard does not move during entry. */
function getCenterKey({ score, selection }: EditState): number {
  const { sign, octaveChange } = getStaff(score.measures[0], selection.address).clef;
  return CENTER_KEYS[sign] + octaveChange * SEMITONES_PER_OCTAVE;
}

function getSoundingRange({ instrument, fretboard }: Part): KeyRange {
  const { range } = INSTRUMENTS[instrument];
  return { ...range, lowestKey: Math.min(range.lowestKey, ...(fretboard?.tuning ?? [])) };
}

function PitchSwitch() {
  const { setWrittenInput } = useStores().editor.getState();
  const isWritten = useStoreValue('editor', (state) => state.isWrittenInput);
  return (
    <View role="radiogroup" aria-label="Keyboard pitch" style={styles.accessory}>
      <Chip
        role="radio"
        isPlain
        label="Sounding"
        isSelected={!isWritten}
        onPress={() => setWrittenInput(false)}
      />
      <Chip
        role="radio"
        isPlain
        label="Written"
        isSelected={isWritten}
        onPress={() => setWrittenInput(true)}
      />
    </View>
  );
}

/** The keyboard, fretboard or drum pads, as the part under the cursor needs. */
export function InputSurface({ width, height }: InputSurfaceProps) {
  const tracker = useEditorTouchTracker();
  const [isKeyboardPreferred, setIsKeyboardPreferred] = useState(false);
  const part = useEditValue(({ score, selection }) => getPart(score, selection.address.partId));
  const centerKey = useEditValue(getCenterKey);
  const isTransposing = useEditValue((state) => getWrittenShift(state) !== 0);
  const keyShift = useStoreValue('editor', getKeyShift);
  if (!part || centerKey === undefined) return null;
  if (part.staffType === 'percussion') return <DrumPads tracker={tracker} width={width} height={height} />;

  if (part.fretboard && !isKeyboardPreferred) {
    return (
      <FretboardSurface
        tracker={tracker}
        fretboard={part.fretboard}
        width={width}
        height={height}
        onUseKeyboard={() => setIsKeyboardPreferred(true)}
      />
    );
  }

  const fretboardSwitch = part.fretboard && (
    <View style={styles.accessory}>
      <Chip label="Use fretboard" onPress={() => setIsKeyboardPreferred(false)} />
    </View>
  );
  const { lowestKey, highestKey } = getSoundingRange(part);
  return (
    <PianoKeyboard
      tracker={tracker}
      lowestKey={lowestKey + keyShift}
      highestKey={highestKey + keyShift}
      centerKey={centerKey}
      width={width}
      height={height}
      accessory={fretboardSwitch ?? (isTransposing ? <PitchSwitch /> : undefined)}
    />
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', paddingRight: spacing.tiny },
});
