import { matchShares } from '../amounts/index.js'
import { ancestorIds, findRevision, listParentIds, revisionAuthor, revisionLabel } from '../history/index.js'
import { AMOUNT_FIELDS, FIELDS, findField, LISTS, rowHeading, sameValue } from '../recipe/index.js'
import { isolate } from '../words/index.js'
import { measuredBy } from './compareBy.js'

const WRITTEN = { kind: 'written' }

function memoized(make) {
  const known = new Map()
  return key => (known.has(key) ? known : known.set(key, make(key))).get(key)
}

/**
 * The revisions of a `branch` through which its `tip` came to differ from its `ancestor` in one respect. A revision that
 * is `alike` with a parent only passed the change on, as a combine does, and one that was undone again doesn't count.
 */
function makersOf({ ancestor, tip, branch }, alike) {
  const makers = new Set()
  // With each revision waits the combine that chose it, in case it only kept what was there before the ancestor.
  const waiting = new Map([[tip.id, null]])
  for (const [id, chooser] of waiting) {
    const revision = branch.get(id)
    if (!revision || alike(revision, ancestor)) {
      if (chooser) makers.add(chooser)
      continue
    }
    const parents = revision.parents
    const source = parents.find(parent => alike(parent, revision))
    if (source) waiting.set(source.id, parents.some(parent => !alike(parent, revision)) ? revision : chooser)
    else {
      makers.add(revision)
      for (const parent of parents) if (!waiting.has(parent.id)) waiting.set(parent.id, null)
    }
  }
  return [...makers]
}

/** The ways in which a row changed, as `{ verb, alike }`. The revisions that `alike` compares are views. */
function respectsOf({ section, row }, region) {
  const verb = row.status
  if (section === 'heading') {
    const heading = view => view.rowOf(row.list, row.id) && rowHeading(row.list, view.rowOf(row.list, row.id))
    return [{ verb, alike: (a, b) => heading(a) === heading(b) }]
  }
  if (!LISTS.includes(section)) {
    return [{ verb, alike: (a, b) => sameValue(findField('recipe', section), a.content, b.content) }]
  }
  const rowsAre = test => (a, b) => {
    const rows = [a, b].map(view => view.rowOf(section, row.id))
    return rows[0] && rows[1] ? test(...rows) : rows[0] === rows[1]
  }
  const sameField = field =>
    region === null || !AMOUNT_FIELDS.includes(field)
      ? (a, b) => sameValue(field, a, b)
      : (a, b) => sameValue(field, ...matchShares(a, b, region))
  const isShown = ({ key }) =>
    verb === 'added' ? key !== 'group' : row.fields.includes(key === 'quantityMax' ? 'quantity' : key)
  const isAbove = view => view.placeOf(section, row.id) < view.placeOf(section, row.movedPast.id)
  return [
    ...(row.left && row.right ? [] : [{ verb, alike: rowsAre(() => true), isOnce: true }]),
    ...FIELDS[section].filter(isShown).map(field => ({ verb: 'changed', alike: rowsAre(sameField(field)) })),
    ...(row.moved ? [{ verb: 'moved', alike: (a, b) => isAbove(a) === isAbove(b) }] : []),
  ]
}

/**
 * Returns a function that tells which revisions after `ancestor`, on the way to `tip`, made one of the changes between
 * the two, as `[{ verb, revisions, authors }]`. In another `basis` it is the share that counts, and the answer is null if
 * one of those revisions can't be measured that way.
 */
export function creditFinder(document, ancestor, tip, basis = WRITTEN) {
  const viewOf = memoized(id => {
    const revision = findRevision(document, id)
    const content = measuredBy(basis, revision)
    const places = memoized(list => new Map(content[list].map((row, at) => [row.id, at])))
    const placeOf = (list, rowId) => places(list).get(rowId)
    return { id, revision, content, placeOf, rowOf: (list, rowId) => content[list][placeOf(list, rowId)] }
  })
  const before = ancestorIds(document, ancestor.id)
  const ids = [...ancestorIds(document, tip.id)].filter(id => !before.has(id))
  const branch = new Map(
    ids.map(id => [id, { ...viewOf(id), parents: listParentIds(viewOf(id).revision).map(viewOf) }]),
  )
  if ([...branch.values()].some(view => [view, ...view.parents].some(({ content }) => !content))) return null
  const way = { ancestor: viewOf(ancestor.id), tip, branch }
  const region = basis.kind === 'written' ? null : (basis.region ?? '')

  return change => {
    const credits = new Map()
    for (const { verb, alike, isOnce } of respectsOf(change, region)) {
      const makers = makersOf(way, alike).map(({ revision }) => revision)
      const named = [...(credits.get('added') ?? []), ...(credits.get(verb) ?? [])]
      const more = (isOnce ? makers.slice(0, 1) : makers).filter(revision => !named.includes(revision))
      if (more.length) credits.set(verb, [...(credits.get(verb) ?? []), ...more])
    }
    return [...credits].map(([verb, revisions]) => {
      revisions.sort((a, b) => a.number - b.number)
      return { verb, revisions, authors: revisions.map(revision => revisionAuthor(document, revision)) }
    })
  }
}

const MOST_LABELS = 3
const listed = parts => (parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0])

/** "in r2 and r3 by Ben and in r5 by Ana". */
function whereAndWho({ revisions, authors }) {
  const partOf = author => {
    const labels = revisions.filter((_, at) => authors[at] === author).map(revisionLabel)
    const rest = `${labels.length - MOST_LABELS + 1} earlier revisions`
    const shown = labels.length > MOST_LABELS ? [...labels.slice(1 - MOST_LABELS), rest] : labels
    return `in ${listed(shown)}${author && ` by ${isolate(author)}`}`
  }
  return listed([...new Set(authors)].map(partOf))
}

/** "Added in r2 by Ben, changed in r4 by Ana", or "" for no credits. */
export function creditText(credits) {
  const text = credits.map(credit => `${credit.verb} ${whereAndWho(credit)}`).join(', ')
  return text.charAt(0).toUpperCase() + text.slice(1)
}
