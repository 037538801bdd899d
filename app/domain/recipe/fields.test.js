import { bread, ingredient, newId, revise, stamp, step } from '../../../test/builders/index.js'
import { combineRevisions, describeCollision } from '../combine/index.js'
import { compareRevisions, describeRow, digestChanges, listChanges, speakRow, takeBack } from '../compare/index.js'
import { checkForm, makeForm, packForm, saveDraft, unpackForm } from '../editing/index.js'
import { mergeDocuments, readDocument, readStoredDocument, writeDocument, writeStoredDocument } from '../files/index.js'
import { currentRevision, restoreRevision } from '../history/index.js'
import { searchRecipes, summarizeDocument } from '../library/index.js'
import { builtInPresets, renderPrint } from '../print/index.js'
import { searchTimeline } from '../tries/index.js'
import { contentKey, readsTheSame, revisionContent, yieldText } from './content.js'
import { EXTRAS, FIELDS, LISTS, readField } from './fields.js'

const VALUES = {
  text: ['quince', 'walnut', 'yarrow'],
  number: [71, 73, 79],
  tags: [['quince'], ['walnut'], ['yarrow']],
}
const ALL = Object.entries(FIELDS).flatMap(([owner, fields]) => fields.map(field => [owner, field.key, field]))
const [EVERYDAY] = builtInPresets('A4')

const holderIn = (owner, content) => (owner === 'recipe' ? content : content[owner][0])
const setting = (owner, key, value) => content =>
  owner === 'recipe' ? { [key]: value } : { [owner]: [{ ...content[owner][0], [key]: value }] }
const plain = () => bread({ ingredients: [ingredient(5, 'g', 'salt')], steps: [step('Stir.')] })
const printed = (document, show) =>
  renderPrint(document, document.currentRevisionId, { ...EVERYDAY, show })
    .html.replace(/<style.*?<\/style>/gs, '')
    .replace(/<[^>]*>/g, ' ')

function typedInto(form, owner, key, value) {
  const row = owner === 'recipe' ? form.details : key === 'group' ? form[owner][0] : form[owner].at(-1)
  const special = { quantityMax: { quantity: `5-${value}` }, tags: { tags: value } }
  row.typed = special[key] ?? { [key]: String(value) }
  return form
}

describe.each(ALL)('%s: %s', (owner, key, field) => {
  const [first, second, third] = VALUES[field.type]
  const set = value => setting(owner, key, value)
  const read = content => holderIn(owner, content)[key]
  const before = revise(plain(), set(first))
  const after = revise(before, set(second))
  const [left, right] = [before, after].map(currentRevision)

  test('is edited, also in a draft that was put away', () => {
    const form = typedInto(makeForm(left, newId), owner, key, second)
    const stored = JSON.parse(JSON.stringify(packForm(form, left)))
    expect(checkForm(unpackForm(stored, left))).toEqual({ content: revisionContent(right), problems: [] })
  })

  test('is exported and merged, and can’t be altered on the way', () => {
    const sent = readDocument(writeDocument(after))
    expect(read(currentRevision(mergeDocuments(before, sent).document))).toEqual(second)
    if (field.inherited) return
    const altered = { ...after, revisions: after.revisions.with(-1, { ...right, ...set(third)(right) }) }
    expect(() => mergeDocuments(after, altered)).toThrow('is different in this file')
  })

  test('is compared, described and taken back', () => {
    const comparison = compareRevisions(left, right)
    const [{ key: changeKey, section, row }] = listChanges(comparison)
    expect([comparison.changeCount, readsTheSame(left, right)]).toEqual([1, false])
    expect(digestChanges(comparison)).not.toEqual([])
    for (const said of [JSON.stringify(describeRow(section, row, {})), speakRow(section, row, {})]) {
      expect(said).toContain(String(first))
    }
    expect(takeBack(comparison, [changeKey])).toEqual(revisionContent(left))
    expect(contentKey(left)).not.toBe(contentKey(right))
  })

  test('is combined, with a question where both changed it', () => {
    const combine = (value, choices) => {
      const document = revise(after, set(value), { from: left.id })
      const sides = [currentRevision(document), right]
      return { sides, ...combineRevisions(document, sides[0].id, right.id, choices) }
    }
    expect(read(combine(first).content)).toEqual(second)
    if (field.type === 'tags') return
    const { collisions, sides } = combine(third)
    const [was, one, other] = [first, third, second].map(value => expect.stringContaining(String(value)))
    expect(collisions.map(each => describeCollision(each, sides, {}))).toMatchObject([{ was, left: one, right: other }])
    expect(read(combine(third, { [collisions[0].key]: 'right' }).content)).toEqual(second)
  })

  test('is printed', () => expect(printed(after)).toContain(String(second)))

  if (field.type === 'number') return
  test('is found by a search', () => {
    const entries = after.revisions.map(revision => ({ revision }))
    expect(searchTimeline(after, entries, { query: 'walnut' })).toEqual([{ revision: right }])
    expect(searchRecipes([after].map(summarizeDocument), 'walnut')).toHaveLength(
      owner === 'recipe' || field.key === 'name' ? 1 : 0,
    )
  })

  if (field.type === 'tags') return
  test('is held to its limit in the Editor', () => {
    const problemsAt = length => checkForm(typedInto(makeForm(left, newId), owner, key, '🍞'.repeat(length))).problems
    expect(problemsAt(field.limit)).toEqual([])
    expect(problemsAt(field.limit + 1)).toMatchObject([{ field: key, message: expect.stringContaining('is longer') }])
  })

  if (!field.late) return
  test.each([
    ['an object', { url: 'https://example.com' }],
    ['a number', 7],
    ['too long a text', 'x'.repeat(field.limit + 1)],
  ])('keeps %s that a file holds under its name, and shows nothing of it', (_, foreign) => {
    const opened = readDocument(writeDocument(revise(plain(), set(foreign))))
    const parent = currentRevision(opened)
    const form = makeForm(parent, newId)
    form.ingredients[0].typed = { quantity: '6' }
    const { content, problems } = checkForm(form)
    const edited = saveDraft(opened, content, { parentRevisionId: parent.id, changeSummary: '' }, stamp())
    const merged = mergeDocuments(opened, readStoredDocument(writeStoredDocument(edited))).document
    const exported = currentRevision(readDocument(writeDocument(merged)))
    expect([problems, exported.number, read(exported)]).toEqual([[], 3, foreign])
    expect(readField(field, holderIn(owner, exported))).toBe('')
    expect(compareRevisions(opened.revisions[0], parent).changeCount).toBe(0)
    expect(printed(merged)).not.toMatch(/object|xxx|example/)
  })
})

