export { contentOf } from './content.js'
export { FORMAT_VERSION, LIMITS, STORED_LIMITS } from './limits.js'
