import { screen } from '@testing-library/react-native'

import { press, type } from './controls'

/** From the Library: writes a new recipe and saves it. An ingredient is `[quantity, unit, name]`. */
export async function writeRecipe({ title, ingredients = [], steps = [] }) {
  await press('New Recipe')
  await type('Title', title)
  for (const [index, texts] of ingredients.entries()) {
    await press('Add ingredient')
    for (const [place, name] of ['quantity', 'unit', 'name'].entries()) {
      await type(`Ingredient ${index + 1} ${name}`, texts[place])
    }
  }
  for (const [index, text] of steps.entries()) {
    await press('Add step')
    await type(`Step ${index + 1}`, text)
  }
  await press('Save')
  await screen.findByRole('button', { name: 'Edit' })
}

/** In the Editor: types the quantity of the ingredient with this name. */
export async function changeQuantity(name, quantity) {
  const { props } = await screen.findByDisplayValue(name)
  await type((props['aria-label'] ?? props.accessibilityLabel).replace(/name$/, 'quantity'), quantity)
}

/** In the Editor: saves with this summary, or else the one offered, and waits for the Recipe screen. */
export async function saveRevision(summary) {
  await press('Save')
  if (summary !== undefined) await type('Change summary', summary)
  await press('Save revision')
  await screen.findByRole('button', { name: 'Edit' })
}
