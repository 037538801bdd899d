import { when } from 'mobx'

import { findOpenSession } from '../../app/domain/cooking'
import { writeDocument } from '../../app/domain/files'
import { bread, cooked, revise, setIngredient } from '../builders'
import { device } from '../native/device'
import { launch } from './launch'

const shared = cooked(bread(), { state: 'awaiting_notes' })
const recipeId = shared.id
const theirs = cooked(revise(shared, setIngredient('salt', { quantity: 8 }), { changeSummary: 'less salt' }), {
  notes: 'Bland.',
})

/** Brings each of four changes to the point where one tap makes it, and returns those taps. */
async function prepare(root) {
  await root.documents.add(shared)
  await root.cooking.begin(recipeId, shared.currentRevisionId)
  const [toNote, cooking] = root.documents.get(recipeId).sessions
  await root.notes.edit(toNote, { notes: 'Dense.', rating: 3 })

  await root.drafts.open({ recipeId })
  const draft = root.drafts.get(recipeId)
  draft.form.type(draft.form.ingredients[0], 'quantity', '520')
  await root.drafts.submit(draft)

  const importing = root.importing.importUri(device.receive(writeDocument(theirs)))
  await when(() => Boolean(root.ui.question))

  return {
    tick: () => root.cooking.toggle(cooking, 'steps', shared.revisions[0].steps[0].id),
    note: () => root.notes.save(toNote),
    save: () => Promise.all([root.drafts.save(draft), root.drafts.save(draft)]),
    merge: () => (root.ui.answer(root.ui.question, 'merge'), importing),
  }
}

const ordersOf = items =>
  items.length < 2
    ? [items]
    : items.flatMap(first => ordersOf(items.filter(item => item !== first)).map(rest => [first, ...rest]))

test.each(ordersOf(['tick', 'note', 'save', 'merge']))(
  '%s, %s, %s and %s at the same moment all survive, and a double tap saves once',
  async (...order) => {
    const root = await launch()
    const taps = await prepare(root)
    await Promise.all(order.map(name => taps[name]()))

    const relaunched = await launch()
    const document = await relaunched.documents.open(recipeId)
    expect(document.revisions.map(revision => revision.changeSummary).sort()).toEqual([
      '',
      'flour 500→520 g',
      'less salt',
    ])
    expect(document.sessions.map(session => session.notes).sort()).toEqual(['', 'Bland.', 'Dense.'])
    expect(findOpenSession(relaunched.cooking.withOpenTicks(document)).checkedStepIds).toHaveLength(1)
    expect(root.documents.get(recipeId)).toEqual(document)
    expect(root.library.summaries).toEqual(relaunched.library.summaries)
  },
)

test('on a full disk each change is reported and kept, and goes through once there is room', async () => {
  const root = await launch()
  const { note, save } = await prepare(root)
  const before = root.documents.get(recipeId)
  device.failWrites()
  for (const tap of [note, save]) {
    root.ui.dismissMessage()
    await tap()
    expect(root.ui.message).toMatchObject({ failed: true, text: expect.stringContaining('No space left') })
  }
  expect(await (await launch()).documents.open(recipeId)).toEqual(before)

  device.failWrites(false)
  await Promise.all([note(), save()])
  const { revisions, sessions } = await (await launch()).documents.open(recipeId)
  expect([revisions.length, sessions[0].notes]).toEqual([2, 'Dense.'])
})
