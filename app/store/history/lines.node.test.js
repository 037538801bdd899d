import { bread, cooked, stamp } from '../../../test/builders'
import { memoryDevice } from '../../../test/memoryApp'
import { lineName, listLines, startVariant } from '../../domain/history'

const plain = bread()
const started = startVariant(plain, plain.currentRevisionId, 'Rye', stamp())
const recipe = cooked(started, { revisionId: started.revisions[1].id, notes: 'Dense.' })

async function review(root) {
  const draft = root.drafts.get(recipe.id)
  await root.drafts.submit(draft)
  draft.typeSummary('Longer proof')
  return draft
}

async function saveOpenDraft(root) {
  await root.drafts.save(await review(root))
  const saved = await root.services.recipes.load(recipe.id)
  return listLines(saved).map(line => `${lineName(line)} at r${line.current.number}`)
}

test('notes on a variant are applied to that variant, with no question', async () => {
  const root = await memoryDevice().launch({ recipes: [recipe] })
  await root.notes.apply(await root.documents.open(recipe.id), recipe.sessions[0], () => {})
  expect(await saveOpenDraft(root)).toEqual(['Main recipe at r1', 'Rye at r3'])
})

test('a draft that was to start a variant still does after a restart', async () => {
  const device = memoryDevice()
  const first = await device.launch({ recipes: [recipe] })
  await first.drafts.open({ recipeId: recipe.id })
  const draft = await review(first)
  draft.nameVariant('Rolls')
  await first.drafts.putAway(recipe.id)
  const second = await device.launch()
  await second.drafts.resume(second.drafts.offers[0])
  expect(await saveOpenDraft(second)).toEqual(['Main recipe at r1', 'Rye at r2', 'Rolls at r3'])
})
