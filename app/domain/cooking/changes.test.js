import {
  bread,
  cooked,
  ingredient,
  newId,
  recipe,
  revise,
  setIngredient,
  stamp,
  step,
} from '../../../test/builders/index.js'
import { openBranches } from '../combine/index.js'
import { readDocument, writeDocument } from '../files/index.js'
import { addVariant, bestRatedRevisions, currentRevision, findLine, findRevision } from '../history/index.js'
import { blankFields } from '../recipe/index.js'
import { applyChanges, areChanges } from './changes.js'
import { decideChanges, offerChanges } from './decide.js'
import { recordChanges } from './recordChanges.js'
import { againstWritten, recallLastTime, sinceLastTime } from './remarks.js'
import { findSession, finishCook, recordTicks, startCook } from './sessions.js'
import { knownIngredients, readBatch, readChange, rowTexts, skipRow } from './typing.js'

const rowNamed = (content, name) => content.ingredients.find(row => row.name === name)
const amounts = content => content.ingredients.map(({ quantity, unit, name }) => `${quantity} ${unit} ${name}`)

/** Opens a row's form at a batch, types over some of its fields, and saves. An unknown name is a new row. */
function typing(revision, name, texts, { scale = 1, changes = [], units } = {}) {
  const row = rowNamed(applyChanges(revision, changes), name) ?? { id: newId(), ...blankFields('ingredients'), name }
  const opened = { ...changes.find(change => change.row.id === row.id), list: 'ingredients', row }
  const typed = {
    list: 'ingredients',
    row,
    scale,
    texts: { ...rowTexts(revision, opened, { scale, units }), ...texts },
  }
  return readChange(revision, changes, typed, { units })
}

/** Finishes a cook with its changes, and with `asCurrent` keeps them all in the recipe. */
function keepChanges(document, id, { asCurrent, ...made }, when) {
  const done = finishCook(recordChanges(document, id, made, when), id, { reminderAt: null }, when)
  const offer = asCurrent && offerChanges(done, findSession(done, id))
  return offer ? decideChanges(done, offer, offer.changes, stamp()) : done
}

const cookWetter = (document, revision, asCurrent) =>
  cookWith(document, revision, typing(revision, 'water', { quantity: '370' }).changes, asCurrent)

/** The recipe after a cook with these changes, and the revision that was cooked. */
function cookWith(document, revision, changes, asCurrent = true) {
  const open = startCook(document, revision.id, stamp())
  const kept = keepChanges(open, open.sessions.at(-1).id, { revisionId: revision.id, changes, asCurrent }, stamp())
  expect(readDocument(writeDocument(kept)).revisions).toHaveLength(kept.revisions.length)
  return [kept, findRevision(kept, kept.sessions.at(-1).revisionId)]
}

