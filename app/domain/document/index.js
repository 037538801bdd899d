export { LIMITS } from './limits.js'
export { readDocument } from './readDocument.js'
export { writeDocument } from './writeDocument.js'
