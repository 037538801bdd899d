import { followsBatch } from '../amounts/index.js'
import { groupBy } from '../helpers.js'
import {
  areToldApart,
  findSwaps,
  foodKey,
  howAlike,
  matchRows,
  pairByWording,
  rowHeading,
  rowKey,
  withLeftIds,
  withRetypedRows,
  wordingKey,
} from '../recipe/index.js'
import { splitSentences } from '../words/index.js'
import { atBatch } from './settleAmounts.js'
import { mapSides, OPPOSITE, SIDES } from './threeWay.js'

// One row can come to have two ids: a cook deleted it and typed it again, or both cooks added it.

const idsOf = rows => new Set(rows.map(({ id }) => id))

const withRows = (list, revision, change) => ({ ...revision, [list]: revision[list].flatMap(change) })

/** The revision with each of its `retyped` ingredients back behind the one that it followed among the `inherited`. */
function inOldPlaces(revision, retyped, inherited, matches) {
  const successors = new Map(matches.map(({ left, right }) => [left, right]))
  const moving = new Set(retyped.filter(({ left, right }) => left.group === right.group).map(({ right }) => right))
  const ingredients = revision.ingredients.filter(row => !moving.has(row))
  let above
  for (const row of inherited.flatMap(old => successors.get(old) ?? [])) {
    if (moving.has(row)) ingredients.splice(ingredients.indexOf(above) + 1, 0, row)
    above = row
  }
  return { ...revision, ingredients }
}

/**
 * The revisions with each row that was typed again under one id throughout: its new one, or of two the older side's.
 * A row that only may have been is joined where that leads to a question, and not where it would settle one.
 */
export function uniteRetyped(list, revisions, sideOrder) {
  // Two ancestors may each have added the same row.
  const bases = revisions.bases.map((base, at, [first]) => (at ? withRetypedRows(list, first, base) : base))
  const inherited = [
    ...groupBy(
      bases.flatMap(base => base[list]),
      ({ id }) => id,
    ).values(),
  ].map(([row]) => row)
  const matches = Object.fromEntries(SIDES.map(side => [side, matchRows(list, inherited, revisions[side][list])]))
  const retypedOn = side => {
    const stillThere = idsOf(matches[OPPOSITE[side]].map(({ left }) => left))
    const leadsToQuestion = ({ left, right }) =>
      !stillThere.has(left.id) || (list === 'ingredients' && howAlike(list, left, right) !== 'same')
    return matches[side].filter(pair => pair.how === 'retyped' || (pair.how === 'unsure' && leadsToQuestion(pair)))
  }
  const retyped = { left: retypedOn('left'), right: retypedOn('right') }
  const oldIds = idsOf(inherited)
  // Where the old id has gone to another food, the two rows only trade ids.
  const isFree = (side, { left, right }) =>
    !oldIds.has(right.id) && !revisions[side][list].some(({ id }) => id === left.id)
  const typed = [...sideOrder].reverse().flatMap(side => retyped[side].filter(pair => isFree(side, pair)))
  const newIds = new Map(typed.map(({ left, right }) => [left.id, right.id]))
  const rename = (revision, pairs = []) => ({
    ...revision,
    [list]: withLeftIds(revision[list], pairs).map(row =>
      newIds.has(row.id) ? { ...row, id: newIds.get(row.id) } : row,
    ),
  })
  // A row that is typed again lands at the end, which is no reason to ask whose order to take.
  const isOrderAtStake = list === 'ingredients' && SIDES.every(side => retyped[side].length)
  const placed = side =>
    isOrderAtStake ? inOldPlaces(revisions[side], retyped[side], inherited, matches[side]) : revisions[side]
  const [left, right] = SIDES.map(side => rename(placed(side), retyped[side]))
  return { left, right, bases: bases.map(base => rename(base)) }
}

