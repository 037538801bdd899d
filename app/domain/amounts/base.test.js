import { baseIdsFor, baseTotal, defaultBaseIds } from './base.js'
import { totalWeight } from './dough.js'
import { bakersPercentages } from './proportions.js'
import { isFlour, isWater } from './staples.js'

const row = (quantity, unit, name, more) => ({ id: name, quantity, unit, name, note: '', ...more })
const of = (...ingredients) => ({ ingredients })
const listed = names => names.split(/\s*\|\s*/)

const flour = row(400, 'g', 'bread flour')
const wheat = row(100, 'g', 'whole wheat')
const water = row(350, 'g', 'water')

test('flours are known by their usual names', () => {
  const names =
    listed(`flour | Strong White Flour, sifted | whole wheat | whole-wheat | spelt | dark rye | wholemeal | AP
    | einkorn (freshly milled) | cornmeal | almond meal | fine semolina | almond or rice flour | rye or wheat flour | T65
    | flour for the starter | tipo 00 | Weizenmehl Type 550 | Roggenschrot | Dinkel 630 | Hartweizengrieß | Mehl (glatt)
    | Roggenmehl für den Sauerteig | farine de blé T55 | farine de seigle | épeautre | farina 00 | Manitoba
    | semola rimacinata | harina de fuerza | masa harina | 高筋面粉 | 低粉 | 全麦粉 | 糯米粉 | 玉米面 | 強力粉 | 薄力粉 | 全粒粉
    | ライ麦粉 | そば粉 | мука пшеничная | mąka pszenna | hvedemel | tarwemeel | 강력분 | دقيق | קמח | Caputo 00 | Mehl405`)
  expect(names.filter(name => !isFlour({ name }))).toEqual([])
})

test('what is made of flour, or only sounds like it, is not flour', () => {
  const names =
    listed(`starter (fed with rye flour) | rye flour starter | starter, rye flour | levain made from spelt flour
    | rye sourdough | floury potatoes | flour tortillas | cornflour | breadcrumbs | matzo meal | whole wheat pasta | rye bread
    | rye whiskey | wheat germ | spelt berries | spelt, cooked
    | whole-grain or Dijon mustard | bulgur wheat | vital wheat gluten | cauliflower | oatmeal | whole milk | bread
    | Paniermehl | Semmelmehl | mehligkochende Kartoffeln | Roggensauerteig | Sauerteig aus Roggenmehl | Guarkernmehl
    | pommes de terre farineuses | levain de seigle | chapelure | patate farinose | lievito madre | pan rallado
    | masa madre de harina integral | 淀粉 | 泡打粉 | 胡椒粉 | 面包糠 | パン粉 | 片栗粉 | 粉砂糖 | paneermeel | caramel`)
  expect(names.filter(name => isFlour({ name }))).toEqual([])
})

test('water is known by its name', () => {
  const waters = listed(
    'Water | warm water (30 °C) | lauwarmes Wasser | eau tiède | acqua | agua fría | 温水 | 水 | ぬるま湯',
  )
  const others = listed('water chestnuts | watermelon | tuna in water | Wassermelone | eau de vie | 水果 | 糖水 | milk')
  expect([...waters, ...others].filter(name => isWater({ name }))).toEqual(waters)
})

