import { bread, cooked, ingredient, newId, revise, setIngredient, step } from '../../../test/builders/index.js'
import { LIMITS } from '../recipe/index.js'
import { decodeText, readDocument, readFileBytes, readStoredDocument } from './readDocument.js'
import { writeDocument } from './writeDocument.js'

const REFUSAL = "This file isn't a recipe document this app can read."

const first = bread({ title: 'Pain d’épices' })
const second = revise(first, setIngredient('flour', { quantity: 520 }))
const third = revise(second, setIngredient('salt', { quantity: 8 }))
const clean = JSON.parse(JSON.stringify(cooked(third, { rating: 4, notes: 'Dense.' }), null, 2))
const cleanText = JSON.stringify(clean, null, 2)
const LETTERED_ID = 'abcdef01-2345-4abc-8def-0123456789ab'

/** The clean file's text, after `edit` has changed a copy of it in place. */
function edited(edit) {
  const file = JSON.parse(cleanText)
  edit(file, { r1: file.revisions[0], r2: file.revisions[1], r3: file.revisions[2], cook: file.sessions[0] })
  return JSON.stringify(file)
}

const isObject = value => value?.constructor === Object
const mapObjects = change => JSON.stringify(clean, (_, value) => (isObject(value) ? change(value) : value))
const nested = levels => (levels ? [nested(levels - 1)] : 0)
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index))

describe('reads the same as a clean file', () => {
  test.each(
    Object.entries({
      itself: cleanText,
      'a byte-order mark': `\ufeff${cleanText}`,
      CRLF: cleanText.replaceAll('\n', '\r\n'),
      'escaped letters': cleanText.replaceAll('é', '\\u00e9'),
      'another key order': mapObjects(object => Object.fromEntries(Object.entries(object).reverse())),
      'revisions in another order': edited(file => file.revisions.reverse()),
      'absent optional fields': mapObjects(object =>
        Object.fromEntries(
          Object.entries(object).filter(([key, value]) => key !== 'recipeId' && value !== null && value.length !== 0),
        ),
      ),
      'null optional fields': edited((_, { r1, cook }) => {
        Object.assign(r1, { title: null, tags: null, authorLabel: null, mergedRevisionId: null, restoredFromId: null })
        Object.assign(r1.ingredients[0], { note: null, group: null, quantityMax: null })
        Object.assign(cook, { notedAt: null, supersedes: null, authorLabel: null, checkedStepIds: null })
      }),
      'empty optional fields': edited((_, { r1, cook }) => {
        Object.assign(r1, { title: '', authorLabel: '' }).ingredients[0].group = ''
        Object.assign(cook, { supersedes: [], authorLabel: '' })
      }),
      'a tag twice, and a blank one': edited(file => file.tags.push('baking', ' ')),
      "another device's fields": edited((file, { cook }) => {
        Object.assign(file, { filePath: '../../etc', quietSessionIds: 7 })
        cook.notificationId = { foreign: true }
      }),
    }),
  )('%s', (_, text) => {
    expect(readDocument(text)).toStrictEqual(clean)
  })

  test('upper-case UUIDs', () => {
    const lower = cleanText.replaceAll(first.currentRevisionId, LETTERED_ID)
    expect(readDocument(lower.replace(LETTERED_ID, LETTERED_ID.toUpperCase()))).toEqual(JSON.parse(lower))
  })

  test.each([
    ['2024-02-29T23:30:00Z', '2024-02-29T23:30:00.000Z'],
    ['2024-03-01T01:30:00+02:00', '2024-02-29T23:30:00.000Z'],
    ['2024-02-29T18:00-0530', '2024-02-29T23:30:00.000Z'],
    ['2024-02-29 23:30:00.123456+00', '2024-02-29T23:30:00.123Z'],
  ])('the date %s', (written, read) => {
    expect(readDocument(edited(file => (file.createdAt = written))).createdAt).toBe(read)
  })
})

test('takes a file at every limit, counting characters and not UTF-16 units', () => {
  const content = {
    title: '🍞'.repeat(LIMITS.title),
    tags: many(LIMITS.tags, index => `tag ${index}`),
    ingredients: many(LIMITS.rows, () => ingredient(0, 'u'.repeat(LIMITS.unit), '𠮷'.repeat(LIMITS.name))),
    steps: many(LIMITS.rows, () => step('s'.repeat(LIMITS.step))),
  }
  const document = { ...bread(content), deep: nested(LIMITS.nesting - 1) }
  expect(readDocument(JSON.stringify(document))).toEqual(document)
})