describe('typing a change', () => {
  const loaf = currentRevision(bread())
  const cake = currentRevision(
    recipe({
      ingredients: [ingredient(1, 'cup', 'sugar'), ingredient(0.5, 'cup', 'milk'), ingredient(0.333, 'cup', 'oil')],
    }),
  )

  test.each([
    [0.5, '185', 370],
    [0.76, '281', 370],
    [3, '1110', 370],
  ])('at ×%d, %s g of water is %d g in the recipe', (scale, quantity, own) => {
    const { changes } = typing(loaf, 'water', { quantity }, { scale })
    expect(rowNamed(applyChanges(loaf, changes), 'water').quantity).toBe(own)
    expect(rowTexts(loaf, changes[0], { scale }).quantity).toBe(quantity)
  })

  test('cups at a third of a batch open as something to measure, and come back as cups', () => {
    const opened = name => rowTexts(cake, { list: 'ingredients', row: rowNamed(cake, name) }, { scale: 1 / 3 })
    expect(opened('sugar')).toMatchObject({ quantity: '⅓', unit: 'cup' })
    expect(opened('milk')).toMatchObject({ quantity: '8', unit: 'tsp' })
    const own = (name, texts) => rowNamed(applyChanges(cake, typing(cake, name, texts, { scale: 1 / 3 }).changes), name)
    expect(own('sugar', { quantity: '1/4' })).toMatchObject({ quantity: 0.75, unit: 'cup' })
    expect(own('milk', { quantity: '4', unit: 'tbsp' })).toMatchObject({ quantity: 0.75, unit: 'cup' })
  })

  test.each([1, 1 / 3, 0.76, 2.5])('at ×%d a swap leaves the amount exactly as written', scale => {
    for (const row of cake.ingredients) {
      expect(typing(cake, row.name, {}, { scale }).changes).toEqual([])
      expect(typing(cake, row.name, { name: 'other' }, { scale }).changes[0].row).toEqual({ ...row, name: 'other' })
    }
  })

  test.each([
    ['asWritten', { quantity: 1, unit: 'cup' }],
    ['metric', { quantity: 200, unit: 'g' }],
  ])('in %s units, a swap is as much as the form showed, without the old food’s weight', (units, amount) => {
    const document = recipe({ ingredients: [ingredient(1, 'cup', 'sugar', { note: '200 g' })] })
    const sweet = currentRevision(document)
    const { changes } = typing(sweet, 'sugar', { name: 'honey' }, { scale: 2, units })
    for (const content of [applyChanges(sweet, changes), currentRevision(cookWith(document, sweet, changes)[0])])
      expect(rowNamed(content, 'honey')).toMatchObject({ ...amount, note: '' })
  })

  test('typing the written amount again, or removing what was added, leaves no change', () => {
    const { changes } = typing(loaf, 'water', { quantity: '185' }, { scale: 0.5 })
    expect(typing(loaf, 'water', { quantity: '175.0' }, { scale: 0.5, changes }).changes).toEqual([])
    const added = typing(loaf, 'honey', { quantity: '5', unit: 'g' }).changes
    expect(skipRow(loaf, added, 'ingredients', added[0].row).changes).toEqual([])
  })

  test('an added row goes last under its heading, and a skipped one stays only on the checklist', () => {
    const rows = [ingredient(1, 'g', 'a', { group: 'Dough' }), ingredient(2, 'g', 'b', { group: 'Top' })]
    const pie = currentRevision(recipe({ ingredients: rows }))
    const added = [{ list: 'ingredients', row: ingredient(3, 'g', 'c', { group: 'Dough' }) }]
    const { changes } = skipRow(pie, added, 'ingredients', rows[0])
    expect(amounts(applyChanges(pie, changes))).toEqual(['3 g c', '2 g b'])
    expect(amounts(applyChanges(pie, changes, { keepsSkipped: true }))).toEqual(['1 g a', '3 g c', '2 g b'])
  })

  test('what couldn’t be saved is refused as it is typed', () => {
    expect(typing(loaf, 'water', { quantity: 'lots' }).problem.field).toBe('quantity')
    expect(typing(loaf, 'water', { quantity: '999999999' }, { scale: 0.01 }).problem.field).toBe('quantity')
    expect(typing(loaf, 'water', { name: ' ' }).problem.field).toBe('name')
    const one = currentRevision(recipe({ ingredients: [ingredient(1, '', 'egg')] }))
    expect(skipRow(one, [], 'ingredients', one.ingredients[0]).problem.message).toMatch(/at least one/)
  })

  test('stored changes are checked', () => {
    const { changes } = typing(loaf, 'water', { quantity: '1-2' }, { scale: 2 })
    expect(areChanges(JSON.parse(JSON.stringify(changes)))).toBe(true)
    expect(areChanges([{ list: 'ingredients', row: { id: newId(), name: 7 } }])).toBe(false)
  })

  test('a batch is read from what the cook has', () => {
    const flour = [rowNamed(loaf, 'flour')]
    expect(readBatch(flour, { quantity: '380', unit: 'g' })).toEqual({ scale: 0.76 })
    expect(readBatch(flour, { quantity: '1,5', unit: 'kg' }, { decimalMark: ',' })).toEqual({ scale: 3 })
    expect(readBatch(flour, { quantity: '2', unit: 'cups' }).problem).toBe('Give it in g, as the recipe does.')
    for (const quantity of ['', '0', '1-2', '99999']) expect(readBatch([], { quantity }).scale).toBeUndefined()
  })

  test('what the cook has must do for every row that uses it', () => {
    const rows = [
      [100, 'g', 'Bread flour'],
      [1, 'cup', 'water'],
      [0.3, 'kg', 'bread flour'],
      [100, 'g', 'rye flour'],
      [50, 'g', 'water'],
    ]
    const pantry = knownIngredients({ ingredients: rows.map(row => ingredient(...row)) })
    const scales = pantry.map(({ label, rows }) => [label, readBatch(rows, { quantity: '200', unit: 'g' }).scale])
    expect(scales).toEqual([
      ['Bread flour', 0.5],
      ['water (1 cup)', undefined],
      ['water (50 g)', 4],
      ['rye flour', 2],
      ['All the flour', 0.4],
    ])
  })
})

