import { LIMITS } from '../content/index.js'
import { combineText } from './combineText.js'
import { isAgreed, partOf, sideToTake } from './threeWay.js'

// An amount is one value: 2 tsp from one side and 1 tbsp from the other must not make 2 tbsp.
const FIELDS = {
  ingredients: [
    { field: 'amount', keys: ['quantity', 'quantityMax', 'unit'] },
    { field: 'name', keys: ['name'] },
    { field: 'note', keys: ['note'], limit: LIMITS.note },
    { field: 'group', keys: ['group'] },
  ],
  steps: [{ field: 'text', keys: ['text'], limit: LIMITS.step }],
}

const pick = (row, keys) => Object.fromEntries(keys.filter(key => key in row).map(key => [key, row[key]]))
const valuesOf = (row, keys) => row && JSON.stringify(keys.map(key => row[key] ?? ''))

/** What the cook can see of a row, as one value. */
export const wordingOf = (list, row) =>
  valuesOf(
    row,
    FIELDS[list].flatMap(({ keys }) => keys),
  )

function optionsFor(rows, { keys, limit }) {
  const whole = { left: pick(rows.left, keys), right: pick(rows.right, keys) }
  const [key] = keys
  const texts = partOf(rows, row => row?.[key])
  if (!limit || !isAgreed(texts.bases) || !texts.bases[0]) return whole
  const { left, right } = combineText(texts.left, texts.bases[0], texts.right)
  const fits = text => /[^\s\p{P}]/u.test(text) && [...text].length <= limit
  return fits(left) && fits(right) ? { left: { [key]: left }, right: { [key]: right } } : whole
}

function combineField(list, rows, spec, choose) {
  const { field, keys } = spec
  const side = sideToTake(partOf(rows, row => valuesOf(row, keys)))
  if (side) return pick(rows[side], keys)
  const { left, right } = optionsFor(rows, spec)
  if (valuesOf(left, keys) === valuesOf(right, keys)) return left
  const base = isAgreed(rows.bases.map(row => valuesOf(row, keys))) ? rows.bases[0] : undefined
  return choose({ key: `${list}/${rows.left.id}/${field}`, field, list, row: rows.left, base, left, right })
}

// The cook can't be asked about fields that the app doesn't know, so where those collide the left side's stay.
function combineUnknown(list, rows) {
  const known = FIELDS[list].flatMap(({ keys }) => keys)
  const unknown = Object.keys({ ...rows.left, ...rows.right }).filter(key => !known.includes(key))
  const sideFor = key => sideToTake(partOf(rows, row => row?.[key])) ?? (key in rows.left ? 'left' : 'right')
  return unknown.map(key => pick(rows[sideFor(key)], [key]))
}

/** One row that both sides have, field by field. */
export const combineRow = (list, rows, choose) =>
  Object.assign({}, ...combineUnknown(list, rows), ...FIELDS[list].map(spec => combineField(list, rows, spec, choose)))
