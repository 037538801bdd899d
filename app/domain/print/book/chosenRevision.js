import { currentRevision, revisionOf } from '../../history/index.js'

/** The revision that an entry prints. */
export const chosenRevision = ({ document, revisionId }) =>
  revisionId ? revisionOf(document, revisionId) : currentRevision(document)
