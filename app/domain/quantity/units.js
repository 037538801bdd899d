// `id` is the unit's name in the convert library. Words whose size differs by country or kitchen (Tasse, Pfund, 勺,
// 斤, カップ) are left out, so that they are never converted wrongly. Spoons are at home in both systems.
const UNITS = [
  ['mg', 'mass', 'metric', 'milligram, milligramme, milligramm, 毫克, мг'],
  ['g', 'mass', 'metric', 'gr, gm, gram, gramme, gramm, gramo, grammi, 克, 公克, グラム, г, гр'],
  ['kg', 'mass', 'metric', 'kilo, kilogram, kilogramme, kilogramm, 千克, 公斤, キロ, キログラム, кг'],
  ['oz', 'mass', 'us', 'ounce'],
  ['lb', 'mass', 'us', 'pound'],
  ['ml', 'volume', 'metric', 'cc, milliliter, millilitre, mililitro, 毫升, ミリリットル, мл'],
  ['cl', 'volume', 'metric', 'centiliter, centilitre, zentiliter'],
  ['dl', 'volume', 'metric', 'deciliter, decilitre, deziliter'],
  ['l', 'volume', 'metric', 'ltr, liter, litre, litro, 升, 公升, リットル, л'],
  ['tsp', 'volume', 'both', 'ts, teaspoon, teaspoonful, TL, Teelöffel, c. à c., cuillère à café, 茶匙, 小匙, 小さじ'],
  [
    'tbsp',
    'volume',
    'both',
    'tb, tbl, tblsp, tablespoon, EL, Esslöffel, c. à s., cuillère à soupe, 汤匙, 大匙, 大さじ',
  ],
  ['fl oz', 'volume', 'us', 'fluid ounce, fl ounce'],
  ['cup', 'volume', 'us', 'c'],
  ['pint', 'volume', 'us', 'pt'],
  ['quart', 'volume', 'us', 'qt'],
  ['gallon', 'volume', 'us', 'gal'],
]

// As a screen reader should say them.
const NAMES = {
  mg: 'milligram',
  g: 'gram',
  kg: 'kilogram',
  oz: 'ounce',
  lb: 'pound',
  ml: 'millilitre',
  cl: 'centilitre',
  dl: 'decilitre',
  l: 'litre',
  tsp: 'teaspoon',
  tbsp: 'tablespoon',
  'fl oz': 'fluid ounce',
}

// Unit words that take an English plural. Abbreviations and other languages' words stay as written.
const COUNTABLE = `gram kilogram ounce pound liter litre milliliter millilitre teaspoon tablespoon cup pint quart gallon
  bag bottle bunch can clove cube dash drop handful head jar packet piece pinch sheet slice sprig stalk stick tin`
const plural = word => word + (/[cs]h$/.test(word) ? 'es' : 's')
const FORMS = new Map(
  COUNTABLE.split(/\s+/).flatMap(word => [word, plural(word)].map(form => [form, [word, plural(word)]])),
)

const bare = unitText => unitText.normalize('NFKC').replace(/[\s.]/g, '')
const keyOf = unitText => bare(unitText).toLowerCase()

const BY_SPELLING = new Map(
  UNITS.flatMap(([id, kind, system, spellings]) => {
    const name = NAMES[id] ?? id
    const info = { id, kind, system, name, pluralName: plural(name) }
    return [id, ...spellings.split(', ')].map(keyOf).flatMap(key => [key, `${key}s`].map(form => [form, info]))
  }),
)

// The one place where case matters.
BY_SPELLING.set('T', BY_SPELLING.get('tbsp')).set('t', BY_SPELLING.get('tsp'))

/** What a unit as people write it stands for, or null for one with no fixed size. */
export const unitInfo = unitText =>
  BY_SPELLING.get(unitText) ?? BY_SPELLING.get(bare(unitText)) ?? BY_SPELLING.get(keyOf(unitText)) ?? null

/** Whether two units are one word, case, dots and an English plural aside. */
export function sameUnitWord(left, right) {
  const [shorter, longer] = [keyOf(left), keyOf(right)].sort((a, b) => a.length - b.length)
  return shorter === longer || (shorter !== '' && plural(shorter) === longer)
}

/** "cup" or "cups", to go with the quantity. */
export const unitFor = (quantity, unitText) => FORMS.get(unitText)?.[quantity > 1 ? 1 : 0] ?? unitText

export const showsFractions = (unitText = '') => unitInfo(unitText)?.system !== 'metric'