describe('the form speaks as the row does', () => {
  const bake = currentRevision(
    recipe({
      ingredients: [
        ingredient(2, 'cups', 'flour', { note: '240 g' }),
        ingredient(350, 'g', 'water'),
        ingredient(1200, 'g', 'apples'),
        ingredient(8, 'oz', 'butter (225 g)'),
        ingredient(2, '', 'eggs'),
        ingredient(400, 'g', 'tin tomatoes'),
        ingredient(null, '', 'pasta: 800g'),
      ],
      steps: [step('Mix 2 eggs and 350 g water for 4 minutes.')],
    }),
  )
  const opened = (name, options) =>
    rowTexts(bake, { list: 'ingredients', row: rowNamed(bake, name) }, { scale: 1, ...options })
  const cookedWith = (...typed) => applyChanges(bake, typing(bake, ...typed).changes)

  test('13 typed over 12½ oz is 13 oz, in the step too', () => {
    expect(opened('water', { units: 'us' })).toMatchObject({ quantity: '12½', unit: 'oz' })
    expect(opened('apples', { units: 'us' })).toMatchObject({ quantity: '42', unit: 'oz' })
    const { ingredients, steps } = cookedWith('water', { quantity: '13' }, { units: 'us' })
    expect(ingredients[1]).toMatchObject({ quantity: 13, unit: 'oz' })
    expect(steps[0].text).toBe('Mix 2 eggs and 13 oz water for 4 minutes.')
  })

  test('grams typed for a row in cups change both its measures, however often', () => {
    const metric = { units: 'metric', scale: 0.5 }
    expect(opened('flour', metric)).toMatchObject({ quantity: '120', unit: 'g' })
    const { changes } = typing(bake, 'flour', { quantity: '150' }, metric)
    expect(changes[0].row).toMatchObject({ quantity: 2.5, unit: 'cups', note: '300 g' })
    expect(againstWritten(bake, changes[0], metric)).toBe('Changed from 120 g')
    const again = texts => cookedWith('flour', texts, { ...metric, changes }).ingredients[0]
    expect(again({ quantity: '1.5', unit: 'cups' })).toMatchObject({ quantity: 3, note: '360 g' })
    expect(again({ quantity: '120' })).toBe(bake.ingredients[0])
    const butter = cookedWith('butter (225 g)', { quantity: '250' }, { units: 'metric' }).ingredients[3]
    expect(butter).toMatchObject({ quantity: 8.89, unit: 'oz', name: 'butter (250 g)' })
  })

  test.each(['asWritten', 'metric', 'us'])('in %s, a form left alone changes nothing', units => {
    for (const scale of [1, 1 / 3, 0.76, 2])
      for (const { name } of bake.ingredients) expect(typing(bake, name, {}, { scale, units }).changes).toEqual([])
  })

  test('amounts among words are typed for the batch too', () => {
    const [list, [row], scale] = ['steps', bake.steps, 0.5]
    const { text } = rowTexts(bake, { list, row }, { scale })
    expect(text).toBe('Mix 1 egg and 175 g water for 4 minutes.')
    const texts = { text: text.replace('4 minutes.', '6 minutes, then add 10 g honey.') }
    expect(readChange(bake, [], { list, row, texts, scale }).changes[0].row.text).toBe(
      'Mix 2 eggs and 350 g water for 6 minutes, then add 20 g honey.',
    )
    expect(cookedWith('pasta: 800g', { name: 'pasta: 450g' }, { scale }).ingredients[6].name).toBe('pasta: 900g')
  })
})

