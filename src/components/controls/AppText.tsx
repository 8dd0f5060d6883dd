import { Text, type TextProps } from 'react-native';

import { colors, textStyles } from '@/src/theme';

const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof typeof colors;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
