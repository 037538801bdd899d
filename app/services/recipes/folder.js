import { Mutex } from 'async-mutex'
import { Directory, File, Paths } from 'expo-file-system'

import { openExternal } from './externalFile'

async function textOf(file) {
  if (!file.exists) return null
  // iOS throws on a file cut inside a character, which has to read as damage and not as failing storage.
  return file.text().catch(async () => new TextDecoder().decode(await file.bytes()))
}

async function discard(file) {
  if (file.exists) file.delete()
}

// On iOS, `write` appends with a call that raises an Objective-C exception on a full disk. A handle throws an error.
async function append(file, text) {
  if (!file.exists) return
  const handle = file.open()
  try {
    handle.offset = handle.size
    handle.writeBytes(new TextEncoder().encode(text))
  } finally {
    handle.close()
  }
}

/** The phone's folder for RecipeStore. Its path is worked out at each launch, since iOS moves it between updates. */
export function openFolder() {
  const directory = new Directory(Paths.document, 'recipes')
  const index = new File(Paths.document, 'library-index.json')
  const mutex = new Mutex()
  // `move` repoints a File at its target, so none is kept.
  const fileNamed = name => new File(directory, name)

  return {
    read: name => textOf(fileNamed(name)),
    exists: async name => fileNamed(name).exists,
    move: async (from, to) => fileNamed(from).move(fileNamed(to)),
    async write(name, text) {
      directory.create({ idempotent: true, intermediates: true })
      fileNamed(name).write(text)
    },
    remove: name => discard(fileNamed(name)),
    // Unlike `info`, `list` throws when it fails, but it makes a native object for every file.
    names: async () => (directory.exists ? directory.list().map(entry => entry.name) : []),
    // A file weighs its bytes, and one more so that an empty one counts.
    async weigh(names) {
      if (names) return names.map(fileNamed).reduce((sum, file) => sum + (file.exists ? file.size + 1 : 0), 0)
      if (!directory.exists) return 0
      const { files, size } = directory.info()
      return size + files.length
    },
    readIndex: () => textOf(index),
    writeIndex: async text => index.write(text),
    appendIndex: text => append(index, text),
    removeIndex: () => discard(index),
    exclusively: work => mutex.runExclusive(work),
    openExternal,
  }
}
