import { recogniseRows, rowHeading, rowKey, wordingKey } from '../recipe/index.js'
import { splitSentences } from '../words/index.js'
import { atBatch, isMultiple } from './settleAmounts.js'
import { mapSides, OPPOSITE, SIDES } from './threeWay.js'

// Twins are one row under two ids: both cooks added it, or one deleted it and typed it again.

const idsOf = rows => new Set(rows.map(({ id }) => id))

/** Pairs among the rows that only one side has, and that `isWanted`. */
function twinsIn(list, revisions, isWanted) {
  const [left, right] = SIDES.map(side => {
    const shared = idsOf(revisions[OPPOSITE[side]][list])
    return revisions[side][list].filter(({ id }) => !shared.has(id) && isWanted(id))
  })
  return recogniseRows(list, left, right)
}

// Two cooks who add "instant yeast" and "dried yeast" may well mean to add yeast once.
const FORM =
  /\b(?:instant|dried|dry|fresh|active|fast[- ]action|sea|kosher|table|flaky|(?:un)?salted|ground|caster|granulated) |\b(?:trocken|frisch|meer|speise)(?:e[rs]? )?/gi

/** Pairs among the rows that the sides added, which also takes two forms of one ingredient to be related. */
function addedTwinsIn(list, revisions, isNew) {
  const pairs = twinsIn(list, revisions, isNew)
  if (list === 'steps') return pairs
  const paired = idsOf(pairs.flatMap(({ left, right }) => [left, right]))
  const plain = mapSides(revisions, revision =>
    withRows(list, revision, row => ({ ...row, name: row.name.replace(FORM, ''), row })),
  )
  const forms = twinsIn(list, plain, id => isNew(id) && !paired.has(id))
  return [...pairs, ...forms.map(({ left, right }) => ({ left: left.row, right: right.row, kinship: 'related' }))]
}

const withRows = (list, revision, change) => ({ ...revision, [list]: revision[list].flatMap(change) })

/** The revisions with each row that was typed again under one id throughout: the new one, or of two the left's. */
export function uniteRetyped(list, revisions) {
  const bases = revisions.bases.map(base => idsOf(base[list]))
  const isRetyped = ({ left, right, kinship }) => {
    const holds = bases.map(ids => ids.has(left.id) + ids.has(right.id))
    return kinship !== 'related' && Math.max(0, ...holds) === 1
  }
  const pairs = twinsIn(list, revisions, () => true).filter(isRetyped)
  if (!pairs.length) return revisions
  const isOld = ({ id }) => bases.every(ids => ids.has(id))
  const ids = new Map(pairs.map(({ left, right }) => (isOld(left) ? [left.id, right.id] : [right.id, left.id])))
  const rename = row => (ids.has(row.id) ? { ...row, id: ids.get(row.id) } : row)
  return mapSides(revisions, revision => withRows(list, revision, rename))
}

/** Of twins that say the same, the side that says it more fully or said it first. Otherwise null. */
function fullerSide(list, { left, right, kinship }, { kept, scaled, factor }, [first]) {
  const rows = { left, right }
  const isCopy = rowKey(list, left) === rowKey(list, right)
  if (kinship !== 'same' && !isCopy) return null
  if (list === 'steps') return first
  if (!(kept ? isMultiple(rows[scaled], rows[kept], factor) : isMultiple(left, right))) return null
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
  for (const pair of addedTwinsIn(list, revisions, id => !inherited.has(id))) {
    const { left, right } = pair
    const options = list === 'steps' ? { left, right } : atBatch({ left, right }, batch)
    const choice =
      fullerSide(list, pair, batch, sideOrder) ??
      ask({ key: `${list}/${left.id}/twin`, field: 'twin', list, row: left, ...options, both: true })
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
  ingredients: row => [{ key: wordingKey('ingredients', row) }],
  steps: row => splitSentences(row.text).map(text => ({ key: wordingKey('steps', { text }), text })),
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
    if (!right || (apart.has(left.id) && apart.has(right.id))) return result
    const sentence = PIECES[list](left).find(piece => piece.key === key).text
    const question = { key: `${list}/${left.id}/${right.id}/${key}`, field: 'twice', list, sentence }
    const loser = { left: right, right: left }[ask({ ...question, row: left, left, right, both: true })]
    return result.flatMap(row => (row.id === loser?.id ? withoutPiece(list, row, key) : row))
  }, rows)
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
