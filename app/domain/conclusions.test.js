// Everyday histories about which a feature could easily say something untrue.
import { cooked, ingredient, newId, recipe, revise, setIngredient, stamp, step } from '../../test/builders/index.js'
import { formatAmount } from './amounts/index.js'
import { combineRevisions, describeCollision } from './combine/index.js'
import {
  basisProblem,
  chosenBaseIds,
  compareBy,
  compareRevisions,
  countInBase,
  describeChanges,
  describeRow,
  findChanges,
} from './compare/index.js'
import {
  addVariant,
  batchBetween,
  batchesAmong,
  currentRevision,
  servingsAtBatch,
  setBatch,
  tallyForTry,
} from './history/index.js'
import {
  chartStory,
  defaultReference,
  findRepeatedTry,
  makeTable,
  markCell,
  sayVerdict,
  spellLevel,
  tellStory,
  writeTriesCsv,
} from './tries/index.js'
import { readIngredientLine } from './index.js'

const rows = lines => lines.split('; ').map(line => ({ id: newId(), ...readIngredientLine(line) }))
const dish = (lines, more) => recipe({ ingredients: rows(lines), ...more })
const loaf = more => dish('500 g bread flour; 350 g water; 10 g salt; 1 tsp yeast', more)
const inTurn = changes => revision =>
  [changes].flat().reduce((held, change) => ({ ...held, ...change(held) }), revision)
const set = (name, quantity) => setIngredient(name, { quantity })
const remove =
  name =>
  ({ ingredients }) => ({ ingredients: ingredients.filter(row => row.name !== name) })
const add =
  lines =>
  ({ ingredients }) => ({ ingredients: [...ingredients, ...rows(lines)] })
const retype = (name, lines) => [remove(name), add(lines)]
const times =
  factor =>
  ({ ingredients }) => ({ ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * factor })) })
const reword =
  (...texts) =>
  ({ steps }) => ({ steps: steps.map((row, at) => ({ ...row, text: texts[at] })) })
const edited = (document, ...changes) => changes.reduce((held, change) => revise(held, inTurn(change)), document)
const rated = (document, ...tries) =>
  tries.reduce((held, [change, rating]) => cooked(edited(held, change), { rating }), cooked(document, { rating: 3 }))
const lastBatch = document => batchBetween(document, ...document.revisions.slice(-2))
const digest = document => describeChanges(document, ...document.revisions.slice(-2))
const countChanges = document =>
  findChanges(compareRevisions(...document.revisions)).reduce((sum, { count }) => sum + count, 0)

function combined(start, mine, theirs, choice) {
  const document = revise(edited(start, mine), inTurn(theirs), { from: start.currentRevisionId })
  const ids = document.revisions.slice(-2).map(({ id }) => id)
  // One answer can raise another question, which gets the same.
  const { collisions, batch, content } = combineRevisions(document, ...ids, new Proxy({}, { get: () => choice }))
  return {
    asked: collisions.length,
    batch,
    servings: content?.servings,
    lines: content?.ingredients.map(row => `${formatAmount(row)} ${row.name}`),
  }
}

function story(document, name, options, revision = document.revisions[0]) {
  const { id } = revision.ingredients.find(row => row.name === name)
  return chartStory(document, tellStory(document, revision.id, id), options)
}

