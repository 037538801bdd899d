import { convert } from 'convert'

import { cached } from '../helpers.js'
import { LANGUAGES, readEntries } from '../words/index.js'
import { tidy } from './numbers.js'

/** The unit in which the sizes of weights and volumes are given. */
export const REFERENCE_UNITS = { mass: 'g', volume: 'ml' }

const sized = (kind, system, name, id, libraryName = id) => {
  const size = convert(1, libraryName).to(REFERENCE_UNITS[kind])
  return { id, kind, system, name, pluralName: `${name}s`, size, isAmount: true }
}

// These are a fifth larger in Britain than in the US.
const REGIONAL = ['pint', 'quart', 'gallon']
const PLACES = { US: ['US'], imperial: ['imperial', 'imp', 'UK', 'British'] }

// Every unit with a fixed size. Its spellings stand under its id in each language's file. The convert library knows the
// ids of weights and volumes. Times are in minutes, and lengths in millimetres.
const UNITS = [
  sized('mass', 'metric', 'milligram', 'mg'),
  sized('mass', 'metric', 'gram', 'g'),
  sized('mass', 'metric', 'kilogram', 'kg'),
  sized('mass', 'us', 'ounce', 'oz'),
  sized('mass', 'us', 'pound', 'lb'),
  sized('volume', 'metric', 'millilitre', 'ml'),
  sized('volume', 'metric', 'centilitre', 'cl'),
  sized('volume', 'metric', 'decilitre', 'dl'),
  sized('volume', 'metric', 'litre', 'l'),
  sized('volume', 'us', 'fluid ounce', 'fl oz'),
  sized('volume', 'us', 'cup', 'cup'),
  sized('volume', 'both', 'teaspoon', 'tsp'),
  sized('volume', 'both', 'tablespoon', 'tbsp'),
  ...REGIONAL.map(id => ({ ...sized('volume', 'us', id, id), isRegional: true })),
  ...Object.entries({
    time: { seconds: 1 / 60, minutes: 1, hours: 60, days: 1440, weeks: 10080 },
    length: { mm: 1, cm: 10, inches: 25.4 },
    percent: { '%': 1 },
    power: { W: 1 },
    count: { times: 1 },
    multiple: { '×': 1 },
  }).flatMap(([kind, sizes]) => Object.entries(sizes).map(([id, size]) => ({ id, kind, size }))),
]

// The lists of units whose size differs by kitchen or by what they hold. Each such unit is a kind of its own.
const UNSIZED = ['packs', 'pinches', 'spoonfuls', 'cupfuls', 'pounds', 'pieces', 'counts']

/** Each unit of a language as `[spellings, unit]`. */
function unitsIn(language) {
  const spell = id => readEntries(language.units?.[id]).flat()
  const spoons = { tsp: spell('tsp')[0], tbsp: spell('tbsp')[0] }
  const placed = (id, place) => [
    spell(id).flatMap(spelling => PLACES[place].map(word => `${word} ${spelling}`)),
    sized('volume', place.toLowerCase(), `${place} ${id}`, `${place} ${id}`, place === 'US' ? id : `${place} ${id}`),
  ]
  const unsized = list => spellings => {
    const [id] = spellings
    return [spellings, { id, kind: id, list, size: 1, isAmount: true }]
  }
  return [
    ...UNITS.map(unit => [spell(unit.id), unit.system === 'both' ? { ...unit, spoons } : unit]),
    ...REGIONAL.flatMap(id => Object.keys(PLACES).map(place => placed(id, place))),
    ...UNSIZED.flatMap(list => readEntries(language[list]).map(unsized(list))),
  ]
}

const bare = spelling => spelling.normalize('NFKC').replace(/[\s.]/g, '')
const BY_SPELLING = new Map()
/** The first words of the spellings that have several, as "fl" of "fl oz". */
export const UNIT_OPENINGS = new Set()
for (const [spellings, unit] of LANGUAGES.flatMap(unitsIn)) {
  for (const spelling of spellings) {
    const key = bare(spelling).toLowerCase()
    if (!BY_SPELLING.has(key)) BY_SPELLING.set(key, unit)
    if (spelling.includes(' ')) UNIT_OPENINGS.add(spelling.split(/[ .]/)[0].toLowerCase())
  }
}
// The one place where case matters.
BY_SPELLING.set('T', BY_SPELLING.get('tbsp')).set('t', BY_SPELLING.get('tsp'))

/** Any unit as people write it, "Zehe(n)" too, as `{ id, kind, size, isAmount }`; or null. An unsized one has its `list`. */
export const findUnit = cached((written = '') => {
  const spelling = bare(written.replace(/(?<=\S)(?:\(\p{L}{1,2}\)|\/[ens]{1,2})\.?$/u, ''))
  return BY_SPELLING.get(spelling) ?? BY_SPELLING.get(spelling.toLowerCase()) ?? null
})

/**
 * The same for weights and volumes alone, which also have a `system`, a `name` and a `pluralName`. A spoon has `spoons`,
 * the pair in its language. One that `isRegional` has that size only in the US.
 */
export function unitInfo(written) {
  const unit = findUnit(written)
  return unit?.system ? unit : null
}

/** Whether this is an ingredient's unit at all, as "g", "cloves" and "Prise" are. */
export const isUnitWord = written => Boolean(findUnit(written)?.isAmount)

/** A text that is equal for two spellings of one unit. Of an unknown one, case, dots and a plural don't count. */
export const unitKey = written =>
  findUnit(written)?.id ??
  bare(written)
    .toLowerCase()
    .replace(/(?<=[cs]h)es$|(?<=..)s$|(?<=.e)n$/, '')

/**
 * The quantity in another unit, or null where the two don't convert. Mass never converts to volume. A plain pint, quart
 * or gallon converts to the other two anywhere, and to the rest only where the device's `region` is the US.
 */
export function convertQuantity(quantity, fromUnit, toUnit, region) {
  if (quantity == null) return null
  if (fromUnit === toUnit) return quantity
  const from = unitInfo(fromUnit)
  const to = unitInfo(toUnit)
  if (!from || !to) return unitKey(fromUnit) === unitKey(toUnit) ? quantity : null
  if (from.kind !== to.kind || (from.isRegional !== to.isRegional && region !== 'US')) return null
  return from.id === to.id ? quantity : tidy((quantity * from.size) / to.size)
}

export const PERCENT = '%'

/** Metric amounts and percentages read in decimals. */
export const showsFractions = (unitText = '') => unitText !== PERCENT && unitInfo(unitText)?.system !== 'metric'
