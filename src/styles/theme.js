import { DarkTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme } from 'react-native-paper'

import { colors } from './colors'
import { CORNER } from './sizes'
import { fonts } from './type'

export const paperTheme = {
  ...MD3DarkTheme,
  roundness: CORNER,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.amber,
    onPrimary: colors.ground,
    background: colors.ground,
    surface: colors.panel,
    onSurface: colors.text,
    onSurfaceVariant: colors.quiet,
    outline: colors.outline,
    error: colors.red,
    backdrop: colors.scrim
  }
}

export const stackTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.amber,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.line
  }
}
