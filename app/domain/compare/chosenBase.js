import { baseIdsFor } from '../amounts/index.js'
import { readMarks, setMark } from '../history/index.js'

// The cook's own base is a mark on each ingredient that they counted in or left out.
const KIND = 'flour'

const withChoices = (document, choices, stamp) =>
  choices.reduce((marked, [on, value]) => setMark(marked, { kind: KIND, on, value }, stamp), document)

/** The ids of the ingredients that percentages start from in these contents of a recipe: the cook's, or the default. */
export const chosenBaseIds = (document, ...contents) => baseIdsFor(readMarks(document, KIND), ...contents)

export const hasOwnBase = document => readMarks(document, KIND).size > 0

/** The recipe with one ingredient counted into, or left out of, the base that these `contents` have now. */
export function countInBase(document, contents, { id, counts }, stamp) {
  const others = chosenBaseIds(document, ...contents).filter(other => other !== id)
  return withChoices(document, [...others.map(other => [other, true]), [id, counts]], stamp)
}

/** The recipe with the default base again. */
export function resetBase(document, stamp) {
  const cleared = [...readMarks(document, KIND).keys()].map(id => [id, null])
  return withChoices(document, cleared, stamp)
}
