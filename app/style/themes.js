import { DefaultTheme } from '@react-navigation/native'
// Paper's Babel plugin doesn't know `MD3LightTheme`, and for such a name it bundles the whole library.
import { configureFonts, DefaultTheme as PaperTheme } from 'react-native-paper'

import { colors, fonts } from './tokens'

export const paperTheme = {
  ...PaperTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.sans, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...PaperTheme.colors,
    primary: colors.accent,
    background: colors.page,
    surface: colors.page,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.rule,
    error: colors.error,
  },
}

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.surface,
    text: colors.ink,
  },
}
