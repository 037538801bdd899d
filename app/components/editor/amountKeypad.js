import { Platform } from 'react-native'

/** The keypads that have digits, "/", "-", a space and both decimal marks. A plain number pad lacks most of those. */
export const amountKeypad = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' }),
  autoCorrect: false,
  selectTextOnFocus: true,
}
