import { when } from 'mobx'

import { bread, cooked, revise, setIngredient } from '../../../test/builders'
import { answering, failOnce, memoryDevice } from '../../../test/memoryApp'
import { findOpenSession } from '../../domain/cooking'
import { currentRevision } from '../../domain/history'

const recipe = bread()
const r1 = currentRevision(recipe)
const [flour, water, salt] = r1.ingredients
const waterAt = quantity => ({ quantity, unit: 'g', name: 'water', note: '' })

let device
beforeEach(() => void (device = memoryDevice()))

const leftovers = () => [...device.keys.keys()].filter(key => key.includes(recipe.id))

/** Half a batch with 10 g more water, no salt, and two ticks. */
async function improvise() {
  const root = await device.launch({ recipes: [recipe] })
  await root.cooking.begin(recipe.id, r1.id)
  const session = findOpenSession(root.documents.get(recipe.id))
  for (const { id } of [water, salt]) root.cooking.toggle(session, 'ingredients', id)
  root.changes.setScale(session, 0.5)
  root.changes.type(r1, session, 'ingredients', water, waterAt('185'))
  root.changes.skip(r1, session, 'ingredients', salt)
  return root
}

const finish = async root => {
  await root.cooking.finish(await root.documents.open(recipe.id), 'none')
  return root.services.recipes.load(recipe.id)
}

function expectImprovised({ revisions, sessions }) {
  expect(revisions.map(({ ingredients }) => ingredients)).toEqual([
    r1.ingredients,
    [flour, { ...water, quantity: 370 }],
  ])
  expect(sessions).toMatchObject([
    { revisionId: revisions[1].id, scale: 0.5, state: 'awaiting_notes', checkedIngredientIds: [water.id] },
  ])
}

test('the batch, the changes and the ticks outlive the app, and none of them rewrites the recipe', async () => {
  const { documents } = await improvise()
  expect(documents.get(recipe.id).sessions[0].scale).toBeUndefined()
  expectImprovised(await finish(await device.launch()))
  expect(leftovers()).toEqual([])
})

test('a Finish that fails loses nothing, and two at once make one revision', async () => {
  const root = await improvise()
  failOnce(root.services.recipes, 'update')
  expect(await finish(root)).toMatchObject({ revisions: [r1], sessions: [{ state: 'cooking' }] })
  const otherTab = await device.launch()
  await otherTab.documents.open(recipe.id)
  await Promise.all([root, root, otherTab].map(finish))
  expectImprovised(await root.services.recipes.load(recipe.id))
})

test('changes left behind by an app killed just after Finish aren’t offered again', async () => {
  const root = await improvise()
  jest.spyOn(root.services.keyValue, 'remove').mockResolvedValue()
  const { sessions } = await finish(root)
  const later = await device.launch()
  await later.documents.open(recipe.id)
  expect(later.changes.of(sessions[0])).toEqual([])
})

test('abandoning says that it throws the changes away, and does', async () => {
  const root = await improvise()
  const abandoning = root.cooking.abandon(root.documents.get(recipe.id))
  expect(root.ui.question.message).toMatch('ticks and changes')
  await answering(root, 'Abandon it', abandoning)
  expect(root.documents.get(recipe.id).revisions).toHaveLength(1)
  expect(leftovers()).toEqual([])
})

test('a cook starts at the batch on the Recipe screen, and is shared at the one it has now', async () => {
  const { batches, changes, cooking, documents } = await device.launch({ recipes: [recipe] })
  batches.setScale(recipe.id, 2)
  await cooking.begin(recipe.id, r1.id)
  const [session] = documents.get(recipe.id).sessions
  expect(changes.scaleOf(session)).toBe(2)
  changes.setScale(session, 3)
  expect(cooking.withOpenTicks(documents.get(recipe.id)).sessions[0].scale).toBe(3)
})

test('afterwards, an amount is given at the batch that was cooked, and a double tap saves it once', async () => {
  const noted = cooked(recipe, { scale: 2, rating: 5 })
  const { changes, documents } = await device.launch({ recipes: [noted] })
  const [session] = noted.sessions
  changes.type(r1, session, 'ingredients', water, waterAt('740'))
  await Promise.all([changes.saveAfterwards(session), changes.saveAfterwards(session)])
  const saved = documents.get(recipe.id)
  expect(saved.revisions).toHaveLength(2)
  expect(saved.revisions[1].ingredients[1].quantity).toBe(370)
  expect(saved.sessions).toMatchObject([{ revisionId: saved.revisions[1].id, scale: 2, rating: 5 }])
})

test('unfinished changes follow a cook whose revision is corrected', async () => {
  const twice = revise(cooked(recipe), setIngredient('salt', { quantity: 8 }))
  const { changes, documents, notes } = await device.launch({ recipes: [twice] })
  const cook = () => documents.get(recipe.id).sessions[0]
  await documents.open(recipe.id)
  changes.type(r1, cook(), 'ingredients', water, waterAt('370'))
  await notes.correct(cook(), { revisionId: twice.currentRevisionId })
  await changes.saveAfterwards(cook())
  const { id, ingredients } = documents.get(recipe.id).revisions.at(-1)
  expect([cook().revisionId, ingredients.map(({ quantity }) => quantity)]).toEqual([id, [500, 370, 8]])
})

