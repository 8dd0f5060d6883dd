import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { createIntegerTextSchema } from '@/src/score/fieldSchemas';
import { getMeasureNumber } from '@/src/score/measure';
import type { Score, MeasureRange } from '@/src/score/types';
import { spacing } from '@/src/theme';

import { DialogTextField } from './DialogTextField';

const FIELDS = [
  { name: 'first', label: 'First measure' },
  { name: 'last', label: 'Last measure' },
] as const;

export interface SelectMeasuresDialogProps {
  score: Score;
  initialRange: MeasureRange;
  /** Whether the view shows more than the part under the cursor. */
  hasOtherParts: boolean;
  onSubmit: (range: MeasureRange, areAllPartsSelected: boolean) => void;
  onCancel: () => void;
}

/** Returns a schema that parses two printed measure numbers, in either order, as a range of `score`. */
function createRangeSchema(score: Score): z.ZodType<MeasureRange, { first: string; last: string }> {
  const firstNumber = getMeasureNumber(score, 0);
  const numberSchema = createIntegerTextSchema(
    firstNumber,
    getMeasureNumber(score, score.measures.length - 1),
  );
  return z.object({ first: numberSchema, last: numberSchema }).transform(({ first, last }) => ({
    firstMeasureIndex: Math.min(first, last) - firstNumber,
    lastMeasureIndex: Math.max(first, last) - firstNumber,
  }));
}

/** Selects a range without dragging, for a long passage or a screen reader. */
export function SelectMeasuresDialog({
  score,
  initialRange,
  hasOtherParts,
  onSubmit,
  onCancel,
}: SelectMeasuresDialogProps) {
  const [areAllPartsSelected, setAreAllPartsSelected] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRangeSchema(score)),
    defaultValues: {
      first: String(getMeasureNumber(score, initialRange.firstMeasureIndex)),
      last: String(getMeasureNumber(score, initialRange.lastMeasureIndex)),
    },
  });
  const submitRange = () => void handleSubmit((range) => onSubmit(range, areAllPartsSelected))();
  return (
    <AppDialog
      title="Select measures"
      onDismiss={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Select" onPress={submitRange} />
        </>
      }
    >
      <View style={styles.fields}>
        {FIELDS.map((field) => (
          <View key={field.name} style={styles.field}>
            <DialogTextField
              {...field}
              control={control}
              keyboardType="number-pad"
              selectTextOnFocus
              onSubmitEditing={submitRange}
            />
          </View>
        ))}
      </View>
      {hasOtherParts && (
        <View style={styles.switch}>
          <SwitchRow title="All parts" value={areAllPartsSelected} onChange={setAreAllPartsSelected} />
        </View>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.gap },
  field: { flex: 1 },
  switch: { marginHorizontal: -spacing.card },
});