test('a revision keeps its own title and its own empty list of tags', () => {
  const text = edited((_, { r1 }) => Object.assign(r1, { title: 'First try', tags: [] }))
  expect(readDocument(text).revisions[0]).toMatchObject({ title: 'First try', tags: [] })
})

test('fields that the app does not know survive at every level', () => {
  const text = mapObjects(object => (object.id ? { ...object, toString: 1, extra: { a: [null, ''] } } : object))
  expect(JSON.parse(writeDocument(readDocument(text)))).toEqual(JSON.parse(text))
})

test('rows that differ only in an unknown field stay different', () => {
  const text = edited((_, { r2 }) => (r2.steps[0].timer = 60))
  expect(readDocument(text).revisions.map(revision => revision.steps[0].timer)).toEqual([undefined, 60, undefined])
})

test('a row that repeats is one object, and a row that nearly repeats is still checked', () => {
  const [r1, r2, r3] = readDocument(cleanText).revisions
  expect(r3.steps[0]).toBe(r1.steps[0])
  expect(r3.ingredients[0]).toBe(r2.ingredients[0])
  expect([r1, r2].map(({ ingredients }) => ingredients[0].quantity)).toEqual([500, 520])
  expect(() => readDocument(edited((_, { r3 }) => delete r3.steps[0].text))).toThrow('Revision 3, step 1 has no text.')
  expect(() => readDocument(edited((_, { r3 }) => r3.ingredients.push(r3.steps[0])))).toThrow('has no name.')
})

test('a "__proto__" field changes no object', () => {
  const document = readDocument(cleanText.replace('{', '{"__proto__":{"polluted":true},'))
  expect([document.polluted, {}.polluted]).toEqual([undefined, undefined])
})

test('a stored file is of any size', () => {
  const text = edited((file, { cook }) => {
    Object.assign(cook, { notes: 'x'.repeat(LIMITS.importBytes) })
  })
  expect(readStoredDocument(text)).toEqual(JSON.parse(text))
})

