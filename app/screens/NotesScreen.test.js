import { act, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { bread, cooked, revise, setIngredient, stamp } from '../../test/builders'
import { device } from '../../test/native/device'
import { renderApp } from '../../test/renderApp'
import { press, type } from '../../test/steps/controls'
import { storedSessions } from '../../test/steps/cooking'
import { changeQuantity, saveRevision } from '../../test/steps/editor'
import { draftTasting, saveTasting } from '../domain/cooking'

const awaiting = () => cooked(bread(), { state: 'awaiting_notes' })
const formOf = recipe => ['Notes', { recipeId: recipe.id, sessionId: recipe.sessions[0].id }]
const openForm = recipe => renderApp({ recipes: [recipe], route: formOf(recipe) })
const typeNotes = text => type('Notes', text)

test('lists the finished cooks, latest first, with date, revision and rating', async () => {
  const first = cooked(bread(), { finishedAt: '2025-03-02T12:00:00.000Z', rating: 2, notes: 'Dense.' })
  const revised = cooked(revise(first, setIngredient('water', { quantity: 380 })), { state: 'abandoned' })
  const recipe = cooked(revised, { finishedAt: '2025-04-09T12:00:00.000Z', state: 'awaiting_notes' })
  await renderApp({ recipes: [recipe], route: ['Notes', { recipeId: recipe.id }] })
  const cards = await screen.findAllByRole('button', { name: /, Revision \d,/ })
  expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Apr \d+, 2025.*, Revision 2, Awaiting notes$/),
    expect.stringMatching(/^Mar \d+, 2025.*, Revision 1, 2 of 5 stars, Dense\.$/),
  ])
})

test('with no cooks it offers to start one', async () => {
  const recipe = bread()
  await renderApp({ recipes: [recipe], route: ['Notes', { recipeId: recipe.id }] })
  await press('Cook it now')
  expect(await screen.findByRole('checkbox', { name: '500 g flour' })).toBeOnTheScreen()
})

test('during a first cook it says so, and leads back to it', async () => {
  const recipe = cooked(bread(), { state: 'cooking', finishedAt: null })
  await renderApp({ recipes: [recipe], route: ['Notes', { recipeId: recipe.id }] })
  expect(await screen.findByText('You’re cooking it now')).toBeOnTheScreen()
  await press('Back to cooking')
  expect(await screen.findByRole('checkbox', { name: '500 g flour' })).toBeOnTheScreen()
})

test('typed notes outlast leaving, a killed app and a failed save', async () => {
  const recipe = awaiting()
  await openForm(recipe)
  await typeNotes('Needs salt.')
  await press('Close')
  const root = await renderApp({ route: ['Notes', { recipeId: recipe.id }] })
  await press(/Unsaved changes/)
  device.failWrites()
  await press('Save notes')
  expect(await screen.findByText(/^The notes couldn’t be saved/)).toBeOnTheScreen()

  device.failWrites(false)
  await press('Save notes')
  await screen.findByRole('button', { name: /Revision 1, Needs salt\.$/ })
  expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'noted', notes: 'Needs salt.', rating: null }])
  expect(await root.services.keyValue.entries('notes/')).toEqual([])
})

test('discarding asks first, then brings back what was saved', async () => {
  await openForm(cooked(bread(), { notes: 'Dense.', rating: 2 }))
  await typeNotes('Oops')
  await press('5 stars', 'radio')
  await press('More for this session')
  await press('Discard changes')
  await press('Discard')
  expect(await screen.findByDisplayValue('Dense.')).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked()
})

test('a damaged draft costs only itself', async () => {
  const recipe = cooked(bread(), { notes: 'Dense.' })
  const { services } = await renderApp({ recipes: [recipe] })
  await services.keyValue.set(`notes/${recipe.id}/${recipe.sessions[0].id}`, { notes: 7, rating: 9 })
  await renderApp({ route: formOf(recipe) })
  expect(await screen.findByDisplayValue('Dense.')).toBeOnTheScreen()
})

test('"Apply to new revision" saves the notes and shows them beside the Editor', async () => {
  const recipe = awaiting()
  const root = await openForm(recipe)
  await typeNotes('Needs salt.')
  await press('Apply to new revision')
  expect(await screen.findByDisplayValue('flour')).toBeOnTheScreen()
  await waitFor(() => expect(screen.getByText('Needs salt.')).toBeOnTheScreen())
  expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'noted', notes: 'Needs salt.' }])
})

test('notes on an older revision are applied to the current one, with no question', async () => {
  const recipe = revise(cooked(bread(), { notes: 'Needs salt.' }), setIngredient('flour', { quantity: 520 }))
  const root = await openForm(recipe)
  await press('Apply to new revision')
  await changeQuantity('salt', '12')
  await saveRevision()
  expect(root.documents.get(recipe.id).revisions[2].parentRevisionId).toBe(recipe.revisions[1].id)
})

async function pickDate(label, date) {
  if (Platform.OS === 'android') {
    device.nextDate = date
    return press(new RegExp(`^${label}, `))
  }
  const picker = await screen.findByLabelText(label)
  await act(async () => picker.props.onChange({ nativeEvent: { timestamp: date.getTime() } }))
}

test('a past cook takes its day from the phone’s picker, and needs no notes', async () => {
  const recipe = bread()
  const root = await renderApp({ recipes: [recipe], route: ['Notes', { recipeId: recipe.id }] })
  await press('Log a past session')
  await pickDate('Cooked on', new Date(2024, 1, 29, 12))
  await press('Log session')
  await press('More for this session')
  await press('Nothing to say')
  expect(await screen.findByRole('button', { name: 'Feb 29, 2024, Revision 1' })).toBeOnTheScreen()
  expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'noted', rating: null }])
})

test('Compare opens a side’s notes and tastings from its rating, and says which revision they came from', async () => {
  const rated = cooked(bread(), { rating: 5, notes: 'Open crumb.' })
  const [cook] = rated.sessions
  const tasting = { ...draftTasting(cook, null, stamp()), name: 'Ben', rating: 2, notes: 'Dry by day two.' }
  const recipe = revise(saveTasting(rated, cook.id, tasting, stamp()), () => ({ title: 'Loaf' }))
  await renderApp({ recipes: [recipe], route: ['Compare', { recipeId: recipe.id }] })
  await screen.findByRole('button', { name: 'Notes on r1, 3.5 of 5 stars, 1 session' })
  expect(screen.queryByText('Open crumb.')).toBeNull()
  await press('Notes on r2, 3.5 of 5 stars, 1 session, from r1')
  for (const text of [/^Cooked r1, /, 'Open crumb.', 'Dry by day two.'])
    expect(screen.getByText(text)).toBeOnTheScreen()
})
