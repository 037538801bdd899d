import { randomUUID } from 'expo-crypto'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { copyAsync } from 'expo-file-system/legacy'

import { LIMITS } from '../../domain/recipe'

// Cleared at each launch, with the picker's own copies.
const COPIES = 'DocumentPicker'

/** Deletes the app's own copy of a file. iOS hands over "Open with" as one in the Inbox, and leaves it there for good. */
function dropCopy({ uri, name }) {
  try {
    if (uri.includes('/Inbox/')) new File(Paths.document, 'Inbox', name).delete()
    if (uri.includes(`/${COPIES}/`)) new File(Paths.cache, COPIES, name).delete()
  } catch {
    // It was another app's folder, or the copy stays; the import is unaffected.
  }
}

async function copyOf(file) {
  const directory = new Directory(Paths.cache, COPIES)
  directory.create({ idempotent: true, intermediates: true })
  const copy = new File(directory, randomUUID())
  // `File.copy` asks the provider's channel for its size, and so copies nothing from one that streams.
  await copyAsync({ from: file.uri, to: copy.uri })
  return copy
}

async function wholeReader(source) {
  const bytes = await source.bytes()
  return { size: bytes.length, read: (start, end) => bytes.slice(start, end), close() {} }
}

// `File.slice` would read the whole file.
function slicingReader(file) {
  const handle = file.open(FileMode.ReadOnly)
  return {
    size: handle.size,
    read(start, end) {
      handle.offset = start
      return handle.readBytes(end - start)
    },
    close() {
      handle.close()
      dropCopy(file)
    },
  }
}

const NOTHING_ARRIVED = 'Nothing arrived from the app that holds it. Save it on this device, and import it from there.'

async function readerOf(source, checkSize) {
  const { size } = source
  checkSize(size)
  const isProvided = source.uri.startsWith('content:')
  // A provider gives 0 for a size that it doesn't know.
  const isSmall = size !== null && size <= LIMITS.importBytes && (size > 0 || !isProvided)
  // Android gives no handle on a file that a messenger or mail provides.
  const reader = isSmall ? await wholeReader(source) : slicingReader(isProvided ? await copyOf(source) : source)
  if (reader.size || !size) return reader
  reader.close()
  throw new Error(NOTHING_ARRIVED)
}

/** A file from elsewhere, to be read in slices. A large one is never wholly in memory. `checkSize` may refuse it. */
export async function openExternal(uri, checkSize) {
  const source = new File(uri)
  try {
    const { size, read, close } = await readerOf(source, checkSize)
    const within = offset => Math.min(offset, size)
    return {
      // An Android provider's address seldom ends in the file's name.
      name: uri.startsWith('file:') ? source.name : '',
      size,
      slice: (start, end) => ({ arrayBuffer: async () => read(within(start), within(end)) }),
      close() {
        close()
        dropCopy(source)
      },
    }
  } catch (error) {
    dropCopy(source)
    throw error
  }
}
