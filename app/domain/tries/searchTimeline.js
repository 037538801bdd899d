import { formatAmount, scanAmounts } from '../amounts/index.js'
import { listJottings, sayReadings } from '../cooking/index.js'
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

const notePassages = session => [
  ...listTastings(session).map(({ name, notes }) => ({ label: name ? `Notes by ${name}` : 'Notes', text: notes })),
  ...listJottings(session).map(({ text }) => ({ label: 'Jotting', text })),
  ...sayReadings(session).map(text => ({ label: 'Reading', text })),
]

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

const escaped = word => word.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
const isMeasure = text => scanAmounts(text).some(measure => measure.kind !== 'number' && measure.text === text)

/** A number is found whole, and with its unit if it has one: "8 g" finds "8g", but neither 380 g, 0.8 g nor "8 eggs". */
function makeTerm(word, unit) {
  const before = /^\d/.test(word) ? String.raw`(?<!\d|\d[.,/⁄])` : ''
  const after = /\d$/.test(word) ? String.raw`(?!\d|[.,/⁄]\d)` : ''
  const text = escaped(word).replace(/(?<=\d)(?:\\\.|,)(?=\d)/g, '[.,]')
  // "8 min" finds "8 minutes", but "8 g" mustn't find "8 garlic cloves".
  const measure = unit ? String.raw`\s*°?${escaped(unit)}${unit.length > 2 ? '' : '(?![a-z])'}` : ''
  return { word, pattern: new RegExp(before + text + after + measure, 'g') }
}

/** What a query looks for, as `{ word, pattern }`. */
const queryTerms = cached(query => {
  const words = fold(query)
    .split(/\s+|(?<=\d)(?=[a-z])/)
    .filter(Boolean)
  const hasUnit = at => /\d$/.test(words[at]) && at + 1 < words.length && isMeasure(`${words[at]} ${words[at + 1]}`)
  return words.flatMap((word, at) => (at && hasUnit(at - 1) ? [] : makeTerm(word, hasUnit(at) && words[at + 1])))
})

const isIn = (foldedText, { pattern }) => foldedText.search(pattern) >= 0

/**
 * The timeline entries that have every word of `query` in their summary, name, variant, author, changed rows or cooks' notes.
 * A label such as "r12" finds that revision. `among` keeps to some revisions, such as the best.
 */
export function searchTimeline(document, entries, { query, cookedOnly, among }) {
  const terms = queryTerms(query)
  const has = (revision, term) =>
    term.word === revisionLabel(revision) || searchedIn(document, revision).some(text => isIn(text, term))
  if (!terms.length && !cookedOnly && !among) return entries
  return entries.filter(
    ({ revision }) =>
      (!among || among.includes(revision)) &&
      (!cookedOnly || tallyForRevision(document, revision.id).sessions.length > 0) &&
      terms.every(term => has(revision, term)),
  )
}

/** A text as runs of `{ status, text }`, where the status of what `query` finds is 'found', and of the rest 'same'. */
export function markMatches(text, query) {
  const terms = queryTerms(query)
  if (!terms.length) return [{ status: 'same', text }]
  // Folding changes lengths ("ß" is "ss"), so each folded place remembers its letter.
  const letters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? []
  const plain = letters.map(letter => (letter <= '~' && letter.length === 1 ? letter.toLowerCase() : fold(letter)))
  const owners = plain.flatMap((form, at) => Array(form.length).fill(at))
  const searched = plain.join('')
  const statuses = letters.map(() => 'same')
  for (const { pattern } of terms) {
    for (const { 0: found, index } of searched.matchAll(pattern)) {
      statuses.fill('found', owners[index], owners[index + found.length - 1] + 1)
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
  const page = pages.find(part => queryTerms(query).some(term => isIn(fold(part), term))) ?? pages[0]
  return makeExcerpt(markMatches(page, query).slice(0, MOST_RUNS), CONTEXT)
}

/**
 * Why `query` found a revision, as a few `{ label, runs }`: each matching note, and the rows that hold a word which
 * `shown`, the text already on its card, doesn't.
 */
export function matchesIn(document, revision, query, shown = '') {
  const terms = queryTerms(query)
  if (!terms.length) return []
  const unseen = new Set(terms.filter(term => !isIn(fold(shown), term)))
  const termsIn = ({ text }) => {
    const plain = fold(text)
    return terms.filter(term => isIn(plain, term))
  }
  const notes = tallyForRevision(document, revision.id).sessions.flatMap(notePassages)
  const isNews = passage => termsIn(passage).filter(term => unseen.delete(term)).length > 0
  const needed = [...changedPassages(document, revision), ...notes].filter(isNews)
  const others = notes.filter(note => !needed.includes(note) && termsIn(note).length)
  return [...needed, ...others]
    .slice(0, Math.max(needed.length, MOST_PASSAGES))
    .map(({ label, text }) => ({ label, runs: excerptAround(text, query) }))
}
