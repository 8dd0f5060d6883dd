import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const FILLED_DIAMETER = 38;

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  color?: keyof typeof colors;
  /** Draws the icon on an accent circle, for the main action of a screen. */
  isFilled?: boolean;
}

export function IconButton({ icon, color = 'accent', isFilled = false, ...props }: IconButtonProps) {
  const enabledColor = props.isSelected ? 'accent' : color;
  return (
    <Touchable {...props} style={[styles.button, props.isSelected && styles.selected]}>
      {isFilled ? (
        <View style={styles.circle}>
          <Icon name={icon} color="onAccent" />
        </View>
      ) : (
        <Icon name={icon} color={props.isDisabled ? 'textDisabled' : enabledColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accentSurface },
  circle: {
    width: FILLED_DIAMETER,
    height: FILLED_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
