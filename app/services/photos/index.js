import { CryptoDigestAlgorithm, digest } from 'expo-crypto'

import { openFolder } from './folder'
import { PhotoFiles } from './PhotoFiles'
import { redraw } from './redraw'

async function hash(bytes) {
  const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
  return Array.from(sum, byte => byte.toString(16).padStart(2, '0')).join('')
}

// The arrow keeps the manipulator from loading at start-up.
export const createPhotoFiles = () => new PhotoFiles(openFolder(), { hash, redraw: (...given) => redraw(...given) })
