import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'

export const createPicker = () => ({
  /** The chosen files as `{ uri, name }`; none if it was cancelled. Any type is offered, since messengers change them. */
  async pick() {
    // Android's are copied one at a time, once their size is known.
    const copyToCacheDirectory = Platform.OS === 'ios'
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory })
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }))
  },
})
