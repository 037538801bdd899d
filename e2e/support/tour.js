import { writeDocument } from '../../app/domain/document/index.js'
import { bread } from '../../test/builders/index.js'
import { button, importFile, openApp } from './app.js'
import { field } from './editor.js'

async function press(page, ...names) {
  for (const name of names) await button(page, name).first().click()
}
const choose = (page, role, name) => page.getByRole(role, { name }).first().click()
const open = (page, document, screen = '') =>
  openApp(page, { recipes: [document], route: `/recipe/${document.id}${screen}` })

/**
 * Every screen and sheet, in legs that each start afresh. `document` is the sample recipe, in any words.
 * A leg awaits `stop(name, heading)` at each place to inspect, which is reached once that heading shows.
 */
export const tour = {
  async 'the Library and Settings'(page, document, stop) {
    await openApp(page)
    await stop('empty Library')
    await importFile(page, { name: 'bad.json', text: '{' })
    await stop('refused file', 'Nothing was imported')
    await press(page, 'OK')
    const file = { name: 'recipe.json', text: writeDocument(document) }
    await importFile(page, file)
    await stop('toast', 'Revision 6')
    await press(page, 'Back')
    await importFile(page, file)
    await stop('merge question', 'You already have this recipe')
    await choose(page, 'button', /copy/i)
    await page.getByRole('heading', { name: 'Revision 6' }).waitFor()
    await press(page, 'Back')
    await page.reload()
    await stop('Library', 'Library')
    await press(page, /^More for/)
    await stop('recipe menu')
    await press(page, 'Delete')
    await stop('delete question', 'Delete this recipe?')
    await press(page, 'Cancel')
    await page.getByRole('searchbox').fill('soup')
    await stop('no match', 'No match')
    await press(page, 'Settings')
    await stop('Settings', 'Settings')
    await press(page, 'About')
    await stop('About', 'About Proofbook')
  },

  async 'a recipe and its history'(page, document, stop) {
    await open(page, document)
    await stop('Recipe', 'Revision 6')
    await press(page, 'Keep this one')
    await stop('keep question', 'Keep r6?')
    await press(page, 'Cancel', 'History')
    await choose(page, 'radio', /^r5/)
    await stop('revision strip', 'Revision 5')
    await press(page, 'Restore')
    await stop('restore question', 'Restore r5?')
    await press(page, 'Cancel', 'Full timeline')
    await stop('Timeline', 'Timeline')
    for (const label of ['r6', 'r5']) await choose(page, 'checkbox', `Pick ${label}`)
    await stop('picked pair')
    await press(page, /^Combine r5/)
    await stop('Combine', 'Combine')
    await press(page, 'Back')
    await page.getByRole('searchbox').fill('soup')
    await stop('no revision', 'No revision matches')
    await open(page, document, '/combine/gone/gone')
    await stop('nothing to combine', 'The recipe has moved on')
    const { id, ingredients, steps } = document.revisions.at(-1)
    await open(page, document, `/story/${id}/${ingredients.at(-1).id}`)
    await stop('ingredient Story')
    await open(page, document, `/story/${id}/${steps.at(-2).id}`)
    await stop('step Story')
    await open(page, document, `/story/${id}/gone`)
    await stop('no Story', 'No such ingredient or step')
  },

  async Compare(page, document, stop) {
    await open(page, document, `/compare?leftId=${document.revisions[0].id}`)
    await stop('Compare', 'Compare')
    await press(page, /revisions in between$/)
    // It is offered only where two columns have room.
    for (const sideBySide of await page.getByRole('switch').all()) await sideBySide.click()
    await stop('Compare, switched')
    await press(page, /revisions in between$/, 'Next change', /^Amounts:/)
    await choose(page, 'radio', 'Percentages')
    await stop('amounts sheet', 'Compare amounts')
    await press(page, 'Done', 'More for this comparison')
    await stop('comparison menu', 'This comparison')
    await press(page, 'Take back changes', 'Pick all')
    await stop('Take back', 'Take back')
    await open(page, bread(), '/compare')
    await stop('nothing to compare', 'Nothing to compare yet')
  },

  async 'the Editor'(page, document, stop) {
    await open(page, document)
    await press(page, 'Edit')
    await field(page, 'Ingredient 1 quantity').fill('some')
    await press(page, 'Save')
    await stop('Editor', 'Edit recipe')
    await field(page, 'Ingredient 1 quantity').fill('120')
    await press(page, 'Move or delete ingredient 2', 'Delete ingredient 2', 'Save')
    await stop('save sheet', 'Save a revision')
    await press(page, 'Close', 'Back')
    await stop('leave question', 'Leave without saving?')
    await press(page, 'Keep the draft for later')
    await stop('draft offer', 'Revision 6')
    await press(page, 'Edit')
    await stop('draft question', 'You have an unsaved draft')
    await press(page, 'Cancel', /^Discard the draft/)
    await stop('discard question', 'Discard this draft?')
    await press(page, 'Cancel', 'Back', 'New Recipe', 'Save')
    await stop('new recipe', 'New recipe')
  },

  async 'cooking and Notes'(page, document, stop) {
    await open(page, document)
    await press(page, 'Cook')
    await choose(page, 'checkbox', /^100 g/)
    await stop('Cook Mode')
    await press(page, 'Abandon')
    await stop('abandon question', 'Abandon this cook?')
    await press(page, 'Keep cooking', 'Back', 'Cook')
    await stop('resume question', 'Resume cooking?')
    await press(page, 'Resume r6', 'Finish')
    await stop('finish sheet', 'Done cooking?')
    await press(page, 'Finish cooking', 'Notes')
    await stop('Notes', 'Notes')
    await press(page, 'Back', 'Back')
    await stop('notes badge', 'Library')
    await press(page, /^Add notes/)
    await choose(page, 'radio', '4 stars')
    await stop('notes form', 'How did it turn out?')
    await press(page, 'Discard changes')
    await stop('discard notes question', 'Discard these changes?')
    await open(page, document, `/notes/${document.sessions[0].id}`)
    await press(page, 'Apply to new revision')
    await stop('parent question', 'Start from which revision?')
    await press(page, /the one you cooked$/)
    await stop('Editor with notes', 'Edit recipe')
    await open(page, bread(), '/cook')
    await stop('nothing cooking', 'Nothing on the stove')
    await open(page, bread(), '/notes')
    await stop('no cooks', 'No cooks yet')
  },

  async printing(page, document, stop) {
    await open(page, document, '/print')
    await stop('Print Layout', 'Print Layout')
    for (const tab of ['Page', 'Show', 'Scale', 'Text']) {
      await choose(page, 'tab', tab)
      await stop(`${tab} tab`)
    }
    await press(page, 'Increase Font size', 'Full screen')
    await stop('full screen')
    await press(page, 'Exit full screen')
    await choose(page, 'tab', 'Presets')
    await press(page, 'Save as preset')
    await field(page, 'Preset name').fill(document.title)
    await stop('preset name sheet', 'Save as preset')
    await press(page, 'Save preset', 'Manage presets')
    await stop('Presets', 'Print presets')
    await press(page, /^More for/)
    await stop('preset menu')
    await press(page, 'Rename')
    await field(page, 'Preset name').fill('')
    await press(page, 'Save preset')
    await stop('rename sheet', 'Rename preset')
  },
}
