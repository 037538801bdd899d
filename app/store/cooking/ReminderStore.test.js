import { bread, cooked, newId, revise, stamp } from '../../../test/builders'
import { device } from '../../../test/native/device'
import { notifications } from '../../../test/native/notifications'
import { draftNotes, noteCook } from '../../domain/cooking'
import { mergeDocuments, readDocument, writeDocument } from '../../domain/files'
import { createServices } from '../../services'
import { RootStore } from '../RootStore'

const MINUTE = 60000
const pendingIds = () => [...notifications.pending.keys()]

function withReminder(document, minutes = 60) {
  const id = newId()
  const reminderAt = new Date(Date.now() + minutes * MINUTE).toISOString()
  return cooked(document, { id, state: 'awaiting_notes', reminderAt, notificationId: id })
}

const noted = (document, session = document.sessions[0]) =>
  noteCook(document, session.id, { ...draftNotes(session), rating: 4 }, stamp())

async function launch(recipes = [], services) {
  const root = new RootStore({ ...createServices(), ...services })
  for (const document of recipes) await root.services.recipes.save(document)
  await root.start()
  await root.reminders.turns.waitForUnlock()
  return root
}

async function change(root, document, how) {
  await root.documents.update(document.id, how)
  await root.reminders.turns.waitForUnlock()
}

beforeEach(() => void (notifications.permission = 'granted'))

test('a launch restores lost reminders and cancels strays, opening no recipe file', async () => {
  const recipe = withReminder(bread())
  const { services } = await launch([recipe])
  notifications.pending.clear()
  await services.notifications.schedule('stray', 'Soup', new Date(Date.now() + MINUTE), '/')
  const read = []
  device.onOperation = (kind, path) => void (kind === 'read' && read.push(path))

  await launch()
  expect(pendingIds()).toEqual([recipe.sessions[0].id])
  expect(read.filter(path => path.includes(recipe.id))).toEqual([])
})

test.each([
  ['saving the notes', (root, recipe) => root.documents.update(recipe.id, stored => noted(stored))],
  ['deleting the recipe', (root, recipe) => root.documents.remove(recipe.id)],
  [
    'merging in the notes',
    (root, recipe) =>
      root.documents.update(
        recipe.id,
        stored => mergeDocuments(stored, readDocument(writeDocument(noted(recipe)))).document,
      ),
  ],
])('%s withdraws the reminder, whether pending or in the tray', async (name, settle) => {
  const [pending, delivered, untouched] = [1, 2, 3].map(() => withReminder(bread()))
  const root = await launch([pending, delivered, untouched])
  notifications.deliver(delivered.sessions[0].id)
  await settle(root, pending)
  await settle(root, delivered)
  await root.reminders.turns.waitForUnlock()
  expect(await root.services.notifications.list()).toEqual([untouched.sessions[0].id])
})

test('a reminder whose time has passed stays where it is, and is not raised again', async () => {
  const recipe = withReminder(withReminder(bread()))
  const [shown, late] = recipe.sessions.map(({ id }) => id)
  await launch([recipe])
  notifications.deliver(shown)
  await launch([], { now: () => new Date(Date.now() + 90 * MINUTE) })
  expect([[...notifications.tray.keys()], pendingIds()]).toEqual([[shown], [late]])
})

test('a new title reaches the pending reminder', async () => {
  const recipe = withReminder(bread())
  await change(await launch([recipe]), recipe, stored => revise(stored, () => ({ title: 'Rye' })))
  expect([...notifications.pending.values()].map(({ content }) => content.body)).toEqual([
    'How did Rye turn out? Add your notes.',
  ])
})

test('beyond 64 reminders the soonest are held, and the next takes a freed place', async () => {
  const recipe = Array.from({ length: 65 }).reduce((document, _, index) => withReminder(document, 10 + index), bread())
  const ids = recipe.sessions.map(({ id }) => id)
  const root = await launch([recipe])
  expect(pendingIds()).toEqual(ids.slice(0, 64))
  await change(root, recipe, stored => noted(stored))
  expect(pendingIds()).toEqual(ids.slice(1))
})

test('an imported cook sets no reminder', async () => {
  const root = await launch()
  await root.importing.importUri(device.receive(JSON.stringify(withReminder(bread()))))
  await root.reminders.turns.waitForUnlock()
  expect(root.library.summaries[0].awaitingNotes).toEqual([])
  expect(pendingIds()).toEqual([])
})

test('a Library that fails to load cancels nothing', async () => {
  const { services } = await launch([withReminder(bread())])
  services.recipes.list = () => Promise.reject(new Error('Locked'))
  await launch([], { recipes: services.recipes })
  expect(pendingIds()).toHaveLength(1)
})

test('a reminder that the system refuses is reported, and tried again', async () => {
  const recipe = withReminder(bread())
  notifications.failure = 'the service is down'
  const root = await launch([recipe])
  await new Promise(setImmediate)
  expect(root.ui.message.text).toMatch(/^Reminders couldn’t be updated/)

  notifications.failure = null
  await launch()
  expect(pendingIds()).toHaveLength(1)
})
