export { kinshipOf } from './kinship.js'
export { recogniseRows } from './recogniseRows.js'
