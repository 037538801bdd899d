export { kinshipOf, wordingKeyOf } from './kinship.js'
export { recogniseRows } from './recogniseRows.js'
