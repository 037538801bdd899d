import { revise } from '../../../test/builders/index.js'
import { choose, openRecipe, press, revisionShown, scrollTo } from '../app.js'

export const name = 'a recipe and its history'

export async function walk(page, document, stop) {
  await openRecipe(page, document)
  await revisionShown(page, 6).waitFor()
  await stop('Recipe')
  await press(page, 'History')
  await choose(page, 'radio', /^r3/)
  await revisionShown(page, 3).waitFor()
  await stop('revision strip')
  await press(page, 'Restore')
  await stop('restore question', 'Restore r3?')
  await press(page, 'Cancel', 'Full timeline')
  await stop('Timeline', 'Timeline')
  const [r6, r5] = ['r6', 'r5'].map(label => page.getByRole('checkbox', { name: `Pick ${label}` }))
  await r6.click()
  await scrollTo(r5, r6)
  await r5.click()
  await stop('picked pair')
  await page.getByRole('searchbox').fill('soup')
  await stop('no revision', 'No revision matches')
  await openRecipe(page, document, '/combine/gone/gone')
  await stop('nothing to combine', 'The recipe has moved on')
  const { id, ingredients, steps } = document.revisions[5]
  await openRecipe(page, document, `/story/${id}/${ingredients.at(-1).id}`)
  await stop('ingredient Story')
  await openRecipe(page, document, `/story/${id}/${steps.at(-2).id}`)
  await stop('step Story')
  const timed = revise(document, () => ({ steps: [{ ...steps[0], text: 'Bake at 350°F (175°C) for 20–30 minutes.' }] }))
  await openRecipe(page, timed, `/story/${timed.currentRevisionId}/${steps[0].id}`)
  await choose(page, 'radio', /minutes$/)
  await stop('number Story', 'Tried')
  await openRecipe(page, document, `/story/${id}/gone`)
  await stop('no Story', 'No such ingredient or step')
}
