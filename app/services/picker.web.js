import { getDocumentAsync } from 'expo-document-picker'

import { holdPickedFile } from './pickedFiles'

export const createPicker = () => ({
  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false })
    return (assets ?? []).map(asset => ({ uri: holdPickedFile(asset), name: asset.name }))
  },
})
