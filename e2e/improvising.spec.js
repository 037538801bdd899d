import { currentRevision } from '../app/domain/history/index.js'
import { bread, cooked, ingredient, revise, setIngredient } from '../test/builders/index.js'
import { button, choose, openRecipe, press, recipeRow, storedRecipe } from './support/app.js'
import { expect, test } from './support/test.js'

const checkbox = (page, name) => page.getByRole('checkbox', { name })
const field = (page, name) => page.getByRole('textbox', { name, exact: true })
const waterOf = revision => revision.ingredients.find(({ name }) => name === 'water').quantity

/** r1, with 340 g of water, got three stars. r2 has 350 g, and was never baked. */
function twoLoaves() {
  const ingredients = [ingredient(500, 'g', 'flour'), ingredient(340, 'g', 'water'), ingredient(10, 'g', 'salt')]
  const first = cooked(bread({ ingredients }), { rating: 3, notes: 'A little dense.' })
  return revise(first, setIngredient('water', { quantity: 350 }))
}

async function finishWith(page, stars, ...answers) {
  await press(page, 'Add notes now')
  await choose(page, 'radio', stars)
  await press(page, 'Save notes', ...answers)
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

async function openWater(page, recipe) {
  const revision = currentRevision(recipe)
  await page.goto(`${process.env.APP_URL}?/recipe/${recipe.id}/story/${revision.id}/${revision.ingredients[1].id}`)
}

test('a baker who adds 20 g of water and gives five stars is told that amount is best', async ({ page }) => {
  const recipe = twoLoaves()
  await openRecipe(page, recipe)
  await press(page, 'Cook')
  await expect(page.getByRole('main').getByText('A little dense.').filter({ visible: true })).toBeVisible()
  await expect(checkbox(page, '350 g water')).toContainText('was 340 g')
  await checkbox(page, '350 g water').click()
  await press(page, 'Change something', /^350 g water/)
  await field(page, 'Quantity').fill('370')
  await press(page, 'Use this')

  await page.reload()
  await expect(checkbox(page, '370 g water')).toBeChecked()
  await press(page, 'Finish')
  await finishWith(page, '5 stars', 'No, just that once')

  await expect(page.getByText('Changed: water 350→370 g')).toBeVisible()
  const { revisions, sessions, currentRevisionId } = await storedRecipe(page, recipe.id)
  expect(revisions.map(waterOf)).toEqual([340, 350, 370])
  expect(sessions[1]).toMatchObject({ revisionId: revisions[2].id, rating: 5 })
  expect(currentRevisionId).toBe(recipe.currentRevisionId)
  await openWater(page, recipe)
  await expect(page.getByText(/370 g.* best/).first()).toBeVisible()
  await expect(page.getByText('r3 · one-off try')).toBeVisible()
})

test('another batch asks once whether the water that was typed is still what was used', async ({ page }) => {
  await openRecipe(page, bread())
  await press(page, 'Cook', 'Change something', /^350 g water/)
  await field(page, 'Quantity').fill('195')
  await press(page, 'Use this', 'Batch ×1')
  await choose(page, 'radio', '×2')
  await choose(page, 'radio', '×½')
  await press(page, 'Done', 'Still 195 g')
  await expect(checkbox(page, '250 g flour')).toBeVisible()
  await expect(checkbox(page, '195 g water')).toContainText('Changed from 175 g')
})

test('holding a row opens it, and what was typed isn’t lost without a question', async ({ page }) => {
  await openRecipe(page, bread())
  await press(page, 'Cook')
  await checkbox(page, 'Step 2').click({ delay: 900 })
  await field(page, 'Step').fill('Bake at 230 °C for 45 minutes.')
  await press(page, 'Close', 'Keep editing', 'Use this')
  await expect(checkbox(page, 'Step 2')).toContainText('45 minutes.Changed from “40”')
  await expect(checkbox(page, 'Step 2')).not.toBeChecked()
})

test('a change can be told afterwards, from the notes', async ({ page }) => {
  const recipe = cooked(bread(), { scale: 2 })
  await openRecipe(page, recipe, `/notes/${recipe.sessions[0].id}`)
  await choose(page, 'radio', '5 stars')
  await press(page, 'More for this session', 'I changed something', /^700 g water/)
  await field(page, 'Quantity').fill('740')
  await press(page, 'Add a note')
  await field(page, 'Note').fill('warm')
  await press(page, 'Use this', 'Back', 'Finish your changes', 'Save changes')
  await press(page, 'Save notes', 'Keep it in the recipe')
  // The question closes before its answer is saved.
  await expect(page.getByText(/^The recipe is changed/)).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(page.getByText('The recipe is changed.')).toBeVisible()
  const saved = await storedRecipe(page, recipe.id)
  expect(currentRevision(saved).ingredients[1]).toMatchObject({ quantity: 370, note: 'warm' })
  expect(saved.sessions).toMatchObject([{ revisionId: saved.revisions[1].id, scale: 2, rating: 5 }])
})

test('a half batch leaves no revision, and no dent in the chart', { tag: '@full' }, async ({ page }) => {
  const recipe = twoLoaves()
  await openRecipe(page, recipe)
  await press(page, 'Batch ×1')
  await choose(page, 'switch', 'Baker’s percentages')
  await press(page, 'Scale to what I have')
  await field(page, 'I have').fill('250')
  await expect(button(page, 'Done')).toHaveCount(0)
  await press(page, 'Scale to this')
  await expect(page.getByText('Batch ×½ · Serves 4')).toBeVisible()
  await expect(recipeRow(page, /^175 g water/)).toContainText('70%')
  await press(page, 'Cook')
  await expect(checkbox(page, '175 g water')).toContainText('was 170 g')
  await press(page, 'Finish')
  await finishWith(page, '4 stars')

  const { revisions, sessions } = await storedRecipe(page, recipe.id)
  expect(revisions).toEqual(recipe.revisions)
  expect(sessions[1]).toMatchObject({ revisionId: recipe.currentRevisionId, scale: 0.5, rating: 4 })
  await openWater(page, recipe)
  await expect(page.getByText(/350 g.* best/).first()).toBeVisible()
  await expect(page.getByText('175 g')).toHaveCount(0)
})
