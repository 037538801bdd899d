/**
 * The native half of expo-file-system, over real temporary files. The library's own JavaScript runs on top of it.
 * It follows the Swift and Kotlin source, and refuses what either refuses. Its controls are in device.js.
 */
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { device } from './device'

const onAndroid = () => process.env.EXPO_OS === 'android'

function pathOf(uri) {
  if (uri.startsWith('content:') && onAndroid()) return device.provided.get(uri) ?? device.path('other-app', 'gone')
  // As java.net.URI does.
  if (onAndroid() && /[ "<>[\\\]^`{|}]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`)
  const resolved = fileURLToPath(uri)
  const isOwn = resolved.startsWith(device.path()) && !resolved.startsWith(device.path('expo-go-cache'))
  if (!isOwn) throw new Error(`Missing permission for uri ${uri}`)
  return resolved
}

const statOf = uri => fs.statSync(pathOf(uri), { throwIfNoEntry: false })
const firstHalf = bytes => bytes.subarray(0, bytes.length >> 1)

/** Announces an operation and gives its path. Only a write or a move can be done by half; others just fail. */
function begin(kind, uri, doHalf) {
  const target = pathOf(uri)
  if (device.onOperation?.(kind, target) !== 'half') return target
  doHalf?.(target)
  throw new Error('Input/output error')
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri
  }

  validatePath() {
    if (!onAndroid() && !this.uri.startsWith('file:')) throw new Error('wrong type: not a file URL')
  }

  delete() {
    if (!statOf(this.uri)) throw new Error('Unable to delete file or directory: path does not exist')
    fs.rmSync(begin('delete', this.uri), { recursive: true })
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return statOf(this.uri)?.isFile() ?? false
  }

  get size() {
    return device.streamed.get(this.uri) ?? statOf(this.uri)?.size ?? null
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(begin('read', this.uri)))
  }

  async text() {
    const bytes = fs.readFileSync(begin('read', this.uri))
    const text = bytes.toString()
    // Android keeps a byte-order mark and replaces bad bytes; iOS drops the one and throws on the other.
    if (onAndroid()) return text
    if (!bytes.equals(Buffer.from(text))) throw new Error("The file couldn't be opened: its text encoding is unknown")
    return text.replace(/^\ufeff/, '')
  }

  write(content, { encoding = 'utf8' } = {}) {
    const bytes = Buffer.from(content, encoding)
    const writeHalf = target => fs.writeFileSync(target, firstHalf(bytes))
    fs.writeFileSync(begin('write', this.uri, writeHalf), bytes)
  }

  open(mode) {
    const { uri, size } = this
    if (uri.startsWith('content:')) throw new Error(`File handle is not supported for ${uri}`)
    if (size === null) throw new Error('Unable to open a file handle: no such file')
    return {
      size,
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - this.offset)))
        const descriptor = fs.openSync(begin('readPart', uri), 'r')
        this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset)
        fs.closeSync(descriptor)
        return bytes
      },
      writeBytes(bytes) {
        if (mode === 'r') throw new Error('File opened read-only')
        const put = (target, part) => {
          const descriptor = fs.openSync(target, 'r+')
          this.offset += fs.writeSync(descriptor, part, 0, part.length, this.offset)
          fs.closeSync(descriptor)
        }
        const writeHalf = target => put(target, firstHalf(bytes))
        put(begin('write', uri, writeHalf), bytes)
      },
      close() {},
    }
  }

  async copy(destination) {
    const isFolder = destination instanceof FileSystemDirectory
    const target = path.join(pathOf(destination.uri), isFolder ? path.basename(pathOf(this.uri)) : '')
    if (fs.existsSync(target)) throw new Error('Destination already exists')
    const source = begin('copy', this.uri, from => fs.writeFileSync(target, firstHalf(fs.readFileSync(from))))
    // Android copies as many bytes as the source's channel has, and a stream's has none.
    fs.writeFileSync(target, device.streamed.has(this.uri) ? '' : fs.readFileSync(source))
  }

  async move(destination) {
    if (destination.exists) throw new Error('Destination already exists')
    const target = pathOf(destination.uri)
    // Android copies the bytes when it can't rename.
    const copyHalf = source => fs.writeFileSync(target, firstHalf(fs.readFileSync(source)))
    fs.renameSync(begin('move', this.uri, copyHalf), target)
    this.uri = destination.uri
  }
}

class FileSystemDirectory extends FileSystemPath {
  get exists() {
    return statOf(this.uri)?.isDirectory() ?? false
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create file or directory: it already exists')
    if (!this.exists) fs.mkdirSync(begin('create', this.uri), { recursive: intermediates })
  }

  listAsRecords() {
    const directory = begin('list', this.uri)
    const uriOf = name => {
      if (!this.uri.startsWith('content:')) return pathToFileURL(path.join(directory, name)).href
      const uri = `${this.uri}document/${encodeURIComponent(`primary:${path.basename(directory)}/${name}`)}`
      device.provided.set(uri, path.join(directory, name))
      return uri
    }
    return fs.readdirSync(directory, { withFileTypes: true }).map(entry => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(entry.name),
    }))
  }

  info() {
    if (!this.exists) return { exists: false, uri: this.uri }
    const directory = begin('info', this.uri)
    const files = fs.readdirSync(directory)
    const size = files.reduce((sum, name) => sum + fs.statSync(path.join(directory, name)).size, 0)
    return { exists: true, uri: this.uri, files, size, modificationTime: Math.floor(statOf(this.uri).mtimeMs) }
  }
}

/** From expo-file-system/legacy, which reads a provider's stream to its end. */
export async function copyAsync({ from, to }) {
  fs.copyFileSync(begin('copy', from), pathOf(to))
}

export const readDirectoryAsync = async uri => fs.readdirSync(begin('list', uri))

export default {
  FileSystemFile,
  FileSystemDirectory,
  async pickDirectoryAsync() {
    if (device.folderPicks.length) return { uri: device.folderPicks.shift() }
    const code = onAndroid() ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED'
    throw Object.assign(new Error('File picking was cancelled by the user'), { code })
  },
  get documentDirectory() {
    return `${pathToFileURL(device.path('documents'))}/`
  },
  get cacheDirectory() {
    return `${pathToFileURL(device.path('cache'))}/`
  },
}
