import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  screen: '#120905',
  bar: '#170d08',
  card: '#1f130c',
  inset: '#2b1f16',
  pressed: '#3d2919',
  accent: '#e69c3a',
  accentPressed: '#c9832a',
  accentTint: 'rgba(230,156,58,0.16)',
  onAccent: '#120905',
  text: '#ece3d6',
  /** Reaches 4.5:1 on screen, bar and card only. On inset, use `soft`. */
  muted: '#8b7e6d',
  soft: '#b9ad9c',
  hairline: 'rgba(255,255,255,0.08)',
  scrim: 'rgba(0,0,0,0.6)',
  live: '#22c55e',
  stale: '#f59e0b',
  error: '#ef4444',
  information: '#3b82f6',
} as const;

/** Lamps, arrows and markers. Each reaches 7:1 on a card, and none is the accent. */
export const signalColors = {
  green: '#3ddc84',
  amber: '#ffd21f',
  red: '#ff7a70',
  unknown: '#b9ad9c',
} as const;

export const radii = { tile: 8, card: 12, button: 14, chip: 20, sheet: 24 } as const;

export const rounded = (kind: keyof typeof radii) =>
  ({ borderRadius: radii[kind], borderCurve: 'continuous' }) satisfies ViewStyle;

export const spacing = { hair: 4, tight: 8, between: 12, edge: 16, group: 24 } as const;

export const touchSize = { standard: 44, driving: 64 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 26 },
  header: { fontFamily: fonts.semibold, fontSize: 17 },
  title: { fontFamily: fonts.semibold, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 15 },
  caption: { fontFamily: fonts.regular, fontSize: 12 },
  section: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  countdown: { fontFamily: fonts.bold, fontSize: 68, fontVariant: ['tabular-nums'] },
  advice: { fontFamily: fonts.bold, fontSize: 32, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
