import { bread, revise, setIngredient } from '../../../test/builders'
import { answering, movingPhone } from '../../../test/memoryApp'
import { cookName, findRevision } from '../../domain/history'

const REPLY = 'I used 16 g salt and a cold oven. 4/5\n\nLove, Ana'

test('a reply is stored only once its questions are answered, counts once, and is in a backup', async () => {
  const document = revise(bread(), setIngredient('water', { quantity: 380 }))
  const [first] = document.revisions
  const phone = await movingPhone([document])
  const { replies } = phone
  const saved = async saving => (await saving, (await phone.load(document)).sessions)

  await replies.read(document.id, REPLY)
  expect(await saved(replies.save())).toEqual([])
  await replies.chooseRevision(document, first.id)
  expect(await saved(replies.save())).toEqual([])
  replies.settle('a cold oven.')
  await answering(phone, 'Still 16 g', replies.changeBatch(first, 2))
  expect(await saved(answering(phone, 'Decide later', replies.save()))).toHaveLength(1)

  await replies.read(document.id, REPLY)
  await replies.chooseRevision(document, first.id)
  replies.settle('a cold oven.')
  expect(await saved(answering(phone, 'Cancel', replies.save()))).toHaveLength(1)

  const other = await movingPhone([])
  await other.take({ 'backup.zip': await phone.backUp() }, 'Restore my backup')
  const restored = await other.load(document)
  const [session] = restored.sessions
  expect([cookName(session), session.rating, session.scale]).toEqual(['Ana', 4, 2])
  expect(findRevision(restored, session.revisionId).ingredients.map(row => row.quantity)).toEqual([500, 350, 8])
})
