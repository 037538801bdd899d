import { bread } from '../../../test/builders'
import { memoryDevice } from '../../../test/memoryApp'
import { compareRevisions } from '../../domain/compare'
import { currentRevision } from '../../domain/history'
import { writeRecipeText } from '../../domain/importing'

async function editor(recipe) {
  const root = await memoryDevice().launch({ recipes: recipe && [recipe] })
  await root.drafts.open({ recipeId: recipe?.id })
  const draft = root.drafts.get(recipe?.id)
  return { ...root, draft, form: draft.form }
}

const BOXES = { heading: ['group'], ingredient: ['quantity', 'unit', 'name', 'note'], step: ['text'] }
const shown = rows => rows.map(row => BOXES[row.kind].map(key => row.text(key)).join('|'))

test('lines pasted into a blank row take its place, and Undo takes them back', async () => {
  const { form, pasting, ui } = await editor()
  await pasting.type(form.ingredients[0], 'quantity', '200g rice, rinsed\n2 eggs\nsalt')
  expect(shown(form.ingredients)).toEqual(['200|g|rice|rinsed', '2||eggs|', '||salt|'])
  await ui.message.action.onPress()
  expect(shown(form.ingredients)).toEqual(['|||'])
})

test('lines pasted into a written row go below it, and the rows after them keep their heading', async () => {
  const { form, pasting } = await editor(bread())
  await pasting.type(form.ingredients[0], 'name', 'flourSoaker:\n50 g oats')
  expect(shown(form.ingredients).slice(0, 5)).toEqual(['500|g|flour|', 'Soaker', '50|g|oats|', '', '350|g|water|'])
})

test('steps pasted over a step rewrite it, and a typed line break stays in the step', async () => {
  const { form, pasting } = await editor(bread())
  const [{ id }, last] = [form.steps[0], form.steps[1].text('text')]
  await pasting.type(form.steps[0], 'text', '1. Stir.\n2. Wait.')
  await pasting.type(form.steps[1], 'text', 'Wait.\nA')
  expect(shown(form.steps)).toEqual(['Stir.', 'Wait.\nA', last])
  expect(form.steps[0].id).toBe(id)
})

test('a whole recipe pasted as a new one’s title fills the form', async () => {
  const { form, pasting } = await editor()
  await pasting.type(
    form.details,
    'title',
    'Toast\nServes 2\nGood hot.\n\nIngredients\n2 slices bread\n\nMethod\nToast it.',
  )
  expect(form.check()).toMatchObject({
    title: 'Toast',
    servings: 2,
    description: 'Good hot.',
    ingredients: [{ quantity: 2, unit: 'slices', name: 'bread' }],
    steps: [{ text: 'Toast it.' }],
  })
})

test.each([
  ['200g', { quantity: 200, unit: 'g' }],
  ['1½ cups', { quantity: 1.5, unit: 'cups' }],
  ['2 to 3 fl oz', { quantity: 2, quantityMax: 3, unit: 'fl oz' }],
  ['2 tomatoes', null],
  ['1,500g', null],
])('"%s" typed as a quantity', async (text, amount) => {
  const { form } = await editor(bread())
  form.type(form.ingredients[0], 'quantity', text)
  expect(form.check()?.ingredients[0] ?? null).toEqual(amount && expect.objectContaining(amount))
})

test('a relative’s edited text shows just their changes', async () => {
  const recipe = bread()
  const parent = currentRevision(recipe)
  const { draft, form, pasting } = await editor(recipe)
  pasting.setText(writeRecipeText(parent).replace('500 g flour', '520 g flour\n- 1 tsp honey'))
  await pasting.use(draft)
  const { ingredients, steps } = compareRevisions(parent, form.check())
  expect(ingredients.map(row => row.status)).toEqual(['changed', 'added', 'same', 'same'])
  expect(steps.map(row => row.status)).toEqual(['same', 'same'])
})

test('a message with a greeting and terse steps replaces the method, and not the title', async () => {
  const { draft, form, pasting } = await editor(bread())
  await pasting.setText('I changed a few things:\n\n2 eggs\n1 cup milk\n\nWhisk everything together\nRest 30 min')
  await pasting.use(draft)
  expect([form.check().title, ...shown(form.steps)]).toEqual(['Bread', 'Whisk everything together', 'Rest 30 min'])
})

