import { DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3LightTheme } from 'react-native-paper'

import { colors, fonts } from './tokens'

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.sans, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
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
