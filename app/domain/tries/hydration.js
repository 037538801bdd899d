import { doughFigures, PERCENT } from '../amounts/index.js'
import { asCounted, chosenBaseIds, explainHydration } from '../compare/index.js'
import { cached } from '../helpers.js'

const knownFigures = cached(document =>
  cached(ingredients => doughFigures(asCounted(document, { ingredients }), chosenBaseIds(document, { ingredients }))),
)
const figuresIn = (document, { ingredients }) => knownFigures(document)(ingredients)

/** A variable that is worked out from the ingredients. It is followed as they are, but is never a change of its own. */
export const HYDRATION = Object.freeze({ id: 'hydration', kind: 'figure', list: 'ingredients' })

/** A revision's hydration in the shape of an ingredient, as `findIn` gives one; null where it isn't known. */
export function findHydration(document, revision) {
  const quantity = figuresIn(document, revision)?.hydration
  return quantity ? { row: { id: HYDRATION.id, name: 'Hydration', quantity, unit: PERCENT, note: '' }, place: 0 } : null
}

/** What the hydrations of these revisions rest on, in a few words for a table's row. */
export function hydrationDetail(document, revisions) {
  const has = key => revisions.some(revision => figuresIn(document, revision)?.[key]?.length)
  return [has('halves') && 'starter taken as half water', has('uncounted') && 'some liquid left out']
    .filter(Boolean)
    .join(', ')
}

/** The same in sentences, for its story. */
export const hydrationRemarks = (document, revision) => [
  'All the water over all the flour, a starter’s included.',
  ...explainHydration(revision, figuresIn(document, revision)),
  ...(figuresIn(document, revision).halves.length ? ['If it isn’t, put “60% hydration” or the like in its note.'] : []),
]
