import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'

export const createPicker = () => ({
  /** The chosen file's URI, or null. Any type is offered, since messengers and mail change them. */
  async pick() {
    // Android reads the original in place; a copy would take in a whole video before its size could be refused.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' })
    return assets?.[0].uri ?? null
  },
})
