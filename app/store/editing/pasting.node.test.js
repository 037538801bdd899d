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
  expect(await pasting.read(draft)).toBe(true)
  const { ingredients, steps } = compareRevisions(parent, form.check())
  expect(ingredients.map(row => row.status)).toEqual(['changed', 'added', 'same', 'same'])
  expect(steps.map(row => row.status)).toEqual(['same', 'same'])
})

test('a paste that is refused stays in its box, with the cause', async () => {
  const { pasting, drafts } = await memoryDevice().launch()
  const text = '1 egg\n'.repeat(501)
  pasting.setText(text)
  expect(await pasting.read()).toBe(false)
  expect(pasting).toMatchObject({ text, problem: 'That has more than 500 ingredients. Paste one recipe at a time.' })
  expect(drafts.get()).toBeUndefined()
})
