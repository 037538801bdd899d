import { byCreation, nearestCommonAncestors, revisionOf } from '../history/index.js'
import { combineList } from './combineList.js'
import { isAgreed, partOf, sideToTake } from './threeWay.js'

function combineValue(field, revisions, choose) {
  const values = partOf(revisions, revision => revision[field])
  const { left, right, bases } = values
  const side = sideToTake(values)
  return side ? values[side] : choose({ key: field, field, base: isAgreed(bases) ? bases[0] : undefined, left, right })
}

function combineTags(revisions, choose) {
  const lists = partOf(revisions, ({ tags }) => tags)
  const side = sideToTake(lists)
  if (side) return lists[side]
  return [...new Set([...lists.left, ...lists.right])].filter(tag => {
    const has = partOf(lists, tags => tags.includes(tag))
    if (!has.bases.includes(true)) return true
    return has[sideToTake(has)] ?? choose({ key: `tags/${tag}`, field: 'tag', tag, left: has.left, right: has.right })
  })
}

/**
 * Merges two revisions three ways, by row id and field, against their nearest common `ancestors`.
 * Each of the `collisions` has a `key`, a `field` and the two values on offer, `left` and `right`. `choices` maps keys
 * to 'left' or 'right'. There is no `content` until every collision has its choice.
 */
export function combineRevisions(document, leftId, rightId, choices = {}) {
  const [left, right] = [leftId, rightId].map(id => revisionOf(document, id))
  const ancestors = nearestCommonAncestors(document, leftId, rightId)
  const revisions = { left, right, bases: ancestors }
  // By age rather than by side, so that two cooks who choose alike get the same recipe.
  const sideOrder = byCreation(left, right) < 0 ? ['left', 'right'] : ['right', 'left']
  const collisions = []
  const choose = collision => {
    collisions.push(collision)
    return collision[choices[collision.key] ?? 'left']
  }
  const content = {
    title: combineValue('title', revisions, choose),
    servings: combineValue('servings', revisions, choose),
    tags: combineTags(revisions, choose),
    ingredients: combineList('ingredients', revisions, sideOrder, choose),
    steps: combineList('steps', revisions, sideOrder, choose),
  }
  return { ancestors, collisions, content: collisions.every(({ key }) => choices[key]) ? content : null }
}
