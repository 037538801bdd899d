import { formatFactor } from '../amounts/index.js'
import { openBranches } from '../combine/index.js'
import {
  changedMarks,
  cookedAt,
  cookedScale,
  currentRevision,
  findHomeLine,
  findRevision,
  lineName,
  listLines,
  listTastings,
  listVariants,
  readMark,
  revisionAuthor,
  revisionLabel,
  revisionTitle,
} from '../history/index.js'
import { formatDate, sayCount } from '../words/index.js'

const by = authorLabel => (authorLabel ? ` by ${authorLabel}` : '')

/** Which revision each line will open on, if that changes; for the main line, in any case. */
function explainCurrent(local, merged) {
  const [was, will] = [currentRevision(local), currentRevision(merged)]
  const sentences = [
    was.id === will.id
      ? `${revisionLabel(was)} stays current.`
      : `${revisionLabel(will)}${by(revisionAuthor(merged, will))} will be current, in place of ${revisionLabel(was)}.`,
  ]
  const forks = document => openBranches(document).length
  if (forks(merged) > forks(local))
    sentences.push('You both changed the recipe, and both changes are kept as branches.')
  const held = new Map(listLines(local).map(line => [line.id, line.current.id]))
  for (const { id, kind, name, current } of listLines(merged)) {
    if (kind === 'variant' && held.has(id) && held.get(id) !== current.id) {
      sentences.push(`“${name}” moves on to ${revisionLabel(current)}.`)
    }
  }
  return sentences.join(' ')
}

/** A changed mark of the recipe as a sentence, or nothing where another says it. */
function wordMark(document, { kind, on, before, after }, { lines, ingredientName, decimalMark }) {
  const revision = findRevision(document, on)
  const label = revision && revisionLabel(revision)
  const line = lines.get(on)
  if (kind === 'variantName' && line) {
    if (!after) return `“${before}” is no longer a variation`
    return before ? `The variation “${before}” is renamed “${after}”` : `New variation “${line.name}”`
  }
  if (kind === 'putAway' && line) {
    const name = line.name ? `“${line.name}”` : `The one-off try ${revisionLabel(line.current)}`
    return `${name} is ${line.isPutAway ? 'put away' : 'in use again'}`
  }
  if (kind === 'idea') {
    if (!after) return `The idea “${before.text}” is deleted`
    return before ? `The idea “${before.text}” reads “${after.text}”` : `To try next: “${after.text}”`
  }
  if (kind === 'ideaTried') {
    const idea = readMark(document, 'idea', on)
    return idea && `The idea “${idea.text}” is ${after ? 'ticked off' : 'to be tried again'}`
  }
  if (kind === 'testSheet') {
    const sent = findRevision(document, after?.revisionId)
    return sent && `${revisionLabel(sent)} was sent out for testing`
  }
  if (kind === 'flour') {
    const counts = after === null ? 'goes by its name' : after ? 'counts as flour' : 'doesn’t count as flour'
    return `In percentages, ${ingredientName(on)} ${counts}`
  }
  if (kind === 'follows') return 'An amount in a note or step is set to follow the batch, or to stay'
  if (!revision) return null
  if (kind === 'keeper') {
    const { name } = findHomeLine(document, on)
    return `${label} is ${after ? 'now' : 'no longer'} the favourite${name && ` of “${name}”`}`
  }
  if (kind === 'batch') {
    if (after === null) return `The batch of ${label} goes by its amounts`
    return `${label} counts as ${after === 1 ? 'a change to the recipe, not another batch' : `a batch of ${formatFactor(after, decimalMark)}`}`
  }
  if (kind === 'revisionName') return after ? `${label} is named “${after}”` : `${label} is no longer named “${before}”`
  if (kind === 'summary') return `The summary of ${label} ${after === null ? 'is as it was saved' : `reads “${after}”`}`
  return kind === 'line' ? `${label} moves to “${lineName(lines.get(after) ?? lines.get(null))}”` : null
}

/** The names that were put on revisions afterwards. */
function signatures(local, document) {
  const counts = new Map()
  for (const revision of local.revisions) {
    const name = revisionAuthor(document, revision)
    if (name && name !== revisionAuthor(local, revision)) counts.set(name, (counts.get(name) ?? 0) + 1)
  }
  return [...counts].map(([name, count]) => ({
    text: `The name ${name} goes on ${sayCount(count, 'earlier revision')}`,
  }))
}

