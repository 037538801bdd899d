export { contentOf } from './content.js'
export { FORMAT_VERSION, LIMITS } from './limits.js'