test.each(EXTRAS)('$key has a print switch', ({ key }) => {
  expect(printed(bread({ [key]: 'quince' }), { [key]: false })).not.toContain('quince')
})

test('a revision’s unknown fields survive Edit, Restore, taking back and Combine', () => {
  const first = bread({ oven: { fan: true } })
  const [r1] = first.revisions
  const document = revise(
    revise(first, () => ({ servings: 2 })),
    () => ({ title: 'Rye' }),
    { from: r1.id },
  )
  const [, r2, r3] = document.revisions
  const results = [
    checkForm(makeForm(r1, newId)).content,
    currentRevision(restoreRevision(document, r1.id, stamp())),
    takeBack(compareRevisions(r1, r2), ['servings']),
    combineRevisions(document, r2.id, r3.id).content,
  ]
  expect(results.map(({ oven }) => oven)).toEqual(Array(4).fill({ fan: true }))
})

test('a file’s title and tags are its current revision’s', () => {
  const text = JSON.stringify({ ...bread(), title: 'Other', tags: ['other'] })
  expect(readDocument(text)).toMatchObject({ title: 'Bread', tags: ['baking'] })
})

describe('Combine', () => {
  function fork(first, left, right) {
    const document = revise(revise(first, left), right, { from: first.currentRevisionId })
    const sides = document.revisions.slice(1)
    const { collisions, content } = combineRevisions(document, sides[0].id, sides[1].id)
    return { content, questions: collisions.map(collision => describeCollision(collision, sides, {})) }
  }

  test('takes tags that differ only in case as one', () => {
    const tagged =
      tag =>
      ({ tags }) => ({ tags: [...tags, tag] })
    expect(fork(bread(), tagged('Vegan'), tagged('vegan')).content.tags).toEqual(['baking', 'Vegan'])
  })

  test('shows an ingredient as one, though it has a field called text', () => {
    const first = bread({ ingredients: [ingredient(5, 'g', 'salt', { text: { raw: '1 tsp salt' } })] })
    const { questions } = fork(first, setting('ingredients', 'quantity', 9), () => ({ ingredients: [] }))
    expect(questions).toMatchObject([{ was: '5 g salt', left: '9 g salt', right: 'Removed' }])
  })

  test('never puts one side’s number with what the other side counts', () => {
    const { questions } = fork(
      bread(),
      () => ({ servings: 12 }),
      () => ({ yieldUnit: 'rolls' }),
    )
    expect(questions).toMatchObject([{ was: '8', left: '12', right: 'Makes 8 rolls' }])
  })

  test('joins separate edits to the description', () => {
    const described = description => () => ({ description })
    const first = bread({ description: 'A plain loaf.\n\nKeeps well.' })
    const { content } = fork(
      first,
      described('A fine loaf.\n\nKeeps well.'),
      described('A plain loaf.\n\nFreezes well.'),
    )
    expect(content.description).toBe('A fine loaf.\n\nFreezes well.')
  })
})

test('the keys go by what rows say, and not by their ids', () => {
  const [one, other] = [bread({ tags: ['a', 'crème'] }), bread({ tags: ['cre\u0300me', 'a'] })].map(currentRevision)
  expect(contentKey(one)).toBe(contentKey(other))
  for (const list of LISTS) expect(contentKey({ ...one, [list]: one[list].toReversed() })).not.toBe(contentKey(one))
})

test.each([
  [{ servings: 4 }, 'Serves 8'],
  [{ servings: 12, yieldUnit: 'cookies' }, 'Makes 24 cookies'],
  [{ servings: null, yieldUnit: 'one pie' }, 'Makes one pie'],
  [{ servings: 0 }, ''],
])('%j, doubled, reads “%s”', (content, text) => expect(yieldText(content, { scale: 2 })).toBe(text))

test.each([
  [0.38, 'Serves ≈ 3'],
  [0.76, 'Serves ≈ 6'],
  [1 / 3, 'Serves 2⅔'],
])('8 servings at ×%d read “%s”', (scale, text) => expect(yieldText({ servings: 8 }, { scale })).toBe(text))

test.each([
  [2, 'loaves', 0.5, 'Makes 1 loaf'],
  [2, 'small loaves', 0.76, 'Makes ≈ 1½ small loaves'],
  [1, '9-inch pie', 2, 'Makes 2 9-inch pies'],
  [2, 'Brote', 0.5, 'Makes 1 Brote'],
])('%d %s at ×%d read “%s”', (servings, yieldUnit, scale, text) =>
  expect(yieldText({ servings, yieldUnit }, { scale })).toBe(text),
)
