import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

const SHARED = 'shared'
// The other two are where expo-print and expo-document-picker leave their copies.
const TEMPORARY = [SHARED, 'Print', 'DocumentPicker']

async function share(name, mimeType, fill) {
  if (!(await isAvailableAsync())) return false
  // The receiver may read the file long after the sheet closes, so each has a folder of its own until the next launch.
  const directory = new Directory(Paths.cache, SHARED, randomUUID())
  directory.create({ intermediates: true })
  const file = new File(directory, name)
  await fill(file)
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
  return true
}

/** Each way of sharing resolves to false where it is unavailable. Names come from `safeFileName`. */
export const createSharing = () => ({
  shareFile: ({ name, text, mimeType }) => share(name, mimeType, file => file.write(text)),
  shareExistingFile: ({ uri, name, mimeType }) => share(name, mimeType, file => new File(uri).copy(file)),
  async shareText(text) {
    await Share.share({ message: text })
    return true
  },
  async clearTemporaryFiles() {
    for (const name of TEMPORARY) {
      try {
        new Directory(Paths.cache, name).delete()
      } catch {
        // There was none, or the next launch tries again.
      }
    }
  },
})
