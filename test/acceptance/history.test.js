import { screen, waitFor } from '@testing-library/react-native'

import { currentRevision, findHeads } from '../../app/domain/history'
import { revisionContent } from '../../app/domain/recipe'
import { bread, newId } from '../builders'
import { fiveTries, twoBranches } from '../builders/histories'
import { device } from '../native/device'
import { renderApp } from '../renderApp'
import { press, type } from '../steps/controls'
import { changeQuantity, saveRevision } from '../steps/editor'

async function open(document, name = 'Recipe', params) {
  const root = await renderApp({ recipes: [document], route: [name, { recipeId: document.id, ...params }] })
  return () => root.services.recipes.load(document.id)
}

async function pickRevision(label) {
  await press('History')
  await press(new RegExp(`^${label},`), 'radio')
}

test('restoring r1 adds a revision equal to it, and its cook still belongs to r1', async () => {
  const document = fiveTries()
  const load = await open(document, 'Recipe', { revisionId: document.sessions[0].revisionId })
  await press('Restore')
  await press('Restore r1')
  expect(await screen.findByText('Restored r1 as r6.')).toBeOnTheScreen()
  const { revisions, sessions } = await load()
  expect(revisionContent(revisions[5])).toEqual(revisionContent(revisions[0]))
  expect([revisions.slice(0, 5), sessions]).toEqual([document.revisions, document.sessions])
})

test('a restore that can’t be written says so', async () => {
  await open(fiveTries())
  await pickRevision('r4')
  await press('Restore')
  device.failWrites()
  await press('Restore r4')
  expect(await screen.findByText(/^The revision couldn’t be saved/)).toBeOnTheScreen()
  expect(screen.getByText('r4 is read-only')).toBeOnTheScreen()
})

test('editing an older revision starts a branch, and going on with one side closes it', async () => {
  const load = await open(fiveTries())
  await pickRevision('r3')
  await press('Edit from this revision')
  await changeQuantity('salt', '9')
  await saveRevision()
  expect(await screen.findByText('This recipe has 2 branches')).toBeOnTheScreen()

  await press(/^r5,/, 'radio')
  await press('More for these branches')
  await press('Go on with r5 only')
  await press('Go on with r5')
  await screen.findByText('Saved r5 as r7.')
  const { revisions } = await load()
  expect(findHeads(revisions)).toEqual([revisions[6]])
  expect(revisionContent(revisions[6])).toEqual(revisionContent(revisions[4]))
})

test('Combine waits for each choice, then saves with both parents', async () => {
  const document = twoBranches()
  const load = await open(document)
  await press('Combine')
  expect(await screen.findByRole('button', { name: 'Review and save' })).toBeDisabled()
  expect(screen.getByText('Was: 10 g')).toBeOnTheScreen()
  await press('r2 by Home: 8 g', 'radio')
  await press('Review and save')
  await saveRevision()

  const combined = currentRevision(await load())
  expect(combined).toMatchObject({
    parentRevisionId: document.revisions[2].id,
    mergedRevisionId: document.revisions[1].id,
    changeSummary: expect.stringMatching(/^Combined [^“]+$/),
  })
  expect([combined.ingredients.map(({ quantity }) => quantity), combined.steps.length]).toEqual([[520, 350, 8], 3])
})

test('the timeline finds a revision by a cook’s note', async () => {
  await open(fiveTries(), 'Timeline')
  expect(await screen.findByText('flour 500→520 g · 1 tbsp honey added')).toBeOnTheScreen()
  await type('Search changes and notes', 'bland')
  await waitFor(() => expect(screen.queryByText('Wetter dough')).not.toBeOnTheScreen())
  expect(screen.getByText('salt 10→6 g')).toBeOnTheScreen()
})

test('an ingredient opens its story, with the chart in words', async () => {
  await open(fiveTries())
  await press(/8 g salt/)
  expect(await screen.findByText('8 g rated best: 4.7 of 5 stars, the average of 3 sessions')).toBeOnTheScreen()
  expect(screen.getByText('r3–r5')).toBeOnTheScreen()
})

test.each([
  ['Story', 'No such ingredient or step', () => ({ revisionId: newId(), rowId: newId() })],
  ['Combine', 'The recipe has moved on', document => ({ leftId: document.currentRevisionId, rightId: newId() })],
])('an outdated link to %s says so', async (name, message, paramsOf) => {
  const document = bread()
  await open(document, name, paramsOf(document))
  expect(await screen.findByText(message)).toBeOnTheScreen()
})
