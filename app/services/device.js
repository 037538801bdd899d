import { selectionAsync } from 'expo-haptics'
import { getLocales } from 'expo-localization'

export function readDevice() {
  const [{ languageTag, regionCode, decimalSeparator }] = getLocales()
  return { locale: languageTag, region: regionCode, decimalMark: decimalSeparator === ',' ? ',' : '.' }
}

export const haptics = {
  // A tick counts whether or not the device can buzz.
  tick: () => selectionAsync().catch(() => {}),
}
