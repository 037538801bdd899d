const palette = {
  terracotta: '#d97757',
  brick: '#ad4d2b',
  blush: '#f7e4db',
  cream: '#efede3',
  sand: '#dcd8c8',
  stone: '#8c8671',
  olive: '#706b57',
  ink: '#292521',
  paper: '#fafaf7',
  white: '#ffffff',
}

export const colors = {
  page: palette.paper,
  surface: palette.cream,
  field: palette.white,
  ink: palette.ink,
  muted: palette.olive,
  // Terracotta is for shapes only: it is too light under or as text, where `accent` stands in.
  brand: palette.terracotta,
  accent: palette.brick,
  accentTint: palette.blush,
  onAccent: palette.white,
  rule: palette.sand,
  outline: palette.stone,
  error: '#b3261e',
  added: '#1f5c2e',
  addedTint: '#e3f1e0',
  removed: '#9b2318',
  removedTint: '#fbe5e1',
  changedTint: '#fbeec1',
  scrim: 'rgba(41, 37, 33, 0.5)',
}

export const space = { xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24 }

export const radius = { card: 12, button: 5, chip: 28, round: 999 }

export const size = { target: 44, readingWidth: 720, tablet: 700 }

export const shadow = '0 4px 14px rgba(41, 37, 33, 0.22)'

// Phones fall back by themselves for letters that a font lacks; a browser would pick its serif.
const orSans = family => (process.env.EXPO_OS === 'web' ? `${family}, sans-serif` : family)

export const fonts = {
  serif: 'EBGaramond_400Regular',
  sans: orSans('AtkinsonHyperlegible_400Regular'),
  bold: orSans('AtkinsonHyperlegible_700Bold'),
}

export const type = {
  display: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 37 },
  title: { fontFamily: fonts.serif, fontSize: 25, lineHeight: 33 },
  heading: { fontFamily: fonts.serif, fontSize: 21, lineHeight: 26 },
  // For reading at arm's length.
  huge: { fontFamily: fonts.sans, fontSize: 36, lineHeight: 48 },
  large: { fontFamily: fonts.sans, fontSize: 26, lineHeight: 35 },
  medium: { fontFamily: fonts.sans, fontSize: 21, lineHeight: 28 },
  mediumStrong: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28 },

  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 17 },
}
