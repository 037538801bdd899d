import { writeDocument } from '../../../app/domain/files/index.js'
import { pinKeeper } from '../../../app/domain/history/index.js'
import { cooked, revise, stamp } from '../../../test/builders/index.js'
import { choose, importFile, openRecipe, press } from '../app.js'

export const name = 'Share and Merge'

export async function walk(page, document, stop) {
  await openRecipe(page, document, `?revisionId=${document.revisions[0].id}`)
  await press(page, 'Share')
  await stop('Share', 'Share')
  await press(page, 'Whole recipe')
  await stop('author name', 'Who is it from?')
  await press(page, 'Close', 'Back')

  const friend = { authorLabel: 'Friend', now: new Date(Date.parse(document.updatedAt) + 60000) }
  const revised = revise(document, ({ steps }) => ({ steps: steps.slice(1) }), { ...friend, changeSummary: 'Quicker' })
  const tried = cooked(revised, { authorLabel: 'Friend', rating: 4, notes: document.title })
  const file = pinKeeper(tried, tried.currentRevisionId, stamp(friend))
  await importFile(page, { name: 'recipe.json', text: writeDocument(file) })
  await choose(page, 'button', /Quicker/)
  await stop('merge preview', 'New revisions')
}
