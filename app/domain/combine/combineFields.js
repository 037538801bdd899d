import { FIELDS, fits, readField, spellValues } from '../recipe/index.js'
import { combineText } from './combineText.js'
import { isAgreed, mapSides, sideToTake } from './threeWay.js'

/** The fields of the recipe or of a list's row, as the parts that are each taken whole. Tags have their own rule. */
function partsOf(fields) {
  const parts = new Map()
  for (const field of fields.filter(({ type }) => type !== 'tags')) {
    const name = field.part ?? field.key
    parts.set(name, [...(parts.get(name) ?? []), field])
  }
  return [...parts]
}

const PARTS = Object.fromEntries(Object.entries(FIELDS).map(([owner, fields]) => [owner, partsOf(fields)]))

const pick = (holder, keys) => Object.fromEntries(keys.filter(key => key in holder).map(key => [key, holder[key]]))

function joinEdits(versions, field) {
  const texts = mapSides(versions, holder => holder && readField(field, holder))
  if (!isAgreed(texts.bases) || !texts.bases[0]) return null
  const { left, right } = combineText(texts.left, texts.bases[0], texts.right)
  const isUsable = text => /[^\s\p{P}]/u.test(text) && fits(text, field.limit)
  return isUsable(left) && isUsable(right) ? { left: { [field.key]: left }, right: { [field.key]: right } } : null
}

function combinePart(versions, fields, ask) {
  const keys = fields.map(({ key }) => key)
  const spell = holder => holder && spellValues(fields, holder)
  const spelled = mapSides(versions, spell)
  const side = sideToTake(spelled)
  if (side) return pick(versions[side], keys)
  const whole = { left: pick(versions.left, keys), right: pick(versions.right, keys) }
  const options = (fields[0].prose && joinEdits(versions, fields[0])) || whole
  if (spell(options.left) === spell(options.right)) return options.left
  return options[ask({ ...options, base: isAgreed(spelled.bases) ? versions.bases[0] : undefined })]
}

// The cook can't be asked about fields that the app doesn't know, so where those collide the left side's stay.
function combineUnknown(owner, versions) {
  const keys = Object.keys({ ...versions.left, ...versions.right })
  const unknown = keys.filter(key => !FIELDS[owner].some(field => field.key === key))
  const sideFor = key =>
    sideToTake(mapSides(versions, holder => holder?.[key])) ?? (key in versions.left ? 'left' : 'right')
  return unknown.map(key => pick(versions[sideFor(key)], [key]))
}

/**
 * The recipe's details, or one row that both sides have, part by part. Where a part collides,
 * `ask(name, { left, right, base })` says which side to take.
 */
export function combineFields(owner, versions, ask) {
  const known = PARTS[owner].map(([name, fields]) => combinePart(versions, fields, options => ask(name, options)))
  return Object.fromEntries([...combineUnknown(owner, versions), ...known].flatMap(part => Object.entries(part)))
}
