import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { Section } from '@/src/components/controls/Section';
import { SegmentedControl } from '@/src/components/controls/SegmentedControl';
import { Stepper } from '@/src/components/controls/Stepper';
import { MAX_TIME_NUMERATOR, TIME_DENOMINATORS } from '@/src/score/limits';
import { areTimeSignaturesEqual, formatTimeSignature } from '@/src/score/meter';
import type { TimeSignature } from '@/src/score/types';
import { spacing } from '@/src/theme';

import { ChoiceGrid } from './ChoiceGrid';

const COMMON_TIME_SIGNATURES: readonly TimeSignature[] = [
  [4, 4],
  [3, 4],
  [2, 4],
  [2, 2],
  [3, 8],
  [6, 8],
  [9, 8],
  [12, 8],
].map(([numerator, denominator]) => ({ numerator, denominator }));

const DENOMINATOR_OPTIONS = TIME_DENOMINATORS.map((value) => ({ value, label: String(value) }));

export interface TimeSignatureDialogProps {
  value: TimeSignature;
  onChange: (timeSignature: TimeSignature) => void;
  onDismiss: () => void;
}

export function TimeSignatureDialog({ value, onChange, onDismiss }: TimeSignatureDialogProps) {
  const choices = COMMON_TIME_SIGNATURES.map((timeSignature) => ({
    label: formatTimeSignature(timeSignature),
    isSelected: areTimeSignaturesEqual(timeSignature, value),
    onSelect: () => {
      onChange(timeSignature);
      onDismiss();
    },
  }));
  return (
    <AppDialog
      title="Time signature"
      onDismiss={onDismiss}
      actions={<Button label="Done" onPress={onDismiss} />}
    >
      <ChoiceGrid label="Common time signatures" choices={choices} columnCount={4} isInDialog />
      <View style={styles.custom}>
        <Section title="Upper number">
          <Stepper
            label="upper number"
            value={value.numerator}
            minimum={1}
            maximum={MAX_TIME_NUMERATOR}
            onChange={(numerator) => onChange({ ...value, numerator })}
          />
        </Section>
        <Section title="Lower number">
          <SegmentedControl
            label="Lower number"
            options={DENOMINATOR_OPTIONS}
            value={value.denominator}
            onChange={(denominator) => onChange({ ...value, denominator })}
          />
        </Section>
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  custom: { gap: spacing.tiny },
});
