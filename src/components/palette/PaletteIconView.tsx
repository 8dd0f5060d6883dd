import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { NotationIcon } from '@/src/components/controls/NotationIcon';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import type { colors } from '@/src/theme';

import type { PaletteIcon } from './paletteItem';

/** Every icon takes this height, so that the captions of a row line up. */
const ICON_HEIGHT = 24;

export interface PaletteIconViewProps {
  icon: PaletteIcon;
  color: keyof typeof colors;
}

function TimeSignatureNumber({ value, color }: { value: number; color: keyof typeof colors }) {
  return (
    <View style={styles.digits}>
      {[...String(value)].map((digit, index) => (
        <NotationIcon key={index} glyph={`timeSig${digit}` as MusicGlyphName} color={color} />
      ))}
    </View>
  );
}

export function PaletteIconView({ icon, color }: PaletteIconViewProps) {
  return (
    <View aria-hidden style={styles.box}>
      {'glyph' in icon && <NotationIcon glyph={icon.glyph} staffSpace={icon.staffSpace} color={color} />}
      {'symbol' in icon && <Icon name={icon.symbol} size={22} color={color} />}
      {'text' in icon && (
        <AppText
          variant="heading"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={icon.isItalic && styles.italic}
        >
          {icon.text}
        </AppText>
      )}
      {'timeSignature' in icon &&
        icon.timeSignature.map((value, index) => (
          <TimeSignatureNumber key={index} value={value} color={color} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: ICON_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  digits: { flexDirection: 'row' },
  italic: { fontStyle: 'italic' },
});
