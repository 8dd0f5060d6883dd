import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform, View } from 'react-native';

import { colors } from '@/src/theme';
import { ICONS, type IconName } from '@/src/theme/icons';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof typeof colors;
}

export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const [ios, android] = ICONS[name];
  // On Android a symbol is text, which the system text size would enlarge past its box.
  const symbolSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android, web: android }}
        size={symbolSize}
        tintColor={colors[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
