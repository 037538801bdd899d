import { choose, openRecipe, press } from '../app.js'
import { field } from '../editor.js'

export const name = 'printing'

export async function walk(page, document, stop) {
  await openRecipe(page, document, '/print')
  await stop('Print Layout', 'Print Layout')
  for (const tab of ['Page', 'Show', 'Batch', 'Text']) {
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
}