describe('keeping changes', () => {
  const first = bread()
  const r1 = currentRevision(first)
  const saltier = revise(first, setIngredient('salt', { quantity: 12 }))

  test('a one-off try takes the cook, and leaves the recipe as it was', () => {
    const [kept, tried] = cookWetter(first, r1, false)
    expect(tried).toMatchObject({ number: 2, parentRevisionId: r1.id, changeSummary: 'water 350→370 g' })
    expect(findLine(kept, tried.id).kind).toBe('try')
    expect(kept.currentRevisionId).toBe(r1.id)
  })

  test('as the current recipe they follow on from it, and take the try in', () => {
    const [kept, tried] = cookWetter(first, r1, true)
    expect(currentRevision(kept)).toMatchObject({
      parentRevisionId: r1.id,
      mergedRevisionId: tried.id,
      changeSummary: 'water 350→370 g',
      ingredients: tried.ingredients,
    })
  })

  test.each([true, false])('on an older revision nothing of the current one is lost (current: %s)', asCurrent => {
    const [kept, tried] = cookWetter(saltier, r1, asCurrent)
    expect(amounts(tried)).toEqual(['500 g flour', '370 g water', '10 g salt'])
    expect(amounts(currentRevision(kept))).toEqual(['500 g flour', `${asCurrent ? 370 : 350} g water`, '12 g salt'])
    expect(openBranches(kept)).toEqual(openBranches(first))
  })

  test('a change made on another branch is carried over without that branch’s own', () => {
    const forked = revise(saltier, setIngredient('flour', { quantity: 520 }), { from: r1.id })
    const followed = currentRevision(saltier)
    const { changes } = typing(followed, 'water', { quantity: '370' })
    const [kept] = cookWith(forked, followed, changes)
    expect(amounts(currentRevision(kept))).toEqual(['520 g flour', '370 g water', '10 g salt'])
  })

  test('an ingredient that the current revision has gained too isn’t carried over twice', () => {
    const sweeter = revise(saltier, ({ ingredients }) => ({
      ingredients: [...ingredients, ingredient(5, 'g', 'honey')],
    }))
    const { changes } = typing(r1, 'honey', { quantity: '8', unit: 'g' })
    expect(amounts(currentRevision(cookWith(sweeter, r1, changes)[0])).slice(2)).toEqual(['12 g salt', '8 g honey'])
  })

  test('a row that is left out and typed again keeps its id, its place and its tick', () => {
    const water = rowNamed(r1, 'water')
    const skipped = skipRow(r1, [], 'ingredients', water)
    const { changes } = typing(r1, 'warm water', { quantity: '370', unit: 'g' }, skipped)
    const open = startCook(first, r1.id, stamp())
    const { id } = open.sessions.at(-1)
    const ticked = { ...open, sessions: [{ ...open.sessions.at(-1), checkedIngredientIds: [changes[1].row.id] }] }
    const kept = keepChanges(ticked, id, { revisionId: r1.id, changes, asCurrent: true }, stamp())
    expect(currentRevision(kept).ingredients[1]).toEqual({ ...water, quantity: 370, name: 'warm water' })
    expect(kept.sessions[0].checkedIngredientIds).toEqual([water.id])
  })

  test('changes follow a recipe that has been doubled since', () => {
    const doubled = revise(first, ({ ingredients }) => ({
      ingredients: ingredients.map(row => ({ ...row, quantity: row.name === 'salt' ? 22 : row.quantity * 2 })),
    }))
    const [kept, tried] = cookWetter(doubled, r1, true)
    expect(amounts(tried)).toEqual(['500 g flour', '370 g water', '10 g salt'])
    expect(amounts(currentRevision(kept))).toEqual(['1000 g flour', '740 g water', '22 g salt'])
    const next = (name, texts) =>
      amounts(currentRevision(cookWith(doubled, r1, typing(r1, name, texts).changes)[0])).slice(2)
    expect(next('honey', { quantity: '5', unit: 'g' })).toEqual(['22 g salt', '10 g honey'])
    expect(next('salt', { quantity: '8' })).toEqual(['16 g salt'])
    expect(next('salt', { quantity: '30', name: 'miso' })).toEqual(['60 g miso'])
  })

  test('a variant’s changes stay in the variant', () => {
    const varied = addVariant(first, { ...r1, title: 'Rye' }, { parentRevisionId: r1.id, variantName: 'Rye' }, stamp())
    const [kept] = cookWetter(varied, varied.revisions[1], true)
    const made = kept.revisions.at(-1)
    expect(rowNamed(made, 'water').quantity).toBe(370)
    expect(findLine(kept, made.id)).toMatchObject({ name: 'Rye', current: made, heads: [made] })
    expect(kept.currentRevisionId).toBe(r1.id)
  })

  test('changes to a one-off try bring the try’s own into the recipe', () => {
    const [withTry, tried] = cookWetter(first, r1, false)
    const open = startCook(withTry, tried.id, stamp())
    const { changes } = typing(tried, 'salt', { quantity: '9' })
    const kept = keepChanges(open, open.sessions.at(-1).id, { revisionId: tried.id, changes, asCurrent: true }, stamp())
    expect(kept.revisions.map(({ id }) => findLine(kept, id).kind)).toEqual(['main', 'try', 'try', 'main'])
    expect(amounts(currentRevision(kept))).toEqual(['500 g flour', '370 g water', '9 g salt'])
  })

  test('changes that a revision already has make no new one, and the ticks follow its rows', () => {
    const sweeter = revise(first, ({ ingredients }) => ({ ingredients: [...ingredients, ingredient(5, 'g', 'honey')] }))
    const { changes } = typing(r1, 'honey', { quantity: '5', unit: 'g' })
    const open = startCook(sweeter, r1.id, stamp())
    const { id } = open.sessions[0]
    const ticked = recordTicks(open, id, { checkedIngredientIds: [changes[0].row.id], checkedStepIds: [] })
    const kept = keepChanges(ticked, id, { revisionId: r1.id, changes, asCurrent: true }, stamp())
    const r2 = currentRevision(sweeter)
    expect(kept.revisions).toBe(sweeter.revisions)
    expect(kept.sessions[0]).toMatchObject({ revisionId: r2.id, checkedIngredientIds: [rowNamed(r2, 'honey').id] })
  })

  test('afterwards the rating moves with the cook, and only once', () => {
    const rated = cooked(cooked(first, { rating: 3 }), { rating: 5 })
    const keep = document =>
      recordChanges(
        document,
        rated.sessions[1].id,
        { revisionId: r1.id, changes: typing(r1, 'water', { quantity: '370' }).changes },
        stamp(),
      )
    const kept = keep(rated)
    expect(bestRatedRevisions(kept).map(best => rowNamed(best, 'water').quantity)).toEqual([370])
    expect(keep(kept)).toBe(kept)
  })

  test('a cook that is amended twice has one try that says it all', () => {
    const amend = (document, name, quantity) => {
      const [{ id, revisionId }] = document.sessions
      const { changes } = typing(findRevision(document, revisionId), name, { quantity })
      return recordChanges(document, id, { revisionId, changes }, stamp())
    }
    const kept = amend(amend(cooked(first, { rating: 5 }), 'water', '370'), 'salt', '9')
    expect(findRevision(kept, kept.sessions[0].revisionId)).toMatchObject({
      parentRevisionId: r1.id,
      changeSummary: 'water 350→370 g · salt 10→9 g',
    })
  })
})

