import { screen } from '@testing-library/react-native'

import { bread } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { press } from '../../../test/steps/controls'

jest.mock('../recipe/RecipeHeading', () => () => {
  throw new Error('The heading broke.')
})

test('a screen that can’t be drawn shows a way back to the Library', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {})
  await renderApp({ recipes: [bread()] })
  await press(/^Bread, 1 revision/)
  expect(await screen.findByText(/The heading broke/)).toBeOnTheScreen()
  await press('Back to the Library')
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen()
  expect(screen.queryByText(/The heading broke/)).toBeNull()
  reported.mockRestore()
})
