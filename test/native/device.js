/**
 * The phone that the file system, picker and share sheet stand-ins run on. Every test starts with a fresh one, so
 * making the services again within a test is a relaunch.
 *
 *   device.pickNext(textOrBytes, name?)   the picker's next answer; without one, the picker is cancelled
 *   device.receive(textOrBytes, name?)    → the URI with which "Open with" hands that file over
 *   device.receiveStream(bytes, size)     the same from an Android provider that streams, and says it has `size` bytes
 *   device.pickFolderNext()               → the real path of the folder picker's next answer; else it is cancelled
 *   device.pictures = [bytes]             what the camera or the photo picker gives next; without any, it is cancelled
 *   device.pendingPictures = [bytes]      what it gave while Android had ended the app
 *   device.camera                         { asked, answer, granted } for the camera's permission
 *   device.nextDate = date                what Android's date dialog answers; without one, it is dismissed
 *   device.clipboard = { text, html }     what has been copied
 *   device.shared                         [{ uri, name, mimeType, text }] given to the share sheet
 *   device.canShare = false               sharing is unavailable
 *   device.inExpoGo = true                the app runs inside Expo Go, not as a build of its own
 *   device.failWrites() / failWrites(false)   the disk is full, or no longer
 *   device.onOperation = (kind, path) => {}   sees each file operation first; it may throw, or return 'half'
 *   device.path('documents', 'recipes')   the real path of a folder or file; 'cache' is the other root
 */
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

let root = null

export const device = {
  reset() {
    if (root) fs.rmSync(root, { recursive: true, force: true })
    root = null
    Object.assign(this, {
      picks: [],
      folderPicks: [],
      pictures: [],
      pendingPictures: [],
      camera: { asked: 0, answer: true, granted: false },
      nextDate: null,
      clipboard: null,
      shared: [],
      canShare: true,
      inExpoGo: false,
      onOperation: null,
      provided: new Map(),
      streamed: new Map(),
    })
  },

  path(...parts) {
    if (!root) {
      root = fs.mkdtempSync(path.join(os.tmpdir(), 'proofbook-'))
      for (const name of ['documents', 'cache']) fs.mkdirSync(path.join(root, name))
    }
    return path.join(root, ...parts)
  },

  /** Puts a file on the device and returns its `file:` URI. */
  put(parts, content) {
    const target = this.path(...parts)
    fs.mkdirSync(path.dirname(target), { recursive: true })
    fs.writeFileSync(target, content)
    return pathToFileURL(target).href
  },

  pickNext(content, name = 'recipe.json') {
    this.picks.push({ content, name })
  },

  receive(content, name = 'recipe.json') {
    if (process.env.EXPO_OS === 'ios') return this.put(['documents', 'Inbox', name], content)
    const key = randomUUID()
    const uri = `content://com.example.files/document/primary%3ADownload%2F${key}`
    this.put(['other-app', key], content)
    this.provided.set(uri, this.path('other-app', key))
    return uri
  },

  receiveStream(content, size) {
    const uri = `content://com.example.cloud/document/${randomUUID()}`
    this.provided.set(uri, fileURLToPath(this.put(['other-app', randomUUID()], content)))
    this.streamed.set(uri, size)
    return uri
  },

  pickFolderNext() {
    const folder = this.path('other-app', 'Backups')
    fs.mkdirSync(folder, { recursive: true })
    const isAndroid = process.env.EXPO_OS === 'android'
    const uri = isAndroid ? 'content://com.example.files/tree/primary%3ABackups/' : `${pathToFileURL(folder)}/`
    this.provided.set(uri, folder)
    this.folderPicks.push(uri)
    return folder
  },

  failWrites(failing = true) {
    const refuseWrites = kind => {
      if (kind === 'write' || kind === 'copy') throw new Error('No space left on device')
    }
    this.onOperation = failing ? refuseWrites : null
  },
}

device.reset()
