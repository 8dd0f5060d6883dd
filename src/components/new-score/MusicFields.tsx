import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/src/components/controls/ActionMenu';
import { FieldError } from '@/src/components/controls/FieldError';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { ValueRow } from '@/src/components/controls/ValueRow';
import { isPickupValid, PICKUPS, type NewScoreFields } from '@/src/data/newScoreForm';
import { formatKey } from '@/src/score/key';
import { formatTimeSignature } from '@/src/score/meter';
import { spacing } from '@/src/theme';

import { FormTextField } from './FormTextField';
import { KeyDialog } from './KeyDialog';
import { TimeSignatureDialog } from './TimeSignatureDialog';

type DialogName = 'key' | 'timeSignature' | 'pickup';

export function MusicFields() {
  const { field: key } = useController<NewScoreFields, 'key'>({ name: 'key' });
  const { field: timeSignature } = useController<NewScoreFields, 'timeSignature'>({
    name: 'timeSignature',
    rules: { deps: 'pickup' },
  });
  const { field: pickup, fieldState: pickupState } = useController<NewScoreFields, 'pickup'>({
    name: 'pickup',
  });
  const [dialogName, setDialogName] = useState<DialogName | null>(null);

  const openDialog = (name: DialogName) => {
    Keyboard.dismiss();
    setDialogName(name);
  };
  const closeDialog = () => setDialogName(null);
  const validPickups = PICKUPS.filter((option) => isPickupValid(option, timeSignature.value));
  const pickupActions = [null, ...validPickups].map((option) => ({
    title: option?.name ?? 'None',
    isSelected: option?.name === pickup.value?.name,
    onPress: () => pickup.onChange(option),
  }));

  return (
    <Section title="Music">
      <RowGroup>
        <ValueRow title="Key" value={formatKey(key.value)} onPress={() => openDialog('key')} />
        <ValueRow
          title="Time signature"
          value={formatTimeSignature(timeSignature.value)}
          onPress={() => openDialog('timeSignature')}
        />
        <ValueRow
          title="Pickup"
          detail="A short first measure"
          value={pickup.value?.name ?? 'None'}
          onPress={() => openDialog('pickup')}
        />
      </RowGroup>
      <FieldError message={pickupState.error?.message} />
      <View style={styles.numbers}>
        <View style={styles.number}>
          <FormTextField name="tempoBpm" label="Tempo (BPM)" keyboardType="number-pad" selectTextOnFocus />
        </View>
        <View style={styles.number}>
          <FormTextField name="measureCount" label="Measures" keyboardType="number-pad" selectTextOnFocus />
        </View>
      </View>
      {dialogName === 'key' && (
        <KeyDialog value={key.value} onChange={key.onChange} onDismiss={closeDialog} />
      )}
      {dialogName === 'timeSignature' && (
        <TimeSignatureDialog
          value={timeSignature.value}
          onChange={timeSignature.onChange}
          onDismiss={closeDialog}
        />
      )}
      {dialogName === 'pickup' && (
        <ActionMenu title="Pickup" actions={pickupActions} onDismiss={closeDialog} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', gap: spacing.gap, marginTop: spacing.tiny },
  number: { flex: 1 },
});
