import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState, BackHandler, Platform, TextInput } from 'react-native'

import { generateRecipe } from '../../test/builders/generate'
import { bread, cooked, ingredient, newId, revise, setIngredient } from '../../test/builders'
import { copiedCard } from '../../test/builders/otherApps'
import { device } from '../../test/native/device'
import { renderApp } from '../../test/renderApp'
import { press, type } from '../../test/steps/controls'
import { changeQuantity, saveRevision } from '../../test/steps/editor'
import * as field from '../components/core/Field'
import { currentRevision, findHeads } from '../domain/history'
import { revisionContent } from '../domain/recipe'

const PATIENT = { timeout: 10000 }

async function edit(document = bread(), { services, ...request } = {}) {
  const root = await renderApp({ recipes: [document], route: ['Recipe', { recipeId: document.id }], services })
  await act(() => root.drafts.open({ recipeId: document.id, ...request }))
  return { root, document, stored: () => root.services.recipes.load(document.id) }
}

const backups = async () => (await AsyncStorage.getAllKeys()).filter(key => key.includes('drafts/'))
const backedUp = () => waitFor(async () => expect(await backups()).toHaveLength(1), PATIENT)
const focus = label => fireEvent(screen.getByLabelText(label), 'focus')
const routeNames = root => root.navigator.ref.getRootState().routes.map(({ name }) => name)

afterEach(() => jest.restoreAllMocks())

