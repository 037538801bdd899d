import { convert } from 'convert'

import { tidy } from './numbers.js'

// Each is [id, system, its name for a screen reader, other spellings]; the convert library knows the id. No spelling is
// generated: "(s)" marks one that is also written with an s. Case, spaces and dots don't count.
//
// Left out, so that they are never converted wrongly, are spellings with two meanings: Tasse, Pfund, 勺, 斤 and カップ
// differ by kitchen, 升 is 1.8 litres in Japan, and "cs", "cc" and "ts" are spoons in one language only.
const MASSES = [
  ['mg', 'metric', 'milligram', 'milligramme(s), milligramm, 毫克, мг'],
  ['g', 'metric', 'gram', 'gr(s), gm(s), gramme(s), gramm, gramo(s), grammo, grammi, 克, 公克, グラム, г, гр'],
  ['kg', 'metric', 'kilogram', 'kgs, kilo(s), kilogramme(s), kilogramm, 千克, 公斤, キロ, キログラム, кг'],
  ['oz', 'us', 'ounce', 'ozs'],
  ['lb', 'us', 'pound', 'lbs'],
]
const VOLUMES = [
  ['ml', 'metric', 'millilitre', 'mls, milliliter(s), mililitro(s), millilitri, 毫升, ミリリットル, мл'],
  ['cl', 'metric', 'centilitre', 'centiliter(s), zentiliter'],
  ['dl', 'metric', 'decilitre', 'deciliter(s), deziliter'],
  ['l', 'metric', 'litre', 'ltr(s), liter(s), litro(s), litri, 公升, リットル, л'],
  ['fl oz', 'us', 'fluid ounce', 'fl ounce(s), fluid oz'],
  ['cup', 'us', 'cup', 'c'],
]

// A teaspoon and a tablespoon in each language, so that a scaled spoon steps to one that its reader knows.
const SPOONS = [
  ['tsp, tsps, teaspoon(s), teaspoonful(s)', 'tbsp, tbsps, tb(s), tbl(s), tblsp(s), tablespoon(s), tablespoonful(s)'],
  ['TL, Teelöffel', 'EL, Esslöffel'],
  ['c. à c., c. à café, cuillère(s) à café', 'c. à s., c. à soupe, cuillère(s) à soupe'],
  ['茶匙', '汤匙, 湯匙'],
  ['小匙', '大匙'],
  ['小さじ', '大さじ'],
]

// These are a fifth larger in Britain than in the US.
const REGIONAL = { pint: 'pt(s)', quart: 'qt(s)', gallon: 'gal(s)' }

// Unit words that take an English plural. Abbreviations and other languages' words stay as written.
const COUNTABLE = `gram kilogram ounce pound liter litre milliliter millilitre teaspoon tablespoon cup pint quart gallon
  bag bottle bunch can clove cube dash drop handful head jar packet piece pinch sheet slice sprig stalk stick tin`
const plural = word => word + (/[cs]h$/.test(word) ? 'es' : 's')
const FORMS = new Map(
  COUNTABLE.split(/\s+/).flatMap(word => [word, plural(word)].map(form => [form, [word, plural(word)]])),
)

// Units with no fixed size. They are never converted, but in a written line they are the unit and not the name.
const UNSIZED = `ball(s) bar(s) block(s) box boxes bulb(s) carton(s) container(s) dessertspoon(s) ear(s) envelope(s) glass
  glasses glug(s) knob(s) loaf loaves mug(s) pack(s) package(s) pc(s) pkg(s) pkt(s) punnet(s) rasher(s) sachet(s) scoop(s)
  shot(s) splash splashes spoon(s) spoonful(s) strip(s) tub(s) ts cs cc ELs TLs Becher Beutel Blatt Blätter Bund Dose Dosen
  Flasche Flaschen Glas Gläser Handvoll Kopf Messerspitze Msp Päckchen Packung Packungen Pck Pkt Pfund Prise Prisen Scheibe
  Scheiben Schuss Spritzer Stange Stangen Stiel Stiele Stk Stück Tasse Tassen Tropfen Würfel Zehe Zehen Zweig Zweige
  pincée(s) gousse(s) tranche(s) taza(s) cucharada(s) cucharadita(s) diente(s) pizca шт 个 個 只 根 片 块 瓣 颗 粒 条 勺 斤 两
  升 杯 碗 包 盒 袋 把 张 本 枚 丁 株 束 缶 合 かけ パック カップ`

/** The unit in which each kind's sizes are given. */
export const REFERENCE_UNITS = { mass: 'g', volume: 'ml' }

