import { getLocales } from 'expo-localization'

export function readDevice() {
  const [{ languageTag, regionCode, decimalSeparator }] = getLocales()
  return { locale: languageTag, region: regionCode, decimalMark: decimalSeparator === ',' ? ',' : '.' }
}
