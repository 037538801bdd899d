import { getDocumentAsync } from 'expo-document-picker'

import { holdPickedFile } from './pickedFiles'

export const createPicker = () => ({
  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false })
    return assets?.length ? holdPickedFile(assets[0]) : null
  },
})
