import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { caseCount, generateRecipe, seeded } from '../../../test/builders/generate.js'
import { revise } from '../../../test/builders/index.js'
import { recipeFolder } from '../../../test/builders/recipeFolder.js'
import { parseQuantity } from '../amounts/index.js'
import { compareRevisions } from '../compare/index.js'
import { currentRevision } from '../history/index.js'
import { summarizeDocument } from '../library/index.js'
import { mergeDocuments } from './mergeDocuments.js'
import { readDocument } from './readDocument.js'
import { Refusal } from './Refusal.js'
import { writeDocument, writeStoredDocument } from './writeDocument.js'

const line = generateRecipe({ revisions: 4, ingredients: 2, steps: 2 })
const sample = JSON.stringify(
  revise(line, () => ({}), { from: line.revisions[1].id, mergedRevisionId: line.currentRevisionId }),
)
const SCRAPS = [...'{}[]":,\\-+.e019/ \0½–\ud83c', 'null', '1e999', '\\u0000', ' to ', '"__proto__":']
const VALUES = [null, true, 0, -1, 2, 1.5, 1e308, '', ' ', 'x'.repeat(2001), [], [null], [[]], {}, { length: 1 }]

function mutateText(text, below) {
  const at = below(text.length + 1)
  const insert = below(2) ? SCRAPS[below(SCRAPS.length)] : text.substr(below(text.length), below(40))
  return text.slice(0, at) + insert + text.slice(at + below(3))
}

/** Keeps the JSON valid, so that the mutation reaches the schema and the checks behind it. */
function mutateValue(text, below) {
  const file = JSON.parse(text)
  const slots = []
  const collect = holder =>
    Object.entries(holder).forEach(([key, value]) => {
      slots.push({ holder, key, value })
      if (value && typeof value === 'object') collect(value)
    })
  collect(file)
  const pick = items => items[below(items.length)]
  const { holder, key, value } = pick(slots)
  const alike = slots.filter(slot => typeof slot.value === typeof value)
  holder[key] = structuredClone(pick([undefined, pick(VALUES), pick(alike).value]))
  return JSON.stringify(file)
}

function expectUsable(document) {
  expect(readDocument(writeDocument(document))).toEqual(document)
  expect(JSON.parse(writeStoredDocument(document))).toEqual(document)
  expect(summarizeDocument(document).revisionCount).toBe(document.revisions.length)
  expect(compareRevisions(currentRevision(document), currentRevision(document)).changeCount).toBe(0)
  expect(mergeDocuments(document, document).document.revisions).toEqual(document.revisions)
}

test.each([mutateText, mutateValue])('a mutated file is refused, or is sound all through (%p)', mutate => {
  const below = seeded(7)
  let accepted = 0
  for (let run = 0; run < caseCount(2500); run++) {
    let text = mutate(sample, below)
    while (below(3) === 0) text = mutate(text, below)
    let document
    try {
      document = readDocument(text)
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal)
      expect(error.reason).toMatch(/^[A-Z].{5,160}\.$/)
      expect(error.reason).not.toMatch(/undefined|NaN|\[object|Invalid/)
      continue
    }
    accepted++
    expectUsable(document)
  }
  expect(accepted).toBeGreaterThan(caseCount(100))
})

test('a mutated quantity is an error with a cause, or one that a file can hold', () => {
  const below = seeded(11)
  const typed = ['1 1/2', '1-1/2', '2 to 3', '0,125', '1,000', '1½', '.5', '2 – 3', '9'.repeat(400)]
  let accepted = 0
  for (let run = 0; run < caseCount(5000); run++) {
    const text = mutateText(mutateText(typed[below(typed.length)], below), below)
    let amount
    try {
      amount = parseQuantity(text, below(2) ? '.' : ',')
    } catch (error) {
      expect([text, error.name]).toEqual([text, 'Error'])
      continue
    }
    accepted++
    const withAmount = revise(line, ({ ingredients }) => ({ ingredients: [{ ...ingredients[0], ...amount }] }))
    expect(JSON.parse(writeStoredDocument(withAmount, line)).revisions[4].ingredients[0].quantity).toBe(amount.quantity)
  }
  expect(accepted).toBeGreaterThan(caseCount(100))
})

test('the worst files of 5 MB are read or refused within a 256 MB heap and a minute', () => {
  const script = path.join(__dirname, '../../../test/readWorstFiles.js')
  const output = execFileSync(process.execPath, ['--max-old-space-size=256', script], { timeout: 60000 })
  expect(JSON.parse(output)).toEqual({
    'open brackets': "It isn't JSON.",
    'deep nesting': 'The field "extra" nests over 32 deep.',
    'empty revisions': 'Revision 1 has no id.',
    'empty rows': 'Revision 1, step 1 has no id.',
    'a long title': 'The title is longer than 300 characters.',
    'unknown objects': 'read',
    'unknown fields': 'read',
    'a long history': 'read',
    'a long circle': 'Revision 1 has circular parents: it descends from itself.',
  })
})

for (const { name, text } of recipeFolder()) {
  test(`${name} reads, and exports with every field`, () => {
    const document = readDocument(text)
    expectUsable(document)
    expect(document.revisions).toMatchObject(JSON.parse(text).revisions.map(({ createdAt, ...revision }) => revision))
  })
}
