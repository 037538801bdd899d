import { act, screen } from '@testing-library/react-native'

import { bread } from '../../test/builders'
import { device } from '../../test/native/device'
import { linking } from '../../test/native/linking'
import { notifications } from '../../test/native/notifications'
import { renderApp } from '../../test/renderApp'
import { press, type } from '../../test/steps/controls'
import { finishCooking, startCooking } from '../../test/steps/cooking'
import { writeDocument } from '../domain/files'

function tapReminder() {
  const [id] = notifications.pending.keys()
  notifications.deliver(id)
  notifications.tap(id)
}

test('a file that launches the app is imported, once', async () => {
  linking.open(device.receive(writeDocument(bread())))
  await renderApp()
  expect(await screen.findByText('Imported “Bread”.')).toBeOnTheScreen()

  const relaunched = await renderApp()
  await act(() => relaunched.importing.imports.waitForUnlock())
  expect(relaunched.ui.message).toBeNull()
  expect(relaunched.ui.question).toBeUndefined()
})

test('a file opened while the app runs goes into the import flow, and other addresses don’t', async () => {
  const recipe = bread()
  await renderApp({ recipes: [recipe] })
  await act(async () => linking.open('proofbook://settings'))
  await act(async () => linking.open(device.receive(writeDocument(recipe))))
  expect(await screen.findByText('You already have this recipe')).toBeOnTheScreen()
})

test('a reminder opens over an Editor, whose draft is still there afterwards', async () => {
  const { root } = await startCooking()
  await finishCooking(root)
  await press('Edit')
  await type('Title', 'Rye')
  await act(async () => tapReminder())
  await press('2 stars', 'radio')
  await press('Save notes')
  await screen.findByRole('button', { name: /2 of 5 stars/ })
  await press('Back')
  expect(await screen.findByDisplayValue('Rye')).toBeOnTheScreen()
})

test('a reminder for a recipe deleted since lands in the Library with a message', async () => {
  const { root, recipe } = await startCooking()
  await finishCooking(root)
  screen.unmount()
  await root.services.recipes.remove(recipe.id)
  tapReminder()

  await renderApp()
  expect(await screen.findByText('That recipe is no longer here.')).toBeOnTheScreen()
  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen()
})

test('a reminder for a deleted recipe leaves an open draft as it is', async () => {
  const { root, recipe } = await startCooking()
  await finishCooking(root)
  const [id] = notifications.pending.keys()
  notifications.deliver(id)
  await press('Back')
  await press('New Recipe')
  await type('Title', 'Rye')
  await root.services.recipes.remove(recipe.id)
  await act(async () => root.documents.release(recipe.id))
  await act(async () => notifications.tap(id))
  expect(await screen.findByText('That recipe is no longer here.')).toBeOnTheScreen()
  expect(await screen.findByDisplayValue('Rye')).toBeOnTheScreen()
  expect(screen.queryByRole('dialog')).toBeNull()
})
