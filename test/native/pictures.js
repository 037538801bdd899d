/** Stands in for expo-image-picker and expo-image-manipulator, on the pictures of builders/pictures.js. */
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import { imageDimensionsFromData } from 'image-dimensions'

import { encoded, shownIn } from '../builders/pictures'
import { device } from './device'

const cached = (folder, bytes) => device.put(['cache', folder, `${randomUUID()}.jpg`], bytes)

function resultOf(pictures) {
  const assets = pictures.map(bytes => ({ uri: cached('ImagePicker', bytes), fileName: null }))
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null }
}

export async function requestCameraPermissionsAsync() {
  device.camera.asked++
  return { granted: (device.camera.granted = device.camera.answer) }
}

export async function launchCameraAsync() {
  if (!device.camera.granted) throw new Error('Missing camera or camera roll permission')
  return resultOf(device.pictures.splice(0, 1))
}

export const launchImageLibraryAsync = async () => resultOf(device.pictures.splice(0))

export const getPendingResultAsync = async () =>
  device.pendingPictures.length ? resultOf(device.pendingPictures.splice(0)) : null

export const SaveFormat = { JPEG: 'jpeg' }

export const ImageManipulator = {
  manipulate(uri) {
    const bytes = fs.readFileSync(fileURLToPath(uri))
    let size = imageDimensionsFromData(bytes)
    return {
      crop({ originX, originY, width, height }) {
        if (originX + width > size.width || originY + height > size.height) throw new Error('Invalid crop options')
        return this.resize({ width, height })
      },
      resize(to) {
        size = to
        return this
      },
      async renderAsync() {
        if (!shownIn(bytes)) throw new Error('Loading bitmap failed')
        const { width, height } = size
        const saveAsync = async () => ({ uri: cached('ImageManipulator', encoded(shownIn(bytes), { width, height })) })
        return { width, height, saveAsync, release() {} }
      },
      release() {},
    }
  },
}
