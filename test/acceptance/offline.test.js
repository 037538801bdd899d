import { act, screen, waitFor } from '@testing-library/react-native'

import { readDocument, writeDocument } from '../../app/domain/files'
import { revise } from '../builders'
import { salt } from '../builders/histories'
import { device } from '../native/device'
import { notifications } from '../native/notifications'
import { printer } from '../native/print'
import { renderApp } from '../renderApp'
import { press, select, type } from '../steps/controls'
import { finishCooking } from '../steps/cooking'
import { changeQuantity, saveRevision, writeRecipe } from '../steps/editor'

const shows = async text => expect(await screen.findByText(text)).toBeOnTheScreen()

// As in every test, an attempt to reach the network throws and fails the test.
test('Acceptance check 12: checks 2 to 11 pass in one sitting with no network', async () => {
  const root = await renderApp()
  const ingredients = [
    ['500', 'g', 'flour'],
    ['350', 'g', 'water'],
    ['10', 'g', 'salt'],
  ]
  await writeRecipe({ title: 'Bread', ingredients, steps: ['Mix.', 'Bake.'] })
  await press('Back')
  await press(/^Bread, 1 revision/)

  await press('Edit')
  await type('Title', '')
  await press('Save')
  await shows('The title is missing.')
  await type('Title', 'Bread')
  await changeQuantity('flour', '520')
  await saveRevision('more flour')
  await press('Compare')
  await shows('500→520 g')
  await press('Back')

  await press('Cook')
  for (const name of ['520 g flour', '350 g water']) await press(name, 'checkbox')
  await finishCooking(root, '1h')
  await press('Back')
  await shows('Add notes')
  const [reminderId] = notifications.pending.keys()
  notifications.deliver(reminderId)
  await act(async () => notifications.tap(reminderId))
  await press('4 stars', 'radio')
  await press('Save notes')
  await screen.findByRole('button', { name: /Revision 2, 4 of 5 stars$/ })
  await press('Back')

  await press(/^Bread, 2 revisions/)
  for (const name of ['Share', 'Whole recipe', 'Skip', 'More for Bread', 'Delete', 'Delete recipe']) await press(name)
  await shows('No recipes yet')
  const [{ text }] = device.shared
  device.pickNext(text)
  await press('Import File')
  await shows('Cooked once')
  await press('Back')
  device.pickNext(writeDocument(revise(readDocument(text), salt(8))))
  await press('Import File')
  await press('Merge revisions')
  await shows(/^Revision 3 · /)

  await press('Print/PDF')
  await press('Page', 'tab')
  await select('Paper', 'Letter')
  await press('Save PDF')
  await waitFor(() => expect(device.shared.at(-1).name).toBe('Bread r3.pdf'))
  expect(printer.files).toMatchObject([{ width: 612, height: 792 }])
})
