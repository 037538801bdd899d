import { when } from 'mobx'

import { bread, cooked } from '../../../test/builders'
import { answering, memoryDevice } from '../../../test/memoryApp'
import { readDocument } from '../../domain/files'
import { revisionAuthor } from '../../domain/history'
import { LIMITS } from '../../domain/recipe'

async function launch(recipes, device = memoryDevice()) {
  const sent = []
  const shareSheet = {
    clearTemporaryFiles() {},
    shareFile: async file => sent.push(file),
    shareText: async (text, name) => sent.push({ name, text }),
  }
  const printer = { savePdf: async ({ html }, name) => sent.push({ name, text: html }) }
  return { root: await device.launch({ recipes, services: { shareSheet, printer } }), sent }
}

test('text and PDF are of the batch shown', async () => {
  const recipe = bread()
  const { root, sent } = await launch([recipe])
  root.batches.setScale(recipe.id, 1.5)
  await root.sharing.shareText(recipe, recipe.revisions[0])
  await root.sharing.sharePdf(recipe, recipe.revisions[0])
  expect(sent.map(({ name }) => name)).toEqual(['Bread r1.txt', 'Bread r1.pdf'])
  expect(sent[0].text).toContain('- 750 g flour')
  expect(sent[1].text).toMatch(/750\sg/)
})

test('a skipped name isn’t asked for again, and one given later can sign what came before', async () => {
  const [recipe, device] = [cooked(bread()), memoryDevice()]
  const first = await launch([recipe], device)
  expect(first.root.sharing.asksForName).toBe(true)
  await first.root.sharing.giveName(recipe.id, '', { signsEarlier: true })
  const { root, sent } = await launch([], device)
  expect(root.sharing.asksForName).toBe(false)
  await root.settings.set({ authorLabel: 'Home' })
  await root.sharing.sign(recipe.id)
  await root.sharing.share(recipe.id)
  const file = readDocument(sent[0].text)
  expect(file.revisions).toEqual(recipe.revisions)
  expect([revisionAuthor(file, file.revisions[0]), file.sessions[0].authorLabel]).toEqual(['Home', 'Home'])
})

test('says why no other device could import what was stored before a limit', async () => {
  const recipe = bread({ tags: ['x'.repeat(LIMITS.tag + 1)] })
  const { root, sent } = await launch([recipe])
  const sharing = root.sharing.share(recipe.id)
  await when(() => root.ui.question)
  expect(root.ui.question.message).toMatch(/tag 1 .*100/i)
  expect(sent).toEqual([])
  await answering(root, 'Share anyway', sharing)
  expect(sent).toHaveLength(1)
})