describe('a row that was deleted and typed again', () => {
  test('is there once, with a question, when the other side changed it', () => {
    const { asked, lines } = combined(loaf(), retype('salt', '10 g sea salt'), set('salt', 12), 'both')
    expect([asked, lines.filter(line => line.includes('salt'))]).toEqual([1, ['12 g sea salt']])
  })

  test('doesn’t give a variant both flours', () => {
    const rice = setIngredient('bread flour', { name: 'rice flour' })
    const { asked, lines } = combined(loaf(), rice, retype('bread flour', '520 g bread flour'), 'left')
    expect([asked, lines.filter(line => line.includes('flour'))]).toEqual([1, ['500 g rice flour']])
  })

  test.each(['12 g salt', '10 g smoked salt'])('as %s collides with its removal', line => {
    expect(combined(loaf(), retype('salt', line), remove('salt')).asked).toBe(1)
  })

  test('keeps its story, and the digest gives its new amount', () => {
    const document = rated(loaf(), [retype('salt', '8 g sea salt'), 5])
    expect(sayVerdict(story(document, 'salt'))).toBe('8 g rated best: 5 of 5 stars')
    expect(digest(document)).toContain('salt→sea salt · sea salt 10→8 g')
  })

  test('is never called left out while it may be there under another name', () => {
    const document = rated(loaf(), [retype('salt', '8 g smoked salt'), 5])
    expect(sayVerdict(story(document, 'salt'))).toBe('10 g got 3 of 5 stars')
    expect(sayVerdict(story(document, 'smoked salt', {}, currentRevision(document)))).toBe('8 g got 5 of 5 stars')
  })

  test('is two things once the cook has said so', () => {
    const start = loaf()
    const unlikeId = start.revisions[0].ingredients[2].id
    const document = rated(start, [[...retype('salt', '8 g sea salt'), setIngredient('sea salt', { unlikeId })], 5])
    expect(sayVerdict(story(document, 'salt'))).toBe('Leaving it out rated best: 5 of 5 stars')
  })
})

describe('one food in place of another', () => {
  const cake = () => dish('200 g flour; 100 g sugar; 100 g butter, softened')
  const honey = retype('sugar', '100 g honey')

  test.each([
    ['another', retype('sugar', '80 g maple syrup'), '80 g maple syrup'],
    ['one that was typed over it', setIngredient('sugar', { name: 'treacle' }), '100 g treacle'],
    ['less of the first', set('sugar', 80), '80 g sugar'],
  ])('is never combined with %s unasked', (_, theirs, line) => {
    const sweet = choice => combined(cake(), honey, theirs, choice).lines?.filter(one => !/flour|butter/.test(one))
    expect([undefined, 'left', 'right'].map(sweet)).toEqual([undefined, ['100 g honey'], [line]])
  })

  test('is named where Combine asks about the removal', () => {
    const start = cake()
    const document = revise(edited(start, honey), set('sugar', 80), { from: start.currentRevisionId })
    const sides = document.revisions.slice(1)
    const [collision] = combineRevisions(document, ...sides.map(({ id }) => id)).collisions
    expect(describeCollision(collision, sides, {}).left).toBe('Removed, and 100 g honey added')
  })

  test('in a variant that only ties isn’t what every other try is marked against', () => {
    const main = rated(cake(), [set('sugar', 80), 5])
    const origin = { parentRevisionId: main.currentRevisionId, variantName: 'Honey' }
    const both = addVariant(main, inTurn(honey)(currentRevision(main)), origin, stamp())
    const document = cooked(both, { rating: 5, revisionId: both.revisions[2].id })
    expect(defaultReference(document, makeTable(document).columns).revision.number).toBe(2)
  })

  test('may stay beside another, and raises no question beside a change elsewhere', () => {
    expect(combined(cake(), honey, retype('sugar', '50 g raisins'), 'both').lines).toHaveLength(4)
    expect(combined(cake(), honey, set('flour', 220)).asked).toBe(0)
    expect(combined(cake(), honey, honey).asked).toBe(0)
  })

  test('doesn’t give a variant the main recipe’s new flour too', () => {
    const glutenFree = retype('bread flour', '200 g tapioca; 300 g rice flour')
    const { lines } = combined(loaf(), glutenFree, retype('bread flour', '520 g spelt flour'), 'left')
    expect(lines.filter(line => /flour|tapioca/.test(line))).toEqual(['200 g tapioca', '300 g rice flour'])
  })

  test('is named in a story, apart from leaving it out', () => {
    const syrup = setIngredient('honey', { name: 'syrup' })
    const told = story(rated(cake(), [honey, 4], [syrup, 5], [remove('syrup'), 1]), 'sugar')
    expect(sayVerdict(told)).toBe('Using syrup instead rated best: 5 of 5 stars')
    expect(told.levels.map(level => spellLevel(level))).toEqual(['syrup instead', 'honey instead', '100 g', 'None'])
  })

  test('never makes a story say that a loaf was best without flour', () => {
    const document = rated(loaf(), [retype('bread flour', '200 g tapioca; 300 g rice flour'), 5])
    expect(sayVerdict(story(document, 'bread flour'))).toMatch(/^Using rice flour instead rated best/)
  })

  test('is one change, though the old food’s note went with it', () => {
    expect(countChanges(edited(cake(), retype('butter', '100 g oil')))).toBe(1)
  })
})

