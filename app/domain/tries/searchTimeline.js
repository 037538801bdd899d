import { formatAmount } from '../amounts/index.js'
import { cached } from '../helpers.js'
import {
  findLine,
  findRevision,
  listTastings,
  revisionAuthor,
  revisionLabel,
  revisionName,
  revisionSummary,
  tallyForRevision,
} from '../history/index.js'
import { LISTS, searchableTexts } from '../recipe/index.js'
import { fold, makeExcerpt } from '../words/index.js'
import { sameRow } from './story.js'

const MOST_PASSAGES = 3
const CONTEXT = 40

// A passage is `{ label, text }`: something that a revision changed or that was said of it, and where it stands.

function rowPassage(list, row, place, state) {
  const label = list === 'steps' ? `Step ${place + 1}` : 'Ingredient'
  const amount = list === 'ingredients' && formatAmount(row)
  const texts = amount ? [`${amount} ${row.name}`, row.note, row.group] : searchableTexts(list, row)
  return { label: state ? `${label}, ${state}` : label, text: texts.filter(Boolean).join(' · ') }
}

function changedRows(list, parent, revision) {
  const before = new Map(parent?.[list].map((row, place) => [row.id, [row, place]]))
  const [now, replaced] = [[], []]
  revision[list].forEach((row, place) => {
    const [old] = before.get(row.id) ?? []
    before.delete(row.id)
    if (old && sameRow(list, old, row)) return
    now.push(rowPassage(list, row, place))
    if (old) replaced.push(rowPassage(list, old, place, 'before'))
  })
  return [...now, ...replaced, ...[...before.values()].map(gone => rowPassage(list, ...gone, 'removed'))]
}

function changedPassages(document, revision) {
  const parent = findRevision(document, revision.parentRevisionId)
  const before = new Set(parent && searchableTexts('recipe', parent))
  const details = searchableTexts('recipe', revision).filter(text => text && !before.has(text))
  return [
    ...LISTS.flatMap(list => changedRows(list, parent, revision)),
    ...details.map(text => ({ label: 'Details', text })),
  ]
}

const notePassages = session =>
  listTastings(session).map(({ name, notes }) => ({ label: name ? `Notes by ${name}` : 'Notes', text: notes }))

// Revisions and sessions never change in place, so each is read once however often the cook searches.
const folded = new WeakMap()

function foldedOf(item, read) {
  if (!folded.has(item))
    folded.set(
      item,
      fold(
        read()
          .map(({ text }) => text)
          .join('\n'),
      ),
    )
  return folded.get(item)
}

// These can be edited, so they are read afresh for each state of the recipe.
const headsOf = cached(document =>
  cached(revision => {
    const texts = [
      revisionSummary(document, revision),
      revisionName(document, revision),
      findLine(document, revision.id).name,
    ]
    return fold([...texts, revisionAuthor(document, revision)].join('\n'))
  }),
)

const searchedIn = (document, revision) => [
  headsOf(document)(revision),
  foldedOf(revision, () => changedPassages(document, revision)),
  ...tallyForRevision(document, revision.id).sessions.map(session => foldedOf(session, () => notePassages(session))),
]

// "250g" finds "250 g".
const wordsOf = query =>
  fold(query)
    .split(/\s+|(?<=\d)(?=[a-z])/)
    .filter(Boolean)

/**
 * The timeline entries that have every word of `query` in their summary, name, variant, author, changed rows or cooks' notes.
 * A label such as "r12" finds that revision. `among` keeps to some revisions, such as the best.
 */
export function searchTimeline(document, entries, { query, cookedOnly, among }) {
  const words = wordsOf(query)
  const has = (revision, word) =>
    word === revisionLabel(revision) || searchedIn(document, revision).some(text => text.includes(word))
  if (!words.length && !cookedOnly && !among) return entries
  return entries.filter(
    ({ revision }) =>
      (!among || among.includes(revision)) &&
      (!cookedOnly || tallyForRevision(document, revision.id).sessions.length > 0) &&
      words.every(word => has(revision, word)),
  )
}

/** A text as runs of `{ status, text }`, where the status of what `query` finds is 'found', and of the rest 'same'. */
export function markMatches(text, query) {
  const words = wordsOf(query)
  if (!words.length) return [{ status: 'same', text }]
  // Folding changes lengths ("ß" is "ss"), so each folded place remembers its letter.
  const letters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? []
  const plain = letters.map(letter => (letter <= '~' && letter.length === 1 ? letter.toLowerCase() : fold(letter)))
  const owners = plain.flatMap((form, at) => Array(form.length).fill(at))
  const searched = plain.join('')
  const statuses = letters.map(() => 'same')
  for (const word of words) {
    for (let at = searched.indexOf(word); at >= 0; at = searched.indexOf(word, at + word.length)) {
      statuses.fill('found', owners[at], owners[at + word.length - 1] + 1)
    }
  }
  const runs = []
  letters.forEach((letter, at) => {
    if (runs.at(-1)?.status === statuses[at]) runs.at(-1).text += letter
    else runs.push({ status: statuses[at], text: letter })
  })
  return runs
}

const MOST_RUNS = 9
const REACH = 4000

/** The stretch of a text round its first match, marked. Notes can run to many pages. */
function excerptAround(text, query) {
  const line = text.replace(/\s+/g, ' ')
  const pages = line.match(new RegExp(`[^]{1,${REACH}}\\S*`, 'g'))
  const page = pages.find(part => wordsOf(query).some(word => fold(part).includes(word))) ?? pages[0]
  return makeExcerpt(markMatches(page, query).slice(0, MOST_RUNS), CONTEXT)
}

/**
 * Why `query` found a revision, as a few `{ label, runs }`: each matching note, and the rows that hold a word which
 * `shown`, the text already on its card, doesn't.
 */
export function matchesIn(document, revision, query, shown = '') {
  const words = wordsOf(query)
  if (!words.length) return []
  const unseen = new Set(words.filter(word => !fold(shown).includes(word)))
  const wordsIn = ({ text }) => {
    const plain = fold(text)
    return words.filter(word => plain.includes(word))
  }
  const notes = tallyForRevision(document, revision.id).sessions.flatMap(notePassages)
  const isNews = passage => wordsIn(passage).filter(word => unseen.delete(word)).length > 0
  const needed = [...changedPassages(document, revision), ...notes].filter(isNews)
  const others = notes.filter(note => !needed.includes(note) && wordsIn(note).length)
  return [...needed, ...others]
    .slice(0, Math.max(needed.length, MOST_PASSAGES))
    .map(({ label, text }) => ({ label, runs: excerptAround(text, query) }))
}
