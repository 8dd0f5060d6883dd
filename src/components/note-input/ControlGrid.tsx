import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { NotationIcon } from '@/src/components/controls/NotationIcon';
import { Touchable, type TouchableProps } from '@/src/components/controls/Touchable';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { colors, sizes } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

export const CONTROL_ROW_HEIGHT = 46;
/** The Editor's bars and input surfaces have fixed heights, so their text grows no further. */
export const MAX_CONTROL_TEXT_SCALE = 1.3;
const SYMBOL_SIZE = 22;
/** Cells are equally wide, except that a caption wider than this widens its cell. */
const MIN_CONTENT_WIDTH = 32;

export interface ControlRowProps {
  label: string;
  children: ReactNode;
}

/** One row of the hairline grid. It fills the space that it is given. */
export function ControlRow({ label, children }: ControlRowProps) {
  return (
    <View role="toolbar" aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

export interface ControlCellProps extends Omit<TouchableProps, 'children' | 'style'> {
  caption?: string;
  icon?: IconName;
  /** Notation symbols, side by side. */
  glyphs?: readonly MusicGlyphName[];
  staffSpace?: number;
  /** A character that serves as the symbol. */
  text?: string;
}

export function ControlCell({ caption, icon, glyphs, staffSpace, text, ...props }: ControlCellProps) {
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const stateColor = props.isDisabled ? 'textDisabled' : props.isSelected ? 'accent' : undefined;
  return (
    <Touchable {...props} style={[styles.cell, props.isSelected && styles.selectedCell]}>
      <View style={styles.symbol}>
        {icon && <Icon name={icon} size={SYMBOL_SIZE} color={stateColor} />}
        {glyphs?.map((glyph, index) => (
          <NotationIcon key={index} glyph={glyph} staffSpace={staffSpace} color={stateColor} />
        ))}
        {text !== undefined && (
          <AppText variant="heading" color={stateColor} allowFontScaling={false}>
            {text}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <AppText
          variant="toolLabel"
          color={stateColor ?? 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={isTextEnlarged && styles.enlargedCaption}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRightWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.hairline,
  },
  // Enlarged capitals would not fit eight cells on a narrow phone.
  enlargedCaption: { textTransform: 'none' },
  selectedCell: { backgroundColor: colors.accentSurface },
  symbol: {
    minWidth: MIN_CONTENT_WIDTH,
    minHeight: SYMBOL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
