import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface TileProps extends Omit<TouchableProps, 'children'> {
  caption?: string;
  renderIcon?: (color: keyof typeof colors) => ReactNode;
}

/** A cell of a grid of choices: a Palette mark, a drum pad, an export format. */
export function Tile({ caption, renderIcon, style, ...props }: TileProps) {
  const color = props.isDisabled ? 'textDisabled' : props.isSelected ? 'accent' : 'text';
  return (
    <Touchable {...props} style={[styles.tile, props.isSelected && styles.selected, style]}>
      {renderIcon?.(color)}
      {caption !== undefined && (
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          adjustsFontSizeToFit
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  caption: { fontWeight: '600' },
});