describe('percentages', () => {
  function water(document) {
    const [left, right] = document.revisions
    const basis = { kind: 'base', baseIdsIn: content => chosenBaseIds(document, content) }
    const row = compareBy(basis, compareRevisions(left, right), left, right).ingredients.find(
      one => one.right.name === 'water',
    )
    return [row.right.quantity, story(document, 'water', { basis: 'percent' }).points[1].value.low]
  }

  test('don’t count seeds that were typed over a flour, even one that the cook had ticked', () => {
    const start = dish('400 g bread flour; 100 g rye flour; 350 g water')
    const ticked = countInBase(
      start,
      start.revisions,
      { id: start.revisions[0].ingredients[1].id, counts: true },
      stamp(),
    )
    for (const document of [start, ticked]) {
      expect(water(edited(document, setIngredient('rye flour', { name: 'sunflower seeds' })))).toEqual([87.5, 87.5])
    }
  })

  test('keep to a stew’s beef when its tomatoes outgrow it', () => {
    const stew = edited(dish('500 g beef; 400 g tomatoes; 200 ml water'), [times(2), set('tomatoes', 1200)])
    expect(water(stew)).toEqual([40, 40])
  })

  const glutenFree = [set('salt', 8), ...retype('bread flour', '300 g rice flour; 200 g tapioca starch')]

  test('don’t take rice flour, typed over the flour, for all that replaced it', () => {
    const rice = [setIngredient('flour', { name: 'rice flour', quantity: 300 }), add('200 g ground almonds')]
    const document = rated(dish('500 g flour; 350 g water; 8 g salt'), [rice, 5])
    expect(sayVerdict(story(document, 'salt', { basis: 'percent' }))).toMatch(/^1.6% of the flour got/)
  })

  test('name what they count', () => {
    const document = rated(dish('200 g flour; 2 eggs'), [set('eggs', 3), 5])
    expect(sayVerdict(story(document, 'eggs', { basis: 'percent' }))).toMatch(/^15 eggs per kg of the flour rated best/)
  })

  test('are compared only between like bases', () => {
    const document = rated(loaf(), [set('salt', 8), 4], [glutenFree, 5])
    expect(sayVerdict(story(document, 'salt'))).toMatch(/^8 g rated best: 4.5 /)
    expect(sayVerdict(story(document, 'salt', { basis: 'percent' }))).toMatch(/^1.6% of the bread flour rated best: 4 /)
    const basis = { kind: 'base', baseIdsIn: content => chosenBaseIds(document, content) }
    const [left, , right] = document.revisions
    expect(basisProblem(basis, { left, right })).toContain('bread flour in r1 and rice flour in r3')
  })
})

