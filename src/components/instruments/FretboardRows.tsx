import { useState } from 'react';
import { View } from 'react-native';

import { ActionMenu } from '@/src/components/controls/ActionMenu';
import { Row } from '@/src/components/controls/Row';
import { Stepper } from '@/src/components/controls/Stepper';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { ValueRow } from '@/src/components/controls/ValueRow';
import { formatTuning, getTuningName } from '@/src/data/partDescription';
import { MAX_CAPO_FRET, setCapo, setLinkedTab, setTuning } from '@/src/editing/commands/parts';
import { useStores } from '@/src/hooks/useAppContext';
import { GUITAR_TUNINGS } from '@/src/score/fretboard';
import type { Fretboard, Part } from '@/src/score/types';

export interface FretboardRowsProps {
  part: Part;
  fretboard: Fretboard;
}

export function FretboardRows({ part, fretboard }: FretboardRowsProps) {
  const { runCommand } = useStores().editor.getState();
  const [isChoosingTuning, setIsChoosingTuning] = useState(false);
  const tuningName = getTuningName(fretboard);
  return (
    <View>
      <SwitchRow
        title="Linked TAB"
        value={part.staffType === 'tabLinked'}
        isDisabled={part.staffCount > 1 && part.staffType !== 'tabLinked'}
        onChange={(hasLinkedTab) => runCommand(setLinkedTab, part.id, hasLinkedTab)}
      />
      <ValueRow title="Tuning" value={tuningName} onPress={() => setIsChoosingTuning(true)} />
      <Row title="Capo">
        <Stepper
          label="capo"
          value={fretboard.capo}
          minimum={0}
          maximum={MAX_CAPO_FRET}
          formatValue={(capo) => (capo === 0 ? 'Off' : String(capo))}
          onChange={(capo) => runCommand(setCapo, part.id, capo)}
        />
      </Row>
      {isChoosingTuning && (
        <ActionMenu
          title="Tuning"
          onDismiss={() => setIsChoosingTuning(false)}
          actions={Object.values(GUITAR_TUNINGS).map(({ name, tuning }) => ({
            title: name,
            detail: formatTuning(tuning),
            isSelected: name === tuningName,
            onPress: () => runCommand(setTuning, part.id, tuning),
          }))}
        />
      )}
    </View>
  );
}
