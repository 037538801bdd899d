// One page gets all the sharpness that paper can show. A thick book gets less, and so stays near 12 MB.
const DOTS_PER_INCH = { most: 300, least: 110 }
const PIXELS_IN_ALL = 60e6
const QUALITY = 0.75
const FOCUS = { start: 0, middle: 0.5, end: 1 }

const photoMarks = pages => pages.flat().flatMap(({ marks }) => marks.filter(({ kind }) => kind === 'photo'))

// In points: up to this, a photo's small copy will do in the preview.
const isSmall = ({ width, height }) => Math.max(width, height) < 150

export const previewName = mark => `${mark.hash}${isSmall(mark) ? '-small' : ''}`

/** The photos that a preview of these pages needs, as `{ name, hash, isSmall }`. */
export const listPreviewPhotos = pages =>
  photoMarks(pages).map(mark => ({ name: previewName(mark), hash: mark.hash, isSmall: isSmall(mark) }))

/** The same for marks that show the same pixels. */
export const cutKey = ({ hash, focus, width, height }) => `${hash} ${focus} ${width.toFixed(1)} ${height.toFixed(1)}`

/** The part of a picture of this `size` that fills a mark. */
function cropFor(mark, size) {
  const scale = Math.min(size.width / mark.width, size.height / mark.height)
  const [width, height] = [mark.width, mark.height].map(side => Math.max(1, Math.round(side * scale)))
  const [x, y] = [size.width - width, size.height - height].map(spare => Math.floor(spare * FOCUS[mark.focus]))
  return { x, y, width, height }
}

/** The pictures that a print needs, once each, as `{ key, hash, planFor }`. `planFor(size)` cuts and scales one. */
export function listCuts({ pages }) {
  const marks = new Map(photoMarks(pages).map(mark => [cutKey(mark), mark]))
  const squareInches = [...marks.values()].reduce((sum, { width, height }) => sum + (width * height) / 72 ** 2, 0)
  const dpi = Math.max(DOTS_PER_INCH.least, Math.min(DOTS_PER_INCH.most, Math.sqrt(PIXELS_IN_ALL / squareInches)))
  return [...marks].map(([key, mark]) => ({
    key,
    hash: mark.hash,
    planFor(size) {
      const crop = cropFor(mark, size)
      const scale = Math.min(1, ((mark.width / 72) * dpi) / crop.width)
      const [width, height] = [crop.width, crop.height].map(side => Math.max(1, Math.round(side * scale)))
      return { crop, width, height, quality: QUALITY }
    },
  }))
}
