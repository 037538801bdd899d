/** Stands in for expo-document-picker. It answers with what `device.pickNext` queued, or else is cancelled. */
import { randomUUID } from 'node:crypto'
import path from 'node:path'

import { device } from './device'

let isOpen = false

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (isOpen) throw new Error('Different document picking in progress. Await other document picking first.')
  isOpen = true
  const pick = await device.picks.shift()
  isOpen = false
  if (!pick) return { canceled: true, assets: null }
  const { content, name } = pick
  const uri = copyToCacheDirectory
    ? device.put(['cache', 'DocumentPicker', randomUUID() + path.extname(name)], content)
    : device.receive(content, name)
  // Providers often know neither the size nor the type.
  return { canceled: false, assets: [{ uri, name, size: null, mimeType: 'application/octet-stream' }] }
}
