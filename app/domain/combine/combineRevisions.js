import { byCreation, findRevision, nearestCommonAncestors } from '../history/index.js'
import { LISTS, recipeDetails, tagKey } from '../recipe/index.js'
import { combineFields } from './combineFields.js'
import { combineList } from './combineList.js'
import { findSubstitutes, settleDoubles, settleMoves, settleSwaps, uniteAdded, uniteRetyped } from './sameRows.js'
import { chooseBatch, scaleRivalSteps, settleAmounts, settleStepAmounts } from './settleAmounts.js'
import { mapSides, SIDES, sideToTake } from './threeWay.js'

function combineDetails(revisions, ask) {
  return combineFields('recipe', mapSides(revisions, recipeDetails), (field, versions) => {
    const [base, left, right] = [versions.base, versions.left, versions.right].map(version => version?.[field])
    return ask({ key: field, field, base, left, right, versions })
  })
}

function combineTags(revisions, sideOrder, ask) {
  const lists = mapSides(revisions, ({ tags }) => tags)
  const side = sideToTake(lists)
  if (side) return lists[side]
  const spellings = mapSides(lists, tags => new Map(tags.map(tag => [tagKey(tag), tag])))
  return [...new Set([...spellings.left.keys(), ...spellings.right.keys()])].flatMap(key => {
    const spelled = mapSides(spellings, known => known.get(key))
    const tag = spelled[sideToTake(spelled)] ?? spelled[sideOrder[0]] ?? spelled[sideOrder[1]]
    const has = mapSides(spelled, Boolean)
    if (!has.bases.includes(true)) return [tag]
    const taken = sideToTake(has) ?? ask({ key: `tags/${tag}`, field: 'tag', tag, left: has.left, right: has.right })
    return has[taken] ? [tag] : []
  })
}

/** The choices that a collision offers. */
export const collisionChoices = collision => [...SIDES, ...['written', 'both'].filter(choice => collision[choice])]

/**
 * Merges two revisions three ways, by row and field, against their nearest common `ancestors`.
 * Each of the `collisions` has a `key`, a `field` and the two values on offer, `left` and `right`. Some also offer an
 * amount as `written` before it was scaled, or `both`: two rows, or a new name or note with a new amount. `choices` maps keys to those four words. There is no
 * `content` until every collision has its choice, and a choice can raise or end a later collision.
 * Where the sides' batches differ, `batch` has the side whose batch is `kept`, and its `factor` against the other's.
 */
export function combineRevisions(document, leftId, rightId, choices = {}) {
  const [left, right] = [leftId, rightId].map(id => findRevision(document, id))
  const ancestors = nearestCommonAncestors(document, leftId, rightId)
  // By age rather than by side, so that two cooks who choose alike get the same recipe.
  const sideOrder = byCreation(left, right) < 0 ? ['left', 'right'] : ['right', 'left']
  const collisions = []
  let isDecided = true
  const ask = collision => {
    collisions.push(collision)
    const isChosen = collisionChoices(collision).includes(choices[collision.key])
    isDecided &&= isChosen
    return isChosen ? choices[collision.key] : 'left'
  }
  const saved = { left, right, bases: ancestors }
  const written = LISTS.reduce((held, list) => uniteRetyped(list, held, sideOrder), saved)
  const batch = chooseBatch(document, saved, written, ask)
  const [ingredients, steps] = LISTS.map(list => uniteAdded(list, written, { batch, sideOrder }, ask))
  const revisions = settleAmounts(ingredients.revisions, batch, ingredients.settled, ask)
  const substitutes = findSubstitutes(written, batch)
  const rivals = scaleRivalSteps(steps.revisions, batch)
  const own = steps.revisions[batch.scaled]
  const stepSides = {
    ...steps.revisions,
    ...(rivals.size > 0 && { [batch.scaled]: { ...own, steps: own.steps.map(row => rivals.get(row.id) ?? row) } }),
  }
  const askOfRow = collision => {
    const remover = SIDES.find(side => !collision[side])
    const scaling = { option: batch.scaled, side: batch.scaled, factor: batch.factor }
    const isScaled = collision.list === 'steps' && collision.field === 'text' && rivals.has(collision.row.id)
    return ask({ ...collision, ...(isScaled && { scaling }), substitute: substitutes[remover]?.get(collision.row.id) })
  }
  const rowsOf = (list, sides, { apart }) =>
    settleDoubles(list, combineList(list, sides, sideOrder, askOfRow), written, apart, ask)
  const content = {
    ...combineDetails(revisions, ask),
    tags: combineTags(revisions, sideOrder, ask),
    ingredients: settleSwaps(
      rowsOf('ingredients', revisions, ingredients),
      written,
      substitutes,
      ingredients.apart,
      ask,
    ),
    steps: settleStepAmounts(
      settleMoves(rowsOf('steps', stepSides, steps), written, choices, ask),
      written,
      batch,
      rivals,
      ask,
    ),
  }
  const scaled = batch.kept ? { kept: batch.kept, factor: batch.factor } : null
  return { ancestors, collisions, batch: scaled, content: isDecided ? content : null }
}
