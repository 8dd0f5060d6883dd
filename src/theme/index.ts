import { StyleSheet, type TextStyle } from 'react-native';

export const colors = {
  screen: '#0a0a0a',
  card: '#1a1a1a',
  control: '#2a2a2a',
  controlRaised: '#444448',
  hairline: '#2a2a2a',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  pressed: 'rgba(255, 255, 255, 0.1)',
  transparent: 'transparent',

  text: '#ffffff',
  textSecondary: '#9999aa',
  /** Not on `control`, where its contrast is 4.2:1. */
  textMuted: '#8888a0',
  textDisabled: '#555566',

  accent: '#ff6600',
  accentSurface: 'rgba(255, 102, 0, 0.14)',
  onAccent: '#000000',
  danger: '#ff6b61',
  dangerSurface: 'rgba(255, 107, 97, 0.14)',

  page: '#ffffff',
  whiteKey: '#f4f4f1',
  whiteKeyLabel: '#5c5c66',
  blackKey: '#161616',
  fret: '#3a3a3e',
  string: '#6b6b76',
  nut: '#c8c8c8',
} as const;

export interface ScoreColors {
  readonly background: string;
  readonly ink: string;
  readonly selection: string;
  readonly selectionSurface: string;
  readonly outOfRange: string;
}

/** The night colours apply on screen only; exports are black on white. */
export const scoreColors = {
  day: {
    background: '#fbf9f4',
    ink: '#111111',
    selection: '#c2410c',
    selectionSurface: 'rgba(255, 102, 0, 0.16)',
    outOfRange: '#d11a2a',
  },
  night: {
    background: '#111111',
    ink: '#fbf9f4',
    selection: colors.accent,
    selectionSurface: 'rgba(255, 102, 0, 0.22)',
    outOfRange: '#ff5c6c',
  },
} as const satisfies Record<string, ScoreColors>;

export const spacing = { tiny: 4, small: 8, gap: 10, card: 14, screen: 16, section: 24 } as const;

export const radii = { small: 8, control: 10, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  /** A button under a centred message. */
  actionWidth: 220,
  hairline: StyleSheet.hairlineWidth,
  /** Lists and forms stay this narrow on a tablet. */
  maxContentWidth: 720,
  /** Space after a list so that its last row scrolls clear of a floating tab bar. */
  tabBarClearance: 104,
} as const;

export const DOUBLE_TAP_INTERVAL_MS = 300;

export const fontFamilies = { mono: 'JetBrainsMono-Medium', music: 'Bravura' } as const;

export const textStyles = {
  largeTitle: { fontSize: 32, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  control: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 12, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  toolLabel: { fontSize: 10, fontWeight: '600', letterSpacing: 0.2, textTransform: 'uppercase' },
  value: { fontFamily: fontFamilies.mono, fontSize: 14 },
  metadata: { fontFamily: fontFamilies.mono, fontSize: 11, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
