import { screen, waitFor } from '@testing-library/react-native'

import { bread, cooked, newId } from '../builders'
import { renderApp } from '../renderApp'
import { press, type } from '../steps/controls'

test('Acceptance check 1: a fresh install shows the empty Library', async () => {
  await renderApp()
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'New Recipe' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import File' })).toBeOnTheScreen()
})

test('a search narrows the list', async () => {
  await renderApp({ recipes: [bread(), bread({ title: 'Crème brûlée' })] })
  await type('Search recipes', 'creme')
  await waitFor(() => expect(screen.queryByText('Bread')).not.toBeOnTheScreen())
  expect(screen.getByText('Crème brûlée')).toBeOnTheScreen()
})

test('a duplicate leaves the cooks behind', async () => {
  await renderApp({ recipes: [cooked(bread())] })
  await press('More for Bread')
  await press('Duplicate')
  expect(await screen.findByLabelText(/^Bread \(copy\), 1 revision .*Not cooked yet$/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Bread, 1 revision .*Last cooked/)).toBeOnTheScreen()
})

test('deleting asks first, and lasts', async () => {
  const document = bread()
  await renderApp({ recipes: [document], route: ['Recipe', { recipeId: document.id }] })
  for (const answer of ['Cancel', 'Delete recipe']) {
    await press('More for Bread')
    await press('Delete')
    await press(answer)
  }
  expect(await screen.findByText('Deleted “Bread”.')).toBeOnTheScreen()
  await renderApp()
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen()
})

test('a link to a recipe that is gone lands in the Library with a message', async () => {
  await renderApp({ route: ['Recipe', { recipeId: newId() }] })
  expect(await screen.findByText('That recipe is no longer here.')).toBeOnTheScreen()
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen()
})

test('the sample recipe opens with its history', async () => {
  await renderApp()
  await press('Try a sample recipe')
  expect(await screen.findByText(/^Revision 6 · /)).toBeOnTheScreen()
  await press('Back')
  expect(await screen.findByLabelText(/^Weekend loaf, 7 revisions .*Last cooked/)).toBeOnTheScreen()
})
