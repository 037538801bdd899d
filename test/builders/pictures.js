// Pictures that have a JPEG's structure and no pixels, for the stand-ins. Real ones are decoded in the browser tests.

export const segment = (code, content) => {
  const body = Buffer.from(content)
  return Buffer.concat([Buffer.from([0xff, code, (body.length + 2) >> 8, (body.length + 2) & 255]), body])
}

/** `shows` stands for the pixels, and `before` are segments to put ahead of them. */
export const jpeg = (shows, { width = 4032, height = 3024, before = [] } = {}) =>
  Uint8Array.from(
    Buffer.concat([
      Buffer.from([0xff, 0xd8]),
      ...before,
      segment(0xc0, [8, height >> 8, height & 255, width >> 8, width & 255, 1, 1, 0x11, 0]),
      segment(0xda, [1, 1, 0, 0, 63, 0]),
      Buffer.from(`<${shows}>`),
      Buffer.from([0xff, 0xd9]),
    ]),
  )

export const shownIn = bytes => /<([^<>]*)>\xff\xd9/.exec(Buffer.from(bytes).toString('latin1'))?.[1]

export const LOCATION = 'GPS 51.5007 N 0.1246 W'

export const cameraFile = shows => jpeg(shows, { before: [segment(0xe1, `Exif\0\0${LOCATION}`)] })

/** As iOS's encoder does, it adds Exif of its own. */
export const encoded = (shows, size) => jpeg(shows, { ...size, before: [segment(0xe1, 'Exif\0\0the encoder’s')] })