const spelled = list => list.split(', ').flatMap(form => [form.replace('(s)', ''), form.replace('(s)', 's')])

function unit(kind, [id, system, name, spellings], more) {
  const size = convert(1, more?.libraryName ?? id).to(REFERENCE_UNITS[kind])
  const info = { id, kind, system, name, pluralName: plural(name), size, ...more }
  return spelled(spellings).map(spelling => [spelling, info])
}

const named = kind => row => unit(kind, [...row.slice(0, 3), `${row[0]}, ${row[2]}(s), ${row[3]}`])

function spoonsOf([small, large]) {
  const spoons = { tsp: spelled(small)[0], tbsp: spelled(large)[0] }
  return [
    ...unit('volume', ['tsp', 'both', 'teaspoon', small], { spoons }),
    ...unit('volume', ['tbsp', 'both', 'tablespoon', large], { spoons }),
  ]
}

function regionalOf([name, short]) {
  const after = (...places) => places.map(place => `${place} ${name}(s), ${place} ${short}`).join(', ')
  return [
    ...unit('volume', [name, 'us', name, `${name}(s), ${short}`], { isRegional: true }),
    ...unit('volume', [`US ${name}`, 'us', `US ${name}`, after('US')], { libraryName: name }),
    ...unit('volume', [`imperial ${name}`, 'imperial', `imperial ${name}`, after('imperial', 'imp', 'UK', 'British')]),
  ]
}

const bare = unitText => unitText.normalize('NFKC').replace(/[\s.]/g, '')
const keyOf = unitText => bare(unitText).toLowerCase()

const BY_SPELLING = new Map(
  [
    ...MASSES.flatMap(named('mass')),
    ...VOLUMES.flatMap(named('volume')),
    ...SPOONS.flatMap(spoonsOf),
    ...Object.entries(REGIONAL).flatMap(regionalOf),
  ].map(([spelling, info]) => [keyOf(spelling), info]),
)

// The one place where case matters.
BY_SPELLING.set('T', BY_SPELLING.get('tbsp')).set('t', BY_SPELLING.get('tsp'))

/**
 * What a unit as people write it stands for, as `{ id, kind, system, name, pluralName, size }`, or null for one with no
 * fixed size. A spoon has `spoons`, the pair in its language. One that `isRegional` has that size only in the US.
 */
export const unitInfo = unitText =>
  (unitText && (BY_SPELLING.get(unitText) ?? BY_SPELLING.get(bare(unitText)) ?? BY_SPELLING.get(keyOf(unitText)))) ||
  null

const UNSIZED_KEYS = new Set([...FORMS.keys(), ...UNSIZED.split(/\s+/).flatMap(spelled)].map(keyOf))

/** Whether this is a unit at all, as "g", "cloves" and "Prise" are. */
export const isUnitWord = unitText => unitInfo(unitText) !== null || UNSIZED_KEYS.has(keyOf(unitText))

/** Whether two units are one word, case, dots and a plural (cups, Tassen) aside. */
function sameUnitWord(left, right) {
  const [shorter, longer] = [keyOf(left), keyOf(right)].sort((a, b) => a.length - b.length)
  // A letter or two is an abbreviation, and "cs" is no plural of "c".
  return shorter === longer || (shorter.length > 1 && [plural(shorter), shorter.replace(/e$/, 'en')].includes(longer))
}

/**
 * The quantity in another unit, or null where the two don't convert. Mass never converts to volume. A plain pint, quart
 * or gallon converts to the other two anywhere, and to the rest only where the device's `region` is the US.
 */
export function convertQuantity(quantity, fromUnit, toUnit, region) {
  if (quantity == null) return null
  if (fromUnit === toUnit) return quantity
  const from = unitInfo(fromUnit)
  const to = unitInfo(toUnit)
  if (!from || !to) return sameUnitWord(fromUnit, toUnit) ? quantity : null
  if (from.kind !== to.kind || (from.isRegional !== to.isRegional && region !== 'US')) return null
  return from.id === to.id ? quantity : tidy((quantity * from.size) / to.size)
}

/** "cup" or "cups", to go with the quantity. */
export const unitFor = (quantity, unitText) => FORMS.get(unitText)?.[quantity > 1 ? 1 : 0] ?? unitText

export const PERCENT = '%'

/** Metric amounts and percentages read in decimals. */
export const showsFractions = (unitText = '') => unitText !== PERCENT && unitInfo(unitText)?.system !== 'metric'
