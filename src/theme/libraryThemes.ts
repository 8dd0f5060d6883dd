import { DarkTheme } from 'expo-router/react-navigation';
import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors } from '.';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentSurface,
    onPrimaryContainer: colors.accent,
    secondary: colors.accent,
    secondaryContainer: colors.accentSurface,
    onSecondaryContainer: colors.accent,
    background: colors.screen,
    surface: colors.card,
    surfaceVariant: colors.control,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.control,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.controlRaised,
    outlineVariant: colors.hairline,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.control,
      level5: colors.control,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.screen,
    card: colors.screen,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accent,
  },
};
