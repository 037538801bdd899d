import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import fs from 'node:fs'

import { createRecipeStore } from '../../app/services/recipes'
import { bread, newId, revise, setIngredient } from '../builders'
import { device } from '../native/device'
import { renderApp } from '../renderApp'
import { press } from '../steps/controls'

test('the Library lists what it can read, and says what it cannot', async () => {
  const damaged = ['documents', 'recipes', `${newId()}.json`]
  device.put(damaged, '{"formatVersion":1,"ti')
  device.put(['documents', 'recipes', `${newId()}.json`], '{"formatVersion":2}')
  await renderApp({ recipes: [bread()] })
  expect(await screen.findByText('Bread')).toBeOnTheScreen()
  expect(screen.getByText('2 recipe files couldn’t be read')).toBeOnTheScreen()
  expect(fs.readFileSync(device.path(...damaged), 'utf8')).toBe('{"formatVersion":1,"ti')
})

test('a recipe whose last save is damaged opens as it was before, and says so', async () => {
  const document = bread()
  await renderApp({ recipes: [document, revise(document, setIngredient('flour', { quantity: 520 }))] })
  device.put(['documents', 'recipes', `${document.id}.json`], '')
  await renderApp({ route: ['Recipe', { recipeId: document.id }] })
  expect(await screen.findByText(/^The last save of “Bread” was damaged/)).toBeOnTheScreen()
  await press('OK')
  expect(await screen.findByText(/^Revision 1 · /)).toBeOnTheScreen()
})

test.each(['{"cut', '7', '[]', '{}', '{"form":null,"id":3}'])(
  'stored values damaged to %s stop nothing',
  async text => {
    const keys = ['settings', 'drafts/new', 'preset:a', 'notes/a/b', 'tick/a/b/steps/c']
    await AsyncStorage.multiSet(keys.map(key => [`proofbook:${key}`, text]))
    const root = await renderApp({ recipes: [bread()] })
    expect(await screen.findByText('Bread')).toBeOnTheScreen()
    expect(root.settings).toMatchObject({ defaultReminder: '1h', unitDisplay: 'asWritten', authorLabel: '' })
    expect([root.drafts.offers, root.ui.message]).toEqual([[], null])
  },
)

test('a rendering error shows a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  const document = bread()
  const recipes = Object.assign(createRecipeStore(), { load: async () => ({ ...document, currentRevisionId: 'lost' }) })
  await renderApp({ recipes: [document], services: { recipes }, route: ['Recipe', { recipeId: document.id }] })
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the Library' }))
  expect(await screen.findByText('Bread')).toBeOnTheScreen()
  logged.mockRestore()
})

test('a shared file is cleared at the next launch', async () => {
  const document = bread()
  const root = await renderApp({ recipes: [document] })
  await act(() => root.sharing.share(document.id))
  expect(fs.readdirSync(device.path('cache'))).toEqual(['shared'])
  await renderApp()
  expect(fs.readdirSync(device.path('cache'))).toEqual([])
})
