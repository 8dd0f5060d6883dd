import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { MUSIC_GLYPHS, type MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { STAFF_SPACES_PER_EM } from '@/src/engraving/fonts/types';
import { colors, fontFamilies } from '@/src/theme';

export interface NotationIconProps {
  glyph: MusicGlyphName;
  /** The size of a staff space in points. The icon is as large as the glyph's outline. */
  staffSpace?: number;
  color?: keyof typeof colors;
}

/** Draws a Bravura glyph in an `Svg`, since the font's line height is many times the size of a glyph. */
export function NotationIcon({ glyph, staffSpace = 7, color = 'text' }: NotationIconProps) {
  const { codePoint, left, top, right, bottom } = MUSIC_GLYPHS[glyph];
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg
        width={Math.ceil((right - left) * staffSpace) + 2}
        height={Math.ceil((bottom - top) * staffSpace) + 2}
      >
        <Text
          x={1 - left * staffSpace}
          y={1 - top * staffSpace}
          fontFamily={fontFamilies.music}
          fontSize={staffSpace * STAFF_SPACES_PER_EM}
          fill={colors[color]}
        >
          {String.fromCodePoint(codePoint)}
        </Text>
      </Svg>
    </View>
  );
}
