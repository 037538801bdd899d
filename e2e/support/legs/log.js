import { draftNotes, noteCook } from '../../../app/domain/cooking/index.js'
import { writeDocument } from '../../../app/domain/files/index.js'
import { cooked, stamp } from '../../../test/builders/index.js'
import { choose, importFile, openApp, press } from '../app.js'

export const name = 'the log of cooks'

export async function walk(page, document, stop) {
  const [session] = document.sessions
  const typedOver = noteCook(document, session.id, { ...draftNotes(session), rating: 1, notes: 'Too sour.' }, stamp())
  const file = cooked(typedOver, { authorLabel: 'Ana', rating: 4, notes: 'Better on day two.' })
  await openApp(page, { recipes: [document] })
  await importFile(page, { name: 'recipe.json', text: writeDocument(file) })
  await press(page, 'Merge revisions')
  await stop('notes at stake', 'The file would replace your notes')
  await press(page, 'Keep both', 'Notes', 'Log a past session')
  await stop('past cook', 'Log a past session')
  await press(page, 'Log session', 'More for this session')
  await stop('cook menu', 'This cooking session')
  await press(page, 'Change date, revision or batch')
  await stop('correction', 'What was cooked?')
  await press(page, 'Save changes', 'More for this session', 'Add a tasting')
  await choose(page, 'radio', '4 stars')
  await stop('tasting form', 'New tasting')
  await press(page, 'Save tasting')
  await stop('cook with a tasting', 'How did it turn out?')
  await page.goto(`${process.env.APP_URL}?/recipe/${document.id}/notes/${file.sessions.at(-1).id}`)
  await stop('someone else’s cook', 'Cooked by Ana')
  await page.goto(`${process.env.APP_URL}?/recipe/${document.id}/compare`)
  await press(page, /^Notes on r/)
  await stop('notes from Compare')
}
