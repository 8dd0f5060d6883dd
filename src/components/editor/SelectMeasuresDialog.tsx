import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { Row } from '@/src/components/controls/Row';
import { Stepper } from '@/src/components/controls/Stepper';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import type { MeasureRange } from '@/src/editing/selection';
import { getMeasureNumber } from '@/src/score/measure';
import type { Score } from '@/src/score/types';
import { spacing } from '@/src/theme';

export interface SelectMeasuresDialogProps {
  score: Score;
  initialRange: MeasureRange;
  /** Whether the view shows more than the part under the cursor. */
  hasOtherParts: boolean;
  onSubmit: (range: MeasureRange, areAllPartsSelected: boolean) => void;
  onCancel: () => void;
}

/** Selects a range without dragging, as a screen reader must. */
export function SelectMeasuresDialog({
  score,
  initialRange,
  hasOtherParts,
  onSubmit,
  onCancel,
}: SelectMeasuresDialogProps) {
  const [{ firstIndex, lastIndex }, setRange] = useState(initialRange);
  const [areAllPartsSelected, setAreAllPartsSelected] = useState(false);
  const stepperProps = {
    minimum: 0,
    maximum: score.measures.length - 1,
    formatValue: (measureIndex: number) => String(getMeasureNumber(score, measureIndex)),
  };
  return (
    <AppDialog
      title="Select measures"
      onDismiss={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Select" onPress={() => onSubmit({ firstIndex, lastIndex }, areAllPartsSelected)} />
        </>
      }
    >
      <View style={styles.rows}>
        <Row title="First measure">
          <Stepper
            {...stepperProps}
            label="first measure"
            value={firstIndex}
            onChange={(index) => setRange({ firstIndex: index, lastIndex: Math.max(index, lastIndex) })}
          />
        </Row>
        <Row title="Last measure">
          <Stepper
            {...stepperProps}
            label="last measure"
            value={lastIndex}
            onChange={(index) => setRange({ firstIndex: Math.min(index, firstIndex), lastIndex: index })}
          />
        </Row>
        {hasOtherParts && (
          <SwitchRow title="All parts" value={areAllPartsSelected} onChange={setAreAllPartsSelected} />
        )}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.card },
});
