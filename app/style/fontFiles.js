// Imported by subpath: the packages' entry points would bundle every weight.
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular'

import IconFont from './IconFont'

export const fontFiles = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  EBGaramond_400Regular,
  ...IconFont.font,
}