describe('editing', () => {
  test('a row keeps its id and unknown fields through a move, a delete and its undo', async () => {
    const [flour, water, salt] = [
      ingredient(500, 'g', 'flour', { mill: 'Home' }),
      ...bread().revisions[0].ingredients.slice(1),
    ]
    const { stored } = await edit(bread({ ingredients: [flour, water, salt] }))
    focus('Ingredient 1 name')
    await press('Move ingredient 1 down')
    await type('Ingredient 2 note', 'sifted')
    await press('Delete ingredient 2')
    await press('Undo deleting flour')
    focus('Ingredient 3 name')
    await press('Delete ingredient 3')
    await saveRevision()
    expect(currentRevision(await stored()).ingredients).toEqual([water, { ...flour, note: 'sifted' }])
  })

  test('headings, inserted steps, tags and servings are saved, and empty rows are not', async () => {
    const { stored } = await edit()
    await press('Add heading')
    await type('Heading 1', 'Topping')
    await press('Add ingredient')
    await type('Ingredient 4 name', 'seeds')
    await press('Add ingredient')
    focus('Step 1')
    await press('Insert below step 1')
    await type('Step 2', 'Shape.')
    await press('Remove tag baking')
    await type('Tags', 'rye')
    await type('Servings', '10')
    await saveRevision()
    expect(currentRevision(await stored())).toMatchObject({
      tags: ['rye'],
      servings: 10,
      ingredients: [{}, {}, { name: 'salt' }, { name: 'seeds', group: 'Topping' }],
      steps: [{}, { text: 'Shape.' }, {}],
    })
  })

  test('a problem shows at its field until that field is typed in', async () => {
    await edit()
    await changeQuantity('water', '-1')
    await press('Save')
    expect(screen.getByText("A quantity can't be below 0.")).toBeOnTheScreen()
    expect(screen.getByLabelText('Ingredient 2 quantity')).toHaveProp('aria-invalid', true)
    await changeQuantity('water', '1')
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('a quantity is selected once, on focus', async () => {
    const setSelection = (TextInput.prototype.setSelection = jest.fn())
    await edit()
    focus('Ingredient 1 quantity')
    const onAndroid = Platform.OS === 'android'
    expect(screen.getByLabelText('Ingredient 1 quantity')).toHaveProp('selectTextOnFocus', !onAndroid)
    expect(setSelection.mock.calls).toEqual(onAndroid ? [[0, 3]] : [])
  })

  test('with a decimal comma, saving twice changes no quantity', async () => {
    const ingredients = [
      ingredient(75, 'g', 'Mehl'),
      ingredient(1.125, 'kg', 'Äpfel'),
      ingredient(0.6666667, 'cup', 'Öl'),
    ]
    const german = { device: { locale: 'de-DE', region: 'DE', decimalMark: ',' } }
    const { stored } = await edit(bread({ ingredients }), { services: german })
    for (const text of ['75', '1,125', '⅔']) expect(screen.getByDisplayValue(text)).toBeOnTheScreen()
    await saveRevision('eins')
    await press('Edit')
    await saveRevision('zwei')
    expect((await stored()).revisions.map(revision => revision.ingredients)).toEqual(Array(3).fill(ingredients))
  })

  test('a keystroke among 200 rows draws only the fields of its own row', async () => {
    const drawField = jest.spyOn(field, 'default')
    await edit(generateRecipe({ revisions: 1, ingredients: 100, steps: 100 }))
    for (const text of ['r', 'ry']) {
      drawField.mockClear()
      fireEvent.changeText(screen.getByLabelText('Ingredient 3 name'), text)
      expect(drawField.mock.calls.map(([{ label }]) => label)).toEqual(
        ['quantity', 'unit', 'name'].map(name => `Ingredient 3 ${name}`),
      )
    }
  })
})

test.each([
  ['with', copiedCard().html],
  ['without', undefined],
])('a card is pasted %s its markup', async (name, html) => {
  const root = await renderApp()
  await press('Paste a recipe')
  await press('Paste from the clipboard')
  expect(await screen.findByText(/Nothing came from the clipboard/)).toBeOnTheScreen()
  device.clipboard = { text: copiedCard().text, html }
  await press('Paste from the clipboard')
  expect(await screen.findByText('4 ingredients and 2 steps')).toBeOnTheScreen()
  await press('Continue')
  await press('Save')
  await screen.findByRole('button', { name: 'Edit' })
  expect((await root.services.recipes.list()).recipes).toMatchObject([{ title: 'Plum Buns With Lemon' }])
})

test('a chat’s senders and dates are dropped in one tap', async () => {
  await renderApp()
  await press('Paste a recipe')
  const messages = ['Rice', 'For Sundays.', '1 cup rice\n2 cups water', 'Simmer.']
  device.clipboard = { text: messages.map(text => `[06/01/2027, 18:02] Mum: ${text}`).join('\n') }
  await press('Paste from the clipboard')
  await press('Drop senders and dates')
  await press('Continue')
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('For Sundays.')
})

describe('saving', () => {
  test('the digest is offered as the summary, and follows the draft until one is typed', async () => {
    const { stored } = await edit()
    await changeQuantity('flour', '520')
    await press('Save')
    expect(screen.getByLabelText('Change summary')).toHaveDisplayValue('flour 500→520 g')
    await press('Close')
    await changeQuantity('salt', '8')
    await saveRevision()
    expect(currentRevision(await stored()).changeSummary).toBe('flour 500→520 g · salt 10→8 g')
    expect(await backups()).toEqual([])
  })

  test('a summary that is too long is refused at its field', async () => {
    const { stored } = await edit()
    await press('Save')
    await type('Change summary', 'x'.repeat(201))
    await press('Save revision')
    expect(screen.getByText('The summary is longer than 200 characters.')).toBeOnTheScreen()
    expect((await stored()).revisions).toHaveLength(1)
  })

  test('the current revision untouched makes no revision', async () => {
    const { stored } = await edit()
    await press('Save')
    await press('Close the Editor')
    expect(await screen.findByText('Nothing had changed.')).toBeOnTheScreen()
    expect((await stored()).revisions).toHaveLength(1)
  })

  test('a double tap makes one revision, and one recipe', async () => {
    const doubleTap = async name => {
      const button = await screen.findByRole('button', { name })
      await act(async () => [1, 2].forEach(() => fireEvent.press(button)))
      await screen.findByRole('button', { name: 'Edit' })
    }
    const { root, stored } = await edit()
    await changeQuantity('flour', '520')
    await press('Save')
    await doubleTap('Save revision')
    expect((await stored()).revisions).toHaveLength(2)

    await press('Back')
    await press('New Recipe')
    await type('Title', 'Toast')
    await type('Step 1', 'Toast it.')
    await doubleTap('Save')
    expect((await root.services.recipes.list()).recipes).toHaveLength(2)
  })

  test('a failed write says so and keeps the draft for another try', async () => {
    const { stored } = await edit()
    await changeQuantity('flour', '520')
    await press('Save')
    device.failWrites()
    await press('Save revision')
    expect(await screen.findByText(/couldn’t be saved\. Your draft is still here/)).toBeOnTheScreen()
    expect((await stored()).revisions).toHaveLength(1)
    await backedUp()

    device.failWrites(false)
    await press('Save revision')
    await screen.findByText(/^Saved as revision 2\./)
    expect(currentRevision(await stored()).ingredients[0].quantity).toBe(520)
  })

  test('it becomes a branch if the current revision moved meanwhile', async () => {
    const { root, document, stored } = await edit()
    await changeQuantity('flour', '520')
    await act(() =>
      root.documents.update(document.id, before => revise(before, setIngredient('salt', { quantity: 8 }))),
    )
    await press('Save')
    expect(screen.getByText(/starts a branch from revision 1.* Revision 2 stays/)).toBeOnTheScreen()
    await press('Save revision')
    await screen.findByText(/^Saved as revision 3\./)
    const saved = await stored()
    expect(currentRevision(saved)).toMatchObject({ number: 3, parentRevisionId: document.currentRevisionId })
    expect(findHeads(saved.revisions)).toHaveLength(2)
  })

  test('a combination survives a kill untouched, and saves with both parents', async () => {
    const first = bread()
    const from = first.currentRevisionId
    const branched = revise(revise(first, setIngredient('salt', { quantity: 8 })), () => ({ servings: 2 }), { from })
    const [, r2, r3] = branched.revisions
    const content = { ...revisionContent(r2), servings: 2 }
    const origin = { parentRevisionId: r3.id, mergedRevisionId: r2.id, changeSummary: 'Both' }
    const { stored } = await edit(branched, { content, ...origin })
    await backedUp()
    await renderApp()
    await press('Continue the draft of Bread')
    await saveRevision()
    expect(currentRevision(await stored())).toMatchObject({ ...content, ...origin })
  })
})

describe('leaving', () => {
  test('asks nothing when the draft is as it began', async () => {
    const { root } = await edit()
    await changeQuantity('flour', '5')
    await changeQuantity('flour', '500')
    await press('Back')
    expect(routeNames(root)).toEqual(['Library', 'Recipe'])
    expect(await backups()).toEqual([])
  })

  test('offers to stay, to keep the draft or to discard it', async () => {
    const backListeners = jest.spyOn(BackHandler, 'addEventListener')
    const { root } = await edit()
    await changeQuantity('flour', '520')
    if (Platform.OS === 'android') await act(async () => backListeners.mock.calls.findLast(([, goBack]) => goBack()))
    else await press('Back')
    await press('Keep editing')
    await press('Back')
    await press('Keep the draft for later')
    expect(routeNames(root)).toEqual(['Library', 'Recipe'])

    await press('Edit')
    await press('Continue the draft')
    expect(await screen.findByDisplayValue('520')).toBeOnTheScreen()
    await press('Back')
    await press('Discard')
    expect(routeNames(root)).toEqual(['Library', 'Recipe'])
    expect(await backups()).toEqual([])
  })

  test('Discard throws the draft away, after asking', async () => {
    await edit()
    await changeQuantity('flour', '520')
    await backedUp()
    await press('Discard draft')
    await press('Discard')
    await press('Edit')
    expect(await screen.findByDisplayValue('500')).toBeOnTheScreen()
    expect(await backups()).toEqual([])
  })

  test('stays in the Editor when the draft can’t be kept', async () => {
    const { root } = await edit()
    await changeQuantity('flour', '520')
    root.services.keyValue.set = () => Promise.reject(new Error('The disk is full.'))
    await press('Back')
    await press('Keep the draft for later')
    expect(screen.getByText(/couldn’t be backed up/)).toBeOnTheScreen()
    expect(routeNames(root).at(-1)).toBe('Editor')
  })
})

describe('an unsaved draft', () => {
  test('is backed up the moment the app is put away, and offered after a kill', async () => {
    const root = await renderApp()
    const backUp = jest.spyOn(root.services.keyValue, 'set')
    AppState.addEventListener.mockClear()
    await press('New Recipe')
    await type('Title', 'Soup')
    await type('Ingredient 1 quantity', '1/')
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')))
    expect(backUp).toHaveBeenLastCalledWith(
      expect.stringMatching('^drafts/new/'),
      expect.objectContaining({ title: 'Soup' }),
    )

    await renderApp()
    await press('Continue the draft of Soup')
    expect(await screen.findByLabelText('Ingredient 1 quantity')).toHaveDisplayValue('1/')
  })

  test('can be replaced by a fresh one, and goes with its recipe', async () => {
    const { document } = await edit()
    await changeQuantity('flour', '520')
    await backedUp()
    const root = await renderApp({ route: ['Recipe', { recipeId: document.id }] })
    await press('Edit')
    await press('Discard it and start again')
    expect(await screen.findByDisplayValue('500')).toBeOnTheScreen()
    expect(await backups()).toEqual([])

    await changeQuantity('flour', '530')
    await press('Back')
    await press('Keep the draft for later')
    await act(() => root.documents.remove(document.id))
    expect(await backups()).toEqual([])
  })

  test('outlasts Notes opening above it, and takes those notes alongside', async () => {
    const { root, document } = await edit(cooked(bread(), { notes: 'Too salty.', rating: 2 }))
    const link = { recipeId: document.id, sessionId: document.sessions[0].id }
    await changeQuantity('flour', '520')
    await act(async () => root.navigator.navigate('Notes', link))
    await press('Apply to new revision')
    await press('Continue the draft')
    await waitFor(() => expect(routeNames(root)).toEqual(['Library', 'Recipe', 'Editor']))
    expect(screen.getByDisplayValue('520')).toBeOnTheScreen()
    expect(screen.getByText('Too salty.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Notes from .*, 2 of 5 stars$/ })).toBeOnTheScreen()
  })

  test('outlasts another recipe being edited and saved above it', async () => {
    const other = bread({ title: 'Rolls' })
    const { root } = await edit()
    await changeQuantity('flour', '520')
    await act(() => root.documents.add(other).then(() => root.drafts.open({ recipeId: other.id })))
    await saveRevision('again')
    await press('Back')
    expect(screen.getByDisplayValue('520')).toBeOnTheScreen()
  })
})

test('a link to edit a recipe that is gone lands in the Library with a message', async () => {
  await renderApp({ route: ['Editor', { recipeId: newId() }] })
  expect(await screen.findByText(/That recipe is no longer here/)).toBeOnTheScreen()
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen()
})
