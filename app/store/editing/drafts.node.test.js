import { bread, revise, setIngredient } from '../../../test/builders'
import { answering, failOnce, memoryDevice } from '../../../test/memoryApp'
import { currentRevision } from '../../domain/history'

const flourOf = draft => draft.form.ingredients[0].text('quantity')
const typeFlour = (draft, text) => draft.form.type(draft.form.ingredients[0], 'quantity', text)
const typeTitle = (draft, text) => draft.form.type(draft.form.details, 'title', text)
const offered = root => root.drafts.offers.map(({ title }) => title)

async function edit(root, recipeId, title) {
  await root.drafts.open({ recipeId })
  const draft = root.drafts.get(recipeId)
  if (title) typeTitle(draft, title)
  return draft
}

async function keep(root, draft) {
  await answering(root, 'Keep the draft for later', root.drafts.mayLeave(draft))
  root.drafts.release(draft)
}

async function save({ drafts }, draft) {
  await drafts.submit(draft)
  await drafts.save(draft)
}

describe.each([
  ['a new recipe', undefined],
  ['a saved recipe', bread()],
])('two tabs with drafts of %s', (_, recipe) => {
  const recipeId = recipe?.id
  let device, one, two

  beforeEach(async () => {
    device = memoryDevice()
    one = await device.launch({ recipes: recipe && [recipe] })
    two = await device.launch()
  })

  test('saving one leaves the other', async () => {
    const [first, second] = [await edit(one, recipeId, 'Soup'), await edit(two, recipeId, 'Stew')]
    await keep(one, first)
    second.form.type(second.form.steps[0], 'text', 'Simmer.')
    await two.drafts.backUp(second)
    await save(two, second)
    const relaunched = await device.launch()
    expect([relaunched.library.summaries[0].title, offered(relaunched)]).toEqual(['Stew', ['Soup']])
  })

  test('a draft kept in one is asked about in the other, and can stay', async () => {
    await keep(one, await edit(one, recipeId, 'Soup'))
    await answering(two, 'Keep it and start another', two.drafts.open({ recipeId }))
    typeTitle(two.drafts.get(recipeId), 'Stew')
    await keep(two, two.drafts.get(recipeId))
    expect(offered(await device.launch())).toEqual(['Stew', 'Soup'])
  })

  test('one draft continued in both keeps both continuations', async () => {
    const first = await edit(one, recipeId, 'Soup')
    await one.drafts.backUp(first)
    await answering(two, 'Continue the draft', two.drafts.open({ recipeId }))
    typeTitle(first, 'Pea soup')
    await keep(one, first)
    typeTitle(two.drafts.get(recipeId), 'Leek soup')
    await keep(two, two.drafts.get(recipeId))
    expect(offered(await device.launch())).toEqual(['Leek soup', 'Pea soup'])
  })

  test('a reload finds its own tab’s draft, and makes no second copy', async () => {
    const [first, second] = [await edit(one, recipeId, 'Soup'), await edit(two, recipeId, 'Stew')]
    await one.drafts.backUp(first)
    await two.drafts.backUp(second)
    const reloaded = await device.launch()
    await reloaded.drafts.attach(one.navigator.moves.at(-1).params)
    expect(reloaded.drafts.get(recipeId).title).toBe('Soup')
    expect(offered(await device.launch()).sort()).toEqual(['Soup', 'Stew'])
  })

  test('discarding a draft under version 1.0’s key leaves the others', async () => {
    await keep(one, await edit(one, recipeId, 'Soup'))
    const { draftId, keptAt, ...old } = JSON.parse([...device.keys.values()][0])
    device.keys.set(`drafts/${recipeId ?? 'new'}`, JSON.stringify({ ...old, title: 'Old' }))
    const root = await device.launch()
    expect(offered(root)).toEqual(['Soup', 'Old'])
    await answering(root, 'Discard', root.drafts.discardOffer(root.drafts.offers[1]))
    expect(offered(await device.launch())).toEqual(['Soup'])
  })
})

