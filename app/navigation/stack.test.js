import { act, screen, waitFor } from '@testing-library/react-native'
import { spy } from 'mobx'

import { bread, cooked } from '../../test/builders'
import { device } from '../../test/native/device'
import { linking } from '../../test/native/linking'
import { renderApp } from '../../test/renderApp'
import { press, type } from '../../test/steps/controls'
import { changeQuantity, saveRevision, writeRecipe } from '../../test/steps/editor'
import { writeDocument } from '../domain/files'

const stackOf = root => root.navigator.ref.getRootState().routes
const namesOf = root => stackOf(root).map(({ name }) => name)
const onRecipe = (...recipes) => renderApp({ recipes, route: ['Recipe', { recipeId: recipes[0].id }] })
const openNotes = (root, { id, sessions }) =>
  act(async () => root.navigator.navigate('Notes', { recipeId: id, sessionId: sessions[0].id }))

async function mergeFileOf(recipe) {
  await act(async () => linking.open(device.receive(writeDocument(recipe))))
  await press('Merge revisions')
  await screen.findByText('There was nothing new to merge.')
}

test.each(['Editor', 'Timeline', 'Cook'])('a file opened over its recipe’s %s moves no open screen', async name => {
  const recipe = bread()
  const root = await onRecipe(recipe)
  await act(async () => root.navigator.navigate(name, { recipeId: recipe.id }))
  const before = stackOf(root)
  await mergeFileOf(recipe)
  expect(stackOf(root)).toEqual([...before, expect.objectContaining({ name: 'Recipe' })])
})

test('deleting a recipe from above its Editor asks once, and Undo offers the draft', async () => {
  const recipe = bread()
  const root = await onRecipe(recipe)
  await press('Edit')
  await type('Title', 'Rye')
  await mergeFileOf(recipe)
  await press('More for Bread')
  await press('Delete')
  await press('Delete recipe')
  await waitFor(() => expect(namesOf(root)).toEqual(['Library']))
  await press('Undo')
  await press('Continue the draft of Rye')
  expect(await screen.findByDisplayValue('Rye')).toBeOnTheScreen()
})

test('after applying notes and saving, Back doesn’t reopen their form', async () => {
  const recipe = cooked(bread(), { state: 'awaiting_notes' })
  await renderApp({ recipes: [recipe] })
  await press('Add notes on Bread, 1 session waiting')
  await type('Notes', 'Too salty.')
  await press('Apply to new revision')
  await changeQuantity('salt', '8')
  await saveRevision()
  await press('Back')
  expect(await screen.findByRole('button', { name: /Too salty/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save notes' })).toBeNull()
})

test('saving above another recipe’s Editor leaves that Editor open, unasked', async () => {
  const [rolls, loaf] = [cooked(bread({ title: 'Rolls' })), bread()]
  const root = await onRecipe(rolls, loaf)
  await act(() => root.drafts.open({ recipeId: loaf.id }))
  await changeQuantity('flour', '520')
  await openNotes(root, rolls)
  await press('Apply to new revision')
  await changeQuantity('salt', '8')
  await saveRevision()
  expect(root.ui.question).toBeUndefined()
  expect(namesOf(root)).toEqual(['Library', 'Recipe', 'Editor', 'Notes', 'Recipe'])
  await press('Back')
  await press('Back')
  expect(await screen.findByDisplayValue('520')).toBeOnTheScreen()
})

test('back in the Library, a new recipe isn’t hidden by the search from before', async () => {
  await renderApp({ recipes: [bread()] })
  await type('Search recipes', 'rye')
  await screen.findByText('No match')
  await writeRecipe({ title: 'Soup', steps: ['Simmer.'] })
  await press('Back')
  expect(await screen.findByRole('button', { name: /^Soup, 1 revision/ })).toBeOnTheScreen()
  expect(screen.getByLabelText('Search recipes')).toHaveDisplayValue('')
})

test('a screen that is covered and uncovered is not drawn again', async () => {
  await onRecipe(bread())
  await screen.findByText(/flour/)
  const drawn = []
  const stop = spy(({ type, name }) => type === 'reaction' && drawn.push(name))
  await press('Notes')
  await press('Back')
  stop()
  expect(drawn).toContain('observerRecipeLoader')
  expect(drawn.filter(name => /RecipeHeading|BatchRows|IngredientRow/.test(name))).toEqual([])
})

test('a card that is slow to read doesn’t open over what was tapped meanwhile', async () => {
  const [first, second] = [bread(), bread()]
  const root = await renderApp({ recipes: [first, second] })
  await act(() => Promise.all([first, second].map(({ id }) => root.shelf.open({ recipeId: id }))))
  expect(namesOf(root)).toEqual(['Library', 'Recipe'])

  await press('Back')
  await act(() => Promise.all([root.shelf.open({ recipeId: second.id }), root.navigator.navigate('Editor')]))
  expect(namesOf(root)).toEqual(['Library', 'Editor'])
})
