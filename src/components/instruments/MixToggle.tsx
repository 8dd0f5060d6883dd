import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Touchable } from '@/src/components/controls/Touchable';
import { colors, radii, sizes, spacing } from '@/src/theme';

export interface MixToggleProps {
  text: string;
  partName: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function MixToggle({ text, partName, value, onChange }: MixToggleProps) {
  return (
    <Touchable
      role="switch"
      label={`${text} ${partName}`}
      isSelected={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.toggle, value && styles.selected]}>
        <AppText variant="control" color={value ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: 6 },
  toggle: {
    minHeight: 36,
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accent },
});