describe('the default base', () => {
  test.each([
    ['rice flour for dusting'],
    ['rice flour', { note: 'for the banneton' }],
    ['rice flour', { group: 'For dusting' }],
    ['plain flour', { group: 'Streusel' }],
    ['extra flour for dusting'],
    ['Mehl zum Bestäuben'],
    ['Mehl', { note: 'für die Arbeitsfläche' }],
    ['farine pour le plan de travail'],
    ['semola per spolverare'],
    ['harina para espolvorear'],
    ['面粉（手粉）'],
    ['強力粉', { note: '打ち粉' }],
  ])('leaves out %s %j', (name, more = {}) => {
    expect(defaultBaseIds(of(flour, wheat, row(20, 'g', name, more), water))).toEqual([flour.id, wheat.id])
  })

  test.each([
    ['rye flour, plus extra for dusting'],
    ['rye flour', { note: 'plus more for the work surface' }],
    ['Roggenmehl', { note: 'und etwas mehr zum Bestäuben' }],
    ['rye flour', { group: 'Levain' }],
  ])('takes in %s %j', (name, more = {}) => {
    expect(defaultBaseIds(of(flour, row(100, 'g', name, more), water))).toEqual([flour.id, name])
  })

  test.each([
    ['flour', row(3, 'cups', 'flour'), row(50, 'g', 'butter')],
    ['Mehl', row(2, 'Tassen', 'Mehl'), row(250, 'g', 'Butter')],
    ['flour', row(125, 'g', 'flour'), row(500, 'ml', 'milk')],
    ['flour', row(600, 'g', 'apples'), row(200, 'g', 'flour', { group: 'Topping' })],
    ['beef', row(2, 'tbsp', 'flour'), row(2, 'lb', 'beef'), row(2, 'l', 'beef stock')],
    ['beef', row(200, 'g', 'flour', { note: 'for dredging' }), row(500, 'g', 'beef'), row(750, 'ml', 'red wine')],
    ['rice', row(3, 'cups', 'rice'), row(50, 'g', 'butter'), row(6, 'cups', 'water')],
    ['flour', row(500, 'g', 'flour', { note: 'reserve a spoonful for dusting' }), water],
    ['chicken', row(1, '', 'chicken'), row(30, 'g', 'butter'), row(2, 'tbsp', 'flour')],
    ['whole chicken', row(2, '', 'onions'), row(1, '', 'whole chicken'), row(250, 'ml', 'wine'), row(2, 'l', 'water')],
    ['Hähnchenschenkel', row(200, 'g', 'Sahne'), row(4, 'Stück', 'Hähnchenschenkel')],
    ['cauliflower', row(1, '', 'cauliflower'), row(3, 'tbsp', 'oil'), row(50, 'g', 'parmesan')],
    ['rice', row(1, '', 'onion'), row(200, 'g', 'rice'), row(1, '', 'chicken stock cube')],
    ['oil', row(3, '', 'garlic cloves'), row(4, 'tbsp', 'oil')],
    ['flour', row(2, '', 'eggs'), row(100, 'g', 'flour')],
    ['eggs', row(3, '', 'eggs'), row(1, 'pinch', 'salt')],
  ])('is the %s: %#', (name, ...rows) => expect(defaultBaseIds(of(...rows))).toEqual([name]))

  test('is empty with no ingredients', () => {
    expect(defaultBaseIds(of())).toEqual([])
  })

  test.each([[row(1, 'cup', 'rye')], [row(null, '', '100 g rye flour')]])(
    'never drops a flour that won’t add up',
    rye => {
      const content = of(flour, rye, water)
      expect(defaultBaseIds(content)).toEqual([flour.id, rye.id])
      expect(baseTotal(content, [flour.id, rye.id])).toBeNull()
    },
  )
})

describe('the cook’s own base', () => {
  const [oats, rye] = [row(50, 'g', 'oats'), row(80, 'g', 'rye')]
  const [before, later] = [of(flour, wheat, oats, water), of(flour, wheat, oats, rye, water)]

  const choosing = (chosen, declined) => new Map([...chosen, ...declined].map(one => [one.id, chosen.includes(one)]))

  test('takes in a flour added later, but not one that was declined', () => {
    const choices = choosing([flour, oats], [wheat])
    expect(baseIdsFor(choices, before)).toEqual([flour.id, oats.id])
    expect(baseIdsFor(choices, later)).toEqual([flour.id, oats.id, rye.id])
  })

  test('takes in the flour that replaced the chosen one', () => {
    expect(baseIdsFor(choosing([flour, oats], []), of(oats, rye, water))).toEqual([oats.id, rye.id])
    expect(baseIdsFor(choosing([flour], [wheat]), of(wheat, rye, water))).toEqual([rye.id])
  })

  test('takes in no flour when it is something else', () => {
    expect(baseIdsFor(choosing([water], [flour, wheat]), later)).toEqual([water.id])
    const [beef, onions] = [row(1, 'kg', 'beef'), row(300, 'g', 'onions')]
    expect(baseIdsFor(choosing([beef, onions], []), of(beef, onions, row(20, 'g', 'flour')))).toEqual([
      beef.id,
      onions.id,
    ])
  })
})

describe('a baker’s sheet', () => {
  const loaf = of(flour, wheat, row(0.35, 'l', 'water'), row(9, 'g', 'salt', { quantityMax: 11 }), row(2, '', 'eggs'))
  const percentsOf = ({ percents }) =>
    [...percents.values()].map(({ quantity, quantityMax }) => quantityMax ?? quantity)

  test('has percentages of the flour, with a millilitre of water as a gram', () => {
    const sheet = bakersPercentages(loaf, defaultBaseIds(loaf))
    expect([percentsOf(sheet), sheet.isByVolume]).toEqual([[80, 20, 70, 2.2], false])
  })

  test('says when they are by volume', () => {
    const sheet = bakersPercentages(of(row(3, 'cups', 'flour'), row(1, 'cup', 'milk'), row(50, 'g', 'butter')), [
      'flour',
    ])
    expect([percentsOf(sheet), sheet.isByVolume]).toEqual([[100, 33.3], true])
  })

  test('has a total weight, and says what that leaves out', () => {
    expect(totalWeight(loaf)).toEqual({ quantity: 859, quantityMax: 861, unit: 'g', leftOut: [loaf.ingredients[4]] })
  })
})

test.each([
  ['~ 1,5 kg Kartoffeln', row(4, 'TL', 'Öl')],
  ['400 g 00 flour', row(250, 'g', 'ricotta')],
  ['猪五花肉：1000g（约 2 斤）', row(30, 'g', '白砂糖')],
])('“%s” is the base, though no share of it can be given', (name, minor) => {
  const content = of(row(null, '', name), row(null, '', '1/2 cup parsley'), minor)
  expect(defaultBaseIds(content)).toEqual([name])
  expect(bakersPercentages(content, [name])).toBeNull()
})
