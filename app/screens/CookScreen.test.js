import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { spy } from 'mobx'

import { bread, cooked, ingredient, newId, revise, setIngredient, stamp, step } from '../../test/builders'
import { device } from '../../test/native/device'
import { notifications } from '../../test/native/notifications'
import { renderApp } from '../../test/renderApp'
import { press } from '../../test/steps/controls'
import { finishCooking, remindersSettled, startCooking, storedSessions } from '../../test/steps/cooking'
import { saveJotting } from '../domain/cooking'

const ticked = () => screen.queryAllByRole('checkbox', { checked: true })
const storedTicks = async root => root.services.keyValue.entries('tick/')

test('a tick touches no file, renders only its row and the progress bar, and survives a killed app', async () => {
  const { recipe } = await startCooking()
  const rendered = []
  const stop = spy(({ type, name }) => type === 'reaction' && rendered.push(name))
  device.onOperation = jest.fn()
  await press('10 g salt', 'checkbox')
  stop()
  expect(rendered.sort()).toEqual(['observerCookProgress', 'observerCookRow', 'observerIngredientRow'])
  expect(device.onOperation).not.toHaveBeenCalled()

  await renderApp({ route: ['Recipe', { recipeId: recipe.id }] })
  await press('Cook')
  await press('Resume')
  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/salt/)
  await press('10 g salt', 'checkbox')
  expect(ticked()).toEqual([])
})

test('starting over cooks the revision shown, with no ticks and one open cook', async () => {
  const { root, recipe } = await startCooking(revise(bread(), setIngredient('flour', { quantity: 520 })))
  await press('520 g flour', 'checkbox')
  await act(async () => root.navigator.popTo('Recipe', { recipeId: recipe.id, revisionId: recipe.revisions[0].id }))
  await press('Cook')
  await press('Start over with revision 1')
  expect(await screen.findByRole('checkbox', { name: '500 g flour' })).not.toBeChecked()
  expect((await storedSessions(root, recipe)).map(({ state }) => state)).toEqual(['abandoned', 'cooking'])
})

test('a double tap on Cook or Finish makes one cook and one reminder', async () => {
  const recipe = bread()
  const root = await renderApp({ recipes: [recipe], route: ['Recipe', { recipeId: recipe.id }] })
  const twice = action => act(() => Promise.all([action(), action()]))
  await twice(() => root.cooking.begin(recipe.id, recipe.currentRevisionId))
  await twice(() => root.cooking.finish(root.documents.get(recipe.id), '3h'))
  await remindersSettled(root)
  expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'awaiting_notes' }])
  expect(notifications.pending.size).toBe(1)
})

test('abandoning asks first, then throws the ticks away', async () => {
  const { root, recipe } = await startCooking()
  await press(/^Step 1/, 'checkbox')
  await press('Abandon')
  await press('Keep cooking')
  expect(ticked()).toHaveLength(1)
  await press('Abandon')
  await press('Abandon it')
  await screen.findByRole('button', { name: 'Cook' })
  expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'abandoned', checkedStepIds: [] }])
  expect(await storedTicks(root)).toEqual([])
})

test('the default delay is preselected, and "none" asks for no permission', async () => {
  const { root, recipe } = await startCooking()
  await act(() => root.settings.set({ defaultReminder: 'none' }))
  await finishCooking(root)
  expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'awaiting_notes', reminderAt: null }])
  expect(notifications.prompts).toBe(0)
})

test('a finish that can’t be saved says so, keeps the ticks and sets no reminder', async () => {
  const { root, recipe } = await startCooking()
  await press('10 g salt', 'checkbox')
  device.failWrites()
  await press('Finish')
  await press('Finish cooking')
  expect(await screen.findByText(/^The session couldn’t be saved/)).toBeOnTheScreen()
  expect(notifications.pending.size).toBe(0)

  device.failWrites(false)
  await press('Add notes now')
  await press('5 stars', 'radio')
  await press('Save notes')
  await screen.findByRole('button', { name: /5 of 5 stars/ })
  expect(await storedSessions(root, recipe)).toMatchObject([
    { state: 'noted', checkedIngredientIds: [recipe.revisions[0].ingredients[2].id] },
  ])
})

test('a tick that can’t be stored says so, and still counts at the finish', async () => {
  const { root, recipe } = await startCooking()
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
  await press('10 g salt', 'checkbox')
  expect(await screen.findByText(/^That tick couldn’t be saved/)).toBeOnTheScreen()
  await finishCooking(root)
  expect((await storedSessions(root, recipe))[0].checkedIngredientIds).toHaveLength(1)
})

test('Share carries the open ticks, and a cook imported with them goes on from there', async () => {
  const { root, recipe } = await startCooking()
  await press('10 g salt', 'checkbox')
  await act(() => root.sharing.share(recipe.id))
  await act(() => root.documents.remove(recipe.id))
  expect(await storedTicks(root)).toEqual([])

  await act(() => root.importing.importUri(device.receive(device.shared[0].text)))
  await press('Cook')
  await press('Resume')
  await waitFor(() => expect(ticked()).toHaveLength(1))
  await press('10 g salt', 'checkbox')
  expect(ticked()).toEqual([])
})

test('ingredients stand under their group headings', async () => {
  const ingredients = ['Levain', 'Dough'].map(group => ingredient(100, 'g', 'flour', { group }))
  await startCooking(bread({ ingredients }))
  expect(screen.getByRole('heading', { name: 'Levain' })).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'Dough' })).toBeOnTheScreen()
})

test('with notifications refused, Finish promises the badge and no reminder', async () => {
  notifications.permission = 'denied'
  await startCooking()
  await press('Finish')
  expect(await screen.findByText(/^Notifications are off.*badge/)).toBeOnTheScreen()
  await press('Finish cooking')
  expect(await screen.findByRole('status', { name: /^Saved. Notifications are off/ })).toBeOnTheScreen()
})

test('one step shows what it needs and what was jotted last time, and shares its ticks with the checklist', async () => {
  const earlier = cooked(bread({ steps: [step('Mix the flour and water.'), step('Add the salt.')] }))
  const jotting = { id: newId(), text: 'Wet your hands first', stepId: earlier.revisions[0].steps[1].id }
  await startCooking(saveJotting(earlier, earlier.sessions[0].id, jotting, stamp()))
  await press('One step at a time')
  await press('500 g flour', 'checkbox')
  expect(screen.queryByText(/salt|Wet your hands/)).toBeNull()
  await press('Next step')
  expect(screen.getByText('Wet your hands first')).toBeOnTheScreen()
  expect(screen.getByLabelText('Ingredients of this step')).toHaveTextContent('10 g salt')
  await press('Checklist')
  expect(ticked()).toHaveLength(2)
  expect(screen.getByRole('checkbox', { name: /^Step 1/ })).toBeChecked()
})
