import { screen } from '@testing-library/react-native'
import { Share } from 'react-native'

import { chosenBaseIds } from '../../app/domain/compare'
import { bread, cooked, ingredient, revise, setIngredient } from '../builders'
import { renderApp } from '../renderApp'
import { press, select } from '../steps/controls'

const moreFlour = () => revise(bread(), setIngredient('flour', { quantity: 520 }), { changeSummary: 'more flour' })
const compare = (document, ids) =>
  renderApp({ recipes: [document], route: ['Compare', { recipeId: document.id, ...ids }] })
const marked = () =>
  screen.queryAllByLabelText(/\b(changed|added|removed|moved)\b/i).map(row => row.props['aria-label'])

test('Acceptance check 4: comparing r1 with r2 marks the flour alone, 500→520', async () => {
  const document = moreFlour()
  await renderApp({ recipes: [document], route: ['Recipe', { recipeId: document.id }] })
  await press('Compare')
  await press('Changes only', 'checkbox')
  expect(await screen.findByText('500→520 g')).toBeOnTheScreen()
  expect(screen.getByText('+4%')).toBeOnTheScreen()
  expect(screen.getByText('more flour')).toBeOnTheScreen()
  expect(await screen.findByLabelText('water, unchanged, 350 grams')).toBeOnTheScreen()
  expect(marked()).toEqual(['flour, changed from 500 to 520 grams'])
})

test('one revision leaves nothing to compare', async () => {
  await compare(bread())
  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen()
})

test('any two revisions can be chosen, swapped and stepped through', async () => {
  const second = cooked(moreFlour(), { rating: 4 })
  const document = revise(second, setIngredient('flour', { quantity: 500 }), { changeSummary: 'back again' })
  await compare(document)
  expect(await screen.findByText('520→500 g')).toBeOnTheScreen()
  expect(screen.getByLabelText('4 of 5 stars')).toBeOnTheScreen()

  await select('Left revision', document.revisions[0].id)
  expect(screen.getByText('r1 and r3 are identical.')).toBeOnTheScreen()
  expect(screen.queryByText('more flour')).toBeNull()
  await press('1 revision in between')
  expect(screen.getByText('more flour')).toBeOnTheScreen()

  await press('Earlier pair')
  expect(screen.getByText('500→520 g')).toBeOnTheScreen()
  await press('Swap sides')
  expect(screen.getByText('520→500 g')).toBeOnTheScreen()
})

test('percentages of the flour show the real change in a bigger batch', async () => {
  const bigger = ({ ingredients }) => ({
    ingredients: ingredients.map((row, at) => ({ ...row, quantity: [1000, 750, 20][at] })),
  })
  await compare(revise(bread(), bigger))
  await press('Amounts: Unscaled')
  await press('Percentages', 'radio')
  await press('Done')
  expect(screen.getByText('1 change')).toBeOnTheScreen()
  expect(screen.getByText('70→75%')).toBeOnTheScreen()
  expect(screen.getByLabelText(/^water, changed from 70 to 75 percent of the flour/)).toBeOnTheScreen()
})

test('the cook’s own base is kept with the recipe, until they give it up', async () => {
  const document = moreFlour()
  const root = await compare(document)
  const storedBase = async () => chosenBaseIds(await root.services.recipes.load(document.id), ...document.revisions)
  const [flour, water] = document.revisions[0].ingredients
  await press('Amounts: Unscaled')
  await press('Percentages', 'radio')
  await press('water', 'checkbox')
  await screen.findByRole('checkbox', { name: 'water', checked: true })
  expect(await storedBase()).toEqual([flour.id, water.id])
  await press('Let the app choose')
  await screen.findByRole('checkbox', { name: 'water', checked: false })
  expect(await storedBase()).toEqual([flour.id])
})

test('an addition on one branch is not the other’s deletion', async () => {
  const first = bread()
  const addHoney = ({ ingredients }) => ({ ingredients: [...ingredients, ingredient(1, 'tbsp', 'honey')] })
  const mine = revise(first, addHoney, { authorLabel: 'Home' })
  const both = revise(mine, setIngredient('salt', { quantity: 8 }), { from: first.currentRevisionId })
  await compare(both, { leftId: mine.currentRevisionId })
  await screen.findByText(/separate branches of r1/)
  expect(marked()).toEqual([
    'Changed in r3: salt, changed from 10 to 8 grams',
    'Added in r2 by Home: honey, added, 1 tablespoon',
  ])
})

test('picked changes are undone in the Editor, and the others stay', async () => {
  const document = revise(bread(), ({ ingredients: [flour, water] }) => ({
    ingredients: [{ ...flour, quantity: 520 }, water],
  }))
  await compare(document)
  await press('More for this comparison')
  await press('Take back changes')
  await press(/^salt, removed/, 'checkbox')
  await press('Take back 1')
  expect(await screen.findByDisplayValue('salt')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('520')).toBeOnTheScreen()
})

test('the comparison is shared as text, and a failure is shown', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValue(new Error('No app can take it.'))
  await compare(moreFlour())
  await press('More for this comparison')
  await press('Share as text')
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('~ 500→520 g flour (+4%)') })
  expect(await screen.findByText(/The comparison couldn’t be shared/)).toBeOnTheScreen()
})
