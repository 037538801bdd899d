import { bread, cooked } from '../../../test/builders/index.js'
import { choose, openRecipe, press } from '../app.js'

export const name = 'cooking and Notes'

export async function walk(page, document, stop) {
  await openRecipe(page, document)
  await press(page, 'Cook')
  await choose(page, 'checkbox', /^100 g/)
  await stop('Cook Mode')
  await press(page, 'Abandon')
  await stop('abandon question', 'Abandon cooking?')
  await press(page, 'Keep cooking', 'Back', 'Cook')
  await stop('resume question', 'Resume cooking?')
  await press(page, 'Resume', 'Finish')
  await stop('finish sheet', 'Done cooking?')
  await press(page, 'Finish cooking', 'Notes')
  await stop('Notes', 'Notes')
  await press(page, 'Back', 'Back')
  await stop('notes badge', 'Library')
  await press(page, /^Add notes/)
  await choose(page, 'radio', '4 stars')
  await stop('notes form', 'How did it turn out?')
  await press(page, 'More for this session', 'Discard changes')
  await stop('discard notes question', 'Discard these changes?')
  await openRecipe(page, document, `/notes/${document.sessions[0].id}`)
  await press(page, 'Apply to new revision')
  await stop('Editor with notes', 'Edit recipe')
  await openRecipe(page, bread(), '/cook')
  await stop('nothing cooking', 'Nothing on the stove')
  await openRecipe(page, bread(), '/notes')
  await stop('no cooks', 'Not cooked yet')
  await openRecipe(page, cooked(bread(), { state: 'cooking', finishedAt: null }), '/notes')
  await stop('first cook under way', 'You’re cooking it now')
}
