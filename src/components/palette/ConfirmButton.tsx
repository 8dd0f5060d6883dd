import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Touchable, type TouchableProps } from '@/src/components/controls/Touchable';
import { colors, radii, sizes, spacing } from '@/src/theme';

export interface ConfirmButtonProps extends Omit<TouchableProps, 'children'> {
  text: string;
}

/** The main action of a row of fields, narrow enough to share that row on a small phone. */
export function ConfirmButton({ text, style, ...props }: ConfirmButtonProps) {
  return (
    <Touchable {...props} style={[styles.button, props.isDisabled && styles.disabled, style]}>
      <AppText
        variant="control"
        color={props.isDisabled ? 'textDisabled' : 'onAccent'}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
  disabled: { backgroundColor: colors.control },
});
