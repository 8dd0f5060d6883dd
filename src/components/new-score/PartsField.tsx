import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { FieldError } from '@/src/components/controls/FieldError';
import { IconButton } from '@/src/components/controls/IconButton';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { Touchable } from '@/src/components/controls/Touchable';
import { InstrumentPicker } from '@/src/components/instruments/InstrumentPicker';
import type { NewScoreFields } from '@/src/data/newScoreForm';
import { describePartOptions } from '@/src/data/partDescription';
import { SCORE_TEMPLATES } from '@/src/data/templates';
import type { PartOptions } from '@/src/score/createScore';
import { spacing } from '@/src/theme';

import { ChoiceGrid } from './ChoiceGrid';

export function PartsField() {
  const { field, fieldState } = useController<NewScoreFields, 'parts'>({ name: 'parts' });
  const parts = field.value;
  // The index that the picker's choice goes to. `parts.length` appends.
  const [targetIndex, setTargetIndex] = useState<number | null>(null);

  const openPicker = (index: number) => {
    Keyboard.dismiss();
    setTargetIndex(index);
  };
  const setPart = (index: number, part: PartOptions) => {
    field.onChange([...parts.slice(0, index), part, ...parts.slice(index + 1)]);
  };
  const templateChoices = SCORE_TEMPLATES.map((template) => ({
    label: template.name,
    // The form copies its values, so they are compared by content.
    isSelected: JSON.stringify(template.parts) === JSON.stringify(parts),
    onSelect: () => field.onChange([...template.parts]),
  }));

  return (
    <>
      <Section title="Template">
        <ChoiceGrid label="Template" choices={templateChoices} columnCount={3} />
      </Section>
      <Section title="Instruments">
        <RowGroup>
          {parts.map((part, index) => {
            const { title, detail } = describePartOptions(part);
            return (
              <View key={index} style={styles.part}>
                <Touchable
                  label={`Change ${title}`}
                  hint={detail}
                  onPress={() => openPicker(index)}
                  style={styles.name}
                >
                  <Row title={title} detail={detail}>
                    <AppText variant="control" color="accent">
                      Change
                    </AppText>
                  </Row>
                </Touchable>
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={`Remove ${title}`}
                  onPress={() => field.onChange(parts.filter((_, otherIndex) => otherIndex !== index))}
                />
              </View>
            );
          })}
          <Row icon="add" title="Add instrument" onPress={() => openPicker(parts.length)} />
        </RowGroup>
        <FieldError message={fieldState.error?.message} />
      </Section>
      {targetIndex !== null && (
        <InstrumentPicker
          onSelect={(part) => setPart(targetIndex, part)}
          onDismiss={() => setTargetIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tiny },
  name: { flex: 1 },
});
