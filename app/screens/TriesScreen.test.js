import { act, screen, waitFor } from '@testing-library/react-native'

import { bread, cooked, revise, setIngredient, stamp } from '../../test/builders'
import { twelveTries } from '../../test/builders/twelveTries'
import { device } from '../../test/native/device'
import { renderApp } from '../../test/renderApp'
import { press } from '../../test/steps/controls'
import { changeQuantity } from '../../test/steps/editor'
import { restoreRevision } from '../domain/history'

const recipe = twelveTries()
const head = label => new RegExp(`^${label},`)

test('another try can be the reference, the table is exported as shown, and a row leads to its story', async () => {
  const revisionIds = recipe.revisions
    .slice(0, 3)
    .map(({ id }) => id)
    .join()
  await renderApp({ recipes: [recipe], route: ['Tries', { recipeId: recipe.id, revisionIds }] })
  await screen.findByRole('button', {
    name: /^r3,.*Against r2\. water: 400 g, instead of 350 g\. Hydration: 81\.8%, instead of 72\.7%\. Notes/,
  })
  await press(head('r1'))
  await press('Mark the others against r1')
  await screen.findByRole('button', {
    name: /^r3,.*Against r1\. water: 400 g, instead of 350 g\. salt: 11 g, instead of 9 g/,
  })

  await press('Export as CSV')
  await waitFor(() => expect(device.shared).toHaveLength(1))
  expect(device.shared[0]).toMatchObject({
    name: 'Country loaf tries.csv',
    text: expect.stringContaining('"water, g",350,350,400\r\n'),
  })

  await press('The story of salt')
  await screen.findByText('Its story · Country loaf')
})

test('the amounts and the order that were chosen are there on coming back', async () => {
  const root = await renderApp({ recipes: [recipe], route: ['Tries', { recipeId: recipe.id }] })
  await press('Table options')
  await press('Per serving', 'radio')
  await press('By rating', 'radio')
  await press('Done')
  await press('Back')
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Table options' })).toBeNull())
  await act(() => root.tries.open(recipe))
  await press('Table options')
  for (const name of ['Per serving', 'By rating']) expect(await screen.findByRole('radio', { name })).toBeChecked()
})

test('the save sheet says when a draft repeats an earlier try', async () => {
  const parentRevisionId = recipe.revisions[1].id
  await renderApp({ recipes: [recipe], route: ['Editor', { recipeId: recipe.id, parentRevisionId }] })
  await changeQuantity('salt', '9')
  await press('Save')
  await screen.findByText('Same ingredients and steps as revision 1: 3 stars from 1 session.')
})

test('a head takes a tap while Android measures it where it was before the table scrolled', async () => {
  await renderApp({ recipes: [recipe], route: ['Tries', { recipeId: recipe.id }] })
  const { props } = await screen.findByRole('button', { name: head('r1') })
  const currentTarget = {
    measure: answer => answer(0, 0, 92, 70, 10, -3000),
    getBoundingClientRect: () => ({ left: 10, right: 102, top: -3000, bottom: -2930 }),
  }
  const touch = pageY => ({ currentTarget, nativeEvent: { pageX: 50, pageY }, persist() {} })
  await act(async () => {
    props.onResponderGrant(touch(140))
    props.onResponderMove(touch(141))
    props.onResponderRelease(touch(141))
  })
  expect(screen.getByRole('button', { name: 'Mark the others against r1' })).toBeOnTheScreen()
})

test('the timeline’s best among the cooked is the one that was cooked, not its restored copy', async () => {
  const worse = cooked(revise(cooked(bread(), { rating: 5 }), setIngredient('salt', { quantity: 20 })), { rating: 2 })
  const restored = restoreRevision(worse, worse.revisions[0].id, stamp())
  await renderApp({ recipes: [restored], route: ['Timeline', { recipeId: restored.id }] })
  await press('Timeline options')
  await press('Best rated only', 'checkbox')
  await press('Cooked only', 'checkbox')
  await press('Done')
  expect(await screen.findByRole('checkbox', { name: 'Pick r1 to compare' })).toBeOnTheScreen()
})
