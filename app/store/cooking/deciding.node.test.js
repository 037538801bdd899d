import { when } from 'mobx'

import { cooked, ingredient, recipe, revise, setIngredient, step } from '../../../test/builders'
import { answering, failOnce, memoryDevice } from '../../../test/memoryApp'
import { findOpenOffer, findOpenSession, listIdeas } from '../../domain/cooking'
import { mergeDocuments, readDocument, withoutNotes, writeDocument } from '../../domain/files'
import { currentRevision, isTryPutAway, tallyForTry } from '../../domain/history'
import { searchRecipes } from '../../domain/library'

const quiche = () =>
  recipe({
    title: 'Quiche',
    ingredients: [ingredient(2 / 3, 'cup', 'milk'), ingredient(3, '', 'eggs'), ingredient(100, 'g', 'cheddar')],
    steps: [step('Whisk the eggs with the milk.'), step('Bake for 35 minutes.')],
  })

/** The app with one recipe, and the ways to cook and rate it. */
async function kitchen(document = quiche()) {
  const root = await memoryDevice().launch({ recipes: [document] })
  await root.documents.open(document.id)
  const now = () => root.documents.get(document.id)
  const last = () => now().sessions.at(-1)
  async function cook(quantities = {}) {
    const revision = currentRevision(now())
    await root.cooking.begin(document.id, revision.id)
    for (const [name, quantity] of Object.entries(quantities)) {
      const row = revision.ingredients.find(each => each.name === name)
      const texts = { quantity, unit: row.unit, name, note: '' }
      root.changes.type(revision, findOpenSession(now()), 'ingredients', row, texts)
    }
    await root.cooking.finish(now(), 'none')
  }
  async function rate(rating, notes = '') {
    await root.notes.edit(last(), { rating, notes })
    return root.notes.submit(last(), () => {})
  }
  const asked = async () => (await when(() => Boolean(root.ui.question), { timeout: 5000 })) ?? root.ui.question
  const amounts = () => currentRevision(now()).ingredients.map(({ quantity }) => quantity)
  const offer = () => findOpenOffer(now(), now().currentRevisionId)
  return Object.assign(root, { now, last, cook, rate, asked, amounts, offer })
}