describe('one recipe', () => {
  let device, root, recipe

  beforeEach(async () => {
    recipe = revise(bread(), setIngredient('salt', { quantity: 12 }))
    device = memoryDevice()
    root = await device.launch({ recipes: [recipe] })
  })

  async function summarize(draft, flour, write) {
    typeFlour(draft, flour)
    await root.drafts.submit(draft)
    if (write) draft.typeSummary(write(draft.summary))
    const { summary, isSummaryDated } = draft
    draft.review(null)
    return { summary, isSummaryDated }
  }

  test('a summary of changes since undone makes no revision', async () => {
    const draft = await edit(root, recipe.id)
    await summarize(draft, '520', () => 'More flour')
    typeFlour(draft, '500')
    expect(draft.holdsWork()).toBe(false)
    await save(root, draft)
    expect(root.documents.get(recipe.id).revisions).toHaveLength(2)
  })

  test('a summary that quotes the offered one follows the changes; any other is flagged', async () => {
    const draft = await edit(root, recipe.id)
    await summarize(draft, '520', offer => `${offer}, for a firmer dough`)
    const followed = await summarize(draft, '540')
    expect(followed).toEqual({ summary: expect.stringMatching(/540.*, for a firmer dough$/), isSummaryDated: false })
    await summarize(draft, '540', () => 'More flour')
    expect(await summarize(draft, '480')).toEqual({ summary: 'More flour', isSummaryDated: true })
    draft.close()
  })

  test('a summary written for no change still makes a revision', async () => {
    const draft = await edit(root, recipe.id)
    await summarize(draft, '500', () => 'A new oven')
    await save(root, draft)
    expect(currentRevision(root.documents.get(recipe.id))).toMatchObject({ number: 3, changeSummary: 'A new oven' })
  })

  test('changes picked to take back wait as a draft while another is continued, even through a restart', async () => {
    const kept = await edit(root, recipe.id)
    typeFlour(kept, '520')
    await keep(root, kept)
    const [left, right] = recipe.revisions
    const compare = () => root.openComparison(recipe, { left, right })
    compare().startPicking()
    compare().toggleAllPicked()
    await answering(root, 'Continue the draft', compare().takeBackPicked())
    expect([flourOf(root.drafts.get(recipe.id)), compare().isPicking]).toEqual(['520', false])
    await save(root, root.drafts.get(recipe.id))

    const { drafts } = await device.launch()
    expect(drafts.offers).toHaveLength(1)
    await drafts.resume(drafts.offers[0])
    const draft = drafts.get(recipe.id)
    expect([flourOf(draft), draft.form.ingredients[2].text('quantity')]).toEqual(['500', '10'])
  })

  test('“The name is missing” goes when its row is emptied, and other problems stay', async () => {
    const draft = await edit(root, recipe.id)
    const { form } = draft
    const [flour, water] = form.ingredients
    for (const row of [flour, water]) form.type(row, 'name', '')
    await root.drafts.submit(draft)
    for (const field of ['quantity', 'unit']) form.type(flour, field, '')
    expect([flour.problems.name, water.problems.name]).toEqual([undefined, 'The name is missing.'])
    draft.close()
  })

  test('the question on leaving names the recipe', async () => {
    const draft = await edit(root, recipe.id, 'Rye')
    const leaving = root.drafts.mayLeave(draft)
    expect(root.ui.question.message).toContain('“Rye”')
    await answering(root, 'Discard', leaving)
  })

  test('“Your draft is still here” goes when the draft is discarded', async () => {
    const draft = await edit(root, recipe.id, 'Rye')
    failOnce(root.services.recipes, 'update')
    await save(root, draft)
    expect(root.ui.message.text).toContain('still here')
    await answering(root, 'Discard', root.drafts.discard(draft))
    expect(root.ui.message).toBeNull()
  })
})
