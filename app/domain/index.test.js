// Every call as docs/calls.md shows it.
import { readFileSync } from 'node:fs'

import { bread, cooked, revise, setIngredient } from '../../test/builders/index.js'
import * as domain from './index.js'
import { diffText } from './words/index.js'

const page = readFileSync('docs/calls.md', 'utf8')
const start = cooked(bread(), { rating: 3 })
const document = cooked(revise(start, setIngredient('salt', { quantity: 8 })), { rating: 5 })
const [first, second] = document.revisions

test('the entry point has the calls of the table, and no others', () => {
  const heads = page.split('## ')[0].match(/^\| `.*?\|/gm)
  const listed = heads.flatMap(cell => [...cell.matchAll(/`(\w+)/g)].map(([, name]) => name))
  expect(Object.keys(domain).sort()).toEqual(listed.sort())
})

test('the examples of printing run as they stand', () => {
  const [, example] = /```js\n([^]*?)```/.exec(page)
  const prints = []
  const recording = ['renderPrint', 'renderLog', 'renderBook'].map(name => [
    name,
    (...args) => prints.push(domain[name](...args)),
  ])
  const names = { ...Object.fromEntries(recording), document, other: start, revisionId: first.id }
  new Function(...Object.keys(names), example)(...Object.values(names))
  expect(prints.map(({ html, pageCount }) => html.includes('Bread') && pageCount > 0)).toEqual([true, true, true])
})

test('files go out, come back and merge', async () => {
  const text = domain.writeDocument(document)
  expect(domain.readDocument(text).revisions).toEqual(document.revisions)
  const results = []
  for await (const result of domain.readRecipes(new Blob([text]), { now: new Date(0) })) results.push(result)
  expect(results).toMatchObject([{ document: { id: document.id }, progress: 1 }])
  expect(domain.mergeDocuments(start, document).newRevisions).toHaveLength(1)
  expect(domain.mergeDocuments(document, start).document).toBe(document)
})

test('text is read', () => {
  expect(domain.readIngredientLine('2-3 g salt, fine')).toEqual({
    quantity: 2,
    quantityMax: 3,
    unit: 'g',
    name: 'salt',
    note: 'fine',
  })
  expect(domain.parseQuantity('1,5', ',')).toEqual({ quantity: 1.5 })
  expect(domain.readRecipeText('Tea\n\n250 ml water\n1 tsp tea\n\nSteep it for 3 minutes.')).toMatchObject({
    title: 'Tea',
    ingredients: [{ name: 'water' }, { name: 'tea' }],
    steps: [{ text: 'Steep it for 3 minutes.' }],
  })
})

test('revisions are compared, combined and tabled', () => {
  expect(domain.defaultBaseIds(first)).toEqual([first.ingredients[0].id])
  expect(domain.compareRevisions(first, second).changeCount).toBe(1)
  expect(diffText('a red pot', 'a blue pot').filter(({ status }) => status !== 'same')).toHaveLength(2)
  expect(domain.combineRevisions(document, first.id, second.id, {}).content.ingredients[2].quantity).toBe(8)
  expect(domain.writeTriesCsv(document, { basis: 'percent', order: 'rating', decimalMark: ',' })).toContain(
    'salt, %;1,6;2',
  )
})