test.each([
  ['1 egg\n'.repeat(501), 'That has more than 500 ingredients. Paste one recipe at a time.'],
  ['Pancakes | Daily Loaf https://example.com/pancakes', /^That is a link.* copy the recipe’s text/],
])('a paste that is refused stays in its box, with the cause (%#)', async (text, cause) => {
  const { pasting, draft, ui } = await editor()
  await pasting.setText(text)
  await pasting.use(draft)
  expect([pasting.text, draft.holdsWork()]).toEqual([text, false])
  expect(pasting.problem ?? ui.message.text).toMatch(cause)
})

test('a cleared paste can be brought back, but not over the next one', async () => {
  const { pasting, ui } = await editor()
  await pasting.setText('2 eggs')
  pasting.discard()
  ui.message.action.onPress()
  expect(pasting.text).toBe('2 eggs')
  pasting.discard()
  await pasting.setText('1 leek')
  expect(ui.message).toBeNull()
})

describe('putting a paste right', () => {
  const TEXT =
    'For Tom\nToast\n2 slices bread\nbutter\nUnder the grill\nSpread it while it is hot.\nSee you on Sunday.\nBring the jam.'
  async function pasted(text = TEXT) {
    const root = await editor()
    await root.pasting.setText(text)
    const correct = (text, change) =>
      root.pasting.correct([root.pasting.lines.findIndex(line => line.text === text)], change)
    const result = () =>
      root.pasting.use(root.draft).then(() => [...shown(root.form.ingredients), ...shown(root.form.steps)])
    return { ...root, correct, result }
  }

  test('takes a tap each for the title, the two boundaries and the tail', async () => {
    const { correct, result, form } = await pasted()
    correct('2 slices bread', 'ingredientsStart')
    correct('Toast', 'title')
    correct('Under the grill', 'stepsStart')
    correct('See you on Sunday.', 'dropRest')
    expect(await result()).toEqual(['2|slices|bread|', '||butter|', 'Under the grill', 'Spread it while it is hot.'])
    expect(form.check()).toMatchObject({ title: 'Toast', description: 'For Tom' })
  })

  test('moves the start of the steps down, and makes lists of a text in which none was found', async () => {
    const { correct, result } = await pasted('Dip\nlime\navocado\nfork')
    correct('lime', 'ingredientsStart')
    correct('avocado', 'stepsStart')
    correct('fork', 'stepsStart')
    correct('lime', 'heading')
    expect(await result()).toEqual(['lime', '||avocado|', 'fork'])
  })

  test('a dropped step that is kept after all is a step again', async () => {
    const { correct, result } = await pasted()
    correct('Bring the jam.', 'dropRest')
    correct('Bring the jam.', 'kept')
    expect((await result()).at(-1)).toBe('Bring the jam.')
  })

  test('a correction can be undone, and outlasts an edit of the text and an Undo of the whole paste', async () => {
    const { correct, pasting, result, ui, draft } = await pasted()
    correct('butter', 'dropped')
    correct('Toast', 'dropRest')
    pasting.undoCorrection()
    await pasting.typeText(TEXT.replace('2 slices', '3 slices'))
    const rows = await result()
    expect([rows.includes('3|slices|bread|'), rows.includes('||butter|')]).toEqual([true, false])
    await ui.message.action.onPress()
    expect([pasting.isShownFor(draft), draft.holdsWork()]).toEqual([true, false])
    expect(await result()).toEqual(rows)
  })
})

describe('turning a row into another kind', () => {
  test('keeps its words, and turning it back leaves the recipe as it was', async () => {
    const { draft, form, pasting } = await editor(bread())
    await pasting.turn(form.ingredients[1], 'step')
    expect([shown(form.ingredients).length, shown(form.steps)[0]]).toEqual([2, '350 g water'])
    await pasting.turn(form.steps[0], 'heading')
    expect(form.check().steps[0].group).toBe('350 g water')
    await pasting.turn(form.steps[0], 'ingredient')
    expect(form.check().ingredients).toEqual(draft.parent.ingredients)
    expect(draft.holdsWork()).toBe(false)
  })

  test('reads the amount of a step that becomes an ingredient', async () => {
    const { form, pasting } = await editor(bread())
    form.type(form.steps[0], 'text', '1½ cups oats,\nsoaked')
    await pasting.turn(form.steps[0], 'ingredient')
    expect(form.check().ingredients.at(-1)).toMatchObject({ quantity: 1.5, unit: 'cups', name: 'oats', note: 'soaked' })
  })

  test('a heading with nothing under it is asked about, not lost', async () => {
    const { form, pasting } = await editor(bread())
    await pasting.turn(form.ingredients.at(-1), 'heading')
    expect(form.check()).toBeNull()
    expect(form.ingredients.at(-1).problems.group).toMatch('Add an ingredient under this heading')
  })
})
