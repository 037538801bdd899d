import { hash as digest } from 'node:crypto'

import { addPhoto } from '../../app/domain/photos/index.js'
import { newId, stamp } from './index.js'

/** The recipe with references to `count` more photos on one of its cooks, or without a `sessionId` of its own. */
export function withPhotos(document, count, sessionId, size) {
  return Array.from({ length: count }, newId)
    .map(id => ({ id, hash: digest('sha256', id), width: 2048, height: 1536, ...size, sessionId }))
    .reduce((recipe, photo) => addPhoto(recipe, photo, stamp()), document)
}