test('rows say how they differ from last time and from the recipe, at the batch in hand', () => {
  const before = cooked(bread())
  const document = revise(before, ({ ingredients: [flour, water], steps: [mix, bake] }) => ({
    ingredients: [{ ...flour, name: 'spelt' }, { ...water, quantity: 370 }, ingredient(5, 'g', 'honey')],
    steps: [mix, { ...bake, text: bake.text.replace('40', '45') }],
  }))
  const now = currentRevision(document)
  const lastTime = recallLastTime(document, now)
  const remarks = list => now[list].map(row => sinceLastTime(lastTime, list, row, { scale: 0.5 }))
  expect(remarks('ingredients')).toEqual(['was flour', 'was 175 g', 'new this time'])
  expect(remarks('steps')).toEqual([undefined, 'was “40”'])
  expect(lastTime.dropped).toEqual(['salt'])
  const [change] = typing(now, 'water', { quantity: '200' }, { scale: 0.5 }).changes
  expect(againstWritten(now, change, { scale: 0.5 })).toBe('Changed from 185 g')
})

test.each([
  [[1, '', 'large egg'], '2', 1, '2  large eggs'],
  [[3, '', 'eggs'], '2', 2, '1  egg'],
  [[2, 'teaspoons', 'ginger'], '1', 1, '1 teaspoon ginger'],
  [[1, 'cup', 'walnuts'], '1.5', 1, '1.5 cups walnuts'],
  [[2, 'cups', 'apples'], '1', 1, '1 cup apples'],
])('the words of %j go with %s used at ×%d', (written, quantity, scale, expected) => {
  const revision = currentRevision(recipe({ ingredients: [ingredient(...written)] }))
  const { changes } = typing(revision, written[2], { quantity }, { scale })
  const made = applyChanges(revision, changes)
  expect(amounts(made)).toEqual([expected])
  const back = typing(revision, made.ingredients[0].name, { quantity: String(written[0] * scale) }, { scale, changes })
  expect(back.changes).toEqual([])
})
