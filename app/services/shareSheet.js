import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

const SHARED = 'shared'
// The others are where Expo's libraries leave their copies.
const TEMPORARY = [SHARED, 'Print', 'DocumentPicker', 'ImageManipulator']

function temporaryFile(name) {
  const directory = new Directory(Paths.cache, SHARED, randomUUID())
  directory.create({ intermediates: true })
  return new File(directory, name)
}

/** Writes a temporary file from an async iterable of bytes, one piece at a time. */
async function writePieces({ name, pieces }) {
  const file = temporaryFile(name)
  file.write('')
  const handle = file.open()
  try {
    for await (const piece of pieces) handle.writeBytes(piece)
  } catch (error) {
    handle.close()
    file.delete()
    throw error
  }
  handle.close()
  return file
}

/**
 * Writes `text` or `base64` to a file of this name, for another app to read, and returns its address.
 * That app may read it long afterwards, so each has a folder of its own until the next launch.
 */
export function writeTemporaryFile({ name, text, base64 }) {
  const file = temporaryFile(name)
  file.write(base64 ?? text, { encoding: base64 ? 'base64' : 'utf8' })
  return file.uri
}

/** The file is made whole in the cache first, so that a cancel or a crash leaves no half of one in the folder. */
async function saveIn(folder, file) {
  const made = await writePieces(file)
  const findCopy = () => folder.list().find(({ name }) => name === made.name)
  try {
    if (findCopy()) throw new Error(`The folder already has a file called “${made.name}”.`)
    await made.copy(folder).catch(error => {
      findCopy()?.delete()
      throw error
    })
  } finally {
    made.delete()
  }
}

// On Android, and on iOS.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']

/** Sharing a file is refused where the device can't. Names come from `safeFileName`. */
export const createShareSheet = () => ({
  async shareFile(file) {
    if (!(await isAvailableAsync())) throw new Error('Sharing isn’t available on this device.')
    const uri = file.pieces ? (await writePieces(file)).uri : writeTemporaryFile(file)
    await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name })
  },
  /** A folder to `save(file)` in, or null if none is chosen. The share sheet never says whether a file was kept. */
  async pickFolder() {
    try {
      const folder = await Directory.pickDirectoryAsync()
      return { save: file => saveIn(folder, file) }
    } catch (error) {
      if (CANCELLED.includes(error.code)) return null
      throw error
    }
  },
  async shareText(text) {
    await Share.share({ message: text })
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
