// The web build's second script. It is one script, since Metro would put whatever several share into the first.
// eslint-disable-next-line import/no-restricted-paths -- the folder's own import of this file is the one that Metro replaces
import { FACES } from '../domain/print/type/faces.generated.js'
import { providePrintFaces } from '../services/printFaces'

export * from './screens'

providePrintFaces(FACES)
