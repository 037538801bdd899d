import { bread, ingredient, recipe, revise, setIngredient, stamp } from '../../../test/builders'
import { memoryDevice } from '../../../test/memoryApp'
import { combineRevisions } from '../../domain/combine'
import { readDocument, withoutNotes, writeDocument } from '../../domain/files'
import { addTry, batchFromParent, currentRevision } from '../../domain/history'
import { matchRows } from '../../domain/recipe'

const amounts = ({ ingredients }) => ingredients.map(({ quantity, name }) => `${quantity} ${name}`)
const asked = draft => draft.settled.questions.map(({ kind, answer }) => [kind, answer])

/** Opens the Editor on a recipe, with a cook's ways of using it. */
async function editing(document, request) {
  const device = memoryDevice()
  let root = await device.launch({ recipes: [document] })
  await root.drafts.open({ recipeId: document.id, ...request })
  const draft = () => root.drafts.get(document.id)
  const rowNamed = name => draft().form.ingredients.find(row => row.kind !== 'heading' && row.text('name') === name)
  return {
    type: (name, fields) => rowNamed(name).type(fields),
    remove: name => draft().form.delete(rowNamed(name)),
    add(fields, list = 'ingredients') {
      draft().form.add(list)
      draft().form.activeRow.type(fields)
    },
    async review() {
      await root.drafts.submit(draft())
      return draft()
    },
    async restart() {
      await root.drafts.putAway(document.id)
      root = await device.launch()
      await root.drafts.resume(root.drafts.offers[0])
    },
    async save() {
      await root.drafts.submit(draft())
      await root.drafts.save(draft())
      return root.services.recipes.load(document.id)
    },
  }
}

async function retyping(document, old, quantity, name, request) {
  const cook = await editing(document, request)
  cook.remove(old)
  cook.add({ quantity, unit: 'g', name })
  return cook
}

const loaf = bread()
const [r1] = loaf.revisions
const [flour, , salt] = r1.ingredients
const lastRow = document => currentRevision(document).ingredients.at(-1)

describe('a row that is deleted and typed again', () => {
  test('is one change, and keeps its id', async () => {
    const cook = await retyping(loaf, 'salt', '8', 'sea salt')
    const draft = await cook.review()
    expect([asked(draft), draft.comparison.changeCount]).toEqual([[['row', true]], 1])
    expect(lastRow(await cook.save())).toEqual({ ...salt, quantity: 8, name: 'sea salt' })
  })

  test('to the letter is no change and no question', async () => {
    const cook = await retyping(loaf, 'salt', '10', 'salt')
    expect(asked(await cook.review())).toEqual([])
    expect((await cook.save()).revisions).toHaveLength(1)
  })

  test('may be a step', async () => {
    const cook = await editing(loaf)
    const draft = await cook.review()
    draft.form.delete(draft.form.steps[1])
    cook.add({ text: 'Bake at 250 °C for 40 minutes.' }, 'steps')
    expect((await cook.review()).summary).toBe('bake 230→250 °C')
    expect(currentRevision(await cook.save()).steps[1].id).toBe(r1.steps[1].id)
  })

  test('is two things on the cook’s word, after a restart, in a file without notes and in Combine', async () => {
    const cook = await retyping(revise(loaf, setIngredient('salt', { quantity: 12 })), 'salt', '8', 'sea salt', {
      parentRevisionId: r1.id,
    })
    const draft = await cook.review()
    draft.answer(draft.settled.questions[0], false)
    expect(draft.summary).toBe('salt removed · 8 g sea salt added')
    await cook.restart()
    expect(asked(await cook.review())).toEqual([['row', false]])
    const sent = readDocument(writeDocument(withoutNotes(await cook.save())))
    expect(lastRow(sent)).toMatchObject({ name: 'sea salt', unlikeId: salt.id })
    const [, saltier, ours] = sent.revisions
    const [{ key }] = combineRevisions(sent, saltier.id, ours.id).collisions
    const { content } = combineRevisions(sent, saltier.id, ours.id, { [key]: 'left' })
    expect(amounts(content).slice(2).sort()).toEqual(['12 salt', '8 sea salt'])
    expect(content.ingredients.find(({ name }) => name === 'sea salt').unlikeId).toBe(salt.id)
  })

  test('that only may be the same is offered, and silence stores nothing', async () => {
    const silent = await retyping(loaf, 'flour', '520', 'bread flour')
    expect(asked(await silent.review())).toEqual([['row', undefined]])
    const left = lastRow(await silent.save())
    expect([left.id === flour.id, 'unlikeId' in left]).toEqual([false, false])

    const cook = await retyping(loaf, 'flour', '520', 'bread flour')
    const draft = await cook.review()
    draft.answer(draft.settled.questions[0], true)
    expect(lastRow(await cook.save()).id).toBe(flour.id)
  })

  test('below the row that was typed over takes that row’s id', async () => {
    const cook = await editing(loaf)
    cook.type('salt', { name: 'seeds' })
    cook.add({ quantity: '9', unit: 'g', name: 'salt' })
    const saved = currentRevision(await cook.save())
    expect(saved.ingredients.map(({ id }) => id === salt.id)).toEqual([false, false, false, true])
  })

  test('keeps the id that it has in the revision that it was taken back from', async () => {
    const retyped = revise(loaf, ({ ingredients }) => ({
      ingredients: [...ingredients.slice(0, 2), ingredient(8, 'g', 'sea salt')],
    }))
    const cook = await editing(retyped, { content: r1 })
    expect(asked(await cook.review())).toEqual([])
    expect(lastRow(await cook.save()).id).toBe(salt.id)
  })

  test.each([[7], [{ id: 'x' }], [['a']], ['Too salty.']])('another app’s %j under unlikeId says nothing', unlikeId => {
    const odd = { ...ingredient(8, 'g', 'sea salt'), unlikeId }
    const held = readDocument(writeDocument(revise(loaf, () => ({ ingredients: [odd] }))))
    expect(lastRow(held)).toEqual(odd)
    expect(matchRows('ingredients', [salt], [lastRow(held)])).toMatchObject([{ how: 'retyped' }])
    expect(lastRow(withoutNotes(held))).not.toHaveProperty('unlikeId')
  })
})

