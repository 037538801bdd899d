import fc from 'fast-check'

import { bread, ingredient, newId, revise, setIngredient, stamp, step } from '../../../test/builders/index.js'
import { recipeFolder } from '../../../test/builders/recipeFolder.js'
import { readDocument, writeDocument } from '../files/index.js'
import { currentRevision, findHeads } from '../history/index.js'
import { LIMITS, revisionContent } from '../recipe/index.js'
import { checkForm, hasEdits } from './checkForm.js'
import { blankRow, fieldText, makeForm } from './form.js'
import { planSave, saveDraft } from './saveDraft.js'
import { isStoredDraft, packForm, unpackForm } from './storedDraft.js'

const breadContent = content => revisionContent(currentRevision(bread(content)))
const breadForm = content => makeForm(breadContent(content), newId)
const typedRow = (kind, typed) => ({ ...blankRow(kind, newId()), typed })
const messagesOf = form => checkForm(form).problems.map(({ message }) => message)

describe('a form', () => {
  test('gives back exactly what it was opened on', () => {
    const ingredients = fc.array(
      fc
        .record(
          {
            quantity: fc.option(fc.double({ min: 0, max: 1e9, noNaN: true })),
            unit: fc.constantFrom('', 'g', ' cup '),
            group: fc.constantFrom('Levain', 'Dough', ' Dough'),
            brand: fc.string(),
          },
          { requiredKeys: ['quantity', 'unit'] },
        )
        .map(fields => ingredient(0, '', ' flour\n', fields)),
    )
    const survives = (rows, decimalMark) => {
      const content = breadContent({ ingredients: rows, servings: 2.3456 })
      const form = makeForm(content, newId)
      // Typing a character and deleting it again touches nothing.
      for (const row of form.ingredients.filter(({ kind }) => kind === 'ingredient')) {
        row.typed = { quantity: fieldText(row, 'quantity', decimalMark), name: fieldText(row, 'name') }
      }
      expect(checkForm(form, decimalMark)).toStrictEqual({ content, problems: [] })
      expect(hasEdits(form, content, decimalMark)).toBe(false)
    }
    fc.assert(fc.property(ingredients, fc.constantFrom('.', ','), survives), { seed: 3, numRuns: 200 })
  })

  for (const { name, text } of recipeFolder()) {
    test(`gives back every revision of ${name}`, () => {
      for (const content of readDocument(text).revisions.map(revisionContent)) {
        expect(checkForm(makeForm(content, newId))).toStrictEqual({ content, problems: [] })
      }
    })
  }

  test("changes only the field that was typed, keeping the row's id and unknown fields", () => {
    const oil = ingredient(0.333, 'cup', 'oil', { quantityMax: 0.667, brand: { name: 'Home' } })
    const form = breadForm({ ingredients: [oil] })
    form.ingredients[0].typed = { name: ' olive oil ', unit: 'dl' }
    expect(checkForm(form).content.ingredients).toStrictEqual([{ ...oil, name: 'olive oil', unit: 'dl' }])

    form.ingredients[0].typed = { quantity: '0,75' }
    const { quantityMax, ...single } = oil
    expect(checkForm(form, ',').content.ingredients).toStrictEqual([{ ...single, quantity: 0.75 }])
  })

  test('drops empty and deleted rows', () => {
    const form = breadForm()
    form.ingredients[0].deleted = true
    form.ingredients[1].typed = { quantity: '', unit: ' ', name: '' }
    form.steps = [typedRow('step', { text: ' \n' }), typedRow('step', { text: 'Bake.' })]
    const { content, problems } = checkForm(form)
    expect(content.ingredients.map(row => row.name)).toEqual(['salt'])
    expect(content.steps).toStrictEqual([{ id: form.steps[1].id, text: 'Bake.' }])
    expect(problems).toEqual([])
  })

  test('puts each ingredient under the heading above it, until a blank one', () => {
    const form = breadForm()
    const [flour, water, salt] = form.ingredients
    const deleted = { ...typedRow('heading', { group: 'Gone' }), deleted: true }
    form.ingredients = [typedRow('heading', { group: 'Dough ' }), flour, deleted, water, typedRow('heading', {}), salt]
    expect(checkForm(form).content.ingredients.map(row => row.group)).toEqual(['Dough', 'Dough', undefined])
  })

  test('takes tags still being typed, once each', () => {
    const form = breadForm()
    form.details.typed = { newTags: 'rye, Baking,, rye ，sour dough' }
    expect(checkForm(form).content.tags).toEqual(['baking', 'rye', 'sour dough'])
  })

  test('has edits once it holds anything new, even a quantity that cannot be read', () => {
    const blank = makeForm(undefined, newId)
    expect(hasEdits(blank)).toBe(false)
    blank.details.typed = { servings: 'lots' }
    expect(hasEdits(blank)).toBe(true)
  })
})

