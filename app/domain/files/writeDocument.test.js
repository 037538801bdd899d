import { generateRecipe } from '../../../test/builders/generate.js'
import { bread, cooked } from '../../../test/builders/index.js'
import { LIMITS } from '../recipe/index.js'
import { readDocument } from './readDocument.js'
import { fitsImportLimit } from './travel.js'
import { writeDocument } from './writeDocument.js'

test('an export is indented, and imports with every field', () => {
  const document = generateRecipe({ revisions: 7 })
  const text = writeDocument(document)
  expect(text).toMatch(/^{\n {2}"formatVersion": 1,\n/)
  expect(readDocument(text)).toEqual(document)
})

test('an export holds nothing that belongs to this device', () => {
  const document = cooked(bread(), { state: 'awaiting_notes', notificationId: 'reminder-7' })
  const held = { ...document, filePath: 'recipes/a.json', quietSessionIds: [document.sessions[0].id] }
  expect(writeDocument(held)).not.toMatch(/filePath|quietSessionIds|reminder-7/)
})

test('an export is compact when only that can be imported, and is known to be too large past that', () => {
  const room = LIMITS.importBytes - Buffer.byteLength(JSON.stringify({ ...bread(), extra: '' }))
  const padded = extra => writeDocument({ ...bread(), extra })
  const full = padded('é'.repeat(room >> 1))
  expect(full).not.toContain('\n')
  expect(fitsImportLimit(full)).toBe(true)
  expect(readDocument(full).extra).toHaveLength(room >> 1)
  expect(fitsImportLimit(padded('é'.repeat((room >> 1) + 1)))).toBe(false)
})
