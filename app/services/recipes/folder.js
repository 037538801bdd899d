import { Mutex } from 'async-mutex'
import { Directory, File, Paths } from 'expo-file-system'

/** The phone's folder for RecipeStore. Its path is worked out at each launch, since iOS moves it between updates. */
export function openFolder() {
  const directory = new Directory(Paths.document, 'recipes')
  const index = new File(Paths.document, 'library-index.json')
  const mutex = new Mutex()
  // `move` repoints a File at its target, so none is kept.
  const fileNamed = name => new File(directory, name)
  const textOf = async file => (file.exists ? file.text() : null)

  return {
    read: name => textOf(fileNamed(name)),
    exists: async name => fileNamed(name).exists,
    move: async (from, to) => fileNamed(from).move(fileNamed(to)),
    async write(name, text) {
      directory.create({ idempotent: true, intermediates: true })
      fileNamed(name).write(text)
    },
    async remove(name) {
      const file = fileNamed(name)
      if (file.exists) file.delete()
    },
    // Unlike `info`, `list` throws when it fails, but it makes a native object for every file.
    names: async () => (directory.exists ? directory.list().map(entry => entry.name) : []),
    async fingerprint() {
      if (!directory.exists) return 'empty'
      const { files, size, modificationTime } = directory.info()
      return `${files.length} ${size} ${modificationTime}`
    },
    readIndex: () => textOf(index),
    writeIndex: async text => index.write(text),
    exclusively: work => mutex.runExclusive(work),
    openExternal: uri => new File(uri),
  }
}
