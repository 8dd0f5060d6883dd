import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu } from '@/src/components/controls/ActionMenu';
import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { Touchable } from '@/src/components/controls/Touchable';
import { getPart } from '@/src/score/parts';
import type { Score } from '@/src/score/types';
import { colors, radii, sizes, spacing } from '@/src/theme';

export interface PartPickerProps {
  score: Score;
  partId: string;
  onChange: (partId: string) => void;
}

export function PartPicker({ score, partId, onChange }: PartPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getPart(score, partId);
  return (
    <>
      <Touchable label={`Part: ${name}`} onPress={() => setIsOpen(true)} style={styles.button}>
        <AppText variant="control" style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevronDown" size={18} color="accent" />
      </Touchable>
      {isOpen && (
        <ActionMenu
          title="Part to export"
          actions={score.parts.map((part) => ({
            title: part.name,
            isSelected: part.id === partId,
            onPress: () => onChange(part.id),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  name: { flex: 1, paddingVertical: spacing.small },
});
