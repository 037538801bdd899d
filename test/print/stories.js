import { attributeChanges, compareRevisions, explainFork, findFork } from '../../app/domain/compare/index.js'
import { cooked, revise } from '../builders/index.js'

/** Two revisions as Compare holds them, with amounts as written. */
export function viewOf(document, left = document.revisions[0], right = document.revisions.at(-1)) {
  const pair = { left, right }
  const ancestor = findFork(document, pair)
  return {
    document,
    pair,
    comparison: compareRevisions(left, right),
    editsOf: ancestor ? attributeChanges(document, ancestor, pair, { kind: 'written' }) : () => [],
    notes: ancestor ? [explainFork(ancestor, pair)] : [],
  }
}

/** A hard recipe with a history: every row edited, one of each list dropped and moved, and cooks with long notes. */
export function withHistory(document) {
  const edit = ({ title, ingredients, steps }) => ({
    ingredients: ingredients.map(row => ({ ...row, quantity: (row.quantity ?? 0) + 1 })),
    steps: steps.map(row => ({ ...row, text: `${row.text.split(' ').slice(1).join(' ').slice(0, 1900)} Then wait.` })),
    description: title,
  })
  const shuffle = ({ ingredients, steps }) => {
    const rest = rows => (rows.length > 1 ? rows.slice(1).reverse() : rows)
    return { ingredients: rest(ingredients), steps: rest(steps) }
  }
  const { title, steps } = document.revisions.at(-1)
  const notes = steps
    .map(({ text }) => text)
    .join(' ')
    .slice(0, 1500)
  const origin = { changeSummary: title, authorLabel: [...title].slice(0, 30).join('') }
  const second = cooked(revise(cooked(document, { rating: 2, notes }), edit, origin), { rating: 5, notes: title })
  return cooked(revise(second, shuffle), { rating: 4 })
}

/** What each side of each row of a comparison must say, as `{ key, column, text }`. */
export const sidesOf = ({ pair }) =>
  [pair.left, pair.right].flatMap(({ ingredients, steps }, column) => [
    ...ingredients.map(({ id, name, note }) => ({
      key: `ingredients:${id}`,
      column,
      text: note.trim() ? `${name}, ${note}` : name,
    })),
    ...steps.map(({ id, text }, at) => ({ key: `steps:${id}`, column, text: `${at + 1} ${text}` })),
  ])

/** What a log must say of each revision, in order: its label, and the notes on its cooks. */
export const tellingsOf = ({ revisions, sessions }) =>
  revisions.flatMap(({ id, number }) => [
    `r${number}`,
    ...sessions.filter(({ revisionId }) => revisionId === id).map(({ notes }) => notes),
  ])

/** The place of the page on which the keeper starts. */
export const keeperStart = print => print.pages.findIndex(blocks => blocks.some(({ role }) => role === 'kicker'))
