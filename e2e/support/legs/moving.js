import { writeCollection } from '../../../app/domain/importing/index.js'
import { importFile, openApp, press } from '../app.js'

export const name = 'pasting and restoring'

export async function walk(page, document, stop) {
  await openApp(page)
  await press(page, 'Paste a recipe', 'Read the text')
  await stop('paste sheet', 'Paste a recipe')
  await press(page, 'Close')
  const pieces = []
  const broken = { ...document, title: 'Broken', currentRevisionId: null }
  for await (const piece of writeCollection([document, broken], { device: {} })) pieces.push(piece)
  await importFile(page, { name: 'backup.zip', text: Buffer.concat(pieces) })
  await stop('restore question', 'Restore this backup?')
  await press(page, 'Restore my backup')
  await stop('import summary', 'Backup only partly restored')
}
