import { formatAmount } from '../amounts/index.js'
import { groupBy } from '../helpers.js'
import { amountChoices, guessBatch } from '../history/index.js'
import { findLeftBehind, findRepeats, LISTS, matchRows, rowKey, withLeftIds, withRepeats } from '../recipe/index.js'
import { draftParents } from './saveDraft.js'

/**
 * What only the cook can say of a draft, asked while they still know. An answer is true or false, under the question's key.
 *
 * @typedef Question
 * @property key Names what was asked, so an answer lapses when the draft moves on: "×2?" says nothing of ×3.
 * @property kind 'row', 'batch' or 'repeat'.
 * @property answer The cook's, or true where the app is sure, or undefined while it is open.
 */

/** The pairs of an old row and one that may be it typed again, with the `rows` that say which are two things. */
function pairRetyped(list, oldRows, typedRows, isTyped, answers) {
  const refused = new Map()
  let rows = typedRows
  // Told that the sea salt isn't the dough's salt, the app may take it for the topping's, and must ask about that too.
  for (;;) {
    const pairs = matchRows(list, oldRows, rows)
      .filter(({ how, right }) => (how === 'retyped' || how === 'unsure') && isTyped(right))
      .map(pair => ({ ...pair, key: `${list}/${pair.left.id}/${pair.right.id}` }))
      .filter(({ key }) => !refused.has(key))
    const apart = pairs.filter(({ key }) => answers[key] === false)
    if (!apart.length) return { rows, pairs: [...refused.values(), ...pairs] }
    for (const pair of apart) refused.set(pair.key, pair)
    const unlike = new Map(apart.map(({ left, right }) => [right, left.id]))
    rows = rows.map(row => (unlike.has(row) ? { ...row, unlikeId: unlike.get(row) } : row))
  }
}

function settleList(list, document, parents, content, answers) {
  const old = new Map(parents.flatMap(parent => parent[list]).map(row => [row.id, row]))
  for (const row of parents[0][list]) old.set(row.id, row)
  // A row that Combine or "Take back" brought from another revision keeps the id that it has there.
  const isTyped = ({ id }) =>
    parents[0][list].some(row => row.id === id) || !document.revisions.some(one => one[list].some(row => row.id === id))
  const { rows, pairs } = pairRetyped(list, [...old.values()], content[list], isTyped, answers)
  const places = new Map(rows.map(({ id }, at) => [id, at]))
  const asked = pairs
    .map(({ how, ...pair }) => {
      const answer = answers[pair.key] ?? (how === 'retyped' || undefined)
      return { ...pair, kind: 'row', list, place: places.get(pair.right.id), answer }
    })
    .sort((a, b) => a.place - b.place)
  const joined = asked.filter(({ answer }) => answer)
  const oldUnlike = new Map(joined.map(({ left, right }) => [right.id, right.unlikeId ?? left.unlikeId]))
  const told = rows.map(row => (oldUnlike.get(row.id) ? { ...row, unlikeId: oldUnlike.get(row.id) } : row))
  return {
    rows: withLeftIds(told, joined),
    // Typed again to the letter, it is no change, and there is nothing to show.
    questions: asked.filter(({ left, right, answer }) => !answer || rowKey(list, left) !== rowKey(list, right)),
  }
}

function batchQuestion(document, parent, content, answers) {
  const { factor, isSure } = guessBatch(document, parent, content)
  const key = `batch/${factor}`
  return factor !== 1 && { kind: 'batch', key, factor, parent, answer: answers[key] ?? (isSure || undefined) }
}

/**
 * The `content` with an amount that was changed in one place changed in the others too, and a question for each such
 * amount, with its `places` as `{ from, to, list, field, row, place }`.
 */
function settleRepeats(edited, typed, answers, options) {
  const ask = (cause, places, isSure) => {
    const key = `repeat/${cause}/${places.map(({ from, to }) => `${from}/${to}`)}`
    return { kind: 'repeat', key, places, answer: answers[key] ?? (isSure || undefined) }
  }
  const behind = findLeftBehind(edited, typed, options.choices).map(({ row, resized }) => {
    const [from, to] = [row, resized].map(amount => formatAmount(amount, options))
    return ask(`list/${row.id}`, [{ from, to, list: 'ingredients', field: 'quantity', row, resized }])
  })
  const agreed = questions => questions.flatMap(({ answer, places }) => (answer ? places : []))
  const caughtUp = new Map(agreed(behind).map(({ row, resized }) => [row, resized]))
  const content = { ...typed, ingredients: typed.ingredients.map(row => caughtUp.get(row) ?? row) }
  const repeats = findRepeats(edited, content, options).map(repeat => {
    const place = content[repeat.list].findIndex(({ id }) => id === repeat.rowId)
    return { ...repeat, place, row: content[repeat.list][place] }
  })
  const asked = [...groupBy(repeats, ({ cause, isSure }) => `${cause}/${isSure}`)].map(([cause, places]) =>
    ask(cause, places, places[0].isSure),
  )
  return { content: withRepeats(content, agreed(asked)), questions: [...behind, ...asked] }
}

/**
 * A draft's content as it will be saved, given the cook's `answers` to its `questions`, of which most drafts have none.
 * It is told against its `parent`, at the `batch` taken. `toldBatch` is the factor that the cook gave, if they did.
 */
export function settleDraft(document, typed, origin, answers = {}, decimalMark = '.') {
  const { edited, parent, merged } = draftParents(document, origin)
  const parents = [...new Set([edited, parent, merged])].filter(Boolean)
  const content = { ...typed }
  const questions = LISTS.flatMap(list => {
    const settled = settleList(list, document, parents, typed, answers)
    content[list] = settled.rows
    return settled.questions
  })
  const scaled = batchQuestion(document, parent, content, answers)
  const batch = { factor: scaled.answer ? scaled.factor : 1, isSure: true }
  const options = { factor: edited === parent ? batch.factor : 1, choices: amountChoices(document), decimalMark }
  const repeated = settleRepeats(edited, content, answers, options)
  return {
    content: repeated.content,
    parent,
    batch,
    toldBatch: scaled.key in answers ? batch.factor : undefined,
    questions: [...questions, scaled, ...repeated.questions].filter(Boolean),
  }
}
