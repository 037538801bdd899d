export { createSample } from './createSample.js'
