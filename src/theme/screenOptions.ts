import { colors, radii } from '.';

export const stackScreenOptions = {
  headerStyle: { backgroundColor: colors.screen },
  headerTintColor: colors.accent,
  headerTitleStyle: { color: colors.text },
  headerShadowVisible: false,
  contentStyle: { backgroundColor: colors.screen },
} as const;

/** One detent: Android lays a sheet out at its largest detent, so a smaller one would hide the footer. */
export const sheetScreenOptions = {
  presentation: 'formSheet' as const,
  sheetGrabberVisible: true,
  sheetAllowedDetents: [0.94],
  sheetCornerRadius: radii.sheet,
};
