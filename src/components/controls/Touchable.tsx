import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps {
  /** What a screen reader announces, and what tests query. */
  label: string;
  hint?: string;
  role?: 'button' | 'radio' | 'switch' | 'checkbox' | 'tab' | 'menuitem' | 'link';
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: accessibility properties, pressed feedback and haptics. */
export function Touchable({
  label,
  hint,
  role = 'button',
  isSelected,
  isDisabled = false,
  onPress,
  onLongPress,
  style,
  children,
}: TouchableProps) {
  const isCheckable = role === 'radio' || role === 'switch' || role === 'checkbox';
  const handlePress = () => {
    void selectionAsync();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isCheckable ? Boolean(isSelected) : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