describe('refuses', () => {
  const refusalOf = text => {
    try {
      return readDocument(text)
    } catch (error) {
      return error.message
    }
  }

  test.each([
    ['It is empty.', ' \n'],
    ["It isn't JSON.", '%PDF-1.7'],
    ["It is cut short, or its JSON isn't valid.", cleanText.slice(0, -40)],
    ['It is JSON, but not a recipe.', `[${cleanText}]`],
    ['It is JSON, but not a recipe.', 'null'],
    ['The recipe has no format version.', '{"@type":"Recipe","name":"Bread"}'],
    ['It is in format version 2, which needs a newer version of the app.', '{"formatVersion":2}'],
  ])('%s', (reason, text) => {
    expect(refusalOf(text)).toBe(`${REFUSAL}\n${reason}`)
  })

  test.each([
    ['The format version is not 1.', file => (file.formatVersion = '1')],
    ['The id is not a UUID.', file => (file.id = '../settings')],
    ['The recipe has no title.', file => (file.title = ' ')],
    ['The title is longer than 300 characters.', file => (file.title = 'x'.repeat(301))],
    ['The list of tags has more than 100 entries.', file => (file.tags = many(101, String))],
    ['Tag 2 is not text.', file => file.tags.push(3)],
    ['The creation date is not a real date.', file => (file.createdAt = '2025-02-30T09:00:00.000Z')],
    ['The creation date is not a real date.', file => (file.createdAt = '9999-12-31T23:00:00-05:00')],
    ['The update date is not an ISO date and time with a time zone.', file => (file.updatedAt = '2025-03-01T09:00')],
    ['The field "deep" nests over 32 deep.', file => (file.deep = nested(32))],
    ['In revision 1, step 1, the field "x" nests over 32 deep.', (_, { r1 }) => (r1.steps[0].x = nested(28))],
    ['The recipe has no revisions.', file => (file.revisions = [])],
    ['Revision 4 is not an object.', file => file.revisions.push(null)],
    ['Revision 3, ingredient 2 has no name.', (_, { r3 }) => delete r3.ingredients[1].name],
    ['Revision 3, ingredient 2 has no name.', file => (file.revisions.reverse()[0].ingredients[1].name = null)],
    ['Revision 2, step 1 has no text.', (_, { r2 }) => (r2.steps[0].text = '')],
    ['Revision 2, step 3 is not an object.', (_, { r2 }) => r2.steps.push('Cool.')],
    ['In revision 1, ingredient 1, the quantity is below 0.', (_, { r1 }) => (r1.ingredients[0].quantity = -1)],
    ['In revision 1, ingredient 1, the quantity is not a number.', (_, { r1 }) => (r1.ingredients[0].quantity = '1,5')],
    [
      'In revision 1, ingredient 1, the upper end of the range needs a lower quantity.',
      (_, { r1 }) => (r1.ingredients[0].quantityMax = 499),
    ],
    [
      'In revision 1, ingredient 1, the upper end of the range needs a lower quantity.',
      (_, { r1 }) => Object.assign(r1.ingredients[0], { quantity: null, quantityMax: 3 }),
    ],
    [
      'In revision 1, the list of steps has more than 500 entries.',
      (_, { r1 }) => (r1.steps = many(501, () => step('Stir.'))),
    ],
    ['In revision 0, the number is below 1.', (_, { r1 }) => (r1.number = 0)],
    ['In session 1, the rating is above 5.', (_, { cook }) => (cook.rating = 6)],
    ['In session 1, the rating is not a whole number.', (_, { cook }) => (cook.rating = 4.5)],
    ['In session 1, the state is not a known state.', (_, { cook }) => (cook.state = 'done')],
    ['Revisions 1 and 2 have the same id.', (_, { r1, r2 }) => (r2.id = r1.id)],
    ['Two revisions are numbered 2.', (_, { r3 }) => (r3.number = 2)],
    ['In revision 2, steps 1 and 3 have the same id.', (_, { r2 }) => r2.steps.push(r2.steps[0])],
    ['Sessions 1 and 2 have the same id.', (file, { cook }) => file.sessions.push(cook)],
    [
      'Session 1 ticks a step twice.',
      (_, { cook }) => (cook.checkedStepIds = [LETTERED_ID, LETTERED_ID.toUpperCase()]),
    ],
    ["The current revision isn't in the file.", file => (file.currentRevisionId = newId())],
    ["The parent of revision 2 isn't in the file.", file => file.revisions.shift()],
    ["The second parent of revision 3 isn't in the file.", (_, { r3 }) => (r3.mergedRevisionId = newId())],
    ["The revision that revision 3 restores isn't in the file.", (_, { r3 }) => (r3.restoredFromId = newId())],
    ["The revision of session 1 isn't in the file.", (_, { cook }) => (cook.revisionId = newId())],
    ['Revision 1 has circular parents: it descends from itself.', (_, { r1, r3 }) => (r1.parentRevisionId = r3.id)],
    ['Revision 2 has circular parents: it descends from itself.', (_, { r2 }) => (r2.mergedRevisionId = r2.id)],
    ['Revision 2 is numbered below its parent, revision 9.', (_, { r1 }) => (r1.number = 9)],
  ])('%s', (reason, edit) => {
    expect(refusalOf(edited(edit))).toBe(`${REFUSAL}\n${reason}`)
  })

  test.each([' ', 'ä', '盐', '🍋', 'a🍋'])('a file one byte over 5 MB, counting the bytes of “%s”', filler => {
    const extra = filler.repeat(1e6)
    const text = JSON.stringify({ ...clean, extra })
    const atLimit = text + ' '.repeat(LIMITS.importBytes - Buffer.byteLength(text))
    expect(readDocument(atLimit)).toEqual({ ...clean, extra })
    expect(refusalOf(`${atLimit} `)).toBe(`${REFUSAL}\nIt is larger than 5 MB.`)
  })

  test.each([
    ['Latin-1', Buffer.from(cleanText, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${cleanText}`, 'utf16le')],
    ['UTF-16 without a mark', Buffer.from('{"formatVersion":1}', 'utf16le')],
  ])('bytes in %s', (_, bytes) => {
    expect(() => readDocument(decodeText(bytes))).toThrow(`${REFUSAL}\nIt isn't UTF-8 text.`)
  })

  test('a large file whose size was unknown', async () => {
    const file = { size: null, arrayBuffer: async () => new Uint8Array(LIMITS.importBytes + 1).fill(0xff).buffer }
    await expect(readFileBytes(file)).rejects.toThrow('larger than 5 MB')
  })
})
