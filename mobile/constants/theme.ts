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

/** Whatever rests on delayed data is grey. */
export const signalColor = (signal: keyof typeof signalColors, delayed: boolean) =>
  signalColors[delayed ? 'unknown' : signal];

export const mapColors = {
  land: '#150c07',
  water: '#0e1a21',
  park: '#181509',
  street: '#3a2a1d',
  mainRoad: '#54402d',
  casing: '#0b0503',
  label: '#b9ad9c',
  vehicle: '#ffffff',
  carPark: '#2563eb',
  zoneFill: 'rgba(96,165,250,0.13)',
  zoneEdge: 'rgba(96,165,250,0.6)',
} as const;

/** Parts of the driving screen that imitate the road's own signs. */
export const roadColors = {
  housing: '#0b0503',
  lampOff: '#33251b',
  sign: '#ffffff',
  signRing: '#d91e18',
  warning: '#b80f0a',
  zone: '#1d4ed8',
} as const;

export const radii = { tile: 8, card: 12, button: 14, chip: 20, sheet: 24 } as const;

export const rounded = (kind: keyof typeof radii) =>
  ({ borderRadius: radii[kind], borderCurve: 'continuous' }) as const;

export const spacing = { hair: 4, tight: 8, between: 12, edge: 16, group: 24 } as const;

export const touchSize = { standard: 44, driving: 64 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const TABULAR = ['tabular-nums' as const];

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
  countdown: { fontFamily: fonts.bold, fontSize: 68, fontVariant: TABULAR },
  advice: { fontFamily: fonts.bold, fontSize: 32, fontVariant: TABULAR },
} as const;
