import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { Platform } from 'react-native'

/** Decodes a picture, which both platforms turn upright as they load it, and encodes it again by `planFor(itsSize)`. */
export async function redraw(bytes, planFor) {
  // The library's own folder, which each launch clears.
  const directory = new Directory(Paths.cache, 'ImageManipulator')
  directory.create({ idempotent: true, intermediates: true })
  const files = [new File(directory, randomUUID())]
  // Bitmaps are native memory, which the garbage collector is in no hurry over.
  const natives = []
  const held = native => (natives.push(native), native)
  try {
    files[0].write(bytes)
    const context = held(ImageManipulator.manipulate(files[0].uri))
    const upright = await context.renderAsync().then(held, () => {
      throw new Error('It is damaged, or of a kind that this device can’t read.')
    })
    const { width, height, quality, crop } = planFor({ width: upright.width, height: upright.height })
    if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height })
    // Android blends only four neighbouring pixels, so more than halving at once would skip some.
    const halvings = Platform.OS === 'android' ? Math.ceil(Math.log2((crop ?? upright).width / width)) - 1 : 0
    for (let times = 2 ** halvings; times > 1; times /= 2)
      context.resize({ width: width * times, height: height * times })
    const drawn = held(await context.resize({ width, height }).renderAsync())
    files.push(new File((await drawn.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri))
    return await files[1].bytes()
  } finally {
    for (const native of natives) native.release()
    for (const file of files) if (file.exists) file.delete()
  }
}