test('and stay undone once they are undone there', async () => {
  const twice = revise(cooked(recipe), setIngredient('salt', { quantity: 8 }))
  const { changes, documents, notes } = await device.launch({ recipes: [twice] })
  changes.type(r1, twice.sessions[0], 'ingredients', water, waterAt('370'))
  await notes.correct(twice.sessions[0], { revisionId: twice.currentRevisionId })
  changes.undo(documents.get(recipe.id).sessions[0], 'ingredients', water.id)
  await new Promise(setImmediate)
  expect(leftovers()).toEqual([])
})

describe('a cook that is still being written down', () => {
  /** Holds the next write back until `release()`, which then fails if it is given an error. */
  function holdNextWrite({ services: { recipes } }) {
    const update = recipes.update.bind(recipes)
    const held = {}
    const gate = new Promise((resolve, reject) => (held.release = error => (error ? reject(error) : resolve())))
    let last = gate
    jest.spyOn(recipes, 'update').mockImplementation((...change) => (last = last.then(() => update(...change))))
    return held
  }
  const untilShown = ({ cooking }) => when(() => Boolean(cooking.opening), { timeout: 2000 })

  test('is on screen already, and keeps what is ticked and finished meanwhile', async () => {
    const root = await device.launch({ recipes: [recipe] })
    const { cooking, documents, navigator } = root
    const write = holdNextWrite(root)
    const beginning = cooking.begin(recipe.id, r1.id)
    await untilShown(root)
    expect(navigator.moves).toEqual([{ name: 'Cook', params: { recipeId: recipe.id } }])
    cooking.toggle(cooking.sessionOf(documents.get(recipe.id)), 'ingredients', salt.id)
    const finishing = cooking.finish(documents.get(recipe.id), 'none')
    write.release()
    await Promise.all([beginning, finishing])
    const { sessions } = await root.services.recipes.load(recipe.id)
    expect(sessions).toMatchObject([{ state: 'awaiting_notes', checkedIngredientIds: [salt.id] }])
  })

  test('fails without taking the cook from a screen that they have gone on to', async () => {
    const root = await device.launch({ recipes: [recipe] })
    const write = holdNextWrite(root)
    const beginning = root.cooking.begin(recipe.id, r1.id)
    await untilShown(root)
    root.navigator.navigate('Editor', { recipeId: recipe.id })
    write.release(new Error('The disk is full.'))
    await beginning
    expect(root.navigator.moves.map(({ name }) => name)).toEqual(['Cook', 'Editor'])
    expect(root.ui.message.text).toMatch(/Cooking couldn’t be started/)
  })

  test('is left if the write fails, and the cook that it was to replace is whole', async () => {
    const root = await improvise()
    const { cooking, navigator, ui } = root
    failOnce(root.services.recipes, 'update')
    await answering(root, 'Start over', cooking.begin(recipe.id, r1.id))
    expect(navigator.moves.at(-1).name).toBe('Recipe')
    expect(ui.message.text).toMatch(/Cooking couldn’t be started/)
    expectImprovised(await finish(root))
  })
})

describe('a batch that is changed after 195 g of water was typed', () => {
  const ANSWERS = [
    ['Still 195 g', 0.5, 390],
    ['Scale it to 98 g', 0.5, 195],
    ['Cancel', 1, 195],
  ]
  const outcome = ({ revisions, sessions: [{ revisionId, scale = 1 }] }) => [
    scale,
    revisions.find(({ id }) => id === revisionId).ingredients[1].quantity,
  ]

  test.each(ANSWERS)('asks while cooking: %s', async (answer, ...expected) => {
    const root = await device.launch({ recipes: [recipe] })
    await root.cooking.begin(recipe.id, r1.id)
    const session = findOpenSession(root.documents.get(recipe.id))
    root.changes.type(r1, session, 'ingredients', water, waterAt('195'))
    await answering(root, answer, root.changes.changeBatch(r1, session, 0.5))
    expect(outcome(await finish(root))).toEqual(expected)
  })

  test.each(ANSWERS)('asks when a finished cook is corrected: %s', async (answer, ...expected) => {
    const root = await device.launch({ recipes: [cooked(recipe, { rating: 5 })] })
    await root.documents.open(recipe.id)
    const cook = () => root.documents.get(recipe.id).sessions[0]
    root.changes.type(r1, cook(), 'ingredients', water, waterAt('195'))
    await root.changes.saveAfterwards(cook())
    await answering(root, answer, root.notes.correct(cook(), { scale: 0.5 }))
    expect(outcome(root.documents.get(recipe.id))).toEqual(expected)
  })
})
