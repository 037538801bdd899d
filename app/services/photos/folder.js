import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { readDirectoryAsync } from 'expo-file-system/legacy'

function discard(file) {
  if (file.exists) file.delete()
}

/** The phone's folder for PhotoFiles. */
export function openFolder() {
  const directory = new Directory(Paths.document, 'photos')
  const fileNamed = name => new File(directory, name)
  const ifThere = (name, take) => {
    const file = fileNamed(name)
    return file.exists ? take(file) : null
  }
  return {
    read: async name => ifThere(name, file => file.bytes()),
    async write(name, bytes) {
      const fresh = `${randomUUID()}.new`
      directory.create({ idempotent: true, intermediates: true })
      try {
        fileNamed(fresh).write(bytes)
        if (fileNamed(fresh).size !== bytes.length) throw new Error('The storage may be full.')
        discard(fileNamed(name))
        await fileNamed(fresh).move(fileNamed(name))
      } catch (error) {
        // Android copies when it can't rename, and may stop halfway.
        if (fileNamed(name).size !== bytes.length) discard(fileNamed(name))
        discard(fileNamed(fresh))
        throw error
      }
    },
    remove: async name => discard(fileNamed(name)),
    // `Directory.list` would hold up the launch while it made a native object for each of thousands.
    names: async () => (directory.exists ? readDirectoryAsync(directory.uri) : []),
    sizeOf: async name => ifThere(name, file => file.size) ?? 0,
    weigh: async () => (directory.exists ? directory.info().size : 0),
    address: async name => ifThere(name, file => file.uri),
    whileAlone: work => work(),
  }
}
