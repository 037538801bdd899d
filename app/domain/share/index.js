export { describeFile, explainOpening, importProblemOf } from './describeFile.js'
export { describeUnsigned, sign } from './sign.js'
export { withoutNotes } from './withoutNotes.js'
