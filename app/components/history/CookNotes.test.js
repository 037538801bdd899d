import { screen } from '@testing-library/react-native'

import { bread, cooked } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { press } from '../../../test/steps/controls'

const openTimeline = document => renderApp({ recipes: [document], route: ['Timeline', { recipeId: document.id }] })
const cooksShown = () => screen.getAllByText(/^Bake \d+$/).length

test('many cooks unfold twenty at a time, and fold again', async () => {
  let document = bread()
  for (let bake = 1; bake <= 30; bake++) document = cooked(document, { notes: `Bake ${bake}` })
  await openTimeline(document)
  await press('Show 20 more sessions')
  expect(cooksShown()).toBe(22)
  await press('Show 8 more sessions')
  expect(cooksShown()).toBe(30)
  await press('Show less')
  expect(cooksShown()).toBe(2)
})

test('a folded note is laid out no further than it shows', async () => {
  await openTimeline(cooked(bread(), { notes: `${'Open crumb. '.repeat(400)}The end.` }))
  expect(await screen.findByText(/^Open crumb/)).not.toHaveTextContent(/The end/)
  await press('Show the whole notes')
  expect(screen.getByText(/The end/)).toBeOnTheScreen()
})
