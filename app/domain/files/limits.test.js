import { bread, cooked, newId, revise, setIngredient } from '../../../test/builders/index.js'
import { startCook } from '../cooking/index.js'
import { currentRevision } from '../history/index.js'
import { revisionContent } from '../recipe/index.js'
import { readDocument, readStoredDocument } from './readDocument.js'
import { contentIssues } from './schema.js'
import { writeDocument, writeStoredDocument } from './writeDocument.js'

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index))
const DATE = '2025-03-01T09:00:00.000Z'

function fileWith(edit) {
  const file = structuredClone(cooked(bread()))
  const [revision] = file.revisions
  edit({ file, revision, row: revision.ingredients[0], cook: file.sessions[0] })
  return JSON.stringify(file)
}

const bareRevisions = count => many(count, at => ({ id: newId(), number: at + 2, createdAt: DATE }))

const PAST_A_LIMIT = {
  'Revision 1, tag 1 is longer than 100 characters.': ({ revision }) => (revision.tags = ['x'.repeat(101)]),
  'In revision 1, the author is longer than 200 characters.': ({ revision }) =>
    (revision.authorLabel = 'x'.repeat(201)),
  'In session 1, the author is longer than 200 characters.': ({ cook }) => (cook.authorLabel = 'x'.repeat(201)),
  'In session 1, the text of the notes is longer than 1,000,000 characters.': ({ cook }) =>
    (cook.notes = 'x'.repeat(1e6 + 1)),
  'In session 1, the list of ticked steps has more than 1000 entries.': ({ cook }) =>
    (cook.checkedStepIds = many(1001, () => newId())),
  'In session 1, the list of versions of the notes has more than 10,000 entries.': ({ cook }) =>
    (cook.noteVersions = many(10001, () => ({}))),
  'In revision 1, the number of servings is above 1,000,000.': ({ revision }) => (revision.servings = 1e6 + 1),
  'In revision 1, the number of servings is below 0.000001.': ({ revision }) => (revision.servings = 1e-300),
  'In revision 1, ingredient 1, the quantity is above 1,000,000,000.': ({ row }) => (row.quantity = 1e308),
  'In revision 1, ingredient 1, the quantity is below 0.000001.': ({ row }) => (row.quantity = 5e-324),
  'In revision 1, ingredient 1, the upper end of the range is above 1,000,000,000.': ({ row }) =>
    (row.quantityMax = 2e9),
  'In revision 9007199254740991, the number is above 1,000,000.': ({ revision }) => (revision.number = 2 ** 53 - 1),
  'Its title and tags, repeated for each revision, come to more than 1,000,000 characters.': ({ file }) => {
    file.tags = many(100, at => String(at).padEnd(100, 'x'))
    file.revisions.push(...bareRevisions(100))
  },
}

describe.each(Object.entries(PAST_A_LIMIT))('%s', (reason, edit) => {
  const text = fileWith(edit)

  test('refuses an import', () => {
    expect(() => readDocument(text)).toThrow(reason)
  })

  test('does not keep a stored recipe from being opened, edited, cooked and saved', () => {
    const stored = readStoredDocument(text)
    const content = revisionContent(currentRevision(stored))
    expect(contentIssues({ ...content, title: 'Rye' }, [content])).toEqual([])

    const edited = revise(stored, setIngredient('salt', { quantity: 9 }))
    const stamp = { now: new Date(), newId }
    const reopened = readStoredDocument(writeStoredDocument(startCook(edited, edited.currentRevisionId, stamp), stored))
    expect(reopened.revisions).toEqual(edited.revisions)
    expect(reopened.sessions).toEqual([stored.sessions[0], expect.objectContaining({ state: 'cooking' })])
  })
})

test('typed input meets the limits, even beside an old value that does not', () => {
  const saved = { ...revisionContent(currentRevision(bread())), tags: ['x'.repeat(500)] }
  const typed = { ...saved, tags: [...saved.tags, 'y'.repeat(101)], servings: 1e7 }
  expect(contentIssues(typed, [saved]).map(issue => issue.message)).toEqual([
    'is above 1,000,000',
    'is longer than 100 characters',
  ])
})

test('a saved text is still too long for a field with a shorter limit', () => {
  const saved = revisionContent(currentRevision(bread({ title: 'x'.repeat(200) })))
  const typed = { ...saved, ingredients: [{ ...saved.ingredients[0], name: saved.title }] }
  expect(contentIssues(typed, [saved]).map(issue => issue.message)).toEqual(['is longer than 120 characters'])
})

test('a history that is saved past the highest number still exports', () => {
  const atLimit = readDocument(fileWith(({ revision }) => (revision.number = 1e6)))
  const exported = writeDocument(revise(atLimit, setIngredient('salt', { quantity: 9 })))
  expect(readDocument(exported).revisions.map(revision => revision.number)).toEqual([1, 2])
})

test('a number too large for JSON to write back is refused even when stored', () => {
  const text = fileWith(() => {}).replace('"servings":8', '"servings":1e999')
  expect(() => readStoredDocument(text)).toThrow('In revision 1, the number of servings is too large.')
})