/** Of two added rows that say the same, the side that says it more fully or said it first. Otherwise null. */
function fullerSide(list, { left, right, alike }, { kept, scaled, factor }, [first]) {
  const rows = { left, right }
  const isCopy = rowKey(list, left) === rowKey(list, right)
  if (alike !== 'same' && !isCopy) return null
  if (list === 'steps') return first
  if (!(kept ? followsBatch(factor, rows[scaled], rows[kept]) : followsBatch(1, left, right))) return null
  const notes = new Set([left.note, right.note].filter(Boolean))
  const candidates = kept && left.quantity ? [kept] : [first, OPPOSITE[first]]
  return candidates.find(side => [...notes].every(note => note === rows[side].note)) ?? null
}

/** For each row, the id of the nearest row above it that the other side has too. */
function placesOf(rows, otherRows) {
  const shared = idsOf(otherRows)
  let above = null
  return new Map(rows.map(({ id }) => [id, shared.has(id) ? (above = id) : above]))
}

/**
 * The `revisions` with each row that both sides added there once, and the ids of those `settled`. Where the two differ,
 * the cook picks one or keeps both; the ids of those are `apart`.
 */
export function uniteAdded(list, revisions, { batch, sideOrder }, ask) {
  const inherited = idsOf(revisions.bases.flatMap(base => base[list]))
  const [leftPlaces, rightPlaces] = SIDES.map(side => placesOf(revisions[side][list], revisions[OPPOSITE[side]][list]))
  const [outcomes, settled, apart] = [new Map(), new Set(), new Set()]
  const added = SIDES.map(side => {
    const shared = idsOf(revisions[OPPOSITE[side]][list])
    return revisions[side][list].filter(({ id }) => !shared.has(id) && !inherited.has(id))
  })
  for (const pair of pairByWording(list, ...added)) {
    const { left, right } = pair
    const options = list === 'steps' ? { left, right } : atBatch({ left, right }, batch)
    const choice =
      fullerSide(list, pair, batch, sideOrder) ??
      ask({ key: `${list}/${left.id}/addedByBoth`, field: 'addedByBoth', list, row: left, ...options, both: true })
    if (choice === 'both') {
      apart.add(left.id).add(right.id)
      continue
    }
    const winner = choice === 'written' ? batch.scaled : choice
    const row = { ...options[choice], id: left.id }
    // On both sides it holds their other new rows in order round it, and a step put in two places becomes a question.
    const isOnBoth =
      rowHeading(list, left) === rowHeading(list, right) &&
      (list === 'steps' || leftPlaces.get(left.id) === rightPlaces.get(right.id))
    for (const side of SIDES) outcomes.set(pair[side], isOnBoth || side === winner ? row : [])
    settled.add(row.id)
  }
  const [left, right] = SIDES.map(side => withRows(list, revisions[side], row => outcomes.get(row) ?? row))
  return { revisions: { ...revisions, left, right }, settled, apart }
}

const PIECES = {
  ingredients: row => [{ key: foodKey(row) }],
  steps: row => splitSentences(row.text).map(text => ({ key: wordingKey(text), text })),
}

/** The rows that hold each ingredient or sentence, once for each time that they hold it. */
function holdersOf(list, rows) {
  const holders = new Map()
  for (const row of rows) {
    for (const { key } of PIECES[list](row)) {
      if (holders.has(key)) holders.get(key).push(row)
      else if (/[\p{L}]/u.test(key)) holders.set(key, [row])
    }
  }
  return holders
}

function withoutPiece(list, row, key) {
  const rest = PIECES[list](row).filter(piece => piece.key !== key)
  const text = rest.map(piece => piece.text).join('')
  return text.trim() ? { ...row, text: text.trim() } : []
}

/**
 * The combined `rows`, after asking about each ingredient or sentence that they hold more often than either side does:
 * one cook renamed sugar to honey and the other added honey, or each put the same sentence in a different step.
 */
