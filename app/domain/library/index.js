export { summarizeDocument } from './summarizeDocument.js'
