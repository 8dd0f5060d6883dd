import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, sizes, spacing } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'control', foreground: 'text' },
  text: { background: 'transparent', foreground: 'accent' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  hint?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  hint,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { background, foreground } = VARIANT_COLORS[variant];
  const backgroundColor = colors[isDisabled && variant !== 'text' ? 'card' : background];
  const color = isDisabled ? 'textDisabled' : foreground;
  return (
    <Touchable
      label={label}
      hint={hint}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="heading" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
