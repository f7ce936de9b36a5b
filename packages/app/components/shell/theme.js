import { COLORS, FONT_FAMILIES } from '@demitasse/core'
import Feather from '@expo/vector-icons/Feather'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { DarkTheme } from '@react-navigation/native'

export const FONT_ASSETS = {
  ...Feather.font,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.strong]: Inter_600SemiBold,
}

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.surface,
    text: COLORS.primary,
    border: COLORS.line,
    notification: COLORS.accent,
  },
  fonts: {
    regular: { fontFamily: FONT_FAMILIES.regular },
    medium: { fontFamily: FONT_FAMILIES.medium },
    bold: { fontFamily: FONT_FAMILIES.strong },
    heavy: { fontFamily: FONT_FAMILIES.strong },
  },
}
