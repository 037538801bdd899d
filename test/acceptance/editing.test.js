import { screen } from '@testing-library/react-native'

import { bread } from '../builders'
import { renderApp } from '../renderApp'
import { press } from '../steps/controls'
import { changeQuantity, saveRevision, writeRecipe } from '../steps/editor'

test('Acceptance check 2: a new recipe is listed with 1 revision', async () => {
  const root = await renderApp()
  await writeRecipe({
    title: 'Bread',
    ingredients: [
      ['500', 'g', 'flour'],
      ['1 1/2', 'cups', 'water'],
      ['', '', 'salt'],
    ],
    steps: ['Mix.', 'Bake.'],
  })
  await press('Back')
  expect(await screen.findByLabelText(/^Bread, 1 revision /)).toBeOnTheScreen()
  const { revisions } = await root.services.recipes.load(root.library.summaries[0].id)
  expect(revisions).toMatchObject([
    {
      ingredients: [{ quantity: 500, unit: 'g', name: 'flour' }, { quantity: 1.5 }, { quantity: null }],
      steps: [{ text: 'Mix.' }, { text: 'Bake.' }],
    },
  ])
})

test('Acceptance check 3: after an edit, the picker shows r2 as current, and r1', async () => {
  const document = bread()
  const root = await renderApp({ recipes: [document], route: ['Recipe', { recipeId: document.id }] })
  await press('Edit')
  await changeQuantity('flour', '520')
  await saveRevision('more flour')
  await press('History')
  expect(await screen.findByRole('radio', { name: /^r2, current, more flour/ })).toBeChecked()
  expect(screen.getByRole('radio', { name: /^r1, / })).not.toBeChecked()

  const { revisions, currentRevisionId } = await root.services.recipes.load(document.id)
  const [r1] = document.revisions
  expect(revisions).toEqual([r1, expect.objectContaining({ id: currentRevisionId, changeSummary: 'more flour' })])
  expect(revisions[1].ingredients).toEqual([{ ...r1.ingredients[0], quantity: 520 }, ...r1.ingredients.slice(1)])
})

test('Acceptance check 5: a blank title blocks the save and shows an error', async () => {
  const root = await renderApp()
  await press('New Recipe')
  await press('Save')
  expect(await screen.findByText('The title is missing.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Title')).toHaveProp('aria-invalid', true)
  expect((await root.services.recipes.list()).recipes).toEqual([])
})