describe('a batch', () => {
  const curry = () => dish('600 g chicken; 400 g tomatoes; 1 tsp cumin; 1 tsp turmeric; 2 tsp coriander')
  const spicier = [set('cumin', 2), set('turmeric', 2), set('coriander', 4)]

  test('is not more eggs and milk for the same flour', () => {
    const pancakes = dish('220 g flour; 2 eggs; 300 ml milk')
    expect(combined(pancakes, [set('eggs', 3), set('milk', 450)], remove('eggs'))).toMatchObject({
      asked: 1,
      batch: null,
    })
  })

  test('is not doubled spices, which a real doubling doesn’t swallow', () => {
    expect(lastBatch(edited(curry(), spicier))).toMatchObject({ factor: 1, isSure: true })
    expect(combined(curry(), spicier, times(2), 'left').lines).toContain('4 tsp cumin')
  })

  test.each(['amount', 'serving'])('doubled with its servings left alone is the same seasoning by %s', basis => {
    const soup = rated(dish('1 l water; 500 g leeks; 6 g salt', { servings: 4 }), [times(2), 5])
    expect(story(soup, 'salt', { basis }).levels).toHaveLength(1)
  })

  test.each([
    ['later', [times(2), () => ({ servings: 8 })]],
    ['first', [() => ({ servings: 8 }), times(2)]],
    ['never', [times(2), set('salt', 10)]],
  ])('feeds twice as many, in a story and in Compare, if the servings followed %s', (_, changes) => {
    const soup = edited(dish('1 l water; 500 g leeks; 6 g salt', { servings: 4 }), ...changes)
    const servingsIn = revision => servingsAtBatch(soup, revision)
    expect(soup.revisions.map(servingsIn)).toEqual([4, 8, 8])
    const [left, , right] = soup.revisions
    const [, leeks] = compareBy({ kind: 'serving', servingsIn }, compareRevisions(left, right), left, right).ingredients
    expect([leeks.status, leeks.right.quantity]).toEqual(['same', 125])
    expect(story(soup, 'leeks', { basis: 'serving' }, right).points[2].value.low).toBe(125)
  })

  test.each([
    [12, 24],
    [48, 96],
  ])('of twice the dough, combined with cutting it into %i, offers %i', (servings, offered) => {
    const rolls = loaf({ servings: 24, yieldUnit: 'rolls' })
    const doubled = [times(2), () => ({ servings: 48 })]
    expect(combined(rolls, doubled, () => ({ servings }), 'right')).toMatchObject({ asked: 1, servings: offered })
  })

  test('can be corrected wherever it bears, and the correction taken back', () => {
    const document = edited(loaf(), times(2), set('salt', 18), set('salt', 16))
    const [r1, r2, , r4] = document.revisions
    expect([batchesAmong(document, [r4, r1]), batchesAmong(document, [r2, r4])]).toEqual([[r2], []])
    expect(batchesAmong(setBatch(document, r2.id, 1, stamp()), [r1, r4])).toEqual([r2])
  })

  test('is named in a CSV file whose amounts were scaled to it', () => {
    const csv = writeTriesCsv(edited(loaf(), [times(2), set('salt', 16)]), { atOneBatch: true })
    expect(csv).toMatch(/Amounts,for the batch of r2,[^]*"salt, g",20,16/)
  })

  test('is found though it was made over two revisions', () => {
    const document = edited(loaf(), set('bread flour', 1000), [set('water', 700), set('salt', 20), set('yeast', 2)])
    expect(story(document, 'salt').levels[0].revisions.map(({ number }) => number)).toContain(3)
  })

  test('made over two revisions is asked about before a later amount is called best', () => {
    const rest = [set('water', 700), set('salt', 20), set('yeast', 2)]
    const document = rated(loaf(), [set('bread flour', 1000), 1], [rest, 3], [set('salt', 16), 5])
    const { id } = document.revisions[2]
    expect(story(document, 'salt')).toMatchObject({ doubt: { id }, unknown: [{ number: 4 }] })
    expect(sayVerdict(story(setBatch(document, id, 2, stamp()), 'salt'))).toMatch(/^8 g rated best/)
  })

  test('that is unsure withholds the story until the cook says', () => {
    const document = rated(loaf(), [[times(2), set('water', 350)], 5])
    const { id } = currentRevision(document)
    expect(story(document, 'salt')).toMatchObject({ doubt: { id }, unknown: [{ id }] })
    expect(sayVerdict(story(setBatch(document, id, 2, stamp()), 'salt'))).toMatch(/^10 g got 4 /)
    expect(sayVerdict(story(setBatch(document, id, 1, stamp()), 'salt'))).toMatch(/^20 g rated best/)
  })

  test('never makes a number of half a number', () => {
    const start = loaf({ steps: [step('Mix.')] })
    const document = revise(edited(start, times(2)), reword('Ajouter 1 500 g de farine.'), {
      from: start.currentRevisionId,
    })
    const { content } = combineRevisions(document, ...document.revisions.slice(1).map(({ id }) => id))
    expect(content.steps[0].text).toBe('Ajouter 1 500 g de farine.')
  })
})

