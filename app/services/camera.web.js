import { getDocumentAsync } from 'expo-document-picker'

/** A phone's browser offers its camera in the file chooser. expo-image-picker's would refuse all for one bad file. */
export const createCamera = () => ({
  canTake: false,
  async pick() {
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false })
    return (assets ?? []).map(({ uri, file }) => {
      URL.revokeObjectURL(uri)
      return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
    })
  },
  recover: async () => [],
  dropCopies() {},
})
