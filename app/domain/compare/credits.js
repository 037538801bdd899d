import { matchShares } from '../amounts/index.js'
import { cached } from '../helpers.js'
import { ancestorIds, findRevision, listParentIds, revisionAuthor, revisionLabel } from '../history/index.js'
import { AMOUNT_FIELDS, FIELDS, findField, LISTS, rowHeading, sameValue } from '../recipe/index.js'
import { isolate } from '../words/index.js'
import { measuredBy } from './compareBy.js'

// Says in which revisions, and so by whom, a change between two revisions was made.

const placesById = cached(rows => new Map(rows.map(({ id }, at) => [id, at])))

/** Where a content has a row in its list, or undefined. */
export const findPlace = (content, list, id) => placesById(content[list]).get(id)

const findRow = (content, list, id) => content[list][findPlace(content, list, id)]

/**
 * The revisions in which one thing came to differ between the `ancestor` and the `tip`, found by walking back from the tip.
 * `agree` says whether two revisions have that thing alike, and `parentsOnBranch` gives the parents of one after the ancestor.
 *
 * - A revision that agrees with a parent only passed the change on: if Ben wrote 12 g and Ana combined it, it is Ben's.
 * - The walk stops at one that agrees with the ancestor: of 10→15→10→12 g, only the last counts.
 * - A combine counts if it brought back what is older than the ancestor, since nothing else on the branch wrote that.
 */
function findChangingRevisions({ ancestor, tip, parentsOnBranch }, agree) {
  const found = new Set()
  // Each revision to look at, with the last combine on the way that chose its side.
  const toVisit = new Map([[tip, null]])
  for (const [revision, combine] of toVisit) {
    const parents = parentsOnBranch.get(revision)
    if (!parents || agree(revision, ancestor)) {
      if (combine) found.add(combine)
      continue
    }
    const source = parents.find(parent => agree(parent, revision))
    if (source) toVisit.set(source, parents.every(parent => agree(parent, revision)) ? combine : revision)
    else {
      found.add(revision)
      for (const parent of parents) if (!toVisit.has(parent)) toVisit.set(parent, null)
    }
  }
  return [...found]
}

/** In percentages or per serving, 20 g of salt in a double batch is as much as 10 g in a single one. */
function fieldAgrees(field, { kind, region }) {
  const isShare = kind !== 'written' && AMOUNT_FIELDS.includes(field)
  return (a, b) => sameValue(field, ...(isShare ? matchShares(a, b, region) : [a, b]))
}

/**
 * The parts of one change, each of which may be someone else's: Ana added the seeds, and Ben made them 40 g. A part is
 * `{ verb, agree }`, where `agree` says whether two contents have it alike.
 */
function splitChange({ section, row }, basis) {
  const { id, status } = row
  if (section === 'heading') {
    const heading = content => findRow(content, row.list, id) && rowHeading(row.list, findRow(content, row.list, id))
    return [{ verb: status, agree: (a, b) => heading(a) === heading(b) }]
  }
  if (!LISTS.includes(section))
    return [{ verb: status, agree: (a, b) => sameValue(findField('recipe', section), a, b) }]

  const rowsAgree = test => (a, b) => {
    const [one, other] = [a, b].map(content => findRow(content, section, id))
    return one && other ? test(one, other) : one === other
  }
  const isShown = ({ key }) =>
    status === 'added' ? key !== 'group' : row.fields.includes(key === 'quantityMax' ? 'quantity' : key)
  const isAbove = content => findPlace(content, section, id) < findPlace(content, section, row.movedPast.id)
  return [
    ...(row.left && row.right ? [] : [{ verb: status, agree: rowsAgree(() => true) }]),
    ...FIELDS[section].filter(isShown).map(field => ({ verb: 'changed', agree: rowsAgree(fieldAgrees(field, basis)) })),
    ...(row.moved ? [{ verb: 'moved', agree: (a, b) => isAbove(a) === isAbove(b) }] : []),
  ]
}

/**
 * Returns a function that tells which revisions after `ancestor`, on the way to `tip`, made one of the changes between
 * the two, as `[{ verb, revisions, authors }]`. It is null if one of those revisions can't be measured in this `basis`.
 */
export function creditFinder(document, ancestor, tip, basis) {
  const older = ancestorIds(document, ancestor.id)
  const withId = id => findRevision(document, id)
  const branch = [...ancestorIds(document, tip.id)].filter(id => !older.has(id)).map(withId)
  const parentsOnBranch = new Map(branch.map(revision => [revision, listParentIds(revision).map(withId)]))
  const measured = cached(revision => measuredBy(basis, revision))
  if (![...parentsOnBranch].flat(2).every(revision => measured(revision))) return null

  return change => {
    const byVerb = new Map()
    for (const { verb, agree } of splitChange(change, basis)) {
      const found = findChangingRevisions({ ancestor, tip, parentsOnBranch }, (a, b) => agree(measured(a), measured(b)))
      // "Added in r2" needs no "changed in r2" beside it.
      const news = found.filter(revision => !byVerb.get('added')?.includes(revision))
      const revisions = verb === 'added' || verb === 'removed' ? found.slice(0, 1) : news
      if (revisions.length) byVerb.set(verb, [...new Set([...(byVerb.get(verb) ?? []), ...revisions])])
    }
    return [...byVerb].map(([verb, revisions]) => {
      revisions.sort((a, b) => a.number - b.number)
      return { verb, revisions, authors: revisions.map(revision => revisionAuthor(document, revision)) }
    })
  }
}

const MOST_LABELS = 3
const withAnd = parts => (parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0])

/** "in r2 and r3 by Ben and in r5 by Ana". */
function whereAndWho({ revisions, authors }) {
  const forAuthor = author => {
    const labels = revisions.filter((_, at) => authors[at] === author).map(revisionLabel)
    const rest = `${labels.length - MOST_LABELS + 1} earlier revisions`
    const shown = labels.length > MOST_LABELS ? [...labels.slice(1 - MOST_LABELS), rest] : labels
    return `in ${withAnd(shown)}${author && ` by ${isolate(author)}`}`
  }
  return withAnd([...new Set(authors)].map(forAuthor))
}

/** "Added in r2 by Ben, changed in r4 by Ana", or "" for no credits. */
export function creditText(credits) {
  const text = credits.map(credit => `${credit.verb} ${whereAndWho(credit)}`).join(', ')
  return text.charAt(0).toUpperCase() + text.slice(1)
}