describe('one decision', () => {
  const between = (before, after) => edited(loaf({ steps: before.map(step) }), reword(...after))

  test.each([
    [['Bake at 230°C (210°C fan).'], ['Bake at 250°C (230°C fan).'], 1],
    [['Heat the oven to 200C/180C fan/gas 6.'], ['Heat the oven to 220C/200C fan/gas 7.'], 1],
    [['Preheat to 350°F.', 'Bake at 350°F.'], ['Preheat to 375°F.', 'Bake at 375°F.'], 1],
    [['Preheat to 250°C.', 'Bake at 230°C.'], ['Preheat to 260°C.', 'Bake at 220°C.'], 2],
    [['Cuire 10/15 minutes.'], ['Cuire 20/30 minutes.'], 1],
    [['Boil potatoes 20 min'], ['Boil eggs 8 min'], 2],
  ])('%j to %j is %i', (before, after, count) => {
    const document = between(before, after)
    expect([countChanges(document), makeTable(document).columns.length]).toEqual([count, 2])
  })

  test('a fan oven’s heat is no fraction', () => {
    const document = between(['Bake at 200/180°C fan.'], ['Bake at 220/200°C fan.'])
    const [{ cells }] = makeTable(document).rows
    expect(markCell(cells[1], cells[0])).toBe('more')
    expect(digest(document)).toBe('bake 200/180°C fan→220/200°C fan')
    expect(writeTriesCsv(document)).toContain('200/180°C fan,220/200°C fan')
  })

  test('takes in the steps that name a substitution, a plural, and amounts that are repeated', () => {
    const cake = dish('1 cup flour (120 g); 100 g sugar; 1 egg', { steps: [step('Beat 100 g sugar with 1 egg.')] })
    const flour = (quantity, note) => setIngredient('flour', { quantity, note })
    const changes = [
      [setIngredient('sugar', { name: 'honey' }), reword('Beat 100 g honey with 1 egg.')],
      [times(2), flour(2, '240 g'), setIngredient('egg', { name: 'eggs' }), reword('Beat 200 g sugar with 2 eggs.')],
      [set('sugar', 80), reword('Beat 80 g sugar with 1 egg.')],
      [flour(1.5, '180 g')],
    ]
    expect(changes.map(change => digest(edited(cake, change)))).toEqual([
      'sugar→honey',
      '×2',
      'sugar 100→80 g',
      'flour 1→1½ cup',
    ])
  })

  test('takes in a step’s plural', () => {
    const batter = dish('200 g flour; 1 egg; 300 ml milk', { steps: [step('Add the egg.')] })
    expect(digest(edited(batter, [times(2), reword('Add the eggs.')]))).toBe('×2')
  })

  test('is not less of another flour', () => {
    expect(countChanges(edited(loaf(), setIngredient('bread flour', { name: 'rye', quantity: 400 })))).toBe(2)
  })

  test('is told in the note’s own words', () => {
    expect(digest(edited(dish('100 g butter, softened'), setIngredient('butter', { note: 'browned' })))).toBe(
      'butter softened→browned',
    )
  })
})

describe('the same try', () => {
  const shares = document => tallyForTry(document, document.currentRevisionId).average === 3
  const cookedOnce = (document, change) => edited(cooked(document, { rating: 3 }), change)

  test.each([
    ['Stk', 'Stk.'],
    ['cloves', 'Cloves'],
  ])('says %s or %s', (unit, other) => {
    const document = cookedOnce(
      recipe({ ingredients: [ingredient(2, unit, 'garlic')] }),
      setIngredient('garlic', { unit: other }),
    )
    const [row] = compareRevisions(...document.revisions).ingredients
    expect([describeRow('ingredients', row, {}).amount.difference, shares(document)]).toEqual(['same amount', true])
  })

  test('is cut into as many pieces, however many it serves', () => {
    const yields = (from, to) => shares(cookedOnce(loaf(from), () => to))
    expect(yields({ servings: 24, yieldUnit: 'rolls' }, { servings: 12 })).toBe(false)
    expect(yields({ servings: 4 }, { servings: 6 })).toBe(true)
    expect(yields({}, { servings: 12, yieldUnit: 'rolls' })).toBe(true)
  })

  test('that the save sheet names is the one whose stars the revision gets', () => {
    const start = loaf({ steps: [step('Bake at 375°F.')] })
    const document = rated(start, [reword('Bake at 190°C.'), 5], [set('salt', 8), 1])
    const content = inTurn(reword('Bake at 375°F (190°C).'))(start.revisions[0])
    const after = revise(document, () => content)
    expect(findRepeatedTry(document, content).cooks.average).toBe(4)
    expect(tallyForTry(after, after.currentRevisionId).average).toBe(4)
  })
})
