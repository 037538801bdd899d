import { detailsOf, LISTS, tagKey } from '../content/index.js'
import { byCreation, nearestCommonAncestors, revisionOf } from '../history/index.js'
import { combineFields } from './combineFields.js'
import { combineList } from './combineList.js'
import { partOf, sideToTake } from './threeWay.js'

function combineDetails(revisions, ask) {
  return combineFields('recipe', partOf(revisions, detailsOf), (field, versions) => {
    const [base, left, right] = [versions.base, versions.left, versions.right].map(version => version?.[field])
    return ask({ key: field, field, base, left, right, versions })
  })
}

function combineTags(revisions, sideOrder, ask) {
  const lists = partOf(revisions, ({ tags }) => tags)
  const side = sideToTake(lists)
  if (side) return lists[side]
  const spellings = partOf(lists, tags => new Map(tags.map(tag => [tagKey(tag), tag])))
  return [...new Set([...spellings.left.keys(), ...spellings.right.keys()])].flatMap(key => {
    const spelled = partOf(spellings, known => known.get(key))
    const tag = spelled[sideToTake(spelled)] ?? spelled[sideOrder[0]] ?? spelled[sideOrder[1]]
    const has = partOf(spelled, Boolean)
    if (!has.bases.includes(true)) return [tag]
    const taken = sideToTake(has) ?? ask({ key: `tags/${tag}`, field: 'tag', tag, left: has.left, right: has.right })
    return has[taken] ? [tag] : []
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
  const ask = collision => {
    collisions.push(collision)
    return choices[collision.key] ?? 'left'
  }
  const content = { ...combineDetails(revisions, ask), tags: combineTags(revisions, sideOrder, ask) }
  for (const list of LISTS) content[list] = combineList(list, revisions, sideOrder, ask)
  return { ancestors, collisions, content: collisions.every(({ key }) => choices[key]) ? content : null }
}
