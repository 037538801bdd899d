import * as later from './screens'

/** All that the Library can show without. A phone holds it already, and runs each module when it is first used. */
export const useLaterCode = () => later
