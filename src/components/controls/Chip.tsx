import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** The visible text, when it differs from `label`. */
  text?: string;
  /** Leaves an unselected chip without a background, as in a row of tabs. */
  isPlain?: boolean;
}

export function Chip({ text, isPlain = false, ...props }: ChipProps) {
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, !isPlain && styles.filled, props.isSelected && styles.selected]}>
        <AppText
          variant="control"
          color={props.isDisabled ? 'textDisabled' : props.isSelected ? 'accent' : 'textSecondary'}
        >
          {text ?? props.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.accentSurface },
});
