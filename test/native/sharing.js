/** Stands in for expo-sharing. What was shared is in `device.shared`; `device.canShare` turns sharing off. */
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { device } from './device'

export const isAvailableAsync = async () => device.canShare

// Like the real one, this resolves whether or not the cook goes through with it.
export async function shareAsync(uri, { mimeType } = {}) {
  if (!device.canShare) throw new Error('The method or property Sharing.shareAsync is not available')
  if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported')
  const file = fileURLToPath(uri)
  if (!file.startsWith(device.path())) throw new Error('Not allowed to read file under given URL.')
  device.shared.push({ uri, name: path.basename(file), mimeType, text: fs.readFileSync(file, 'utf8') })
}
