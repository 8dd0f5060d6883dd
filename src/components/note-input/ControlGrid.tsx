import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { NotationIcon } from '@/src/components/controls/NotationIcon';
import { Touchable, type TouchableProps } from '@/src/components/controls/Touchable';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { colors, sizes } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

export const CONTROL_ROW_HEIGHT = 46;
const SYMBOL_SIZE = 22;
const MAX_CAPTION_SCALE = 1.3;
/** Cells are equally wide, except that a caption with more letters than this widens its cell. */
const CAPTION_LENGTH_PER_SHARE = 6;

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
  const widthShare = Math.max(1, (caption?.length ?? 0) / CAPTION_LENGTH_PER_SHARE);
  const stateColor = props.isDisabled ? 'textDisabled' : props.isSelected ? 'accent' : undefined;
  return (
    <Touchable
      {...props}
      style={[styles.cell, { flex: widthShare }, props.isSelected && styles.selectedCell]}
    >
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
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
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
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRightWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.hairline,
  },
  selectedCell: { backgroundColor: colors.accentSurface },
  symbol: { minHeight: SYMBOL_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
