// expo-image-manipulator's web build resamples in JavaScript, and encodes a full-size PNG on the way.
export async function redraw(bytes, planFor) {
  const upright = await createImageBitmap(new Blob([bytes])).catch(() => {
    throw new Error('It is damaged, or of a kind that this browser can’t read.')
  })
  try {
    const size = { width: upright.width, height: upright.height }
    const { width, height, quality, crop = { x: 0, y: 0, ...size } } = planFor(size)
    const canvas = new OffscreenCanvas(width, height)
    // A JPEG has no transparency, which would come out black.
    const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' })
    context.fillRect(0, 0, width, height)
    context.drawImage(upright, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height)
    return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer())
  } finally {
    upright.close()
  }
}