/** The variants of this device that take a number, since one of the same name arrives that was started before. */
function numbered(local, lines, changedMarks) {
  const renamedIds = new Set(changedMarks.map(({ kind, on }) => kind === 'variantName' && on))
  return listVariants(local)
    .filter(({ id, name }) => lines.has(id) && !renamedIds.has(id) && lines.get(id).name !== name)
    .map(({ id, name }) => ({ text: `Your variation “${name}” will show as “${lines.get(id).name}”` }))
}

function recipeChanges(local, { document, changedMarks }, decimalMark) {
  let rows
  const names = {
    decimalMark,
    lines: new Map(listLines(document).map(line => [line.id, line])),
    ingredientName(id) {
      rows ??= new Map(document.revisions.flatMap(({ ingredients }) => ingredients.map(row => [row.id, row.name])))
      return rows.get(id) ?? 'an ingredient'
    },
  }
  const renamed = local.title !== document.title ? [{ text: `The recipe is renamed “${document.title}”` }] : []
  return [
    ...renamed,
    ...numbered(local, names.lines, changedMarks),
    ...signatures(local, document),
    ...changedMarks.map(mark => ({ text: wordMark(document, mark, names), by: mark.authorLabel })),
  ]
}

const gains = (was, after) => (after ? (was ? 'has a corrected' : 'gains the') : 'loses the')

const CORRECTIONS = {
  jotting: (_, { was, after }) => `${gains(was, after)} jotting “${(after ?? was).text}”`,
  reading: (_, { was, after }) => `${gains(was, after)} reading “${(after ?? was).name}”`,
  tester: (_, { was, after }) => (after ? `was cooked by ${after}` : `wasn’t cooked by ${was}`),
  date: (cook, { locale }) => `is dated ${formatDate(cookedAt(cook), locale)}`,
  revision: (cook, { document }) => `counts for ${revisionTitle(document, findRevision(document, cook.revisionId))}`,
  scale: (cook, { decimalMark }) => `was a batch of ${formatFactor(cookedScale(cook), decimalMark)}`,
}

/**
 * What a merge's `result` would bring to `local`, for a cook to look through: a sentence on what will be `current`; the
 * new `revisions`, newest first; the `cooks` that are new or have something new `said`, latest first, as
 * `{ session, isNew, said }`; and all other `changes`, as `{ text, by }`. Labels are those of the merged `document`.
 */
export function previewMerge(local, result, { locale, decimalMark } = {}) {
  const { document, newRevisions, newCooks, updatedCooks, deletedCooks } = result
  const held = new Map(local.sessions.map(session => [session.id, session]))
  const cookOf = session => `The session of ${formatDate(cookedAt(session), locale)}`
  const cooks = newCooks.map(session => ({ session, isNew: true, said: listTastings(session) }))
  const changes = recipeChanges(local, result, decimalMark)
  for (const session of updatedCooks) {
    const before = held.get(session.id)
    const marks = changedMarks(before, session)
    const changedIds = new Set(
      marks.filter(({ kind }) => kind === 'notes' || kind === 'tasting').map(({ on }) => on ?? session.id),
    )
    const said = listTastings(session).filter(({ id }) => changedIds.has(id))
    if (said.length) cooks.push({ session, isNew: false, said })
    for (const { kind, before: was, after, authorLabel } of marks) {
      const loss = after === null && { notes: 'loses its notes', tasting: 'loses a tasting' }[kind]
      const what = loss || CORRECTIONS[kind]?.(session, { document, locale, decimalMark, was, after })
      if (what) changes.push({ text: `${cookOf(before)} ${what}`, by: authorLabel })
    }
  }
  return {
    document,
    current: explainCurrent(local, document),
    revisions: [...newRevisions].reverse(),
    cooks: cooks.sort((a, b) => Date.parse(cookedAt(b.session)) - Date.parse(cookedAt(a.session))),
    changes: [...changes, ...deletedCooks.map(session => ({ text: `${cookOf(session)} is deleted` }))].filter(
      ({ text }) => text,
    ),
  }
}