export function settleDoubles(list, rows, revisions, apart, ask) {
  const doubles = [...holdersOf(list, rows)].filter(([, holders]) => holders.length > 1)
  if (!doubles.length) return rows
  const written = SIDES.map(side => holdersOf(list, revisions[side][list]))
  return doubles.reduce((result, [key, holders]) => {
    const [onLeft, onRight] = written.map(side => side.get(key) ?? [])
    if (holders.length <= Math.max(onLeft.length, onRight.length)) return result
    const notIn = side => holders.filter(({ id }) => !side.some(row => row.id === id))
    const left = notIn(onRight)[0] ?? holders[0]
    const right = [...notIn(onLeft), ...holders].find(row => row !== left)
    if (!right || (apart.has(left.id) && apart.has(right.id)) || areToldApart(left, right)) return result
    const sentence = PIECES[list](left).find(piece => piece.key === key).text
    const question = { key: `${list}/${left.id}/${right.id}/${key}`, field: 'twice', list, sentence }
    const loser = { left: right, right: left }[ask({ ...question, row: left, left, right, both: true })]
    return result.flatMap(row => (row.id === loser?.id ? withoutPiece(list, row, key) : row))
  }, rows)
}

/** For each side, the ingredient that may have taken the place of each inherited one, by that one's id. */
export function findSubstitutes(revisions, { sure }) {
  const [ancestor] = revisions.bases
  const swapsOn = side => (ancestor ? findSwaps(ancestor, revisions[side], sure[side]) : [])
  return Object.fromEntries(
    SIDES.map(side => [side, new Map(swapsOn(side).map(({ left, right }) => [left.id, right]))]),
  )
}

/**
 * The combined ingredients, after asking wherever they hold two in the place of one: one cook deleted the sugar and added
 * honey, and the other added syrup instead, or had less sugar and was given their way.
 */
export function settleSwaps(rows, revisions, substitutes, apart, ask) {
  const ids = mapSides(revisions, ({ ingredients }) => idsOf(ingredients))
  const kept = new Map(rows.map(row => [row.id, row]))
  for (const base of revisions.bases[0]?.ingredients ?? []) {
    const [left, right] = SIDES.map(side => {
      const { id } = substitutes[side].get(base.id) ?? base
      return ids[side].has(id) && kept.get(id)
    })
    if (!left || !right || foodKey(left) === foodKey(right) || (apart.has(left.id) && apart.has(right.id))) continue
    // A cook who has both didn't put one in the other's place.
    if (SIDES.some(side => ids[side].has(left.id) && ids[side].has(right.id))) continue
    const question = { key: `ingredients/${base.id}/swapped`, field: 'swapped', list: 'ingredients', row: left }
    kept.delete({ left: right, right: left }[ask({ ...question, base, left, right, both: true })]?.id)
  }
  return [...kept.values()]
}

/**
 * The combined `steps`, after asking about each sentence that one side moved to another step while the other took it
 * out or reworded it. `choices` that already gave its old step to the side that moved it need no second question.
 */
export function settleMoves(steps, revisions, choices, ask) {
  const held = mapSides(revisions, revision => holdersOf('steps', revision.steps))
  return [...(held.bases[0] ?? [])].reduce((result, [key, [home]]) => {
    const mover = SIDES.find(side => held[side].has(key) && !held[OPPOSITE[side]].has(key))
    if (!mover || held[mover].get(key).some(({ id }) => id === home.id)) return result
    const row = result.find(({ id }) => id === held[mover].get(key)[0].id)
    const sentence = row && PIECES.steps(row).find(piece => piece.key === key)?.text
    if (!sentence || [choices[`steps/${home.id}`], choices[`steps/${home.id}/text`]].includes(mover)) return result
    const options = { [mover]: row, [OPPOSITE[mover]]: [withoutPiece('steps', row, key)].flat()[0] }
    const choice = ask({ key: `steps/${row.id}/${key}`, field: 'moved', list: 'steps', row, sentence, ...options })
    return result.flatMap(step => (step === row ? (options[choice] ?? []) : step))
  }, steps)
}
