import { jpeg, LOCATION, segment } from '../../../test/builders/pictures.js'
import { checkPicture, fitPicture, formatBytes, measureKeptPhoto, withoutMetadata } from './index.js'

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=',
  'base64',
)
const SIZE = { width: 800, height: 600 }

test('a picture cut at any byte is refused', () => {
  // The thumbnail in a camera's Exif has an end marker of its own.
  const withThumbnail = jpeg('crumb', { before: [segment(0xe1, jpeg('thumbnail'))] })
  for (const whole of [withThumbnail, PNG]) {
    expect(() => checkPicture(whole)).not.toThrow()
    for (let end = 0; end < whole.length; end++)
      expect(() => checkPicture(whole.subarray(0, end))).toThrow(end < 30 ? /^It is/ : 'It is cut short')
  }
})

test('a small file that would decode to gigabytes is refused by its header', () => {
  const bomb = Buffer.from(PNG)
  for (const at of [16, 20]) bomb.writeUInt32BE(30000, at)
  expect(() => checkPicture(bomb)).toThrow('At 30000 × 30000, it has more than 100 megapixels.')
  expect(() => checkPicture(jpeg('panorama', { width: 16382, height: 3628 }))).not.toThrow()
  expect(() => checkPicture(Buffer.from('<svg width="9" height="9"/>'))).toThrow(/^It isn’t a JPEG/)
})

test.each([
  ['Exif', segment(0xe1, `Exif\0\0${LOCATION}`)],
  ['XMP', segment(0xe1, `http://ns.adobe.com/xap/1.0/\0${LOCATION}`)],
  ['IPTC', segment(0xed, `Photoshop 3.0\0${LOCATION}`)],
  ['a list of further pictures', segment(0xe2, 'MPF\0')],
  ['a comment', segment(0xfe, LOCATION)],
])('%s is taken out, and no kept photo has it', (_, metadata) => {
  const tagged = jpeg('crumb', { ...SIZE, before: [metadata] })
  expect(withoutMetadata(tagged)).toEqual(jpeg('crumb', SIZE))
  expect([tagged, withoutMetadata(tagged)].map(measureKeptPhoto)).toEqual([null, SIZE])
})

test('a motion photo’s film is cut off, and a wide colour profile stays', () => {
  const wide = jpeg('crust', { ...SIZE, before: [segment(0xe2, 'ICC_PROFILE\0Display P3')] })
  const moving = Buffer.concat([wide, Buffer.from(`ftypmp42 ${LOCATION}`)])
  expect([withoutMetadata(moving), measureKeptPhoto(moving)]).toEqual([wide, null])
})

test('a picture shrinks to fit, never grows, and keeps a pixel each way', () => {
  const fit = (width, height, sides) => Object.values(fitPicture({ width, height }, { longSide: 2048, ...sides }))
  expect([fit(3024, 4032), fit(640, 480), fit(30000, 2), fit(2048, 1536, { shortSide: 300 })]).toEqual([
    [1536, 2048],
    [640, 480],
    [2048, 1],
    [400, 300],
  ])
})

test('room is said in round figures', () => {
  expect([12, 348160, 6.4 * 2 ** 20, 120 * 2 ** 20, 1.5 * 2 ** 30].map(bytes => formatBytes(bytes, ','))).toEqual([
    '1 KB',
    '340 KB',
    '6,4 MB',
    '120 MB',
    '1,5 GB',
  ])
})