describe('the batch', () => {
  async function scaling(document, quantities) {
    const cook = await editing(document)
    for (const [name, quantity] of Object.entries(quantities)) cook.type(name, { quantity })
    return cook
  }
  const savedBatch = document => batchFromParent(document, currentRevision(document))
  const doubled = { flour: '1000', water: '700', salt: '20' }

  test('isn’t mentioned on a plain edit', async () => {
    expect(asked(await (await scaling(loaf, { water: '700' })).review())).toEqual([])
  })

  test('is said when it is sure, and nothing is stored unless the cook objects', async () => {
    const cook = await scaling(loaf, doubled)
    const draft = await cook.review()
    expect([asked(draft), draft.summary]).toEqual([[['batch', true]], '×2'])
    expect((await cook.save()).markVersions).toBeUndefined()
  })

  test('that the cook denies is summed up amount by amount, and stays denied', async () => {
    const cook = await scaling(loaf, doubled)
    const draft = await cook.review()
    draft.answer(draft.settled.questions[0], false)
    expect(draft.summary).toBe('flour 500→1000 g · water 350→700 g · salt 10→20 g')
    expect(savedBatch(await cook.save())).toMatchObject({ factor: 1, isTold: true })
  })

  test('is asked about when unsure, and an answer lapses with the amounts that it was for', async () => {
    const rows = [ingredient(500, 'g', 'beef'), ingredient(400, 'g', 'tomatoes'), ingredient(200, 'g', 'carrots')]
    const cook = await scaling(recipe({ ingredients: rows }), { beef: '1000', tomatoes: '800' })
    const draft = await cook.review()
    expect(asked(draft)).toEqual([['batch', undefined]])
    draft.answer(draft.settled.questions[0], true)
    expect(draft.summary).toBe('×2 · carrots still 200 g')
    cook.type('beef', { quantity: '1500' })
    cook.type('tomatoes', { quantity: '1200' })
    expect(asked(await cook.review())).toEqual([['batch', undefined]])
    draft.answer(draft.settled.questions[0], true)
    expect(savedBatch(await cook.save())).toMatchObject({ factor: 3, isTold: true })
  })
})

test('an edit of a one-off try is summed up against the recipe that it replaces', async () => {
  const wetter = { ...r1, ...setIngredient('water', { quantity: 380 })(r1) }
  const tried = addTry(loaf, wetter, { parentRevisionId: r1.id }, stamp())
  const cook = await editing(tried, { parentRevisionId: tried.revisions[1].id })
  cook.type('salt', { quantity: '9' })
  const draft = await cook.review()
  expect(draft.summary).toBe('water 350→380 g · salt 10→9 g')
  draft.nameVariant('Wet')
  expect(draft.summary).toBe('salt 10→9 g')
})
