import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable, type TouchableProps } from '@/src/components/controls/Touchable';
import { colors, radii, sizes } from '@/src/theme';

const GLYPH_SIZE = 24;
const CIRCLE_DIAMETER = 38;

/** Drawn here because the Material symbols have no metronome, and only outlines of play and stop. */
const GLYPHS = {
  play: { path: 'M9 6.5v11l9-5.5z', isSolid: true },
  stop: { path: 'M7.5 7.5h9v9h-9z', isSolid: true },
  metronome: { path: 'M15.5 8.5 14 4h-4L5 20h14l-1.9-6.1M6.5 16h11M12 16l7.5-9.5', isSolid: false },
};

export interface TransportButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  glyph: keyof typeof GLYPHS;
  color?: keyof typeof colors;
  /** Draws the glyph on an accent circle. */
  isFilled?: boolean;
}

export function TransportButton({
  glyph,
  color = 'accent',
  isFilled = false,
  ...props
}: TransportButtonProps) {
  const { path, isSolid } = GLYPHS[glyph];
  const ink = colors[isFilled ? 'onAccent' : color];
  return (
    <Touchable {...props} style={[styles.button, props.isSelected && styles.selected]}>
      <View aria-hidden style={[styles.circle, isFilled && styles.filled]}>
        <Svg width={GLYPH_SIZE} height={GLYPH_SIZE}>
          <Path
            d={path}
            fill={isSolid ? ink : 'none'}
            stroke={ink}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: (sizes.touchTarget - CIRCLE_DIAMETER) / 2, borderRadius: radii.control },
  selected: { backgroundColor: colors.accentSurface },
  circle: { padding: (CIRCLE_DIAMETER - GLYPH_SIZE) / 2, borderRadius: radii.pill },
  filled: { backgroundColor: colors.accent },
});