describe('a change made while cooking', () => {
  test('is asked about once it is rated, and the recipe that keeps it has its stars', async () => {
    const app = await kitchen()
    await app.cook({ milk: '1' })
    expect([app.ui.question, app.offer(), app.amounts()]).toEqual([undefined, null, [2 / 3, 3, 100]])
    const rating = app.rate(4)
    expect((await app.asked()).message).toBe('You used 1 cup of milk, not ⅔.')
    await answering(app, 'Keep it in the recipe', rating)
    expect([app.offer(), app.amounts()]).toEqual([null, [1, 3, 100]])
    expect(tallyForTry(app.now(), app.now().currentRevisionId).average).toBe(4)
  })

  test('can be kept without the others, and then its stars stay with what was cooked', async () => {
    const app = await kitchen()
    await app.cook({ milk: '1', cheddar: '130' })
    const rating = app.rate(4)
    const question = await app.asked()
    const labels = question.picks.map(({ label }) => label)
    expect(labels).toEqual(['You used 1 cup of milk, not ⅔.', 'You used 130 g of cheddar, not 100.'])
    app.ui.answer(question, [question.picks[1].value])
    await rating
    expect([app.offer(), app.amounts()]).toEqual([null, [2 / 3, 3, 130]])
    expect(tallyForTry(app.now(), app.now().currentRevisionId).average).toBeNull()
  })

  test('stays on offer until it is answered and saved', async () => {
    const app = await kitchen()
    await app.cook({ milk: '1' })
    await answering(app, 'Decide later', app.rate(4))
    failOnce(app.services.recipes, 'update')
    await answering(app, 'Keep it in the recipe', app.decisions.decide(app.now(), app.offer()))
    expect(app.offer()).toMatchObject({ isUndecided: true })
    await answering(app, 'No, just that once', app.decisions.decide(app.now(), app.offer()))
    expect([app.offer(), app.amounts()]).toEqual([null, [2 / 3, 3, 100]])
  })

  test.each([
    [5, { tried: 5, recipe: 3 }],
    [3, undefined],
    [2, undefined],
  ])('that was turned down with %d stars is mentioned only if that beats the recipe’s 3', async (stars, scores) => {
    const app = await kitchen(cooked(quiche(), { rating: 3 }))
    await app.cook({ milk: '1' })
    await answering(app, 'No, just that once', app.rate(stars))
    expect(app.offer()?.scores).toEqual(scores)
  })

  test('never undoes an edit that was saved while the question was open', async () => {
    const app = await kitchen()
    await app.cook({ milk: '1' })
    const rating = app.rate(4)
    await app.asked()
    await app.documents.update(app.now().id, stored => revise(stored, setIngredient('eggs', { quantity: 4 })))
    await answering(app, 'Keep it in the recipe', rating)
    expect(app.amounts()).toEqual([2 / 3, 4, 100])
    await answering(app, 'Keep it in the recipe', app.decisions.decide(app.now(), app.offer()))
    expect(app.amounts()).toEqual([1, 4, 100])
  })

  test.each([
    ['Keep it in the recipe', 1],
    ['No, just that once', 2 / 3],
  ])('is on offer when its notes are applied to a recipe that has moved on: %s', async (answer, milk) => {
    const app = await kitchen()
    const { id } = app.now()
    await app.cook({ milk: '1' })
    await app.documents.update(id, stored => revise(stored, setIngredient('eggs', { quantity: 4 })))
    await app.ideas.save(id, { text: 'More cheese' }, { text: 'Leeks' })
    await app.notes.edit(app.last(), { rating: 4 })
    const applying = app.notes.apply(app.now(), app.last(), () => {})
    await answering(app, answer, applying)
    const draft = app.drafts.get(id)
    draft.form.ingredients[2].type({ quantity: '150' })
    await app.drafts.submit(draft)
    draft.tickIdea(draft.ideas[0], true)
    await app.drafts.save(draft)
    expect([app.offer(), app.amounts()]).toEqual([null, [milk, 4, 150]])
    expect(listIdeas(app.now()).map(({ revision }) => revision)).toEqual([currentRevision(app.now()), undefined])
  })

  test('is put away with its deleted session, and comes back with Undo', async () => {
    const app = await kitchen()
    await app.cook({ milk: '1' })
    const tried = app.now().revisions[1]
    const removing = app.notes.remove(app.last(), () => {})
    await answering(app, 'Delete, and put the try away', removing)
    expect(isTryPutAway(app.now(), tried)).toBe(true)
    await app.ui.message.action.onPress()
    expect(isTryPutAway(app.now(), tried)).toBe(false)
  })
})

describe('an idea', () => {
  const texts = document => listIdeas(document).map(({ text }) => text)

  test('is offered from the notes once, and both are found by the Library’s search', async () => {
    const app = await kitchen()
    await app.cook()
    await answering(app, 'Add to the list', app.rate(4, 'Soggy base. Next time: blind bake.'))
    expect(texts(app.now())).toEqual(['Blind bake'])
    await app.rate(5, 'Soggy base. Next time: blind bake. Good cold.')
    await app.ideas.save(app.now().id, { text: 'Nutmeg' })
    const found = ['soggy', 'nutmeg', 'saffron'].map(word => searchRecipes(app.library.summaries, word).length)
    expect(found).toEqual([1, 1, 0])
  })

  test('that is ticked off takes the stars of the revision that tried it', async () => {
    const app = await kitchen()
    await app.ideas.save(app.now().id, { text: 'Nutmeg' })
    await app.ideas.tick(app.now().id, listIdeas(app.now())[0], currentRevision(app.now()))
    expect(listIdeas(app.now())).toMatchObject([{ score: null }])
    await app.cook()
    await app.rate(2)
    expect(listIdeas(app.now())).toMatchObject([{ score: 2 }])
  })

  test('merges either way round, stays deleted, and is left out of a file without notes', async () => {
    const mine = await kitchen()
    const { id } = mine.now()
    await mine.ideas.save(id, { text: 'Nutmeg' }, { text: 'Leeks' })
    const theirs = await kitchen(readDocument(writeDocument(mine.now())))
    await mine.ideas.remove(id, listIdeas(mine.now())[0])
    await theirs.ideas.save(id, { text: 'Gruyère' })
    expect(texts(mergeDocuments(mine.now(), theirs.now()).document)).toEqual(['Leeks', 'Gruyère'])
    expect(texts(mergeDocuments(theirs.now(), mine.now()).document)).toEqual(['Leeks', 'Gruyère'])
    expect(writeDocument(withoutNotes(theirs.now(), { withOwnWords: true }))).not.toMatch(/Nutmeg|Leeks|Gruy/)
  })
})
