import { ascending, cached } from '../helpers.js'
import { fold } from '../words/index.js'
import { ancestorIds, findHeads, listParentIds } from './ancestry.js'
import { findRevision, titleAt } from './lookup.js'
import { isId, isSound } from './marks/kinds.js'
import { readMark, readMarks, setMark } from './marks/marks.js'
import { byCreation } from './order.js'

// Another app may have kept something else under that name.
const savedIn = ({ variantId }) =>
  typeof variantId === 'string' && isId(variantId.toLowerCase()) ? variantId.toLowerCase() : null

/** Whether a revision goes along when its parent moves to a variant, even if it was saved elsewhere meanwhile. */
export const followsParent = (revision, parent) =>
  Boolean(parent) && !revision.mergedRevisionId && savedIn(revision) === savedIn(parent)

/** Revisions by the id of their line, which is null for the main line. That one is first, and never empty. */
function groupByLine(document, marked) {
  const { revisions } = document
  const [first] = revisions.filter(({ parentRevisionId }) => !parentRevisionId).sort(byCreation)
  const mainId = savedIn(first)
  const moved = new Map(marked)
  const groups = new Map([[null, []]])
  for (const revision of revisions) {
    const parent = moved.has(revision.parentRevisionId) && findRevision(document, revision.parentRevisionId)
    if (followsParent(revision, parent) && !moved.has(revision.id)) moved.set(revision.id, moved.get(parent.id))
    const savedId = savedIn(revision)
    const id = moved.get(revision.id) ?? (savedId === mainId ? null : savedId)
    if (!groups.has(id)) groups.set(id, [])
    groups.get(id).push(revision)
  }
  return groups.get(null).length ? groups : groupByLine(document, [])
}

const placeInTime = (document, { id, createdAt }) => readMark(document, 'countsFrom', id) ?? createdAt

/**
 * Makes a revision that was just saved the newest head of its line on every device, though the clock was behind: saved
 * "in 2001" beside a branch from 2026, it counts from just after that branch.
 */
export function countAsNewest(document, revision, { now }) {
  if (!document.revisions.some(other => other !== revision && other.createdAt >= revision.createdAt)) return document
  const newest = findLine(document, revision.id).heads.at(-1)
  if (newest === revision) return document
  const value = new Date(Date.parse(placeInTime(document, newest)) + 1).toISOString()
  // A file can date a revision at the very end of the year 9999.
  const mark = { kind: 'countsFrom', on: revision.id, value }
  return isSound(mark) ? setMark(document, mark, { now }) : document
}

// A line can go on by way of another, as in a file from an app that knows no lines. What it went on from is no head.
function headsWithin(document, revisions) {
  const heads = findHeads(revisions)
  if (heads.length < 2) return heads
  const behind = ancestorIds(document, heads.flatMap(listParentIds))
  const byPlace = (a, b) => ascending(placeInTime(document, a), placeInTime(document, b)) || ascending(a.id, b.id)
  return heads.filter(({ id }) => !behind.has(id)).sort(byPlace)
}

function describeLine(document, id, revisions) {
  const name = (id && readMark(document, 'variantName', id)) || ''
  const heads = headsWithin(document, revisions)
  const stated = !id && revisions.findLast(revision => revision.id === document.currentRevisionId)
  const current = stated || heads.at(-1)
  const kind = id ? (name ? 'variant' : 'try') : 'main'
  // The mark names the revision that was put away, so work that it hadn't seen brings the variant out again.
  const isPutAway = kind !== 'main' && readMark(document, 'putAway', id) === current.id
  return { id, kind, name, isPutAway, revisions, heads, current, keepers: [] }
}

/** Two cooks can each choose one name, and a variant can come back to find its own taken. The later is "Rye 2". */
function numberNamesakes(lines) {
  const offered = lines.filter(({ kind, isPutAway }) => kind !== 'try' && !isPutAway)
  const taken = new Set(offered.map(line => fold(lineName(line))))
  const nextNumbers = new Map()
  for (const line of offered) {
    const given = fold(lineName(line))
    let number = nextNumbers.get(given)
    if (number) {
      while (taken.has(`${given} ${number}`)) number++
      line.name += ` ${number}`
    }
    nextNumbers.set(given, (number ?? 1) + 1)
  }
}

function indexLines(document) {
  const groups = groupByLine(document, readMarks(document, 'line'))
  const [main, ...others] = [...groups].map(([id, revisions]) => describeLine(document, id, revisions))
  const own = new Map()
  for (const line of others) for (const { id } of line.revisions) own.set(id, line)
  const homes = new Map()
  const pinned = readMarks(document, 'keeper')
  for (const revision of document.revisions) {
    const line = own.get(revision.id)
    const home = line?.kind === 'try' ? homes.get(revision.parentRevisionId) : line
    if (home) homes.set(revision.id, home)
    if (pinned.has(revision.id)) (home ?? main).keepers.unshift(revision)
  }
  const startOf = line => line.revisions.reduce((a, b) => (byCreation(a, b) < 0 ? a : b))
  const starts = new Map(others.map(line => [line, startOf(line)]))
  others.sort((a, b) => byCreation(starts.get(a), starts.get(b)))
  const all = [main, ...others]
  numberNamesakes(all)
  return { main, all, own, homes }
}

const indexOf = cached(indexLines)

/**
 * The main line, then the others from the oldest, as `{ id, kind, name, isPutAway, revisions, heads, current, keepers }`.
 * `kind` is 'main', 'variant' or 'try', and the main line's `id` is null. Callers share these, so none may change them.
 */
export const listLines = document => indexOf(document).all

export const mainLine = document => indexOf(document).main

/** The variants on offer: those with a name that aren't put away. */
export const listVariants = document => listLines(document).filter(line => line.kind === 'variant' && !line.isPutAway)

/** The line that a revision belongs to. */
export const findLine = (document, revisionId) => indexOf(document).own.get(revisionId) ?? mainLine(document)

/** The same, except that a one-off try counts with the line that it was tried from. */
export const findHomeLine = (document, revisionId) => indexOf(document).homes.get(revisionId) ?? mainLine(document)

/** Whether this is the current revision of the main line or of a variant. */
export const isCurrent = (document, revisionId) => findHomeLine(document, revisionId).current.id === revisionId

export const lineName = ({ kind, name }) => ({ main: 'Main recipe', try: 'One-off try', variant: name })[kind]

/** The document with this revision as its current one, which gives the recipe its title and tags. */
export const withCurrent = (document, { id, title, tags = document.tags }) => ({
  ...document,
  title: titleAt(document, { title }),
  tags,
  currentRevisionId: id,
})

/** The document with the main line's newest head as its current revision. */
export const withNewestCurrent = document => withCurrent(document, mainLine(document).heads.at(-1))

/** The document itself, unless its current revision is outside the main line. */
export const withMainCurrent = document =>
  mainLine(document).current === findRevision(document, document.currentRevisionId)
    ? document
    : withNewestCurrent(document)