describe('checkForm', () => {
  test('wants a title and at least one ingredient or step', () => {
    expect(messagesOf(makeForm(undefined, newId))).toEqual([
      'The title is missing.',
      'Add at least one ingredient or step.',
    ])
    expect(messagesOf(breadForm({ ingredients: [] }))).toEqual([])
    expect(messagesOf(breadForm({ steps: [] }))).toEqual([])
  })

  test('names the row and field of each problem, from the top down', () => {
    const form = breadForm()
    const heading = typedRow('heading', { group: 'x'.repeat(LIMITS.group + 1) })
    const [flour, water, salt] = form.ingredients
    form.ingredients = [flour, water, heading, salt]
    form.details.typed = { servings: '4-6', title: ' ' }
    flour.typed = { name: '' }
    water.typed = { quantity: '-1' }
    expect(checkForm(form).problems.map(({ rowId, field }) => [rowId, field])).toEqual([
      ['details', 'title'],
      ['details', 'servings'],
      [flour.id, 'name'],
      [water.id, 'quantity'],
      [heading.id, 'group'],
    ])
  })

  test.each(['ingredients', 'steps'])('does not drop a typed heading with no %s under it', list => {
    const parent = breadContent()
    const form = makeForm(parent, newId)
    const heading = typedRow('heading', { group: 'Topping' })
    form[list].push(heading, typedRow(list === 'steps' ? 'step' : 'ingredient', {}))
    expect(checkForm(form).problems).toMatchObject([
      { rowId: heading.id, message: expect.stringContaining('under this') },
    ])
    expect(hasEdits(form, parent)).toBe(true)
  })

  test('refuses 0 servings, unless the recipe came with them', () => {
    const form = breadForm()
    form.details.typed = { servings: '0' }
    expect(messagesOf(form)).toEqual(['Use a number above 0, or leave it blank.'])
    expect(messagesOf(breadForm({ servings: 0 }))).toEqual([])
  })

  const text = length => '🍞'.repeat(length)
  const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
  test.each([
    ['title', size => ({ title: text(size) })],
    ['tags', size => ({ tags: times(size, String) })],
    ['name', size => ({ ingredients: [ingredient(1, '', text(size))] })],
    ['unit', size => ({ ingredients: [ingredient(1, text(size), 'flour')] })],
    ['note', size => ({ ingredients: [ingredient(1, '', 'flour', { note: text(size) })] })],
    ['step', size => ({ steps: [step(text(size))] })],
    ['rows', size => ({ ingredients: times(size, () => ingredient(1, 'g', 'flour')) })],
    ['rows', size => ({ steps: times(size, () => step('Stir.')) })],
  ])("keeps to import's limit on %s", (limit, contentOfSize) => {
    const atLimit = contentOfSize(LIMITS[limit])
    expect(messagesOf(breadForm(atLimit))).toEqual([])
    expect(currentRevision(readDocument(writeDocument(bread(atLimit))))).toMatchObject(atLimit)
    expect(messagesOf(breadForm(contentOfSize(LIMITS[limit] + 1)))).toEqual([
      expect.stringContaining(String(LIMITS[limit])),
    ])
  })
})

describe('saveDraft', () => {
  const first = bread()
  const second = revise(first, setIngredient('salt', { quantity: 8 }))
  const [r1, r2] = second.revisions
  const save = (document, parent, origin) =>
    saveDraft(document, revisionContent(parent), { parentRevisionId: parent.id, changeSummary: '', ...origin }, stamp())

  test('makes no revision of the current one untouched, unless there is a summary', () => {
    expect(save(second, r2)).toBe(second)
    expect(currentRevision(save(second, r2, { changeSummary: 'same again' }))).toMatchObject({ number: 3 })
  })

  test('always makes one from an older revision, as a branch', () => {
    const saved = save(second, r1)
    expect(currentRevision(saved)).toMatchObject({ number: 3, parentRevisionId: r1.id })
    expect(findHeads(saved.revisions)).toHaveLength(2)
    expect(planSave(second, r1, { parentRevisionId: r1.id, changeSummary: '' }).branchesFrom).toBe(r2)
  })

  test('always makes one when combining, with both parents', () => {
    const branched = save(second, r1)
    const saved = save(branched, currentRevision(branched), { mergedRevisionId: r2.id })
    expect(findHeads(saved.revisions)).toEqual([expect.objectContaining({ number: 4, mergedRevisionId: r2.id })])
  })

  test('refuses what could not be read back', () => {
    expect(() => save(first, r2)).toThrow('no longer in the recipe')
    expect(() => save(first, r1, { changeSummary: 'x'.repeat(201) })).toThrow('longer than 200')
    expect(save(first, r1, { changeSummary: '🍞'.repeat(200) }).revisions).toHaveLength(2)
  })
})

describe('a stored draft', () => {
  test('comes back whole, without repeating its parent', () => {
    const parent = breadContent()
    const form = makeForm({ ...parent, steps: [...parent.steps, step('Cool.')] }, newId)
    form.ingredients[0].typed = { quantity: '52' }
    form.ingredients[1].deleted = true
    const stored = JSON.stringify({ title: 'Bread', form: packForm(form, parent) })
    expect(stored).not.toContain('flour')
    expect(isStoredDraft(JSON.parse(stored))).toBe(true)
    expect(unpackForm(JSON.parse(stored).form, parent)).toEqual(form)
  })

  test('of version 1.0 keeps the details and step headings that it didn’t know', () => {
    const parent = breadContent({
      description: 'Plain.',
      steps: [step('Mix.'), { ...step('Bake.'), group: 'Day two' }],
    })
    const packed = (kind, id, saved) => ({ id, kind, saved, typed: {}, deleted: false })
    const form = {
      details: packed('details', 'details', { title: 'Bread', tags: ['baking'], servings: 8 }),
      ingredients: parent.ingredients.map(({ id }) => packed('ingredient', id)),
      steps: parent.steps.map(({ id }) => packed('step', id)),
    }
    expect(checkForm(unpackForm(form, parent))).toEqual({ content: parent, problems: [] })
  })

  test.each([null, 'text', [], { title: 'Bread', form: { details: {} } }])('is passed over when damaged: %j', value => {
    expect(isStoredDraft(value)).toBe(false)
  })
})
