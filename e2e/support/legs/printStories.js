import { choose, openRecipe, press } from '../app.js'

export const name = 'the printed log and comparison'

export async function walk(page, document, stop) {
  await openRecipe(page, document, '/tries')
  await press(page, 'Print the development log')
  await stop('Log tab', 'Print Layout')
  await choose(page, 'switch', /^The favourite in full/)
  await choose(page, 'tab', 'Show')
  await stop('Show tab, with no favourite')
  await openRecipe(page, document, '/compare')
  await press(page, 'More for this comparison', 'Print/PDF')
  await stop('printed comparison', 'Print Layout')
  await choose(page, 'tab', 'Page')
  await stop('its Page tab')
}
