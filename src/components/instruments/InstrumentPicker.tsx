import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { Row } from '@/src/components/controls/Row';
import { Section } from '@/src/components/controls/Section';
import { INSTRUMENT_GROUPS } from '@/src/data/instrumentChoices';
import { describePartOptions } from '@/src/data/partDescription';
import { useStores } from '@/src/hooks/useAppContext';
import type { PartOptions } from '@/src/score/createScore';
import { spacing } from '@/src/theme';

import { InstrumentPreviewButton } from './InstrumentPreviewButton';

export interface InstrumentPickerProps {
  onSelect: (part: PartOptions) => void;
  /** Also called after a choice. */
  onDismiss: () => void;
}

export function InstrumentPicker({ onSelect, onDismiss }: InstrumentPickerProps) {
  const { playback } = useStores();
  const hasSelectedRef = useRef(false);
  useEffect(
    () => () => {
      if (playback.getState().previewedInstrument) playback.getState().stop();
    },
    [playback],
  );

  const selectChoice = (choice: PartOptions) => {
    // The second tap of a double tap can arrive before the dialog has closed.
    if (hasSelectedRef.current) return;
    hasSelectedRef.current = true;
    onDismiss();
    onSelect(choice);
  };

  const renderChoice = (choice: PartOptions) => {
    const { title, detail } = describePartOptions(choice);
    return (
      <View key={title} style={styles.choice}>
        <View style={styles.name}>
          <Row title={title} detail={detail} onPress={() => selectChoice(choice)} />
        </View>
        <InstrumentPreviewButton instrument={choice.instrument} name={title} />
      </View>
    );
  };

  return (
    <AppDialog
      title="Choose an instrument"
      onDismiss={onDismiss}
      actions={<Button label="Cancel" variant="secondary" onPress={onDismiss} />}
    >
      {INSTRUMENT_GROUPS.map((group) => (
        <Section key={group.title} title={group.title}>
          <View>{group.choices.map(renderChoice)}</View>
        </Section>
      ))}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.card },
  name: { flex: 1 },
});
