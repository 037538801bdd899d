import { button } from './app.js'
import { expect } from './test.js'

/** An Editor field, such as "Title", "Ingredient 2 unit" or "Step 1". */
export const field = (page, name) => page.getByRole('textbox', { name, exact: true })

/** From the Library: writes a new recipe and saves it. An ingredient is `[quantity, unit, name]`. */
export async function writeRecipe(page, { title, ingredients = [], steps = [] }) {
  await button(page, 'New Recipe').click()
  await field(page, 'Title').fill(title)
  for (const [index, texts] of ingredients.entries()) {
    await button(page, 'Add ingredient').click()
    for (const [place, name] of ['quantity', 'unit', 'name'].entries()) {
      await field(page, `Ingredient ${index + 1} ${name}`).fill(texts[place])
    }
  }
  for (const [index, text] of steps.entries()) {
    await button(page, 'Add step').click()
    await field(page, `Step ${index + 1}`).fill(text)
  }
  await button(page, 'Save').click()
  await button(page, 'Edit').waitFor()
}

/** In the Editor: what each ingredient on the screen is called. */
export const ingredientNames = page =>
  page.getByRole('textbox', { name: /^Ingredient \d+ name$/ }).evaluateAll(inputs => inputs.map(input => input.value))

/** In the Editor: types the quantity of the ingredient with this name. */
export async function changeQuantity(page, name, quantity) {
  await expect.poll(() => ingredientNames(page)).toContain(name)
  const number = (await ingredientNames(page)).indexOf(name) + 1
  await field(page, `Ingredient ${number} quantity`).fill(quantity)
}

/** In the Editor: saves with this summary, or else the one offered, and waits for the Recipe screen. */
export async function saveRevision(page, summary) {
  await button(page, 'Save').click()
  if (summary !== undefined) await field(page, 'Change summary').fill(summary)
  await button(page, 'Save revision').click()
  await button(page, 'Edit').waitFor()
}
