import { writeCollection } from '../../../app/domain/importing/index.js'
import { copiedCard } from '../../../test/builders/otherApps.js'
import { importFile, openApp, press } from '../app.js'
import { field } from '../editor.js'

export const name = 'pasting and restoring'

export async function walk(page, document, stop) {
  await openApp(page)
  await press(page, 'Paste a recipe')
  await stop('paste box', 'Paste a recipe')
  await field(page, 'The recipe’s text').fill(copiedCard().text)
  await press(page, 'Drop the page’s buttons')
  await stop('paste review', 'Paste a recipe')
  await press(page, 'Title: Plum Buns With Lemon')
  await stop('pasted line', 'What is this line?')
  await press(page, 'Close', 'Back')
  const pieces = []
  const broken = { ...document, title: 'Broken', currentRevisionId: null }
  for await (const zip of writeCollection([document, broken], { device: {} }))
    for await (const piece of zip) pieces.push(piece)
  await importFile(page, { name: 'backup.zip', text: Buffer.concat(pieces) })
  await stop('restore question', 'Restore this backup?')
  await press(page, 'Restore my backup')
  await stop('import summary', 'Backup only partly restored')
}
