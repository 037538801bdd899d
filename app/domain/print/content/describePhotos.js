import { describePhoto } from '../../photos/index.js'
import { measureParagraph } from '../type/measureParagraph.js'

/**
 * Photos for a page, each with its text alternative as `label`. There are none unless the caller `hasPhotos` to draw. A
 * caption may be an opinion, so it prints only where notes do.
 */
export const describePhotos = (document, photos, { hasPhotos, hasNotes, voices, locale }) =>
  (hasPhotos ? photos : []).map(photo => ({
    ...photo,
    label: describePhoto(document, { ...photo, caption: hasNotes && photo.caption }, { locale }),
    caption: measureParagraph(hasNotes ? [voices.aside(photo.caption)] : []),
  }))
